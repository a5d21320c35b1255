import { v4 as createUuid } from 'uuid';
import { selectSignedInUserId, updateAccount } from '../auth/authSlice';
import { readSessionToken } from '../auth/sessionThunks';
import { selectNeedsGateway, selectNeedsRegistration, selectPushToken } from './gatewaySelectors';
import { selectWatchedFixture } from './liveScoreSelectors';
import { gatewayUpdated, gatewayUserChanged, selectGatewayState } from './liveScoreSlice';

/** Calls `sendRequest` unless the backend has confirmed that `field` is `value`. */
const sendIfChanged = (field, value, sendRequest) => async (dispatch, getState) => {
  if (selectGatewayState(getState())[field] !== value) {
    // A request without a response may still have been applied.
    dispatch(gatewayUpdated({ [field]: undefined }));
    await sendRequest();
    dispatch(gatewayUpdated({ [field]: value }));
  }
};

const updateWatch =
  () =>
  (dispatch, getState, { pushGateway }) => {
    const fixtureId = selectWatchedFixture(getState())?.id ?? null;
    return dispatch(
      sendIfChanged('fixtureId', fixtureId, () =>
        fixtureId === null ? pushGateway.stopLive() : pushGateway.startLive(fixtureId),
      ),
    );
  };

const registerDevice =
  () =>
  async (dispatch, getState, { pushGateway }) => {
    const pushToken = selectPushToken(getState()) ?? createUuid();
    await dispatch(
      sendIfChanged('pushToken', pushToken, async () => {
        await dispatch(updateAccount({ pushToken }));
        await pushGateway.register(pushToken);
      }),
    );
  };

const unregisterDevice =
  () =>
  async (dispatch, getState, { pushGateway }) => {
    await dispatch(sendIfChanged('pushToken', null, pushGateway.unregister));
    await dispatch(updateAccount({ pushToken: null }));
  };

const sendGatewayChanges =
  () =>
  async (dispatch, getState, { pushGateway }) => {
    if (!selectNeedsGateway(getState())) {
      pushGateway.disconnect();
      dispatch(gatewayUserChanged(null));
      return;
    }
    const userId = selectSignedInUserId(getState());
    if (selectGatewayState(getState()).userId !== userId) {
      const sessionToken = await dispatch(readSessionToken());
      if (sessionToken === null) {
        return;
      }
      pushGateway.connect(sessionToken);
      dispatch(gatewayUserChanged(userId));
    }
    // Read together with the watched game, so that the device is never deleted before its watch.
    const needsRegistration = selectNeedsRegistration(getState());
    await dispatch(updateWatch());
    if (userId === selectSignedInUserId(getState())) {
      await dispatch(needsRegistration ? registerDevice() : unregisterDevice());
    }
  };

/**
 * Makes the connection, the watch and the device registration match the state. It never rejects:
 * the next call repeats a failed request.
 */
export const updateGateway =
  () =>
  (dispatch, getState, { gatewayQueue }) =>
    Promise.allSettled([gatewayQueue.runTask(() => dispatch(sendGatewayChanges()))]);
