type Write = () => Promise<void>;

export interface WriteQueue {
  /** Schedules a write, replacing any write for the same key that has not succeeded yet. */
  enqueueWrite(key: string, write: Write): Promise<boolean>;
  /** Runs the outstanding writes, including failed ones. Returns whether all succeeded. */
  flushWrites(): Promise<boolean>;
}

/** redux-persist neither orders its writes, retries them nor tells flush() that one failed. */
export function createWriteQueue(onResult: (isSaved: boolean) => void): WriteQueue {
  const outstandingWrites = new Map<string, Write>();
  let lastFlush = Promise.resolve(true);

  async function runWrites(): Promise<boolean> {
    const results = await Promise.allSettled(
      Array.from(outstandingWrites, async ([key, write]) => {
        await write();
        if (outstandingWrites.get(key) === write) {
          outstandingWrites.delete(key);
        }
      }),
    );
    const isSaved = results.every((result) => result.status === 'fulfilled');
    onResult(isSaved);
    return isSaved;
  }

  function flushWrites(): Promise<boolean> {
    lastFlush = lastFlush.then(runWrites);
    return lastFlush;
  }

  function enqueueWrite(key: string, write: Write): Promise<boolean> {
    outstandingWrites.set(key, write);
    return flushWrites();
  }

  return { enqueueWrite, flushWrites };
}
