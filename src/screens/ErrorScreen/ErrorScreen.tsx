import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import styled from 'styled-components/native';

import Button from '@/components/Button';
import Headline from '@/components/Headline';
import IconTile from '@/components/IconTile';
import ScreenShell from '@/components/ScreenShell';

export default function ErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <ScreenShell
      footer={<Button label="Back to Porthole" onPress={resetErrorBoundary} />}>
      <Message>
        <IconTile
          icon={TriangleAlert}
          color="error"
          background="errorContainer"
        />
        <Headline
          variant="display"
          title="Something went wrong"
          subtitle="Your settings are safe. If this keeps happening, please tell us under Contact."
        />
      </Message>
    </ScreenShell>
  );
}

const Message = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 16px;
`;
