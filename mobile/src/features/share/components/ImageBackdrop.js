import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ticketColors } from '../../../theme/theme';

const RING_RADII = [170, 202, 234, 266, 298, 330, 362];

/** An opaque background of rings on `color`, with `children` centred on it. */
const ImageBackdrop = ({ color, width, height, children }) => {
  const gradientId = useId();
  return (
    <View style={[styles.backdrop, { width, height, backgroundColor: color }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 640"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.4" y2="1">
            <Stop offset="0" stopColor={ticketColors.backdrop} stopOpacity={0} />
            <Stop offset="1" stopColor={ticketColors.backdrop} stopOpacity={0.8} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={640} fill={`url(#${gradientId})`} />
        <G fill="none" stroke={ticketColors.text} strokeWidth={16} opacity={0.05}>
          {RING_RADII.map((radius) => (
            <Circle key={radius} cx={180} cy={320} r={radius} />
          ))}
        </G>
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default ImageBackdrop;
