import {useEffect, useState} from 'react';

import {systemClock} from '@/services/Clock';

import type {FixPlayer} from '../FixPlayer';

const REFRESH_INTERVAL_MS = 250;

export function PositionSlider({fixPlayer}: {fixPlayer: FixPlayer}) {
  const [routePercent, setRoutePercent] = useState(() =>
    fixPlayer.getRoutePercent(),
  );

  useEffect(
    () =>
      systemClock.startInterval(
        () => setRoutePercent(fixPlayer.getRoutePercent()),
        REFRESH_INTERVAL_MS,
      ),
    [fixPlayer],
  );

  return (
    <label>
      Position (forward only)
      <input
        type="range"
        name="routePercent"
        min={0}
        max={100}
        step={0.1}
        value={routePercent}
        onChange={event =>
          fixPlayer.seekToRoutePercent(event.target.valueAsNumber)
        }
      />
    </label>
  );
}
