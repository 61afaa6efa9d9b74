import {CRUISE} from '../../../test/factories/flights';
import {FlightScenario} from '../../../test/FlightScenario';

it('plays departure at take-off', () => {
  expect(new FlightScenario().takeOff().listPlayedSlots()).toEqual([
    'departure',
  ]);
});

it.each([
  ['midflight', 150, 300],
  ['arrival', 40, 300],
  ['arrival', 40, 81],
  ['arrival', 15, 60],
])('plays %s with %d NM left of %d NM', (slot, triggerNm, routeNm) => {
  const scenario = new FlightScenario({routeNm}).takeOff();
  expect(scenario.cruiseTo(triggerNm + 0.1).listPlayedSlots()).not.toContain(
    slot,
  );
  expect(scenario.cruiseTo(triggerNm - 0.1).listPlayedSlots()).toContain(slot);
});

it('plays nothing while parked before a short flight', () => {
  const scenario = new FlightScenario({routeNm: 17}).receiveFix(
    {speedKt: 0},
    10,
  );
  expect(scenario.listPlayedSlots()).toEqual([]);
});

it('plays nothing at 40 kt or less', () => {
  const scenario = new FlightScenario()
    .takeOff()
    .receiveFix({remainingNm: 149, speedKt: 39});
  expect(scenario.listPlayedSlots()).toEqual(['departure']);
});

describe('a late start', () => {
  it('skips departure when the first fix is in the climb', () => {
    const scenario = new FlightScenario().cruiseTo(295).cruiseTo(149);
    expect(scenario.listPlayedSlots()).toEqual(['midflight']);
  });

  it('skips departure when the first fix in the climb has no speed', () => {
    const scenario = new FlightScenario()
      .receiveFix({...CRUISE, remainingNm: 295, speedMs: null})
      .cruiseTo(294);
    expect(scenario.listPlayedSlots()).toEqual([]);
  });

  it('plays departure when the first fix is on the take-off run', () => {
    const scenario = new FlightScenario()
      .receiveFix({speedKt: 110})
      .cruiseTo(298);
    expect(scenario.listPlayedSlots()).toEqual(['departure']);
  });

  it.each([149, 39])(
    'skips a trigger that had passed at a first fix %d NM out',
    remainingNm => {
      const scenario = new FlightScenario()
        .cruiseTo(remainingNm)
        .cruiseTo(remainingNm - 1);
      expect(scenario.listPlayedSlots()).toEqual([]);
    },
  );

  it('skips every slot when the aircraft takes off from the destination', () => {
    const scenario = new FlightScenario().parkAtDestination().cruiseTo(3);
    expect(scenario.listPlayedSlots()).toEqual([]);
  });
});

describe('after a GPS outage', () => {
  it.each([
    [29, ['departure']],
    [31, []],
  ])(
    'ending %d NM from the origin, the played slots are %j',
    (flownNm, expected) => {
      const scenario = new FlightScenario()
        .receiveFix({speedKt: 0})
        .cruiseTo(300 - flownNm);
      expect(scenario.listPlayedSlots()).toEqual(expected);
    },
  );

  it.each([
    [64, ['departure', 'midflight']],
    [66, ['departure']],
  ])(
    'ending at %d%% of the route, the played slots are %j',
    (percent, expected) => {
      const scenario = new FlightScenario()
        .takeOff()
        .cruiseTo(300 * (1 - percent / 100));
      expect(scenario.listPlayedSlots()).toEqual(expected);
    },
  );

  it('skips a slot when a later one is due', () => {
    const scenario = new FlightScenario({routeNm: 20})
      .receiveFix({speedKt: 0})
      .cruiseTo(9);
    expect(scenario.listPlayedSlots()).toEqual(['midflight']);
  });

  it('skips arrival on the landing run', () => {
    const scenario = new FlightScenario()
      .takeOff()
      .receiveFix({remainingNm: 0.5, speedKt: 90});
    expect(scenario.listPlayedSlots()).toEqual(['departure']);
  });
});
