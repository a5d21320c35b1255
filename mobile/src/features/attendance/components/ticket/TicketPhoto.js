import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { getPhotoFilePath } from '../../../../storage/photoRepository';
import { useServices } from '../../../../store/ServicesContext';
import { ticketColors } from '../../../../theme/theme';
import { PICTURE_HEIGHT, useTicketStyles } from './ticketLayout';

// Filling the picture area with a narrower photo would crop too much of it.
const MIN_LANDSCAPE_ASPECT_RATIO = 1.2;
const MIN_PORTRAIT_ASPECT_RATIO = 2 / 3;

/** A landscape photo fills the picture area, and any other is a bordered print on the court. */
const TicketPhoto = ({ photoPath, onLoadEnd }) => {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const styles = useTicketStyles(createStyles);
  const [aspectRatio, setAspectRatio] = useState(null);
  const uri = fileSystem.getFileUri(getPhotoFilePath(fileSystem, photoPath));

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      // The Image of an unreadable file leaves the court visible, and still calls onLoadEnd.
      () => setAspectRatio(MIN_LANDSCAPE_ASPECT_RATIO),
    );
  }, [uri]);

  if (aspectRatio === null) {
    return null;
  }
  const frameStyle =
    aspectRatio < MIN_LANDSCAPE_ASPECT_RATIO
      ? [styles.print, { aspectRatio: Math.max(aspectRatio, MIN_PORTRAIT_ASPECT_RATIO) }]
      : StyleSheet.absoluteFill;

  return (
    <View style={frameStyle}>
      {/* Android's default fade-in would be captured half transparent. */}
      <Image
        accessible
        aria-label={t('ticket.photo')}
        source={{ uri }}
        fadeDuration={0}
        onLoadEnd={onLoadEnd}
        style={styles.photo}
      />
    </View>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    print: {
      position: 'absolute',
      top: 6 * unit,
      height: (PICTURE_HEIGHT - 12) * unit,
      alignSelf: 'center',
      padding: 4 * unit,
      borderRadius: 3 * unit,
      backgroundColor: ticketColors.text,
      transform: [{ rotate: '-2deg' }],
    },
    photo: { flex: 1 },
  });

export default TicketPhoto;
