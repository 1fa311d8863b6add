export interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

const LONE_SURROGATE_PATTERN = /^[\uD800-\uDFFF]$/;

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
  // `encodeURIComponent` throws on half of a surrogate pair.
  const codePoints = Array.from(text, codePoint =>
    codePoint.replace(LONE_SURROGATE_PATTERN, '\uFFFD'),
  );
  return encodeURIComponent(codePoints.join(''));
}
