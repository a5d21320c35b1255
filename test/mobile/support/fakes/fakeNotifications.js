/** Permission is granted until a test calls `setPermission(false)`. */
export const createFakeNotifications = () => {
  const pendingFixtureIds = [];
  const shownResults = [];
  let isGranted = true;
  let pressListener = null;
  return {
    hasPermission: jest.fn(async () => isGranted),
    requestPermission: jest.fn(async () => isGranted),
    showResult: jest.fn(async (result) => {
      shownResults.push(result);
    }),
    subscribe: (listener) => {
      pressListener = listener;
      pendingFixtureIds.splice(0).forEach((fixtureId) => listener(fixtureId));
      return () => {
        pressListener = null;
      };
    },

    shownResults,
    pressResult: (fixtureId) =>
      pressListener ? pressListener(fixtureId) : pendingFixtureIds.push(fixtureId),
    setPermission: (value) => {
      isGranted = value;
    },
  };
};
