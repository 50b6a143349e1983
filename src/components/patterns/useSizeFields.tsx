import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_CHART_HEIGHT, MAX_CHART_WIDTH, MIN_CHART_HEIGHT, MIN_CHART_WIDTH} from '@chart/limits';
import type {ChartSize} from '@chart/types';
import {FieldRow} from '@components/common/FieldRow';
import {TextField} from '@components/common/TextField';
import {useCountField} from '@components/common/useField';

const WIDTH_RULE = {min: MIN_CHART_WIDTH, max: MAX_CHART_WIDTH};
const HEIGHT_RULE = {min: MIN_CHART_HEIGHT, max: MAX_CHART_HEIGHT};

/** `validateSize` shows the fields' errors and returns undefined when either is invalid. */
export function useSizeFields(initialSize: ChartSize): {
  sizeFields: ReactElement;
  validateSize: () => ChartSize | undefined;
} {
  const {t} = useTranslation('patterns');
  const widthField = useCountField(initialSize.width, WIDTH_RULE);
  const heightField = useCountField(initialSize.height, HEIGHT_RULE);
  return {
    sizeFields: (
      <FieldRow>
        <TextField {...widthField.props} label={t('width')} hint={t('range', WIDTH_RULE)} />
        <TextField {...heightField.props} label={t('height')} hint={t('range', HEIGHT_RULE)} />
      </FieldRow>
    ),
    validateSize() {
      const width = widthField.validate();
      const height = heightField.validate();
      return width && height ? {width, height} : undefined;
    },
  };
}
