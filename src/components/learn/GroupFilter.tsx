import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '@components/common/Chip';
import {STITCH_PATTERN_GROUPS, type StitchPatternGroup} from '@lessons/stitchPatterns';
import {ChipRow} from './ChipRow';

interface GroupFilterProps {
  value: StitchPatternGroup | null;
  onChange: (group: StitchPatternGroup | null) => void;
}

export function GroupFilter({value, onChange}: GroupFilterProps): ReactElement {
  const {t} = useTranslation('learn');
  return (
    <View className="pb-2">
      <ChipRow>
        {[null, ...STITCH_PATTERN_GROUPS].map(group => (
          <Chip
            key={group ?? 'all'}
            label={t(`groups.${group ?? 'all'}`)}
            isSelected={group === value}
            onPress={() => onChange(group)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
