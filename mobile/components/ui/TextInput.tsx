import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { fontFamilies, sizes, spacing, typography } from '../../lib/theme/tokens';
import { createStyleHook, useTheme } from '../../lib/theme/useTheme';
import { IsInSheetContext } from './sheetContext';
import { MAX_FONT_SCALE } from './Text';

type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

/** The themed, frameless text input that fields build on. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput) as ComponentType<TextInputProps>;
  return (
    <Input
      placeholderTextColor={theme.colors.mutedText}
      cursorColor={theme.colors.link}
      keyboardAppearance={theme.name}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: 0,
    paddingVertical: 0,
    // The surrounding frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 1.5 * sizes.input, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
