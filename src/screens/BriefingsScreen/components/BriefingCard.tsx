import Plane from 'lucide-react-native/icons/plane';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {SwitchRow} from '@/components/SwitchRow';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Briefings, BriefingSlot} from '@/models/Briefing';

import {BriefingTextField} from './BriefingTextField';
import {PreviewButton} from './PreviewButton';
import {VoicePicker} from './VoicePicker';

const SLOT_ICONS = {
  departure: PlaneTakeoff,
  midflight: Plane,
  arrival: PlaneLanding,
};

interface Props {
  slot: BriefingSlot;
  control: Control<Briefings>;
  isColumn: boolean;
}

export function BriefingCard({slot, control, isColumn}: Props) {
  const {t} = useTranslation();
  const {field} = useController({control, name: `${slot}.enabled`});
  const {isWide, isNarrow} = useWindowLayout();
  const hasSideControls = isWide && !isColumn;
  const hasControlRow = !hasSideControls && !isNarrow;

  return (
    <View
      className={twJoin(
        'gap-3 rounded-xl border border-gray-200 px-4 pb-4 pt-2',
        field.value ? 'bg-white' : 'bg-gray-50',
        isColumn && 'flex-1',
      )}>
      <SwitchRow
        icon={SLOT_ICONS[slot]}
        title={t(`briefings.slot.${slot}`)}
        caption={t(`briefings.trigger.${field.value ? slot : 'off'}`)}
        value={field.value}
        onChange={field.onChange}
      />
      <View className={hasSideControls ? 'flex-row gap-5' : 'grow gap-3'}>
        <View className={hasSideControls ? 'flex-1' : 'grow'}>
          <BriefingTextField
            slot={slot}
            control={control}
            isColumn={isColumn}
          />
        </View>
        <View
          className={twJoin(
            'gap-2',
            hasSideControls && 'w-44',
            hasControlRow && 'flex-row',
          )}>
          <VoicePicker
            slot={slot}
            control={control}
            className={twJoin(hasControlRow && 'flex-1')}
          />
          <PreviewButton slot={slot} control={control} />
        </View>
      </View>
    </View>
  );
}
