import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twJoin} from 'tailwind-merge';

import {useWindowLayout} from '@/hooks/useWindowLayout';

import type {StatusMessage} from '../useStatusMessages';
import {StatusMessageRow} from './StatusMessageRow';

export function StatusBanner({messages}: {messages: StatusMessage[]}) {
  const {top, left, right} = useSafeAreaInsets();
  const {isLarge, isLandscape} = useWindowLayout();

  return (
    <View
      role="status"
      aria-live="polite"
      className="border-b border-display-line bg-display-card"
      style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
      <View
        className={twJoin(
          isLarge ? 'gap-y-3 px-10 py-3' : 'gap-y-1.5 px-4 py-2',
          isLandscape && 'flex-row justify-between gap-x-4',
        )}>
        {messages.map(message => (
          <StatusMessageRow key={message.title} {...message} />
        ))}
      </View>
    </View>
  );
}
