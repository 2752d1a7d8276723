import { Image, type ImageProps } from 'expo-image';

/** A decorative image, hidden from screen readers. It is bundled, so a disk cache gains nothing. */
export function Artwork(props: ImageProps) {
  return <Image aria-hidden alt="" contentFit="contain" cachePolicy="memory" {...props} />;
}
