import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {IconButton} from '@components/common/IconButton';
import {ListCard} from '@components/common/ListCard';
import {SwipeToDelete} from '@components/common/SwipeToDelete';
import {formatTimeOrDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {Pattern} from '@storage/patternsCollection';
import {formatPatternCaption} from './patternCaption';
import {PatternThumbnail} from './PatternThumbnail';
import {usePatternWarning} from './usePatternWarning';

interface PatternCardProps {
  pattern: Pattern;
  onOpen: (pattern: Pattern) => void;
  onOpenMenu: (pattern: Pattern) => void;
  onDelete: (pattern: Pattern) => void;
}

export function PatternCard({pattern, onOpen, onOpenMenu, onDelete}: PatternCardProps): ReactElement {
  const {t} = useTranslation(['patterns', 'common']);
  const {language} = useTheme();
  const warning = usePatternWarning(pattern);
  return (
    <SwipeToDelete onDelete={() => onDelete(pattern)}>
      <ListCard
        testID="pattern-card"
        title={pattern.name}
        caption={formatPatternCaption(pattern, language)}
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
        {warning !== null && (
          <View className="mt-1 self-start rounded-full bg-errorSurface px-2.5 py-0.5">
            <AppText variant="caption" weight="semibold" color="error">
              {warning}
            </AppText>
          </View>
        )}
      </ListCard>
    </SwipeToDelete>
  );
}
