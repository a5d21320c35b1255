import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Section from '../../../components/Section';
import { useSnackbar } from '../../../components/SnackbarContext';
import TextButton from '../../../components/TextButton';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../store/ServicesContext';
import { radii, spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';

const PhotoField = ({ control }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { fileSystem, photoPicker } = useServices();
  const showSnackbar = useSnackbar();
  const { field } = useController({ control, name: 'photoFilePath' });
  const hasPhoto = field.value !== null;

  const handlePick = async () => {
    try {
      field.onChange((await photoPicker.pickPhoto()) ?? field.value);
    } catch {
      showSnackbar(t('attendance.photoFailed'));
    }
  };

  return (
    <Section
      icon="camera"
      title={t('attendance.photo')}
      action={
        hasPhoto && (
          <TextButton label={t('attendance.removePhoto')} onPress={() => field.onChange(null)} />
        )
      }
    >
      {hasPhoto ? (
        <Touchable aria-label={t('attendance.changePhoto')} onPress={handlePick}>
          <Image source={{ uri: fileSystem.getFileUri(field.value) }} style={styles.photo} />
        </Touchable>
      ) : (
        <Touchable
          aria-label={t('attendance.addPhoto')}
          onPress={handlePick}
          style={styles.emptyBox}
        >
          <Icon name="image-plus" size={28} color="accentText" />
          <AppText variant="captionBold" color="textSecondary">
            {t('attendance.addPhoto')}
          </AppText>
        </Touchable>
      )}
    </Section>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    photo: {
      width: '100%',
      aspectRatio: 1.6,
      borderRadius: radii.card,
      backgroundColor: colors.inset,
    },
    emptyBox: {
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.neutral,
      backgroundColor: colors.inset,
    },
  });

export default PhotoField;
