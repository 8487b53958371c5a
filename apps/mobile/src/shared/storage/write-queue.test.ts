import { setImmediate } from 'node:timers/promises';

import { createWriteQueue } from './write-queue';

function setUpQueue() {
  const results: boolean[] = [];
  const writtenValues: string[] = [];
  const failingValues = new Set<string>();
  const queue = createWriteQueue((isSaved) => results.push(isSaved));

  function writeValue(key: string, value: string, waitForDisk = async () => {}) {
    return queue.enqueueWrite(key, async () => {
      await waitForDisk();
      if (failingValues.has(value)) {
        throw new Error(`writing value ${value} failed`);
      }
      writtenValues.push(value);
    });
  }

  return { queue, results, writtenValues, failingValues, writeValue };
}

describe('createWriteQueue', () => {
  it('runs a write after the slow write that was in progress for its key', async () => {
    // Given
    const { queue, writtenValues, writeValue } = setUpQueue();

    // When
    await writeValue('key', 'old', async () => {
      void writeValue('key', 'new');
      await setImmediate();
    });
    await queue.flushWrites();

    // Then
    expect(writtenValues).toEqual(['old', 'new']);
  });

  describe('after a failed write', () => {
    async function setUpFailure() {
      const context = setUpQueue();
      context.failingValues.add('failed');
      await context.writeValue('key', 'failed');
      return context;
    }

    it('repeats it on a flush until it has succeeded once', async () => {
      // Given
      const { queue, results, writtenValues, failingValues } = await setUpFailure();
      failingValues.clear();

      // When
      await queue.flushWrites();
      await queue.flushWrites();

      // Then
      expect(writtenValues).toEqual(['failed']);
      expect(results).toEqual([false, true, true]);
    });

    it('replaces it with a newer write for the same key', async () => {
      // Given
      const { writtenValues, failingValues, writeValue } = await setUpFailure();
      failingValues.clear();

      // When
      await writeValue('key', 'new');

      // Then
      expect(writtenValues).toEqual(['new']);
    });

    it('writes another key, and still reports unsaved changes', async () => {
      // Given
      const { writtenValues, writeValue } = await setUpFailure();

      // When
      const isSaved = await writeValue('other-key', 'other');

      // Then
      expect(writtenValues).toEqual(['other']);
      expect(isSaved).toBe(false);
    });
  });
});
