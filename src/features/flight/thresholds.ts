import {SECOND_MS} from '@/constants/time';

// Thresholds that several rules share. The others are defined beside their rule.

/** Speeds above this value are flying speeds. */
export const FLYING_SPEED_KT = 40;
/** At or below this speed, the course of a fix is noise. */
export const MOVING_SPEED_KT = 5;
export const MAX_PLAUSIBLE_SPEED_KT = 1200;

export const RUNWAY_RADIUS_NM = 2;
/** Covers the taxiways and stands of the largest airports. */
export const AIRPORT_RADIUS_NM = 5;
export const TERMINAL_AREA_RADIUS_NM = 30;

/** The number of consecutive fixes that confirm a condition. */
export const CONFIRMATION_FIX_COUNT = 3;
/** An older fix says nothing about the current speed. */
export const SPEED_WINDOW_MS = 30 * SECOND_MS;
