/** A service with `subscribe`, whose events a test sends with `emitEvent`. */
export const createFakeEventSource = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (value) => listeners.forEach((listener) => listener(value)),
  };
};
