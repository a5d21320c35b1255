import { toKstDate } from '@buzzerlog/common/kstDate';
import { queueAccountTask } from './features/auth/queueAccountTask';
import { reportRefusedToken } from './features/auth/sessionThunks';
import { refreshFixtures } from './features/fixture/fixtureThunks';
import {
  handleClockTick,
  handlePushedFixture,
  handleServiceStart,
  publishResults,
  stopLockScreenScore,
  updateLiveScore,
} from './features/liveScore/liveScoreThunks';
import { refreshWidget } from './features/widget/widgetThunks';
import { dateChanged } from './store/lifecycleSlice';

/** Runs `refreshThunk` and awaits its effects, because the OS suspends the app after a task. */
const completeRefresh =
  (refreshThunk) =>
  async (dispatch, getState, { clock }) => {
    dispatch(dateChanged(toKstDate(clock.getNow())));
    await dispatch(refreshThunk);
    await dispatch(publishResults());
    await dispatch(updateLiveScore());
  };

/** Connects the events that can arrive with or without a screen to the runtime's store. */
export const registerBackgroundTasks = ({ services, store, loadStoredState }) => {
  const dispatchWhenLoaded = async (thunk) => {
    if (await loadStoredState()) {
      await store.dispatch(thunk);
    }
  };
  const runRefresh = () => dispatchWhenLoaded(completeRefresh(refreshFixtures()));

  services.backgroundRefresh.registerTask(runRefresh);
  services.widget.registerTask(() => dispatchWhenLoaded(completeRefresh(refreshWidget())));
  services.clock.registerTask(() => store.dispatch(handleClockTick()));
  services.lockScreen.registerTasks({
    onStart: async () => {
      if (await loadStoredState()) {
        await store.dispatch(handleServiceStart());
      } else {
        await services.lockScreen.hideScore();
      }
    },
    onStop: () => dispatchWhenLoaded(stopLockScreenScore()),
  });
  services.pushGateway.setListeners({
    onConnect: runRefresh,
    onFixture: (fixture) => store.dispatch(handlePushedFixture(fixture)),
    // Queued, so that the user's own sign-out is not reported as an expired session.
    onRefused: (token) =>
      Promise.allSettled([store.dispatch(queueAccountTask(reportRefusedToken(token)))]),
  });
};
