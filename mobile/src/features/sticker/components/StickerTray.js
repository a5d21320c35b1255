import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChoiceChips from '../../../components/ChoiceChips';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../theme/theme';
import { getStickerSize, listStickerKeys, STICKER_GROUPS } from '../stickerCatalog';
import StickerImage from './StickerImage';

const THUMBNAIL_SCALE = 0.85;
const ROW_HEIGHT = 84;

const StickerTray = ({ teamColor, onAdd }) => {
  const { t } = useTranslation();
  const [group, setGroup] = useState(STICKER_GROUPS[0]);

  return (
    <View>
      <ChoiceChips
        isScrollable
        label={t('sticker.group')}
        options={STICKER_GROUPS.map((value) => ({ value, label: t(`sticker.groups.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      {/* The key resets the scroll offset for each group. */}
      <ScrollView
        key={group}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {listStickerKeys(group).map((stickerKey) => (
          <Touchable
            key={stickerKey}
            aria-label={t('sticker.add', { name: t(`sticker.names.${stickerKey}`) })}
            onPress={() => onAdd(stickerKey)}
            style={styles.item}
          >
            <View style={getStickerSize(stickerKey, THUMBNAIL_SCALE)}>
              <StickerImage stickerKey={stickerKey} teamColor={teamColor} />
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.md },
  item: { height: ROW_HEIGHT, justifyContent: 'center' },
});

export default StickerTray;
