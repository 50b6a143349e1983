import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import {Dialog} from '@components/common/Dialog';
import type {PillButtonProps} from '@components/common/PillButton';
import type {VoiceProblem} from '@services/handsFree/VoiceRecognizer';

interface VoiceProblemDialogProps {
  problem: VoiceProblem;
  onRetry: () => void;
  onClose: () => void;
}

export function VoiceProblemDialog({problem, onRetry, onClose}: VoiceProblemDialogProps): ReactElement {
  const {t} = useTranslation('handsFree');
  const messageKey =
    problem === 'languageMissing' && Platform.OS === 'ios' ? 'languageMissingOnIos' : problem;

  function createAction(label: string, runAction: () => void): PillButtonProps {
    return {
      label,
      tone: 'primary',
      onPress() {
        onClose();
        runAction();
      },
    };
  }

  const actions: Record<VoiceProblem, PillButtonProps[]> = {
    permissionDenied: [createAction(t('openSettings'), () => void Linking.openSettings())],
    languageMissing: [createAction(t('retry'), onRetry)],
    failed: [createAction(t('retry'), onRetry)],
    unsupported: [],
  };

  return (
    <Dialog
      isVisible
      title={t(`problemTitles.${problem}`)}
      message={t(`problems.${messageKey}`)}
      buttons={[{label: t('close'), tone: 'secondary', onPress: onClose}, ...actions[problem]]}
      onClose={onClose}
    />
  );
}
