import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useClientDrafts } from '../../hooks/useReportDrafts';
import { formatWeekdayDate } from '../../lib/domain/dates';
import { formatCount, joinDetails } from '../../lib/domain/labels';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** A section with the client's unfinished reports, or nothing without any. */
export function ReportDraftList({ clientId }: { clientId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: drafts = [] } = useClientDrafts(clientId);
  if (drafts.length === 0) return null;

  return (
    <>
      <SectionHeader title="Unfinished" />
      <RowGroup>
        {drafts.map(({ reportId, isNewReport, values }) => (
          <Row
            key={reportId}
            leading={<IconTile icon="create-outline" color="accent" />}
            title={isNewReport ? 'Continue report' : 'Continue editing'}
            subtitle={joinDetails(
              formatWeekdayDate(new Date(values.date)),
              values.photos.length > 0 && formatCount(values.photos.length, 'photo'),
            )}
            hasChevron
            onPress={() => navigation.navigate('VisitReportEditor', { clientId, reportId })}
          />
        ))}
      </RowGroup>
    </>
  );
}
