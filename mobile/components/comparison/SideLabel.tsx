import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ComparisonSide } from '../../lib/domain/comparison';
import { PHOTO_KIND_LABELS } from '../../lib/domain/labels';
import { spacing } from '../../lib/theme/tokens';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

interface SideLabelProps {
  side: ComparisonSide;
  /** Makes the label the button that reveals its whole photo. */
  onPress?(): void;
}

/** Positioned in the top left corner for "before", and in the top right corner for "after". */
export function SideLabel({ side, onPress }: SideLabelProps): ReactNode {
  const badge = <Badge isOnPhoto color="onPhoto" label={PHOTO_KIND_LABELS[side]} />;
  if (!onPress) return <View style={[styles.label, styles[side]]}>{badge}</View>;
  return (
    <Touchable aria-label={`Reveal ${side} photo`} onPress={() => onPress()} style={[styles.label, styles[side]]}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, padding: spacing.md },
  before: { left: 0 },
  after: { right: 0 },
});
