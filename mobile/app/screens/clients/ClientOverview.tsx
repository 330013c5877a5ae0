import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppointmentEditorSheet } from '../../../components/appointments/AppointmentEditorSheet';
import { AllergyBanner } from '../../../components/clients/AllergyBanner';
import { ClientIdentity } from '../../../components/clients/ClientIdentity';
import { ClientProfile } from '../../../components/clients/ClientProfile';
import { UpcomingAppointments } from '../../../components/clients/UpcomingAppointments';
import { Button } from '../../../components/ui/Button';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SummaryStrip } from '../../../components/ui/SummaryStrip';
import { ReportDraftList } from '../../../components/visits/ReportDraftList';
import { VisitNextSteps } from '../../../components/visits/VisitNextSteps';
import { useFormatters } from '../../../contexts/SettingsContext';
import type { Catalog } from '../../../lib/domain/catalog';
import type { ClientHistory } from '../../../lib/repositories/clientHistory';
import { spacing } from '../../../lib/theme/tokens';
import type { Client, Procedure } from '../../../types/records';

interface ClientOverviewProps {
  client: Client;
  history: ClientHistory;
  procedures: Catalog<Procedure>;
  hasPhotos: boolean;
  savedReportId: string | undefined;
}

/** The part of the client card above the list of visits. */
export function ClientOverview({
  client,
  history,
  procedures,
  hasPhotos,
  savedReportId,
}: ClientOverviewProps): ReactNode {
  const navigation = useNavigation();
  const { formatShortMoney } = useFormatters();
  const [isBooking, setIsBooking] = useState(false);
  const clientId = client.id;
  const galleryAction = { label: 'All photos', onPress: () => navigation.navigate('ClientGallery', { clientId }) };

  return (
    <View style={styles.overview}>
      <ClientIdentity client={client} />
      <AllergyBanner client={client} />
      {savedReportId !== undefined && (
        <VisitNextSteps reportId={savedReportId} upcomingAppointments={history.upcomingAppointments} />
      )}
      <View style={styles.actions}>
        <Button label="Book" icon="add" onPress={() => setIsBooking(true)} style={styles.bookButton} />
        <Button
          label="Compare photos"
          icon="images-outline"
          variant="secondary"
          onPress={() => navigation.navigate('PhotoComparison', { clientId })}
          style={styles.compareButton}
        />
      </View>
      <SummaryStrip
        items={[
          { label: 'Visits', value: String(history.visits.length) },
          { label: 'Spent', value: formatShortMoney(history.totalSpent) },
          { label: 'No-shows', value: String(history.noShowCount) },
        ]}
      />
      <ReportDraftList clientId={clientId} />
      <UpcomingAppointments
        appointments={history.upcomingAppointments}
        procedures={procedures}
        onOpen={(appointmentId) => navigation.navigate('AppointmentDetail', { appointmentId })}
      />
      <ClientProfile client={client} />
      <SectionHeader title="Visit history" action={hasPhotos ? galleryAction : undefined} />
      {isBooking && <AppointmentEditorSheet prefill={{ clientId }} onClose={() => setIsBooking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The shorter label takes most of the free width, so that the two buttons are about equal.
  bookButton: { flexGrow: 8 },
  compareButton: { flexGrow: 1 },
});
