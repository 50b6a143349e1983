import type {ReactElement} from 'react';
import {SegmentedControl, type SegmentedControlProps} from '../common/SegmentedControl';
import {ControlRow} from './ControlRow';

export function SegmentedRow<Value extends string>({
  description,
  ...controlProps
}: SegmentedControlProps<Value> & {description?: string}): ReactElement {
  return (
    <ControlRow label={controlProps.label} description={description}>
      <SegmentedControl {...controlProps} />
    </ControlRow>
  );
}
