import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { sizes, spacing } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  /** Shown directly after the title, such as a warning icon. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  /** The line limit of the title and of the subtitle; 0 removes it. */
  maxLineCount?: number;
  icon?: IconName;
  /** An `Avatar` or `IconTile`, instead of `icon`. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Never shrinks, so an amount in it is not truncated. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  maxLineCount = 2,
  icon,
  leading,
  value,
  trailing,
  hasChevron,
  isDisabled,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor ?? 'link'} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyBold" color={titleColor} numberOfLines={maxLineCount || undefined} style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText" numberOfLines={maxLineCount || undefined}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="caption" color="secondaryText" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="mutedText" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
