import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useDependencies } from '@/config/dependencies';

const FADE_DURATION_MS = 150;

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit' | 'alt'> {
  /** Absolute, or relative to the API's address. */
  url: string;
}

/** Cached in memory only, so that no client's photo stays on the phone after sign-out. */
export function Photo({ url, alt = '', ...props }: PhotoProps): ReactElement {
  const { apiUrl } = useDependencies().transport;
  return (
    <Image
      source={url.startsWith('/') ? apiUrl + url : url}
      recyclingKey={url}
      cachePolicy="memory"
      transition={FADE_DURATION_MS}
      accessibilityLabel={alt}
      {...props}
    />
  );
}
