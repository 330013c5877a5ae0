import { useAdapters } from '../contexts/AdaptersContext';
import { useDeviceLocale } from '../contexts/DeviceLocaleContext';
import { useSession } from '../contexts/SessionContext';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import type { Period } from '../lib/domain/period';
import { buildFinanceCsv } from '../lib/export/financeCsv';
import { buildFinanceDocument } from '../lib/export/financeDocument';
import { getFinanceStatement } from '../lib/repositories/financeStatement';

export type FinanceExportFormat = 'pdf' | 'csv';

interface FinanceExportOptions {
  period: Period;
  fileFormat: FinanceExportFormat;
  includesClientNames: boolean;
}

/** Returns the function that builds the period's file and opens the share sheet. */
export function useFinanceExport(): (options: FinanceExportOptions) => Promise<void> {
  const { database } = useSession();
  const { sharing } = useAdapters();
  const { currency } = useSettings();
  const { decimalSeparator } = useDeviceLocale();
  const formatters = useFormatters();

  return async ({ period, fileFormat, includesClientNames }) => {
    const { summary, transactions } = await getFinanceStatement(database, period, { includesClientNames });
    const fileName = `finance-${period.startDate}-to-${period.endDate}.${fileFormat}`;
    if (fileFormat === 'pdf')
      return sharing.sharePdf(fileName, buildFinanceDocument(summary, transactions, currency, formatters));

    const content = new TextEncoder().encode(buildFinanceCsv(transactions, currency, decimalSeparator));
    return sharing.shareContent({ fileName, mimeType: 'text/csv' }, (appendChunk) => appendChunk(content));
  };
}
