import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Icon, type IconName } from './Icon';

interface InputBoxProps {
  icon?: IconName;
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The frame that all form inputs share. */
export function InputBox({ icon, isFocused, hasError, children }: InputBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} size={18} color="mutedText" />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.inputBackground,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
}));
