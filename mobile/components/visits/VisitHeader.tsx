import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatWeekdayDate } from '../../lib/domain/dates';
import { joinDetails } from '../../lib/domain/labels';
import { spacing } from '../../lib/theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Row, type RowProps } from '../ui/Row';

interface VisitHeaderProps extends Pick<RowProps, 'trailing' | 'hasChevron' | 'onPress'> {
  clientName: string;
  date: string;
}

export function VisitHeader({ clientName, date, ...rowProps }: VisitHeaderProps): ReactNode {
  const { formatTime } = useFormatters();
  return (
    <View style={styles.header}>
      <Row
        {...rowProps}
        leading={<Avatar name={clientName} />}
        title={clientName}
        subtitle={joinDetails(formatWeekdayDate(new Date(date)), formatTime(new Date(date)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm },
});
