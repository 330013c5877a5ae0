import type { ReactNode } from 'react';
import { TabScreen } from '../../../components/navigation/TabScreen';

export function LibraryScreen(): ReactNode {
  return <TabScreen overline="Your practice" title="Library" />;
}
