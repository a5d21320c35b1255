/** Opens `<preview address>/#/invite/<token>` as the link `buzzerlog://invite/<token>`. */
export const fakeLinks = {
  subscribe: (listener) => {
    // In a wide window the app runs in a frame, and the address bar belongs to the top window.
    const { history, location } = window.top;
    const consumeFragment = () => {
      if (location.hash.startsWith('#/')) {
        listener(`buzzerlog://${location.hash.slice(2)}`);
        history.replaceState(null, '', location.pathname);
      }
    };
    consumeFragment();
    window.top.addEventListener('hashchange', consumeFragment);
    return () => window.top.removeEventListener('hashchange', consumeFragment);
  },
};
