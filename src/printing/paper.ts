import { convertMmToPt } from '@/core/geometry';
import type { Paper, PaperName } from '@/services/PrintDialog';

export const PAPERS: Record<PaperName, Paper> = {
  A4: {
    name: 'A4',
    widthPt: convertMmToPt(210),
    heightPt: convertMmToPt(297),
    isPhotoPaper: false,
  },
  Letter: { name: 'Letter', widthPt: 612, heightPt: 792, isPhotoPaper: false },
  A5: {
    name: 'A5',
    widthPt: convertMmToPt(148),
    heightPt: convertMmToPt(210),
    isPhotoPaper: false,
  },
  Legal: { name: 'Legal', widthPt: 612, heightPt: 1008, isPhotoPaper: false },
  '4x6': { name: '4x6', widthPt: 288, heightPt: 432, isPhotoPaper: true },
  '5x7': { name: '5x7', widthPt: 360, heightPt: 504, isPhotoPaper: true },
};

export const OFFICE_PAPERS: PaperName[] = ['A4', 'Letter'];
