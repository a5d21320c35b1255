import { useSelector } from 'react-redux';
import { useLocalization } from '../../i18n/useLocalization';
import { selectTagsByKind } from '../attendance/attendanceSlice';

/** Returns a function that names the food, companion or arena of a charm table row. */
export const useCharmName = () => {
  const { getLocalizedField } = useLocalization();
  const tagsByKind = useSelector(selectTagsByKind);
  return ({ kind, key, latestAttendance }) =>
    kind === 'arena'
      ? getLocalizedField(latestAttendance.fixture, 'arena')
      : (tagsByKind[kind][key]?.name ?? '—');
};
