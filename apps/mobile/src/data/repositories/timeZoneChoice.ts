import { z } from 'zod';

import type { Transaction } from '../db/localStore';
import { updateProfile } from './profile';
import { writeSetting } from './settings';

/** The device's zone when the user last chose the profile's. No switch to that zone is offered again. */
export const ACKNOWLEDGED_DEVICE_ZONE_SETTING = {
  key: 'timeZone.acknowledgedDeviceZone',
  schema: z.string().nullable().default(null),
};

export async function chooseTimeZone(
  transaction: Transaction,
  timezone: string,
  deviceTimeZone: string,
): Promise<void> {
  await updateProfile(transaction, { timezone });
  await writeSetting(transaction, ACKNOWLEDGED_DEVICE_ZONE_SETTING, deviceTimeZone);
}
