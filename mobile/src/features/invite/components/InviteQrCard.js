import { toKstDate } from '@buzzerlog/common/kstDate';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import LoadingState from '../../../components/LoadingState';
import { useLocalization } from '../../../i18n/useLocalization';
import { radii, spacing } from '../../../theme/theme';
import QrCode from './QrCode';

const QR_CODE_SIZE = 184;

/** `invite` is undefined while it is being created. */
const InviteQrCard = ({ invite }) => {
  const { t, formatDate } = useLocalization();
  return (
    <Card style={styles.card}>
      <Badge icon="account" label={t('invite.onePerson')} />
      {invite ? (
        <>
          <View accessible role="img" aria-label={t('invite.qrCode')} style={styles.qrCode}>
            <QrCode text={invite.url} size={QR_CODE_SIZE} />
          </View>
          <AppText variant="caption" align="center">
            {t('invite.onePersonMessage', {
              date: formatDate(toKstDate(Date.parse(invite.expiresAt)), 'short'),
            })}
          </AppText>
          <AppText
            selectable
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.url}
          >
            {invite.url}
          </AppText>
        </>
      ) : (
        <View style={styles.placeholder}>
          <LoadingState />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, borderRadius: radii.hero },
  qrCode: { borderRadius: radii.button, overflow: 'hidden' },
  url: { alignSelf: 'stretch' },
  // About the height of the code and its captions, so that the card does not jump.
  placeholder: { height: QR_CODE_SIZE + 96, justifyContent: 'center' },
});

export default InviteQrCard;
