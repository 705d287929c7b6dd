import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo } from 'react';
import { ActionSheet, type ActionSheetOptions } from '@/components/overlay/ActionSheet';
import { MessageDialog, type MessageDialogOptions } from '@/components/overlay/MessageDialog';
import { useOpenOverlay } from '@/components/overlay/OverlayProvider';
import { PromptDialog, type PromptDialogOptions } from '@/components/overlay/PromptDialog';
import { toUserError } from '@/core/errors';
import { TaskCancelledError } from '@/core/task';
import { useServices } from '@/services/ServicesContext';

export interface Dialogs {
  showMessage: (
    options: Omit<MessageDialogOptions, 'confirmLabel' | 'cancelLabel'>,
  ) => Promise<void>;
  confirmAction: (options: MessageDialogOptions) => Promise<boolean>;
  chooseAction: <Value>(options: ActionSheetOptions<Value>) => Promise<Value | undefined>;
  promptText: (options: PromptDialogOptions) => Promise<string | undefined>;
  /** Starts `action` and shows its error, if any. A cancelled task is not an error. */
  runAction: (fallbackMessage: string, action: () => Promise<unknown>) => void;
}

export function useDialogs(): Dialogs {
  const openOverlay = useOpenOverlay();
  const { haptics } = useServices();

  return useMemo(() => {
    const showMessage: Dialogs['showMessage'] = async options => {
      await openOverlay<boolean>(close => (
        <MessageDialog confirmLabel="OK" {...options} onClose={close} />
      ));
    };
    return {
      showMessage,
      confirmAction: options =>
        openOverlay(close => <MessageDialog cancelLabel="Cancel" {...options} onClose={close} />),
      chooseAction: <Value,>(options: ActionSheetOptions<Value>) =>
        openOverlay<Value | undefined>(close => <ActionSheet {...options} onClose={close} />),
      promptText: options => openOverlay(close => <PromptDialog {...options} onClose={close} />),
      runAction: (fallbackMessage, action) => {
        action().catch(async (error: unknown) => {
          if (error instanceof TaskCancelledError) return;
          const { message, hint } = toUserError(error, fallbackMessage);
          haptics.playEffect('error');
          await showMessage({ icon: CircleAlert, tone: 'error', title: message, message: hint });
        });
      },
    };
  }, [openOverlay, haptics]);
}
