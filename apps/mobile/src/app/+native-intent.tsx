import { getLinkingURL } from 'expo-linking';

/**
 * When a link makes Android recreate the activity, the router's initial `path` comes from the intent
 * that first created it. expo-linking has the latest link.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  return initial ? (getLinkingURL() ?? path) : path;
}
