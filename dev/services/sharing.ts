import type { SharingService } from '~/services/sharing';
import type { EventLog } from '~dev/simulator/eventLog';
import type { Simulator } from '~dev/simulator/state';

import type { SimulatedFiles } from './files';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface Dependencies {
  simulator: Simulator;
  eventLog: EventLog;
  files: SimulatedFiles;
  receiveSharedFile: (file: SharedFile) => void;
}

export function createSimulatedSharing({
  simulator,
  eventLog,
  files,
  receiveSharedFile,
}: Dependencies): SharingService {
  return {
    copyText: async text => eventLog.record('copy', text),

    shareText: async text => eventLog.record('share', text),

    async shareFile(uri, mimeType) {
      const file = files.readUri(uri);
      eventLog.record('shareFile', file.name);
      receiveSharedFile({ ...file, mimeType });
    },

    async composeSms(text) {
      if (!simulator.getState().hasSms) throw new Error('hasSms is false');
      eventLog.record('sms', text);
    },
  };
}
