import {measureTextWidth} from '@/features/text/measureText';
import type {Units} from '@/models/Units';
import {formatAltitude, joinQuantity} from '@/utils/formatQuantity';
import {METERS_PER_FOOT} from '@/utils/units';

import type {LabelStyle} from './labelStyles';
import type {MapLabel} from './MapLabel';

const MAX_LINE_WIDTH_EM = 11.5;

/** Breaks a long name after the space or hyphen nearest to its middle. */
function wrapName(name: string, style: LabelStyle): string[] {
  const text = style.isUppercase ? name.toUpperCase() : name;
  const width = measureTextWidth(text, style.fontSize, style.letterSpacing);
  if (width <= MAX_LINE_WIDTH_EM * style.fontSize) {
    return [text];
  }
  const getImbalance = (index: number) => Math.abs(index - text.length / 2);
  const [breakIndex] = [...text.matchAll(/[ -]/g)]
    .map(separator => separator.index)
    .sort((first, second) => getImbalance(first) - getImbalance(second));
  return breakIndex === undefined
    ? [text]
    : [text.slice(0, breakIndex + 1).trim(), text.slice(breakIndex + 1).trim()];
}

export function getLabelLines(
  label: MapLabel,
  style: LabelStyle,
  altUnit: Units['altUnit'],
): string[] {
  if (label.kind === 'peak') {
    const height = formatAltitude(label.elevationM / METERS_PER_FOOT, altUnit);
    return [label.name, joinQuantity(height)];
  }
  if (label.kind === 'coordinate') {
    return label.name.split(' ');
  }
  return label.kind === 'river' ? [label.name] : wrapName(label.name, style);
}
