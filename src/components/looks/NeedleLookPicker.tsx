import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NEEDLE_LOOKS, type NeedleLook} from '@constants/looks';
import {SwatchPicker, type LookPickerProps} from './SwatchPicker';

export function NeedleLookPicker(props: LookPickerProps<NeedleLook>): ReactElement {
  const {t} = useTranslation('looks');
  return <SwatchPicker {...props} label={t('needle')} looks={NEEDLE_LOOKS} />;
}
