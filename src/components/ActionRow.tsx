import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';

import Icon from './Icon';
import type {RowContent} from './RowShell';
import RowShell from './RowShell';
import Touchable from './Touchable';

export default function ActionRow({
  onPress,
  spokenLabel,
  trailing = <Icon icon={ChevronRight} color="textDisabled" />,
  ...content
}: RowContent & {spokenLabel?: string; onPress(): void}): ReactElement {
  return (
    <Touchable
      aria-label={spokenLabel ?? content.label}
      accessibilityHint={content.description}
      onPress={() => onPress()}>
      <RowShell {...content} trailing={trailing} />
    </Touchable>
  );
}
