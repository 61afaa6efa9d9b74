import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {seedCrew} from '../../../test/factories/crew';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

const ROW_HEIGHT = 80;

async function openCrew(memberCount) {
  const services = createFakeServices({isTablet: true});
  seedInstalledRegion(services);
  await seedCrew(services, memberCount);
  await renderApp(services);
  await pressButton(/^Crew/);
  return services;
}

async function reopenCrew(services) {
  await restartApp(services);
  await pressButton(/^Crew/);
}

function getRows() {
  return screen.getAllByRole('button', {name: /^Edit Member/});
}

function listMemberNumbers() {
  return getRows().map(row => Number(/\d+/.exec(row.props.accessibilityLabel)));
}

async function dragFirstRow(rowCount, finalState = State.END) {
  const translationY = rowCount * ROW_HEIGHT;
  for (const row of getRows()) {
    await fireEventAsync(row, 'layout', {
      nativeEvent: {layout: {height: ROW_HEIGHT}},
    });
  }
  await advanceTime(0);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-row-0'), [
      {state: State.ACTIVE},
      {translationY},
      {state: finalState, translationY},
    ]),
  );
}

describe('CrewScreen', () => {
  it('explains the crew page when there is no crew', async () => {
    await openCrew(0);

    expect(screen.getByText('Introduce your crew')).toBeOnTheScreen();
  });

  it('stores the order after a drag', async () => {
    const services = await openCrew(3);

    await dragFirstRow(1.2);
    await reopenCrew(services);

    expect(listMemberNumbers()).toEqual([2, 1, 3]);
  });

  it('ends a drag past the list at its last row', async () => {
    await openCrew(3);

    await dragFirstRow(10);

    expect(listMemberNumbers()).toEqual([2, 3, 1]);
  });

  it('keeps the order when the system cancels a drag', async () => {
    await openCrew(3);

    await dragFirstRow(2, State.CANCELLED);

    expect(listMemberNumbers()).toEqual([1, 2, 3]);
  });

  it.each([
    ['up', [2, 1, 3]],
    ['down', [1, 3, 2]],
  ])('moves a member %s with a button', async (direction, expectedOrder) => {
    await openCrew(3);

    await pressButton('Reorder');
    await pressButton(`Move Member 2 ${direction}`);

    expect(listMemberNumbers()).toEqual(expectedOrder);
  });

  it('disables the moves past either end of the list', async () => {
    await openCrew(2);

    await pressButton('Reorder');

    expect(screen.getByLabelText('Move Member 1 up')).toBeDisabled();
    expect(screen.getByLabelText('Move Member 2 down')).toBeDisabled();
  });

  it.each(['On this flight: Member 1', 'Show the crew page'])(
    'stores the switch "%s"',
    async name => {
      const services = await openCrew(2);

      await pressControl('switch', name);
      await reopenCrew(services);

      expect(screen.getByRole('switch', {name})).not.toBeChecked();
    },
  );

  it('says that the page is skipped when nobody is on the flight', async () => {
    await openCrew(1);

    await pressControl('switch', 'On this flight: Member 1');

    expect(screen.getByText(/^Nobody is on this flight/)).toBeOnTheScreen();
  });
});
