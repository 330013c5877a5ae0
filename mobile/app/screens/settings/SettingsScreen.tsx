import { useState, type ReactNode } from 'react';
import { ArchiveExportSheet } from '../../../components/export/ArchiveExportSheet';
import { AccountSection } from '../../../components/settings/AccountSection';
import { DeviceSection } from '../../../components/settings/DeviceSection';
import { PracticeSection } from '../../../components/settings/PracticeSection';
import { BackupSummaryCard } from '../../../components/sync/BackupSummaryCard';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/stack';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  const openImport = (): void => navigation.navigate('Import', { recordType: 'client' });
  const openBackup = (): void => navigation.navigate('Backup');
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollContent>
        <BackupSummaryCard onPress={openBackup} />
        <PracticeSection />
        <DeviceSection />
        <SectionHeader title="Your data" />
        <RowGroup>
          <Row icon="download-outline" title="Import" hasChevron onPress={openImport} />
          <Row icon="share-outline" title="Export everything" hasChevron onPress={() => setIsExportSheetOpen(true)} />
          <Row icon="cloud-outline" title="Backup details" hasChevron onPress={openBackup} />
        </RowGroup>
        <AccountSection />
      </ScrollContent>
      {isExportSheetOpen && <ArchiveExportSheet onClose={() => setIsExportSheetOpen(false)} />}
    </Screen>
  );
}
