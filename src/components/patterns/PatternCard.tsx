import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {validateChart} from '@chart/validation';
import {AppText} from '@components/common/AppText';
import {IconButton} from '@components/common/IconButton';
import {ListCard} from '@components/common/ListCard';
import {SwipeToDelete} from '@components/common/SwipeToDelete';
import {formatTimeOrDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {Pattern} from '@storage/patternsCollection';
import {getPatternGrid} from '@store/patternsSlice';
import {PatternThumbnail} from './PatternThumbnail';

interface PatternCardProps {
  pattern: Pattern;
  onOpen: (pattern: Pattern) => void;
  onOpenMenu: (pattern: Pattern) => void;
  onDelete: (pattern: Pattern) => void;
}

export function PatternCard({pattern, onOpen, onOpenMenu, onDelete}: PatternCardProps): ReactElement {
  const {t} = useTranslation(['patterns', 'chart', 'common']);
  const {language} = useTheme();
  const grid = getPatternGrid(pattern);
  const errorCount = useMemo(() => validateChart(grid).errors.length, [grid]);
  return (
    <SwipeToDelete onDelete={() => onDelete(pattern)}>
      <ListCard
        testID="pattern-card"
        title={pattern.name}
        caption={t('chart:size', {width: grid.width, height: grid.height})}
        leading={<PatternThumbnail pattern={pattern} size={76} />}
        trailing={
          <IconButton
            icon={EllipsisVertical}
            color="muted"
            label={t('common:optionsFor', {name: pattern.name})}
            onPress={() => onOpenMenu(pattern)}
          />
        }
        onPress={() => onOpen(pattern)}>
        <AppText variant="caption" color="muted">
          {t('edited', {date: formatTimeOrDate(pattern.updatedAt, language)})}
        </AppText>
        {errorCount > 0 && (
          <View className="mt-1 self-start rounded-full bg-errorSurface px-2.5 py-0.5">
            <AppText variant="caption" weight="semibold" color="error">
              {t('errorCount', {count: errorCount})}
            </AppText>
          </View>
        )}
      </ListCard>
    </SwipeToDelete>
  );
}
