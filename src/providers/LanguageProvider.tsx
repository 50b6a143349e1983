import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {i18n} from '@i18n/i18n';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';

/** Provides a clone of `i18n` that shares its tables and is set to the language in the settings. */
export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const language = useAppSelector(selectLanguage);
  const instance = useMemo(() => i18n.cloneInstance({lng: language}), [language]);
  return <I18nextProvider i18n={instance}>{children}</I18nextProvider>;
}
