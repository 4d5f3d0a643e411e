import type { SkCanvas } from '@shopify/react-native-skia';

import type { SkiaModule } from '~/services/imaging';

// Brightness is from 0 to 1. The target rises linearly from the dark scene's to the lit scene's, which is unchanged.
const DARK_SCENE_MEAN = 25 / 255;
const DARK_SCENE_TARGET = 80 / 255;
const LIT_SCENE_MEAN = 130 / 255;

/** Soft light alone takes 25 to 74. Plain white of this opacity adds the rest, at almost no cost. */
const BLACK_LEVEL = 0.04;

/** Returns what `brightenCanvas` makes of `value` at full strength. The curve is the W3C's soft light with white. */
function brightenValue(value: number): number {
  'worklet';
  const curved =
    value <= 0.25 ? ((16 * value - 12) * value + 4) * value : Math.sqrt(value);
  return curved + BLACK_LEVEL * (1 - curved);
}

/** Returns the strength, from 0 to 1, that brings the mean of the sampled pixels to its target. */
export function getBrighteningStrength(rgbaPixels: ArrayLike<number>): number {
  'worklet';
  const lumaWeights = [0.299, 0.587, 0.114, 0];
  const pixelCount = rgbaPixels.length / 4;
  let mean = 0;
  let brightenedMean = 0;
  for (let index = 0; index < rgbaPixels.length; index++) {
    const value = (rgbaPixels[index] ?? 0) / 255;
    const weight = (lumaWeights[index % 4] ?? 0) / pixelCount;
    mean += weight * value;
    brightenedMean += weight * brightenValue(value);
  }
  if (mean >= LIT_SCENE_MEAN) return 0;

  const darkness = (LIT_SCENE_MEAN - mean) / (LIT_SCENE_MEAN - DARK_SCENE_MEAN);
  const increase = darkness * (DARK_SCENE_TARGET - DARK_SCENE_MEAN);
  return Math.min(1, increase / (brightenedMean - mean));
}

/** Soft light amplifies shadows up to four times, clips no highlight, and needs no copy of the image. */
export function brightenCanvas(
  { BlendMode }: SkiaModule,
  canvas: SkCanvas,
  strength: number,
): void {
  'worklet';
  if (strength === 0) return;

  canvas.drawColor(Float32Array.of(1, 1, 1, strength), BlendMode.SoftLight);
  canvas.drawColor(Float32Array.of(1, 1, 1, strength * BLACK_LEVEL));
}
