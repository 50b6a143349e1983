import type {PreferenceSectionProps} from '@components/settings/preferenceSection';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectChartSymbols, selectSettings, settingsChanged} from '@store/settingsSlice';

export function useSettings(): PreferenceSectionProps {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const chartSymbols = useAppSelector(selectChartSymbols);
  return {settings: {...settings, chartSymbols}, onChange: changes => dispatch(settingsChanged(changes))};
}
