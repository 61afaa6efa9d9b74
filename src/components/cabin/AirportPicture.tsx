import {Suspense} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {isCityPictureId} from '@/constants/cityPictures';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import type {Airport} from '@/models/Airport';
import {useServices} from '@/services/ServicesContext';

import {CITY_PICTURES} from './cityPictures';

interface Props {
  airport: Airport;
  photoPath: string | undefined;
}

/** Fills its parent with the operator's photo, or else with the built-in picture. */
export function AirportPicture({airport, photoPath}: Props) {
  const {t} = useTranslation();
  const {fileStore} = useServices();
  const city = getDisplayCity(airport);

  if (photoPath !== undefined) {
    return (
      <Image
        accessible
        accessibilityLabel={t('cabin.arrival.photo', {city})}
        source={{uri: fileStore.getImageUri(photoPath)}}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (!isCityPictureId(airport.cityPictureId)) {
    return null;
  }

  const CityPicture = CITY_PICTURES[airport.cityPictureId];
  return (
    <Suspense>
      <View
        accessible
        role="img"
        aria-label={t('cabin.arrival.poster', {city})}
        className="absolute inset-0">
        <CityPicture
          width="100%"
          height="100%"
          preserveAspectRatio="xMidYMax slice"
        />
      </View>
    </Suspense>
  );
}
