import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { STATUS_LABELS } from '../../lib/domain/appointmentStatus';
import { HEALTH_WARNING_LABEL } from '../../lib/domain/clientLabels';
import { formatWeekdayDate } from '../../lib/domain/dates';
import { getAppointmentInterval } from '../../lib/domain/intervals';
import type { AppointmentSummary } from '../../lib/domain/schedule';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook, useTheme } from '../../lib/theme/useTheme';
import { STATUS_APPEARANCE } from '../appointments/statusAppearance';
import { Touchable } from '../ui/Touchable';
import type { Frame } from './gridMetrics';
import { NarrowBlockContent } from './NarrowBlockContent';
import { WideBlockContent } from './WideBlockContent';

const TINT_OPACITY = 0.19;
const MIN_WIDE_BLOCK_WIDTH = 90;

interface AppointmentBlockProps {
  appointment: AppointmentSummary;
  procedureNames: string;
  frame: Frame;
  fontScale: number;
  isOverdue: boolean;
  isDragged: boolean;
  onPress(appointmentId: string): void;
}

export function AppointmentBlock(props: AppointmentBlockProps): ReactNode {
  const { appointment, procedureNames, frame, fontScale, isOverdue, isDragged, onPress } = props;
  const { clientName, status, hasHealthWarning } = appointment;
  const styles = useStyles();
  const { colors, getTint } = useTheme();
  const { start, end } = getAppointmentInterval(appointment);
  const timeRange = useFormatters().formatTimeRange(start, end);

  const { color } = STATUS_APPEARANCE[status];
  const fill = { borderLeftColor: colors[color], backgroundColor: getTint(color, TINT_OPACITY) };
  const unscaledSize = { width: frame.width / fontScale, height: frame.height / fontScale };
  const isWide = unscaledSize.width >= MIN_WIDE_BLOCK_WIDTH;
  const verticalSlop = Math.max(sizes.touchTarget - frame.height, 0) / 2;
  const labelParts = [
    clientName,
    timeRange,
    procedureNames,
    isOverdue ? 'Needs a report' : STATUS_LABELS[status],
    hasHealthWarning && HEALTH_WARNING_LABEL,
    formatWeekdayDate(start),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isDragged}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={() => onPress(appointment.id)}
      style={[styles.block, isWide && styles.wide, status === 'cancelled' ? styles.cancelled : fill, frame]}
    >
      {isWide ? (
        <WideBlockContent
          appointment={appointment}
          procedureNames={procedureNames}
          timeRange={timeRange}
          height={unscaledSize.height}
          isOverdue={isOverdue}
        />
      ) : (
        <NarrowBlockContent appointment={appointment} procedureNames={procedureNames} {...unscaledSize} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  block: {
    position: 'absolute',
    paddingLeft: spacing.xxs,
    paddingTop: spacing.xxs,
    borderLeftWidth: 3,
    borderRadius: radii.small - spacing.xs,
    overflow: 'hidden',
  },
  wide: { paddingLeft: spacing.sm, paddingRight: spacing.xs, paddingTop: 5, borderRadius: radii.small },
  cancelled: {
    borderWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.mutedText,
    backgroundColor: colors.workingHours,
  },
}));
