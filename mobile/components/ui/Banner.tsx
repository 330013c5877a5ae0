import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../lib/theme/tokens';
import { useTheme } from '../../lib/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export interface BannerMessage {
  /** A bold, coloured lead-in on the same line. */
  title?: string;
  text: string;
}

interface BannerProps {
  color: 'danger' | 'warning' | 'info' | 'success';
  icon: IconName;
  messages: BannerMessage[];
  action?: TextButtonProps;
  style?: StyleProp<ViewStyle>;
}

const BORDER_TINT_OPACITY = 0.4;

export function Banner({ color, icon, messages, action, style }: BannerProps): ReactNode {
  const { getTint } = useTheme();
  const isUrgent = color === 'danger' || color === 'warning';
  const tint = { backgroundColor: getTint(color), borderColor: getTint(color, BORDER_TINT_OPACITY) };
  return (
    <View style={[styles.banner, tint, style]}>
      <View accessible role={isUrgent ? 'alert' : 'status'} aria-live="polite" style={styles.content}>
        <Icon name={icon} size={18} color={color} />
        <View style={styles.messages}>
          {messages.map(({ title, text }, index) => (
            <Text key={index} variant="caption">
              {title !== undefined && <Text variant="captionBold" color={color}>{`${title} `}</Text>}
              {text}
            </Text>
          ))}
        </View>
      </View>
      {action && <TextButton color={color} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm + spacing.xxs },
  messages: { flex: 1, gap: spacing.xxs },
});
