import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/BackButton';
import { Card } from '@/components/common/Card';
import { CompactTextView } from '@/components/common/CompactTextView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateMessage } from '@/components/common/StateMessage';
import { PRINTER_HELP_STEPS } from '@/components/settings/printerHelpSteps';

export function PrinterHelpScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title="Help" left={<BackButton />} />
      <ScrollView contentContainerClassName="w-full max-w-readable gap-5 self-center p-4">
        <StateMessage
          icon={Printer}
          tone="accent"
          title="Can’t find your printer?"
          message="Your device finds printers by itself, so there is nothing to set up in Platen."
        />
        <Card className="gap-5 p-4" style={{ marginBottom: insets.bottom }}>
          {PRINTER_HELP_STEPS.map(({ title, text }, index) => (
            <View key={title} accessible className="flex-row items-start gap-3">
              <CompactTextView className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-tint">
                <AppText variant="footnote" tone="accent" className="font-semibold">
                  {index + 1}
                </AppText>
              </CompactTextView>
              <View className="flex-1 gap-1 pt-1">
                <AppText className="font-semibold">{title}</AppText>
                <AppText tone="muted">{text}</AppText>
              </View>
            </View>
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}
