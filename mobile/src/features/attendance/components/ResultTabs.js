import { useTranslation } from 'react-i18next';
import UnderlineTabs from '../../../components/UnderlineTabs';
import { countByResult } from '../recordFilters';

const PERMANENT_RESULTS = ['win', 'loss'];

/** The result filter, with the number of `attendances` under each tab. */
const ResultTabs = ({ attendances, result, onChange }) => {
  const { t } = useTranslation();
  const resultTabs = Object.entries(countByResult(attendances))
    .filter(([value, count]) => count > 0 || value === result || PERMANENT_RESULTS.includes(value))
    .map(([value, count]) => ({ value, count, label: t(`records.result.${value}`) }));
  const allTab = { value: null, count: attendances.length, label: t('records.result.all') };

  return <UnderlineTabs tabs={[allTab, ...resultTabs]} value={result} onChange={onChange} />;
};

export default ResultTabs;
