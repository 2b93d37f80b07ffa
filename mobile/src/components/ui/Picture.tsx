import { Image, type ImageProps } from 'expo-image';

/** An image that may be personal, so it never reaches the disk cache. `alt=""` is decoration. */
export function Picture({ alt, ...rest }: ImageProps & { alt: string }) {
  return (
    <Image
      cachePolicy="memory"
      contentFit="contain"
      accessible={alt !== ''}
      accessibilityLabel={alt}
      {...rest}
    />
  );
}
