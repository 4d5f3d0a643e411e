import { useState, useSyncExternalStore } from 'react';

import { simulatorStateSchema, type Simulator } from '~dev/simulator/state';

import type { Control } from './controls';

export const ControlInput = ({
  simulator,
  field,
  label,
  range,
  options,
}: Control & { simulator: Simulator }) => {
  const value = useSyncExternalStore(
    simulator.subscribe,
    () => simulator.getState()[field],
  );
  const [draft, setDraft] = useState<string | null>(null);

  const applyInput = (input: string | boolean) => {
    const result = simulatorStateSchema.shape[field].safeParse(input);
    if (result.success) simulator.setState({ [field]: result.data });
  };

  const renderInput = () => {
    if (typeof value === 'boolean') {
      return (
        <input
          type="checkbox"
          checked={value}
          onChange={event => applyInput(event.target.checked)}
        />
      );
    }
    if (options) {
      return (
        <select
          value={value}
          onChange={event => applyInput(event.target.value)}
        >
          {options.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      );
    }
    if (range) {
      const [min, max, step] = range;
      return (
        <>
          <output>{Math.round(Number(value) * 10) / 10}</output>
          <input
            type="range"
            {...{ min, max, step, value }}
            onChange={event => applyInput(event.target.value)}
          />
        </>
      );
    }
    return (
      <input
        value={draft ?? value}
        onChange={event => {
          setDraft(event.target.value);
          applyInput(event.target.value);
        }}
        onBlur={() => setDraft(null)}
      />
    );
  };

  return (
    <label>
      <span>{label}</span>
      {renderInput()}
    </label>
  );
};
