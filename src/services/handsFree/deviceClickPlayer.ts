import {createAudioPlayer, setAudioModeAsync, type AudioPlayer} from 'expo-audio';
import type {ClickPlayer} from './ClickPlayer';

export function createDeviceClickPlayer(): ClickPlayer {
  // By default each sound pauses the user's music. Setting the mode later would end voice recognition on iOS.
  void setAudioModeAsync({interruptionMode: 'mixWithOthers', playsInSilentMode: true});
  let player: AudioPlayer | undefined;
  return {
    playClick() {
      // On iOS the recognizer records through the same audio session, so it must stay active.
      player ??= createAudioPlayer(require('@assets/sounds/click.wav'), {keepAudioSessionActive: true});
      void player.seekTo(0).then(() => player?.play());
    },
  };
}
