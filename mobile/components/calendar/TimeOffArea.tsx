import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '../../lib/theme/colors';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Frame } from './gridMetrics';

/** The label repeats, so that a long area is named at any scroll position. */
const LABEL_SPACING = 210;

/** Without a `title` it shows only the icon. */
export function TimeOffArea({ frame, title }: { frame: Frame; title: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.area, frame]}>
      {Array.from({ length: Math.ceil(frame.height / LABEL_SPACING) }, (_, index) => (
        <View
          key={index}
          aria-hidden={index > 0}
          style={[styles.label, title === null && styles.iconOnly, { top: index * LABEL_SPACING }]}
        >
          <Icon name="sunny-outline" size={15} color="info" />
          {title !== null && (
            <Text variant="captionBold" color="info" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  area: {
    position: 'absolute',
    borderRadius: radii.small,
    backgroundColor: applyOpacity(colors.info, 0.1),
    overflow: 'hidden',
  },
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconOnly: { justifyContent: 'center', paddingHorizontal: 0 },
  title: { flexShrink: 1 },
}));
