import { useMemo, type ReactNode } from 'react';
import { useDeviceLocale } from '../../contexts/DeviceLocaleContext';
import { useClientSummaries } from '../../hooks/useClientSummaries';
import { createDuplicateFinder, type DuplicateMatch } from '../../lib/domain/duplicateClients';
import { joinDetails } from '../../lib/domain/labels';
import { Banner } from '../ui/Banner';

const MAX_MATCH_COUNT = 3;

interface DuplicateClientNoticeProps {
  name: string;
  phone: string;
  actionLabel: string;
  onSelect(clientId: string): void;
}

function describeMatch({ hasSameName, hasSamePhone }: DuplicateMatch<unknown>): string {
  if (hasSameName && hasSamePhone) return 'Already a client:';
  return hasSameName ? 'Same name:' : 'Same phone:';
}

/** Shows the existing clients that have this name or phone number. Renders nothing without a match. */
export function DuplicateClientNotice({ name, phone, actionLabel, onSelect }: DuplicateClientNoticeProps): ReactNode {
  const { regionCode } = useDeviceLocale();
  const { data: clients } = useClientSummaries();
  const findDuplicates = useMemo(() => createDuplicateFinder(clients ?? [], regionCode), [clients, regionCode]);
  const matches = findDuplicates(name, phone).slice(0, MAX_MATCH_COUNT);

  return matches.map((match) => (
    <Banner
      key={match.client.id}
      color="info"
      icon="person-circle-outline"
      messages={[{ title: describeMatch(match), text: joinDetails(match.client.name, match.client.phone) }]}
      action={{
        label: actionLabel,
        accessibilityLabel: `${actionLabel} ${match.client.name}`,
        onPress: () => onSelect(match.client.id),
      }}
    />
  ));
}
