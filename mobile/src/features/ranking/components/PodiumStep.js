import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import { radii, spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';

const BLOCK_HEIGHTS_BY_RANK = { 1: 88, 2: 64, 3: 48 };

/** An avatar and `children` on a block whose height follows `rank`, so tied users stand level. */
const PodiumStep = ({ rank, nickname, isHighlighted = false, children }) => {
  const styles = useThemedStyles(createStyles);
  const isFirst = rank === 1;
  return (
    <View style={styles.step}>
      {isFirst && <Icon name="trophy" size={24} color="accentText" />}
      <Avatar nickname={nickname} size={isFirst ? 76 : 62} hasRing={isFirst || isHighlighted} />
      <View style={styles.details}>{children}</View>
      <View
        style={[
          styles.block,
          isFirst && styles.firstBlock,
          isHighlighted && styles.highlightedBlock,
          { height: BLOCK_HEIGHTS_BY_RANK[rank] },
        ]}
      >
        <AppText
          variant="number"
          color={isHighlighted ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {rank}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    step: { alignItems: 'center' },
    details: { alignSelf: 'stretch', paddingVertical: spacing.xs },
    block: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: spacing.xs,
      borderTopLeftRadius: radii.button,
      borderTopRightRadius: radii.button,
      borderTopWidth: 2,
      borderColor: colors.neutral,
      backgroundColor: colors.inset,
    },
    firstBlock: { borderColor: colors.accent, backgroundColor: colors.accentTint },
    highlightedBlock: { borderColor: colors.accent, backgroundColor: colors.accent },
  });

export default PodiumStep;
