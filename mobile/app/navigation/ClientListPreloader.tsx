import type { ReactNode } from 'react';
import { useClientSummaries } from '../../hooks/useClientSummaries';
import { useDueBack } from '../../hooks/useDueBack';
import { useStartOfToday } from '../../hooks/useStartOfToday';

/** Keeps the queries that read every client cached, so that the Clients tab and the booking form do not wait. */
export function ClientListPreloader(): ReactNode {
  useClientSummaries();
  useDueBack(useStartOfToday());
  return null;
}
