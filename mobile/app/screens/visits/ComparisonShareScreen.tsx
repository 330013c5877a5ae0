import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { EyeBarSize } from '../../../components/comparison/EyeBar';
import { SharedImage } from '../../../components/comparison/SharedImage';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PinnedFooter } from '../../../components/ui/PinnedFooter';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StackHeader } from '../../../components/ui/StackHeader';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { useComparisonShare } from '../../../hooks/useComparisonShare';
import { useClientPhotos } from '../../../hooks/usePhotos';
import { useRecord } from '../../../hooks/useRecords';
import { findPair } from '../../../lib/domain/comparison';
import { radii, spacing } from '../../../lib/theme/tokens';
import type { ScreenProps } from '../../navigation/stack';

const TITLE = 'Share comparison';
const BAR_SIZE_LABELS: Record<EyeBarSize, string> = { small: 'Small', medium: 'Medium', large: 'Large' };

export function ComparisonShareScreen({ navigation, route }: ScreenProps<'ComparisonShare'>): ReactNode {
  const { clientId, photoIds } = route.params;
  const { width } = useWindowDimensions();
  const clientQuery = useRecord('client', clientId);
  const photosQuery = useClientPhotos(clientId);
  const imageRef = useRef<View>(null);
  const [shareImage, isSharing] = useComparisonShare(imageRef);
  const [hasEyeBars, setHasEyeBars] = useState(true);
  const [barSize, setBarSize] = useState<EyeBarSize>('medium');
  const [loadedSides, setLoadedSides] = useState({ before: false, after: false });

  const client = clientQuery.data;
  const pair = photosQuery.data && findPair(photosQuery.data, photoIds);
  if (!client || !pair) {
    return (
      <Screen>
        <StackHeader title={TITLE} />
        {client === null || pair === null ? (
          <EmptyState
            icon="images-outline"
            title="Photo not found"
            message="One of these photos was deleted. Go back and choose another."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        ) : (
          <QueryFallback queries={[clientQuery, photosQuery]} />
        )}
      </Screen>
    );
  }

  const isLoaded = loadedSides.before && loadedSides.after;
  return (
    <Screen>
      <StackHeader title={TITLE} />
      <ScrollContent>
        <View style={styles.preview}>
          <SharedImage
            ref={imageRef}
            pair={pair}
            width={width - 2 * spacing.gutter}
            eyeBarSize={hasEyeBars ? barSize : null}
            onLoadPhoto={(side) => setLoadedSides((sides) => ({ ...sides, [side]: true }))}
          />
        </View>
        <RowGroup>
          <SwitchRow
            icon="eye-off-outline"
            title="Cover eyes"
            subtitle={hasEyeBars ? 'Drag or tap to place each bar' : 'The face will be recognisable'}
            isOn={hasEyeBars}
            onChange={setHasEyeBars}
          />
          {hasEyeBars && (
            <SegmentedControl
              label="Bar size"
              options={BAR_SIZE_LABELS}
              value={barSize}
              onChange={setBarSize}
              style={styles.barSize}
            />
          )}
        </RowGroup>
        <RowGroup>
          <Row
            icon="lock-closed-outline"
            title="Only this image is shared"
            subtitle="No name, location or camera data"
          />
        </RowGroup>
      </ScrollContent>
      <PinnedFooter>
        {!isLoaded && (
          <Text variant="caption" color="secondaryText" isCentered>
            Waiting for both photos to download
          </Text>
        )}
        <Button
          label="Share image"
          icon="share-outline"
          isLoading={isSharing}
          isDisabled={!isLoaded}
          onPress={() => shareImage(client)}
        />
      </PinnedFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card, overflow: 'hidden' },
  barSize: { marginVertical: spacing.md },
});
