import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Plan } from '@/services/BillingService';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PLAN_LABELS } from './planLabels';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { name, billing, period } = PLAN_LABELS[plan.id];
  const { hasLargeText } = useWindowLayout();
  const price = <AppText variant="headline">{plan.price}</AppText>;
  const frameClasses = isSelected
    ? 'border-2 border-accent bg-accent-tint p-[15px]'
    : 'border border-border bg-card p-4';
  const markClasses = isSelected
    ? 'border-accent-fill bg-accent-fill'
    : 'border-muted bg-transparent';
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${plan.price} ${period}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={`flex-row items-center gap-3 rounded-card ${frameClasses}`}
    >
      <View
        className={`h-[22px] w-[22px] items-center justify-center rounded-full border-2 ${markClasses}`}
      >
        {isSelected && <Icon icon={Check} tone="white" size={14} />}
      </View>
      <View className="flex-1">
        <AppText variant="headline">{name}</AppText>
        <AppText variant="footnote" tone="muted">
          {billing}
        </AppText>
        {hasLargeText && price}
      </View>
      {!hasLargeText && price}
    </Touchable>
  );
}
