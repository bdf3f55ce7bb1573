import { closeSync, openSync, readdirSync, statSync } from 'node:fs';
import type {
  FileInfo,
  TranscriptHost,
} from '../../src/companion/scanner/TranscriptHost';
import { readMarkedLines } from './readMarkedLines';

/** Returns null if the file system refuses `operation`. */
function catchSystemError<Result>(operation: () => Result): Result | null {
  try {
    return operation();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall === undefined) {
      throw error;
    }
    return null;
  }
}

function collectFiles(path: string, suffixes: string[], files: FileInfo[]) {
  const hasSuffix = (name: string) =>
    suffixes.some(suffix => name.endsWith(suffix));
  const stats = statSync(path);
  if (stats.isFile() && hasSuffix(path)) {
    const modifiedAt = Math.round(stats.mtimeMs);
    files.push({ path, size: stats.size, modifiedAt, fileId: stats.ino });
  } else if (stats.isDirectory()) {
    for (const entry of readdirSync(path, { withFileTypes: true })) {
      if (entry.isDirectory() || hasSuffix(entry.name)) {
        catchSystemError(() =>
          collectFiles(`${path}/${entry.name}`, suffixes, files),
        );
      }
    }
  }
  return files;
}

export function createNodeTranscriptHost(): TranscriptHost {
  return {
    listFiles: (path, suffixes) =>
      catchSystemError(() => collectFiles(path, suffixes, [])),

    readMarkedLines: request =>
      catchSystemError(() => {
        const descriptor = openSync(request.path, 'r');
        try {
          return readMarkedLines(descriptor, request);
        } finally {
          closeSync(descriptor);
        }
      }),
  };
}
