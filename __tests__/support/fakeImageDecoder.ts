import type { MediaItem } from '@/services/api/types';
import type { DecodedImage, DecodeImage } from '@/services/device/imageDecoder';

export class FakeImageDecoder {
  readonly requestedUrls: URL[] = [];
  /** The images that were decoded and not yet released. */
  readonly heldImages = new Set<DecodedImage>();
  private readonly faultsByPath = new Map<string | null, 'error' | 'hang'>();

  constructor(private readonly isConnected: () => boolean = () => true) {}

  setFault(item: MediaItem, fault: 'error' | 'hang') {
    this.faultsByPath.set(item.partPath, fault);
  }

  clearFaults() {
    this.faultsByPath.clear();
  }

  readonly decodeImage: DecodeImage = async ({ uri }) => {
    const url = new URL(uri);
    this.requestedUrls.push(url);
    const fault = this.faultsByPath.get(url.searchParams.get('path'));
    if (fault === 'hang') {
      return Promise.withResolvers<DecodedImage>().promise;
    }
    if (fault === 'error' || !this.isConnected()) {
      throw new Error('image failed to load');
    }
    const image = { source: { uri }, release: () => void this.heldImages.delete(image) };
    this.heldImages.add(image);
    return image;
  };
}
