import type { ReactNode } from 'react';
import { BackupOverview } from '../../../components/sync/BackupOverview';
import { FailedItemRow } from '../../../components/sync/FailedItemRow';
import { CardSegment } from '../../../components/ui/CardSegment';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { VirtualList } from '../../../components/ui/VirtualList';
import { useSession } from '../../../contexts/SessionContext';
import { useAsyncHandler } from '../../../hooks/useAsyncHandler';
import { useBackupStatus } from '../../../hooks/useBackupStatus';
import type { FailedItem } from '../../../lib/domain/backup';
import { requeueFailedItems } from '../../../lib/repositories/backupStatus';
import type { ScreenProps } from '../../navigation/stack';

/** Opens the screen on which `item` can be corrected. */
function openItem({ navigate }: ScreenProps<'Backup'>['navigation'], { recordType, id, reportId }: FailedItem): void {
  switch (recordType) {
    case 'settings':
      return navigate('Settings', undefined, { pop: true });
    case 'timeOff':
      return navigate('TimeOff');
    case 'client':
      return navigate('ClientEditor', { clientId: id });
    case 'procedure':
      return navigate('ProcedureEditor', { procedureId: id });
    case 'product':
      return navigate('ProductEditor', { productId: id });
    case 'appointment':
      return navigate('AppointmentDetail', { appointmentId: id });
    case 'transaction':
      return reportId ? navigate('VisitReport', { reportId }) : navigate('TransactionEditor', { transactionId: id });
    default:
      return navigate('VisitReport', { reportId: reportId ?? id });
  }
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { database, syncEngine } = useSession();
  const backupQuery = useBackupStatus();
  const backup = backupQuery.data;

  const [retryItems] = useAsyncHandler(async (items: FailedItem[]) => {
    await requeueFailedItems(database, items);
    void syncEngine.requestSync();
  });

  return (
    <Screen>
      <StackHeader title="Backup" />
      {backup ? (
        <VirtualList
          data={backup.failedItems}
          keyExtractor={({ recordType, id }) => `${recordType}/${id}`}
          ListHeaderComponent={<BackupOverview backup={backup} onRetryAll={() => retryItems(backup.failedItems)} />}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === backup.failedItems.length - 1}>
              <FailedItemRow item={item} onOpen={() => openItem(navigation, item)} onRetry={() => retryItems([item])} />
            </CardSegment>
          )}
        />
      ) : (
        <QueryFallback queries={[backupQuery]} />
      )}
    </Screen>
  );
}
