import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPeriod, shiftPeriod, type Period } from '../../lib/domain/period';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PeriodStepperProps {
  period: Period;
  onChange(period: Period): void;
  onOpenPicker(): void;
}

export function PeriodStepper({ period, onChange, onOpenPicker }: PeriodStepperProps): ReactNode {
  const styles = useStyles();
  const periodName = formatPeriod(period);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous period"
        variant="plain"
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Touchable aria-label={`Period: ${periodName}`} onPress={onOpenPicker} style={styles.picker}>
        <Text variant="bodyBold" isCentered style={styles.name}>
          {periodName}
        </Text>
        <Icon name="chevron-down" size={13} color="secondaryText" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next period"
        variant="plain"
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picker: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
