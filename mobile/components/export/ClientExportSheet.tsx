import { useState, type ReactNode } from 'react';
import { useClientExport } from '../../hooks/useExport';
import type { Client } from '../../types/records';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { ExportSheet } from './ExportSheet';

export function ClientExportSheet({ client, onClose }: { client: Client; onClose(): void }): ReactNode {
  const exportClient = useClientExport(client);
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [includesNotes, setIncludesNotes] = useState(true);
  const [includesPayments, setIncludesPayments] = useState(true);
  return (
    <ExportSheet
      title="Export history"
      actionLabel="Share PDF"
      runExport={(task) => exportClient({ includesPhotos, includesNotes, includesPayments }, task)}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle="Profile, allergies, visits and products used"
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow icon="images-outline" title="Photos" isOn={includesPhotos} onChange={setIncludesPhotos} />
        <SwitchRow icon="document-text-outline" title="Your notes" isOn={includesNotes} onChange={setIncludesNotes} />
        <SwitchRow
          icon="card-outline"
          title="Payments"
          subtitle="Turn off for a referral"
          isOn={includesPayments}
          onChange={setIncludesPayments}
        />
      </RowGroup>
    </ExportSheet>
  );
}
