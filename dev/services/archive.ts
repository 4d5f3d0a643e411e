import { Zip, ZipPassThrough } from 'fflate';

import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { joinChunks } from '~/lib/storage/joinChunks';
import type { ArchiveService } from '~/services/archive';
import type { FilePath } from '~/services/files';
import type { Simulator } from '~dev/simulator/state';

import { parseUriPath, type SimulatedFiles } from './files';

interface Dependencies {
  simulator: Simulator;
  files: SimulatedFiles;
}

/** Writes a real ZIP into the simulated file system, one entry per timer task. */
export function createSimulatedArchive({
  simulator,
  files,
}: Dependencies): ArchiveService {
  return {
    async createZip({ directoryUri, archiveUri, signal, onProgress }) {
      const directory = parseUriPath(directoryUri) as FilePath;
      const archivePath = parseUriPath(archiveUri) as FilePath;
      const names = await files.listNames(directory);
      const chunks: Uint8Array[] = [];
      const archive = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
      });

      // As on a phone, a partial archive exists from the start.
      await files.writeFile(archivePath, '');
      for (const [index, name] of names.entries()) {
        await yieldToEventLoop();
        if (signal.aborted) throw new Error('Operation cancelled');
        // iOS gives no cause.
        if (simulator.getState().isDiskFull) throw new Error('unable to zip');

        const path: FilePath = `${directory}/${name}`;
        const entry = new ZipPassThrough(name);
        entry.mtime = (await files.getInfo(path))?.modifiedAtMs;
        archive.add(entry);
        entry.push(await files.readBytes(path), true);
        onProgress((index + 1) / names.length);
      }
      archive.end();
      await files.writeFile(archivePath, joinChunks(chunks));
    },
  };
}
