import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '@components/common/Dialog';
import {IconButton} from '@components/common/IconButton';
import {useScreenVisibility} from '@components/common/useScreenVisibility';
import {useServices} from '@providers/ServicesProvider';
import {COMMANDS_BY_KEY, type HandsFreeCommand} from '@services/handsFree/commands';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {settingsChanged} from '@store/settingsSlice';
import {useSpokenInput} from './useSpokenInput';
import {VoiceProblemDialog} from './VoiceProblemDialog';

interface HandsFreeControlProps {
  /** Pass false while one of the screen's sheets or dialogs is open, so that typing a space counts nothing. */
  isEnabled: boolean;
  onCommand: (command: HandsFreeCommand) => void;
}

const INDICATORS = {
  listening: {icon: Mic, color: 'onTint', className: 'bg-tint200'},
  paused: {icon: Mic, color: 'muted'},
  unavailable: {icon: MicOff, color: 'error'},
} as const;

/** Takes commands from keys, pedals and voice. It draws a header button only while voice commands are on. */
export function HandsFreeControl({isEnabled, onCommand}: HandsFreeControlProps): ReactElement {
  const {t} = useTranslation('handsFree');
  const dispatch = useAppDispatch();
  const {KeyListener} = useServices();
  const isVoiceEnabled = useAppSelector(state => state.settings.spokenInputEnabled);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isActive = useScreenVisibility() && isEnabled && !isDialogOpen;
  const {isListening, problem, retryListening} = useSpokenInput(isActive && isVoiceEnabled, onCommand);
  const status = problem ? 'unavailable' : isListening ? 'listening' : 'paused';
  const closeDialog = (): void => setIsDialogOpen(false);

  function handleKeyPress(key: string): void {
    const command = COMMANDS_BY_KEY[key];
    if (command) onCommand(command);
  }

  function disableVoice(): void {
    dispatch(settingsChanged({spokenInputEnabled: false}));
    closeDialog();
  }

  return (
    <>
      {isActive && <KeyListener onKeyPress={handleKeyPress} />}
      {isVoiceEnabled && (
        <IconButton
          {...INDICATORS[status]}
          label={t(`status.${status}`)}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && problem && (
        <VoiceProblemDialog problem={problem} onRetry={() => void retryListening()} onClose={closeDialog} />
      )}
      <Dialog
        isVisible={isDialogOpen && !problem}
        title={t('voice')}
        message={t('phraseHint')}
        buttons={[
          {label: t('turnOff'), tone: 'secondary', onPress: disableVoice},
          {label: t('keepListening'), tone: 'primary', onPress: closeDialog},
        ]}
        onClose={closeDialog}
      />
    </>
  );
}
