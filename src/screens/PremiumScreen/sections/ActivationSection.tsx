import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import TextField from '@/components/TextField';

import {useActivationForm} from '../useActivationForm';

export default function ActivationSection(): ReactElement {
  const {licenseKeyField, isActivating, pasteKey, submitKey} =
    useActivationForm();
  return (
    <Section>
      <TextField
        {...licenseKeyField}
        label="Already have a key?"
        aria-label="License key"
        placeholder="Paste your license key"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitKey()}
        trailing={
          <IconButton
            icon={ClipboardPaste}
            label="Paste key"
            color="textSecondary"
            onPress={pasteKey}
          />
        }
      />
      <Button
        variant="secondary"
        size="small"
        label={isActivating ? 'Checking key…' : 'Activate'}
        isBusy={isActivating}
        onPress={submitKey}
      />
    </Section>
  );
}

const Section = styled.View`
  gap: 10px;
  margin-top: 24px;
`;
