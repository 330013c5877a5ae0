import { isSamePhone, normalizePhone } from './phoneNumbers';
import { normalizeText } from './search';

export interface DuplicateMatch<Client> {
  client: Client;
  hasSameName: boolean;
  hasSamePhone: boolean;
}

export function buildNameKey(name: string): string {
  return normalizeText(name)
    .trim()
    .split(/[\s,-]+/)
    .sort()
    .join(' ');
}

function countMatchingFields({ hasSameName, hasSamePhone }: DuplicateMatch<unknown>): number {
  return Number(hasSameName) + Number(hasSamePhone);
}

/**
 * Returns a function that lists the `clients` with a given name or phone number, those with both first. It ignores
 * case, accents, word order and phone formatting.
 */
export function createDuplicateFinder<Client extends { name: string; phone: string | null }>(
  clients: Client[],
  regionCode: string | null,
): (name: string, phone: string) => DuplicateMatch<Client>[] {
  const entries = clients.map((client) => ({
    client,
    nameKey: buildNameKey(client.name),
    phoneKey: normalizePhone(client.phone ?? ''),
  }));

  return function findDuplicates(name, phone) {
    const nameKey = buildNameKey(name);
    const phoneKey = normalizePhone(phone);
    return entries
      .map((entry) => ({
        client: entry.client,
        hasSameName: nameKey !== '' && entry.nameKey === nameKey,
        hasSamePhone: isSamePhone(phoneKey, entry.phoneKey, regionCode),
      }))
      .filter((match) => countMatchingFields(match) > 0)
      .sort((match, otherMatch) => countMatchingFields(otherMatch) - countMatchingFields(match));
  };
}
