import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {advanceTime} from './launchApp';

const SHEET_ANIMATION_MS = 400;

/** Queries within the overlay; the sample window in Settings has the same test ids. */
export function getOverlay() {
  return within(screen.getByTestId('overlay'));
}

export function getReadout(
  name: 'speed' | 'speed-value' | 'direction' | 'altitude' | 'coordinates',
) {
  return getOverlay().getByTestId(name);
}

export function getHeading(name: string) {
  return screen.getByRole('heading', {name});
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(SHEET_ANIMATION_MS);
}

export function pressButton(name: string) {
  return pressElement(screen.getByRole('button', {name}));
}

export function toggleSwitch(name: string) {
  return pressElement(screen.getByRole('switch', {name}));
}

export function selectOption(groupName: string, name: string) {
  const group = screen
    .getAllByLabelText(groupName)
    .find(element => element.props.role === 'radiogroup');
  return pressElement(within(group).getByRole('radio', {name}));
}

export function moveSlider(label: string, value: number) {
  fireEvent(screen.getByLabelText(label), 'slidingStart');
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

export async function releaseSlider(label: string, value: number) {
  moveSlider(label, value);
  fireEvent(screen.getByLabelText(label), 'slidingComplete', value);
  await advanceTime(0);
}

export function enterText(label: string, text: string) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}
