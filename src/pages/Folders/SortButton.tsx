import { IconButton } from '@/components/IconButton';
import { useSetting } from '@/hooks/useSetting';

export function SortButton() {
  const [order, setOrder] = useSetting('folderOrder');
  const isReversed = order === 'desc';

  return (
    <IconButton
      icon="swap-vertical"
      label={isReversed ? 'Sort A to Z' : 'Sort Z to A'}
      color={isReversed ? 'highlight' : 'primary'}
      onPress={() => setOrder(isReversed ? 'asc' : 'desc')}
    />
  );
}
