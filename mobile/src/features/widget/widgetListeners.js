import { hasChanged } from '../../store/hasChanged';
import { appOpened, selectToday } from '../../store/lifecycleSlice';
import { matchAny } from '../../store/matchAny';
import { selectMyTeamFixtures } from '../fixture/fixtureSelectors';
import { selectLanguage } from '../settings/settingsSlice';
import { updateWidget } from './widgetThunks';

const UPDATE_PREDICATES = [
  appOpened.match,
  hasChanged(selectMyTeamFixtures),
  hasChanged(selectLanguage),
  hasChanged(selectToday),
];

export const startWidgetListeners = (startListening) => {
  startListening({
    predicate: matchAny(UPDATE_PREDICATES),
    effect: (action, { dispatch }) => dispatch(updateWidget()),
  });
};
