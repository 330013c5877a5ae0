import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsDownloadIncomplete } from '../../hooks/useAccountSetup';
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

/** Without it, the missing records would look like free slots and an empty client list. */
const INCOMPLETE_DOWNLOAD_MESSAGE: BannerMessage = {
  title: 'Download paused.',
  text: 'Some clients and appointments aren’t on this phone yet.',
};

/** Shown only while sync is failing or a long transfer is running. */
export function SyncBanner(): ReactNode {
  const failure = useSyncStatus((status) => status.failure);
  const progress = useSyncStatus((status) => status.progress);
  const isDownloadIncomplete = useIsDownloadIncomplete();

  if (failure) {
    const color = failure === 'offline' ? 'info' : 'warning';
    const messages = [FAILURE_MESSAGES[failure], ...(isDownloadIncomplete ? [INCOMPLETE_DOWNLOAD_MESSAGE] : [])];
    return <Banner color={color} icon="cloud-offline-outline" messages={messages} style={styles.banner} />;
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
