import Map from 'lucide-react-native/icons/map';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {DimLevelPicker} from '@/components/DimLevelPicker';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {showToast} from '@/components/showToast';
import {SwitchRow} from '@/components/SwitchRow';
import {TextField} from '@/components/TextField';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const [v, setV] = useState(false);
  return (
    <Screen
      title="Home"
      footer={
        <Button
          label="Start Flight"
          onPress={() => navigation.navigate('FlightSetup')}
        />
      }>
      <SwitchRow title="Sheet" caption="Caption" value={v} onChange={setV} />
      <TextField label="Name" value="abc" characterLimit={80} />
      <DimLevelPicker />
      {(
        [
          'Regions',
          'Airports',
          'Crew',
          'Branding',
          'Briefings',
          'Flights',
          'Settings',
        ] as const
      ).map(n => (
        <ListRow
          key={n}
          icon={Map}
          title={n}
          onPress={() => navigation.navigate(n)}
        />
      ))}
      <ConfirmSheet
        isVisible={v}
        title="Delete?"
        message="Sure?"
        confirmLabel="Yes"
        onCancel={() => setV(false)}
        onConfirm={() => {
          setV(false);
          showToast('Deleted');
        }}
      />
    </Screen>
  );
}
