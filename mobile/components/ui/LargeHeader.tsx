import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LargeHeaderProps {
  overline: string;
  title: string;
  /** Makes the title a button with a chevron. `label` is its accessible name. */
  titleAction?: { label: string; onPress(): void };
  /** The controls on the right. */
  children?: ReactNode;
}

export function LargeHeader({ overline, title, titleAction, children }: LargeHeaderProps): ReactNode {
  const heading = (
    <>
      <Text variant="overline" color="accent" numberOfLines={1}>
        {overline}
      </Text>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {title}
        </Text>
        {titleAction && <Icon name="chevron-down" size={16} color="secondaryText" />}
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      {titleAction ? (
        <Touchable aria-label={titleAction.label} onPress={titleAction.onPress} style={styles.heading}>
          {heading}
        </Touchable>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  heading: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
