import { ApiError } from '../http/api-error.js';

/** Runs `operation` with one signal that aborts after `timeoutMs` or when the client disconnects. */
export async function runWithDeadline<Result>(
  timeoutMs: number,
  disconnectSignal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    return await operation(AbortSignal.any([disconnectSignal, timeoutSignal]));
  } catch (error) {
    if (!timeoutSignal.aborted) {
      throw error;
    }
    throw new ApiError('provider_timeout', `provider did not respond within ${timeoutMs} ms`);
  }
}
