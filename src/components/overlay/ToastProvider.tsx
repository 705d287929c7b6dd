import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SHADOWS } from '@/theme/tokens';
import { AppText } from '../common/AppText';
import { CompactTextView } from '../common/CompactTextView';
import { Icon } from '../common/Icon';
import { FadeInView } from './FadeInView';

const TOAST_DURATION_MS = 3500;

/** Keeps the toast above a tab bar or a screen's main button. */
const BOTTOM_BAR_CLEARANCE = 100;

interface Toast {
  message: string;
  isSuccess?: boolean;
}

const ToastContext = createContext<((toast: Toast) => void) | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <FadeInView
          pointerEvents="none"
          style={[styles.position, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}
        >
          <CompactTextView
            className="max-w-md shrink flex-row items-center gap-2.5 rounded-3xl bg-foreground px-4 py-3"
            style={SHADOWS.floating}
          >
            <Icon icon={toast.isSuccess ? CircleCheck : Info} tone="background" />
            <AppText tone="background" className="shrink font-semibold">
              {toast.message}
            </AppText>
          </CompactTextView>
        </FadeInView>
      )}
    </ToastContext>
  );
}

/** For a brief confirmation that needs no answer. An error belongs in a dialog or a `Notice`. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast was called outside ToastProvider.');
  return showToast;
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexDirection: 'row',
    justifyContent: 'center',
  },
});
