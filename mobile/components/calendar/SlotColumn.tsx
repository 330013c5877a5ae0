import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext';
import { roundDownToSlot, setMinuteOfDay } from '../../lib/domain/slots';
import { getSlotFrame, SLOT_PRESS_DELAY_MS, useSlotStyles } from './slotAppearance';
import { SlotButtons, type DaySlotsProps } from './SlotButtons';

/**
 * The tappable slots of one day. A week can have 2,016 slots, so one surface resolves a touch from its position, and
 * only some slots are also named buttons, for screen readers.
 */
export function SlotColumn(props: DaySlotsProps): ReactNode {
  const { day, metrics, onPressSlot } = props;
  const slotStyles = useSlotStyles();
  const settings = useSettings();
  // The buttons are invisible, so they render after the new day has painted. Until then the surface takes all touches.
  const buttonProps = useDeferredValue<DaySlotsProps | null>(props, null);
  // A quick tap reports press-in and press before the next render, so the press cannot read the state.
  const touchedMinuteRef = useRef(0);
  const [highlightedMinute, setHighlightedMinute] = useState<number | null>(null);

  function highlightTouchedSlot({ nativeEvent }: GestureResponderEvent): void {
    touchedMinuteRef.current = roundDownToSlot(nativeEvent.locationY / metrics.minuteHeight, settings, day);
    setHighlightedMinute(touchedMinuteRef.current);
  }

  return (
    <View style={styles.column}>
      {highlightedMinute !== null && (
        <View
          style={[slotStyles.slot, slotStyles.pressed, getSlotFrame(highlightedMinute, settings.slotMinutes, metrics)]}
        />
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        unstable_pressDelay={SLOT_PRESS_DELAY_MS}
        onPressIn={highlightTouchedSlot}
        onPressOut={() => setHighlightedMinute(null)}
        onPress={() => onPressSlot(setMinuteOfDay(day, touchedMinuteRef.current))}
        style={StyleSheet.absoluteFill}
      />
      <View style={buttonProps === props ? styles.buttons : styles.staleButtons}>
        {buttonProps && <SlotButtons {...buttonProps} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  buttons: { flex: 1, pointerEvents: 'box-none' },
  staleButtons: { flex: 1, pointerEvents: 'none' },
});
