import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {colors} from '@/constants/colors';

export function IconTile({icon: Icon}: {icon: LucideIcon}) {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-lg bg-primary-tint">
      <Icon size={20} color={colors.primary.DEFAULT} />
    </View>
  );
}
