import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { spacing } from '../../lib/theme/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** For use inside other scrolling content. Otherwise it fills the remaining height and scrolls by itself. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
}: EmptyStateProps): ReactNode {
  const content = (
    <View style={styles.content}>
      <IconTile icon={icon} color={color} size={isCompact ? 64 : 108} />
      <Text role="heading" variant={isCompact ? 'subheading' : 'heading'} isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );

  if (isCompact) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxl },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl },
  title: { marginTop: spacing.xs },
  actions: { width: 240, maxWidth: '100%', marginTop: spacing.md, gap: spacing.md },
});
