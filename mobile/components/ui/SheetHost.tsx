import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenSheets } from '../../lib/stores/sheetStore';

/** Renders every `Sheet` above `children`, which it hides from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const hasOpenSheet = useOpenSheets((state) => state.sheetCount > 0);
  return (
    <PortalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
