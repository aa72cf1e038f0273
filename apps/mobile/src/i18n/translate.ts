import { I18n } from 'i18n-js';

import { en } from './en';

interface PluralForms {
  one: string;
  other: string;
}

type Placeholder<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

/** A union with one member for each string of `Catalog`: its dotted key and its placeholder names. */
type CatalogEntry<Catalog, Prefix extends string = ''> = {
  [Name in keyof Catalog & string]: Catalog[Name] extends string
    ? { key: `${Prefix}${Name}`; placeholders: Placeholder<Catalog[Name]> }
    : Catalog[Name] extends PluralForms
      ? {
          key: `${Prefix}${Name}`;
          placeholders: Placeholder<Catalog[Name]['one' | 'other']> | 'count';
        }
      : CatalogEntry<Catalog[Name], `${Prefix}${Name}.`>;
}[keyof Catalog & string];

type PlaceholdersByKey = {
  [Entry in CatalogEntry<typeof en> as Entry['key']]: Entry['placeholders'];
};

export type StringKey = keyof PlaceholdersByKey;

type ValueParameters<Key extends StringKey> = [PlaceholdersByKey[Key]] extends [never]
  ? []
  : [values: Record<PlaceholdersByKey[Key], string | number>];

const i18n = new I18n({ en });

/** Returns the user-facing string for `key`. A wrong key or a missing value is a type error. */
export function translate<Key extends StringKey>(
  key: Key,
  ...[values]: ValueParameters<Key>
): string {
  return i18n.t(key, values);
}
