import {focusManager} from '@tanstack/react-query';
import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {updateClock} from '@store/clockStore';

/** Advances the clock on each minute, and refreshes it and the queries on return to foreground. */
export function useAppLifecycle(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function advanceClock() {
      updateClock();
      timer = setTimeout(advanceClock, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    }
    advanceClock();

    const subscription = AppState.addEventListener('change', state => {
      updateClock();
      focusManager.setFocused(state === 'active');
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
