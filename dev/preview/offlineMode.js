// Offline mode is a cookie: the preview server drops every API request that carries it.

const channel = new BroadcastChannel('offline-mode');

export const isOfflineMode = (offlineCookie) => document.cookie.split('; ').includes(offlineCookie);

export const setOfflineMode = (offlineCookie, isOffline) => {
  document.cookie = `${offlineCookie}; path=/${isOffline ? '' : '; max-age=0'}`;
  channel.postMessage(null);
  // postMessage reaches every document except the sender.
  channel.dispatchEvent(new Event('message'));
};

export const subscribeToOfflineMode = (listener) => {
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
};
