/** A position in the window, in points. */
interface TapPoint {
  x: number;
  y: number;
}

export const DOUBLE_TAP_WINDOW_MS = 500;

/** Less than the 44 pt between the centres of adjacent controls. */
const DOUBLE_TAP_RADIUS = 32;

// Shared by all controls, because the first tap can replace the control or the scene under the finger.
const recentTaps = new Set<TapPoint>();

export function isRepeatedTap({ x, y }: TapPoint): boolean {
  return [...recentTaps].some(
    tap => Math.hypot(tap.x - x, tap.y - y) < DOUBLE_TAP_RADIUS,
  );
}

/** Returns false for the second tap of a double tap. Otherwise records the tap and returns true. */
export function acceptTap(point: TapPoint): boolean {
  if (isRepeatedTap(point)) return false;

  recentTaps.add(point);
  setTimeout(() => recentTaps.delete(point), DOUBLE_TAP_WINDOW_MS);
  return true;
}
