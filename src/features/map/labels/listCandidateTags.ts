import type {WrappedText} from '@/features/text/breakLines';
import {measureWidthEm} from '@/features/text/measureText';
import {wrapText} from '@/features/text/wrapText';

import type {MapEndpoint} from '../flightMapProps';
import {expandRect, type Point, type Rect, type Size} from '../geometry';
import type {Projection} from '../viewport/projection';
import {LINE_HEIGHT_EM} from './listPlacements';
import {listTagPlacements, type TagPlacement} from './listTagPlacements';

const MIN_FORMAT_WIDTH_EM = 7.5;
/** A compact format is for a tag that has no room in the regular one. Font sizes are for a tablet. */
const FORMATS = [
  {isCompact: false, fontSizePt: 19, maxWidthEm: 14},
  {isCompact: true, fontSizePt: 16, maxWidthEm: 18},
  {isCompact: true, fontSizePt: 16, maxWidthEm: 13},
  {isCompact: true, fontSizePt: 16, maxWidthEm: 9.5},
  {isCompact: true, fontSizePt: 16, maxWidthEm: MIN_FORMAT_WIDTH_EM},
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

export function getTagIdent(
  {ident = null}: MapEndpoint,
  {pointsPerNm}: Projection,
): string | null {
  return pointsPerNm >= MIN_IDENT_POINTS_PER_NM ? ident : null;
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
  const {name} = options[role];
  const ident = getTagIdent(options[role], options.projection);
  const text = ident ? `${name} ${ident}` : name;
  // Text that fits the narrowest format is one line in every compact format.
  const formats =
    measureWidthEm(text) <= MIN_FORMAT_WIDTH_EM ? FORMATS.slice(0, 2) : FORMATS;
  const leaderLengthPt = options.aircraftSizePt / 2;

  return formats.flatMap(({isCompact, fontSizePt, maxWidthEm}) => {
    const fontSize = Math.round(fontSizePt * options.scale);
    const wrappedText = wrapText(text, maxWidthEm);
    const content = {role, name, ident, ...wrappedText, fontSize, isCompact};
    const size = measureTag(wrappedText.lines, fontSize);
    return listTagPlacements(point, size, leaderLengthPt, view).map(
      placement => ({
        ...content,
        ...placement,
        bounds: expandRect(placement.box, TAG_MARGIN_PT),
      }),
    );
  });
}
