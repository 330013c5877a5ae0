import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../lib/stores/confirmationStore';

/** Asks before the header button, Android Back or the iOS swipe leaves a screen that has unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
