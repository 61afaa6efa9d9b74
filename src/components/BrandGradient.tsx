import {colors} from '@/constants/colors';

import {GradientFill} from './GradientFill';

const STOPS = [
  {offset: 0, color: colors.primary.dark},
  {offset: 1, color: colors.primary.DEFAULT},
];

export function BrandGradient() {
  return <GradientFill stops={STOPS} />;
}
