import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Allowance } from '@/billing/allowance';
import { clampValue } from '@/core/geometry';
import { formatCount } from '@/core/text';
import { AppText } from '../common/AppText';
import { CompactTextView } from '../common/CompactTextView';
import { PaywallArtwork } from './PaywallArtwork';

interface PaywallPitchProps {
  allowance: Allowance;
  hasArtwork: boolean;
}

export function PaywallPitch({ allowance, hasArtwork }: PaywallPitchProps): ReactElement {
  const { height } = useWindowDimensions();
  const freePrints = formatCount(allowance.dailyLimit, 'free print');
  return (
    <View className="items-center gap-2">
      {hasArtwork && <PaywallArtwork height={clampValue(height * 0.3 - 70, 84, 186)} />}
      <CompactTextView>
        <AppText role="heading" variant="display" className="text-center">
          Print without limits
        </AppText>
      </CompactTextView>
      <AppText tone="muted" className="max-w-[344px] text-center">
        {allowance.remainingCount === 0
          ? `You’ve used today’s ${freePrints}. Go Premium to keep printing, or come back tomorrow.`
          : `You get ${freePrints} a day. Go Premium to print as often as you like.`}
      </AppText>
    </View>
  );
}
