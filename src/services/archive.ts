export type ArchiveService = object;
