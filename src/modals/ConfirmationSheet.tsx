import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';

import type {SheetProps} from './BottomSheet';
import BottomSheet from './BottomSheet';

export default function ConfirmationSheet({
  paragraphs,
  cancelLabel,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: SheetProps & {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
}): ReactElement {
  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  const buttons = (
    <Buttons>
      <CancelButton
        variant="secondary"
        label={cancelLabel}
        onPress={sheetProps.onClose}
      />
      <ConfirmButton
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
    </Buttons>
  );
  return (
    <BottomSheet {...sheetProps} buttons={buttons}>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </BottomSheet>
  );
}

const Buttons = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 10px;
`;

const CancelButton = styled(Button)`
  flex-grow: 1;
`;

const ConfirmButton = styled(Button)`
  flex-grow: 3;
`;
