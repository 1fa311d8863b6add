import {useForm} from 'react-hook-form';

import {MAX_LICENSE_KEY_INPUT_LENGTH} from '@/domain/premium/licenseKeyInput';
import type {FieldRules, LimitedField} from '@/hooks/useLimitedField';
import {useLimitedField} from '@/hooks/useLimitedField';
import {useRuntime} from '@/hooks/useRuntime';
import type {ActivationResult} from '@/services/EntitlementService';

const LICENSE_KEY_RULES: FieldRules = {
  lengthLimit: MAX_LICENSE_KEY_INPUT_LENGTH,
  emptyMessage: 'Enter or paste your license key',
  tooLongMessage: 'That is too long for a key. Copy only the key itself.',
};

const ERROR_MESSAGES: Partial<Record<ActivationResult, string>> = {
  invalid: 'Key not valid',
  refused: 'This key has been withdrawn',
  unreachable: 'Couldn’t check your key. Check your connection and try again.',
  timeout: 'Checking your key took too long. Please try again.',
};

interface ActivationForm {
  licenseKeyField: LimitedField;
  isActivating: boolean;
  pasteKey(): Promise<void>;
  submitKey(): Promise<void>;
}

export function useActivationForm(): ActivationForm {
  const {entitlementService, services} = useRuntime();
  const form = useForm({defaultValues: {licenseKey: ''}});
  const licenseKeyField = useLimitedField(
    form,
    'licenseKey',
    LICENSE_KEY_RULES,
  );
  return {
    licenseKeyField,
    isActivating: form.formState.isSubmitting,
    async pasteKey() {
      const text = (await services.clipboard.getString()).trim();
      if (text === '') {
        form.setError('licenseKey', {
          message: 'Nothing to paste. Copy your key first.',
        });
      } else {
        licenseKeyField.onChangeText(text);
      }
    },
    submitKey: form.handleSubmit(async ({licenseKey}) => {
      const message =
        ERROR_MESSAGES[await entitlementService.activateLicense(licenseKey)];
      if (message !== undefined) {
        form.setError('licenseKey', {message});
      }
    }),
  };
}
