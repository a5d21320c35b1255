/** A `links` service. A link opened while the app is not running is delivered when it starts. */
export const createFakeLinks = () => {
  const queuedUrls = [];
  const queueUrl = (url) => queuedUrls.push(url);
  let deliverUrl = queueUrl;
  return {
    subscribe: (listener) => {
      deliverUrl = listener;
      queuedUrls.splice(0).forEach((url) => listener(url));
      return () => {
        deliverUrl = queueUrl;
      };
    },
    openUrl: (url) => deliverUrl(url),
  };
};
