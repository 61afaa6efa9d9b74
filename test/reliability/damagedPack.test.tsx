import {createPackBytes} from '../factories/packs';
import {seedInstalledRegion} from '../factories/regions';
import {createFakeServices} from '../fakes/createFakeServices';
import {layOutMaps, listMapTexts} from '../mapQueries';
import {renderDisplay} from '../renderDisplay';

it.each([
  ['missing', (files, path) => files.delete(path)],
  [
    'truncated',
    (files, path) => files.set(path, files.get(path).slice(0, 100)),
  ],
])(
  'continues the flight on the coordinate grid when the pack file is %s',
  async (_, damageFile) => {
    const services = createFakeServices();
    seedInstalledRegion(services, {bytes: createPackBytes()});
    const {files} = services.fileStore;
    const [packPath] = files.keys();
    damageFile(files, packPath);

    await renderDisplay({pageLock: 'far'}, services);
    await layOutMaps();

    expect(listMapTexts()).toContainEqual(expect.stringMatching(/°N/));
  },
);
