import { syncedTableSchema, type Row } from '@longarc/core/sync/tables';

import { readTablePage } from '@/data/repositories/exportPages';

import { forEachPage, type ExportJob } from './exportJob';

/** Raise it when a field is renamed or removed, or changes its meaning. */
const FORMAT_VERSION = 1;

/** Writes one JSON object with an array for each synced table, one row to a line. */
export async function writeJsonExport({ store, now, appendText }: ExportJob): Promise<void> {
  appendText(`{"format":"longarc","version":${FORMAT_VERSION},"exportedAt":"${now.toISOString()}"`);
  for (const table of syncedTableSchema.options) {
    appendText(`,\n"${table}":[`);
    await forEachPage<Row>(
      store,
      (context, lastRow) => readTablePage(context, table, lastRow),
      (rows, isFirstPage) => {
        const lines = rows.map((row) => `\n${JSON.stringify(row)}`);
        appendText((isFirstPage ? '' : ',') + lines.join(','));
      },
    );
    appendText(']');
  }
  appendText('}\n');
}
