import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BarChart } from 'react-native-gifted-charts';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatAxisValue, getAxisMaximum, type IncomeBar } from '../../lib/domain/incomeChart';
import { formatPeriod } from '../../lib/domain/period';
import { spacing, typography } from '../../lib/theme/tokens';
import { useTheme } from '../../lib/theme/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 104;
/** The space that BarChart adds above the plot. */
const PLOT_TOP_MARGIN = 10;
const VALUE_AXIS_WIDTH = 34;
const AXIS_LABEL_WIDTH = 60;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.68;
/** The screen's gutter, and the card's border and padding, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.gutter + 1 + spacing.lg);
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface IncomeBarsProps {
  bars: IncomeBar[];
  selectedBar: IncomeBar;
  onSelect(bar: IncomeBar): void;
}

/** A bar is too narrow to be a touch target, so a tap anywhere in the chart selects the nearest one. */
export function IncomeBars({ bars, selectedBar, onSelect }: IncomeBarsProps): ReactNode {
  const { colors } = useTheme();
  const { formatDecimal, formatMoney } = useFormatters();
  const plotWidth = useWindowDimensions().width - HORIZONTAL_INSET - VALUE_AXIS_WIDTH;
  const columnWidth = plotWidth / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const barRadius = Math.min(barWidth / 2, spacing.xs);
  const labelInterval = Math.ceil(AXIS_LABEL_WIDTH / columnWidth - 0.2);
  const axisMaximum = getAxisMaximum(Math.max(...bars.map((bar) => bar.amount)));
  const selectedIndex = bars.indexOf(selectedBar);

  function selectIndex(index: number): void {
    const bar = bars[Math.max(0, Math.min(index, bars.length - 1))];
    playSelectionHaptic();
    if (bar) onSelect(bar);
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => selectIndex(Math.floor((x - VALUE_AXIS_WIDTH) / columnWidth)));

  const data = bars.map((bar) => ({
    value: bar.amount,
    frontColor: bar === selectedBar ? colors.accent : colors.primary,
    gradientColor: bar === selectedBar ? colors.accent : colors.link,
    // Otherwise the chart mounts a gradient for an empty bar, and an empty label for every bar.
    showGradient: bar.amount > 0,
    labelComponent: () => null,
  }));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Income chart"
        aria-valuemin={0}
        aria-valuemax={bars.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${formatPeriod(selectedBar.period)}: ${formatMoney(selectedBar.amount)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.chart}
      >
        <View style={styles.plot}>
          <BarChart
            data={data}
            width={plotWidth}
            height={PLOT_HEIGHT}
            barWidth={barWidth}
            spacing={columnWidth - barWidth}
            initialSpacing={(columnWidth - barWidth) / 2}
            endSpacing={0}
            barBorderTopLeftRadius={barRadius}
            barBorderTopRightRadius={barRadius}
            disableScroll
            disablePress
            maxValue={axisMaximum}
            noOfSections={2}
            yAxisLabelTexts={[0, axisMaximum / 2, axisMaximum].map((value) => formatAxisValue(value, formatDecimal))}
            yAxisLabelWidth={VALUE_AXIS_WIDTH}
            yAxisTextStyle={{ ...typography.small, color: colors.mutedText }}
            yAxisThickness={0}
            xAxisColor={colors.border}
            rulesColor={colors.border}
            rulesType="solid"
          />
        </View>
        {bars.map(({ period, axisLabel }, index) => {
          if (index % labelInterval !== 0) return null;
          const left = VALUE_AXIS_WIDTH + (index + 0.5) * columnWidth - AXIS_LABEL_WIDTH / 2;
          return (
            <Text
              key={period.startDate}
              variant="small"
              color="mutedText"
              isCentered
              numberOfLines={1}
              style={[styles.axisLabel, { left }]}
            >
              {axisLabel}
            </Text>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: typography.small.lineHeight },
  plot: { height: PLOT_TOP_MARGIN + PLOT_HEIGHT + spacing.sm, overflow: 'hidden', pointerEvents: 'none' },
  axisLabel: { position: 'absolute', bottom: 0, width: AXIS_LABEL_WIDTH },
});
