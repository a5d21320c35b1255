const isActive = () => document.visibilityState === 'visible';

export const fakeAppState = {
  isActive,
  subscribe: (listener) => {
    const notifyListener = () => listener(isActive());
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
