import type { ArchiveService } from '~/services/archive';

export function createSimulatedArchive(_dependencies: object): ArchiveService {
  return {};
}
