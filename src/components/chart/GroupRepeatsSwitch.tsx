import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '@components/common/RowGroup';
import {SwitchRow} from '@components/common/SwitchRow';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {settingsChanged} from '@store/settingsSlice';

export function GroupRepeatsSwitch(): ReactElement {
  const {t} = useTranslation('patterns');
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.settings.groupRepeats);
  return (
    <RowGroup>
      <SwitchRow
        label={t('groupRepeats')}
        value={value}
        onChange={groupRepeats => dispatch(settingsChanged({groupRepeats}))}
      />
    </RowGroup>
  );
}
