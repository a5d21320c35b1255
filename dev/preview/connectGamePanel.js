import { getOpponentId } from '@buzzerlog/common/gameResult';
import {
  selectMyTeamFixtures,
  selectUpcomingMyTeamFixtures,
} from '../../mobile/src/features/fixture/fixtureSelectors';
import { selectNeedsRegistration } from '../../mobile/src/features/liveScore/gatewaySelectors';
import { selectNotifiedFixtureIds } from '../../mobile/src/features/notification/notificationSlice';
import { selectMyTeamId } from '../../mobile/src/features/settings/settingsSlice';
import { buildGameScript } from './buildGameScript';
import { emitPanelEvent, subscribeToPanelEvent } from './panelEvents';

/** My team's next game, or its latest in the off-season. The app notifies each game only once. */
const selectPlayableFixture = (state) => {
  const isUnnotified = ({ id }) => !selectNotifiedFixtureIds(state).includes(id);
  return (
    selectUpcomingMyTeamFixtures(state).find(isUnnotified) ??
    selectMyTeamFixtures(state).findLast(isUnnotified)
  );
};

/** Lets the side panel play one of my team's games through the fake `PushGateway`. */
export const connectGamePanel = ({ store, services: { pushGateway } }) => {
  store.subscribe(() => {
    const state = store.getState();
    const canPlay = selectNeedsRegistration(state) && selectPlayableFixture(state) !== undefined;
    emitPanelEvent('canPlayChanged', canPlay);
  });

  subscribeToPanelEvent('gameRequested', ({ isWin }) => {
    const fixture = selectPlayableFixture(store.getState());
    const myTeamId = selectMyTeamId(store.getState());
    const winnerId = isWin ? myTeamId : getOpponentId(fixture, myTeamId);
    pushGateway.playGame(buildGameScript(fixture, { winnerId, now: Date.now() }));
  });
  subscribeToPanelEvent('staleChanged', pushGateway.setStale);
  subscribeToPanelEvent('finalRequested', pushGateway.skipToFinal);
};
