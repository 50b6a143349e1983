import {getRandomValues, randomUUID} from 'expo-crypto';
import {getLocales} from 'expo-localization';
import {createMMKV, type Configuration} from 'react-native-mmkv';
import {matchLanguage} from '@i18n/matchLanguage';
import type {KeyValueStorage} from '@storage/TransactionalStorage';
import {createAppStore, type AppStore} from './store';

const INSTALL_SECRET_BYTE_COUNT = 32;
// By default, MMKV discards the whole file when its checksum or length is wrong.
const MMKV_CONFIGURATION: Configuration = {id: 'mmkv.default', recoveryStrategy: 'recover-on-error'};

/** Opens the store with the device's language and new random credentials as first-launch defaults. */
export function openDeviceStore(storage: KeyValueStorage = createMMKV(MMKV_CONFIGURATION)): AppStore {
  const secretBytes = getRandomValues(new Uint8Array(INSTALL_SECRET_BYTE_COUNT));
  return createAppStore(storage, {
    language: matchLanguage(getLocales().map(locale => locale.languageTag)),
    installId: randomUUID(),
    installSecret: Array.from(secretBytes, byte => byte.toString(16).padStart(2, '0')).join(''),
  });
}
