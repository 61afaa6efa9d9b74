import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {ListRow} from '@/components/ListRow';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {useMenuItems} from '../useMenuItems';

export function HomeMenu() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const items = useMenuItems();
  const {isLandscape, isLarge, isWide} = useWindowLayout();
  const isGrid = isWide && !isLandscape;

  return (
    <View
      className={twJoin(isLarge && 'gap-3', isGrid && 'flex-row flex-wrap')}>
      {items.map(({route, icon, value}) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`home.menu.${route}`)}
          value={value}
          onPress={() => navigation.navigate(route)}
          className={twJoin(
            isGrid &&
              'grow basis-2/5 rounded-xl border border-gray-200 px-4 py-2',
          )}
        />
      ))}
    </View>
  );
}
