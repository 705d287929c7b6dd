import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { BackButton } from '@/components/common/BackButton';
import { FloatingButton } from '@/components/common/FloatingButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { StateView } from '@/components/common/StateView';
import { ScanGrid } from '@/components/scans/ScanGrid';
import { matchesQuery } from '@/core/text';
import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';

export function ScansScreen({ navigation }: ScreenProps<'Scans'>): ReactElement {
  const scans = useStore(useStores().scans, state => state.scans);
  const [query, setQuery] = useState('');
  const matchingScans = scans.filter(scan => matchesQuery(scan.title, query));

  return (
    <Screen>
      <ScreenHeader title="Scans" left={<BackButton />} />
      {scans.length === 0 ? (
        <StateView
          icon={ScanLine}
          tone="accent"
          title="No scans — tap Scan"
          message="Scan letters, forms and ID cards with the camera. They stay on this device."
        />
      ) : (
        <>
          <SearchField label="Search scans" value={query} onChange={setQuery} />
          {matchingScans.length > 0 ? (
            <ScanGrid scans={matchingScans} />
          ) : (
            <StateView
              icon={SearchX}
              title="No matching scans"
              message="Check the spelling, or try a shorter name."
            />
          )}
        </>
      )}
      <FloatingButton icon={ScanLine} label="Scan" onPress={() => navigation.navigate('Scanner')} />
    </Screen>
  );
}
