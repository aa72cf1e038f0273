export interface Clock {
  now(): Date;
  /** Returns the IANA zone of the device. "Today" and weeks use the profile's zone instead. */
  getTimeZone(): string;
}
