import type { ReactNode } from 'react';
import { formatCount } from '../../lib/domain/labels';
import type { ParsedRow } from '../../lib/import/importTypes';
import { Banner } from '../ui/Banner';

interface AllergyMentionBannerProps {
  rows: ParsedRow[];
  copiedRowNumbers: number[];
  onCopy(rowNumbers: number[]): void;
}

export function AllergyMentionBanner({ rows, copiedRowNumbers, onCopy }: AllergyMentionBannerProps): ReactNode {
  const rowNumbers = rows.filter((row) => row.allergyMention !== undefined).map((row) => row.rowNumber);
  if (rowNumbers.length === 0) return null;

  const copiedRowNumberSet = new Set(copiedRowNumbers);
  if (rowNumbers.every((rowNumber) => copiedRowNumberSet.has(rowNumber))) {
    const text = `${formatCount(rowNumbers.length, 'note')} will be copied to Allergies.`;
    return <Banner color="success" icon="checkmark-circle" messages={[{ text }]} />;
  }
  const title = `${formatCount(rowNumbers.length, 'note mentions', 'notes mention')} an allergy.`;
  return (
    <Banner
      color="danger"
      icon="warning"
      messages={[{ title, text: 'Copy to Allergies to be warned when you book.' }]}
      action={{ label: rowNumbers.length === 1 ? 'Copy' : 'Copy all', onPress: () => onCopy(rowNumbers) }}
    />
  );
}
