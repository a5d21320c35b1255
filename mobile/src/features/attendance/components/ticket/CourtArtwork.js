import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const HALF_COURT_PATH = 'M12 27h22a73 73 0 0 1 0 146H12M12 77h56v46H12M22 91v18';

const CourtArtwork = ({ color }) => {
  const gradientId = useId();
  const halfCourt = (
    <>
      <Path d={HALF_COURT_PATH} />
      <Circle cx={68} cy={100} r={20} />
      <Circle cx={28} cy={100} r={4} />
    </>
  );

  return (
    <Svg width="100%" height="100%" viewBox="0 0 328 200" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#000000" stopOpacity={0} />
          <Stop offset="1" stopColor="#000000" stopOpacity={0.55} />
        </LinearGradient>
      </Defs>
      <Rect width={328} height={200} fill={color} />
      <Rect width={328} height={200} fill={`url(#${gradientId})`} />
      <G fill="none" stroke="#FFFFFF" strokeWidth={1.6} opacity={0.4}>
        <Rect x={12} y={12} width={304} height={176} rx={3} />
        <Path d="M164 12v176" />
        <Circle cx={164} cy={100} r={24} />
        {halfCourt}
        <G transform="translate(328 0) scale(-1 1)">{halfCourt}</G>
      </G>
    </Svg>
  );
};

export default CourtArtwork;
