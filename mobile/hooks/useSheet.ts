import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isClosing: boolean;
  /** Starts the closing animation, without a discard confirmation. */
  closeSheet(): void;
  onClosed(): void;
}

/** A sheet is open while it is mounted. `onClosed` runs after the closing animation and must unmount it. */
export function useSheet(onClosed: () => void): SheetController {
  const [isClosing, setIsClosing] = useState(false);

  function closeSheet(): void {
    Keyboard.dismiss();
    setIsClosing(true);
  }

  return { isClosing, closeSheet, onClosed };
}
