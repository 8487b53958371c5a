/** Computes the result at once and delivers it after `delayMs`, so it can be stale on arrival. */
export function delayResult<Args extends unknown[], Result>(
  operation: (...args: Args) => Promise<Result>,
  delayMs: number,
) {
  return async (...args: Args) => {
    const result = await operation(...args);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return result;
  };
}
