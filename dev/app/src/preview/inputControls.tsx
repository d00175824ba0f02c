import type { CSSProperties, ReactElement } from 'react';

interface ControlProps<Value> {
  label: string;
  onChange(value: Value): void;
}

/** Starts checked. */
export function CheckboxControl({ label, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label>
      <input type="checkbox" defaultChecked onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

export function NumberControl({
  label,
  defaultValue,
  onChange,
}: ControlProps<number> & { defaultValue: number }): ReactElement {
  return (
    <label style={labelStyle}>
      {label}
      <input
        type="number"
        step={0.001}
        defaultValue={defaultValue}
        onChange={(event) => onChange(Number(event.target.value))}
      />
    </label>
  );
}

/** Starts at the first option. */
export function SelectControl<Value extends string>({
  label,
  options,
  onChange,
}: ControlProps<Value> & { options: Value[] }): ReactElement {
  return (
    <label style={labelStyle}>
      {label}
      <select onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

const labelStyle: CSSProperties = { display: 'grid', gap: 4 };
