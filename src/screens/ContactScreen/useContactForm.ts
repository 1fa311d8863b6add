import {useState} from 'react';
import {useForm} from 'react-hook-form';

import type {FieldRules, LimitedField} from '@/hooks/useLimitedField';
import {useLimitedField} from '@/hooks/useLimitedField';
import {useRuntime} from '@/hooks/useRuntime';
import type {ComposeResult} from '@/services/composeMail';
import {composeMail} from '@/services/composeMail';

function createRules(lengthLimit: number, emptyMessage: string): FieldRules {
  return {
    lengthLimit,
    emptyMessage,
    tooLongMessage: `That wasn’t added: the limit is ${lengthLimit} characters`,
  };
}

const SUBJECT_RULES = createRules(120, 'Enter a subject');
const MESSAGE_RULES = createRules(4000, 'Enter a message');

interface ContactForm {
  subjectField: LimitedField;
  messageField: LimitedField;
  hasUnsentText: boolean;
  /** `null` before sending and after a later edit. */
  composeResult: ComposeResult | null;
  focusMessage(): void;
  sendMessage(): Promise<void>;
}

/** `attachment` is appended to the message. */
export function useContactForm(attachment: string | null): ContactForm {
  const {services} = useRuntime();
  const form = useForm({defaultValues: {subject: '', message: ''}});
  const subjectField = useLimitedField(form, 'subject', SUBJECT_RULES);
  const messageField = useLimitedField(form, 'message', MESSAGE_RULES);
  const [composeResult, setComposeResult] = useState<ComposeResult | null>(
    null,
  );
  const {isDirty} = form.formState;
  return {
    subjectField,
    messageField,
    hasUnsentText:
      isDirty && (subjectField.value + messageField.value).trim() !== '',
    composeResult: isDirty ? null : composeResult,
    focusMessage: () => form.setFocus('message'),
    sendMessage: form.handleSubmit(async ({subject, message}) => {
      const body = [message.trim(), attachment].filter(Boolean).join('\n\n');
      setComposeResult(await composeMail(services, subject.trim(), body));
      // The text stays, because the user can still discard the draft in the mail app.
      form.reset({subject, message});
    }),
  };
}
