import { selectFixturesByIds } from '../fixture/fixtureQueries.js';
import { isWatchable } from './liveRules.js';
import { setDeviceRoom, setFixtureRoom } from './socketRooms.js';
import { selectSubscriptions } from './subscriptionQueries.js';

/** Reads what applySubscription needs for `sockets`, in two queries for any number of them. */
export const loadSubscriptions = async (database, sockets) => {
  const subscriptionByTokenHash = await selectSubscriptions(
    database,
    sockets.map(({ data }) => data.tokenHash),
  );
  const fixtureIds = new Set([
    ...[...subscriptionByTokenHash.values()].map(({ fixtureId }) => fixtureId),
    ...sockets.map(({ data }) => data.watchedFixtureId),
  ]);
  const fixtures = await selectFixturesByIds(database, [...fixtureIds]);
  return {
    subscriptionByTokenHash,
    fixtureById: new Map(fixtures.map((fixture) => [fixture.id, fixture])),
  };
};

/** Sets the rooms of a socket that is new or may have missed events. */
export const applySubscription = (socket, { subscriptionByTokenHash, fixtureById }) => {
  const subscription = subscriptionByTokenHash.get(socket.data.tokenHash);
  if (!subscription) {
    socket.disconnect(true);
    return;
  }
  // The end of a game deletes its watches, so only the socket knows that it missed one.
  const previousFixture = fixtureById.get(socket.data.watchedFixtureId);
  const endedFixture =
    previousFixture && !isWatchable(previousFixture.status) ? previousFixture : null;
  setFixtureRoom(socket, fixtureById.get(subscription.fixtureId) ?? endedFixture);
  setDeviceRoom(socket, subscription.hasDevice);
};
