import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Rotation, Size } from '@/core/geometry';
import { useEditedImage } from '@/hooks/scans/useEditedImage';
import type { PageEditor } from '@/hooks/scans/usePageEditor';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SCAN_FILTERS, type ScanFilter } from '@/scanning/pageEdit';
import { UNEDITED } from '@/scanning/scanDoc';
import type { StoragePath } from '@/services/FileStorage';
import { AppText } from '../common/AppText';
import { HapticTouchable } from '../common/HapticTouchable';
import { RotatedImage } from './RotatedImage';
import { ToolRow } from './ToolRow';

const FILTER_LABELS: Record<ScanFilter, string> = {
  original: 'Original',
  document: 'Document',
  grayscale: 'Grayscale',
  bw: 'Black & White',
  enhanced: 'Enhanced',
};

const THUMBNAIL_LONG_EDGE_PX = 360;
const THUMBNAIL_SIZE: Size = { width: 54, height: 64 };
/** For a small phone, where the page needs the space. */
const COMPACT_THUMBNAIL_SIZE: Size = { width: 44, height: 40 };

/** Crops the page once, and shows that small image under each filter. */
export function FilterStrip({
  editor,
  onSelect,
}: {
  editor: PageEditor;
  onSelect: (filter: ScanFilter) => void;
}): ReactElement {
  const { page, edit, isDetecting } = editor;
  const source = isDetecting ? undefined : page.previewUri;
  const cropped = useEditedImage(source, { ...edit, filter: 'original' }, THUMBNAIL_LONG_EDGE_PX);
  return (
    <ToolRow role="radiogroup" aria-label="Filter">
      {SCAN_FILTERS.map(filter => (
        <FilterChoice
          key={filter}
          filter={filter}
          croppedPath={cropped.value?.path}
          rotation={edit.rotation}
          isSelected={filter === edit.filter}
          onSelect={onSelect}
        />
      ))}
    </ToolRow>
  );
}

interface FilterChoiceProps {
  filter: ScanFilter;
  croppedPath: StoragePath | undefined;
  rotation: Rotation;
  isSelected: boolean;
  onSelect: (filter: ScanFilter) => void;
}

function FilterChoice({
  filter,
  croppedPath,
  rotation,
  isSelected,
  onSelect,
}: FilterChoiceProps): ReactElement {
  const { value: image } = useEditedImage(
    croppedPath,
    { ...UNEDITED, filter },
    THUMBNAIL_LONG_EDGE_PX,
  );
  const { isCompact } = useWindowLayout();
  const size = isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  return (
    <HapticTouchable
      role="radio"
      aria-label={FILTER_LABELS[filter]}
      aria-checked={isSelected}
      onPress={() => onSelect(filter)}
      className="grow items-center gap-1 px-0.5 py-1"
    >
      <View
        className={`rounded-xl border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
      >
        <View className="overflow-hidden rounded-lg bg-control" style={size}>
          {image && (
            <RotatedImage path={image.path} rotation={rotation} size={size} resizeMode="cover" />
          )}
        </View>
      </View>
      <AppText variant="caption" tone={isSelected ? 'accent' : 'muted'} className="font-medium">
        {FILTER_LABELS[filter]}
      </AppText>
    </HapticTouchable>
  );
}
