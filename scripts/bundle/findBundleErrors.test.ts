import path from 'node:path';

import {findBundleErrors} from './findBundleErrors';

const PROJECT_DIRECTORY = path.resolve('/home/dev/project');
const STYLE_MODULE = 'node_modules/react-native-css-interop/.cache/ios.js';

function findErrors(extraModules) {
  const modules = {[STYLE_MODULE]: '{"flex-1":{}}', ...extraModules};
  const sourceMap = {
    sources: Object.keys(modules).map(name =>
      path.join(PROJECT_DIRECTORY, name),
    ),
    sourcesContent: Object.values(modules),
  };
  return findBundleErrors(sourceMap, PROJECT_DIRECTORY);
}

it.each(['dev', 'scripts', 'test'])('reports a module from %s/', directory => {
  const source = path.join(directory, 'module.ts');

  expect(findErrors({[source]: ''})).toEqual([
    `${source} is development tooling`,
  ]);
});

it("accepts a module from a library's own test directory", () => {
  expect(findErrors({'node_modules/library/test/index.js': ''})).toEqual([]);
});

it('reports an empty NativeWind style module', () => {
  expect(findErrors({[STYLE_MODULE]: ''})).toEqual([
    'NativeWind compiled no style for flex-1',
  ]);
});
