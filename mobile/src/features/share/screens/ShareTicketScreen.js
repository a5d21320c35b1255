import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChoiceChips from '../../../components/ChoiceChips';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { selectTicket } from '../../attendance/attendanceSelectors';
import PreviewArea from '../components/PreviewArea';
import ShareImageControls from '../components/ShareImageControls';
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
      <ShareImageControls
        image={image}
        hasCompanions={ticket.companionNames.length > 0}
        areCompanionsHidden={areCompanionsHidden}
        onCompanionsHiddenChange={setAreCompanionsHidden}
      />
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

export default ShareTicketScreen;
