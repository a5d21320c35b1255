import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import StackHeader from '../../../components/StackHeader';
import { spacing } from '../../../theme/theme';

/** The header of a screen below Stats. It names `season`, which is null for all time. */
const PeriodHeader = ({ title, season }) => {
  const { t } = useTranslation();
  return (
    <StackHeader title={title}>
      <View style={styles.period}>
        <Badge label={season ?? t('records.allSeasons')} />
      </View>
    </StackHeader>
  );
};

const styles = StyleSheet.create({
  period: { marginRight: spacing.md },
});

export default PeriodHeader;
