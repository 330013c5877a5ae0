import type { ReactNode } from 'react';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PhotoOverlayButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
}

/** Positioned in the bottom right corner of the photo that it controls. */
export function PhotoOverlayButton({ icon, label, onPress }: PhotoOverlayButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color="onPhoto" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
}));
