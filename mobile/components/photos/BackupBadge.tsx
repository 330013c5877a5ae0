import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import type { UploadState } from '../../types/records';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface BackupBadgeProps {
  uploadState: UploadState;
  hasIcon?: boolean;
}

/** Drawn over a photo until it is uploaded. Unlike `Badge`, it wraps on a narrow tile instead of truncating. */
export function BackupBadge({ uploadState, hasIcon }: BackupBadgeProps): ReactNode {
  const styles = useStyles();
  if (uploadState === 'uploaded') return null;

  const hasFailed = uploadState === 'failed';
  const color = hasFailed ? 'dangerOnPhoto' : 'warningOnPhoto';
  return (
    <View style={[styles.badge, hasIcon && styles.badgeWithIcon]}>
      {hasIcon && <Icon name={hasFailed ? 'alert-circle-outline' : 'cloud-offline-outline'} size={13} color={color} />}
      <Text variant="smallBold" color={color} isCentered style={styles.label}>
        {hasFailed ? 'Backup failed' : 'Not backed up'}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.photoScrim,
  },
  badgeWithIcon: { alignSelf: 'flex-start', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  label: { flexShrink: 1, letterSpacing: -0.2 },
}));
