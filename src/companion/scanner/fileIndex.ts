import { hashText } from '../../domain/transcripts/hashText';
import { STATUS_LINE_FILE_NAME } from '../../domain/transcripts/statusLineRows';
import type { FileInfo, TranscriptHost } from './TranscriptHost';

const TRANSCRIPT_DIRECTORIES = ['projects', 'sessions', 'archived_sessions'];
const COMPRESSED_SUFFIX = '.jsonl.zst';
const SUFFIXES = ['.jsonl', COMPRESSED_SUFFIX, STATUS_LINE_FILE_NAME];
const CODEX_PATH_PATTERN = /^\/(archived_)?sessions\/|\/rollout-[^/]*$/;

export type FileFormat = 'claude' | 'codex' | 'statusLine' | 'compressed';

export type TranscriptFile = FileInfo & { pathKey: number; format: FileFormat };

/** The transcripts that one directory holds now. */
export type FileIndex = {
  filesByPath: Map<string, TranscriptFile>;
  /** Lists the whole directory. Returns false if it cannot be read. */
  listAll(): boolean;
  /** Lists `paths` again. Returns false, and lists nothing, if one of them calls for `listAll`. */
  listChanged(paths: string[]): boolean;
};

function isAtOrBelow(path: string, ancestorPath: string): boolean {
  return (
    path.startsWith(ancestorPath) &&
    (path.length === ancestorPath.length || path[ancestorPath.length] === '/')
  );
}

function removeTrailingSlashes(path: string): string {
  return path.replace(/(.)\/+$/, '$1');
}

function getFormat(relativePath: string): FileFormat {
  if (relativePath.endsWith(STATUS_LINE_FILE_NAME)) {
    return 'statusLine';
  }
  if (relativePath.endsWith(COMPRESSED_SUFFIX)) {
    return 'compressed';
  }
  return CODEX_PATH_PATTERN.test(relativePath) ? 'codex' : 'claude';
}

export function createFileIndex(
  host: TranscriptHost,
  directoryPath: string,
): FileIndex {
  const directory = removeTrailingSlashes(directoryPath);
  const statusLinePath = `${directory}/${STATUS_LINE_FILE_NAME}`;
  const standardRoots = TRANSCRIPT_DIRECTORIES.map(
    name => `${directory}/${name}`,
  );
  const filesByPath = new Map<string, TranscriptFile>();
  let roots: string[] = [];

  /** Returns false if `path` cannot be read. */
  function addFiles(path: string): boolean {
    const files = host.listFiles(path, SUFFIXES);
    for (const file of files ?? []) {
      const relativePath = file.path.slice(directory.length);
      filesByPath.set(file.path, {
        ...file,
        pathKey: hashText(relativePath),
        format: getFormat(relativePath),
      });
    }
    return files !== null;
  }

  function removeFiles(path: string): void {
    if (filesByPath.delete(path)) {
      return;
    }
    for (const filePath of filesByPath.keys()) {
      if (isAtOrBelow(filePath, path)) {
        filesByPath.delete(filePath);
      }
    }
  }

  return {
    filesByPath,

    listAll() {
      filesByPath.clear();
      // An assistant's directory also holds plugins and backups, which are not its transcripts.
      standardRoots.forEach(addFiles);
      if (filesByPath.size > 0) {
        roots = [...standardRoots, statusLinePath];
        addFiles(statusLinePath);
        return true;
      }
      const isReadable = addFiles(directory);
      roots = isReadable ? [directory] : [];
      return isReadable;
    },

    listChanged(changedPaths) {
      const paths = changedPaths.map(removeTrailingSlashes);
      if (roots.length === 0 || paths.some(p => isAtOrBelow(directory, p))) {
        return false;
      }
      for (const path of new Set(paths)) {
        if (roots.some(root => isAtOrBelow(path, root))) {
          removeFiles(path);
          addFiles(path);
        }
      }
      return true;
    },
  };
}
