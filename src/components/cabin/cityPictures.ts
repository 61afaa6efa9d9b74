import {lazy} from 'react';

/** A poster's module is evaluated when it is first rendered, never at start-up. */
export const CITY_PICTURES = {
  aspen: lazy(() => import('@/assets/cities/aspen.svg')),
  barcelona: lazy(() => import('@/assets/cities/barcelona.svg')),
  berlin: lazy(() => import('@/assets/cities/berlin.svg')),
  chicago: lazy(() => import('@/assets/cities/chicago.svg')),
  dubai: lazy(() => import('@/assets/cities/dubai.svg')),
  geneva: lazy(() => import('@/assets/cities/geneva.svg')),
  hong_kong: lazy(() => import('@/assets/cities/hong_kong.svg')),
  las_vegas: lazy(() => import('@/assets/cities/las_vegas.svg')),
  london: lazy(() => import('@/assets/cities/london.svg')),
  los_angeles: lazy(() => import('@/assets/cities/los_angeles.svg')),
  miami: lazy(() => import('@/assets/cities/miami.svg')),
  milan: lazy(() => import('@/assets/cities/milan.svg')),
  new_york: lazy(() => import('@/assets/cities/new_york.svg')),
  nice: lazy(() => import('@/assets/cities/nice.svg')),
  paris: lazy(() => import('@/assets/cities/paris.svg')),
  rio_de_janeiro: lazy(() => import('@/assets/cities/rio_de_janeiro.svg')),
  rome: lazy(() => import('@/assets/cities/rome.svg')),
  san_francisco: lazy(() => import('@/assets/cities/san_francisco.svg')),
  singapore: lazy(() => import('@/assets/cities/singapore.svg')),
  sydney: lazy(() => import('@/assets/cities/sydney.svg')),
  tokyo: lazy(() => import('@/assets/cities/tokyo.svg')),
  toronto: lazy(() => import('@/assets/cities/toronto.svg')),
  washington: lazy(() => import('@/assets/cities/washington.svg')),
  zurich: lazy(() => import('@/assets/cities/zurich.svg')),
};
