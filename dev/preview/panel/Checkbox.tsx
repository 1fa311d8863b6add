import type {ReactElement} from 'react';

export default function Checkbox({
  label,
  onChange,
  ...inputProps
}: {
  label: string;
  checked?: boolean;
  defaultChecked?: boolean;
  onChange(isOn: boolean): void;
}): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        {...inputProps}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
