import { useTranslation } from 'react-i18next';
import { formatDate, formatTeamName, getLocalizedField } from '../utils/format';

/** Returns `t`, and the formatters of `utils/format` bound to the current language. */
export const useLocalization = () => {
  const { t, i18n } = useTranslation();
  return {
    t,
    formatDate: (date, patternName) => formatDate(date, patternName, i18n.language),
    formatTeamName: (team) => formatTeamName(team, i18n.language),
    getLocalizedField: (source, field) => getLocalizedField(source, field, i18n.language),
  };
};
