import type {MapEndpoint} from '../flightMapProps';
import {expandRect, type Point, type Rect, type Size} from '../geometry';
import type {Projection} from '../viewport/projection';
import {LINE_HEIGHT_EM} from './listPlacements';
import {listTagPlacements, type TagPlacement} from './listTagPlacements';
import {measureWidthEm} from './measureText';
import {wrapText, type WrappedText} from './wrapText';

/** A compact format is for a tag that has no room in the regular one. Font sizes are for a tablet. */
const FORMATS = [
  {isCompact: false, fontSizePt: 19, maxWidthEm: 14},
  {isCompact: true, fontSizePt: 16, maxWidthEm: 18},
  {isCompact: true, fontSizePt: 16, maxWidthEm: 13},
  {isCompact: true, fontSizePt: 16, maxWidthEm: 9.5},
  {isCompact: true, fontSizePt: 16, maxWidthEm: 7.5},
];
const HORIZONTAL_PADDING_EM = 0.6;
const VERTICAL_PADDING_EM = 0.35;
/** From this scale an airport lies visibly apart from its city, so the tag adds the ident. */
const MIN_IDENT_POINTS_PER_NM = 6;
/** The least distance between a tag and a label or the other tag. */
const TAG_MARGIN_PT = 6;

/** `lines` hold the name and then the ident. */
export interface EndpointTag extends TagPlacement, WrappedText {
  role: 'origin' | 'destination';
  name: string;
  /** With an ident the tag names the airport. Without, it stands for the city too. */
  ident: string | null;
  fontSize: number;
  isCompact: boolean;
  /** `box` with its margin. */
  bounds: Rect;
}

export interface TagOptions {
  origin: MapEndpoint;
  destination: MapEndpoint;
  projection: Projection;
  /** Tags stand clear of an aircraft that is parked on the endpoint. */
  aircraftSizePt: number;
  scale: number;
}

function measureTag(lines: readonly string[], fontSize: number): Size {
  const textWidthEm = Math.max(...lines.map(measureWidthEm));
  const textHeightEm = lines.length * LINE_HEIGHT_EM;
  return {
    width: Math.round((textWidthEm + 2 * HORIZONTAL_PADDING_EM) * fontSize),
    height: Math.round((textHeightEm + 2 * VERTICAL_PADDING_EM) * fontSize),
  };
}

/** Every format and placement of one endpoint's tag, best first. */
export function listCandidateTags(
  role: EndpointTag['role'],
  point: Point,
  options: TagOptions,
  view: Rect,
): EndpointTag[] {
  const {name, ident: airportIdent = null} = options[role];
  const ident =
    options.projection.pointsPerNm >= MIN_IDENT_POINTS_PER_NM
      ? airportIdent
      : null;
  const leaderLengthPt = options.aircraftSizePt / 2;

  return FORMATS.flatMap(({isCompact, fontSizePt, maxWidthEm}) => {
    const fontSize = Math.round(fontSizePt * options.scale);
    const text = wrapText(ident ? `${name} ${ident}` : name, maxWidthEm);
    const content = {role, name, ident, ...text, fontSize, isCompact};
    const size = measureTag(text.lines, fontSize);
    return listTagPlacements(point, size, leaderLengthPt, view).map(
      placement => ({
        ...content,
        ...placement,
        bounds: expandRect(placement.box, TAG_MARGIN_PT),
      }),
    );
  });
}
