import type {ComponentType} from 'react';

export interface KeyListenerProps {
  /** `key` is a `KeyboardEvent.code` value. A held key is reported once. */
  onKeyPress: (key: string) => void;
}

/** Reports hardware keys while it is mounted. It is a component because expo-key-event exports only hooks. */
export type KeyListener = ComponentType<KeyListenerProps>;
