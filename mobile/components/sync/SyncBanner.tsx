import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks/useSync';
import { describeProgress } from '../../lib/sync/backupSummary';
import type { SyncFailure } from '../../lib/sync/syncStatus';
import { spacing } from '../../lib/theme/tokens';
import { Banner, type BannerMessage } from '../ui/Banner';

const FAILURE_MESSAGES: Record<SyncFailure, BannerMessage> = {
  offline: { title: 'Offline.', text: 'Changes are saved on this phone.' },
  server: { title: 'Backup is delayed.', text: 'Changes are saved on this phone.' },
  storage: { title: 'Backup is paused.', text: 'Check that this phone has free space.' },
};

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
  const { title, text } = describeProgress(progress);
  return (
    <Banner
      color="info"
      icon={`cloud-${progress.direction}-outline`}
      messages={[{ title: `${title}.`, text: `${text}.` }]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
