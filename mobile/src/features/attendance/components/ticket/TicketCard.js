import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { getPhotoFilePath } from '../../../../storage/photoRepository';
import { useServices } from '../../../../store/ServicesContext';
import { radii, ticketColors } from '../../../../theme/theme';
import { getFixtureTeam } from '../../../fixture/seasonTeams';
import CourtArtwork from './CourtArtwork';
import { TICKET_HEIGHT, TICKET_WIDTH, TicketUnitContext } from './ticketLayout';
import TicketScoreboard from './TicketScoreboard';
import TicketStub, { STUB_HEIGHT } from './TicketStub';
import TicketText from './TicketText';

/** Draws a `selectTicket` result. The notches are filled with `backgroundColor`. */
const TicketCard = ({ ticket, width, backgroundColor }) => {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const unit = width / TICKET_WIDTH;
  const styles = useMemo(() => createStyles(unit), [unit]);
  const { fixture, cheeredTeamId, photoPath } = ticket;

  return (
    <TicketUnitContext value={unit}>
      <View style={styles.card}>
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
          <CourtArtwork color={getFixtureTeam(fixture, cheeredTeamId).color} />
          {photoPath !== null && (
            <Image
              accessible
              aria-label={t('ticket.photo')}
              source={{ uri: fileSystem.getFileUri(getPhotoFilePath(fileSystem, photoPath)) }}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <TicketStub ticket={ticket} />
        <Svg viewBox="0 0 360 24" style={styles.perforation}>
          <Line
            x1={16}
            x2={344}
            y1={12}
            y2={12}
            stroke={ticketColors.body}
            strokeWidth={4}
            strokeDasharray="4 5"
          />
          <Circle cx={0} cy={12} r={12} fill={backgroundColor} />
          <Circle cx={360} cy={12} r={12} fill={backgroundColor} />
        </Svg>
      </View>
    </TicketUnitContext>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    card: {
      width: TICKET_WIDTH * unit,
      height: TICKET_HEIGHT * unit,
      alignSelf: 'center',
      borderRadius: radii.hero * unit,
      backgroundColor: ticketColors.body,
      overflow: 'hidden',
    },
    header: {
      height: 38 * unit,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: 16 * unit,
      borderBottomWidth: 2 * unit,
      borderBottomColor: ticketColors.accent,
      backgroundColor: ticketColors.header,
    },
    season: { letterSpacing: 0.6 * unit, textTransform: 'uppercase' },
    picture: {
      height: 200 * unit,
      marginHorizontal: 16 * unit,
      marginBottom: 12 * unit,
      borderRadius: radii.button * unit,
      overflow: 'hidden',
    },
    perforation: {
      position: 'absolute',
      bottom: (STUB_HEIGHT - 12) * unit,
      width: TICKET_WIDTH * unit,
      height: 24 * unit,
    },
  });

export default TicketCard;
