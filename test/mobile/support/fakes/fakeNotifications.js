import { createFakeEventSource } from './fakeEventSource';

/** Permission is granted until a test calls `setPermission(false)`. */
export const createFakeNotifications = () => {
  const { subscribe, emitEvent } = createFakeEventSource();
  const shownResults = [];
  let isGranted = true;
  return {
    hasPermission: jest.fn(async () => isGranted),
    requestPermission: jest.fn(async () => isGranted),
    showResult: jest.fn(async (result) => {
      shownResults.push(result);
    }),
    subscribe,

    shownResults,
    pressResult: (fixtureId) => emitEvent(fixtureId),
    setPermission: (value) => {
      isGranted = value;
    },
  };
};
