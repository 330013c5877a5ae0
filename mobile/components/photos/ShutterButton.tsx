import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Touchable } from '../ui/Touchable';

export function ShutterButton({ isDisabled, onPress }: { isDisabled: boolean; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Take photo" disabled={isDisabled} onPress={() => onPress()} style={styles.ring}>
      <View style={styles.center} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  ring: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.link,
  },
  center: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
