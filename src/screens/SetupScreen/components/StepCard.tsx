import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {match} from 'ts-pattern';

import Button from '@/components/Button';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import IconTile from '@/components/IconTile';
import type {RowContent} from '@/components/RowShell';
import RowShell from '@/components/RowShell';
import {PERMISSION_EXPLANATIONS} from '@/modals/permissionExplanations';
import type {PermissionStatus} from '@/models/Permission';
import {useRuntime} from '@/hooks/useRuntime';

import type {SetupStep} from '../setupSteps';
import WhyLink from './WhyLink';

export default function StepCard({
  step,
  status,
  isNext,
}: {
  step: SetupStep;
  status: PermissionStatus;
  isNext: boolean;
}): ReactElement {
  const {permissionService} = useRuntime();
  const isDenied = status === 'denied' || status === 'blocked';
  const statusContent = match<PermissionStatus, Partial<RowContent>>(status)
    .with('pending', () => ({description: step.pendingText}))
    .with('granted', () => ({
      description: step.grantedText,
      descriptionColor: 'success',
      trailing: <Icon icon={CircleCheck} color="success" size={24} />,
    }))
    .with('denied', 'blocked', () => ({
      description: step.deniedText,
      descriptionColor: 'error',
      trailing: <WhyLink step={step} />,
    }))
    .exhaustive();

  return (
    <Card
      testID={`step-${step.permission}`}
      $background={isDenied ? 'errorContainer' : 'surface'}>
      <RowShell
        label={step.title}
        leading={
          <IconTile
            icon={PERMISSION_EXPLANATIONS[step.permission].icon}
            color={statusContent.descriptionColor ?? 'brand'}
            background="surfaceElevated"
          />
        }
        {...statusContent}
      />
      {status !== 'granted' && (
        <StepButton
          size="small"
          variant={isNext ? 'primary' : 'elevated'}
          label={status === 'blocked' ? 'Open app settings' : step.buttonLabel}
          onPress={() => permissionService.requestPermission(step.permission)}
        />
      )}
    </Card>
  );
}

const StepButton = styled(Button)`
  margin: 2px 0 10px;
`;
