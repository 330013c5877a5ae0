import { applyOpacity } from '../../lib/theme/colors';
import { radii } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { getVerticalFrame, type Frame, type GridMetrics } from './gridMetrics';

/** Keeps the highlight from flashing at the start of a scroll. */
export const SLOT_PRESS_DELAY_MS = 60;

export function getSlotFrame(
  startMinute: number,
  slotMinutes: number,
  metrics: GridMetrics,
): Pick<Frame, 'top' | 'height'> {
  return getVerticalFrame({ startMinute, endMinute: startMinute + slotMinutes }, metrics);
}

export const useSlotStyles = createStyleHook(({ colors }) => ({
  slot: { position: 'absolute', left: 0, right: 0 },
  pressed: { borderRadius: radii.small, backgroundColor: applyOpacity(colors.primary, 0.25) },
}));
