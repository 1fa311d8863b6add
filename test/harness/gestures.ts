import {act, screen} from '@testing-library/react-native';

import {advanceTime} from './launchApp';

const BODY_POINT = {x: 24, y: 24};
/** On the handle of the default window. */
export const HANDLE_POINT = {x: 10, y: 230};

let eventCount = 0;

/** Starts a touch on the overlay, with the touch history that `PanResponder` reads. */
export function startTouch(origin = BODY_POINT) {
  const {props} = screen.getByTestId('gesture-view');
  let previous = origin;

  function dispatchEvent(handlerName: string, point = previous) {
    eventCount += 1;
    const touch = {
      touchActive: true,
      currentTimeStamp: eventCount,
      currentPageX: point.x,
      currentPageY: point.y,
      previousPageX: previous.x,
      previousPageY: previous.y,
    };
    previous = point;
    act(() => {
      props[handlerName]({
        nativeEvent: {locationX: point.x, locationY: point.y},
        touchHistory: {
          touchBank: [touch],
          numberActiveTouches: 1,
          indexOfSingleActiveTouch: 0,
          mostRecentTimeStamp: eventCount,
        },
      });
    });
  }

  dispatchEvent('onResponderGrant');
  return {
    moveTouch: (dx: number, dy: number) =>
      dispatchEvent('onResponderMove', {x: origin.x + dx, y: origin.y + dy}),
    releaseTouch: () => dispatchEvent('onResponderRelease'),
  };
}

export async function tapOverlay(origin = BODY_POINT) {
  startTouch(origin).releaseTouch();
  await advanceTime(300);
}

export function tapResizeHandle() {
  return tapOverlay(HANDLE_POINT);
}

export async function doubleTapOverlay() {
  startTouch().releaseTouch();
  await advanceTime(100);
  await tapOverlay();
}

export async function longPressOverlay(durationMs = 500) {
  const {releaseTouch} = startTouch();
  await advanceTime(durationMs);
  releaseTouch();
}

export function dragOverlay(dx: number, dy: number, origin = BODY_POINT) {
  const {moveTouch, releaseTouch} = startTouch(origin);
  moveTouch(dx / 2, dy / 2);
  moveTouch(dx, dy);
  releaseTouch();
}

export function dragResizeHandle(dx: number, dy: number) {
  dragOverlay(dx, dy, HANDLE_POINT);
}
