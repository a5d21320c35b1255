import { Linking } from 'react-native';

export const createLinks = () => {
  let currentListener = null;
  let queuedUrl = null;

  const deliverUrl = (url) => {
    if (currentListener) {
      currentListener(url);
    } else {
      queuedUrl = url;
    }
  };

  // iOS sends a cold-start link as an event at the first render, before the app has subscribed.
  Linking.addEventListener('url', ({ url }) => deliverUrl(url));

  return {
    /** Calls the one `listener(url)` with the link that opened the app, and with each later link. */
    subscribe: (listener) => {
      currentListener = listener;
      Linking.getInitialURL().then((initialUrl) => {
        const url = queuedUrl ?? initialUrl;
        queuedUrl = null;
        if (url) {
          deliverUrl(url);
        }
      });
      return () => {
        currentListener = null;
      };
    },
  };
};
