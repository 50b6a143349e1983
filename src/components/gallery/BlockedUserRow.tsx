import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {Block} from '@storage/blocksCollection';
import {AppText} from '../common/AppText';
import {PillButton} from '../common/PillButton';
import {Avatar} from './Avatar';

export function BlockedUserRow({block, onUnblock}: {block: Block; onUnblock: () => void}): ReactElement {
  const {t} = useTranslation('gallery');
  const {language} = useTheme();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3 px-4 py-3">
      <Avatar nickname={block.nickname} />
      <View accessible className="min-w-32 flex-1">
        <AppText weight="semibold" isUserText>
          {block.nickname}
        </AppText>
        <AppText variant="caption" color="muted" isUserText>
          {t('blocked.since', {date: formatDate(block.createdAt, language)})}
        </AppText>
      </View>
      <PillButton
        label={t('blocked.unblock')}
        aria-label={t('blocked.unblockLabel', {nickname: block.nickname})}
        tone="soft"
        className="min-h-11 px-4 py-2"
        onPress={onUnblock}
      />
    </View>
  );
}
