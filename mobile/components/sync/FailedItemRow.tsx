import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFailureReason, formatFailedItemTitle, type FailedItem } from '../../lib/domain/backup';
import { spacing } from '../../lib/theme/tokens';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';

interface FailedItemRowProps {
  item: FailedItem;
  onOpen(): void;
  onRetry(): void;
}

export function FailedItemRow({ item, onOpen, onRetry }: FailedItemRowProps): ReactNode {
  const title = formatFailedItemTitle(item);
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <Row title={title} subtitle={describeFailureReason(item)} maxLineCount={3} onPress={onOpen} />
      </View>
      <TextButton label="Retry" accessibilityLabel={`Retry ${title}`} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
});
