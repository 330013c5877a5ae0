import type { ReactNode } from 'react';
import { ListIntroduction } from '../../../components/appointments/ListIntroduction';
import { Avatar } from '../../../components/ui/Avatar';
import { CardList } from '../../../components/ui/CardList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useOverdueAppointments } from '../../../hooks/useOverdueAppointments';
import { sumAmounts } from '../../../lib/domain/money';
import { formatDateAndTime } from '../../../lib/domain/schedule';
import type { ScreenProps } from '../../navigation/stack';

export function OverdueReportsScreen({ navigation }: ScreenProps<'OverdueReports'>): ReactNode {
  const formatters = useFormatters();
  const appointmentsQuery = useOverdueAppointments();
  const appointments = appointmentsQuery.data;

  function renderContent(): ReactNode {
    if (!appointments) return <QueryFallback queries={[appointmentsQuery]} />;
    if (appointments.length === 0) {
      return (
        <EmptyState
          icon="checkmark-done-outline"
          color="success"
          title="All caught up"
          message="No past appointment is waiting for a report."
          action={{ label: 'Back to calendar', onPress: navigation.goBack }}
        />
      );
    }

    const totalPrice = sumAmounts(appointments.map(({ price }) => price));
    return (
      <CardList
        items={appointments}
        ListHeaderComponent={
          <ListIntroduction
            title={`${formatters.formatShortMoney(totalPrice)} not in Finance yet`}
            message="Save a report for each visit that took place. Mark the others as a no-show, or cancel them."
          />
        }
        renderRow={({ id, clientName, start, price }) => (
          <Row
            leading={<Avatar name={clientName} />}
            title={clientName}
            subtitle={formatDateAndTime(new Date(start), formatters)}
            trailing={
              <Text variant="bodyBold" isTabular>
                {formatters.formatShortMoney(price)}
              </Text>
            }
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Needs a report" />
      {renderContent()}
    </Screen>
  );
}
