import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { useSettings } from '../../contexts/SettingsContext';
import { useSurroundingSchedule } from '../../hooks/useSchedule';
import { listDays } from '../../lib/domain/calendarDays';
import { getRelevantMinute } from '../../lib/domain/relevantMinute';
import type { AppointmentSummary } from '../../lib/domain/schedule';
import { getMinuteOfDay } from '../../lib/domain/slots';
import type { GridMetrics } from './gridMetrics';

/** The space above midnight, which is also left above any minute that is scrolled to the top. */
export const GRID_TOP_PADDING = 20;
const REVEAL_MARGIN_MINUTES = 60;

/** Each new object scrolls the grid once: to `revealedStart` unless that is in view, or else to the relevant hour. */
export interface ScrollRequest {
  revealedStart?: Date;
}

export interface GridScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  viewportHeight: number;
  trackScroll: ScrollHandlerProcessed;
  measureViewport(event: LayoutChangeEvent): void;
}

export function useGridScroll(firstDay: Date, metrics: GridMetrics, request: ScrollRequest): GridScroll {
  const { minuteHeight, dayCount } = metrics;
  const settings = useSettings();
  const { data: schedule } = useSurroundingSchedule(firstDay);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const [viewportHeight, setViewportHeight] = useState(0);
  const handledRequestRef = useRef<ScrollRequest>(null);

  function getTopMinute(appointments: AppointmentSummary[]): number {
    const visibleMinutes = (viewportHeight - 2 * GRID_TOP_PADDING) / minuteHeight;
    if (!request.revealedStart) {
      const days = listDays(firstDay, dayCount);
      return getRelevantMinute({ days, visibleMinutes, appointments, settings, currentTime: new Date() });
    }
    const minute = getMinuteOfDay(request.revealedStart);
    const topMinute = scrollOffset.get() / minuteHeight;
    const isInView = minute >= topMinute && minute + REVEAL_MARGIN_MINUTES <= topMinute + visibleMinutes;
    return isInView ? topMinute : minute - REVEAL_MARGIN_MINUTES;
  }

  const scrollToRequest = useEffectEvent((appointments: AppointmentSummary[]) => {
    scrollViewRef.current?.scrollTo({ y: Math.max(getTopMinute(appointments), 0) * minuteHeight, animated: false });
  });

  useEffect(() => {
    if (!schedule || viewportHeight === 0 || handledRequestRef.current === request) return;
    handledRequestRef.current = request;
    scrollToRequest(schedule.appointments);
  }, [request, schedule, viewportHeight]);

  return {
    scrollViewRef,
    scrollOffset,
    viewportHeight,
    trackScroll,
    measureViewport: (event) => setViewportHeight(event.nativeEvent.layout.height),
  };
}
