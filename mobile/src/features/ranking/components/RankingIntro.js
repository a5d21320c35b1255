import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { spacing } from '../../../theme/theme';
import Podium from './Podium';
import PodiumStep from './PodiumStep';

const renderEmptyStep = (index) => <PodiumStep rank={index + 1} />;

/** An empty podium, for a user who is not in the ranking. */
const RankingIntro = ({ title, message }) => (
  <View style={styles.intro}>
    <Podium aria-hidden renderStep={renderEmptyStep} />
    <AppText role="heading" variant="title" align="center">
      {title}
    </AppText>
    <AppText color="textSecondary" align="center">
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.xl, paddingHorizontal: spacing.gutter },
});

export default RankingIntro;
