import type { ReactNode } from 'react';
import { TabScreen } from '../../../components/navigation/TabScreen';

export function FinanceScreen(): ReactNode {
  return <TabScreen overline="Your practice" title="Finance" />;
}
