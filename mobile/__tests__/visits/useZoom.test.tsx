import { act, renderHook } from '@testing-library/react-native';
import { useZoom } from '../../hooks/useZoom';

test('a pinch of 30 frames causes one render, at its end', async () => {
  const size = { width: 300, height: 400 };
  const useCountedZoom = jest.fn(useZoom);
  const { result } = renderHook(() => useCountedZoom(size, size));
  const [pinch] = result.current.gesture.toGestureArray();
  useCountedZoom.mockClear();

  for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
    await act(async () => pinch.handlers.onChange({ scaleChange: 1.03, focalX: 150, focalY: 200 }));
  }
  await act(async () => pinch.handlers.onEnd());

  expect(result.current.isZoomed).toBe(true);
  expect(useCountedZoom).toHaveBeenCalledTimes(1);
});
