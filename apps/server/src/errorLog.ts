import { z } from 'zod';

const driverErrorSchema = z.object({
  cause: z.object({ kind: z.string(), originalCode: z.string().optional() }),
});

const prismaErrorSchema = z.object({ meta: z.object({ driverAdapterError: driverErrorSchema }) });

/** The source code, Node or `pg` writes the messages of these. Any other may quote a row's values. */
const ERROR_NAMES_WITH_SAFE_MESSAGE = ['Error', 'RangeError', 'TypeError'];

/** Returns the fields of `error` that name its cause without holding user content. */
export function describeErrorForLog(error: Error & { code?: string }) {
  const driverError =
    prismaErrorSchema.safeParse(error).data?.meta.driverAdapterError ??
    driverErrorSchema.safeParse(error).data;
  return {
    errorName: error.name,
    errorCode: error.code,
    errorMessage: ERROR_NAMES_WITH_SAFE_MESSAGE.includes(error.name) ? error.message : undefined,
    databaseError: driverError?.cause.kind,
    sqlState: driverError?.cause.originalCode,
    stackFrames: error.stack?.replace(error.message, '').split('\n').slice(1),
  };
}
