import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../../theme/theme';
import PlacedSticker from '../../../sticker/components/PlacedSticker';
import { sortBackToFront } from '../../../sticker/stickerEditor';
import CourtArtwork from './CourtArtwork';
import {
  getTicketColor,
  HEADER_HEIGHT,
  PICTURE_HEIGHT,
  TICKET_HEIGHT,
  TICKET_WIDTH,
  TicketUnitContext,
} from './ticketLayout';
import TicketPaper from './TicketPaper';
import TicketPhoto from './TicketPhoto';
import TicketScoreboard from './TicketScoreboard';
import TicketStub from './TicketStub';
import TicketText from './TicketText';

const renderPlacedSticker = (placement, teamColor) => (
  <PlacedSticker key={placement.id} placement={placement} teamColor={teamColor} />
);

/** Draws a `selectTicket` result for the ticket screen, the editor and the saved images. */
const TicketCard = ({ ticket, width, renderSticker = renderPlacedSticker, onPhotoLoadEnd }) => {
  const { t } = useTranslation();
  const unit = width / TICKET_WIDTH;
  const styles = useMemo(() => createStyles(unit), [unit]);
  const { fixture, cheeredTeamId, photoPath } = ticket;
  const teamColor = getTicketColor(ticket);

  return (
    <TicketUnitContext value={unit}>
      <View testID="ticket-card" style={styles.card}>
        <TicketPaper />
        <View style={styles.header}>
          <TicketText size={12} style={styles.season}>
            {`KBL ${fixture.season} · ${t(`fixture.stage.${fixture.seasonStage}`)}`}
          </TicketText>
          <TicketText font="displayMedium" size={13} color="accent">
            {t('ticket.number', { number: String(ticket.number).padStart(3, '0') })}
          </TicketText>
        </View>
        <TicketScoreboard fixture={fixture} cheeredTeamId={cheeredTeamId} />
        <View style={styles.picture}>
          <CourtArtwork color={teamColor} />
          {photoPath !== null && (
            <TicketPhoto key={photoPath} photoPath={photoPath} onLoadEnd={onPhotoLoadEnd} />
          )}
        </View>
        <TicketStub ticket={ticket} />
        {sortBackToFront(ticket.stickers).map((placement) => renderSticker(placement, teamColor))}
      </View>
    </TicketUnitContext>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    card: { width: TICKET_WIDTH * unit, height: TICKET_HEIGHT * unit, alignSelf: 'center' },
    header: {
      height: HEADER_HEIGHT * unit,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: 16 * unit,
    },
    season: { letterSpacing: 0.6 * unit, textTransform: 'uppercase' },
    picture: {
      height: PICTURE_HEIGHT * unit,
      marginHorizontal: 16 * unit,
      marginBottom: 12 * unit,
      borderRadius: radii.button * unit,
      overflow: 'hidden',
    },
  });

export default TicketCard;
