import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks/useSync';
import { formatCount } from '../../lib/domain/labels';
import type { SyncFailure, SyncProgress } from '../../lib/sync/syncStatus';
import { spacing } from '../../lib/theme/tokens';
import { Banner, type BannerMessage } from '../ui/Banner';

const FAILURE_MESSAGES: Record<SyncFailure, BannerMessage> = {
  offline: { title: 'Offline.', text: 'Changes are saved on this phone.' },
  server: { title: 'Backup is delayed.', text: 'Changes are saved on this phone.' },
  storage: { title: 'Backup is paused.', text: 'Check that this phone has free space.' },
};

function describeProgress({ completedCount, totalCount }: SyncProgress): BannerMessage {
  if (totalCount === null)
    return { title: 'Downloading your practice.', text: `${formatCount(completedCount, 'item')} so far.` };
  return { title: 'Backing up.', text: `${Math.floor((100 * completedCount) / totalCount)}% done.` };
}

/** Shown only while sync is failing or a long transfer is running. */
export function SyncBanner(): ReactNode {
  const failure = useSyncStatus((status) => status.failure);
  const progress = useSyncStatus((status) => status.progress);

  if (failure) {
    const color = failure === 'offline' ? 'info' : 'warning';
    return (
      <Banner color={color} icon="cloud-offline-outline" messages={[FAILURE_MESSAGES[failure]]} style={styles.banner} />
    );
  }
  if (!progress) return null;
  return (
    <Banner
      color="info"
      icon={`cloud-${progress.direction}-outline`}
      messages={[describeProgress(progress)]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
