import * as Haptics from 'expo-haptics';

/** A device without a vibration motor rejects the call, which must not fail the action. */
function ignoreError(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
}
