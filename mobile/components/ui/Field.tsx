import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label remains the input's accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="secondaryText" style={styles.caption}>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger" style={styles.caption}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="mutedText" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xxs },
});
