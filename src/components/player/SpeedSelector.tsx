import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '@components/common/SegmentedControl';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {PLAYBACK_SPEEDS, speedChanged} from '@store/playerSlice';
import {selectLanguage} from '@store/settingsSlice';

export const SpeedSelector = memo(function SpeedSelector(): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const speed = useAppSelector(({player}) => player.speed);
  return (
    <SegmentedControl
      label={t('speed')}
      options={PLAYBACK_SPEEDS.map(value => ({value, label: `${value.toLocaleString(language)}×`}))}
      value={speed}
      onChange={value => dispatch(speedChanged(value))}
      className="w-full max-w-sm self-center"
    />
  );
});
