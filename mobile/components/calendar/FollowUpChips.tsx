import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useOverdueAppointmentCount } from '../../hooks/useOverdueAppointments';
import { useTomorrowAppointments } from '../../hooks/useReminders';
import { formatCount } from '../../lib/domain/labels';
import { sizes, spacing } from '../../lib/theme/tokens';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

/** Links to the visits that need a report and to tomorrow's reminders. Renders nothing when there are neither. */
export function FollowUpChips(): ReactNode {
  const navigation = useNavigation();
  const overdueCount = useOverdueAppointmentCount().data ?? 0;
  const tomorrowAppointments = useTomorrowAppointments().data ?? [];
  const unremindedCount = tomorrowAppointments.filter(({ remindedAt }) => remindedAt === null).length;
  if (overdueCount === 0 && tomorrowAppointments.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {overdueCount > 0 && (
        <Touchable onPress={() => navigation.navigate('OverdueReports')} style={styles.touchTarget}>
          <Badge
            color="warning"
            icon="document-text"
            label={formatCount(overdueCount, 'needs a report', 'need a report')}
            style={styles.badge}
          />
        </Touchable>
      )}
      {tomorrowAppointments.length > 0 && (
        <Touchable onPress={() => navigation.navigate('Reminders')} style={styles.touchTarget}>
          {unremindedCount > 0 ? (
            <Badge
              color="info"
              icon="chatbubble"
              label={`Remind ${unremindedCount} for tomorrow`}
              style={styles.badge}
            />
          ) : (
            <Badge color="success" icon="checkmark-circle" label="Tomorrow reminded" style={styles.badge} />
          )}
        </Touchable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the padding of the element above.
  row: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.sm, marginBottom: spacing.xxs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm - 1 },
});
