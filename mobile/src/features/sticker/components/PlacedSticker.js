import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTicketUnit } from '../../attendance/components/ticket/ticketLayout';
import { getStickerSize, isKnownSticker } from '../stickerCatalog';
import { buildViewTransform } from '../stickerGeometry';
import StickerImage from './StickerImage';

/** A sticker on a ticket. One that this version does not have is not drawn. */
const PlacedSticker = ({ placement, teamColor }) => {
  const { t } = useTranslation();
  const unit = useTicketUnit();
  const { stickerKey, scale } = placement;
  if (!isKnownSticker(stickerKey)) {
    return null;
  }

  const size = getStickerSize(stickerKey, scale);
  return (
    <View
      accessible
      role="img"
      aria-label={t('sticker.placed', { name: t(`sticker.names.${stickerKey}`) })}
      style={[
        styles.sticker,
        {
          width: size.width * unit,
          height: size.height * unit,
          transform: buildViewTransform(placement, size, unit),
        },
      ]}
    >
      <StickerImage stickerKey={stickerKey} teamColor={teamColor} />
    </View>
  );
};

const styles = StyleSheet.create({
  sticker: { position: 'absolute', top: 0, left: 0 },
});

export default PlacedSticker;
