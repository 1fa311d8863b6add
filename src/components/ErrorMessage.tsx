import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from './AppText';
import Icon from './Icon';

export default function ErrorMessage({
  message,
}: {
  message: string;
}): ReactElement {
  return (
    <Row>
      <Icon icon={CircleAlert} color="error" size={15} />
      <AppText
        variant="caption"
        color="error"
        role="alert"
        accessibilityLiveRegion="polite">
        {message}
      </AppText>
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;
