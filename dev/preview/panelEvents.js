// The app runs in a same-origin iframe, so it and the side panel share the top window's events.

export const emitPanelEvent = (eventName, detail) => {
  window.top.dispatchEvent(new CustomEvent(`panel:${eventName}`, { detail }));
};

export const subscribeToPanelEvent = (eventName, listener) => {
  const handleEvent = ({ detail }) => listener(detail);
  window.top.addEventListener(`panel:${eventName}`, handleEvent);
  return () => window.top.removeEventListener(`panel:${eventName}`, handleEvent);
};
