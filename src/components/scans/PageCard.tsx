import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PageActions } from '@/hooks/scans/usePageActions';
import { formatPageName, type ScanDoc } from '@/scanning/scanDoc';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { MenuButton } from '../common/MenuButton';
import { Touchable } from '../common/Touchable';
import { ScanThumbnail } from './ScanThumbnail';

/** Shows a portrait page nearly as wide as its card. */
const THUMBNAIL_HEIGHT_RATIO = 1.25;

interface PageCardProps {
  scan: ScanDoc;
  pageIndex: number;
  width: number;
  isReordering: boolean;
  actions: PageActions;
}

export function PageCard({
  scan,
  pageIndex,
  width,
  isReordering,
  actions,
}: PageCardProps): ReactElement {
  const name = formatPageName(scan.kind, pageIndex);
  const objectName = name.toLowerCase();
  return (
    <Card className="grow">
      <Touchable
        aria-label={`Edit ${objectName}`}
        onPress={() => actions.editPage(pageIndex)}
        onLongPress={() => actions.openMenu(pageIndex)}
      >
        <ScanThumbnail
          page={scan.pages[pageIndex]}
          bounds={{ width, height: width * THUMBNAIL_HEIGHT_RATIO }}
        />
      </Touchable>
      {isReordering ? (
        <View className="flex-row items-center justify-between">
          <IconButton
            icon={ArrowLeft}
            label={`Move ${objectName} earlier`}
            size={20}
            isDisabled={pageIndex === 0}
            onPress={() => actions.movePage(pageIndex, pageIndex - 1)}
          />
          <AppText className="font-semibold">{pageIndex + 1}</AppText>
          <IconButton
            icon={ArrowRight}
            label={`Move ${objectName} later`}
            size={20}
            isDisabled={pageIndex === scan.pages.length - 1}
            onPress={() => actions.movePage(pageIndex, pageIndex + 1)}
          />
        </View>
      ) : (
        <View className="flex-row items-center pl-3">
          <AppText className="flex-1 font-semibold">{name}</AppText>
          <MenuButton
            label={`More for ${objectName}`}
            onPress={() => actions.openMenu(pageIndex)}
          />
        </View>
      )}
    </Card>
  );
}
