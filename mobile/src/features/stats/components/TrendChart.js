import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { fonts } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';

const PLOT_HEIGHT = 76;
const PLOT_INSET = 4;
const BASELINE_RATE = 50;
// Leaves room on both sides of the baseline for its label.
const AXIS_MARGIN_POINTS = 15;
// LineChart plots in the top three quarters of its height, and reserves the rest for labels.
const PLOT_HEIGHT_RATIO = 0.75;

/** Draws `winRates`, at least two percentages, over a dashed line at 50%. */
const TrendChart = ({ winRates }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const axisMin = Math.max(Math.min(...winRates, BASELINE_RATE) - AXIS_MARGIN_POINTS, 0);
  const axisMax = Math.max(...winRates, BASELINE_RATE + AXIS_MARGIN_POINTS);
  const baselineY = PLOT_INSET + (PLOT_HEIGHT * (axisMax - BASELINE_RATE)) / (axisMax - axisMin);
  // The label is on the side of the baseline that the end of the line leaves free.
  const rateNearLabel = winRates[Math.floor(winRates.length * 0.9)];
  const labelY = rateNearLabel < BASELINE_RATE ? baselineY - 5 : baselineY + 13;
  // LineChart leaves one step empty after the last point. The container clips that step.
  const stepWidth = (width - 2 * PLOT_INSET) / (winRates.length - 1);

  const renderBaseline = () => (
    <G>
      <Line
        x2={width}
        y1={baselineY}
        y2={baselineY}
        stroke={colors.textSecondary}
        strokeOpacity={0.5}
        strokeDasharray="4 4"
      />
      <SvgText
        x={width - 2 * PLOT_INSET}
        y={labelY}
        textAnchor="end"
        fontFamily={fonts.regular}
        fontSize={11}
        fill={colors.textSecondary}
      >
        {`${BASELINE_RATE}%`}
      </SvgText>
    </G>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.trend', {
        firstRate: winRates[0].toFixed(1),
        lastRate: winRates.at(-1).toFixed(1),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.container}
    >
      {width > 0 && (
        <LineChart
          data={{ datasets: [{ data: winRates.map((winRate) => winRate - axisMin) }] }}
          width={PLOT_INSET + stepWidth * winRates.length}
          height={PLOT_HEIGHT / PLOT_HEIGHT_RATIO}
          fromZero
          fromNumber={axisMax - axisMin}
          transparent
          withDots={false}
          withHorizontalLines={false}
          withVerticalLines={false}
          withHorizontalLabels={false}
          withVerticalLabels={false}
          decorator={renderBaseline}
          chartConfig={{
            color: () => colors.chartLine,
            strokeWidth: 2.5,
            linejoinType: 'round',
            backgroundGradientFrom: colors.surface,
            backgroundGradientTo: colors.surface,
            fillShadowGradientFrom: colors.accent,
            fillShadowGradientFromOpacity: 0.24,
            fillShadowGradientTo: colors.accent,
            fillShadowGradientToOpacity: 0.08,
          }}
          style={styles.chart}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { height: PLOT_HEIGHT + 2 * PLOT_INSET, overflow: 'hidden' },
  // LineChart reads `paddingRight` as the plot's left inset, and applies `paddingTop` twice.
  chart: { paddingTop: PLOT_INSET, paddingRight: PLOT_INSET, marginTop: -PLOT_INSET },
});

export default TrendChart;
