import {useAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Map from 'lucide-react-native/icons/map';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import TowerControl from 'lucide-react-native/icons/tower-control';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {useTranslation} from 'react-i18next';

import {customAirportsAtom} from '@/atoms/airports';
import {brandingAtom} from '@/atoms/branding';
import {enabledBriefingCountAtom} from '@/atoms/briefings';
import {crewMembersAtom} from '@/atoms/crew';
import {pastFlightCountAtom} from '@/atoms/flightHistory';
import {activePackAtom} from '@/atoms/regions';
import {regionSummariesAtom} from '@/atoms/regionsCatalog';
import type {en} from '@/i18n/en';
import {useServices} from '@/services/ServicesContext';

interface MenuItem {
  route: keyof typeof en.home.menu;
  icon: LucideIcon;
  value?: string;
  isTabletOnly?: boolean;
}

export function useMenuItems(): MenuItem[] {
  const {t} = useTranslation();
  const {device} = useServices();
  const activePack = useAtomValue(activePackAtom);
  const regions = useAtomValue(regionSummariesAtom);
  const airportCount = useAtomValue(customAirportsAtom).length;
  const crewCount = useAtomValue(crewMembersAtom).length;
  const {logo, welcomeText} = useAtomValue(brandingAtom);
  const briefingCount = useAtomValue(enabledBriefingCountAtom);
  const flightCount = useAtomValue(pastFlightCountAtom);

  const hasUpdate = regions.some(({state}) => state === 'update_available');
  const regionName = activePack ? t(`regions.name.${activePack.regionId}`) : '';

  const items: MenuItem[] = [
    {
      route: 'Regions',
      icon: Map,
      value: hasUpdate ? t('home.mapUpdate') : regionName,
    },
    {
      route: 'Airports',
      icon: TowerControl,
      value:
        airportCount > 0
          ? t('home.customAirportCount', {count: airportCount})
          : '',
    },
    {
      route: 'Crew',
      icon: Users,
      value: crewCount > 0 ? String(crewCount) : '',
      isTabletOnly: true,
    },
    {
      route: 'Branding',
      icon: Palette,
      value: logo || welcomeText ? t('home.customBranding') : '',
      isTabletOnly: true,
    },
    {
      route: 'Briefings',
      icon: Volume2,
      value:
        briefingCount > 0
          ? t('home.enabledBriefingCount', {count: briefingCount})
          : t('home.briefingsOff'),
    },
    {
      route: 'Flights',
      icon: History,
      value: flightCount > 0 ? String(flightCount) : '',
    },
    {route: 'Settings', icon: Settings},
    {route: 'Help', icon: LifeBuoy, isTabletOnly: true},
  ];
  return items.filter(item => device.isTablet || !item.isTabletOnly);
}
