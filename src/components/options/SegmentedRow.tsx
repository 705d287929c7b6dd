import type { ComponentProps, ReactElement } from 'react';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';
import { OptionRow } from './OptionRow';

export function toSegments<Value extends string>(labels: Record<Value, string>): Segment<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}

export function SegmentedRow<Value>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <OptionRow label={props.label}>
      <SegmentedControl {...props} />
    </OptionRow>
  );
}
