import type {ReactElement} from 'react';

/** An empty field gives NaN. */
export default function NumberInput({
  label,
  defaultValue,
  onChange,
}: {
  label: string;
  defaultValue: number;
  onChange(value: number): void;
}): ReactElement {
  return (
    <label>
      {label}
      <input
        type="number"
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}
