import { clampToRange } from '@/domain/range';

// A fraction runs clockwise along the dial's arc, from 0 at bottom left to 1 at bottom right.

export const DIAL_SIZE = 228;
const DIAL_RADIUS = 97;

const CENTER = DIAL_SIZE / 2;
const SWEEP_RADIANS = 1.5 * Math.PI;
const TICK_INTERVAL_COUNT = 24;
const TOUCH_TOLERANCE = 22;

export interface Point {
  x: number;
  y: number;
}

export function getPointAtFraction(fraction: number, radius = DIAL_RADIUS): Point {
  const radiansFromTop = (fraction - 0.5) * SWEEP_RADIANS;
  return {
    x: CENTER + radius * Math.sin(radiansFromTop),
    y: CENTER - radius * Math.cos(radiansFromTop),
  };
}

/** Tests whether a touch at the point is close enough to the arc to start a drag. */
export function isPointOnArc({ x, y }: Point): boolean {
  'worklet';
  const distanceFromArc = Math.abs(Math.hypot(x - CENTER, y - CENTER) - DIAL_RADIUS);
  const radiansPastEnd = Math.abs(Math.atan2(x - CENTER, CENTER - y)) - SWEEP_RADIANS / 2;
  return Math.max(distanceFromArc, radiansPastEnd * DIAL_RADIUS) <= TOUCH_TOLERANCE;
}

/** Returns null near the center, where a small movement would change the angle sharply. */
export function getFractionAtPoint({ x, y }: Point): number | null {
  if (Math.hypot(x - CENTER, y - CENTER) < DIAL_RADIUS / 2) return null;
  const radiansFromTop = Math.atan2(x - CENTER, CENTER - y);
  return clampToRange(radiansFromTop / SWEEP_RADIANS + 0.5, { min: 0, max: 1 });
}

/** Returns the SVG path of the arc from fraction 0 to `endFraction`. */
export function buildArcPath(endFraction: number): string {
  const start = getPointAtFraction(0);
  const end = getPointAtFraction(endFraction);
  const largeArcFlag = endFraction * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M${start.x} ${start.y}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

export function buildTicksPath(): string {
  return Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => {
    const fraction = index / TICK_INTERVAL_COUNT;
    const outer = getPointAtFraction(fraction, DIAL_RADIUS - 18);
    const inner = getPointAtFraction(fraction, DIAL_RADIUS - (index % 3 === 0 ? 26 : 22));
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  }).join('');
}
