import { expect, it } from 'vitest';
import { createFakeClock } from '../../../tests/support/server/fakeClock';
import { createAddressLimiter } from './createAddressLimiter';

function createExhaustedLimiter() {
  const clock = createFakeClock();
  const admitRequest = createAddressLimiter(clock);
  const outcomes = Array.from({ length: 61 }, () => admitRequest('first'));
  return { clock, admitRequest, outcomes };
}

it('admits 60 requests of one address in a minute', () => {
  expect(createExhaustedLimiter().outcomes.indexOf(false)).toBe(60);
});

it('admits another address meanwhile', () => {
  expect(createExhaustedLimiter().admitRequest('second')).toBe(true);
});

it('admits the address again in the next minute', () => {
  const { clock, admitRequest } = createExhaustedLimiter();

  clock.advanceTime(60_000);

  expect(admitRequest('first')).toBe(true);
});

it('admits 1,200 requests of changing addresses in a minute', () => {
  const admitRequest = createAddressLimiter(createFakeClock());

  const outcomes = Array.from({ length: 1201 }, (_, index) => admitRequest(`address${index}`));

  expect(outcomes.indexOf(false)).toBe(1200);
});
