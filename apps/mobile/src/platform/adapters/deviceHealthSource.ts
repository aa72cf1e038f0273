// Android resolves deviceHealthSource.android.ts, so each bundle holds only its own health library.
export { healthKitSource as deviceHealthSource } from './healthKitSource';
