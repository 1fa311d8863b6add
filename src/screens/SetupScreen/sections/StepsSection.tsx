import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {
  permissionGrantsAtom,
  permissionStatusesAtom,
} from '@/atoms/permissions';
import VerticalStack from '@/components/VerticalStack';

import StepCard from '../components/StepCard';
import {getSetupSteps} from '../setupSteps';

export default function StepsSection(): ReactElement {
  const steps = getSetupSteps(useAtomValue(permissionGrantsAtom));
  const statuses = useAtomValue(permissionStatusesAtom);
  const nextStep = steps.find(({permission}) =>
    // The battery step is optional, so declining it moves on.
    permission === 'batteryExclusion'
      ? statuses[permission] === 'pending'
      : statuses[permission] !== 'granted',
  );
  return (
    <VerticalStack $gap={10}>
      {steps.map(step => (
        <StepCard
          key={step.permission}
          step={step}
          status={statuses[step.permission]}
          isNext={step === nextStep}
        />
      ))}
    </VerticalStack>
  );
}
