import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AppError } from '../../common/errors';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { createFaultScenario } from '../support/server/faults/createFaultScenario';
import { listViolations } from '../support/server/faults/listViolations';
import { injectFaults, type Fault } from '../support/server/injectFaults';

const { firestore, operations, recoverAndReset } = await createFaultScenario();
const operationNames = Object.keys(operations);
const faults = injectFaults(firestore);

// Requests interleave between transactions. Overlapping transactions would add only the emulator's
// lock timeouts, since Firestore serialises them.
const enqueue = createTaskQueue();
const runTransaction = firestore.runTransaction.bind(firestore);
firestore.runTransaction = (update, options) => enqueue(() => runTransaction(update, options));

/** A refusal, or the injected failure, which `recursiveDelete` reports in its own words. */
function isExpectedFailure(error: unknown) {
  return error instanceof AppError || /Injected failure|last delete failed/.test(String(error));
}

/** Runs the operations `names` at once under `fault`, and lists what is wrong after the recovery. */
async function runWithFault(names: string[], fault: Fault | null) {
  faults.setFault(fault);
  const outcomes = await Promise.allSettled(names.map((name) => operations[name].runOperation()));
  const callCount = faults.getCallCount();
  faults.setFault(null);
  const documents = await recoverAndReset();

  const violations = listViolations(documents);
  for (const [index, outcome] of outcomes.entries()) {
    const name = names[index];
    if (outcome.status === 'fulfilled') {
      if (operations[name].isApplied?.(documents) === false) violations.push(`lost ${name}`);
    } else if (!fault || !isExpectedFailure(outcome.reason)) {
      violations.push(`${name} failed with ${outcome.reason}`);
    }
  }
  return { violations, callCount };
}

describe('server faults', () => {
  it.each(operationNames)('%s recovers from a kill at each database call', async (name) => {
    const { violations, callCount } = await runWithFault([name], null);
    expect(violations).toEqual([]);
    expect(callCount).toBeGreaterThan(1);

    for (let callIndex = 1; callIndex < callCount; callIndex++) {
      const result = await runWithFault([name], { kind: 'killed', callIndex });
      expect(result.violations, `callIndex ${callIndex}`).toEqual([]);
    }
  });

  it('recovers from a failure among duplicated and interleaved requests', async () => {
    const requests = fc
      .array(fc.constantFrom(...operationNames), { minLength: 2, maxLength: 3 })
      .chain((names) => fc.shuffledSubarray([...names, ...names], { minLength: 2 * names.length }));
    const fault = fc.record({
      kind: fc.constantFrom('refused', 'replyLost', 'killed'),
      callIndex: fc.nat(30),
    });

    await fc.assert(
      fc.asyncProperty(requests, fault, async (names, selectedFault) => {
        expect((await runWithFault(names, selectedFault)).violations).toEqual([]);
      }),
      { seed: 20300101, numRuns: 40, endOnFailure: true },
    );
  });
});
