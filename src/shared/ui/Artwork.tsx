import { Image, type ImageProps } from 'expo-image';

/** A decorative image, hidden from screen readers. */
export function Artwork(props: ImageProps) {
  return <Image aria-hidden alt="" contentFit="contain" {...props} />;
}
