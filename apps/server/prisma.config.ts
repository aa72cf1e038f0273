import { defineConfig } from 'prisma/config';

// Migrations are plain SQL, so the schema engine never runs. Any existing path stops its download.
process.env.PRISMA_SCHEMA_ENGINE_BINARY ??= process.execPath;
process.env.CHECKPOINT_DISABLE = '1';

export default defineConfig({ schema: 'prisma/schema.prisma' });
