import fc from 'fast-check';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@/constants/time';
import {BRIEFING_SLOTS} from '@/models/Briefing';
import {flightPlanSchema, flightSchema} from '@/models/Flight';
import {flightCheckpointSchema} from '@/models/FlightCheckpoint';

import {FARNBOROUGH, ROME_CIAMPINO} from '../../../test/factories/airports';
import {createFix} from '../../../test/factories/flights';
import {FlightScenario} from '../../../test/FlightScenario';
import {calculateMetrics} from './calculateMetrics';
import {formatMetrics, formatSummary} from './formatMetrics';

const RUN_OPTIONS = {seed: 20_270_601, numRuns: 300};
const STATE_ORDER = flightSchema.shape.state.options;

const createPlanFieldArbitrary = name =>
  fc.constantFrom(...flightPlanSchema.shape[name].options);

const optionsArbitrary = fc.record({
  routeNm: fc.constantFrom(1, 17, 80, 300, 8000),
  icon: createPlanFieldArbitrary('icon'),
  welcomeEnabled: fc.boolean(),
  welcomeExit: createPlanFieldArbitrary('welcomeExit'),
  pageOptions: fc.record({
    hasCrewPage: fc.boolean(),
    hasArrivalPicture: fc.boolean(),
  }),
});

/** A fix on the route, of which any one field may hold an arbitrary double. */
const fixStepArbitrary = fc.record({
  elapsedMs: fc.constantFrom(
    -MINUTE_MS,
    0,
    SECOND_MS,
    MINUTE_MS,
    HOUR_MS,
    8 * HOUR_MS,
  ),
  progressPercent: fc.oneof(fc.constant(0), fc.integer({min: -5, max: 15})),
  motion: fc.record({
    speedKt: fc.constantFrom(-1, 0, 20, 45, 120, 480),
    altitudeFt: fc.constantFrom(-0.2, 238, 1000, 41_000),
  }),
  faults: fc.oneof(
    fc.constant({}),
    fc.dictionary(
      fc.constantFrom('altM', 'speedMs', 'courseDeg', 'hAccM'),
      fc.constant(null),
    ),
    fc.dictionary(
      fc.constantFrom(
        't',
        'lat',
        'lon',
        'altM',
        'speedMs',
        'courseDeg',
        'hAccM',
      ),
      fc.double(),
      {maxKeys: 1},
    ),
  ),
});

const actionStepArbitrary = fc.record({
  action: fc.constantFrom(
    {type: 'clock_ticked'},
    {type: 'page_lock_changed', pageLock: 'info'},
    {type: 'page_lock_changed', pageLock: 'auto'},
    {type: 'destination_changed', destination: FARNBOROUGH},
    {type: 'destination_changed', destination: ROME_CIAMPINO},
  ),
});

const stepsArbitrary = fc.array(
  fc.oneof({arbitrary: fixStepArbitrary, weight: 20}, actionStepArbitrary),
  {maxLength: 60, size: 'max'},
);

function runSteps(options, steps) {
  const scenario = new FlightScenario(options);
  let remainingNm = options.routeNm;
  const states = steps.map(
    ({action, elapsedMs, progressPercent, motion, faults}) => {
      if (action) {
        return scenario.dispatchAction(action).state;
      }
      scenario.nowMs += elapsedMs;
      remainingNm = Math.max(
        0,
        remainingNm - (options.routeNm * progressPercent) / 100,
      );
      const fixOptions = {t: scenario.nowMs, remainingNm, ...motion, ...faults};
      const fix = createFix(fixOptions, scenario.plan);
      return scenario.dispatchAction({type: 'fix_received', fix}).state;
    },
  );
  return {scenario, states};
}

function assertForAnyFlight(checkRun) {
  fc.assert(
    fc.property(optionsArbitrary, stepsArbitrary, (options, steps) => {
      checkRun(runSteps(options, steps));
    }),
    RUN_OPTIONS,
  );
}

describe('for any sequence of fixes and operator actions', () => {
  it('plays briefings in order and at most once', () => {
    assertForAnyFlight(({scenario}) => {
      const playedSlots = scenario.listPlayedSlots();
      expect(playedSlots).toEqual(
        BRIEFING_SLOTS.filter(slot => playedSlots.includes(slot)),
      );
    });
  });

  it('never returns to an earlier state', () => {
    assertForAnyFlight(({states}) => {
      const indexes = states.map(({flight}) =>
        STATE_ORDER.indexOf(flight.state),
      );
      expect(indexes).toEqual([...indexes].sort());
    });
  });

  it('shows the arrival picture at most once', () => {
    assertForAnyFlight(({scenario}) => {
      const pictureEffects = scenario.effects.filter(
        ({type}) => type === 'picture_shown',
      );
      expect(pictureEffects.length).toBeLessThanOrEqual(1);
    });
  });

  it('calculates only finite numbers', () => {
    assertForAnyFlight(({states}) => {
      const numbers = states
        .flatMap(state => [
          calculateMetrics(state),
          state.summary,
          state.aircraft ?? {},
        ])
        .flatMap(Object.values)
        .filter(value => typeof value === 'number');
      expect(numbers.filter(value => !Number.isFinite(value))).toEqual([]);
    });
  });

  it('never displays NaN or a negative zero', () => {
    assertForAnyFlight(({states, scenario: {plan}}) => {
      const values = states.map(state => [
        formatMetrics(calculateMetrics(state), plan.units),
        formatSummary(state.summary, plan.units),
      ]);
      expect(JSON.stringify(values)).not.toMatch(
        /NaN|Infinity|undefined|"[-−]0(\.0)?"/,
      );
    });
  });

  it('keeps a state that can be saved', () => {
    assertForAnyFlight(({scenario}) => {
      expect(
        flightCheckpointSchema.safeParse(scenario.state).error,
      ).toBeUndefined();
    });
  });
});

it('generates flights that play every briefing and arrive', () => {
  const completeRuns = fc
    .sample(fc.tuple(optionsArbitrary, stepsArbitrary), RUN_OPTIONS)
    .map(([options, steps]) => runSteps(options, steps).scenario)
    .filter(
      scenario =>
        scenario.listPlayedSlots().length === 3 &&
        scenario.state.flight.state === 'arrived',
    );
  expect(completeRuns.length).toBeGreaterThan(0);
});
