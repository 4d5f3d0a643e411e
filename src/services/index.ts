import type { ArchiveService } from './archive';
import type { CameraService } from './camera';
import type { ClockService } from './clock';
import type { DocumentPickerService } from './documentPicker';
import type { FileService } from './files';
import type { Geocoder } from './geocoder';
import type { ImageResizerService } from './imageResizer';
import type { ImagingService } from './imaging';
import type { IncomingLinkService } from './incomingLinks';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { MediaLibraryService } from './mediaLibrary';
import type { ConnectivityService, Fetch } from './network';
import type { RecordingService } from './recording';
import type { BarometerService, MotionService } from './sensors';
import type { SharingService } from './sharing';
import type { KeyValueStorage, SqlDatabase } from './storage';
import type { DisplayService, HapticsService, SystemService } from './system';

/** Everything that the app needs from the device and the network. */
export interface Services {
  archive: ArchiveService;
  barometer: BarometerService;
  camera: CameraService;
  clock: ClockService;
  connectivity: ConnectivityService;
  display: DisplayService;
  documentPicker: DocumentPickerService;
  fetch: Fetch;
  files: FileService;
  geocoder: Geocoder;
  haptics: HapticsService;
  imageResizer: ImageResizerService;
  imaging: ImagingService;
  incomingLinks: IncomingLinkService;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  map: MapService;
  mediaLibrary: MediaLibraryService;
  motion: MotionService;
  openDatabase: () => Promise<SqlDatabase>;
  recording: RecordingService;
  sharing: SharingService;
  system: SystemService;
}
