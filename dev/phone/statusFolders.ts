import fs from 'node:fs';
import { PortError, type StatusFolderPort } from '@/ports';
import { namesIn, statOf, withFileErrors, writeWhole, type Disk } from './disk';
import { RECORDS_FOLDER } from './layout';
import { documentUriOf, parseDocumentUri, treeUriOf } from './uris';

// What Android's documents provider reports for a folder.
const FOLDER_BYTES = 4096;

export function createStatusFolders(disk: Disk) {
  const grantsFile = disk.resolve(RECORDS_FOLDER, 'grants');
  const answers: (string | null)[] = [];
  const hints: string[] = [];

  const granted = (): string[] =>
    statOf(grantsFile) ? fs.readFileSync(grantsFile, 'utf8').split('\n') : [];
  const isGranted = (folder: string) => granted().includes(treeUriOf(folder));
  const store = (uris: string[]) => writeWhole(grantsFile, uris.filter(Boolean).join('\n'));

  function grant(folder: string): string {
    if (!isGranted(folder)) store([...granted(), treeUriOf(folder)]);
    return treeUriOf(folder);
  }

  /** A link that leads out of the phone counts as missing. */
  function sharedStat(relative: string | null) {
    try {
      return relative === null ? undefined : statOf(disk.resolveShared(relative));
    } catch {
      return undefined;
    }
  }
  const isFolder = (relative: string) => sharedStat(relative)?.isDirectory() ?? false;

  function grantedPath(uri: string): string | null {
    const { tree, document } = parseDocumentUri(uri);
    return tree !== null && document?.startsWith(`${tree}/`) && isGranted(tree) ? document : null;
  }

  const port = withFileErrors<StatusFolderPort>({
    async pick(hintUri) {
      hints.push(hintUri);
      const [folder = parseDocumentUri(hintUri).document] = answers.splice(0, 1);
      return folder !== null && isFolder(folder) ? grant(folder) : null;
    },
    async list(folderUri) {
      const { tree } = parseDocumentUri(folderUri);
      if (tree === null || !isGranted(tree) || !isFolder(tree)) throw new PortError('grant-lost');
      return namesIn(disk.resolveShared(tree)).map((name) => documentUriOf(tree, name));
    },
    async size(fileUri) {
      const stats = sharedStat(grantedPath(fileUri));
      return stats?.isDirectory() ? FOLDER_BYTES : (stats?.size ?? 0);
    },
    async modifiedAt(fileUri) {
      const stats = sharedStat(grantedPath(fileUri));
      return stats?.isFile() ? Math.round(stats.mtimeMs) : null;
    },
  });

  return {
    port,
    hints,
    fileOf(uri: string): string {
      const relative = grantedPath(uri);
      if (relative === null || !sharedStat(relative)?.isFile()) throw new PortError('not-found');
      return disk.resolveShared(relative);
    },
    controls: {
      /** Gives the folder's tree URI. */
      grant,
      /** One folder's grant, or all of them. */
      revoke(folder?: string) {
        store(folder === undefined ? [] : granted().filter((uri) => uri !== treeUriOf(folder)));
      },
      /** Queues a choice, or null to cancel. With none queued, the hinted folder is chosen. */
      answerPicker(folder: string | null) {
        if (folder !== null) fs.mkdirSync(disk.resolveShared(folder), { recursive: true });
        answers.push(folder);
      },
      /** What a picker shows at a folder, or at its nearest existing parent. */
      browse(wanted: string) {
        const segments = wanted.split('/').filter(Boolean);
        while (segments.length > 0 && !isFolder(segments.join('/'))) segments.pop();
        const folder = segments.join('/');
        const entries = namesIn(disk.resolveShared(folder)).flatMap((name) => {
          const stats = sharedStat(`${folder}/${name}`);
          return stats ? [{ name, isFolder: stats.isDirectory(), size: stats.size }] : [];
        });
        return { folder, entries };
      },
    },
  };
}
