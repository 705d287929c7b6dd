import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { devSettings, type DevSettings } from '../devSettings';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption?: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  label,
  options,
  value,
  formatOption = String,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={options.indexOf(value)}
        onChange={({ target }) => onChange(options[target.selectedIndex])}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

interface SettingFieldProps<Key extends keyof DevSettings> {
  label: string;
  settingKey: Key;
  options: readonly DevSettings[Key][];
}

export function SettingField<Key extends keyof DevSettings>({
  label,
  settingKey,
  options,
}: SettingFieldProps<Key>): ReactElement {
  const value = useStore(devSettings, settings => settings[settingKey]);
  return (
    <SelectField
      label={label}
      options={options}
      value={value}
      onChange={option => devSettings.setState({ [settingKey]: option })}
    />
  );
}

interface FileButtonProps {
  label: string;
  onPick: (files: File[]) => void;
}

export function FileButton({ label, onPick }: FileButtonProps): ReactElement {
  return (
    <label className="button">
      {label}
      <input
        hidden
        multiple
        type="file"
        onChange={({ target }) => {
          if (target.files?.length) onPick([...target.files]);
          // Otherwise picking the same file again raises no change event.
          target.value = '';
        }}
      />
    </label>
  );
}
