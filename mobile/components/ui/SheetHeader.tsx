import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function SheetHeader({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ getTint }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: getTint('mutedText', 0.6),
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
