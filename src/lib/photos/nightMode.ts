// Brightness is from 0 to 1. The target rises linearly from the dark scene's to the lit scene's, which is unchanged.
const DARK_SCENE_MEAN = 25 / 255;
const DARK_SCENE_TARGET = 80 / 255;
const LIT_SCENE_MEAN = 130 / 255;

/** The curve of Skia's linear-to-sRGB filter. It lifts shadows and, unlike a gain, clips no highlight. */
function applyGammaCurve(value: number): number {
  'worklet';
  return value <= 0.0031308
    ? 12.92 * value
    : 1.055 * Math.pow(value, 1 / 2.4) - 0.055;
}

/** Returns how much of the gamma curve, from 0 to 1, brings the mean of the sampled pixels to its target. */
export function getBrighteningStrength(rgbaPixels: ArrayLike<number>): number {
  'worklet';
  const lumaWeights = [0.299, 0.587, 0.114, 0];
  const pixelCount = rgbaPixels.length / 4;
  let mean = 0;
  let curvedMean = 0;
  for (let index = 0; index < rgbaPixels.length; index++) {
    const value = (rgbaPixels[index] ?? 0) / 255;
    const weight = (lumaWeights[index % 4] ?? 0) / pixelCount;
    mean += weight * value;
    curvedMean += weight * applyGammaCurve(value);
  }
  if (mean >= LIT_SCENE_MEAN) return 0;

  const darkness = (LIT_SCENE_MEAN - mean) / (LIT_SCENE_MEAN - DARK_SCENE_MEAN);
  const increase = darkness * (DARK_SCENE_TARGET - DARK_SCENE_MEAN);
  return Math.min(1, increase / (curvedMean - mean));
}
