import {GradientFill} from '@/components/GradientFill';
import {colors} from '@/constants/colors';

const STOPS = [
  {offset: 0, color: colors.primary.dark},
  {offset: 1, color: colors.primary.DEFAULT},
];

export function BrandGradient() {
  return <GradientFill stops={STOPS} />;
}
