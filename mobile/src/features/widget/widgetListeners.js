import { hasChanged } from '../../store/hasChanged';
import { appOpened, selectToday } from '../../store/lifecycleSlice';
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
  for (const predicate of UPDATE_PREDICATES) {
    startListening({ predicate, effect: (action, { dispatch }) => dispatch(updateWidget()) });
  }
};
