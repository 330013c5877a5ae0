import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ReportForm } from '../../hooks/useReportForm';
import { PAYMENT_METHOD_LABELS } from '../../lib/domain/labels';
import { spacing } from '../../lib/theme/tokens';
import { FormAmountField } from '../ui/FormAmountField';
import { FormControl } from '../ui/FormControl';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

/** A longer amount needs the whole row. */
const MAX_INLINE_AMOUNT_LENGTH = 7;

export function ReportPaymentSection({ form }: { form: ReportForm }): ReactNode {
  const amountText = useWatch({ control: form.control, name: 'amountPaid' });
  return (
    <>
      <SectionHeader title="Payment" />
      <View style={styles.row}>
        <View style={[styles.amount, amountText.length > MAX_INLINE_AMOUNT_LENGTH && styles.longAmount]}>
          <FormAmountField control={form.control} name="amountPaid" label="Price paid" isLabelHidden />
        </View>
        <FormControl control={form.control} name="paymentMethod">
          {(field) => (
            <SegmentedControl label="Payment method" options={PAYMENT_METHOD_LABELS} style={styles.method} {...field} />
          )}
        </FormControl>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.md, rowGap: spacing.sm },
  amount: { flexGrow: 1, flexBasis: 112 },
  longAmount: { flexBasis: '100%' },
  method: { flexGrow: 1, marginTop: spacing.xxs },
});
