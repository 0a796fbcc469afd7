import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { memo, useEffect, useMemo } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { SlideLayer } from '@/services/slideshow/surface/viewSurface';
import { tw } from '@/styles/tw';

const BACKDROP_BLUR_RADIUS = 40;

/** A blur fades towards its edges, so the backdrop extends past the screen. */
const BACKDROP_STYLE = [tw`absolute inset-0 opacity-45`, { transform: [{ scale: 1.3 }] }];

interface StageLayerProps {
  layer: SlideLayer;
  /** False for a preloaded slide, which is mounted but transparent. */
  isVisible: boolean;
  fadeMs: number;
}

/** An opaque slide that fades in over the previous one, so no frame is blank. */
export const StageLayer = memo(function StageLayer({ layer, isVisible, fadeMs }: StageLayerProps) {
  const { slide, image, clip } = layer;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backdropSource = useMemo(
    () => (slide.backdropUri ? { uri: slide.backdropUri, headers: slide.headers } : undefined),
    [slide],
  );

  useEffect(() => {
    opacity.set(isVisible ? withTiming(1, { duration: fadeMs }) : 0);
  }, [opacity, isVisible, fadeMs]);

  return (
    <Animated.View
      testID="slide"
      // Otherwise Android fades each child separately, and the black background dims the photo.
      needsOffscreenAlphaCompositing
      style={[tw`absolute inset-0 bg-page`, fadeStyle]}
    >
      {backdropSource && (
        <Image
          alt=""
          source={backdropSource}
          blurRadius={BACKDROP_BLUR_RADIUS}
          transition={fadeMs}
          style={BACKDROP_STYLE}
        />
      )}
      {image && (
        <Image
          alt=""
          testID="slide-photo"
          source={image.source}
          contentFit="contain"
          style={tw`absolute inset-0`}
        />
      )}
      {clip && (
        <VideoView
          player={clip.player}
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Unlike Android's default SurfaceView, a TextureView fades with its parent.
          surfaceType="textureView"
          style={tw`absolute h-full w-full`}
        />
      )}
    </Animated.View>
  );
});
