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

function createEntry(
  { path, size, modifiedAt, fileId }: FileInfo,
  directory: string,
): TranscriptFile {
  const relativePath = path.slice(directory.length);
  const pathKey = hashText(relativePath);
  return {
    path,
    size,
    modifiedAt,
    fileId,
    pathKey,
    format: getFormat(relativePath),
  };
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

  function listFiles(path: string): FileInfo[] | null {
    return host.listFiles(path, SUFFIXES);
  }

  /** Makes `files` the only entries at or below `path`. An entry that exists is updated in place. */
  function replaceFiles(path: string, files: FileInfo[]): void {
    const listedPaths = new Set(files.map(file => file.path));
    for (const filePath of filesByPath.keys()) {
      if (isAtOrBelow(filePath, path) && !listedPaths.has(filePath)) {
        filesByPath.delete(filePath);
      }
    }
    for (const file of files) {
      const entry = filesByPath.get(file.path);
      if (entry === undefined) {
        filesByPath.set(file.path, createEntry(file, directory));
      } else {
        Object.assign(entry, file);
      }
    }
  }

  return {
    filesByPath,

    listAll() {
      // An assistant's directory also holds plugins and backups, which are not its transcripts.
      const standardFiles = standardRoots.flatMap(
        root => listFiles(root) ?? [],
      );
      if (standardFiles.length > 0) {
        roots = [...standardRoots, statusLinePath];
        replaceFiles(
          directory,
          standardFiles.concat(listFiles(statusLinePath) ?? []),
        );
        return true;
      }
      const files = listFiles(directory);
      roots = files === null ? [] : [directory];
      replaceFiles(directory, files ?? []);
      return files !== null;
    },

    listChanged(changedPaths) {
      const paths = changedPaths.map(removeTrailingSlashes);
      if (
        roots.length === 0 ||
        paths.some(path => isAtOrBelow(directory, path))
      ) {
        return false;
      }
      for (const path of new Set(paths)) {
        if (roots.some(root => isAtOrBelow(path, root))) {
          replaceFiles(path, listFiles(path) ?? []);
        }
      }
      return true;
    },
  };
}
