import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import type { ColorName } from '../../lib/theme/colors';
import type { TextVariant } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';

interface FigureProps {
  label: string;
  amount: number;
  color?: ColorName;
  isHeadline?: boolean;
}

/** A longer amount gets a smaller size, so that it stays on one line at 320 points. */
function selectHeadlineVariant(amountText: string): TextVariant {
  if (amountText.length <= 11) return 'display';
  return amountText.length <= 14 ? 'title' : 'heading';
}

export function Figure({ label, amount, color, isHeadline }: FigureProps): ReactNode {
  const amountText = useFormatters().formatMoney(amount);
  return (
    <View accessible role="group" aria-label={`${label}: ${amountText}`}>
      <Text variant="overline" color="mutedText">
        {label}
      </Text>
      <Text variant={isHeadline ? selectHeadlineVariant(amountText) : 'bodyBold'} color={color} isTabular>
        {amountText}
      </Text>
    </View>
  );
}
