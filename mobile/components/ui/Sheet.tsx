import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { SheetController } from '../../hooks/useSheet';
import { confirmDiscard } from '../../lib/stores/confirmationStore';
import { registerOpenSheet } from '../../lib/stores/sheetStore';
import { ANIMATION_DURATION_MS, radii, spacing } from '../../lib/theme/tokens';
import { createStyleHook } from '../../lib/theme/useTheme';
import { PinnedFooter } from './PinnedFooter';
import { SheetBackdrop } from './SheetBackdrop';
import { IsInSheetContext } from './sheetContext';
import { SheetHeader } from './SheetHeader';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface SheetProps {
  controller: SheetController;
  title: string;
  /**
   * `content`: as tall as its children, which it pads and scrolls.
   * `full`: as tall as the screen; its children include a `SheetScrollView` or a `SheetList`.
   */
  size?: 'content' | 'full';
  /** Makes closing ask first, and disables closing by a swipe. */
  hasUnsavedChanges?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

const FULL_SNAP_POINTS = ['100%'];
/** Without it, the sheet's pan also activates on a horizontal swipe and cancels the gestures of its content. */
const PAN_ACTIVATION_OFFSET: [number, number] = [-10, 10];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Its children render in a portal at the navigation root, outside the contexts of the screen that owns the sheet. */
export function Sheet({
  controller,
  title,
  size = 'content',
  hasUnsavedChanges,
  footer,
  children,
}: SheetProps): ReactNode {
  const { isClosing, closeSheet, onClosed } = controller;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const sheetId = useId();
  const scrollViewRef = useFocusedInputScroll();
  const { recordFirstTap, isSecondTap } = useDoubleTapGuard();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) closeSheet();
  }

  function handleBackdropPress(): void {
    if (!isSecondTap()) void requestClose();
  }

  useEffect(() => recordFirstTap(), [recordFirstTap]);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => (isClosing ? undefined : registerOpenSheet()), [isClosing]);

  const notifyClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    // The library does not call onClose when the window is resized during the animation.
    const timer = setTimeout(notifyClosed, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  useBackHandler(requestClose);

  const content = (
    <View role="dialog" aria-modal aria-label={title} style={size === 'full' && styles.fill}>
      <SheetHeader title={title} onClose={requestClose} />
      <View style={size === 'full' ? styles.fill : styles.paddedBody}>{children}</View>
      {footer ? <PinnedFooter>{footer}</PinnedFooter> : <View style={{ height: insets.bottom }} />}
    </View>
  );

  return (
    <Portal>
      <BottomSheet
        // The portal host renders an unkeyed list, in which a sheet would inherit the state of a closed one.
        key={sheetId}
        ref={sheetRef}
        // The defaults would merge the whole sheet into one element for screen readers.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top + spacing.md}
        snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
        enableDynamicSizing={size === 'content'}
        enablePanDownToClose={!hasUnsavedChanges}
        activeOffsetY={PAN_ACTIVATION_OFFSET}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        animationConfigs={ANIMATION_CONFIG}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={({ animatedIndex }) => (
          <SheetBackdrop animatedIndex={animatedIndex} onPress={handleBackdropPress} />
        )}
        style={styles.sheet}
        onClose={isClosing ? undefined : onClosed}
      >
        <IsInSheetContext value>
          {size === 'full' ? (
            content
          ) : (
            <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
              {content}
            </BottomSheetScrollView>
          )}
        </IsInSheetContext>
      </BottomSheet>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  fill: { flex: 1 },
  paddedBody: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
