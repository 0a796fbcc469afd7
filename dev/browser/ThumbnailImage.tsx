import { useLayoutEffect, useRef, type CSSProperties } from 'react';

import type { ThumbnailImageProps } from '@/services/types';

const IMAGE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
};

/**
 * On a phone, expo-image loads outside JavaScript and cancels its request when it unmounts. In a
 * browser it does neither, and it never frees its object URLs. The session cookie authorizes this
 * element, as it does a video element.
 */
export function BrowserThumbnailImage({ source, onLoad, onError }: ThumbnailImageProps) {
  const imageRef = useRef<HTMLImageElement>(null);

  useLayoutEffect(() => {
    const image = imageRef.current;
    image?.setAttribute('src', source.uri);
    return () => image?.removeAttribute('src');
  }, [source.uri]);

  return (
    <img
      ref={imageRef}
      alt=""
      crossOrigin="use-credentials"
      decoding="async"
      onLoad={onLoad}
      onError={onError}
      style={IMAGE_STYLE}
    />
  );
}
