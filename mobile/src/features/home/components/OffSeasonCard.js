import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SeasonSummaryRow from '../../seasonSummary/components/SeasonSummaryRow';
import { selectSeasonSplit } from '../../stats/statsSelectors';

/** Shown while my team has no upcoming game. It leads to the summary of the latest season. */
const OffSeasonCard = () => {
  const { t } = useTranslation();
  const [latestSeasonRow] = useSelector(selectSeasonSplit);
  return (
    <ListGroup>
      <ListRow
        icon="basketball"
        label={t('home.offSeasonTitle')}
        description={t('home.offSeasonMessage')}
      />
      {latestSeasonRow && <SeasonSummaryRow season={latestSeasonRow.key} />}
    </ListGroup>
  );
};

export default OffSeasonCard;
