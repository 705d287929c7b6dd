import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OFFICE_PAPERS } from '@/printing/paper';
import type { PrintOptions } from '@/printing/printOptions';
import { CopiesStepper } from './CopiesStepper';
import { MoreOptions } from './MoreOptions';
import { COLOR_LABELS, ORIENTATION_LABELS, PAPER_LABELS, TEXT_SIZE_LABELS } from './optionLabels';
import { OptionRow } from './OptionRow';
import { SegmentedRow, toSegments } from './SegmentedRow';

const PER_SHEET_SEGMENTS = ([1, 2, 4] as const).map(value => ({ value, label: String(value) }));

interface PrintOptionsPanelProps {
  options: PrintOptions;
  onChange: (changes: Partial<PrintOptions>) => void;
  /** Shows the text size, which applies to notes only. */
  hasText: boolean;
  /** Shows the scale, which applies to everything but notes. */
  canScale: boolean;
}

/** Every print option, for Print Preview and for the defaults in Settings. */
export function PrintOptionsPanel({
  options,
  onChange,
  hasText,
  canScale,
}: PrintOptionsPanelProps): ReactElement {
  // A size chosen under More options joins the two usual ones.
  const visiblePapers = [...new Set([...OFFICE_PAPERS, options.paper])];
  return (
    <View>
      <OptionRow label="Copies">
        <CopiesStepper copies={options.copies} onChange={copies => onChange({ copies })} />
      </OptionRow>
      <SegmentedRow
        label="Colour"
        segments={toSegments(COLOR_LABELS)}
        value={options.color}
        onChange={color => onChange({ color })}
      />
      <SegmentedRow
        label="Orientation"
        segments={toSegments(ORIENTATION_LABELS)}
        value={options.orientation}
        onChange={orientation => onChange({ orientation })}
      />
      <SegmentedRow
        label="Pages per sheet"
        segments={PER_SHEET_SEGMENTS}
        value={options.perSheet}
        onChange={perSheet => onChange({ perSheet })}
      />
      <SegmentedRow
        label="Paper"
        segments={visiblePapers.map(value => ({ value, label: PAPER_LABELS[value] }))}
        value={options.paper}
        onChange={paper => onChange({ paper })}
      />
      {hasText && (
        <SegmentedRow
          label="Note text size"
          segments={toSegments(TEXT_SIZE_LABELS)}
          value={options.textSize}
          onChange={textSize => onChange({ textSize })}
        />
      )}
      <MoreOptions options={options} onChange={onChange} canScale={canScale} />
    </View>
  );
}
