import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContentWidth, useFontScale } from '@/hooks/useLayout';
import type { MediaList } from '@/hooks/useMediaList';

import { Button } from './Button';
import { IconButton } from './IconButton';

/** In points at the default text size. Below it, the label leaves the page's title no room. */
const MIN_WIDTH_FOR_LABEL = 350;

interface SlideshowButtonProps {
  title: string;
  list: Pick<MediaList, 'descriptor' | 'total' | 'error'>;
}

/** Plays `list`. It is hidden when the list is empty or cannot be loaded. */
export function SlideshowButton({ title, list }: SlideshowButtonProps) {
  const navigation = useAppNavigation();
  const hasLabel = useContentWidth() / useFontScale() >= MIN_WIDTH_FOR_LABEL;

  if (list.total === 0 || (list.total === undefined && list.error)) {
    return null;
  }
  const buttonProps = {
    label: 'Slideshow',
    icon: 'play',
    onPress: () => navigation.navigate('Slideshow', { title, list: list.descriptor }),
  } as const;

  return hasLabel ? (
    <Button {...buttonProps} shape="chip" />
  ) : (
    <IconButton {...buttonProps} background="accent" />
  );
}
