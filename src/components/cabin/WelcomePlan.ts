import type {FlightPlan} from '@/models/Flight';

export type WelcomePlan = Pick<FlightPlan, 'origin' | 'destination' | 'units'>;
