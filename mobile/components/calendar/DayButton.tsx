import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../lib/domain/labels';
import type { ColorName } from '../../lib/theme/colors';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 4;
/** Seven buttons share a row at any text size. */
const MAX_LABEL_SCALE = 1.2;

interface DayButtonProps {
  day: Date;
  visitCount: number;
  isToday: boolean;
  isSelected: boolean;
  isMuted?: boolean;
  showsWeekday?: boolean;
  onPress(day: Date): void;
}

function getNumberColor({ isSelected, isToday, isMuted }: DayButtonProps): ColorName {
  if (isSelected) return 'onPrimary';
  if (isToday) return 'accent';
  return isMuted ? 'mutedText' : 'text';
}

/** A day of the week strip or the month picker, with a dot for each of its first visits. */
export function DayButton(props: DayButtonProps): ReactNode {
  const { day, visitCount, isToday, isSelected, showsWeekday, onPress } = props;
  const styles = useStyles();
  const label = `${format(day, 'EEEE d MMMM')}${isToday ? ', today' : ''}, ${formatCount(visitCount, 'visit')}`;

  function handlePress(): void {
    playSelectionHaptic();
    onPress(day);
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.button, isToday && styles.today, isSelected && styles.selected]}
    >
      {showsWeekday && (
        <Text
          variant="smallBold"
          color={isSelected ? 'onPrimary' : 'mutedText'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {format(day, 'EEE').toUpperCase()}
        </Text>
      )}
      <Text variant="subheading" color={getNumberColor(props)} maxFontSizeMultiplier={MAX_LABEL_SCALE} isTabular>
        {day.getDate()}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(visitCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: DOT_SIZE, height: DOT_SIZE, marginVertical: 1 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
