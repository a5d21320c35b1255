import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ticketColors } from '../../../../theme/theme';
import { HEADER_HEIGHT, STUB_HEIGHT, TICKET_HEIGHT, TICKET_WIDTH } from './ticketLayout';

const PERFORATION_Y = TICKET_HEIGHT - STUB_HEIGHT;

// Corners have a radius of 20 and notches of 12. The body overlaps the stub by 1 to leave no seam.
const TOP_EDGE = 'M0 20A20 20 0 0 1 20 0H340a20 20 0 0 1 20 20';
const HEADER_PATH = `${TOP_EDGE}V${HEADER_HEIGHT}H0z`;
const BODY_PATH = `${TOP_EDGE}V${PERFORATION_Y - 12}a12 12 0 0 0-12 12v1H12v-1a12 12 0 0 0-12-12z`;
const STUB_PATH =
  `M12 ${PERFORATION_Y}H348a12 12 0 0 0 12 12V520a20 20 0 0 1-20 20` +
  `H20a20 20 0 0 1-20-20V${PERFORATION_Y + 12}a12 12 0 0 0 12-12z`;

/** The blank ticket. Its corners and notches are transparent, so it suits any background. */
const TicketPaper = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox={`0 0 ${TICKET_WIDTH} ${TICKET_HEIGHT}`}
    style={StyleSheet.absoluteFill}
  >
    <Path d={BODY_PATH} fill={ticketColors.body} />
    <Path d={HEADER_PATH} fill={ticketColors.header} />
    <Path d={`M0 ${HEADER_HEIGHT - 1}H360`} stroke={ticketColors.accent} strokeWidth={2} />
    <Path d={STUB_PATH} fill={ticketColors.stub} />
    <Path
      d={`M16 ${PERFORATION_Y}H344`}
      stroke={ticketColors.body}
      strokeWidth={4}
      strokeDasharray="4 5"
    />
  </Svg>
);

export default TicketPaper;
