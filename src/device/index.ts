import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createNominatimGeocoder } from '~/lib/geocoding/nominatim';
import type { Services } from '~/services';
import type { Fetch } from '~/services/network';

import { archiveService } from './archive';
import { barometerService } from './barometer';
import { cameraService } from './camera';
import { clockService } from './clock';
import { connectivityService } from './connectivity';
import { openDatabase } from './database';
import { displayService } from './display';
import { documentPickerService } from './documentPicker';
import { fileService } from './files';
import { hapticsService } from './haptics';
import { imageResizerService } from './imageResizer';
import { imagingService } from './imaging';
import { incomingLinkService } from './incomingLinks';
import { locationService } from './location';
import { mapService } from './map';
import { mediaLibraryService } from './mediaLibrary';
import { motionService } from './motion';
import { recordingService } from './recording';
import { sharingService } from './sharing';
import { systemService } from './system';

export function createDeviceServices(): Services {
  const deviceFetch: Fetch = (url, init) => fetch(url, init);

  return {
    archive: archiveService,
    barometer: barometerService,
    camera: cameraService,
    clock: clockService,
    connectivity: connectivityService,
    display: displayService,
    documentPicker: documentPickerService,
    fetch: deviceFetch,
    files: fileService,
    geocoder: createNominatimGeocoder({
      fetch: deviceFetch,
      userAgent: `Northmark/${systemService.appVersion} (${Platform.OS} compass app)`,
    }),
    haptics: hapticsService,
    imageResizer: imageResizerService,
    imaging: imagingService,
    incomingLinks: incomingLinkService,
    keyValueStorage: AsyncStorage,
    location: locationService,
    map: mapService,
    mediaLibrary: mediaLibraryService,
    motion: motionService,
    openDatabase,
    recording: recordingService,
    sharing: sharingService,
    system: systemService,
  };
}
