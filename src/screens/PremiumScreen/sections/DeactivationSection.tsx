import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {useState} from 'react';
import styled from 'styled-components/native';

import Button from '@/components/Button';
import {useRuntime} from '@/hooks/useRuntime';
import ConfirmationSheet from '@/modals/ConfirmationSheet';

export default function DeactivationSection(): ReactElement {
  const {entitlementService} = useRuntime();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Section>
      <Button
        variant="destructive"
        label="Deactivate this device"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon={KeyRound}
        title="Deactivate this device?"
        paragraphs={[
          'Premium options on this device go back to their defaults. Your key stays valid, so keep it to activate again.',
        ]}
        cancelLabel="Keep Premium"
        confirmLabel="Deactivate"
        isDestructive
        onConfirm={() => entitlementService.deactivateLicense()}
      />
    </Section>
  );
}

const Section = styled.View`
  margin-top: auto;
  padding-top: 20px;
`;
