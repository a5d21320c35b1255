import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { fonts } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';
import { traceRect, traceSparkle, traceStar } from '../../sticker/artwork/drawing';
import { BADGE_ARTWORK, METAL_PALETTE } from '../badgeArtwork';

const RAYS_PATH = traceStar(0, -6, 110, { pointCount: 16, innerRatio: 0.22 });
const GLOSS_PATH = 'M-60-60H60V-34C20-34-30-18-60 14z';
const RIBBON_ENDS_PATH = 'M-57 33H57l-6 9 6 9H30V42H-30v9H-57l6-9z';
const RIBBON_PATH = traceRect(-41, 27, 82, 20, 3);
const SPARKLES_PATH = traceSparkle(50, -48, 8) + traceSparkle(-53, -38, 5);

const createLockedPalette = (colors) => ({
  metalLight: colors.neutral,
  metal: colors.neutral,
  metalDark: colors.neutral,
  light: colors.textSecondary,
  enamel: colors.inset,
  dark: colors.inset,
  ribbon: colors.avatar,
  caption: colors.textSecondary,
});

const renderEmblem = (layers, getColor) =>
  layers.map(({ d, tone, strokeWidth }, index) =>
    strokeWidth ? (
      <Path key={index} d={d} fill="none" stroke={getColor(tone)} strokeWidth={strokeWidth} />
    ) : (
      <Path key={index} d={d} fill={getColor(tone)} />
    ),
  );

/** An enamel medal in a gold frame, or its grey blank until it is earned. */
const BadgeMedal = ({ badgeKey, isEarned, size }) => {
  const { colors } = useTheme();
  const id = useId();
  const { frame, caption, enamel, dark, emblem } = BADGE_ARTWORK[badgeKey];
  const palette = isEarned ? { ...METAL_PALETTE, enamel, dark } : createLockedPalette(colors);
  const metalPaint = `url(#${id}metal)`;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-60 -60 120 120">
        <Defs>
          <LinearGradient id={`${id}metal`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0.1" stopColor={palette.metalLight} />
            <Stop offset="0.45" stopColor={palette.metal} />
            <Stop offset="0.95" stopColor={palette.metalDark} />
          </LinearGradient>
          <LinearGradient id={`${id}enamel`} x1="0.2" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={palette.enamel} />
            <Stop offset="0.9" stopColor={palette.dark} />
          </LinearGradient>
          <ClipPath id={`${id}frame`}>
            <Path d={frame} />
          </ClipPath>
        </Defs>
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path d={frame} fill={metalPaint} stroke={palette.metalDark} strokeWidth={1.5} />
          <G transform="scale(0.83)">
            <Path
              d={frame}
              fill={`url(#${id}enamel)`}
              stroke={palette.metalDark}
              strokeWidth={2.5}
            />
            {isEarned && (
              <G clipPath={`url(#${id}frame)`} fill={palette.light}>
                <Path d={RAYS_PATH} opacity={0.1} />
                <Path d={GLOSS_PATH} opacity={0.12} />
              </G>
            )}
          </G>
          {isEarned && (
            <G transform="translate(1 -3.5) scale(0.94)">
              {renderEmblem(emblem, () => palette.dark)}
            </G>
          )}
          <G transform="translate(0 -6) scale(0.94)" opacity={isEarned ? 1 : 0.5}>
            {renderEmblem(emblem, (tone) => palette[tone])}
          </G>
          <Path
            d={RIBBON_ENDS_PATH}
            fill={palette.dark}
            stroke={palette.metalDark}
            strokeWidth={1.5}
          />
          <Path d={RIBBON_PATH} fill={palette.ribbon} stroke={metalPaint} strokeWidth={2} />
          {isEarned && <Path d={SPARKLES_PATH} fill={palette.metal} />}
        </G>
        <SvgText
          y={41.5}
          textAnchor="middle"
          fontFamily={fonts.display}
          fontSize={12.5}
          fill={palette.caption}
        >
          {caption}
        </SvgText>
      </Svg>
    </View>
  );
};

export default memo(BadgeMedal);
