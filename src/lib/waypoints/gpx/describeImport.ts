import type { TFunction } from 'i18next';

import { describeStorageError } from '~/lib/storage/describeStorageError';

import type {
  GpxFailure,
  GpxImportReport,
  GpxImportResult,
  SkippedWaypoint,
} from './types';

const MAX_LISTED_NAME_COUNT = 5;

export type CompletedImport = Exclude<GpxImportResult, { status: 'cancelled' }>;

export function describeOutcome(result: CompletedImport, t: TFunction): string {
  if (result.status === 'failed') return t('The file could not be imported');
  if (result.addedCount > 0) {
    return t('{{count}} places added', {
      count: result.addedCount,
    });
  }
  return result.skipped.length > 0
    ? t('No new places')
    : t('This file has no places');
}

export function describeFailure(failure: GpxFailure, t: TFunction): string {
  switch (failure.cause) {
    case 'fileTooLarge':
      return t('It is larger than the limit of {{size}} MB.', {
        size: failure.maxSizeMb,
      });
    case 'tooManyWaypoints':
      return t('It has more than the limit of {{limit, number}} places.', {
        limit: failure.maxCount,
      });
    case 'malformed':
      return failure.lineNumber === null
        ? t('It is damaged. Export it again from the app that made it.')
        : t(
            'It is damaged at line {{line}}. Export it again from the app that made it.',
            { line: failure.lineNumber },
          );
    case 'truncated':
      return t('It is incomplete. Download or copy it again.');
    case 'unreadable':
      return t(
        'It could not be read. If it is in cloud storage, download it first.',
      );
    case 'empty':
      return t('It is empty.');
    case 'notUtf8':
      return t('It is not a GPX file, or it is not saved as UTF-8.');
    case 'notGpx':
      return t('It is not a GPX file.');
    case 'saveFailed':
      return describeStorageError(failure.error, t);
  }
}

function listNames(waypoints: SkippedWaypoint[], t: TFunction): string {
  const names = waypoints
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(
      ({ name, ordinal }) => name ?? t('Place {{number}}', { number: ordinal }),
    );
  const hasMore = waypoints.length > names.length;
  return [...names, ...(hasMore ? ['…'] : [])].join(', ');
}

/** One entry for each reason for which the import left something out. */
export function describeSkipped(
  { skipped, skippedTrackCount, skippedRouteCount }: GpxImportReport,
  t: TFunction,
): { reason: string; count: number; detail: string }[] {
  const duplicates = skipped.filter(({ reason }) => reason === 'duplicate');
  const invalid = skipped.filter(
    ({ reason }) => reason === 'invalidCoordinates',
  );
  const unsupported = t('Only places are imported.');

  return [
    {
      reason: t('Already saved'),
      count: duplicates.length,
      detail: listNames(duplicates, t),
    },
    {
      reason: t('Invalid coordinates'),
      count: invalid.length,
      detail: listNames(invalid, t),
    },
    { reason: t('Tracks'), count: skippedTrackCount, detail: unsupported },
    { reason: t('Routes'), count: skippedRouteCount, detail: unsupported },
  ].filter(({ count }) => count > 0);
}
