import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: TextButtonProps;
}

/** Its margins assume a parent with `gap: spacing.md`. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, action && styles.headerWithAction]}>
      <Text role="heading" variant="overline" color="mutedText" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  // The action's touch target extends into the parent's gaps.
  headerWithAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  title: { flex: 1 },
});
