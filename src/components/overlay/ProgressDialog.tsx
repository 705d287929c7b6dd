import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { Progress } from '@/core/task';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DialogFrame } from './DialogFrame';

/** Quicker work shows no dialog, which would only flash. */
const APPEARANCE_DELAY_MS = 300;

interface ProgressDialogProps {
  title: string;
  progressStore: StoreApi<Progress>;
  onCancel: () => void;
}

export function ProgressDialog({
  title,
  progressStore,
  onCancel,
}: ProgressDialogProps): ReactElement {
  const { label, fraction } = useStore(progressStore);
  const [isVisible, setIsVisible] = useState(false);
  useAndroidBack(onCancel);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // The transparent view blocks a second tap.
  if (!isVisible) return <View className="absolute inset-0" collapsable={false} />;

  const percent = Math.round(fraction * 100);
  return (
    <DialogFrame label={title} onDismiss={onCancel}>
      <View className="p-5">
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText tone="muted" className="mt-1">
          {label}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="mb-5 mt-4 h-1.5 overflow-hidden rounded-full bg-control"
        >
          <View
            className="h-full min-w-1.5 rounded-full bg-accent"
            style={{ width: `${percent}%` }}
          />
        </View>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </View>
    </DialogFrame>
  );
}
