import type { ReactNode } from 'react';
import { UnavailableRecordScreen } from '../../../components/editor/UnavailableRecordScreen';
import { UploadFailureBanner } from '../../../components/photos/UploadFailureBanner';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StackHeader } from '../../../components/ui/StackHeader';
import { SummaryStrip } from '../../../components/ui/SummaryStrip';
import { ReportPhotoGrid } from '../../../components/visits/ReportPhotoGrid';
import { VisitDetails } from '../../../components/visits/VisitDetails';
import { VisitHeader } from '../../../components/visits/VisitHeader';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useProcedureCatalog, useProductCatalog } from '../../../hooks/useCatalog';
import { useOpenReportEditor } from '../../../hooks/useOpenReportEditor';
import { useDeleteWithUndo, useRecord } from '../../../hooks/useRecords';
import { useHasReportDraft } from '../../../hooks/useReportDrafts';
import { useVisit } from '../../../hooks/useVisitReports';
import { formatItemName } from '../../../lib/domain/catalog';
import { PAYMENT_METHOD_LABELS } from '../../../lib/domain/labels';
import type { ScreenProps } from '../../navigation/stack';

export function VisitReportScreen({ navigation, route }: ScreenProps<'VisitReport'>): ReactNode {
  const { reportId } = route.params;
  const openReportEditor = useOpenReportEditor();
  const { formatMoney } = useFormatters();
  const reportQuery = useRecord('visitReport', reportId);
  const visitQuery = useVisit(reportId);
  const visit = visitQuery.data;
  const clientQuery = useRecord('client', visit?.report.clientId);
  const proceduresQuery = useProcedureCatalog();
  const productsQuery = useProductCatalog();
  const hasDraft = useHasReportDraft(reportId);
  const deleteWithUndo = useDeleteWithUndo();
  const [deleteReport] = useAsyncHandler(() => {
    navigation.goBack();
    return deleteWithUndo({ recordType: 'visitReport', ids: [reportId], message: 'Report deleted' });
  });

  if (visit === null) return <UnavailableRecordScreen noun="report" query={reportQuery} />;
  if (!visit || clientQuery.data === undefined || !proceduresQuery.data || !productsQuery.data) {
    return (
      <Screen>
        <StackHeader title="Visit report" />
        <QueryFallback queries={[visitQuery, clientQuery, proceduresQuery, productsQuery]} />
      </Screen>
    );
  }

  const { report, photos } = visit;
  const { clientId } = report;
  const openEditor = (): void => openReportEditor({ clientId, reportId });
  return (
    <Screen>
      <StackHeader title="Visit report">
        <IconButton icon="create-outline" label="Edit report" onPress={openEditor} />
      </StackHeader>
      <ScrollContent>
        <VisitHeader
          clientName={formatItemName(clientQuery.data ?? undefined)}
          date={report.date}
          hasChevron
          onPress={() => navigation.navigate('ClientCard', { clientId }, { pop: true })}
        />
        {hasDraft && (
          <Banner
            color="info"
            icon="create-outline"
            messages={[{ text: 'You have unsaved changes to this report.' }]}
            action={{ label: 'Continue', onPress: openEditor }}
          />
        )}
        <UploadFailureBanner photos={photos} />
        <SummaryStrip
          items={[
            { label: 'Paid', value: formatMoney(report.amountPaid) },
            { label: 'Method', value: PAYMENT_METHOD_LABELS[report.paymentMethod] },
          ]}
        />
        {photos.length > 0 && (
          <>
            <SectionHeader
              title="Photos"
              action={{ label: 'Compare', onPress: () => navigation.navigate('PhotoComparison', { clientId }) }}
            />
            <ReportPhotoGrid
              photos={photos}
              onPressPhoto={({ id }) => navigation.navigate('PhotoViewer', { clientId, photoId: id })}
            />
          </>
        )}
        <VisitDetails visit={visit} procedures={proceduresQuery.data} products={productsQuery.data} />
        <Button label="Delete report" icon="trash-outline" variant="danger" onPress={deleteReport} />
      </ScrollContent>
    </Screen>
  );
}
