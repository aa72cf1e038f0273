import { databaseConfigSchema, loadConfig } from './config';
import { runMigrations } from './runMigrations';

const migrationNames = await runMigrations(loadConfig(databaseConfigSchema).DATABASE_URL);
console.log(`Applied migrations: ${migrationNames.join(', ') || 'none pending'}`);
