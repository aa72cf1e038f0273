// Copies drizzle-kit's SQL files into a JSON module, which Metro and Node can both import.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const migrations = readdirSync('drizzle')
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(`drizzle/${fileName}`, 'utf8'));

writeFileSync('src/data/db/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
