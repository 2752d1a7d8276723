const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

export interface Tap {
  controlId: string;
  timestampMs: number;
  x: number;
  y: number;
}

/** Tests for the second half of a double tap, on a control that the first half moved there. */
export function isTapThrough(tap: Tap, previousTap: Tap): boolean {
  const intervalMs = tap.timestampMs - previousTap.timestampMs;
  const distance = Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y);
  const isDoubleTap =
    intervalMs > 0 && intervalMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_DISTANCE;
  return isDoubleTap && tap.controlId !== previousTap.controlId;
}
