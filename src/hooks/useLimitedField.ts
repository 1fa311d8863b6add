import type {Ref} from 'react';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {useController} from 'react-hook-form';
import type {TextInput} from 'react-native';

export interface FieldRules {
  lengthLimit: number;
  emptyMessage: string;
  tooLongMessage: string;
}

export interface LimitedField {
  ref: Ref<TextInput>;
  value: string;
  lengthLimit: number;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
}

/** `TextField` props for a required field. An edit over the limit is refused and the text is kept. */
export function useLimitedField<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  name: Path<Values>,
  {lengthLimit, emptyMessage, tooLongMessage}: FieldRules,
): LimitedField {
  const {field, fieldState} = useController({
    control: form.control,
    name,
    rules: {validate: (text: string) => text.trim() !== '' || emptyMessage},
  });
  return {
    ref: field.ref,
    value: field.value,
    lengthLimit,
    errorMessage: fieldState.error?.message,
    onChangeText(text) {
      if (text.length > lengthLimit) {
        form.setError(name, {message: tooLongMessage});
      } else {
        form.clearErrors(name);
        field.onChange(text);
      }
    },
  };
}
