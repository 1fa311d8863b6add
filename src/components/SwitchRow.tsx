import type {ReactElement} from 'react';

import type {RowContent} from './RowShell';
import RowShell from './RowShell';
import SwitchIndicator from './SwitchIndicator';
import Touchable from './Touchable';

export default function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContent & {isOn: boolean; onChange(isOn: boolean): void}): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      onPress={() => onChange(!isOn)}>
      <RowShell {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}
