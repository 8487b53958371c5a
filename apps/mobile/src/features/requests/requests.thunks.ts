import type { AppThunk, AsyncAppThunk } from '@/bootstrap/store.types';
import { checkAccess } from '@/features/subscription/subscription.thunks';
import { type FailureReason, getFailureReason } from '@/shared/api/api-client';

import { requestEnded, requestStarted } from './requests.slice';

export type RequestResult<Value> =
  | { status: 'success'; value: Value }
  | { status: 'failed'; reason: FailureReason }
  | { status: 'no-access' }
  | { status: 'cancelled' };

/**
 * The path of every paid request: it needs an entitlement, can be cancelled by its key, and is
 * dropped when another request with that key is in flight.
 */
export function runRequest<Value>(
  key: string,
  task: (signal: AbortSignal) => Promise<Value>,
): AsyncAppThunk<RequestResult<Value>> {
  return async (dispatch, _getState, { abortControllers }) => {
    if (abortControllers.has(key)) {
      return { status: 'cancelled' };
    }
    const controller = new AbortController();
    abortControllers.set(key, controller);
    dispatch(requestStarted(key));

    let result: RequestResult<Value>;
    try {
      const hasAccess = await dispatch(checkAccess());
      controller.signal.throwIfAborted();
      result = hasAccess
        ? { status: 'success', value: await task(controller.signal) }
        : { status: 'no-access' };
    } catch (error) {
      result = { status: 'failed', reason: getFailureReason(error) };
    }

    if (controller.signal.aborted) {
      return { status: 'cancelled' };
    }
    dispatch(releaseKey(key));
    return result;
  };
}

export function cancelRequest(key: string): AppThunk {
  return (dispatch, _getState, { abortControllers }) => {
    abortControllers.get(key)?.abort();
    dispatch(releaseKey(key));
  };
}

export function cancelAllRequests(): AppThunk {
  return (dispatch, _getState, { abortControllers }) => {
    for (const key of abortControllers.keys()) {
      dispatch(cancelRequest(key));
    }
  };
}

function releaseKey(key: string): AppThunk {
  return (dispatch, _getState, { abortControllers }) => {
    abortControllers.delete(key);
    dispatch(requestEnded(key));
  };
}
