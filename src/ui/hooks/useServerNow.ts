import { useEffect, useState } from 'react';

import { CLOCK_TICK_INTERVAL_MS } from '~/features/Sensor/dashboardSaga';
import { selectClockOffsetMs } from '~/features/Sensor/sensorSlice';

import { useAppSelector } from './useAppSelector';

/** The time on the server's clock in epoch milliseconds, so a wrong phone clock has no effect. */
export function useServerNow(): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), CLOCK_TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return phoneNow + clockOffsetMs;
}
