import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {buildPrintableHtml, getPdfFileName} from '@chart/printableHtml';
import {useToast} from '@components/common/ToastProvider';
import {useServices} from '@providers/ServicesProvider';
import type {Pattern} from '@storage/patternsCollection';
import {useAppStore} from '@store/hooks';
import {getDisplayGrid} from '@store/patternGrids';
import {getPatternModel} from '@store/patternsSlice';
import {selectChartSymbols} from '@store/settingsSlice';

export function useSharePattern(): (pattern: Pattern) => Promise<void> {
  const {t} = useTranslation('patterns');
  const {fileSharing} = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const isSharingRef = useRef(false);

  return async pattern => {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    const state = store.getState();
    const {language, groupRepeats: shouldGroupRepeats} = state.settings;
    const options = {language, shouldGroupRepeats, symbolSet: selectChartSymbols(state)};
    try {
      const model = getPatternModel(pattern);
      const grids = model.parts.map((_, partIndex) => getDisplayGrid(pattern, partIndex));
      await fileSharing.sharePdfFile(
        getPdfFileName(pattern.name),
        buildPrintableHtml({name: pattern.name, model, grids}, options),
      );
    } catch {
      showToast(t('shareFailed'), 'error');
    }
    isSharingRef.current = false;
  };
}
