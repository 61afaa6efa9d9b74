import {MINUTE_MS} from '@/constants/time';

import {createFix, createRoutePlan, CRUISE} from '../../test/factories/flights';
import {replayTrack} from './replayTrack';

it('stamps each event with the time of its fix', () => {
  const plan = createRoutePlan(300);
  const t = Date.parse('2027-06-01T10:00:00Z');
  const fixes = [
    createFix({t}, plan),
    createFix({...CRUISE, t: t + MINUTE_MS, remainingNm: 297}, plan),
  ];

  const timestamp = '2027-06-01T10:01:00.000Z';
  expect(replayTrack(fixes, plan.origin, plan.destination)).toEqual([
    {timestamp, type: 'state_changed', state: 'airborne'},
    {timestamp, type: 'briefing_due', slot: 'departure'},
  ]);
});
