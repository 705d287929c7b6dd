import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { Card } from '../common/Card';
import { FadeInView } from './FadeInView';

const EDGE_MARGIN = 16;

interface DialogFrameProps {
  /** Announced to screen readers. */
  label: string;
  /** Called for Android's Back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** A tap outside dismisses a sheet. On a phone it sits at the bottom. */
  isSheet?: boolean;
  children: ReactNode;
}

export function DialogFrame({
  label,
  onDismiss,
  isSheet = false,
  children,
}: DialogFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, isNarrow } = useWindowLayout();
  const positionClass = isSheet && !isTablet ? 'justify-end' : 'justify-center';
  const marginClass = isSheet || isNarrow ? 'px-3' : 'px-6';
  useAndroidBack(onDismiss);
  useAnnouncement(label);
  return (
    <FadeInView style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onDismiss}>
      <Pressable
        accessible={false}
        className="absolute inset-0 bg-black/50"
        onPress={isSheet ? onDismiss : undefined}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View
          pointerEvents="box-none"
          className={`flex-1 items-center ${positionClass} ${marginClass}`}
          style={{
            paddingTop: Math.max(insets.top, EDGE_MARGIN),
            paddingBottom: Math.max(insets.bottom, EDGE_MARGIN),
          }}
        >
          <Card
            role="dialog"
            aria-label={label}
            className={`w-full shrink ${isSheet ? 'max-w-md' : 'max-w-[340px]'}`}
          >
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          </Card>
        </View>
      </KeyboardAvoidingView>
    </FadeInView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
