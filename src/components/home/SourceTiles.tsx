import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStartJob } from '@/hooks/useStartJob';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SourceTile } from './SourceTile';

export function SourceTiles(): ReactElement {
  const navigation = useAppNavigation();
  const startJob = useStartJob();
  const { isWide, hasLargeText } = useWindowLayout();
  // The tiles form one row, two rows or one column.
  const isSingleRow = isWide && !hasLargeText;
  const isSingleColumn = !isWide && hasLargeText;
  const pairClasses = `gap-3 ${isSingleColumn ? '' : 'flex-row'} ${isSingleRow ? 'flex-1' : ''}`;
  return (
    <View className={`gap-3 ${isSingleRow ? 'flex-row' : ''}`}>
      <View className={pairClasses}>
        <SourceTile
          icon={Images}
          tone="magenta"
          title="Photos"
          subtitle="From your library"
          isFullWidth={isSingleColumn}
          onPress={() => startJob('library')}
        />
        <SourceTile
          icon={FileText}
          tone="cyan"
          title="Documents"
          subtitle="PDF, PNG or JPEG"
          isFullWidth={isSingleColumn}
          onPress={() => startJob('browser')}
        />
      </View>
      <View className={pairClasses}>
        <SourceTile
          icon={ScanLine}
          tone="accent"
          title="Scan"
          subtitle="With the camera"
          isFullWidth={isSingleColumn}
          onPress={() => navigation.navigate('Scanner')}
        />
        <SourceTile
          icon={NotebookPen}
          tone="yellow"
          title="Notes"
          subtitle="Type or paste"
          isFullWidth={isSingleColumn}
          onPress={() => navigation.navigate('Notes')}
        />
      </View>
    </View>
  );
}
