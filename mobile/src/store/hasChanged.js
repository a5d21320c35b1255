/** Returns a listener predicate that matches any action which changes `selector`'s result. */
export const hasChanged = (selector) => (action, state, previousState) =>
  selector(state) !== selector(previousState);
