import type {ReactElement} from 'react';
import {useState} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {MIN_TOUCH_TARGET} from '@/constant/layout';
import PermissionSheet from '@/modals/PermissionSheet';

import type {SetupStep} from '../setupSteps';

export default function WhyLink({step}: {step: SetupStep}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Link
        aria-label={`Why? ${step.title}`}
        onPress={() => setIsSheetVisible(true)}>
        <LinkText variant="smallTitle" color="error">
          Why?
        </LinkText>
      </Link>
      <PermissionSheet
        permission={step.permission}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const Link = styled(Touchable)`
  min-width: ${MIN_TOUCH_TARGET}px;
  min-height: ${MIN_TOUCH_TARGET}px;
  margin: -4px 0;
  align-items: flex-end;
  justify-content: center;
`;

const LinkText = styled(AppText)`
  text-decoration-line: underline;
`;
