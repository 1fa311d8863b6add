import type {ReactElement} from 'react';

import ScreenShell from '@/components/ScreenShell';

import BannersSection from './sections/BannersSection';
import BrandSection from './sections/BrandSection';
import ControlsSection from './sections/ControlsSection';
import HintsSection from './sections/HintsSection';
import LinksSection from './sections/LinksSection';
import StatusSection from './sections/StatusSection';

export default function HomeScreen(): ReactElement {
  return (
    <ScreenShell>
      <BrandSection />
      <BannersSection />
      <StatusSection />
      <ControlsSection />
      <LinksSection />
      <HintsSection />
    </ScreenShell>
  );
}
