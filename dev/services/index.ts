import { createNominatimGeocoder } from '~/lib/geocoding/nominatim';
import type { Services } from '~/services';
import type { ImagingService } from '~/services/imaging';
import { createEventLog } from '~dev/simulator/eventLog';
import {
  createSimulatedProcess,
  type SimulatedProcess,
} from '~dev/simulator/process';
import { watchField, type Simulator } from '~dev/simulator/state';

import { createSimulatedArchive } from './archive';
import { createSimulatedCamera } from './camera';
import { createSimulatedClock } from './clock';
import { createSimulatedDocumentPicker } from './documentPicker';
import { createSimulatedFetch } from './fetch';
import { createSimulatedFiles } from './files';
import { createSimulatedIncomingLinks } from './incomingLinks';
import { createSimulatedImageResizer } from './imageResizer';
import { createSimulatedLocation } from './location';
import { createSimulatedMap } from './map';
import { createSimulatedMediaLibrary } from './mediaLibrary';
import { createSimulatedBarometer, createSimulatedMotion } from './motion';
import { createSimulatedRecording } from './recording';
import { createSimulatedSharing, type SharedFile } from './sharing';
import { createSimulatedStorage, type TextStore } from './storage';
import { createSimulatedDisplay, createSimulatedSystem } from './system';

/** The parts that differ between the browser and Node. */
interface Host {
  textStore: TextStore;
  imaging: ImagingService;
  chooseFile: () => Promise<Uint8Array | null>;
  receiveSharedFile: (file: SharedFile) => void;
}

export function createSimulatedPhone(simulator: Simulator, host: Host) {
  const { textStore, imaging, chooseFile, receiveSharedFile } = host;
  const eventLog = createEventLog();
  const clock = createSimulatedClock(simulator);
  const files = createSimulatedFiles(simulator);
  const location = createSimulatedLocation(simulator, clock);
  const documentPicker = createSimulatedDocumentPicker(chooseFile);
  const fetch = createSimulatedFetch(simulator, clock, eventLog);

  const services = {
    ...createSimulatedStorage(simulator, textStore),
    archive: createSimulatedArchive({ simulator, files }),
    barometer: createSimulatedBarometer(simulator),
    camera: createSimulatedCamera({ simulator, files, imaging }),
    clock,
    connectivity: {
      watchOnline: onChange => watchField(simulator, 'isOnline', onChange),
    },
    display: createSimulatedDisplay(simulator),
    documentPicker,
    fetch,
    files,
    geocoder: createNominatimGeocoder({
      fetch,
      userAgent: 'Northmark (simulated)',
    }),
    haptics: { playPulse: () => eventLog.record('haptic') },
    imageResizer: createSimulatedImageResizer({ files, imaging }),
    imaging,
    incomingLinks: createSimulatedIncomingLinks(documentPicker),
    location,
    map: createSimulatedMap({ simulator }),
    mediaLibrary: createSimulatedMediaLibrary(simulator),
    motion: createSimulatedMotion(simulator, clock),
    recording: createSimulatedRecording(simulator, location),
    sharing: createSimulatedSharing({
      simulator,
      eventLog,
      files,
      receiveSharedFile,
    }),
    system: createSimulatedSystem(simulator, eventLog),
  } satisfies Services;

  let process: SimulatedProcess | null = null;
  watchField(simulator, 'launchCount', () => {
    process?.kill();
    process = null;
  });

  return {
    simulator,
    eventLog,
    services,

    /** The services of the running app. A change of `launchCount` kills it, and starts another on the same storage. */
    getProcessServices: () =>
      (process ??= createSimulatedProcess(services)).services,
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
