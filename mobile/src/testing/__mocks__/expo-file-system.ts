import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { device } from '../device';

function needRoom() {
  if (device.diskFull) throw new Error('No space left on device');
}

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace('file://', '')));
    this.uri = `file://${this.path}`;
    this.name = basename(this.path);
    // As java.net.URI does, with the signs that the library leaves unescaped.
    if (/[[\]^|]/.test(this.name)) throw new Error('Illegal character in path');
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  open() {
    return {
      readBytes: (length) => new Uint8Array(fs.readFileSync(this.path)).slice(0, length),
      close() {},
    };
  }
  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    needRoom();
    fs.writeFileSync(this.path, content);
  }
  copy(target) {
    needRoom();
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
}

export const Paths = {
  get cache() {
    return new Directory(device.disk, 'cache');
  },
  get document() {
    return new Directory(device.disk, 'document');
  },
};
