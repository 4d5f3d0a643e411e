import { useState } from 'react';

import { parseMotionRecording } from '~dev/recordings/motion';
import { parseTrackRecording } from '~dev/recordings/track';
import type { SimulatedPhone } from '~dev/services';

export const RecordingControls = ({ phone }: { phone: SimulatedPhone }) => {
  const { motion, location } = phone.services;
  const [status, setStatus] = useState('');

  const replayMotion = (text: string) =>
    motion.replaySamples(parseMotionRecording(text).map(row => row.sample));
  const replayTrack = (text: string) =>
    location.replayTrack(parseTrackRecording(text));

  const startReplay = async (
    file: File | undefined,
    replayText: (text: string) => void,
  ) => {
    if (!file) return;
    try {
      replayText(await file.text());
      setStatus(`Replaying ${file.name}`);
    } catch (error) {
      setStatus(String(error));
    }
  };

  const stopReplay = () => {
    motion.replaySamples(null);
    location.replayTrack(null);
    setStatus('');
  };

  return (
    <fieldset>
      <legend>Replay a recording</legend>
      <label>
        <span>Motion CSV</span>
        <input
          type="file"
          onChange={event => startReplay(event.target.files?.[0], replayMotion)}
        />
      </label>
      <label>
        <span>Track CSV</span>
        <input
          type="file"
          onChange={event => startReplay(event.target.files?.[0], replayTrack)}
        />
      </label>
      <button onClick={stopReplay}>Stop</button> <output>{status}</output>
    </fieldset>
  );
};
