import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field, type FieldProps } from './Field';
import { Touchable } from './Touchable';
import { ValueBox } from './ValueBox';

interface SelectFieldProps<Value extends string> extends FieldProps {
  /** The label of each value, in display order. For three values or fewer, use `SegmentedControl`. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label, error } = fieldProps;

  const valueBox = <ValueBox valueText={options[value]} hasError={Boolean(error)} hasChevron />;
  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      style={Platform.OS !== 'ios' && styles.transparentOverlay}
      itemStyle={styles.wheelItem}
    >
      {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
        <Picker.Item key={optionValue} value={optionValue} label={optionLabel} />
      ))}
    </Picker>
  );

  function openWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(true);
  }

  // On Android the picker opens its own dialog when pressed, so it covers the styled box invisibly.
  if (Platform.OS !== 'ios') {
    return (
      <Field {...fieldProps}>
        <View>
          <View aria-hidden>{valueBox}</View>
          {picker}
        </View>
      </Field>
    );
  }

  return (
    <Field {...fieldProps}>
      <Touchable aria-label={label} aria-valuetext={options[value]} onPress={openWheel}>
        {valueBox}
      </Touchable>
      {isWheelOpen && (
        <Dialog title={label} onDismiss={() => setIsWheelOpen(false)}>
          {picker}
          <Button label="Done" onPress={() => setIsWheelOpen(false)} />
        </Dialog>
      )}
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  transparentOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  wheelItem: { color: colors.text },
}));
