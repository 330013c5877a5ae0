import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRecordCount, type BackupStatus } from '../../lib/domain/backup';
import { formatCount } from '../../lib/domain/labels';
import { spacing } from '../../lib/theme/tokens';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { BackupSummaryCard } from './BackupSummaryCard';

/** Everything that precedes the list of failed items. */
export function BackupOverview({ backup, onRetryAll }: { backup: BackupStatus; onRetryAll(): void }): ReactNode {
  const { waitingCounts, draftCount, failedItems } = backup;
  return (
    <View style={styles.overview}>
      <BackupSummaryCard />
      <Text variant="caption" color="secondaryText" style={styles.explanation}>
        Everything is saved on this phone first. It is backed up within seconds when you’re online, and appears on every
        phone where you sign in.
      </Text>
      {(waitingCounts.length > 0 || draftCount > 0) && (
        <>
          <SectionHeader title="Waiting" />
          <RowGroup>
            {waitingCounts.map(({ recordType, count }) => (
              <Row key={recordType} icon="time-outline" title={formatRecordCount(recordType, count)} />
            ))}
            {draftCount > 0 && (
              <Row
                icon="create-outline"
                title={formatCount(draftCount, 'unfinished report')}
                subtitle="Backed up once you save the report"
              />
            )}
          </RowGroup>
        </>
      )}
      {failedItems.length > 0 && (
        <SectionHeader title="Needs your attention" action={{ label: 'Retry all', onPress: onRetryAll }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
  explanation: { paddingHorizontal: spacing.xxs },
});
