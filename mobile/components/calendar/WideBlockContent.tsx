import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppointmentSummary } from '../../lib/domain/schedule';
import { spacing } from '../../lib/theme/tokens';
import { STATUS_APPEARANCE } from '../appointments/statusAppearance';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MIN_TWO_LINE_HEIGHT = 44;
const MIN_THREE_LINE_HEIGHT = 64;

interface WideBlockContentProps {
  appointment: AppointmentSummary;
  procedureNames: string;
  timeRange: string;
  height: number;
  isOverdue: boolean;
}

export function WideBlockContent(props: WideBlockContentProps): ReactNode {
  const { appointment, procedureNames, timeRange, height, isOverdue } = props;
  const { clientName, status, hasHealthWarning } = appointment;
  const { color, icon } = STATUS_APPEARANCE[status];
  const isCancelled = status === 'cancelled';
  const isSingleLine = height < MIN_TWO_LINE_HEIGHT;
  const procedures = (
    <Text variant="caption" color="secondaryText" numberOfLines={1} style={isSingleLine && styles.inlineProcedures}>
      {procedureNames}
    </Text>
  );

  return (
    <>
      <View style={styles.titleRow}>
        <Text
          variant="bodyBold"
          color={isCancelled ? 'secondaryText' : 'text'}
          numberOfLines={1}
          style={[styles.name, isCancelled && styles.cancelledName]}
        >
          {clientName}
        </Text>
        {(status === 'completed' || status === 'no_show') && <Icon name={icon} size={15} color={color} />}
        {isOverdue && <Icon name="document-text" size={14} color="warning" />}
        {status === 'scheduled' && hasHealthWarning && <Icon name="warning" size={14} color="danger" />}
        {isSingleLine && procedures}
      </View>
      {!isSingleLine && procedures}
      {height >= MIN_THREE_LINE_HEIGHT && (
        <Text variant="caption" color={color} numberOfLines={1} isTabular>
          {timeRange}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  cancelledName: { textDecorationLine: 'line-through' },
  inlineProcedures: { flex: 1, marginLeft: spacing.xxs },
});
