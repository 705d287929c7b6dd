import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fitSize } from '@/core/fitSize';
import type { Capture } from '@/hooks/scans/useCapture';
import type { ScanSession } from '@/hooks/scans/useScanSession';
import { ID_CARD_SIZE } from '@/scanning/idCard';
import { createPageLimitError } from '@/scanning/scanDoc';
import { AppText } from '../common/AppText';
import { CompactTextView } from '../common/CompactTextView';
import { MeasuredView } from '../common/MeasuredView';
import { Notice } from '../common/Notice';

const PORTRAIT_PHOTO_SHAPE = { width: 3, height: 4 };
/** The share of the photo's width that the card frame spans. Most cameras cannot focus any closer. */
const CARD_FRAME_SHARE = 0.8;

function getAdvice({ kind, pageIndex, remainingPageCount, isBatch }: ScanSession): string {
  if (remainingPageCount <= 0) return createPageLimitError(kind).message;
  if (kind === 'idCard') {
    return pageIndex === 0 ? 'Fit the front of the card in the frame' : 'Now turn the card over';
  }
  return isBatch ? 'Scan every page, then tap Done' : 'Fit the whole page in view';
}

interface CaptureGuideProps {
  session: ScanSession;
  capture: Capture;
}

/** What is drawn over the live view: the card frame, and advice or the last capture's error. */
export function CaptureGuide({ session, capture }: CaptureGuideProps): ReactElement {
  return (
    <CompactTextView
      className={`flex-1 justify-end px-4 pb-6 ${capture.isCapturing ? 'bg-black/40' : 'bg-transparent'}`}
    >
      {session.kind === 'idCard' && <CardFrame />}
      {capture.error ? (
        <View className="w-full max-w-md self-center">
          <Notice
            tone="error"
            message={[capture.error.message, capture.error.hint].filter(Boolean).join('. ')}
          />
        </View>
      ) : (
        <View className="self-center rounded-2xl bg-black/70 px-3.5 py-1.5">
          <AppText variant="footnote" tone="white" className="text-center font-semibold">
            {capture.isCapturing ? 'Saving…' : getAdvice(session)}
          </AppText>
        </View>
      )}
    </CompactTextView>
  );
}

function CardFrame(): ReactElement {
  return (
    <View className="absolute inset-0">
      <MeasuredView>
        {bounds => {
          const side = fitSize(PORTRAIT_PHOTO_SHAPE, bounds).width * CARD_FRAME_SHARE;
          const size = fitSize(ID_CARD_SIZE, { width: side, height: side });
          return <View className="m-auto rounded-xl border-2 border-white" style={size} />;
        }}
      </MeasuredView>
    </View>
  );
}
