import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { sizes } from '../../lib/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  /** The accessible name, when `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'link',
  isDisabled,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="bodyBold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
