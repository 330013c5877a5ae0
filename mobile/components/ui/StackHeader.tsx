import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../lib/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  /** The controls on the right. */
  children?: ReactNode;
}

export function StackHeader({ title, children }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="subheading" isCentered numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
