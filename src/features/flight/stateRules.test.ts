import {MINUTE_MS} from '@/constants/time';

import {FARNBOROUGH} from '../../../test/factories/airports';
import {CRUISE} from '../../../test/factories/flights';
import {FlightScenario} from '../../../test/FlightScenario';

const HIGH_ORIGIN = {...FARNBOROUGH, elevationFt: 5400};

const getState = scenario => scenario.state.flight.state;
const startWelcome = welcomeExit =>
  new FlightScenario({welcomeEnabled: true, welcomeExit});

describe('Welcome', () => {
  it.each([
    ['time_1', 1],
    ['time_5', 5],
    ['time_10', 10],
  ])('ends on the clock with %s', (welcomeExit, minutes) => {
    const scenario = startWelcome(welcomeExit);
    expect(getState(scenario.advanceClock(minutes * MINUTE_MS - 1))).toBe(
      'welcome',
    );
    expect(getState(scenario.advanceClock(1))).toBe('ground');
  });

  it.each([
    ['speed_40', 41],
    ['speed_100', 101],
  ])(
    'ends with %s on the third fix at %d kt after parking',
    (welcomeExit, speedKt) => {
      const scenario = startWelcome(welcomeExit).receiveFix({speedKt: 0}, 5);
      expect(getState(scenario.receiveFix({speedKt}, 2))).toBe('welcome');
      expect(getState(scenario.receiveFix({speedKt}))).toBe('ground');
    },
  );

  it('counts again after a slow fix', () => {
    const scenario = startWelcome('speed_40')
      .receiveFix({speedKt: 45}, 2)
      .receiveFix({speedKt: 35})
      .receiveFix({speedKt: 45}, 2);
    expect(getState(scenario)).toBe('welcome');
  });

  it('ends on the third fix of a take-off below the trigger speed', () => {
    const scenario = startWelcome('speed_100');
    const climb = {speedKt: 70, altitudeFt: 800};
    expect(getState(scenario.receiveFix(climb, 2))).toBe('welcome');
    expect(getState(scenario.receiveFix(climb))).toBe('airborne');
  });
});

describe('take-off', () => {
  it.each([
    [41, 300, 'airborne'],
    [40, 300, 'ground'],
    [140, 299, 'ground'],
  ])(
    'at %d kt and %d ft above the altitude seen on the ground, the state is %s',
    (speedKt, heightFt, expected) => {
      const scenario = new FlightScenario()
        .receiveFix({altitudeFt: 700})
        .receiveFix({remainingNm: 299, speedKt, altitudeFt: 700 + heightFt}, 5);
      expect(getState(scenario)).toBe(expected);
    },
  );

  it('uses the elevation of the origin when the display starts in cruise', () => {
    expect(getState(new FlightScenario().cruiseTo(200))).toBe('airborne');
  });

  it('is not detected on the runway of a high origin', () => {
    const scenario = new FlightScenario({origin: HIGH_ORIGIN});
    expect(getState(scenario.receiveFix({speedKt: 120}, 5))).toBe('ground');
  });

  it('needs sustained speed away from the origin when altitude is unknown', () => {
    const fix = {speedKt: 140, altM: null};
    const scenario = new FlightScenario();
    expect(getState(scenario.receiveFix({...fix, remainingNm: 299}, 5))).toBe(
      'ground',
    );
    expect(getState(scenario.receiveFix({...fix, remainingNm: 297}))).toBe(
      'airborne',
    );
  });

  it('is detected below the elevation of a high origin', () => {
    const scenario = new FlightScenario({origin: HIGH_ORIGIN})
      .receiveFix({speedKt: 0})
      .receiveFix({remainingNm: 295, speedKt: 110, altitudeFt: 4000}, 3);
    expect(getState(scenario)).toBe('airborne');
  });

  it('is detected when a helicopter climbs first and accelerates in level flight', () => {
    const scenario = new FlightScenario()
      .receiveFix({speedKt: 0})
      .receiveFix({speedKt: 10, altitudeFt: 800}, 30)
      .receiveFix({speedKt: 80, altitudeFt: 800}, 5);
    expect(getState(scenario)).toBe('airborne');
  });

  it.each([4, 100])(
    'is detected in level flight after a first fix with zero speed, %d NM from the origin',
    flownNm => {
      const remainingNm = 300 - flownNm;
      const scenario = new FlightScenario()
        .receiveFix({...CRUISE, remainingNm, speedKt: 0})
        .cruiseTo(remainingNm - 0.1);
      expect(getState(scenario)).toBe('airborne');
    },
  );

  it('is detected in level flight when the display starts in a hover over the origin', () => {
    const scenario = new FlightScenario()
      .receiveFix({speedKt: 0, altitudeFt: 1500})
      .receiveFix({remainingNm: 297, speedKt: 110, altitudeFt: 1500}, 3);
    expect(getState(scenario)).toBe('airborne');
  });

  it('is not detected beyond the runway while at the elevation of the origin', () => {
    const scenario = new FlightScenario()
      .receiveFix({speedKt: 0})
      .receiveFix({remainingNm: 297, speedKt: 60}, 5);
    expect(getState(scenario)).toBe('ground');
  });

  it('has no time when the display starts in flight', () => {
    expect(
      new FlightScenario().cruiseTo(290).state.flight.takeoffAt,
    ).toBeNull();
  });
});

describe('arrival', () => {
  it.each([
    [1.9, 29, 'arrived'],
    [2.1, 29, 'airborne'],
    [1.9, 30, 'airborne'],
  ])(
    'at %d NM and %d kt, the state is %s',
    (remainingNm, speedKt, expected) => {
      const scenario = new FlightScenario()
        .takeOff()
        .receiveFix({remainingNm, speedKt});
      expect(getState(scenario)).toBe(expected);
    },
  );

  it('needs a take-off first', () => {
    expect(getState(new FlightScenario({routeNm: 1}).parkAtDestination())).toBe(
      'ground',
    );
  });
});
