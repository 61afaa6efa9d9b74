import {createBuildCommand} from './createBuildCommand';
import {InputFileError} from './InputFileError';

async function runCommand(commandArguments, runBuild = jest.fn()) {
  await createBuildCommand(runBuild)
    .exitOverride()
    .configureOutput({writeErr: () => {}})
    .parseAsync(commandArguments, {from: 'user'});
  return runBuild.mock.calls[0][0];
}

it('builds every region by default, Europe first', async () => {
  expect((await runCommand([])).regionIds).toEqual([
    'europe',
    'north_america',
    'asia',
    'world',
  ]);
});

it('builds each repeated --region once', async () => {
  const {regionIds} = await runCommand([
    '--region=asia',
    '--region=europe',
    '--region=asia',
  ]);

  expect(regionIds).toEqual(['europe', 'asia']);
});

it.each(['North America', 'north-america', ' NORTH_AMERICA '])(
  'accepts --region "%s"',
  async text => {
    expect((await runCommand(['--region', text])).regionIds).toEqual([
      'north_america',
    ]);
  },
);

it('names an unknown region and lists the known ones', async () => {
  await expect(runCommand(['--region=africa'])).rejects.toThrow(
    /--region.*'africa'.*europe, north_america, asia, world/,
  );
});

it('names an unknown option', async () => {
  await expect(runCommand(['--peak-file=a'])).rejects.toThrow('--peak-file');
});

it('reports an unusable input file as a command error', async () => {
  const runBuild = jest
    .fn()
    .mockRejectedValue(
      new InputFileError('--peaks-file', 'a.geojson', 'empty'),
    );

  await expect(runCommand([], runBuild)).rejects.toMatchObject({
    exitCode: 1,
    message: "error: cannot use --peaks-file 'a.geojson': empty",
  });
});
