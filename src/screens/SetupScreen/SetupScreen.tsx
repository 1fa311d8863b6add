import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useEffect} from 'react';

import {setupStateAtom} from '@/atoms/permissions';
import Button from '@/components/Button';
import ScreenShell from '@/components/ScreenShell';
import {useRuntime} from '@/hooks/useRuntime';

import IntroductionSection from './sections/IntroductionSection';
import StepsSection from './sections/StepsSection';

export default function SetupScreen(): ReactElement {
  const {permissionService} = useRuntime();
  const setSetupState = useSetAtom(setupStateAtom);

  // The process can die in system settings; the resume event then precedes JavaScript.
  useEffect(() => permissionService.refreshPermissions(), [permissionService]);

  return (
    <ScreenShell
      footer={
        <Button
          variant="text"
          size="small"
          label="Skip for now"
          onPress={() => setSetupState({isCompleted: true})}
        />
      }>
      <IntroductionSection />
      <StepsSection />
    </ScreenShell>
  );
}
