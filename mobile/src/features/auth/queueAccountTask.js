/**
 * Wraps a thunk that signs in, signs out or writes the server profile. Such thunks run one at a
 * time, so writes reach the server in order and never under the next user's token. This queue is
 * separate from `queueWrite`, so that saving a record never waits for the network.
 */
export const queueAccountTask = (thunk) => (dispatch, getState, dependencies) =>
  dependencies.accountQueue.runTask(() => thunk(dispatch, getState, dependencies));
