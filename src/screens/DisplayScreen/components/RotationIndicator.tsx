import {useAtomValue} from 'jotai';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {rotationPagesAtom} from '@/atoms/flightDisplay';
import {DisplayPanel} from '@/components/display/DisplayPanel';
import type {DisplayPage} from '@/features/flight/selectPage';

export function RotationIndicator({currentPage}: {currentPage: DisplayPage}) {
  const pages = useAtomValue(rotationPagesAtom);
  if (pages.length < 2) {
    return null;
  }
  return (
    <DisplayPanel className="h-14 flex-row items-center gap-2 self-end px-5">
      {pages.map(page => (
        <View
          key={page}
          className={twJoin(
            'h-1.5 rounded-full',
            page === currentPage ? 'w-6 bg-white' : 'w-1.5 bg-white/40',
          )}
        />
      ))}
    </DisplayPanel>
  );
}
