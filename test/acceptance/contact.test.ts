import {screen} from '@testing-library/react-native';

import {launchApp} from '../harness/launchApp';
import {
  enterText,
  getHeading,
  pressButton,
  toggleSwitch,
} from '../harness/queries';

async function writeMessage(
  subject = 'Idea',
  message = 'Add a log',
  options = {},
) {
  const app = await launchApp(options);
  await pressButton('Contact');
  await enterText('Subject', subject);
  await enterText('Message', message);
  return app;
}

function getMailBody(urlLauncher) {
  return new URL(urlLauncher.openedUrl).searchParams.get('body');
}

test.each([
  [' ', 'Text', 'Enter a subject'],
  ['Text', '\n', 'Enter a message'],
])(
  'subject %j and message %j show "%s" and send nothing',
  async (subject, message, expectedError) => {
    const {urlLauncher} = await writeMessage(subject, message);
    await pressButton('Send');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(urlLauncher.openedUrl).toBeNull();
  },
);

test('the body ends with exactly the displayed details', async () => {
  const {urlLauncher} = await writeMessage();
  const details = screen.getByTestId('app-details').props.children;
  await pressButton('Send');
  expect(getMailBody(urlLauncher).replaceAll('\r\n', '\n')).toBe(
    `Add a log\n\n${details}`,
  );
});

test('the details name the version, the device and the changed settings', async () => {
  await writeMessage('', '', {settings: {speedUnit: 'kn'}});
  expect(screen.getByTestId('app-details')).toHaveTextContent(
    'Porthole 1.0.0 · Pixel 9 · Android 16 License: free · Settings: speedUnit=kn',
  );
});

test('the details can be left out', async () => {
  const {urlLauncher} = await writeMessage();
  await toggleSwitch('Attach app details');
  await pressButton('Send');
  expect(getMailBody(urlLauncher)).toBe('Add a log');
});

test('without a mail app the message goes to the clipboard, with a notice', async () => {
  const {urlLauncher, clipboard} = await writeMessage();
  urlLauncher.hasHandler = false;
  await pressButton('Send');
  expect(clipboard.text).toContain(
    'To: support@porthole.example\nSubject: Idea\n\nAdd a log',
  );
  expect(screen.getByText(/No mail app found/)).toBeOnTheScreen();
});

test.each([
  ['Subject', 'Idea', 120],
  ['Message', 'Add a log', 4000],
])(
  'a 1 MB paste into %s is refused and the text is kept',
  async (label, expectedText, limit) => {
    await writeMessage();
    await enterText(label, 'x'.repeat(1_000_000));
    expect(
      screen.getByText(`That wasn’t added: the limit is ${limit} characters`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  },
);

test.each([
  ['Keep writing', 'How can we help?'],
  ['Discard', 'Your map is on screen'],
])(
  'leaving with unsent text and answering "%s" shows "%s"',
  async (answer, expectedHeading) => {
    await writeMessage();
    await pressButton('Back');
    await pressButton(answer);
    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  },
);

test('leaving after sending does not ask', async () => {
  await writeMessage();
  await pressButton('Send');
  await pressButton('Back');
  expect(getHeading('Your map is on screen')).toBeOnTheScreen();
});
