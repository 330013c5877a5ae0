import { useWindowDimensions } from 'react-native';
import type { GridPosition } from '../../lib/domain/blockDrag';
import { layOutBlocks } from '../../lib/domain/blockLayout';
import { selectDaySchedule } from '../../lib/domain/calendarDays';
import type { AppointmentSummary, Schedule } from '../../lib/domain/schedule';
import { getMinuteOfDay, MINUTES_PER_DAY, type MinuteRange } from '../../lib/domain/slots';
import { spacing } from '../../lib/theme/tokens';
import { MAX_FONT_SCALE } from '../ui/Text';

export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
/** Shorter than a minute, so that the current-time marker does not lag behind the phone's clock. */
export const CLOCK_INTERVAL_MS = 10_000;

const TIME_AXIS_WIDTH = 48;
const DAY_VIEW = { dayCount: 1, hourHeight: 70, insetLeft: 6, insetRight: spacing.sm, blockGap: spacing.xs };
const WEEK_VIEW = { dayCount: 7, hourHeight: 56, insetLeft: spacing.xxs, insetRight: 0, blockGap: 1 };

export interface GridMetrics {
  isWeekView: boolean;
  dayCount: number;
  /** The grid grows with the text size, so that a block holds the same lines at any size. */
  fontScale: number;
  timeAxisWidth: number;
  pageWidth: number;
  dayWidth: number;
  dayHeight: number;
  minuteHeight: number;
  insetLeft: number;
  insetRight: number;
  blockGap: number;
}

/** Relative to the grid's page. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Block {
  appointment: AppointmentSummary;
  position: GridPosition;
  frame: Frame;
  /** True for the part of a scheduled appointment that contains its start. */
  isDraggable: boolean;
}

export function useGridMetrics(isWeekView: boolean): GridMetrics {
  const dimensions = useWindowDimensions();
  const { hourHeight, ...view } = isWeekView ? WEEK_VIEW : DAY_VIEW;
  const fontScale = Math.min(Math.max(dimensions.fontScale, 1), MAX_FONT_SCALE);
  const timeAxisWidth = TIME_AXIS_WIDTH * fontScale;
  const pageWidth = dimensions.width - timeAxisWidth;
  const minuteHeight = (hourHeight * fontScale) / 60;
  return {
    ...view,
    isWeekView,
    fontScale,
    timeAxisWidth,
    pageWidth,
    dayWidth: pageWidth / view.dayCount,
    dayHeight: MINUTES_PER_DAY * minuteHeight,
    minuteHeight,
  };
}

export function getVerticalFrame(range: MinuteRange, { minuteHeight }: GridMetrics): Pick<Frame, 'top' | 'height'> {
  return { top: range.startMinute * minuteHeight, height: (range.endMinute - range.startMinute) * minuteHeight };
}

/** `lane` is in fractions of the day's width. */
export function getBlockFrame(
  dayIndex: number,
  range: MinuteRange,
  metrics: GridMetrics,
  lane = { left: 0, width: 1 },
): Frame {
  const { top, height } = getVerticalFrame(range, metrics);
  const contentWidth = metrics.dayWidth - metrics.insetLeft - metrics.insetRight;
  return {
    left: dayIndex * metrics.dayWidth + metrics.insetLeft + lane.left * contentWidth,
    width: Math.max(lane.width * contentWidth - metrics.blockGap, 1),
    top: top + 1,
    height: Math.max(height - 2, 1),
  };
}

export function listBlocks(schedule: Schedule, days: Date[], metrics: GridMetrics): Block[] {
  return days.flatMap((day, dayIndex) =>
    layOutBlocks(selectDaySchedule(schedule, day).appointments, day).map((layout) => {
      const { appointment, left, width, ...range } = layout;
      const start = new Date(appointment.start);
      return {
        appointment,
        position: { dayIndex, minute: getMinuteOfDay(start) },
        frame: getBlockFrame(dayIndex, range, metrics, { left, width }),
        isDraggable: appointment.status === 'scheduled' && start >= day,
      };
    }),
  );
}
