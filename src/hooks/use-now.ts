import { type Instant, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/contexts/device-services';

/** The current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): Instant {
  const { clock } = useDeviceServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);
  return now;
}
