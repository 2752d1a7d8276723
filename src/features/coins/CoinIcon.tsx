import coinArt from '@assets/art/partner/coin.svg';

import { Artwork } from '@/shared/ui/Artwork';

export function CoinIcon({ size = 24 }: { size?: number }) {
  return <Artwork source={coinArt} style={{ width: size, height: size }} />;
}
