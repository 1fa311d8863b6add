import CopyCheck from 'lucide-react-native/icons/copy-check';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import type {ComposeResult} from '@/services/composeMail';

const RESULT_NOTICES = {
  opened: {
    icon: MailCheck,
    text: 'Your message was opened in your mail app. Send it from there.',
  },
  copied: {
    icon: CopyCheck,
    text: 'No mail app found. Your message was copied to the clipboard.',
  },
};

export default function SendSection({
  result,
  onSend,
}: {
  result: ComposeResult | null;
  onSend(): void;
}): ReactElement {
  return (
    <>
      {result && (
        <Snackbar role="alert" aria-live="polite">
          <Icon icon={RESULT_NOTICES[result].icon} color="background" />
          <Notice
            variant="smallLabel"
            color="background"
            maxFontSizeMultiplier={1.5}>
            {RESULT_NOTICES[result].text}
          </Notice>
        </Snackbar>
      )}
      <Button label="Send" icon={Send} onPress={onSend} />
    </>
  );
}

const Snackbar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 11px 14px;
  border-radius: 14px;
  background-color: ${({theme}) => theme.colors.text};
`;

const Notice = styled(AppText)`
  flex: 1;
`;
