import { useRef, useState } from 'react';
import { reportSaveFailure } from '../lib/stores/toastStore';

export type AsyncHandler<Arguments extends unknown[] = []> = [
  handleEvent: (...handlerArguments: Arguments) => void,
  isRunning: boolean,
];

/** Wraps an asynchronous event handler: calls during a run (a double tap) are ignored, and a failure is reported. */
export function useAsyncHandler<Arguments extends unknown[]>(
  runAction: (...handlerArguments: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void = reportSaveFailure,
): AsyncHandler<Arguments> {
  // State alone would admit a second call that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function handleEvent(...handlerArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    runAction(...handlerArguments)
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [handleEvent, isRunning];
}
