import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Illustration} from '@components/common/illustrations/Illustration';
import {PillButton} from '@components/common/PillButton';
import {ScrollContent} from '@components/common/ScrollContent';

/** Replaces a scene that failed. `children` are the written instructions. */
export function SceneFallback({onRetry, children}: PropsWithChildren<{onRetry: () => void}>): ReactElement {
  const {t} = useTranslation(['player', 'common']);
  return (
    <ScrollContent>
      <View className="items-center gap-1">
        <Illustration name="needles" size={112} />
        <AppText role="alert" variant="title" weight="bold" className="text-center">
          {t('fallback.title')}
        </AppText>
        <AppText color="muted" className="text-center">
          {t('fallback.message')}
        </AppText>
        <PillButton label={t('common:retry')} tone="secondary" onPress={onRetry} className="mt-2" />
      </View>
      {children}
    </ScrollContent>
  );
}
