import type {ReactElement} from 'react';
import {useEffect} from 'react';

import ScreenShell from '@/components/ScreenShell';
import {useRuntime} from '@/hooks/useRuntime';

import IntroductionSection from './sections/IntroductionSection';
import SkipSection from './sections/SkipSection';
import StepsSection from './sections/StepsSection';

export default function SetupScreen(): ReactElement {
  const {permissionService} = useRuntime();

  // The process can die in system settings; the resume event then precedes JavaScript.
  useEffect(() => permissionService.refreshPermissions(), [permissionService]);

  return (
    <ScreenShell>
      <IntroductionSection />
      <StepsSection />
      <SkipSection />
    </ScreenShell>
  );
}
