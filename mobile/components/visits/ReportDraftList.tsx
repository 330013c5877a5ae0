import type { ReactNode } from 'react';
import { useOpenReportEditor } from '../../hooks/useOpenReportEditor';
import { useClientDrafts } from '../../hooks/useReportDrafts';
import { formatWeekdayDate } from '../../lib/domain/dates';
import { formatCount, joinDetails } from '../../lib/domain/labels';
import { getDraftTarget } from '../../lib/repositories/openReportDraft';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** A section with the client's unfinished reports, or nothing without any. */
export function ReportDraftList({ clientId }: { clientId: string }): ReactNode {
  const openReportEditor = useOpenReportEditor();
  const { data: drafts = [] } = useClientDrafts(clientId);
  if (drafts.length === 0) return null;

  return (
    <>
      <SectionHeader title="Unfinished" />
      <RowGroup>
        {drafts.map((draft) => (
          <Row
            key={draft.reportId}
            leading={<IconTile icon="create-outline" color="accent" />}
            title={draft.isNewReport ? 'Continue report' : 'Continue editing'}
            subtitle={joinDetails(
              formatWeekdayDate(new Date(draft.values.date)),
              draft.values.photos.length > 0 && formatCount(draft.values.photos.length, 'photo'),
            )}
            hasChevron
            onPress={() => openReportEditor(getDraftTarget(draft))}
          />
        ))}
      </RowGroup>
    </>
  );
}
