import type { SqlDatabase, SqlStatement } from '~/services/storage';

import { isSameProject, matchProjectName } from './projectName';
import type { Photo, ProjectNumber } from './types';

export function buildCounterUpdate(
  projectName: string,
  projectNumber: number,
): SqlStatement {
  return {
    sql: `INSERT INTO projectCounter VALUES (?, ?)
      ON CONFLICT (projectName) DO UPDATE SET lastNumber = MAX(lastNumber, excluded.lastNumber)`,
    parameters: [projectName, projectNumber],
  };
}

function buildProjectUpdate(
  id: string,
  { projectName, projectNumber }: ProjectNumber,
): SqlStatement {
  return {
    sql: 'UPDATE photo SET projectName = ?, projectNumber = ? WHERE id = ?',
    parameters: [projectName, projectNumber, id],
  };
}

/** Projects and their numbers. The photo queue serializes the calls that assign a number. */
export function createProjectRepository(database: SqlDatabase) {
  /** Lists the projects that have photos, most recently used first. */
  function listProjects() {
    return database.query<{ projectName: string; photoCount: number }>(
      `SELECT projectName, COUNT(*) AS photoCount FROM photo WHERE projectName IS NOT NULL
        GROUP BY projectName ORDER BY MAX(sequence) DESC`,
    );
  }

  /** Each spelling of a name has a counter row, and the highest one counts. */
  async function getNextProjectNumber(projectName: string): Promise<number> {
    const counters = await database.query<{
      projectName: string;
      lastNumber: number;
    }>('SELECT * FROM projectCounter ORDER BY lastNumber DESC');
    const counter = counters.find(row =>
      isSameProject(row.projectName, projectName),
    );
    return (counter?.lastNumber ?? 0) + 1;
  }

  async function buildMove(photos: readonly Photo[], typedName: string) {
    const earlierNames = (await listProjects()).map(row => row.projectName);
    const projectName = matchProjectName(typedName, earlierNames);
    let nextNumber = await getNextProjectNumber(projectName);

    // Names are compared exactly here: stored projects that differ in case can have the same numbers.
    const movedPhotos = photos.filter(
      photo => photo.projectName !== projectName,
    );
    const updates = movedPhotos.map(photo =>
      buildProjectUpdate(photo.id, {
        projectName,
        // A counter never goes back, so the number on the image is still free in its project.
        projectNumber:
          photo.stampedProjectName === projectName
            ? photo.stampedProjectNumber
            : nextNumber++,
      }),
    );
    return [...updates, buildCounterUpdate(projectName, nextNumber - 1)];
  }

  return {
    listProjects,
    getNextProjectNumber,

    /** Commits the number before it is stamped, so a crash can skip a number but not repeat one. */
    async reserveProjectNumber(projectName: string): Promise<number> {
      const projectNumber = await getNextProjectNumber(projectName);
      const { sql, parameters } = buildCounterUpdate(
        projectName,
        projectNumber,
      );
      await database.execute(sql, parameters);
      return projectNumber;
    },

    /** Gives the photos the project's next numbers, in their order, in one transaction. */
    async updateProject(photos: readonly Photo[], projectName: string | null) {
      await database.executeTransaction(
        projectName === null
          ? photos.map(({ id }) =>
              buildProjectUpdate(id, { projectName, projectNumber: null }),
            )
          : await buildMove(photos, projectName),
      );
    },
  };
}
