import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {colorSchemeAtom} from '@/atoms/settings';
import {COLORS} from '@/constant/color';
import OverlayRoot from '@/overlay/OverlayRoot';
import type {Runtime} from '@/services/createRuntime';

import type {TestServices} from '../../../test/createTestServices';
import {useFakeState} from '../useFakeState';
import ServiceWindow from './ServiceWindow';
import SystemPrompt from './SystemPrompt';

/** What Android draws above an Activity. */
export default function SystemLayer({
  services: {overlayHost, permissions},
  runtime,
  isActivityVisible,
  onStatusBarClick,
}: {
  services: TestServices;
  runtime: Runtime;
  isActivityVisible: boolean;
  onStatusBarClick(): void;
}): ReactElement {
  const colorScheme = useAtomValue(colorSchemeAtom, {store: runtime.store});
  const isScreenOn = useFakeState(overlayHost, () => overlayHost.isScreenOn());
  const color = COLORS[isActivityVisible ? colorScheme : 'dark'].text;
  return (
    <div className="phone-layer system-layer">
      <button
        className="status-bar"
        aria-label="Toggle the control panel"
        style={{color, height: overlayHost.getDisplayMetrics().insetTop}}
        onClick={onStatusBarClick}>
        <span>9:41</span>
        <span>100%</span>
      </button>
      <ServiceWindow overlayHost={overlayHost}>
        <OverlayRoot runtime={runtime} />
      </ServiceWindow>
      <div className="navigation-bar" />
      <SystemPrompt permissions={permissions} />
      {!isScreenOn && <div className="screen-off" />}
    </div>
  );
}
