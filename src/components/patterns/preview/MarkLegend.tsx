import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Span} from '@pattern/written/reading';
import {MarkedText} from './MarkedText';
import {StateIcon} from './StateIcon';

const STATES = ['understood', 'remark', 'question', 'notUnderstood'] as const;

/** Explains the marks that `spans` use. */
export function MarkLegend({spans}: {spans: Span[]}): ReactElement {
  const {t} = useTranslation('paste');
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {STATES.filter(state => spans.some(span => span.state === state)).map(state => (
        <View key={state} className="flex-row items-center gap-1.5">
          <StateIcon state={state} size={14} />
          <MarkedText variant="caption" text={t(`states.${state}`)} state={state} />
        </View>
      ))}
    </View>
  );
}
