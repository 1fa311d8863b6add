import type {ReactElement} from 'react';
import {useLayoutEffect, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {Runtime} from '@/services/createRuntime';

import type {TestServices} from '../../test/createTestServices';
import {
  LANDSCAPE_DISPLAY,
  PORTRAIT_DISPLAY,
} from '../../test/fakes/FakeOverlayHost';
import type {LocationSimulator} from './LocationSimulator';
import Checkbox from './panel/Checkbox';
import ExternalAppControls from './panel/ExternalAppControls';
import LocationControls from './panel/LocationControls';
import NetworkControls from './panel/NetworkControls';
import PermissionControls from './panel/PermissionControls';
import ServiceControls from './panel/ServiceControls';
import ActivityLayer from './phone/ActivityLayer';
import SystemLayer from './phone/SystemLayer';
import {useFakeState} from './useFakeState';

const MAX_PHONE_VIEWPORT_SIDE = 500;
const FRAME_OFFSET = 16;

export default function Preview({
  services,
  runtime,
  simulator,
}: {
  services: TestServices;
  runtime: Runtime;
  simulator: LocationSimulator;
}): ReactElement {
  const {overlayHost} = services;
  const viewport = useWindowDimensions();
  const [isLandscape, setIsLandscape] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isActivityVisible = useFakeState(
    overlayHost,
    () => overlayHost.isActivityVisible,
  );

  const isPhoneSized =
    Math.min(viewport.width, viewport.height) <= MAX_PHONE_VIEWPORT_SIDE;
  const frame = isLandscape ? LANDSCAPE_DISPLAY : PORTRAIT_DISPLAY;
  const offset = isPhoneSized ? 0 : FRAME_OFFSET;
  const width = isPhoneSized ? viewport.width : frame.width;
  const height = isPhoneSized
    ? viewport.height
    : Math.min(frame.height, viewport.height - 2 * offset);

  useLayoutEffect(
    () => overlayHost.emitDisplayMetrics({...frame, width, height}),
    [overlayHost, frame, width, height],
  );

  return (
    <>
      <style>{`:root {--phone-offset: ${offset}px; --phone-width: ${width}px; --phone-height: ${height}px}`}</style>
      <ActivityLayer runtime={runtime} isVisible={isActivityVisible} />
      <SystemLayer
        services={services}
        runtime={runtime}
        isActivityVisible={isActivityVisible}
        onStatusBarClick={() => setIsPanelOpen(!isPanelOpen)}
      />
      <aside
        className={isPhoneSized ? 'panel sheet' : 'panel'}
        hidden={isPhoneSized && !isPanelOpen}>
        <PermissionControls services={services} />
        <fieldset>
          <legend>Phone</legend>
          <Checkbox
            label="Another app in front"
            checked={!isActivityVisible}
            onChange={isOn => overlayHost.setActivityVisible(!isOn)}
          />
          <Checkbox
            label="Dark mode"
            onChange={isOn =>
              services.systemColorScheme.emitValue(isOn ? 'dark' : 'light')
            }
          />
          <Checkbox label="Landscape" onChange={setIsLandscape} />
          <Checkbox
            label="Screen off"
            onChange={isOn => overlayHost.emitScreenState(!isOn)}
          />
        </fieldset>
        <LocationControls services={services} simulator={simulator} />
        <NetworkControls services={services} store={runtime.store} />
        <ServiceControls services={services} />
        <ExternalAppControls services={services} />
      </aside>
    </>
  );
}
