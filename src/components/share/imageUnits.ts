import { PixelRatio, type ViewStyle } from 'react-native';
import { IMAGE_SIZE } from '../../services/shareService';
import type { TEXT_AREA } from '../../share/imageLayout';

const PIXEL_RATIO = PixelRatio.get();

/** An image is laid out with one physical pixel per image pixel, so a capture is never upscaled. */
export function toPoints(imagePixels: number): number {
  return imagePixels / PIXEL_RATIO;
}

export function toImagePixels(points: number): number {
  return points * PIXEL_RATIO;
}

export const CANVAS_SIZE = {
  width: toPoints(IMAGE_SIZE.width),
  height: toPoints(IMAGE_SIZE.height),
};

export function createAreaStyle(area: typeof TEXT_AREA): ViewStyle {
  return {
    position: 'absolute',
    left: toPoints(area.left),
    top: toPoints(area.top),
    width: toPoints(area.width),
    height: toPoints(area.height),
  };
}
