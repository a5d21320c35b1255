import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ChoiceChips from '../../../components/ChoiceChips';
import ListGroup from '../../../components/ListGroup';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import SwitchRow from '../../../components/SwitchRow';
import { spacing } from '../../../theme/theme';
import { selectTicket } from '../../attendance/attendanceSelectors';
import PreviewArea from '../components/PreviewArea';
import SaveImageButton from '../components/SaveImageButton';
import ShareImageButton from '../components/ShareImageButton';
import { createTicketImage, TICKET_IMAGE_FORMATS } from '../ticketImages';

const ShareTicketScreen = ({ route }) => {
  const { t } = useTranslation();
  const ticket = useSelector((state) => selectTicket(state, route.params.attendanceId));
  const [format, setFormat] = useState('ticket');
  const [areCompanionsHidden, setAreCompanionsHidden] = useState(false);
  const image = createTicketImage(
    areCompanionsHidden ? { ...ticket, companionNames: [] } : ticket,
    format,
  );

  const footer = (
    <>
      <ChoiceChips
        label={t('share.format')}
        options={TICKET_IMAGE_FORMATS.map((value) => ({
          value,
          label: t(`share.formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      {ticket.companionNames.length > 0 && (
        <ListGroup>
          <SwitchRow
            icon="eye-off-outline"
            label={t('share.hideCompanions')}
            isOn={areCompanionsHidden}
            onChange={setAreCompanionsHidden}
          />
        </ListGroup>
      )}
      <View style={styles.actions}>
        <SaveImageButton image={image} style={styles.action} />
        <ShareImageButton image={image} style={styles.action} />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('share.share')} />
      <PreviewArea
        aspectRatio={image.size.width / image.size.height}
        renderContent={(width) => image.renderContent({ width })}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});

export default ShareTicketScreen;
