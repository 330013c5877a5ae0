import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** A checkbox is one of several selections and shows a check mark; a radio is one exclusive choice. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'secondaryText';
  const iconName = role === 'checkbox' && isSelected ? 'checkmark' : icon;

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} size={14} color={color} />}
        <Text variant="captionBold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, getTint }) => ({
  touchTarget: { maxWidth: '100%', minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.link, backgroundColor: getTint('primary') },
  label: { flexShrink: 1 },
}));
