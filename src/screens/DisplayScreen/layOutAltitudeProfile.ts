import type {FlightPlan} from '@/models/Flight';
import type {TrailPoint} from '@/models/TrailPoint';

/** Chart coordinates in points. `y` grows downwards. */
interface ChartPoint {
  x: number;
  y: number;
}

/** Fractions of the route at which the projected profile levels off and starts to descend. */
const TOP_OF_CLIMB_FRACTION = 0.25;
const TOP_OF_DESCENT_FRACTION = 0.75;
const MIN_RANGE_FT = 500;

export interface AltitudeProfileData {
  flight: FlightPlan;
  trail: readonly TrailPoint[];
  /** The fraction of the route at the last trail point. */
  trailProgress: number;
  /** The fraction of the route at the aircraft. */
  progress: number;
  altitudeFt: number | null;
}

export function layOutAltitudeProfile(
  {flight, trail, trailProgress, progress, altitudeFt}: AltitudeProfileData,
  width: number,
  height: number,
) {
  const trailDistanceNm = trail.at(-1)?.flownDistanceNm ?? 0;
  const progressPerNm =
    trailDistanceNm > 0 ? trailProgress / trailDistanceNm : 0;
  const samples = trail.flatMap(point =>
    point.altitudeFt === null
      ? []
      : {
          progress: point.flownDistanceNm * progressPerNm,
          altitudeFt: point.altitudeFt,
        },
  );

  const originFt = flight.origin.elevationFt ?? 0;
  const destinationFt = flight.destination.elevationFt ?? 0;
  const aircraftFt = altitudeFt ?? samples.at(-1)?.altitudeFt ?? originFt;
  const altitudesFt = [
    originFt,
    destinationFt,
    aircraftFt,
    flight.cruiseAltFt,
    ...samples.map(sample => sample.altitudeFt),
  ];
  const minFt = Math.min(...altitudesFt);
  const rangeFt = Math.max(MIN_RANGE_FT, Math.max(...altitudesFt) - minFt);
  const toChartPoint = (fraction: number, valueFt: number) => ({
    x: fraction * width,
    y: height * (1 - (valueFt - minFt) / rangeFt),
  });

  const origin = toChartPoint(0, originFt);
  const aircraft = toChartPoint(progress, aircraftFt);
  const destination = toChartPoint(1, destinationFt);
  const samplePoints = samples.map(sample =>
    toChartPoint(sample.progress, sample.altitudeFt),
  );
  return {
    origin,
    aircraft,
    destination,
    recordedPath: buildLinePath([origin, ...samplePoints, aircraft]),
    projectedPath: buildProjectedPath(
      aircraft,
      destination,
      toChartPoint(0, flight.cruiseAltFt).y,
    ),
  };
}

function buildLinePath(points: ChartPoint[]): string {
  return `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** The expected rest of the flight: the remaining climb, the cruise and the descent. The origin is at x = 0. */
function buildProjectedPath(
  aircraft: ChartPoint,
  destination: ChartPoint,
  cruiseY: number,
): string {
  const topOfClimbX = destination.x * TOP_OF_CLIMB_FRACTION;
  const topOfDescentX = destination.x * TOP_OF_DESCENT_FRACTION;
  const levelY =
    aircraft.x < topOfClimbX ? Math.min(cruiseY, aircraft.y) : aircraft.y;
  const levelPoints = [topOfClimbX, topOfDescentX]
    .filter(x => x > aircraft.x)
    .map(x => ({x, y: levelY}));

  const points = [aircraft, ...levelPoints, destination];
  const curves = points.slice(1).map((end, index) => {
    const start = points[index];
    const middleX = (start.x + end.x) / 2;
    return `C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`;
  });
  return `M${aircraft.x} ${aircraft.y}${curves.join('')}`;
}
