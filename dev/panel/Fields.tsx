import type { ReactNode } from "react";
import { useId } from "react";

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  formatOption?(option: Value): string;
  onChange(value: Value): void;
}

interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SelectField<Value extends string | number>({
  label,
  value,
  options,
  formatOption = String,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex])}
      >
        {options.map((option) => (
          <option key={option} value={option}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </div>
  );
}

export function CheckboxField({ label, isChecked, onChange }: CheckboxFieldProps): ReactNode {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
