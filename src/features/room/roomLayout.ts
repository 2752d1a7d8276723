import type { ViewStyle } from 'react-native';

import type { Category } from '@/domain/roomCatalog';

// All lengths are in the coordinates of the room's artwork.

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const ROOM_WIDTH = 390;
export const ROOM_HEIGHT = 440;
/** Every slot lies between these two values of `y`. */
export const SLOTS_TOP = 90;
export const SLOTS_BOTTOM = 416;

export const PARTNER_RECTANGLE: Rectangle = { x: 110, y: 222, width: 170, height: 170 };

export const DRAWING_ORDER: readonly Category[] = ['poster', 'curtain', 'rug', 'furniture'];

/** Each category's slots, by `slotIndex`. */
export const SLOTS: Record<Category, readonly (Rectangle & { label: string })[]> = {
  curtain: [{ label: 'Window', x: 115, y: 90, width: 160, height: 164 }],
  rug: [{ label: 'Floor', x: 90, y: 331, width: 210, height: 84 }],
  furniture: [
    { label: 'Back left', x: 32, y: 192, width: 100, height: 120 },
    { label: 'Back right', x: 258, y: 192, width: 100, height: 120 },
    { label: 'Front left', x: 0, y: 290, width: 105, height: 126 },
    { label: 'Front right', x: 285, y: 290, width: 105, height: 126 },
  ],
  poster: [
    { label: 'Far left', x: 8, y: 126, width: 52, height: 65 },
    { label: 'Left of the window', x: 63, y: 104, width: 52, height: 65 },
    { label: 'Right of the window', x: 275, y: 104, width: 52, height: 65 },
    { label: 'Far right', x: 330, y: 126, width: 52, height: 65 },
  ],
};

/** Positions a view on a rectangle, in a parent that shows the whole artwork at any scale. */
export function buildRectangleStyle({ x, y, width, height }: Rectangle): ViewStyle {
  return {
    position: 'absolute',
    left: `${(x / ROOM_WIDTH) * 100}%`,
    top: `${(y / ROOM_HEIGHT) * 100}%`,
    width: `${(width / ROOM_WIDTH) * 100}%`,
    height: `${(height / ROOM_HEIGHT) * 100}%`,
  };
}
