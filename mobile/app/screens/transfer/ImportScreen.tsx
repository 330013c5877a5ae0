import { useState, type ReactNode } from 'react';
import { FileExampleCard } from '../../../components/import/FileExampleCard';
import { LastImportSection } from '../../../components/import/LastImportSection';
import { Banner } from '../../../components/ui/Banner';
import { IconTile } from '../../../components/ui/IconTile';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useLastImport } from '../../../hooks/useImport';
import { useFileLoader } from '../../../hooks/useImportSource';
import type { ImportType } from '../../../lib/import/importTypes';
import { showErrorToast } from '../../../lib/stores/toastStore';
import type { ScreenProps } from '../../navigation/stack';
import { ImportFlow } from './ImportFlow';

const TYPE_LABELS: Record<ImportType, string> = { client: 'Clients', procedure: 'Procedures', product: 'Products' };

const FILE_HINTS: Record<ImportType, string> = {
  client: 'CSV or vCard, from a spreadsheet, an address book or a booking app',
  procedure: 'Your price list, saved as CSV',
  product: 'Your product list, saved as CSV',
};

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactNode {
  const { contacts } = useAdapters();
  const [recordType, setRecordType] = useState(route.params.recordType);
  const { loadedSource, errorMessage, isLoading, loadSource, clearSource } = useFileLoader(recordType);
  const lastImport = useLastImport();

  const [openContacts] = useAsyncHandler(
    async () => {
      await contacts.requestAccess();
      navigation.navigate('ImportContacts');
    },
    () => showErrorToast('Couldn’t open your contacts. Try again.'),
  );

  function changeRecordType(nextType: ImportType): void {
    clearSource();
    setRecordType(nextType);
  }

  if (loadedSource) return <ImportFlow loadedSource={loadedSource} onExit={clearSource} />;
  return (
    <Screen>
      <StackHeader title="Import" />
      <ScrollContent>
        <SegmentedControl label="What to import" options={TYPE_LABELS} value={recordType} onChange={changeRecordType} />
        {errorMessage !== null && (
          <Banner
            color="danger"
            icon="alert-circle"
            messages={[{ title: 'Nothing was imported.', text: errorMessage }]}
          />
        )}
        <RowGroup>
          {recordType === 'client' && (
            <Row
              leading={<IconTile icon="people-outline" color="success" />}
              title="From your contacts"
              subtitle="Pick the people to add. Nothing in your contacts changes"
              maxLineCount={0}
              hasChevron
              isDisabled={isLoading}
              onPress={openContacts}
            />
          )}
          <Row
            leading={<IconTile icon={isLoading ? 'hourglass-outline' : 'document-text-outline'} />}
            title={isLoading ? 'Reading your file…' : 'From a file'}
            subtitle={FILE_HINTS[recordType]}
            maxLineCount={0}
            hasChevron
            onPress={loadSource}
          />
        </RowGroup>
        {lastImport && <LastImportSection completedImport={lastImport} />}
        <SectionHeader title="A file can look like this" />
        <FileExampleCard recordType={recordType} />
      </ScrollContent>
    </Screen>
  );
}
