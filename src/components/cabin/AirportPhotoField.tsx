import {useAtomValue, useSetAtom} from 'jotai';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  photoPathsByAirportIdAtom,
  removeAirportPhotoAtom,
  saveAirportPhotoAtom,
} from '@/atoms/airportPhotos';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useImagePicker} from '@/hooks/useImagePicker';
import type {Airport} from '@/models/Airport';
import {useServices} from '@/services/ServicesContext';

import {Button} from '../Button';
import {DestructiveButton} from '../DestructiveButton';
import {Section} from '../Section';
import {AirportPicture} from './AirportPicture';

const MAX_PHOTO_SIZE_PX = 2400;

export function AirportPhotoField({airport}: {airport: Airport}) {
  const {t} = useTranslation();
  const {device} = useServices();
  const runAction = useGuardedAction();
  const photoPath = useAtomValue(photoPathsByAirportIdAtom).get(airport.id);
  const savePhoto = useSetAtom(saveAirportPhotoAtom);
  const removePhoto = useSetAtom(removeAirportPhotoAtom);
  const {pickImage, isPicking} = useImagePicker(MAX_PHOTO_SIZE_PX, sourceUri =>
    savePhoto(airport.id, sourceUri),
  );

  if (!device.isTablet) {
    return null;
  }

  const hasPhoto = photoPath !== undefined;
  const builtInSource = airport.cityPictureId === null ? 'none' : 'builtIn';
  const source = hasPhoto ? 'photo' : builtInSource;
  return (
    <View className="flex-row flex-wrap overflow-hidden rounded-xl border border-gray-200">
      {source !== 'none' && (
        <View className="grow basis-72 bg-display-background">
          {/* Sets the minimum height: a wider frame crops the top of a poster's landmark. */}
          <View className="aspect-[4/3] w-full" />
          <AirportPicture airport={airport} photoPath={photoPath} />
        </View>
      )}
      <Section
        title={t('cabin.airportPhoto.title')}
        caption={t(`cabin.airportPhoto.caption.${source}`)}
        className="shrink grow basis-[352px] justify-center p-4">
        <View className="flex-row flex-wrap gap-3">
          <Button
            label={t(`cabin.airportPhoto.${hasPhoto ? 'replace' : 'choose'}`)}
            icon={ImagePlus}
            variant="tinted"
            size="small"
            isBusy={isPicking}
            onPress={pickImage}
            className="grow"
          />
          {hasPhoto && (
            <DestructiveButton
              label={t('cabin.airportPhoto.remove')}
              isDisabled={isPicking}
              className="grow"
              confirmation={{
                title: t('cabin.airportPhoto.removeTitle'),
                message: t('cabin.airportPhoto.removeMessage'),
                confirmLabel: t('cabin.airportPhoto.removeConfirm'),
              }}
              onConfirm={() =>
                runAction('airportPhoto.remove', () => removePhoto(airport.id))
              }
            />
          )}
        </View>
      </Section>
    </View>
  );
}
