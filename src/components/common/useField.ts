import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {parseCount, parseText, type CountRule} from './parseField';

interface Field<Value> {
  /** undefined while the text is invalid. */
  value: Value | undefined;
  /** Returns `value`, and shows the error from now on. */
  validate(): Value | undefined;
  /** Props for a TextField. */
  props: TextInputProps & {value: string; error: string | null; lengthLimit?: number};
}

export function useTextField(initialText: string, maxLength: number, isOptional = false): Field<string> {
  const {t} = useTranslation();
  const field = useField(
    initialText,
    text => parseText(text, maxLength, isOptional),
    t('field.textError', {max: maxLength}),
  );
  return {...field, props: {...field.props, lengthLimit: maxLength}};
}

export function useCountField(initialCount: number | null, rule: CountRule): Field<number | null> {
  const {t} = useTranslation();
  const errorMessage = t('field.numberError', {min: rule.min, max: rule.max});
  const field = useField(String(initialCount ?? ''), text => parseCount(text, rule), errorMessage);
  const placeholder = rule.isOptional ? t('field.optional') : undefined;
  // The number pad of iOS has no return key unless `returnKeyType` adds a toolbar with one.
  return {
    ...field,
    props: {
      ...field.props,
      placeholder,
      inputMode: 'numeric',
      returnKeyType: 'done',
      inputAccessoryViewButtonLabel: t('ok'),
      selectTextOnFocus: true,
    },
  };
}

export function useField<Value>(
  initialText: string,
  parse: (text: string) => Value | undefined,
  errorMessage: string,
): Field<Value> {
  const [text, setText] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const value = parse(text);
  return {
    value,
    validate() {
      setIsValidated(true);
      return value;
    },
    props: {
      value: text,
      onChangeText: setText,
      error: isValidated && value === undefined ? errorMessage : null,
    },
  };
}
