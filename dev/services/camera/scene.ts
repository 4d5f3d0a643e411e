/** The scene is a square of this side, centred on the origin. At 1x it spans the frame's long edge. */
export const SCENE_SIZE = 400;

const RAISED_EXPOSURE_GAIN = 1.3;
const FLASHLIGHT_GAIN = 0.9;

export interface CameraSettings {
  deviceZoom: number;
  isExposureRaised: boolean;
  isFlashlightOn: boolean;
}

interface Shape {
  /** SVG path data. */
  path: string;
  /** A vertical gradient over the shape's bounds, as 0xRRGGBB. */
  colors: [top: number, bottom: number];
  /** The share of the flashlight's beam that reaches the shape. */
  proximity?: number;
}

const drawCircle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

function drawConifer(x: number, y: number, height: number): string {
  const tiers = [0, 1, 2].map(index => {
    const halfWidth = height * (0.26 - 0.06 * index);
    const baseY = y - height * 0.26 * index;
    return `M${x - halfWidth} ${baseY}H${x + halfWidth}L${x} ${baseY - height * 0.48}Z`;
  });
  return tiers.join('');
}

// The hut is at the centre, so that it fills the frame at 30x.
const SHAPES: Shape[] = [
  { path: 'M-200-200H200V20H-200Z', colors: [0x4a86bd, 0xe3d8bf] },
  { path: drawCircle(88, -112, 17), colors: [0xfff6dc, 0xfbe6b4] },
  {
    path: 'M-128-128q4-12 17-9q9-14 24-4q15-3 18 13ZM18-152q4-9 14-6q9-9 19 0q9-1 11 6Z',
    colors: [0xf2f5f8, 0xbfd0e0],
  },
  {
    path: 'M-200-22L-158-58L-128-40L-96-70L-62-44L-14-104L22-62L44-74L92-26L140-64L200-18V60H-200Z',
    colors: [0x66799a, 0xa3b0bd],
  },
  {
    path: 'M-14-104L8-78L-3-82L-10-70L-20-82L-36-76ZM-96-70L-82-59L-94-61L-108-59ZM140-64L156-52L141-55L126-53Z',
    colors: [0xf4f6f8, 0xcdd8e4],
  },
  {
    path: 'M-200 14L-140-12L-84 16L-30 6L-12 3H12L58 14L124-8L200 22V90H-200Z',
    colors: [0x587a68, 0x39584c],
  },
  { path: 'M-3.4-1H3.4V3.2H-3.4Z', colors: [0xe9e0cc, 0xc9bda4] },
  {
    path: 'M-4.2-.8L0-4.2L4.2-.8ZM1.7-4H2.6V-1.5H1.7Z',
    colors: [0xb5482f, 0x8c3423],
  },
  {
    path: 'M-.6.6H.6V3.2H-.6ZM-2.6.4H-1.4V1.6H-2.6ZM1.4.4H2.6V1.6H1.4Z',
    colors: [0x33424d, 0x26323b],
  },
  {
    path: drawConifer(-9, 3.6, 8) + drawConifer(10, 3.6, 6),
    colors: [0x2f5343, 0x244236],
  },
  {
    path: 'M-200 58Q-60 38 40 50T200 46V130H-200Z',
    colors: [0x8fb3c6, 0x3f6f8c],
    proximity: 0.2,
  },
  {
    path: 'M-200 78Q-110 70-30 100T200 88V200H-200Z',
    colors: [0x4a6b3c, 0x263d24],
    proximity: 1,
  },
  {
    path:
      drawConifer(-126, 104, 104) +
      drawConifer(-88, 106, 66) +
      drawConifer(122, 122, 84),
    colors: [0x28503c, 0x173226],
    proximity: 1,
  },
];

function applyGain(color: number, gain: number): string {
  const channels = [16, 8, 0].map(shift =>
    Math.min(255, Math.round(((color >> shift) & 0xff) * gain)),
  );
  return `rgb(${channels.join(', ')})`;
}

/** Returns the shapes from back to front, lit as the camera sees them. The preview and the capture both draw these. */
export function getSceneShapes(settings: CameraSettings) {
  return SHAPES.map(({ path, colors, proximity = 0 }) => {
    const gain =
      (settings.isExposureRaised ? RAISED_EXPOSURE_GAIN : 1) *
      (settings.isFlashlightOn ? 1 + FLASHLIGHT_GAIN * proximity : 1);
    return { path, colors: colors.map(color => applyGain(color, gain)) };
  });
}
