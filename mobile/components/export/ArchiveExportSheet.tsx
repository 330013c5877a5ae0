import { useState, type ReactNode } from 'react';
import { useArchiveExport } from '../../hooks/useExport';
import { Banner } from '../ui/Banner';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { ExportSheet } from './ExportSheet';

const PRIVACY_MESSAGE = { text: 'The zip holds health details and has no password. Keep it somewhere private.' };

export function ArchiveExportSheet({ onClose }: { onClose(): void }): ReactNode {
  const exportArchive = useArchiveExport();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  return (
    <ExportSheet
      title="Export everything"
      actionLabel="Share zip"
      runExport={(task) => exportArchive(includesPhotos, task)}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          leading={<IconTile icon="grid-outline" />}
          title="CSV spreadsheets"
          subtitle="Clients, calendar, visits, library and finance"
        />
        <Row
          leading={<IconTile icon="code-slash-outline" color="info" />}
          title="JSON files"
          subtitle="Every detail, for moving to another app"
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title="Include photos"
          subtitle="Full size, in a folder for each client"
          isOn={includesPhotos}
          onChange={setIncludesPhotos}
        />
      </RowGroup>
      <Banner color="info" icon="lock-closed-outline" messages={[PRIVACY_MESSAGE]} />
    </ExportSheet>
  );
}
