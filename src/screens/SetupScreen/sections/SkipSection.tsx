import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {setupStateAtom} from '@/atoms/permissions';
import Button from '@/components/Button';

export default function SkipSection(): ReactElement {
  const setSetupState = useSetAtom(setupStateAtom);
  return (
    <Section>
      <Button
        variant="text"
        size="small"
        label="Skip for now"
        onPress={() => setSetupState({isCompleted: true})}
      />
    </Section>
  );
}

const Section = styled.View`
  margin-top: auto;
  padding-top: 12px;
`;
