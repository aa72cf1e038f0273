import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { startTestServer } from '../../test/testServer';

const api = await startTestServer();

const COLUMN_TYPES = {
  String: 'text',
  'String[]': '_text',
  Int: 'int4',
  'Int[]': '_int4',
  BigInt: 'int8',
  Float: 'float8',
  Boolean: 'bool',
  Json: 'jsonb',
};

function listPrismaColumns() {
  const schema = readFileSync(new URL('../../prisma/schema.prisma', import.meta.url), 'utf8');
  const columns = [];
  for (const [, table, body] of schema.matchAll(/^model (\w+) \{\n(.*?)^\}/gms)) {
    for (const [, name, type, optionalMark, attributes] of body.matchAll(
      /^ +(\w+) +([\w[\]]+)(\??)(.*)$/gm,
    )) {
      const columnType = /@db\.(\w+)/.exec(attributes)?.[1].toLowerCase() ?? COLUMN_TYPES[type];
      if (columnType) columns.push(`${table}.${name} ${columnType} ${optionalMark ? 'YES' : 'NO'}`);
    }
  }
  return columns;
}

it('migrates to the columns that the Prisma schema declares', async () => {
  const rows = await api.server.prisma.$queryRaw`
    SELECT format('%s.%s %s %s', table_name, column_name, udt_name, is_nullable) AS description
    FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'migrations'`;

  expect(rows.map((row) => row.description).sort()).toEqual(listPrismaColumns().sort());
});
