import { expect, it } from 'vitest';
import { z } from 'zod';
import { listMissingExamples } from '../support/formats/listMissingExamples';

const noteSchema = z.object({ note: z.string().nullish() });

it.each<[string, z.ZodType, unknown, string]>([
  ['an absent field', noteSchema, {}, 'item.note'],
  ['a field that is only null', noteSchema, { note: null }, 'item.note'],
  ['a nested field', z.object({ tags: noteSchema.array() }), { tags: [{}] }, 'item.tags[].note'],
  ['the element of an empty array', z.string().array(), [], 'item[]'],
  ['a union member', z.union([z.string(), z.number()]), 'a', 'item|1'],
  ['a field of a union member', z.union([noteSchema]), {}, 'item|0.note'],
  ['an enum value', z.enum(['a', 'b']), 'a', 'item=b'],
])('reports %s', (_title, schema, example, expectedPath) => {
  expect(listMissingExamples([{ name: 'item', schema, examples: [example] }])).toEqual([
    expectedPath,
  ]);
});

it('accepts an example of a shared schema at another path', () => {
  const schema = z.object({ first: noteSchema, second: noteSchema });
  const examples = [{ first: {}, second: { note: 'a' } }];

  expect(listMissingExamples([{ name: 'item', schema, examples }])).toEqual([]);
});

it('throws for a schema type that it cannot traverse', () => {
  const roots = [{ name: 'item', schema: z.set(z.string()), examples: [] }];

  expect(() => listMissingExamples(roots)).toThrow('schema type "set" is not supported');
});
