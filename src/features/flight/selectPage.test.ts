import {SECOND_MS} from '@/constants/time';

import {FlightScenario} from '../../../test/FlightScenario';
import {selectUpcomingPage} from './selectPage';

const WITH_PICTURE = {pageOptions: {hasArrivalPicture: true}};

/** The current page and the page after each of four 20 s intervals. */
function listPages(scenario) {
  return [0, 20, 20, 20, 20].map(seconds =>
    scenario.advanceClock(seconds * SECOND_MS).getPage(),
  );
}

describe('rotation', () => {
  it('steps through far, close and info every 20 s', () => {
    expect(listPages(new FlightScenario().cruiseTo(200))).toEqual([
      'far',
      'close',
      'info',
      'far',
      'close',
    ]);
  });

  it('adds the crew page', () => {
    const scenario = new FlightScenario({
      pageOptions: {hasCrewPage: true},
    }).cruiseTo(200);
    expect(listPages(scenario)).toEqual([
      'far',
      'close',
      'info',
      'crew',
      'far',
    ]);
  });

  it.each([
    ['origin', 271],
    ['destination', 29],
  ])('gives way to close zoom within 30 NM of the %s', (_, remainingNm) => {
    const pages = listPages(new FlightScenario().cruiseTo(remainingNm));
    expect(new Set(pages)).toEqual(new Set(['close']));
  });

  it('resumes with a full interval of the route view', () => {
    const scenario = new FlightScenario().takeOff().cruiseTo(269);
    expect(scenario.advanceClock(19 * SECOND_MS).getPage()).toBe('far');
  });

  it('continues when the clock is set back', () => {
    const scenario = new FlightScenario()
      .cruiseTo(200)
      .advanceClock(-90 * SECOND_MS);
    expect(listPages(scenario).slice(0, 2)).toEqual(['far', 'close']);
  });

  it.each([
    [17, null],
    [18, 'close'],
  ])('after %d s, the upcoming page is %s', (seconds, expected) => {
    const {state, nowMs} = new FlightScenario().advanceClock(
      seconds * SECOND_MS,
    );
    expect(selectUpcomingPage(state, nowMs)).toBe(expected);
  });
});

describe('a page lock', () => {
  it('overrides close zoom', () => {
    expect(new FlightScenario({pageLock: 'far'}).takeOff().getPage()).toBe(
      'far',
    );
  });

  it('overrides the arrived page', () => {
    const scenario = new FlightScenario({pageLock: 'info'})
      .takeOff()
      .parkAtDestination();
    expect(scenario.getPage()).toBe('info');
  });

  it('applies after Welcome when both are planned', () => {
    expect(
      new FlightScenario({pageLock: 'info', welcomeEnabled: true}).getPage(),
    ).toBe('welcome');
  });
});

describe('the arrival picture', () => {
  it('shows for 30 s from a single fix at 25 NM', () => {
    const scenario = new FlightScenario(WITH_PICTURE).cruiseTo(25);
    expect(scenario.advanceClock(29 * SECOND_MS).getPage()).toBe('picture');
    expect(scenario.advanceClock(SECOND_MS).getPage()).toBe('close');
  });

  it('does not show on a second approach', () => {
    const scenario = new FlightScenario(WITH_PICTURE)
      .cruiseTo(25)
      .cruiseTo(35)
      .cruiseTo(25);
    expect(scenario.getPage()).toBe('close');
  });

  it('does not show when the destination has none', () => {
    expect(new FlightScenario().cruiseTo(25).getPage()).toBe('close');
  });

  it('waits for the second half of a short route', () => {
    const scenario = new FlightScenario({
      ...WITH_PICTURE,
      routeNm: 20,
    }).takeOff();
    expect(scenario.cruiseTo(10.1).getPage()).toBe('close');
    expect(scenario.cruiseTo(9.9).getPage()).toBe('picture');
  });

  it('waits until a page lock is released', () => {
    const scenario = new FlightScenario({...WITH_PICTURE, pageLock: 'info'});
    expect(scenario.cruiseTo(25).getPage()).toBe('info');
    scenario.dispatchAction({type: 'page_lock_changed', pageLock: 'auto'});
    expect(scenario.cruiseTo(15).getPage()).toBe('picture');
  });
});

describe('the arrived page', () => {
  const completeFlight = () =>
    new FlightScenario().takeOff().parkAtDestination();

  it('shows at the destination', () => {
    expect(completeFlight().getPage()).toBe('arrived');
  });

  it('gives way to the map after a stop-and-go', () => {
    expect(
      completeFlight().receiveFix({remainingNm: 1, speedKt: 70}, 5).getPage(),
    ).toBe('close');
  });

  it('does not return after landing at another airport', () => {
    expect(
      completeFlight().receiveFix({remainingNm: 17, speedKt: 0}).getPage(),
    ).toBe('close');
  });
});
