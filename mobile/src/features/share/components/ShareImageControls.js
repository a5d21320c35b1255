import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListGroup from '../../../components/ListGroup';
import SwitchRow from '../../../components/SwitchRow';
import { spacing } from '../../../theme/theme';
import SaveImageButton from './SaveImageButton';
import ShareImageButton from './ShareImageButton';

/** Saves or shares `image`. If it names companions, a switch hides them. */
const ShareImageControls = ({
  image,
  hasCompanions,
  areCompanionsHidden,
  onCompanionsHiddenChange,
}) => {
  const { t } = useTranslation();
  return (
    <>
      {hasCompanions && (
        <ListGroup>
          <SwitchRow
            icon="eye-off-outline"
            label={t('share.hideCompanions')}
            isOn={areCompanionsHidden}
            onChange={onCompanionsHiddenChange}
          />
        </ListGroup>
      )}
      <View style={styles.actions}>
        <SaveImageButton image={image} style={styles.action} />
        <ShareImageButton image={image} style={styles.action} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

export default ShareImageControls;
