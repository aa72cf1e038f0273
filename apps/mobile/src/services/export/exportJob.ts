import type { LocalStore, ReadContext } from '@/data/db/localStore';

export interface ExportJob {
  store: LocalStore;
  now: Date;
  /** The profile's zone. */
  timeZone: string;
  appendText: (text: string) => void;
}

type PageReader<Item> = (context: ReadContext, lastItem?: NoInfer<Item>) => Promise<Item[]>;

/** Holds one page in memory at a time, and lets other reads and writes run between pages. */
export async function forEachPage<Item>(
  store: LocalStore,
  readPage: PageReader<Item>,
  handlePage: (items: NoInfer<Item>[], isFirstPage: boolean) => void,
): Promise<void> {
  let lastItem: Item | undefined;
  for (;;) {
    const items = await store.read((context) => readPage(context, lastItem));
    if (items.length === 0) return;
    handlePage(items, lastItem === undefined);
    lastItem = items.at(-1);
  }
}
