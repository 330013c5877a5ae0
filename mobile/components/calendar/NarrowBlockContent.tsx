import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getFirstName } from '../../lib/domain/clientLabels';
import type { AppointmentSummary } from '../../lib/domain/schedule';
import { typography } from '../../lib/theme/tokens';
import { STATUS_APPEARANCE } from '../appointments/statusAppearance';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MIN_INITIAL_WIDTH = 13;
const MIN_WORD_WIDTH = 32;

interface NarrowBlockContentProps {
  appointment: AppointmentSummary;
  procedureNames: string;
  width: number;
  height: number;
}

export function NarrowBlockContent({ appointment, procedureNames, width, height }: NarrowBlockContentProps): ReactNode {
  if (width < MIN_INITIAL_WIDTH) return null;

  const { clientName, status } = appointment;
  const { color, icon } = STATUS_APPEARANCE[status];
  const [initial] = clientName;
  const fitsWords = width >= MIN_WORD_WIDTH;
  const lineCount = Math.floor(height / typography.small.lineHeight);
  const showsStatus = status !== 'scheduled' && lineCount >= 2;
  const showsProcedures = fitsWords && lineCount >= (showsStatus ? 3 : 2);

  return (
    <>
      <Text variant="smallBold" numberOfLines={1} style={status === 'cancelled' && styles.cancelledName}>
        {fitsWords ? getFirstName(clientName) : initial}
      </Text>
      {showsProcedures && (
        <Text variant="small" color="secondaryText" numberOfLines={1}>
          {procedureNames}
        </Text>
      )}
      {showsStatus && <Icon name={icon} size={11} color={color} />}
    </>
  );
}

const styles = StyleSheet.create({
  cancelledName: { textDecorationLine: 'line-through' },
});
