import {useAtomValue} from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {isWindowVisibleAtom} from '@/atoms/nativeState';
import {overlayModeAtom, windowFlagsAtom} from '@/atoms/overlay';
import {permissionGrantsAtom} from '@/atoms/permissions';
import {settingsAtom} from '@/atoms/settings';
import Button from '@/components/Button';
import Headline from '@/components/Headline';
import VerticalStack from '@/components/VerticalStack';
import {hasRequiredPermissions} from '@/domain/permissions';
import {useRuntime} from '@/hooks/useRuntime';
import {useUpdateSettings} from '@/hooks/useUpdateSettings';

import {getHelpText, MODE_TITLES} from '../homeText';

export default function ControlsSection(): ReactElement {
  const {overlayController} = useRuntime();
  const updateSettings = useUpdateSettings();
  const mode = useAtomValue(overlayModeAtom);
  const isVisible = useAtomValue(isWindowVisibleAtom);
  const {isPaused} = useAtomValue(windowFlagsAtom);
  const settings = useAtomValue(settingsAtom);
  const grants = useAtomValue(permissionGrantsAtom);
  const isStopped = mode === 'stopped';
  return (
    <Section>
      <Headline
        title={MODE_TITLES[mode]}
        subtitle={getHelpText(mode, settings, grants)}
      />
      <VerticalStack $gap={10}>
        <Button
          size="large"
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide map' : 'Show map'}
          isDisabled={isStopped && !hasRequiredPermissions(grants)}
          onPress={() =>
            overlayController.dispatchCommand(isStopped ? 'start' : 'toggle')
          }
        />
        {!isStopped && (
          <ButtonRow>
            <RowButton
              icon={isPaused ? Play : Pause}
              label={isPaused ? 'Resume' : 'Pause'}
              onPress={() =>
                overlayController.dispatchCommand(isPaused ? 'resume' : 'pause')
              }
            />
            <RowButton
              icon={Power}
              label="Stop"
              onPress={() => overlayController.dispatchCommand('stop')}
            />
            {settings.touchLock && (
              <RowButton
                icon={LockOpen}
                label="Unlock map"
                onPress={() => updateSettings({touchLock: false})}
              />
            )}
          </ButtonRow>
        )}
      </VerticalStack>
    </Section>
  );
}

const Section = styled.View`
  gap: 14px;
  padding: 18px 0;
`;

const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 10px;
`;

const RowButton = styled(Button).attrs({
  variant: 'secondary',
  size: 'small',
} as const)`
  flex-grow: 1;
  min-width: 45%;
`;
