import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSyncMetadata, useSyncStatus } from '../../hooks/useSync';
import {
  describeProgress,
  formatLastBackup,
  getBackupHeadline,
  type BackupHeadline,
} from '../../lib/sync/backupSummary';
import { spacing } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';

const STATE_ICONS = {
  complete: { icon: 'cloud-done-outline', color: 'success' },
  transferring: { icon: 'sync-outline', color: 'info' },
  interrupted: { icon: 'cloud-offline-outline', color: 'warning' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

const LOADING_HEADLINE: BackupHeadline = { state: 'transferring', title: 'Checking the backup' };

export function BackupSummaryCard({ onPress }: { onPress?(): void }): ReactNode {
  const { syncEngine } = useSession();
  const syncStatus = useSyncStatus((status) => status);
  const { data: backup } = useBackupStatus();
  const { data: metadata } = useSyncMetadata();
  const currentTime = useCurrentTime();

  const { state, title } = backup ? getBackupHeadline(backup, syncStatus) : LOADING_HEADLINE;
  const subtitle = syncStatus.progress
    ? describeProgress(syncStatus.progress).text
    : metadata && formatLastBackup(metadata.lastSyncTime, currentTime);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Row
          leading={<IconTile {...STATE_ICONS[state]} />}
          title={title}
          subtitle={subtitle}
          maxLineCount={0}
          onPress={onPress}
        />
      </View>
      <TextButton label="Sync now" isDisabled={syncStatus.isSyncing} onPress={syncEngine.requestSync} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: 0,
  },
  // Below this width the button wraps to its own line.
  summary: { flexGrow: 1, flexBasis: 220 },
});
