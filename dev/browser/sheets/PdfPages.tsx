import type { ReactElement } from 'react';

export interface PdfPreview {
  uri: string;
  pageCount: number;
  /** The first few pages. */
  pages: OffscreenCanvas[];
}

export function PdfPages({ preview }: { preview: PdfPreview }): ReactElement {
  const omittedCount = preview.pageCount - preview.pages.length;
  return (
    <div className="pdf-pages">
      {preview.pages.map((page, index) => (
        <canvas
          key={index}
          ref={canvas => canvas?.getContext('2d')?.drawImage(page, 0, 0)}
          width={page.width}
          height={page.height}
        />
      ))}
      {omittedCount > 0 && <span>and {omittedCount} more</span>}
    </div>
  );
}
