import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';

export function ListIntroduction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" color="secondaryText">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
