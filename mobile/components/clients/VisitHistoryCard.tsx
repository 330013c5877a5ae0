import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../contexts/SettingsContext';
import { formatLongDate } from '../../lib/domain/dates';
import { formatCount } from '../../lib/domain/labels';
import type { ClientVisit } from '../../lib/repositories/clientHistory';
import { spacing } from '../../lib/theme/tokens';
import type { Photo } from '../../types/records';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { PhotoRow } from './PhotoRow';

const PREVIEW_PHOTO_COUNT = 3;

interface VisitHistoryCardProps {
  visit: ClientVisit;
  procedureNames: string;
  photos: Photo[];
  onOpenReport(reportId: string): void;
  onOpenPhoto(photoId: string): void;
}

export function VisitHistoryCard({
  visit,
  procedureNames,
  photos,
  onOpenReport,
  onOpenPhoto,
}: VisitHistoryCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  const hiddenPhotoCount = photos.length - PREVIEW_PHOTO_COUNT;
  const openReport = (): void => onOpenReport(visit.id);
  return (
    <Card style={[styles.card, photos.length > 0 && styles.cardWithPhotos]}>
      <Row
        title={formatLongDate(new Date(visit.date))}
        subtitle={procedureNames}
        trailing={
          <Text variant="bodyBold" isTabular>
            {formatMoney(visit.amountPaid)}
          </Text>
        }
        onPress={openReport}
      />
      {photos.length > 0 && <PhotoRow photos={photos} columnCount={PREVIEW_PHOTO_COUNT} onOpenPhoto={onOpenPhoto} />}
      {hiddenPhotoCount > 0 && <TextButton label={formatCount(hiddenPhotoCount, 'more photo')} onPress={openReport} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: spacing.xxs },
  cardWithPhotos: { paddingBottom: spacing.sm },
});
