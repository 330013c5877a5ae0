import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { Touchable } from '../../../components/ui/Touchable';
import { useDeviceLocale } from '../../../contexts/DeviceLocaleContext';
import { useTheme } from '../../theme/useTheme';
import type { DateTimeInputProps } from '../dateTimeInput';

export function NativeDateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, valueText, value, minimumDate, maximumDate, onChange, children } = props;
  const theme = useTheme();
  const { uses24HourClock } = useDeviceLocale();
  /** The value of the open iOS picker; null while it is closed. */
  const [pendingValue, setPendingValue] = useState<Date | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setPendingValue(value);
    // The component form reopens its dialog whenever a callback's identity changes.
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_event, selectedValue) => onChange(selectedValue),
    });
  }

  function confirmValue(selectedValue: Date): void {
    setPendingValue(null);
    onChange(selectedValue);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker}>
        {children}
      </Touchable>
      {pendingValue && (
        <Dialog title={label} onDismiss={() => setPendingValue(null)}>
          <DateTimePicker
            testID="date-time-picker"
            mode={mode}
            display="spinner"
            value={pendingValue}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            themeVariant={theme.name}
            onValueChange={(_event, selectedValue) => setPendingValue(selectedValue)}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => confirmValue(pendingValue)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
