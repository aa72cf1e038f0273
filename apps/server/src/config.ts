import { z } from 'zod';

const requiredSchema = z.string('is required').min(1, { error: 'is required', abort: true });

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  JWT_SECRET: requiredSchema.min(32, 'must have at least 32 characters'),
  SMTP_URL: requiredSchema.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUST_PROXY: z.string().optional(),
});

/** Parses the environment, or exits with one line for each missing or invalid variable. */
export function loadConfig<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  for (const issue of result.error.issues)
    console.error(`${issue.path.join('.')} ${issue.message}`);
  process.exit(1);
}
