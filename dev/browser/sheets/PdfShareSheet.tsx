import type { ReactElement } from 'react';
import { PdfPages, type PdfPreview } from './PdfPages';
import { Sheet } from './Sheet';

interface PdfShareSheetProps {
  fileName: string;
  preview: PdfPreview;
  onClose: () => void;
}

export function PdfShareSheet({ fileName, preview, onClose }: PdfShareSheetProps): ReactElement {
  const actions = (
    <>
      <button onClick={() => onClose()}>Close</button>
      <a className="primary" href={preview.uri} download={fileName} onClick={() => onClose()}>
        Download
      </a>
    </>
  );

  return (
    <Sheet title="Share sheet" actions={actions} onCancel={onClose}>
      <PdfPages preview={preview} />
      <p>{fileName}</p>
    </Sheet>
  );
}
