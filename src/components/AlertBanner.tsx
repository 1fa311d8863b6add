import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import RowShell from './RowShell';

export default function AlertBanner({
  title,
  description,
  actionLabel,
  severity = 'error',
}: {
  title: string;
  description: string;
  actionLabel?: string;
  severity?: 'error' | 'warning';
}): ReactElement {
  return (
    <Card role="alert" $background={`${severity}Container`}>
      <RowShell
        label={title}
        description={description}
        leading={<Icon icon={TriangleAlert} color={severity} size={22} />}
        trailing={
          actionLabel !== undefined && (
            <AppText variant="smallTitle" color={severity}>
              {actionLabel}
            </AppText>
          )
        }
      />
    </Card>
  );
}
