import type { ArchiveService } from '~/services/archive';

export const archiveService: ArchiveService = {};
