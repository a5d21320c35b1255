import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { selectTodayFixture } from '../../fixture/fixtureSelectors';
import { isLive } from '../liveRules';
import { selectIsLiveOn, selectLiveFixture } from '../liveScoreSelectors';
import LiveScoreCard from './LiveScoreCard';

/** The live card, or the way to turn it on while my team is playing. */
const LiveScoreSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLiveOn = useSelector(selectIsLiveOn);
  const liveFixture = useSelector(selectLiveFixture);
  const todayFixture = useSelector(selectTodayFixture);

  if (liveFixture) {
    return <LiveScoreCard fixture={liveFixture} />;
  }
  if (isLiveOn || !todayFixture || !isLive(todayFixture)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="scoreboard"
        label={t('liveScore.promptTitle')}
        description={t('liveScore.promptMessage')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ListGroup>
  );
};

export default LiveScoreSection;
