import {createMailtoUrl} from './mail';

function parseMailFields(subject, body) {
  const url = new URL(
    createMailtoUrl({recipient: 'help@example.com', subject, body}),
  );
  return {recipient: url.pathname, ...Object.fromEntries(url.searchParams)};
}

test('reserved characters and emoji arrive intact', () => {
  const text = 'A & B? 100% #1 + ⛵😀';
  expect(parseMailFields(text, text)).toMatchObject({
    subject: text,
    body: text,
  });
});

test('line breaks in the body become CRLF', () => {
  expect(parseMailFields('', 'a\nb\r\nc').body).toBe('a\r\nb\r\nc');
});

test('a subject cannot add a header or a recipient', () => {
  expect(
    parseMailFields('Hi&cc=x@example.com\r\nBcc: y@example.com', ''),
  ).toEqual({
    recipient: 'help@example.com',
    subject: 'Hi&cc=x@example.com Bcc: y@example.com',
    body: '',
  });
});

test('a lone surrogate becomes the replacement character', () => {
  expect(parseMailFields('', 'a\uD83Db\uDE00').body).toBe('a\uFFFDb\uFFFD');
});
