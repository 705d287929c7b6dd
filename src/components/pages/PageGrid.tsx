import type { ReactElement } from 'react';
import { getPageKey, resolvePageChoices } from '@/printing/pageChoices';
import type { SourcePage } from '@/printing/pages';
import type { PageChoice, PrintJob } from '@/printing/printJob';
import { useServices } from '@/services/ServicesContext';
import { TileGrid } from '../common/TileGrid';
import { PageCell } from './PageCell';

interface PageGridProps {
  draft: PrintJob;
  sourcePages: SourcePage[];
  onChange: (pageChoices: PageChoice[]) => void;
}

export function PageGrid({ draft, sourcePages, onChange }: PageGridProps): ReactElement {
  const { haptics } = useServices();
  const resolvedPages = resolvePageChoices(sourcePages, draft.pageChoices);

  /** Replaces the choices at the given indices. */
  function replaceChoices(replacements: Record<number, PageChoice>): void {
    haptics.playEffect('selection');
    onChange(resolvedPages.map(({ choice }, index) => replacements[index] ?? choice));
  }

  return (
    <TileGrid
      items={resolvedPages.map(item => ({
        ...item,
        id: getPageKey(item.page.asset.id, item.page.pageIndex),
      }))}
      renderTile={({ page, choice }, index, tileWidth) => (
        <PageCell
          page={page}
          choice={choice}
          pageNumber={sourcePages.indexOf(page) + 1}
          color={draft.options.color}
          width={tileWidth}
          canMoveEarlier={index > 0}
          canMoveLater={index < resolvedPages.length - 1}
          onChange={changes => replaceChoices({ [index]: { ...choice, ...changes } })}
          onMove={offset =>
            replaceChoices({
              [index]: resolvedPages[index + offset].choice,
              [index + offset]: choice,
            })
          }
        />
      )}
    />
  );
}
