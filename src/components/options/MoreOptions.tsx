import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OFFICE_PAPERS } from '@/printing/paper';
import type { PrintOptions } from '@/printing/printOptions';
import { PAPER_NAMES } from '@/services/PrintDialog';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getSidesLabel, PAPER_LABELS, SCALE_LABELS } from './optionLabels';
import { SegmentedRow, toSegments } from './SegmentedRow';

const OTHER_PAPERS = PAPER_NAMES.filter(paper => !OFFICE_PAPERS.includes(paper));
const SIDES_SEGMENTS = [false, true].map(value => ({ value, label: getSidesLabel(value) }));

interface MoreOptionsProps {
  options: PrintOptions;
  onChange: (changes: Partial<PrintOptions>) => void;
  /** False for a note, which is set to fit its paper. */
  canScale: boolean;
}

export function MoreOptions({ options, onChange, canScale }: MoreOptionsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const sidesLabel = getSidesLabel(options.duplex);
  const summary = canScale ? `${SCALE_LABELS[options.scale]} · ${sidesLabel}` : sidesLabel;
  return (
    <View>
      <Touchable
        aria-label={`More options, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText className="font-medium">More options</AppText>
          <AppText variant="footnote" tone="muted">
            {summary}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={18} />
      </Touchable>
      {isExpanded && (
        <View>
          {canScale && (
            <SegmentedRow
              label="Scale"
              segments={toSegments(SCALE_LABELS)}
              value={options.scale}
              onChange={scale => onChange({ scale })}
            />
          )}
          <SegmentedRow
            label="Sides"
            segments={SIDES_SEGMENTS}
            value={options.duplex}
            onChange={duplex => onChange({ duplex })}
          />
          <AppText className="pb-1 pt-3 font-medium">Other paper</AppText>
          <View
            role="radiogroup"
            aria-label="Other paper"
            className="flex-row flex-wrap gap-x-2 pb-1"
          >
            {OTHER_PAPERS.map(paper => (
              <Chip
                key={paper}
                label={PAPER_LABELS[paper]}
                isSelected={paper === options.paper}
                onPress={() => onChange({ paper })}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
