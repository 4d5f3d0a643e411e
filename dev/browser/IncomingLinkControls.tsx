import { useState } from 'react';

import type { SimulatedPhone } from '~dev/services';

export const IncomingLinkControls = ({ phone }: { phone: SimulatedPhone }) => {
  const { incomingLinks } = phone.services;
  const [url, setUrl] = useState('geo:46.5776,8.0053');

  const openChosenFile = async (input: HTMLInputElement) => {
    const file = input.files?.[0];
    if (!file) return;

    incomingLinks.openFile(new Uint8Array(await file.arrayBuffer()), file.name);
    // The input reports no change when the same file is chosen again.
    input.value = '';
  };

  return (
    <fieldset>
      <legend>Open from another app</legend>
      <label>
        <span>GPX file</span>
        <input type="file" onChange={event => openChosenFile(event.target)} />
      </label>
      <label>
        <span>geo: link</span>
        <input value={url} onChange={event => setUrl(event.target.value)} />
      </label>
      <button onClick={() => incomingLinks.openGeoLink(url)}>Open link</button>
    </fieldset>
  );
};
