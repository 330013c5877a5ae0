import { useState, type ReactNode } from 'react';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFinanceExport, type FinanceExportFormat } from '../../hooks/useFinanceExport';
import { useSheet } from '../../hooks/useSheet';
import { formatPeriod, type Period } from '../../lib/domain/period';
import { showErrorToast } from '../../lib/stores/toastStore';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';
import { SelectableRow } from '../ui/SelectableRow';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

const FORMAT_OPTIONS = [
  {
    value: 'pdf',
    icon: 'document-text-outline',
    title: 'PDF report',
    subtitle: 'Totals, breakdowns and every transaction',
  },
  { value: 'csv', icon: 'grid-outline', title: 'CSV spreadsheet', subtitle: 'For Excel or accounting software' },
] as const;

export function FinanceExportSheet({ period, onClose }: { period: Period; onClose(): void }): ReactNode {
  const sheet = useSheet(onClose);
  const exportFinance = useFinanceExport();
  const [fileFormat, setFileFormat] = useState<FinanceExportFormat>('pdf');
  const [includesClientNames, setIncludesClientNames] = useState(false);

  const [shareExport, isExporting] = useAsyncHandler(
    async () => {
      await exportFinance({ period, fileFormat, includesClientNames });
      sheet.closeSheet();
    },
    () => showErrorToast('Couldn’t create the file. Check that this phone has free space.'),
  );

  return (
    <Sheet
      controller={sheet}
      title={`Export ${formatPeriod(period)}`}
      footer={
        <Button
          label={`Share ${fileFormat.toUpperCase()}`}
          icon="share-outline"
          isLoading={isExporting}
          onPress={shareExport}
        />
      }
    >
      <RowGroup>
        {FORMAT_OPTIONS.map(({ value, icon, title, subtitle }) => (
          <SelectableRow
            key={value}
            role="radio"
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={subtitle}
            isSelected={value === fileFormat}
            onPress={() => setFileFormat(value)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title="Include client names"
          subtitle="Leave off to keep who visited private"
          isOn={includesClientNames}
          onChange={setIncludesClientNames}
        />
      </RowGroup>
    </Sheet>
  );
}
