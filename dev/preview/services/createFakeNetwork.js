import { isOfflineMode, subscribeToOfflineMode } from '../offlineMode';

/** Follows the side panel's switch and the browser's own connection state. */
export const createFakeNetwork = (offlineCookie) => ({
  subscribe: (listener) => {
    const notifyListener = () => listener(navigator.onLine && !isOfflineMode(offlineCookie));
    const unsubscribeFromOfflineMode = subscribeToOfflineMode(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    // NetInfo also reports the current state to a new listener.
    notifyListener();

    return () => {
      unsubscribeFromOfflineMode();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
});
