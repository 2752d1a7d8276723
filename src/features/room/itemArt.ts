import gingham from '@assets/art/room/curtain-gingham.svg';
import linen from '@assets/art/room/curtain-linen.svg';
import roses from '@assets/art/room/curtain-roses.svg';
import stars from '@assets/art/room/curtain-stars.svg';
import armchair from '@assets/art/room/furniture-armchair.svg';
import bookcase from '@assets/art/room/furniture-bookcase.svg';
import floorLamp from '@assets/art/room/furniture-floor-lamp.svg';
import grandfatherClock from '@assets/art/room/furniture-grandfather-clock.svg';
import lookingGlass from '@assets/art/room/furniture-looking-glass.svg';
import mushroomStool from '@assets/art/room/furniture-mushroom-stool.svg';
import roseTree from '@assets/art/room/furniture-rose-tree.svg';
import teaTable from '@assets/art/room/furniture-tea-table.svg';
import aceOfHearts from '@assets/art/room/poster-ace-of-hearts.svg';
import cheshireCat from '@assets/art/room/poster-cheshire-cat.svg';
import footprints from '@assets/art/room/poster-footprints.svg';
import goldenKey from '@assets/art/room/poster-golden-key.svg';
import teacup from '@assets/art/room/poster-teacup.svg';
import whiteRabbit from '@assets/art/room/poster-white-rabbit.svg';
import braided from '@assets/art/room/rug-braided.svg';
import chessboard from '@assets/art/room/rug-chessboard.svg';
import daisy from '@assets/art/room/rug-daisy.svg';
import pocketWatch from '@assets/art/room/rug-pocket-watch.svg';

import type { ItemId } from '@/domain/roomCatalog';

export const ITEM_ART: Record<ItemId, number> = {
  'curtain-linen': linen,
  'curtain-gingham': gingham,
  'curtain-roses': roses,
  'curtain-stars': stars,
  'rug-braided': braided,
  'rug-daisy': daisy,
  'rug-chessboard': chessboard,
  'rug-pocket-watch': pocketWatch,
  'furniture-mushroom-stool': mushroomStool,
  'furniture-rose-tree': roseTree,
  'furniture-floor-lamp': floorLamp,
  'furniture-tea-table': teaTable,
  'furniture-bookcase': bookcase,
  'furniture-looking-glass': lookingGlass,
  'furniture-armchair': armchair,
  'furniture-grandfather-clock': grandfatherClock,
  'poster-footprints': footprints,
  'poster-teacup': teacup,
  'poster-golden-key': goldenKey,
  'poster-ace-of-hearts': aceOfHearts,
  'poster-white-rabbit': whiteRabbit,
  'poster-cheshire-cat': cheshireCat,
};
