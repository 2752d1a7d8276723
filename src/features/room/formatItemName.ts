import type { RoomItem } from '@/domain/roomCatalog';

/** Names an item outside its category's tab: "Daisy rug", but "Armchair". */
export function formatItemName({ name, category }: RoomItem): string {
  return category === 'furniture' ? name : `${name} ${category}`;
}
