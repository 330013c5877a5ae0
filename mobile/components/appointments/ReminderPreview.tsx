import { addDays } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { setTimeOfDay } from '../../lib/domain/dates';
import { fillReminderTemplate } from '../../lib/domain/reminders';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Text } from '../ui/Text';

/** `template` as a message bubble, filled in with example details. */
export function ReminderPreview({ template }: { template: string }): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const start = setTimeOfDay(addDays(new Date(), 1), '10:00');
  const details = { clientName: 'Maria Silva', start, procedureNames: ['Facial'] };
  return (
    <View style={styles.bubble}>
      <Text color="onPrimary">{fillReminderTemplate(template, details, formatTime)}</Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
}));
