import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, value, onChange, style } = props;
  const styles = useStyles();

  function selectValue(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {(Object.keys(options) as Value[]).map((optionValue) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(optionValue)}
            style={styles.touchTarget}
          >
            {isSelected && <View style={styles.indicator} />}
            <Text variant="captionBold" color={isSelected ? 'onPrimary' : 'secondaryText'} numberOfLines={1}>
              {options[optionValue]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    // Without a definite height, Yoga grows the segments while it measures the track, which then fills a parent row.
    height: sizes.touchTarget,
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -1,
    paddingHorizontal: spacing.md + spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: { position: 'absolute', inset: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
