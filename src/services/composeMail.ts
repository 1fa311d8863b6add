import {createMailtoUrl, formatMailAsText} from '@/domain/mail';

import type {Services} from './Services';

export type ComposeResult = 'opened' | 'copied';

/** Opens the mail composer, or copies the mail to the clipboard when no app handles it. */
export async function composeMail(
  {configuration, urlLauncher, clipboard}: Services,
  subject: string,
  body: string,
): Promise<ComposeResult> {
  const mail = {recipient: configuration.supportEmail ?? '', subject, body};
  try {
    await urlLauncher.openUrl(createMailtoUrl(mail));
    return 'opened';
  } catch {
    clipboard.setString(formatMailAsText(mail));
    return 'copied';
  }
}
