import type { ReactNode } from 'react';
import { TabScreen } from '../../../components/navigation/TabScreen';

export function ClientsScreen(): ReactNode {
  return <TabScreen overline="Your practice" title="Clients" />;
}
