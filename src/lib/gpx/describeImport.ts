import type { TFunction } from 'i18next';

import { describeStorageError } from '~/lib/storage/describeStorageError';

import { GpxError } from './errors';
import { GPX_LIMITS, type GpxLimitName } from './limits';
import type { ImportNotice, ImportReport, NoticeReason } from './types';

const MAX_LISTED_NAME_COUNT = 12;
const MAX_LISTED_NAME_LENGTH = 40;

export function describeOutcome(report: ImportReport, t: TFunction): string {
  const waypointCount = report.addedWaypointIds.length;
  const trackCount = report.addedTrackIds.length;

  if (waypointCount > 0 && trackCount > 0) {
    return t('{{tracks}} and {{places}} added', {
      tracks: t('{{count}} tracks', { count: trackCount }),
      places: t('{{count}} places', { count: waypointCount }),
    });
  }
  if (trackCount > 0) return t('{{count}} tracks added', { count: trackCount });
  if (waypointCount > 0) {
    return t('{{count}} places added', { count: waypointCount });
  }
  return report.notices.length > 0
    ? t('Nothing new was added')
    : t('This file has no places or tracks');
}

function describeLimit(limitName: GpxLimitName, t: TFunction): string {
  const limit = GPX_LIMITS[limitName];
  switch (limitName) {
    case 'sizeMb':
      return t('It is larger than the limit of {{size}} MB.', { size: limit });
    case 'waypointCount':
      return t('It has more than the limit of {{limit, number}} places.', {
        limit,
      });
    case 'trackCount':
      return t('It has more than the limit of {{limit, number}} tracks.', {
        limit,
      });
    case 'trackPointCount':
      return t(
        'It has more than the limit of {{limit, number}} track points.',
        { limit },
      );
    case 'elementDepth':
      return t(
        'It is nested deeper than the limit of {{limit, number}} levels.',
        { limit },
      );
    case 'valueLength':
      return t(
        'It has a value longer than the limit of {{limit, number}} characters.',
        { limit },
      );
  }
}

/** One sentence on why an import added nothing. */
export function describeFailure(error: unknown, t: TFunction): string {
  if (!(error instanceof GpxError)) return describeStorageError(error, t);

  const { failure } = error;
  switch (failure.cause) {
    case 'overLimit':
      return describeLimit(failure.limitName, t);
    case 'malformed':
      return t(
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
    case 'notGpx':
      return t('It is not a GPX file.');
  }
}

function describeReason(reason: NoticeReason, t: TFunction): string {
  switch (reason) {
    case 'duplicate':
      return t('Already saved');
    case 'noPosition':
      return t('Places without a position');
    case 'tooFewPoints':
      return t('Tracks with fewer than two points');
    case 'invalidPoints':
      return t('Track points without a position');
    case 'invalidValues':
      return t('Unreadable heights or times');
    case 'unnamed':
      return t('Given a name');
    case 'shortened':
      return t('Text shortened');
    case 'undecodable':
      return t('Unreadable letters replaced');
    case 'ignoredElements':
      return t('Other kinds of data');
  }
}

function listNames(names: string[]): string {
  const listed = names.slice(0, MAX_LISTED_NAME_COUNT).map(name => {
    const characters = [...name];
    return characters.length > MAX_LISTED_NAME_LENGTH
      ? `${characters.slice(0, MAX_LISTED_NAME_LENGTH).join('')}…`
      : name;
  });
  return [...listed, ...(names.length > listed.length ? ['…'] : [])].join(', ');
}

export function describeNotice({ reason, names }: ImportNotice, t: TFunction) {
  return { title: describeReason(reason, t), detail: listNames(names) };
}
