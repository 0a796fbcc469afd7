import { GALLERY_OUTCOMES, type FakeGallery } from './fakeGallery';
import { OutcomePicker } from '../OutcomePicker';

export function GalleryControls({ gallery }: { gallery: FakeGallery }) {
  return <OutcomePicker title="Gallery" outcomes={GALLERY_OUTCOMES} store={gallery.outcome} />;
}
