import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AirportCatalogLoader} from '@/components/airports/AirportCatalogLoader';
import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAddAirfield} from '@/navigation/useAddAirfield';

import {AirportBrowser} from './components/AirportBrowser';

export function AirportsScreen() {
  const {t} = useTranslation();
  const {isNarrow} = useWindowLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const openAirfieldForm = useAddAirfield();
  const addAirfield = (initialName = '') =>
    openAirfieldForm(initialName, ({id}) => setSelectedId(id));

  return (
    <Screen
      title={t('airports.title')}
      isScrollable={false}
      headerAction={
        <Button
          label={t(isNarrow ? 'airports.addShort' : 'airports.add')}
          accessibilityLabel={t('airports.add')}
          icon={Plus}
          variant="plain"
          size="small"
          onPress={addAirfield}
          className="gap-1 px-2.5"
        />
      }>
      <AirportCatalogLoader>
        {catalog => (
          <AirportBrowser
            catalog={catalog}
            selectedId={selectedId}
            onSelect={setSelectedId}
            onAddAirfield={addAirfield}
          />
        )}
      </AirportCatalogLoader>
    </Screen>
  );
}
