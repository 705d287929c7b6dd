import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionTitle } from '@/components/common/SectionTitle';
import { PrintOptionsPanel } from '@/components/options/PrintOptionsPanel';
import { SegmentedRow, toSegments } from '@/components/options/SegmentedRow';
import { ClearHistoryRow } from '@/components/settings/ClearHistoryRow';
import { SubscriptionCard } from '@/components/settings/SubscriptionCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialogs } from '@/hooks/useDialogs';
import { useStores } from '@/hooks/useStores';
import type { Settings } from '@/store/settingsStore';
import packageManifest from '../../package.json';

const APPEARANCE_SEGMENTS = toSegments({ system: 'System', light: 'Light', dark: 'Dark' });

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { runAction } = useDialogs();
  const { settings, updateSettings } = useStore(useStores().settings);
  const saveSettings = (changes: Partial<Settings>): void =>
    runAction('The setting could not be saved', () => updateSettings(changes));

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-readable self-center p-4 pt-2"
      >
        <SubscriptionCard />
        <SectionTitle title="Default print options" />
        <Card className="px-3.5 py-1.5">
          <PrintOptionsPanel
            options={settings.defaultOptions}
            onChange={changes =>
              saveSettings({ defaultOptions: { ...settings.defaultOptions, ...changes } })
            }
            hasText
            canScale
          />
        </Card>
        <SectionTitle title="App" />
        <Card>
          <View className="px-3.5 py-1">
            <SegmentedRow
              label="Appearance"
              segments={APPEARANCE_SEGMENTS}
              value={settings.appearance}
              onChange={appearance => saveSettings({ appearance })}
            />
          </View>
          <Divider />
          <ListRow
            icon={CircleQuestionMark}
            label="Can’t find your printer?"
            hasChevron
            onPress={() => navigation.navigate('PrinterHelp')}
          />
          <Divider />
          <ClearHistoryRow />
        </Card>
        <AppText variant="footnote" tone="muted" className="mt-5 text-center">
          {`Platen ${packageManifest.version}\nPlaten never uploads your files.\nNot affiliated with any printer maker.`}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
