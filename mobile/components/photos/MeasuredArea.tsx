import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../../lib/domain/geometry';

interface MeasuredAreaProps {
  style?: StyleProp<ViewStyle>;
  children(size: Size): ReactNode;
}

/** Takes the remaining space, and centres content that depends on its size without being resized by it. */
export function MeasuredArea({ style, children }: MeasuredAreaProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View testID="measured-area" onLayout={(event) => setSize(event.nativeEvent.layout)} style={[styles.area, style]}>
      {size.width > 0 && size.height > 0 && (
        <View style={styles.content}>{children({ width: size.width, height: size.height })}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
