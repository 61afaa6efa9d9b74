import {
  createCruiseObservation,
  createPeak,
  offsetPosition,
} from '../../../../test/factories/nearbyFeatures';
import {FakeMapSource} from '../../../../test/fakes/FakeMapSource';
import {updateNearbySelection} from './updateNearbySelection';

/** Selects North Peak while flying north at time 0. */
async function startSelection() {
  const source = new FakeMapSource({
    labels: [
      createPeak('North Peak', offsetPosition(0, 20)),
      createPeak('South Peak', offsetPosition(180, 20)),
    ],
  });
  let selection = null;
  async function selectName(overrides = {}) {
    selection = await updateNearbySelection(
      selection,
      createCruiseObservation(overrides),
      source,
    );
    return selection.feature?.name;
  }
  await selectName();
  return {source, selectName};
}

it('keeps a feature for 20 s although a better one appears', async () => {
  const {selectName} = await startSelection();

  expect(await selectName({trackDeg: 180, nowMs: 19_999})).toBe('North Peak');
});

it('changes to a better feature after 20 s', async () => {
  const {selectName} = await startSelection();

  expect(await selectName({trackDeg: 180, nowMs: 20_000})).toBe('South Peak');
});

it('keeps the next feature for 20 s too', async () => {
  const {selectName} = await startSelection();
  await selectName({trackDeg: 180, nowMs: 30_000});

  expect(await selectName({trackDeg: 0, nowMs: 49_000})).toBe('South Peak');
});

it('does not change to a feature that is only slightly better', async () => {
  const {selectName} = await startSelection();

  expect(await selectName({trackDeg: 100, nowMs: 60_000})).toBe('North Peak');
});

it('drops a feature at once when the position jumps away', async () => {
  const {selectName} = await startSelection();

  expect(
    await selectName({position: offsetPosition(90, 200), nowMs: 1000}),
  ).toBeUndefined();
});

it('reads no tile after a move of only 4 NM', async () => {
  const {source, selectName} = await startSelection();
  const getTiles = jest.spyOn(source, 'getTiles');

  await selectName({position: offsetPosition(0, 4), nowMs: 30_000});

  expect(getTiles).not.toHaveBeenCalled();
});
