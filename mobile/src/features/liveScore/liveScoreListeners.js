import { hasChanged } from '../../store/hasChanged';
import { appOpened } from '../../store/lifecycleSlice';
import { matchAny } from '../../store/matchAny';
import { selectLanguage } from '../settings/settingsSlice';
import { selectNeedsGateway, selectNeedsRegistration } from './gatewaySelectors';
import { selectFollowedFixtures, selectIsLiveOn } from './liveScoreSelectors';
import { resumeLockScreenScore, updateLiveScore } from './liveScoreThunks';

const UPDATE_PREDICATES = [
  appOpened.match,
  hasChanged(selectFollowedFixtures),
  hasChanged(selectLanguage),
  hasChanged(selectNeedsGateway),
  hasChanged(selectNeedsRegistration),
];

export const startLiveScoreListeners = (startListening) => {
  startListening({
    predicate: matchAny(UPDATE_PREDICATES),
    effect: (action, { dispatch }) => dispatch(updateLiveScore()),
  });

  // Switching the live score off and on again also undoes Stop.
  startListening({
    predicate: hasChanged(selectIsLiveOn),
    effect: (action, { dispatch }) => dispatch(resumeLockScreenScore()),
  });
};
