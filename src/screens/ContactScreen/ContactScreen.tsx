import type {ReactElement} from 'react';
import {useState} from 'react';

import Headline from '@/components/Headline';
import ScreenShell from '@/components/ScreenShell';
import TextField from '@/components/TextField';
import VerticalStack from '@/components/VerticalStack';

import DetailsSection from './sections/DetailsSection';
import DiscardSheet from './sections/DiscardSheet';
import SendSection from './sections/SendSection';
import {useAppDetails} from './useAppDetails';
import {useContactForm} from './useContactForm';

export default function ContactScreen(): ReactElement {
  const appDetails = useAppDetails();
  const [isAttached, setIsAttached] = useState(true);
  const form = useContactForm(isAttached ? appDetails : null);
  return (
    <ScreenShell
      title="Contact"
      footer={
        <SendSection result={form.composeResult} onSend={form.sendMessage} />
      }>
      <VerticalStack $gap={16}>
        <Headline
          title="How can we help?"
          subtitle="Your message opens in your mail app."
        />
        <TextField
          {...form.subjectField}
          label="Subject"
          isCounterVisible
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={form.focusMessage}
        />
        <TextField
          {...form.messageField}
          label="Message"
          isCounterVisible
          multiline
        />
        <DetailsSection
          appDetails={appDetails}
          isAttached={isAttached}
          onChange={setIsAttached}
        />
      </VerticalStack>
      <DiscardSheet hasUnsentText={form.hasUnsentText} />
    </ScreenShell>
  );
}
