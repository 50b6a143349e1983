import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {YARN_LOOKS, type YarnLook} from '@constants/looks';
import {SwatchPicker, type LookPickerProps} from './SwatchPicker';

export function YarnLookPicker(props: LookPickerProps<YarnLook>): ReactElement {
  const {t} = useTranslation('looks');
  return <SwatchPicker {...props} label={t('yarn')} looks={YARN_LOOKS} />;
}
