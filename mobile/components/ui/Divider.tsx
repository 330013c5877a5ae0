import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../lib/theme/useTheme';

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
