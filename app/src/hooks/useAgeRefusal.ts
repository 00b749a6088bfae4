import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { serverNow } from '@/api/serverClock';

const KEY = 'signUpClosedUntil';

interface AgeRefusal {
  /** Undefined until the device's storage has answered. */
  refused: boolean | undefined;
  remember: () => Promise<void>;
}

/** After a refusal for age, this device can't simply try an earlier date. Only the time is stored. */
export function useAgeRefusal(): AgeRefusal {
  const [refused, setRefused] = useState<boolean>();

  useEffect(() => {
    void AsyncStorage.getItem(KEY).then((until) => setRefused(Number(until) > serverNow()));
  }, []);

  async function remember(): Promise<void> {
    await AsyncStorage.setItem(KEY, String(serverNow() + millisecondsInDay));
    setRefused(true);
  }

  return { refused, remember };
}
