import { addMonths, addWeeks, format, startOfMonth } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePager } from '../../hooks/usePager';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../lib/theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { MonthGrid } from './MonthGrid';
import { Pager } from './Pager';

/** The usual intervals between a client's visits. */
const SHORTCUT_WEEK_COUNTS = [2, 4, 6];

interface MonthPickerSheetProps {
  initialDay: Date;
  today: Date;
  onSelectDay(day: Date): void;
  onClose(): void;
}

export function MonthPickerSheet({ initialDay, today, onSelectDay, onClose }: MonthPickerSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { closeSheet } = sheet;
  // Fixed while open, so that the 42 days do not render again in the frame that shows the chosen date.
  const [selectedDay] = useState(initialDay);
  const { width } = useWindowDimensions();
  const [month, setMonth] = useState(() => startOfMonth(selectedDay));
  const shiftMonth = (monthOffset: number): void => setMonth((currentMonth) => addMonths(currentMonth, monthOffset));
  const pager = usePager(shiftMonth);

  function selectDay(day: Date): void {
    onSelectDay(day);
    closeSheet();
  }

  return (
    <Sheet controller={sheet} title="Go to date">
      <View style={styles.monthRow}>
        <IconButton icon="chevron-back" label="Previous month" variant="plain" onPress={() => shiftMonth(-1)} />
        <Text role="heading" aria-live="polite" variant="subheading">
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" variant="plain" onPress={() => shiftMonth(1)} />
      </View>
      <Pager
        controller={pager}
        width={width - 2 * spacing.gutter}
        renderPage={(pageOffset) => (
          <MonthGrid
            month={addMonths(month, pageOffset)}
            selectedDay={selectedDay}
            today={today}
            onSelectDay={selectDay}
          />
        )}
      />
      <ChipGroup>
        <Chip label="Today" onPress={() => selectDay(today)} />
        {SHORTCUT_WEEK_COUNTS.map((weekCount) => (
          <Chip key={weekCount} label={`+${weekCount} weeks`} onPress={() => selectDay(addWeeks(today, weekCount))} />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: -spacing.xs },
});
