import { addDays } from 'date-fns';
import { useState, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import type { PagerController } from '../../hooks/usePager';
import { convertToCalendarDate } from '../../lib/domain/dates';
import { FLOATING_BUTTON_CLEARANCE } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import type { GridMetrics } from './gridMetrics';
import { GridPage } from './GridPage';
import { Pager } from './Pager';
import { TimeAxis } from './TimeAxis';
import { GRID_TOP_PADDING, useGridScroll, type ScrollRequest } from './useGridScroll';

interface TimeGridProps {
  firstDay: Date;
  isTodayVisible: boolean;
  metrics: GridMetrics;
  pager: PagerController;
  scrollRequest: ScrollRequest;
  onPressSlot(start: Date): void;
  onPressAppointment(appointmentId: string): void;
}

/** All 24 hours of one day or one week. It scrolls vertically and pages horizontally. */
export function TimeGrid(props: TimeGridProps): ReactNode {
  const { firstDay, isTodayVisible, metrics, pager, scrollRequest, onPressSlot, onPressAppointment } = props;
  const styles = useStyles();
  const scroll = useGridScroll(firstDay, metrics, scrollRequest);
  const { scrollViewRef, trackScroll, measureViewport } = scroll;
  const [isDragging, setIsDragging] = useState(false);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      scrollEnabled={!isDragging}
      showsVerticalScrollIndicator={false}
      onScroll={trackScroll}
      onLayout={measureViewport}
      style={styles.grid}
      contentContainerStyle={styles.content}
    >
      <TimeAxis metrics={metrics} showsCurrentTime={isTodayVisible} />
      <Pager
        key={metrics.dayCount}
        controller={pager}
        width={metrics.pageWidth}
        renderPage={(pageOffset) => (
          <GridPage
            firstDate={convertToCalendarDate(addDays(firstDay, pageOffset * metrics.dayCount))}
            metrics={metrics}
            scroll={scroll}
            onPressSlot={onPressSlot}
            onPressAppointment={onPressAppointment}
            onDraggingChange={setIsDragging}
          />
        )}
      />
    </Animated.ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.offHours },
  content: { flexDirection: 'row', paddingTop: GRID_TOP_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));
