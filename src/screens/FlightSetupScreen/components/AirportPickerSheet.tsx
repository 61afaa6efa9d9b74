import {AirportSearchList} from '@/components/airports/AirportSearchList';
import {BottomSheet} from '@/components/BottomSheet';
import type {Airport} from '@/models/Airport';
import {useAddAirfield} from '@/navigation/useAddAirfield';

interface Props {
  title: string;
  onSelect: (airport: Airport) => void;
  onClose: () => void;
}

export function AirportPickerSheet({title, onSelect, onClose}: Props) {
  const addAirfield = useAddAirfield();

  return (
    <BottomSheet isVisible title={title} isScrollable={false} onClose={onClose}>
      <AirportSearchList
        autoFocus
        onSelect={airport => {
          onSelect(airport);
          onClose();
        }}
        onAddAirfield={initialName => {
          onClose();
          addAirfield(initialName, onSelect);
        }}
      />
    </BottomSheet>
  );
}
