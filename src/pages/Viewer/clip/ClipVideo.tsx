import { VideoView, type VideoPlayer } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ClipPlayback } from '@/services/playback/clipPlayback';
import { tw } from '@/styles/tw';

/** Covers the clip's poster. After a failure it dims the poster behind the message. */
export function ClipVideo({ playback }: { playback: ClipPlayback }) {
  const player = useStore(playback.store, state => state.player);
  const hasFailed = useStore(playback.store, state => state.status === 'failed');

  if (hasFailed) {
    return <View style={tw`absolute inset-0 bg-page/85`} />;
  }
  return player && <VideoSurface player={player} />;
}

/** Transparent until the first frame has rendered. */
function VideoSurface({ player }: { player: VideoPlayer }) {
  const [hasFirstFrame, setHasFirstFrame] = useState(false);

  return (
    <View testID="video-surface" style={[tw`absolute inset-0`, hasFirstFrame && tw`bg-page`]}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        // Android's default SurfaceView does not follow animated transforms and clipping.
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={tw`h-full w-full`}
      />
    </View>
  );
}
