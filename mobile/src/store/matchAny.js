/** Returns a listener predicate that matches if any of `predicates` does. */
export const matchAny = (predicates) => (action, state, previousState) =>
  predicates.some((predicate) => predicate(action, state, previousState));
