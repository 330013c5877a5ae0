import type { ReactNode } from 'react';
import { TabScreen } from '../../../components/navigation/TabScreen';

export function CalendarScreen(): ReactNode {
  return <TabScreen overline="Your practice" title="Calendar" />;
}
