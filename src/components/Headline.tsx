import type {ReactElement} from 'react';

import AppText from './AppText';
import VerticalStack from './VerticalStack';

export default function Headline({
  title,
  subtitle,
  variant = 'heading',
}: {
  title: string;
  subtitle: string;
  variant?: 'display' | 'heading';
}): ReactElement {
  return (
    <VerticalStack $gap={3}>
      <AppText variant={variant} role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </VerticalStack>
  );
}
