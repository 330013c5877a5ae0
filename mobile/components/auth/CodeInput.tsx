import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  /** Receives every digit of the input's text, which can be more than `CODE_LENGTH`. */
  onChangeDigits(digits: string): void;
}

/**
 * One real input covers six drawn cells, so paste and autofill work. It has no `maxLength`, which would cut pasted
 * text such as "123 456" before its separators are removed, and no `caretHidden`, which suppresses the Paste menu.
 */
export function CodeInput({ code, hasError, onChangeDigits }: CodeInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, hasError && styles.invalidCell, index === code.length && styles.activeCell]}
          >
            <Text variant="heading" isTabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChangeDigits(text.replace(/\D/g, ''))}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inputBackground,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  activeCell: { borderColor: colors.link },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
}));
