import { useState, type ReactNode } from 'react';
import { formatFullDate, parseCalendarDate } from '../../lib/domain/dates';
import type { Client } from '../../types/records';
import { PhotoConsentRow } from '../photos/PhotoConsentRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** Longer notes start collapsed, so that the visit history stays within reach. */
const MAX_EXPANDED_NOTES_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

/** Shows only what is filled in. */
export function ClientProfile({ client }: { client: Client }): ReactNode {
  const { birthDate, notes, photoConsentAt } = client;
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes === '' && birthDate === null && photoConsentAt === null) return null;

  const isCollapsible = notes.length > MAX_EXPANDED_NOTES_LENGTH;
  const toggleAction = {
    label: isExpanded ? 'Shorten notes' : 'Show full notes',
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader title="Profile" action={isCollapsible ? toggleAction : undefined} />
      <RowGroup>
        {notes !== '' && (
          <Row
            icon="document-text-outline"
            title="Notes"
            subtitle={notes}
            maxLineCount={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : 0}
          />
        )}
        {birthDate !== null && (
          <Row icon="gift-outline" title="Birth date" value={formatFullDate(parseCalendarDate(birthDate))} />
        )}
        {photoConsentAt !== null && <PhotoConsentRow client={client} />}
      </RowGroup>
    </>
  );
}
