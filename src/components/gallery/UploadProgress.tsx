import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../common/AppText';
import {PillButton} from '../common/PillButton';
import {PINNED_FONT_SCALE} from './FormMessage';

export function UploadProgress({fraction, onCancel}: {fraction: number; onCancel: () => void}): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const percent = Math.floor(100 * fraction);
  const label = percent < 100 ? t('post.sending', {percent}) : t('post.waiting');
  return (
    <View className="flex-row items-center gap-4 pl-1">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="flex-1 gap-1.5">
        <AppText variant="label" color="muted" isTabular maxFontSizeMultiplier={PINNED_FONT_SCALE}>
          {label}
        </AppText>
        <View className="h-2 overflow-hidden rounded-full bg-tint100">
          <View className="h-2 rounded-full bg-primary" style={{width: `${percent}%`}} />
        </View>
      </View>
      <PillButton
        label={t('common:cancel')}
        aria-label={t('post.cancel')}
        tone="soft"
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        className="min-h-11 px-4 py-2"
        onPress={onCancel}
      />
    </View>
  );
}
