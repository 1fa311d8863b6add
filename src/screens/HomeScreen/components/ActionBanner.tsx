import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AlertBanner from '@/components/AlertBanner';
import Touchable from '@/components/Touchable';

/** The whole banner is the touch target, because the overlay can cover its right side. */
export default function ActionBanner({
  title,
  description,
  onPress,
}: {
  title: string;
  description: string;
  onPress(): void;
}): ReactElement {
  return (
    <Container aria-label={`${title}. Fix`} onPress={onPress}>
      <AlertBanner title={title} description={description} actionLabel="Fix" />
    </Container>
  );
}

const Container = styled(Touchable)`
  margin-bottom: 12px;
`;
