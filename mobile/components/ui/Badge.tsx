import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { radii, spacing } from '../../lib/theme/tokens';
import { useTheme } from '../../lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
  /** Uses a dark scrim instead of a tint; pair it with one of the `…OnPhoto` colours. */
  isOnPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, color, icon, isOnPhoto, style }: BadgeProps): ReactNode {
  const { colors, getTint } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: isOnPhoto ? colors.photoScrim : getTint(color) }, style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="smallBold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
