import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import type { Allowance } from '@/billing/allowance';
import { formatCount } from '@/core/text';
import { useAllowance } from '@/hooks/useAllowance';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePrintDraft } from '@/hooks/usePrintDraft';
import type { PrintJob } from '@/printing/printJob';
import type { SheetLayout } from '@/printing/sheetLayout';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';

function describeAllowance({ isPremium, remainingCount, dailyLimit }: Allowance): string {
  if (isPremium) return 'Unlimited prints with Premium';
  if (remainingCount === 0) return 'No free prints left today';
  if (remainingCount === 1) return 'Uses today’s last free print';
  return `Uses 1 of today’s ${dailyLimit} free prints`;
}

interface PrintBarProps {
  draft: PrintJob;
  /** Undefined while the pages load. */
  layout: SheetLayout | undefined;
}

export function PrintBar({ draft, layout }: PrintBarProps): ReactElement {
  const allowance = useAllowance();
  const printDraft = usePrintDraft(draft.id);
  const sheets = layout?.sheetCount ? formatCount(layout.sheetCount, 'sheet') : undefined;
  const { copies } = draft.options;
  useAnnouncement(sheets);

  return (
    <BottomBar>
      <Button
        icon={Printer}
        label={sheets ? `Print ${sheets}` : 'Print'}
        isDisabled={!sheets}
        isBusy={draft.status !== 'draft'}
        onPress={() => layout && printDraft(layout)}
      />
      <AppText variant="footnote" tone="muted" className="text-center">
        {describeAllowance(allowance)}
        {copies > 1 && '\nCopies are included. Leave the dialog at 1.'}
      </AppText>
    </BottomBar>
  );
}
