import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { BreakdownRow } from './BreakdownRow';
import { BreakdownSheet, type BreakdownProps } from './BreakdownSheet';

const PREVIEW_ENTRY_COUNT = 3;

/** The largest entries, with a button that lists all of them. Renders nothing without entries. */
export function BreakdownSection(props: BreakdownProps): ReactNode {
  const { title, entries, total, color } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (entries.length === 0) return null;

  const showAllAction = {
    label: 'Show all',
    accessibilityLabel: `Show all: ${title}`,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <SectionHeader title={title} action={entries.length > PREVIEW_ENTRY_COUNT ? showAllAction : undefined} />
      <Card style={styles.card}>
        {entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
          <BreakdownRow key={entry.id} entry={entry} total={total} color={color} />
        ))}
      </Card>
      {isSheetOpen && <BreakdownSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
