import type { ReactElement } from 'react';
import type { PrintRequest, PrintResult } from '@/services/PrintDialog';
import { PdfPages, type PdfPreview } from './PdfPages';
import { Sheet } from './Sheet';

interface PrintSheetProps {
  request: PrintRequest;
  preview: PdfPreview;
  onClose: (result: PrintResult) => void;
}

const PRINTER_ERROR_MESSAGE = 'The printer is offline.';

export function PrintSheet({ request, preview, onClose }: PrintSheetProps): ReactElement {
  const complete = (): void => onClose({ status: 'completed' });
  const cancel = (): void => onClose({ status: 'cancelled' });
  const details = {
    Job: request.jobName,
    Pages: preview.pageCount,
    Paper: `${request.paper.name}, ${request.orientation}`,
    Colour: request.color === 'color' ? 'Colour' : 'Black and white',
    Sides: request.isDuplex ? 'Two-sided' : 'One-sided',
  };

  const actions = (
    <>
      <button onClick={() => onClose({ status: 'failed', message: PRINTER_ERROR_MESSAGE })}>
        Printer error
      </button>
      <a
        href={preview.uri}
        download={`${request.jobName.replace(/\.pdf$/i, '')}.pdf`}
        onClick={complete}
      >
        Save
      </a>
      <button onClick={cancel}>Cancel</button>
      <button className="primary" onClick={complete}>
        Print
      </button>
    </>
  );

  return (
    <Sheet title="Print dialog" actions={actions} onCancel={cancel}>
      <PdfPages preview={preview} />
      <dl data-request={JSON.stringify(request)}>
        {Object.entries(details).map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </Sheet>
  );
}
