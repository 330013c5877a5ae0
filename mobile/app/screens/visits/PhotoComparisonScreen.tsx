import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PairDownloadBanner } from '../../../components/comparison/PairDownloadBanner';
import { PairPicker } from '../../../components/comparison/PairPicker';
import { PairSummary } from '../../../components/comparison/PairSummary';
import { SideBySideComparison } from '../../../components/comparison/SideBySideComparison';
import { SliderComparison } from '../../../components/comparison/SliderComparison';
import { MeasuredArea } from '../../../components/photos/MeasuredArea';
import { ZoneChips } from '../../../components/photos/ZoneChips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useOpenReportEditor } from '../../../hooks/useOpenReportEditor';
import { useClientPhotos } from '../../../hooks/usePhotos';
import {
  findPair,
  getPairIds,
  replacePairSide,
  selectDefaultPair,
  type ComparisonSide,
  type PhotoPair,
} from '../../../lib/domain/comparison';
import { filterByZone, listZones } from '../../../lib/domain/photos';
import type { Photo } from '../../../types/records';
import { playSelectionHaptic } from '../../../utils/haptics';
import type { ScreenProps } from '../../navigation/stack';

const TITLE = 'Compare photos';
const MODE_LABELS = { slider: 'Slider', sideBySide: 'Side by side' };

export function PhotoComparisonScreen({ navigation, route }: ScreenProps<'PhotoComparison'>): ReactNode {
  const { clientId } = route.params;
  const photosQuery = useClientPhotos(clientId);
  const openReportEditor = useOpenReportEditor();
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('slider');
  /** Null selects all zones. */
  const [zone, setZone] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<PhotoPair<string> | null>(null);
  const [activeSide, setActiveSide] = useState<ComparisonSide>('after');

  const photos = photosQuery.data ?? [];
  const pair = (selectedIds && findPair(photos, selectedIds)) ?? selectDefaultPair(photos);
  const listZonePhotos = (zone: string | null): Photo[] => (zone === null ? photos : filterByZone(photos, zone));

  function selectZone(nextZone: string | null): void {
    const zonePair = nextZone === null ? null : selectDefaultPair(listZonePhotos(nextZone));
    setZone(nextZone);
    if (zonePair) setSelectedIds(getPairIds(zonePair));
  }

  function selectPair(nextPair: PhotoPair): void {
    playSelectionHaptic();
    setSelectedIds(getPairIds(nextPair));
  }

  if (!pair) {
    return (
      <Screen>
        <StackHeader title={TITLE} />
        {photosQuery.data ? (
          <EmptyState
            icon="images-outline"
            title={photos.length === 1 ? 'Add another photo to compare' : 'No photos yet'}
            message="Take before and after photos in a visit report, then see the change here."
            action={{
              label: 'Add photos',
              icon: 'camera-outline',
              onPress: () => openReportEditor({ clientId, reportId: photos[0]?.reportId }),
            }}
          />
        ) : (
          <QueryFallback queries={[photosQuery]} />
        )}
      </Screen>
    );
  }

  const zones = listZones(photos);
  const Comparison = mode === 'slider' ? SliderComparison : SideBySideComparison;
  return (
    <Screen>
      <StackHeader title={TITLE}>
        <IconButton
          icon="share-outline"
          label="Share comparison"
          onPress={() => navigation.navigate('ComparisonShare', { clientId, photoIds: getPairIds(pair) })}
        />
      </StackHeader>
      <ScrollContent>
        <SegmentedControl label="View" options={MODE_LABELS} value={mode} onChange={(nextMode) => setMode(nextMode)} />
        <PairDownloadBanner pair={pair} />
        <MeasuredArea style={styles.area}>{(size) => <Comparison pair={pair} size={size} />}</MeasuredArea>
        <PairSummary pair={pair} activeSide={activeSide} onChangeSide={setActiveSide} />
        {zones.length > 0 && <ZoneChips zones={zones} emptyLabel="All zones" value={zone} onChange={selectZone} />}
        <PairPicker
          key={zone}
          photos={listZonePhotos(zone)}
          pair={pair}
          activeSide={activeSide}
          onSelect={(photo) => selectPair(replacePairSide(pair, activeSide, photo))}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 320 },
});
