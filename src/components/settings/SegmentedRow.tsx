import type {ReactElement} from 'react';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {SegmentedControl, type SegmentedControlProps} from '../common/SegmentedControl';
import {ControlRow} from './ControlRow';

export function SegmentedRow<Value extends string>({
  description,
  ...controlProps
}: SegmentedControlProps<Value> & {description?: string}): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ControlRow label={controlProps.label} description={description}>
      <SegmentedControl {...controlProps} className={hasLargeText ? 'flex-col' : undefined} />
    </ControlRow>
  );
}
