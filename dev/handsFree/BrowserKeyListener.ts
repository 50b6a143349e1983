import {useEffect} from 'react';
import {COMMANDS_BY_KEY} from '@services/handsFree/commands';
import type {KeyListenerProps} from '@services/handsFree/KeyListener';

export function BrowserKeyListener({onKeyPress}: KeyListenerProps): null {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (!COMMANDS_BY_KEY[event.code]) return;
      // On a phone the listener holds the input focus, so a key never also presses the focused button.
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onKeyPress(event.code);
    }
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [onKeyPress]);
  return null;
}
