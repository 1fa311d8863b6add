import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {displayMetricsAtom} from '@/atoms/device';
import {colorSchemeAtom} from '@/atoms/settings';
import {COLORS} from '@/constant/color';
import type {Runtime} from '@/services/createRuntime';

import App from '../../../App';

export default function ActivityLayer({
  runtime,
  isVisible,
}: {
  runtime: Runtime;
  isVisible: boolean;
}): ReactElement {
  const {store} = runtime;
  const display = useAtomValue(displayMetricsAtom, {store});
  const {background} = COLORS[useAtomValue(colorSchemeAtom, {store})];
  return (
    <div className="phone-layer" data-testid="phone">
      <div
        className="activity"
        data-testid="activity"
        style={{
          background,
          paddingTop: display.insetTop,
          paddingBottom: display.insetBottom,
        }}>
        <App runtime={runtime} />
      </div>
      {!isVisible && (
        <div className="activity other-app">
          <div className="cover" />
          <h2>Another app</h2>
          The map stays above it
        </div>
      )}
    </div>
  );
}
