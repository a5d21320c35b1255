import { isOpenOrReconnect } from '../../store/lifecycleSlice';
import { reportUsage } from './usageThunks';

export const startUsageListeners = (startListening) => {
  startListening({
    predicate: isOpenOrReconnect,
    effect: (action, { dispatch }) => dispatch(reportUsage()),
  });
};
