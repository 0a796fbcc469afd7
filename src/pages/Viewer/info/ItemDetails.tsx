import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import type { Schemas } from '@/services/api/types';
import { getInfoRows } from '@/services/viewer/infoRows';
import { tw } from '@/styles/tw';

import { useViewerNavigation } from '../useViewerNavigation';

const ROW_STYLE = tw`min-h-11 flex-row items-center py-2.5`;
const VALUE_STYLE = tw`ml-6 flex-1 text-right`;

interface ItemDetailsProps {
  detail: Schemas['ItemDetail'];
  closeSheet: (afterClose: () => void) => void;
}

export function ItemDetails({ detail, closeSheet }: ItemDetailsProps) {
  const { openTag, openFolder, openTopLevelFolder } = useViewerNavigation();
  const { library } = useSelectedLibrary();
  const { tags, ancestors } = detail;
  const folder = ancestors.at(-1);
  const folderTitle = folder?.title ?? library.title;

  return (
    <View style={tw`gap-2`}>
      {tags.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          {tags.map(tag => (
            <Button
              key={tag.key}
              label={tag.title}
              aria-label={`${tag.title}, tag`}
              variant="secondary"
              shape="chip"
              onPress={() => closeSheet(() => openTag(tag))}
              style={tw`max-w-full`}
            />
          ))}
        </View>
      )}
      <View style={tw`rounded-group bg-primary/7 px-3.5`}>
        {getInfoRows(detail).map(({ label, value }) => (
          <View key={label} accessible style={[ROW_STYLE, tw`border-b border-control`]}>
            <AppText variant="label" color="secondary">
              {label}
            </AppText>
            <AppText variant="label" selectable style={VALUE_STYLE}>
              {value}
            </AppText>
          </View>
        ))}
        <Touchable
          role="link"
          aria-label={`Folder, ${folderTitle}`}
          onPress={() => closeSheet(folder ? () => openFolder(ancestors) : openTopLevelFolder)}
          style={ROW_STYLE}
        >
          <AppText variant="label" color="secondary">
            Folder
          </AppText>
          <AppText variant="label" color="highlight" isBold style={[VALUE_STYLE, tw`mr-0.5`]}>
            {folderTitle}
          </AppText>
          <Icon name="chevron-forward" size={14} color="highlight" />
        </Touchable>
      </View>
    </View>
  );
}
