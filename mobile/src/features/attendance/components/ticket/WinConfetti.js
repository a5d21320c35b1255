import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { ticketColors } from '../../../../theme/theme';
import { getAttendanceResult } from '../../attendanceModel';
import { getTicketColor } from './ticketLayout';

const PIECE_COUNT = 90;

/** Plays once, if `ticket` is a win when this mounts and reduced motion is off. */
const WinConfetti = ({ ticket }) => {
  const { width } = useWindowDimensions();
  const [isWin] = useState(getAttendanceResult(ticket) === 'win');
  const [colors] = useState([ticketColors.accent, ticketColors.stub, getTicketColor(ticket)]);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (isWin) {
      AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => setIsPlaying(!isEnabled));
    }
  }, [isWin]);

  return (
    isPlaying && (
      <View style={styles.overlay}>
        <ConfettiCannon
          fadeOut
          count={PIECE_COUNT}
          colors={colors}
          origin={{ x: width / 2, y: -20 }}
          onAnimationEnd={() => setIsPlaying(false)}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});

export default WinConfetti;
