import { z } from 'zod';

export interface SchemaExamples {
  name: string;
  schema: z.core.$ZodType;
  examples: unknown[];
}

/** Returns the fields, union members, elements or allowed values of `schema`, each with its examples. */
function listChildren({ schema, examples }: SchemaExamples): SchemaExamples[] {
  const definition = (schema as z.core.$ZodTypes)._zod.def;
  const listValues = (values: unknown[]): SchemaExamples[] =>
    values.map((value) => ({
      name: `=${value}`,
      schema: z.unknown(),
      examples: examples.filter((example) => example === value),
    }));
  const listProperties = (schemas: object): SchemaExamples[] =>
    Object.entries(schemas).map(([key, propertySchema]) => ({
      name: `.${key}`,
      schema: propertySchema,
      examples: examples.map((example: any) => example[key]).filter((value) => value != null),
    }));

  switch (definition.type) {
    case 'object':
      return listProperties(definition.shape);
    case 'tuple':
      return listProperties(definition.items);
    case 'array':
      return [{ name: '[]', schema: definition.element, examples: examples.flat() }];
    case 'record': {
      const values = examples.flatMap((example) => Object.values(example as object));
      return [{ name: '.*', schema: definition.valueType, examples: values }];
    }
    case 'union':
      return definition.options.map((option, index) => ({
        name: `|${index}`,
        schema: option,
        examples: examples.filter((example) => z.safeParse(option, example).success),
      }));
    case 'optional':
    case 'nullable':
    case 'default':
      return [{ name: '', schema: definition.innerType, examples }];
    case 'pipe':
      return [{ name: '', schema: definition.in, examples }];
    case 'enum':
      return listValues(Object.values(definition.entries));
    case 'literal':
      return listValues(definition.values);
    case 'string':
    case 'number':
    case 'boolean':
    case 'unknown':
      return [];
    default:
      throw new Error(`schema type "${definition.type}" is not supported`);
  }
}

/**
 * Returns the path of each field, union member and enum value in `roots` without a non-null example.
 * A schema that several paths share needs its examples at only one of them.
 */
export function listMissingExamples(
  roots: SchemaExamples[],
  ignoredSchemas: z.core.$ZodType[] = [],
): string[] {
  const coveredNames = new Map<z.core.$ZodType, Set<string>>();
  const gaps: { parentSchema: z.core.$ZodType; name: string; path: string }[] = [];

  function visitSchema(parent: SchemaExamples, parentPath: string): void {
    if (ignoredSchemas.includes(parent.schema)) return;
    const names = coveredNames.get(parent.schema) ?? new Set();
    coveredNames.set(parent.schema, names);
    for (const child of listChildren(parent)) {
      const path = parentPath + child.name;
      if (child.examples.length === 0) {
        gaps.push({ parentSchema: parent.schema, name: child.name, path });
      } else {
        names.add(child.name);
        visitSchema(child, path);
      }
    }
  }

  for (const root of roots) visitSchema(root, root.name);
  return gaps
    .filter(({ parentSchema, name }) => !coveredNames.get(parentSchema)?.has(name))
    .map(({ path }) => path);
}
