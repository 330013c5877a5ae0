import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fontFamilies } from '../../lib/theme/tokens';
import { Field, type FieldProps } from './Field';
import type { IconName } from './Icon';
import { InputBox } from './InputBox';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A unit after the text, such as "min" or a currency symbol. */
  suffix?: string;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, hint, error, icon, suffix, onFocus, onBlur, style, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const isValueBold = !inputProps.multiline && Boolean(inputProps.value);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <InputBox icon={icon} isFocused={isFocused} hasError={error !== undefined}>
        <TextInput
          aria-label={label}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          style={[isValueBold && styles.boldValue, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="secondaryText">{suffix}</Text>}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  boldValue: { fontFamily: fontFamilies.bold },
});
