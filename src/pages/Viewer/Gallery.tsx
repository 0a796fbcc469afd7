import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ThumbnailsPausedContext } from '@/components/Thumbnail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { MediaList } from '@/hooks/useMediaList';
import { useIsPrefetchAllowed } from '@/hooks/useNetwork';
import type { MediaItem } from '@/services/api/types';
import type { IndexRange } from '@/services/lists/paging';
import { isPlaceholderItem } from '@/services/viewer/itemTraits';
import { tw } from '@/styles/tw';

import { ClipVideo } from './clip/ClipVideo';
import { useClipPlayback } from './clip/useClipPlayback';
import { BottomBar } from './controls/BottomBar';
import { ControlsLayer } from './controls/ControlsLayer';
import { Filmstrip } from './controls/Filmstrip';
import { TopBar } from './controls/TopBar';
import { useControlsVisibility } from './controls/useControlsVisibility';
import { ProgressiveImage } from './image/ProgressiveImage';
import { useImageStates } from './image/useImageStates';
import { InfoSheet } from './info/InfoSheet';
import { PageOverlay } from './pager/PageFrame';
import { Pager } from './pager/Pager';
import { usePager } from './pager/usePager';
import { usePagerGestures } from './pager/usePagerGestures';
import { ItemStatus } from './status/ItemStatus';

interface GalleryProps {
  list: MediaList;
  /** The photos and clips of `list`, without its folders. Never empty. */
  range: IndexRange;
  initialIndex: number;
  thumbnailSize: number;
}

export function Gallery({ list, range, initialIndex, thumbnailSize }: GalleryProps) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isPrefetchAllowed = useIsPrefetchAllowed();
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const [infoItem, setInfoItem] = useState<MediaItem>();
  const sheetTop = useSharedValue(Infinity);

  const pager = usePager(list, range, initialIndex);
  const { item } = pager;
  const images = useImageStates();
  const playback = useClipPlayback(item?.kind === 'clip' && !isScrubbing ? item : undefined);
  const controls = useControlsVisibility(playback);
  const areControlsVisible = controls.isVisible && !infoItem;
  const openInfo = () => setInfoItem(item && !isPlaceholderItem(item) ? item : undefined);
  const closeViewer = () => navigation.goBack();

  const gestures = usePagerGestures(pager, {
    onTap: controls.toggle,
    onSwipeUp: openInfo,
    onDismiss: closeViewer,
    onZoomChange(index) {
      setZoomedIndex(index);
      controls.setIsVisible(index === null);
    },
  });

  // Phones load images in request order, so every other image waits for the current one.
  const isCurrentLoading = item !== undefined && images.getState(item).status === 'loading';
  const canPrefetch = isPrefetchAllowed && !isCurrentLoading;

  function renderPage(index: number) {
    const isCurrent = index === pager.index;
    const pageItem = list.getItem(index);
    return (
      <>
        {pageItem && (
          <ProgressiveImage
            key={pageItem.ratingKey}
            item={pageItem}
            state={images.getState(pageItem)}
            thumbnailSize={thumbnailSize}
            canLoad={!isScrubbing && (isCurrent || canPrefetch)}
            isCurrent={isCurrent}
            isZoomed={index === zoomedIndex}
            onStateChange={images.updateState}
          />
        )}
        {isCurrent && playback && <ClipVideo playback={playback} />}
      </>
    );
  }

  return (
    <View style={tw`flex-1 overflow-hidden`} onAccessibilityEscape={closeViewer}>
      {isFocused && <StatusBar style="light" hidden={!controls.isVisible} animated />}
      <Pager pager={pager} gestures={gestures} sheetTop={sheetTop} renderPage={renderPage} />
      {!infoItem && (
        <PageOverlay key={pager.index} index={pager.index} motion={gestures.motion}>
          <ItemStatus
            pager={pager}
            images={images}
            playback={playback}
            areControlsVisible={areControlsVisible}
          />
        </PageOverlay>
      )}
      <ControlsLayer
        isVisible={areControlsVisible}
        dismissY={gestures.motion.dismissY}
        onInteraction={controls.restartHideTimer}
      >
        <TopBar item={item} positionText={pager.positionText} onBack={closeViewer} />
        <BottomBar pager={pager} playback={playback} onOpenInfo={openInfo}>
          <ThumbnailsPausedContext
            value={!isScrubbing && (isCurrentLoading || !controls.isVisible)}
          >
            <Filmstrip
              pager={pager}
              thumbnailSize={thumbnailSize}
              onScrubbingChange={setIsScrubbing}
            />
          </ThumbnailsPausedContext>
        </BottomBar>
      </ControlsLayer>
      {infoItem && (
        <InfoSheet item={infoItem} topPosition={sheetTop} onClosed={() => setInfoItem(undefined)} />
      )}
    </View>
  );
}
