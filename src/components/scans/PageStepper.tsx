import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../common/IconButton';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
  children: ReactNode;
}

/** Previous and Next, with `children` between them. */
export function PageStepper({
  pageIndex,
  pageCount,
  onChange,
  children,
}: PageStepperProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center px-1.5">
      {pageCount > 1 && (
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          tone="foreground"
          isDisabled={pageIndex === 0}
          onPress={() => onChange(pageIndex - 1)}
        />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2">
        {children}
      </View>
      {pageCount > 1 && (
        <IconButton
          icon={ChevronRight}
          label="Next page"
          tone="foreground"
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => onChange(pageIndex + 1)}
        />
      )}
    </View>
  );
}
