import {useAtomValue} from 'jotai';

import {brandingAtom} from '@/atoms/branding';

import {WelcomeLayout} from './WelcomeLayout';
import type {WelcomePlan} from './WelcomePlan';

export function WelcomePage({plan}: {plan: WelcomePlan}) {
  const branding = useAtomValue(brandingAtom);
  return <WelcomeLayout plan={plan} branding={branding} />;
}
