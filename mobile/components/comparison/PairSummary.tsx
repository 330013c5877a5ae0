import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatPairInterval, type ComparisonSide, type PhotoPair } from '../../lib/domain/comparison';
import { formatFullDate } from '../../lib/domain/dates';
import { PHOTO_KIND_LABELS } from '../../lib/domain/labels';
import { radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const NARROW_SCREEN_MAX_WIDTH = 350;

interface PairSummaryProps {
  pair: PhotoPair;
  /** The side that the photo strip replaces. */
  activeSide: ComparisonSide;
  onChangeSide(side: ComparisonSide): void;
}

export function PairSummary({ pair, activeSide, onChangeSide }: PairSummaryProps): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useWindowDimensions().width <= NARROW_SCREEN_MAX_WIDTH;

  function renderSide(side: ComparisonSide): ReactNode {
    const isActive = side === activeSide;
    const date = formatFullDate(new Date(pair[side].takenAt));
    return (
      <Touchable
        role="radio"
        aria-label={`${PHOTO_KIND_LABELS[side]}: ${date}`}
        aria-checked={isActive}
        accessibilityHint="Selects the side that the photo list replaces"
        onPress={() => onChangeSide(side)}
        style={[styles.side, side === 'after' && styles.afterSide, isActive && styles.activeSide]}
      >
        <Text variant="overline" color={isActive ? 'link' : 'mutedText'}>
          {PHOTO_KIND_LABELS[side]}
        </Text>
        <Text variant={isNarrowScreen ? 'captionBold' : 'bodyBold'}>{date}</Text>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      {renderSide('before')}
      <Badge color="accent" label={formatPairInterval(pair)} />
      {renderSide('after')}
    </Card>
  );
}

const useStyles = createStyleHook(({ getTint }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  side: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.button,
  },
  afterSide: { alignItems: 'flex-end' },
  activeSide: { backgroundColor: getTint('primary') },
}));
