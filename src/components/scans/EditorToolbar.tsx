import Blend from 'lucide-react-native/icons/blend';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { EditorTools } from '@/hooks/scans/useEditorTools';
import { ToolButton } from './ToolButton';
import { ToolRow } from './ToolRow';

interface EditorToolbarProps {
  tools: EditorTools;
  /** Replaces the Crop switch with a button that ends cropping and so shows the filters. */
  areFiltersHidden: boolean;
}

export function EditorToolbar({ tools, areFiltersHidden }: EditorToolbarProps): ReactElement {
  return (
    <ToolRow>
      {areFiltersHidden ? (
        <ToolButton icon={Blend} label="Filters" onPress={tools.toggleCrop} />
      ) : (
        <ToolButton icon={Crop} label="Crop" isOn={tools.isCropping} onPress={tools.toggleCrop} />
      )}
      <ToolButton
        icon={Scan}
        label="Straighten"
        isOn={tools.isStraightened}
        onPress={tools.toggleStraighten}
      />
      <ToolButton icon={RotateCw} label="Rotate" onPress={tools.rotatePage} />
      <ToolButton icon={Camera} label="Retake" onPress={tools.retakePage} />
      <ToolButton icon={Trash} label="Delete page" onPress={tools.deletePage} />
    </ToolRow>
  );
}
