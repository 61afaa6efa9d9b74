import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {IconTile} from './IconTile';
import {Text} from './Text';

export interface RowLabelProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
}

export function RowLabel({title, caption, icon}: RowLabelProps) {
  return (
    <View className="min-h-14 flex-1 flex-row items-center gap-3.5 py-2">
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        {caption ? (
          <Text className="text-xs text-gray-600">{caption}</Text>
        ) : null}
      </View>
    </View>
  );
}
