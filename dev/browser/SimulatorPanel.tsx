import { useSyncExternalStore } from 'react';

import type { SimulatedPhone } from '~dev/services';

import { ControlInput } from './ControlInput';
import { CONTROL_GROUPS } from './controls';
import { IncomingLinkControls } from './IncomingLinkControls';
import { RecordingControls } from './RecordingControls';

const VISIBLE_EVENT_COUNT = 8;

export const SimulatorPanel = ({ phone }: { phone: SimulatedPhone }) => {
  const { simulator, eventLog } = phone;
  const events = useSyncExternalStore(eventLog.subscribe, eventLog.getEvents);

  const restartApp = () =>
    simulator.setState({ launchCount: simulator.getState().launchCount + 1 });

  return (
    <aside className="panel">
      <h1>Simulator</h1>
      <button onClick={restartApp}>Restart app</button>
      {Object.entries(CONTROL_GROUPS).map(([title, controls]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {controls.map(control => (
            <ControlInput
              key={control.field}
              simulator={simulator}
              {...control}
            />
          ))}
        </fieldset>
      ))}
      <IncomingLinkControls phone={phone} />
      <RecordingControls phone={phone} />
      <fieldset>
        <legend>Sent by the app</legend>
        <ol>
          {events.slice(-VISIBLE_EVENT_COUNT).map(({ type, detail }, index) => (
            <li key={index}>
              <b>{type}</b> {detail}
            </li>
          ))}
        </ol>
      </fieldset>
    </aside>
  );
};
