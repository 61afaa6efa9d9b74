import about from './about.json';
import airports from './airports.json';
import branding from './branding.json';
import briefings from './briefings.json';
import cabin from './cabin.json';
import common from './common.json';
import crew from './crew.json';
import display from './display.json';
import flight from './flight.json';
import flightSetup from './flightSetup.json';
import flights from './flights.json';
import help from './help.json';
import home from './home.json';
import map from './map.json';
import pin from './pin.json';
import regions from './regions.json';
import settings from './settings.json';
import units from './units.json';
import weather from './weather.json';

export const en = {
  about,
  airports,
  branding,
  briefings,
  cabin,
  common,
  crew,
  display,
  flight,
  flightSetup,
  flights,
  help,
  home,
  map,
  pin,
  regions,
  settings,
  units,
  weather,
};
