import type { ReactNode } from 'react';
import { formatCount } from '../../lib/domain/labels';
import type { MissingPhoto } from '../../lib/export/exportTask';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

/** Keeps the sheet's action visible on a small phone. */
const MAX_LISTED_COUNT = 3;

export function MissingPhotoList({ photos }: { photos: MissingPhoto[] }): ReactNode {
  const unlistedCount = photos.length - MAX_LISTED_COUNT;
  const message = {
    title: `${formatCount(photos.length, 'photo')} couldn’t be downloaded.`,
    text: 'For a complete copy, export again when you’re online and your other devices are backed up.',
  };
  return (
    <>
      <Banner color="warning" icon="cloud-offline-outline" messages={[message]} />
      <RowGroup>
        {photos.slice(0, MAX_LISTED_COUNT).map(({ clientName, description }, index) => (
          <Row key={index} title={clientName} subtitle={description} maxLineCount={1} />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <Text variant="caption" color="secondaryText" isCentered>
          {`And ${formatCount(unlistedCount, 'other')}, named in the file`}
        </Text>
      )}
    </>
  );
}
