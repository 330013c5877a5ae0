export interface Size {
  width: number;
  height: number;
}

/** How much a photo may exceed its frame, in order to fill it. */
const MAX_OVERFLOW_RATIO = 1.2;

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** The largest size with the aspect ratio of `content` that `frame` contains. */
export function fitInsideFrame(content: Size, frame: Size): Size {
  return scaleSize(content, Math.min(frame.width / content.width, frame.height / content.height));
}

/** A frame within `area` that `content` covers. The content is cropped slightly where that uses more of the area. */
export function fitCroppedFrame(content: Size, area: Size): { frameSize: Size; contentSize: Size } {
  const fittedSize = fitInsideFrame(content, area);
  const coverRatio = Math.max(area.width / fittedSize.width, area.height / fittedSize.height);
  const contentSize = scaleSize(fittedSize, Math.min(coverRatio, MAX_OVERFLOW_RATIO));
  const frameSize = {
    width: Math.min(area.width, contentSize.width),
    height: Math.min(area.height, contentSize.height),
  };
  return { frameSize, contentSize };
}

/** Limits the translation of centred content along one axis, so that its edge never enters the frame. */
export function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - frameLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}
