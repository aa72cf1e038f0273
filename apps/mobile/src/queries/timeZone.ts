import { haveSameOffsets } from '@longarc/core/dates/timeZoneChoices';
import { useMemo, useSyncExternalStore } from 'react';

import {
  ACKNOWLEDGED_DEVICE_ZONE_SETTING,
  chooseTimeZone,
} from '@/data/repositories/timeZoneChoice';
import { useDependencies } from '@/state/AppContext';

import { useLocalMutation } from './localStore';
import { useProfile } from './profile';
import { useSetting } from './settings';

/** Returns the zone of the device, which is read again whenever the app returns to the foreground. */
export function useDeviceTimeZone(): string {
  const { clock, appLifecycle } = useDependencies();
  return useSyncExternalStore(appLifecycle.subscribe, () => clock.getTimeZone());
}

/** Returns the device's zone while a switch to it is on offer, and null otherwise. */
export function useOfferedTimeZone(): string | null {
  const { clock } = useDependencies();
  const { timezone } = useProfile();
  const deviceTimeZone = useDeviceTimeZone();
  const acknowledgedZoneQuery = useSetting(ACKNOWLEDGED_DEVICE_ZONE_SETTING);
  const isEquivalent = useMemo(
    () => haveSameOffsets(timezone, deviceTimeZone, clock.now()),
    [timezone, deviceTimeZone, clock],
  );
  const isUnacknowledged =
    acknowledgedZoneQuery.isSuccess && acknowledgedZoneQuery.data !== deviceTimeZone;
  return isUnacknowledged && !isEquivalent ? deviceTimeZone : null;
}

export function useChooseTimeZone() {
  const deviceTimeZone = useDeviceTimeZone();
  return useLocalMutation((transaction, timeZone: string) =>
    chooseTimeZone(transaction, timeZone, deviceTimeZone),
  );
}
