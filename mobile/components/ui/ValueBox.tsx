import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { InputBox } from './InputBox';
import { Text } from './Text';

interface ValueBoxProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  hasChevron?: boolean;
}

/** Displays the value of a field that opens a picker. */
export function ValueBox({ valueText, placeholder, icon, hasError, hasChevron }: ValueBoxProps): ReactNode {
  const isEmpty = valueText === null;
  return (
    <InputBox icon={icon} hasError={hasError}>
      <Text variant={isEmpty ? 'body' : 'bodyBold'} color={isEmpty ? 'mutedText' : 'text'} style={styles.value}>
        {valueText ?? placeholder}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={16} color="mutedText" />}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a date on one line in a half-width field of a 320 px screen.
  value: { flex: 1, marginRight: -spacing.sm, paddingVertical: spacing.xxs },
});
