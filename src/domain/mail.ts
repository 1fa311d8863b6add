export interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

/** With the `u` flag this matches only unpaired surrogates, on which `encodeURIComponent` throws. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** An RFC 6068 URL in which the user's text cannot add a header or a recipient. */
export function createMailtoUrl({recipient, subject, body}: Mail): string {
  const address = encodeText(recipient).replace('%40', '@');
  const singleLineSubject = subject.replace(/\s+/g, ' ');
  const crlfBody = body.replace(/\r\n|\r|\n/g, '\r\n');
  return `mailto:${address}?subject=${encodeText(singleLineSubject)}&body=${encodeText(crlfBody)}`;
}

export function formatMailAsText({recipient, subject, body}: Mail): string {
  return `To: ${recipient}\nSubject: ${subject}\n\n${body}`;
}

function encodeText(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'));
}
