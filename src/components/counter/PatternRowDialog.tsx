import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {getPartRows} from '@chart/part/partRows';
import {Dialog} from '@components/common/Dialog';
import {ListRow} from '@components/common/ListRow';
import {useScrollToItem} from '@components/patterns/written/useScrollToItem';
import type {WorkedRow} from '@pattern/workedRows';
import {useTheme} from '@providers/ThemeProvider';
import type {PatternPosition} from '@store/projects/position';
import {suggestRowIndex} from '@store/projects/relocation';
import {formatPatternRowLabel, formatRowWords} from '@store/projects/rowWords';

interface PatternRowDialogProps {
  inPattern: PatternPosition;
  /** Receives an index into `getPartRows`. */
  onSelect: (rowIndex: number) => void;
  onClose: () => void;
}

/** Asks on which row of the pattern to continue. */
export function PatternRowDialog({inPattern, onSelect, onClose}: PatternRowDialogProps): ReactElement {
  const {t} = useTranslation(['projects', 'common', 'chart']);
  const {language} = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(() => suggestRowIndex(inPattern));
  const {model, patternPart} = inPattern;
  const {listProps, scrollToItem} = useScrollToItem<WorkedRow>();

  function submitRow(): void {
    onSelect(selectedIndex);
    onClose();
  }

  function renderRow({item: row, index}: {item: WorkedRow; index: number}): ReactElement {
    const labels = [
      patternPart.sections[row.sectionIndex].name,
      formatPatternRowLabel({model, patternPart, row}, language) ||
        t(`chart:labels.${row.isCircular ? 'round' : 'row'}.next`, {count: 1}),
      row.passIndex > 0 && t('status.pass', {repeat: row.passIndex + 1}),
    ];
    return (
      <ListRow
        isUserText
        isUserDescription
        label={labels.filter(Boolean).join(' · ')}
        description={formatRowWords({model, patternPart, row}, language)}
        isSelected={index === selectedIndex}
        onPress={() => setSelectedIndex(index)}
        className="px-6"
      />
    );
  }

  return (
    <Dialog
      isVisible
      title={t('lost.choose')}
      buttons={[
        {label: t('common:cancel'), tone: 'secondary', onPress: onClose},
        {label: t('lost.continue'), disabled: selectedIndex < 0, onPress: submitRow},
      ]}
      renderList={header => (
        <FlatList
          {...listProps}
          onLayout={() => scrollToItem(selectedIndex)}
          data={getPartRows(patternPart)}
          ListHeaderComponent={<View className="px-6 pb-2 pt-6">{header}</View>}
          renderItem={renderRow}
        />
      )}
      onClose={onClose}
    />
  );
}
