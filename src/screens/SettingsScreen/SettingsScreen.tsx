import type {ReactElement} from 'react';
import {useDeferredValue} from 'react';

import ScreenShell from '@/components/ScreenShell';

import AboutSection from './sections/AboutSection';
import MapSection from './sections/MapSection';
import NotificationSection from './sections/NotificationSection';
import PreviewSection from './sections/PreviewSection';
import ReadoutsSection from './sections/ReadoutsSection';
import StartupSection from './sections/StartupSection';
import TapsSection from './sections/TapsSection';
import UnitsSection from './sections/UnitsSection';
import WindowSection from './sections/WindowSection';

export default function SettingsScreen(): ReactElement {
  // The sections below the first screenful render later, so the transition starts sooner.
  const isFirstRender = useDeferredValue(false, true);
  return (
    <ScreenShell title="Settings" hasGutter={false}>
      <PreviewSection />
      <UnitsSection />
      <MapSection />
      {!isFirstRender && (
        <>
          <WindowSection />
          <ReadoutsSection />
          <TapsSection />
          <NotificationSection />
          <StartupSection />
          <AboutSection />
        </>
      )}
    </ScreenShell>
  );
}
