import type { SqlDatabase, SqlStatement, SqlValue } from '~/services/storage';

import { getLocalDate } from './photoTime';
import {
  buildCounterUpdate,
  createProjectRepository,
} from './projectRepository';
import type { Photo } from './types';

export const MAX_NOTE_LENGTH = 2000;

const DEFAULT_PAGE_SIZE = 60;

// The local date leads so that each day stays one group after a change of time zone.
const NEWEST_FIRST = 'ORDER BY localDate DESC, takenAt DESC, sequence DESC';

type BooleanField = 'isLocalTimeStamped' | 'isGmtStamped' | 'nightMode';

type PhotoRow = Omit<Photo, BooleanField> &
  Record<BooleanField, number> & { sequence: number; localDate: string };

export type PhotoCursor = readonly [
  localDate: string,
  takenAt: string,
  sequence: number,
];

/** A field that is null or absent matches every photo. */
export interface PhotoFilter {
  projectName?: string | null;
  /** YYYY-MM-DD. */
  localDate?: string | null;
}

interface PageRequest extends PhotoFilter {
  cursor?: PhotoCursor | null;
  pageSize?: number;
}

/** A photo and the day under which the gallery lists it. */
export interface PhotoKey {
  id: string;
  localDate: string;
}

export interface DayCount {
  localDate: string;
  photoCount: number;
}

export interface PhotoPage {
  photos: Photo[];
  /** null on the last page. */
  nextCursor: PhotoCursor | null;
}

function toPhoto({ sequence, localDate, ...row }: PhotoRow): Photo {
  return {
    ...row,
    isLocalTimeStamped: row.isLocalTimeStamped === 1,
    isGmtStamped: row.isGmtStamped === 1,
    nightMode: row.nightMode === 1,
  };
}

function toRow(photo: Photo): Omit<PhotoRow, 'sequence'> {
  return {
    ...photo,
    localDate: getLocalDate(photo),
    isLocalTimeStamped: Number(photo.isLocalTimeStamped),
    isGmtStamped: Number(photo.isGmtStamped),
    nightMode: Number(photo.nightMode),
  };
}

function buildWhereClause({ projectName, localDate, cursor }: PageRequest) {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  if (projectName) {
    conditions.push('projectName = ?');
    parameters.push(projectName);
  }
  if (localDate) {
    conditions.push('localDate = ?');
    parameters.push(localDate);
  }
  if (cursor) {
    conditions.push('(localDate, takenAt, sequence) < (?, ?, ?)');
    parameters.push(...cursor);
  }
  return { where: `WHERE ${conditions.join(' AND ')}`, parameters };
}

/** Rows only. Saving and deleting go through the photo queue, which keeps files and rows consistent. */
export function createPhotoRepository(database: SqlDatabase) {
  async function findPhoto(clause: string, parameters: SqlValue[] = []) {
    const [row] = await database.query<PhotoRow>(
      `SELECT * FROM photo ${clause} LIMIT 1`,
      parameters,
    );
    return row ? toPhoto(row) : null;
  }

  return {
    ...createProjectRepository(database),

    getPhoto: (id: string) => findPhoto('WHERE id = ?', [id]),

    /** The photo saved last, even if the clock or the time zone has since gone back. */
    getLatestPhoto: () => findPhoto('ORDER BY sequence DESC'),

    getLatestPositionedPhoto: (projectName: string) =>
      findPhoto(
        'WHERE projectName = ? AND lat IS NOT NULL ORDER BY sequence DESC',
        [projectName],
      ),

    /** The photo that follows the one with `id` in the gallery's order. */
    getOlderPhoto(id: string, projectName: string | null) {
      const { where, parameters } = buildWhereClause({ projectName });
      return findPhoto(
        `${where} AND (localDate, takenAt, sequence) <
          (SELECT localDate, takenAt, sequence FROM photo WHERE id = ?) ${NEWEST_FIRST}`,
        [...parameters, id],
      );
    },

    async listPhotos(request: PageRequest = {}): Promise<PhotoPage> {
      const { pageSize = DEFAULT_PAGE_SIZE } = request;
      const { where, parameters } = buildWhereClause(request);
      const rows = await database.query<PhotoRow>(
        `SELECT * FROM photo ${where} ${NEWEST_FIRST} LIMIT ?`,
        [...parameters, pageSize + 1],
      );
      const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
      return {
        photos: rows.slice(0, pageSize).map(toPhoto),
        nextCursor: lastRow
          ? [lastRow.localDate, lastRow.takenAt, lastRow.sequence]
          : null,
      };
    },

    listPhotoKeys(filter: PhotoFilter = {}) {
      const { where, parameters } = buildWhereClause(filter);
      return database.query<PhotoKey>(
        `SELECT id, localDate FROM photo ${where} ${NEWEST_FIRST}`,
        parameters,
      );
    },

    /** Lists the photos oldest first. An unknown id is ignored. */
    async listPhotosById(ids: readonly string[]): Promise<Photo[]> {
      // One JSON parameter avoids SQLite's limit on the parameter count.
      const rows = await database.query<PhotoRow>(
        `SELECT * FROM photo WHERE id IN (SELECT value FROM json_each(?))
          ORDER BY takenAt, sequence`,
        [JSON.stringify(ids)],
      );
      return rows.map(toPhoto);
    },

    countPhotosByDay(filter: PhotoFilter = {}) {
      const { where, parameters } = buildWhereClause(filter);
      return database.query<DayCount>(
        `SELECT localDate, COUNT(*) AS photoCount FROM photo ${where}
          GROUP BY localDate ORDER BY localDate DESC`,
        parameters,
      );
    },

    async listFileNames(): Promise<string[]> {
      const rows = await database.query<{ fileName: string }>(
        'SELECT fileName FROM photo',
      );
      return rows.map(row => row.fileName);
    },

    /** Also advances the project's counter, which a recovered photo can be ahead of. */
    async insertPhoto(photo: Photo): Promise<void> {
      const row = toRow(photo);
      const columns = Object.keys(row);
      const statements: SqlStatement[] = [
        {
          sql: `INSERT INTO photo (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
          parameters: Object.values(row),
        },
      ];
      if (photo.projectName !== null && photo.projectNumber !== null) {
        statements.push(
          buildCounterUpdate(photo.projectName, photo.projectNumber),
        );
      }
      await database.executeTransaction(statements);
    },

    async updateNote(id: string, note: string): Promise<void> {
      if (note.length > MAX_NOTE_LENGTH) {
        throw new RangeError(
          `note must have at most ${MAX_NOTE_LENGTH} characters, received ${note.length}`,
        );
      }
      await database.execute('UPDATE photo SET note = ? WHERE id = ?', [
        note.trim(),
        id,
      ]);
    },

    deleteRow: (fileName: string) =>
      database.execute('DELETE FROM photo WHERE fileName = ?', [fileName]),
  };
}

export type PhotoRepository = ReturnType<typeof createPhotoRepository>;
