import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { MediaList } from '@/hooks/useMediaList';

import { Button } from './Button';

interface SlideshowButtonProps {
  title: string;
  list: Pick<MediaList, 'descriptor' | 'total' | 'error'>;
}

/** Plays `list`. It is hidden when the list is empty or cannot be loaded. */
export function SlideshowButton({ title, list }: SlideshowButtonProps) {
  const navigation = useAppNavigation();

  if (list.total === 0 || (list.total === undefined && list.error)) {
    return null;
  }
  return (
    <Button
      label="Slideshow"
      icon="play"
      shape="chip"
      onPress={() => navigation.navigate('Slideshow', { title, list: list.descriptor })}
    />
  );
}
