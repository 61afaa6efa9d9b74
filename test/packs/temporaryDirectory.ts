import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Gives each test of the calling file an empty directory. */
export function setUpTemporaryDirectory() {
  let directory = '';
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'cabin-atlas-'));
  });
  afterEach(() => rmSync(directory, {recursive: true}));

  return {
    getPath: (fileName = '') => join(directory, fileName),
    writeFile(fileName, content) {
      writeFileSync(join(directory, fileName), content);
      return join(directory, fileName);
    },
  };
}
