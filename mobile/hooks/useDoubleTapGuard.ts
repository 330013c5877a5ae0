import { useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

export interface DoubleTapGuard {
  recordFirstTap(): void;
  /** True for `DOUBLE_TAP_INTERVAL_MS` after `recordFirstTap`. */
  isSecondTap(): boolean;
}

function createDoubleTapGuard(): DoubleTapGuard {
  let firstTapTime = -Infinity;
  return {
    recordFirstTap() {
      firstTapTime = performance.now();
    },
    isSecondTap: () => performance.now() - firstTapTime < DOUBLE_TAP_INTERVAL_MS,
  };
}

/** For a control that appears at the position of the one just tapped, and would receive the second tap. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [guard] = useState(createDoubleTapGuard);
  return guard;
}
