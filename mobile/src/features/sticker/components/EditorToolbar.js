import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { spacing } from '../../../theme/theme';
import { MAX_STICKER_COUNT } from '../stickerShapes';

const EditorToolbar = ({ editor: { placements, history, selectedId }, dispatchEdit }) => {
  const { t } = useTranslation();
  const hasSelection = placements.some(({ id }) => id === selectedId);

  return (
    <View style={styles.toolbar}>
      <AppText
        variant="numberSmall"
        color={placements.length === MAX_STICKER_COUNT ? 'error' : 'text'}
        aria-label={t('sticker.count', { used: placements.length, limit: MAX_STICKER_COUNT })}
        aria-live="polite"
      >
        {`${placements.length}/${MAX_STICKER_COUNT}`}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.hint}
      >
        {t(hasSelection ? 'sticker.editHint' : 'sticker.addHint')}
      </AppText>
      <IconButton
        icon="undo"
        label={t('common.undo')}
        isDisabled={history.length === 0}
        onPress={() => dispatchEdit({ type: 'undo' })}
      />
      <IconButton
        icon="flip-to-front"
        label={t('sticker.actions.bringToFront')}
        isDisabled={!hasSelection || placements.at(-1).id === selectedId}
        onPress={() => dispatchEdit({ type: 'bringToFront', id: selectedId })}
      />
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('sticker.actions.delete')}
        isDisabled={!hasSelection}
        onPress={() => dispatchEdit({ type: 'delete', id: selectedId })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  hint: { flex: 1, marginLeft: spacing.sm },
});

export default EditorToolbar;
