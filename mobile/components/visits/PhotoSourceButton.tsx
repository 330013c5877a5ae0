import type { ReactNode } from 'react';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PhotoSourceButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

export function PhotoSourceButton({ icon, label, isDisabled, onPress }: PhotoSourceButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={22} color="link" />
      <Text variant="captionBold" color="link">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flex: 1,
    minWidth: 86,
    gap: spacing.xxs,
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inputBackground,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.input,
  },
}));
