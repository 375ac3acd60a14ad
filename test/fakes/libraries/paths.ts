// expo-file-system: FileSystemPath.kt, FileSystemFile.kt, FileSystemDirectory.kt and fsops/
import fs from 'node:fs';
import { posix } from 'node:path';
import { awaited, handToJavaScript, synchronous } from '../android/calls';
import * as disk from '../android/disk';
import { deleteByPath, moveByPath, rowByPath } from '../android/mediaStore';
import { demand, isContent, isPermitted, javaPathOf, pathOf } from '../android/uris';

type Part = string | { uri: string };

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

/** `Paths.join` escapes only these few characters. */
function join([first, ...rest]: Part[]): string {
  const text = (part: Part = '') => (typeof part === 'string' ? part : part.uri);
  const url = new URL(text(first));
  const escaped = rest.map((part) => text(part).replace(/[%\\\s?#]/g, encodeURIComponent));
  url.pathname = posix.join(url.pathname, ...escaped);
  return url.href;
}

const statAt = (uri: string) => disk.statOf(pathOf(uri));

class Entry {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  get name() {
    return posix.basename(decodeURIComponent(new URL(this.uri).pathname));
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri, '..');
  }

  delete() {
    synchronous('delete', () => {
      demand(this.uri, 'WRITE');
      if (!statAt(this.uri)) throw new Error(`uri '${this.uri}' does not exist`);
      deleteByPath(javaPathOf(this.uri));
    });
  }
}

export class Directory extends Entry {
  constructor(...parts: Part[]) {
    super(...parts);
    this.uri = this.uri.replace(/\/?$/, '/');
  }

  get exists() {
    const exists = () => isPermitted(this.uri, 'READ') && !!statAt(this.uri)?.isDirectory();
    return synchronous('Directory.exists', exists);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    synchronous('Directory.create', () => {
      demand(this.uri, 'WRITE');
      if (statAt(this.uri)) {
        if (!idempotent) throw new Error('Unable to create file or directory: it already exists');
      } else {
        fs.mkdirSync(disk.onDisk(javaPathOf(this.uri)), { recursive: intermediates });
      }
    });
  }

  createDirectory(name: string) {
    return synchronous('Directory.createDirectory', () => {
      demand(this.uri, 'WRITE');
      const child = `${javaPathOf(this.uri)}/${name}`;
      disk.makeFolders(child);
      return new Directory(disk.fileUriOf(child));
    });
  }

  list() {
    return synchronous('Directory.list', () => {
      demand(this.uri, 'READ');
      const folder = pathOf(this.uri.slice(0, -1));
      if (folder === null || !disk.statOf(folder)) return [];
      return fs.readdirSync(disk.onDisk(folder), { withFileTypes: true }).map((entry) => {
        const uri = disk.fileUriOf(`${folder}/${entry.name}`);
        return entry.isDirectory() ? new Directory(uri) : new File(uri);
      });
    });
  }
}

export class File extends Entry {
  get exists() {
    const exists = () => isPermitted(this.uri, 'READ') && !!statAt(this.uri)?.isFile();
    return synchronous('File.exists', exists);
  }

  get size() {
    return synchronous('File.size', () => (statAt(this.uri) ? statAt(this.uri)!.size : null));
  }

  get lastModified() {
    return synchronous('File.lastModified', () => {
      this.validateType();
      if (this.uri.startsWith('content://media/')) return null;
      return Math.round(statAt(this.uri)?.mtimeMs ?? 0);
    });
  }

  bytes() {
    const read = () => handToJavaScript(fs.readFileSync(disk.onDisk(pathOf(this.uri)!)));
    return awaited('File.bytes', read);
  }

  open(mode = FileMode.ReadWrite) {
    const descriptor = synchronous('File.open', () =>
      fs.openSync(disk.onDisk(javaPathOf(this.uri)), mode === FileMode.ReadOnly ? 'r' : 'a+'),
    );
    return {
      offset: 0,
      readBytes(length: number) {
        const buffer = Buffer.alloc(length);
        const read = synchronous('FileHandle.readBytes', () =>
          fs.readSync(descriptor, buffer, 0, length, this.offset),
        );
        this.offset += read;
        return handToJavaScript(buffer.subarray(0, read));
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  copy(to: File | Directory, { overwrite = false } = {}) {
    return awaited('File.copy', () => {
      const target = this.prepareTarget(to, overwrite);
      return disk.copyBytes(pathOf(this.uri)!, target);
    });
  }

  move(to: File | Directory, { overwrite = false } = {}) {
    return awaited('File.move', () => {
      demand(this.uri, 'WRITE');
      this.moveTo(this.prepareTarget(to, overwrite));
    });
  }

  rename(name: string) {
    synchronous('File.rename', () => {
      this.validateType();
      demand(this.uri, 'WRITE');
      if (/^\.{0,2}$|[/\\]/.test(name)) throw new Error('child name must be a single path segment');
      const from = javaPathOf(this.uri);
      const to = `${posix.dirname(from)}/${name}`;
      // `Files.move` does nothing when both paths lead to one file.
      if (to === from || (rowByPath(to) && rowByPath(to) === rowByPath(from))) {
        this.uri = disk.fileUriOf(to);
      } else if (disk.statOf(rowByPath(to)?.path ?? to)) {
        throw new Error(`java.nio.file.FileAlreadyExistsException: ${to}`);
      } else {
        this.moveTo(to);
      }
    });
  }

  private moveTo(path: string) {
    moveByPath(javaPathOf(this.uri), path);
    this.uri = disk.fileUriOf(path);
  }

  private validateType() {
    demand(this.uri, 'READ');
    if (statAt(this.uri) && statAt(this.uri)!.isDirectory()) {
      throw new Error('A folder with the same name already exists in the file location');
    }
  }

  private prepareTarget(to: File | Directory, overwrite: boolean): string {
    this.validateType();
    demand(to.uri, 'WRITE');
    if (isContent(this.uri) && !statAt(this.uri)) throw new Error('Source has no file name');
    const target = javaPathOf(to.uri) + (to instanceof Directory ? `/${this.name}` : '');
    if (!disk.statOf(posix.dirname(target))) throw new Error('The destination path does not exist');
    if (disk.statOf(rowByPath(target)?.path ?? target)) {
      if (!overwrite) throw new Error('Destination already exists');
      deleteByPath(target);
    }
    return target;
  }
}

export const Paths = {
  cache: new Directory(disk.fileUriOf(disk.CACHE)),
  document: new Directory(disk.fileUriOf(disk.DOCUMENTS)),
};
