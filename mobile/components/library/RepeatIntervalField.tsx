import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { IntervalUnit } from '../../lib/domain/repeatInterval';
import type { ProcedureFormInput, ProcedureFormOutput } from '../../lib/forms/procedureForm';
import { spacing } from '../../lib/theme/tokens';
import { Field } from '../ui/Field';
import { FormControl } from '../ui/FormControl';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';

const LABEL = 'Repeat every';
const INTERVAL_UNIT_LABELS: Record<IntervalUnit, string> = { day: 'Days', week: 'Weeks', month: 'Months' };

interface RepeatIntervalFieldProps {
  control: Control<ProcedureFormInput, unknown, ProcedureFormOutput>;
}

export function RepeatIntervalField({ control }: RepeatIntervalFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'repeatCount' });
  const { ref, value, onChange } = field;
  return (
    <Field
      label={LABEL}
      hint="Optional. After this long, a client with nothing booked shows as due back."
      error={fieldState.error?.message}
    >
      <View style={styles.row}>
        <View style={styles.count}>
          <TextField
            ref={ref}
            label={LABEL}
            isLabelHidden
            inputMode="numeric"
            placeholder="–"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
          />
        </View>
        <FormControl control={control} name="repeatUnit">
          {(unitField) => (
            <SegmentedControl label="Repeat unit" options={INTERVAL_UNIT_LABELS} style={styles.unit} {...unitField} />
          )}
        </FormControl>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  count: { flexGrow: 1, width: 64 },
  unit: { flexGrow: 2 },
});
