import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { getSignedAmount, type TransactionListItem } from '../../lib/domain/finance';
import { joinDetails, PAYMENT_METHOD_LABELS } from '../../lib/domain/labels';
import type { PaymentMethod } from '../../types/records';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const INCOME_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal-outline',
};

/** A longer amount takes the icon's width, so that the title stays readable at 320 points. */
const MAX_AMOUNT_LENGTH_WITH_ICON = 11;

interface TransactionRowProps {
  transaction: TransactionListItem;
  onPress?(): void;
}

export function TransactionRow({ transaction, onPress }: TransactionRowProps): ReactNode {
  const { type, clientName, note, category, method } = transaction;
  const amountText = useFormatters().formatSignedMoney(getSignedAmount(transaction));
  const isIncome = type === 'income';
  const title = clientName || note || category;
  const icon = (
    <IconTile icon={isIncome ? INCOME_ICONS[method] : 'cube-outline'} color={isIncome ? 'success' : 'danger'} />
  );
  return (
    <Row
      title={title}
      subtitle={joinDetails(title !== category && category, PAYMENT_METHOD_LABELS[method])}
      leading={amountText.length <= MAX_AMOUNT_LENGTH_WITH_ICON && icon}
      trailing={
        <Text variant="bodyBold" color={isIncome ? 'success' : 'text'} isTabular>
          {amountText}
        </Text>
      }
      onPress={onPress}
    />
  );
}
