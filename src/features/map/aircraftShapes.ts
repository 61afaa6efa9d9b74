import type {AircraftType} from '@/models/Flight';

/** Shapes are top views, nose up, centred on the origin. */
export const AIRCRAFT_VIEW_BOX = '-50 -50 100 100';

interface AircraftShape {
  /** Path data of the parts under the fuselage: wings, engines and skids. */
  wings: string;
  fuselage: string;
  windscreen: string;
  /** The blur of a propeller or a rotor. */
  rotorDisc?: string;
  /** The parts above the fuselage: a high wing, a T-tail or rotor blades. */
  upperParts?: string;
}

export const AIRCRAFT_SHAPES: Record<AircraftType, AircraftShape> = {
  airline: {
    wings:
      'M0-17L44 10.5Q46 11.8 46.4 14L47 17.5L17 7.5H-17L-47 17.5L-46.4 14Q-46 11.8-44 10.5Z' +
      'M0 31L16.5 42.5Q17.5 43.2 17.6 44.4L17.8 47L0 42.5L-17.8 47L-17.6 44.4Q-17.5 43.2-16.5 42.5Z' +
      'M14.3-16H19.7Q21.2-11 19.4-3H14.6Q12.8-11 14.3-16Z' +
      'M-19.7-16H-14.3Q-12.8-11-14.6-3H-19.4Q-21.2-11-19.7-16Z',
    fuselage:
      'M0-48C2.8-48 5.4-41 5.4-33V22C5.4 31 2.6 42 .9 47H-.9C-2.6 42-5.4 31-5.4 22V-33C-5.4-41-2.8-48 0-48Z',
    windscreen: 'M-2.9-40.4Q0-43.4 2.9-40.4L3.4-37.4Q0-40.2-3.4-37.4Z',
  },
  jet: {
    wings:
      'M0-15L39.5 12.5Q42 14.3 42.8 17L44.5 23L39.5 18.8L14 9.5H-14L-39.5 18.8L-44.5 23L-42.8 17Q-42 14.3-39.5 12.5Z' +
      'M6.8 14H11.8Q13.6 20 11 29.5H7.4Q5.2 20 6.8 14Z' +
      'M-11.8 14H-6.8Q-5.2 20-7.4 29.5H-11Q-13.6 20-11.8 14Z' +
      'M-8 18.5H8V26L0 30L-8 26Z',
    fuselage:
      'M0-48C1.8-47.5 5-38 5-28V14C5 24 2.4 35 1 42H-1C-2.4 35-5 24-5 14V-28C-5-38-1.8-47.5 0-48Z',
    windscreen: 'M-2.6-36.2Q0-39.6 2.6-36.2L3.4-31.6Q0-35.2-3.4-31.6Z',
    upperParts:
      'M0 33.5L15 43.6Q16 44.3 16.2 45.5L16.5 48L0 43L-16.5 48L-16.2 45.5Q-16 44.3-15 43.6Z',
  },
  single: {
    wings:
      'M0 24.5L15 27Q17 27.4 17 29.5V32Q17 34 15 34.3L3 35.5L0 32L-3 35.5L-15 34.3Q-17 34-17 32V29.5Q-17 27.4-15 27Z',
    fuselage:
      'M0-39Q1.8-37.5 2.2-34C5.4-33.5 6.4-27 6.4-19V-5C6.4 4 2.6 22 .8 39H-.8C-2.6 22-6.4 4-6.4-5V-19C-6.4-27-5.4-33.5-2.2-34Q-1.8-37.5 0-39Z',
    windscreen:
      'M-4.4-22.5Q0-26 4.4-22.5L4.8-18.8H-4.8ZM-4-1H4L3 4.2Q0 5.6-3 4.2Z',
    rotorDisc: 'M-14-35.5A14 1.8 0 1 1 14-35.5A14 1.8 0 1 1-14-35.5Z',
    upperParts:
      'M-21-17.5H21L44.5-16Q47.5-15.7 47.5-12.8V-8.5Q47.5-6.7 45.5-6.4L21-3H-21L-45.5-6.4Q-47.5-6.7-47.5-8.5V-12.8Q-47.5-15.7-44.5-16Z',
  },
  heli: {
    wings:
      'M-9-16H9Q13-13 13-7Q13-1 6 4H-6Q-13-1-13-7Q-13-13-9-16Z' +
      'M-9.5 32L0 31L9.5 32Q10.8 34 9.5 36H-9.5Q-10.8 34-9.5 32Z' +
      'M0 42.5H3V38.5A.9.9 0 0 1 4.8 38.5V47.5A.9.9 0 0 1 3 47.5V44.3H0Z',
    fuselage:
      'M0-37C6.5-37 10-27 10-16C10-3 7.5 6 3 12L1.2 47H-1.2L-3 12C-7.5 6-10-3-10-16C-10-27-6.5-37 0-37Z',
    windscreen: 'M0-34C4-34 6.4-29 7.2-23.5Q0-27.5-7.2-23.5C-6.4-29-4-34 0-34Z',
    rotorDisc: 'M-39-9A39 39 0 1 1 39-9A39 39 0 1 1-39-9Z',
    upperParts:
      'M0-10.2L26-37.2L28.2-35L1.2-9L28.2 17L26 19.2L0-7.8L-26 19.2L-28.2 17L-1.2-9L-28.2-35L-26-37.2Z',
  },
};
