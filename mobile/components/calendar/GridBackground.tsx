import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext';
import { getDaysInterval, getTimeOffInterval, hasOverlap } from '../../lib/domain/intervals';
import { getMinuteRange } from '../../lib/domain/slots';
import { getTimeOffTitle } from '../../lib/domain/timeOff';
import { getBreakInterval, getWorkingInterval } from '../../lib/domain/workingHours';
import { createStyleHook } from '../../lib/theme/useTheme';
import type { TimeOff } from '../../types/records';
import { BreakArea } from './BreakArea';
import { GridLines } from './GridLines';
import { getBlockFrame, getVerticalFrame, type GridMetrics } from './gridMetrics';
import { TimeOffArea } from './TimeOffArea';

interface GridBackgroundProps {
  days: Date[];
  timeOff: TimeOff[];
  metrics: GridMetrics;
}

/** From back to front: working hours, grid lines, breaks and time off. */
export function GridBackground({ days, timeOff, metrics }: GridBackgroundProps): ReactNode {
  const styles = useStyles();
  const settings = useSettings();

  function renderWorkingHours(day: Date, dayIndex: number): ReactNode {
    const interval = getWorkingInterval(settings, day);
    if (!interval) return null;
    const column = { left: dayIndex * metrics.dayWidth, width: metrics.dayWidth };
    const verticalFrame = getVerticalFrame(getMinuteRange(interval, day), metrics);
    return <View key={dayIndex} style={[styles.workingHours, column, verticalFrame]} />;
  }

  function renderBreak(day: Date, dayIndex: number): ReactNode {
    const interval = getBreakInterval(settings, day);
    if (!interval) return null;
    const frame = getBlockFrame(dayIndex, getMinuteRange(interval, day), metrics);
    return <BreakArea key={dayIndex} frame={frame} hasLabel={!metrics.isWeekView} />;
  }

  function renderTimeOff(day: Date, dayIndex: number): ReactNode {
    return timeOff.map((period) => {
      const interval = getTimeOffInterval(period);
      if (!hasOverlap(interval, getDaysInterval(day))) return null;
      const frame = getBlockFrame(dayIndex, getMinuteRange(interval, day), metrics);
      return <TimeOffArea key={period.id} frame={frame} title={metrics.isWeekView ? null : getTimeOffTitle(period)} />;
    });
  }

  return (
    <>
      {days.map(renderWorkingHours)}
      <GridLines metrics={metrics} />
      {days.map(renderBreak)}
      {days.map(renderTimeOff)}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  workingHours: { position: 'absolute', backgroundColor: colors.workingHours },
}));
