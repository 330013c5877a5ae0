import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function RowRemark({ text, color }: { text: string; color: 'warning' | 'danger' }): ReactNode {
  return (
    <View style={styles.remark}>
      <Icon name={color === 'danger' ? 'warning' : 'information-circle-outline'} size={16} color={color} />
      <Text variant="caption" color={color} numberOfLines={4} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.xs, paddingBottom: spacing.md },
  text: { flex: 1 },
});
