import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { fonts, ticketColors } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';
import { traceCircle, traceStar } from '../../sticker/artwork/drawing';
import { getStampArtwork } from '../stampArtwork';

const BAND_PATH = 'M-45.6 15H45.6A48 48 0 0 1 34.9 33H-34.9A48 48 0 0 1-45.6 15z';
const STARS_PATH = traceStar(-11, 39, 3) + traceStar(0, 40.5, 4) + traceStar(11, 39, 3);

// Specks of paper show through the ink. The golden angle spreads them without a visible pattern.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPECKS_PATH = Array.from({ length: 140 }, (_, index) => {
  const distance = 4.8 * Math.sqrt(index);
  return traceCircle(
    Math.round(distance * Math.cos(index * GOLDEN_ANGLE)),
    Math.round(distance * Math.sin(index * GOLDEN_ANGLE)),
    index % 3 === 0 ? 0.75 : 0.5,
  );
}).join('');

/** A rubber stamp for ticket paper, or its dashed outline until it is collected. */
const ArenaStamp = ({ arenaId, isCollected = true, size }) => {
  const { colors } = useTheme();
  const { label, symbol, frame, ink } = getStampArtwork(arenaId);
  const color = isCollected ? ink : colors.textSecondary;
  // Varies the tilt between arenas, and keeps it the same for each.
  const tiltDegrees = arenaId.length % 2 === 0 ? 7 : -9;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-62 -62 124 124">
        <G transform={`rotate(${isCollected ? tiltDegrees : 0})`} opacity={isCollected ? 1 : 0.45}>
          <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
            {isCollected ? (
              <G>
                <Path d={frame} strokeWidth={3} fill={color} fillOpacity={0.07} />
                <Circle r={48} strokeWidth={1.2} />
              </G>
            ) : (
              <Circle r={55} strokeWidth={1.5} strokeDasharray="4 5.6" />
            )}
            <Path d={symbol.outline} strokeWidth={2.4} />
          </G>
          <Path d={symbol.solid} fill={color} fillRule="evenodd" />
          {isCollected && (
            <G>
              <Path d={BAND_PATH + STARS_PATH} fill={color} />
              <Path d={SPECKS_PATH} fill={ticketColors.stub} opacity={0.55} />
            </G>
          )}
          <SvgText
            y={28.4}
            textAnchor="middle"
            fontFamily={fonts.display}
            fontSize={12}
            fill={isCollected ? ticketColors.stub : color}
          >
            {label}
          </SvgText>
        </G>
      </Svg>
    </View>
  );
};

export default memo(ArenaStamp);
