/**
 * Wraps a thunk that reads state, writes storage and dispatches the result. Such thunks run one at
 * a time, so each starts from the result of the one before. `thunk` must not await another queued
 * thunk, which would deadlock.
 */
export const queueWrite = (thunk) => (dispatch, getState, dependencies) =>
  dependencies.writeQueue.runTask(() => thunk(dispatch, getState, dependencies));
