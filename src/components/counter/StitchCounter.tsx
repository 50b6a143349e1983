import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';
import {IconButton} from '@components/common/IconButton';

interface StitchCounterProps {
  stitchCount: number;
  onAdd: (delta: number) => void;
  onRequestCount: () => void;
}

export function StitchCounter({stitchCount, onAdd, onRequestCount}: StitchCounterProps): ReactElement {
  const {t} = useTranslation('projects');
  return (
    <Card className="min-h-14 flex-1 flex-row p-0">
      <IconButton
        icon={Minus}
        color="accent"
        label={t('stitches.decrement')}
        onPress={() => onAdd(-1)}
        className="grow rounded-none"
      />
      <Pressable
        role="button"
        onPress={onRequestCount}
        className="min-w-14 grow items-center justify-center py-1 active:opacity-50">
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          {t('stitches.label')}
        </AppText>
        <AppText variant="heading" isTabular maxFontSizeMultiplier={1.2}>
          {stitchCount}
        </AppText>
      </Pressable>
      <IconButton
        icon={Plus}
        color="onTint"
        label={t('stitches.increment')}
        onPress={() => onAdd(1)}
        className="grow rounded-none bg-tint200"
      />
    </Card>
  );
}
