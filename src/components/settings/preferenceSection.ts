import type {ChartSymbolSet} from '@constants/appearance';
import type {Preferences} from '@store/settingsSlice';

export interface PreferenceSectionProps {
  settings: Preferences & {chartSymbols: ChartSymbolSet};
  onChange: (changes: Partial<Preferences>) => void;
}
