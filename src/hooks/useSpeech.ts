import {useEffect} from 'react';

import {useSpeechControls} from './useSpeechControls';

/** Speech that belongs to one screen: it stops when the caller unmounts. */
export function useSpeech() {
  const controls = useSpeechControls();
  const {stop} = controls;
  useEffect(() => stop, [stop]);
  return controls;
}
