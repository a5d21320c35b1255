import { Text } from 'react-native';
import { fonts, ticketColors } from '../../../../theme/theme';
import { useTicketUnit } from './ticketLayout';

/** Text that scales with the ticket and ignores the system font scale. */
const TicketText = ({ size, font = 'bold', color = 'text', style, ...textProps }) => {
  const fontSize = size * useTicketUnit();
  const textStyle = {
    fontFamily: fonts[font],
    fontSize,
    // iOS shrinks fitted text to 4 points when its frame is rounded to less than `lineHeight`.
    lineHeight: textProps.adjustsFontSizeToFit ? undefined : fontSize * 1.25,
    color: ticketColors[color],
  };
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyle, style]}
      {...textProps}
    />
  );
};

export default TicketText;
