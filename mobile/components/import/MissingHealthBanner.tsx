import type { ReactNode } from 'react';
import { formatCount } from '../../lib/domain/labels';
import type { ParsedRow } from '../../lib/import/importTypes';
import { Banner } from '../ui/Banner';

interface MissingHealthBannerProps {
  existingRows: ParsedRow[];
  /** Omitted while those rows are shown. */
  onShow?(): void;
}

/** An import never changes an existing client, so her health details in the file must not pass unnoticed. */
export function MissingHealthBanner({ existingRows, onShow }: MissingHealthBannerProps): ReactNode {
  const rowCount = existingRows.filter((row) => row.missingHealthText !== undefined).length;
  if (rowCount === 0) return null;

  const title = `${formatCount(rowCount, 'existing client has', 'existing clients have')} new health details.`;
  return (
    <Banner
      color="danger"
      icon="warning"
      messages={[{ title, text: 'They aren’t imported, so add them on the client’s card.' }]}
      action={onShow && { label: 'Show', onPress: onShow }}
    />
  );
}
