import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import createPlugin from 'fastify-plugin';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { describeErrorForLog } from '../errorLog';
import { HttpError } from '../httpError';
import { describeInvalidField } from '../validationMessage';

export const errorHandlerPlugin = createPlugin(async (server) => {
  server.setErrorHandler(sendErrorReply);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is nothing at this address.');
  });
});

export function sendErrorReply(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, options } = toHttpError(error, request);
  if (statusCode === 500) request.log.error(describeErrorForLog(error), 'Request failed');
  reply
    .code(statusCode)
    .headers(options.headers ?? {})
    .send({ code, message, ...options.details });
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  const { statusCode = 500 } = error;
  if (error instanceof HttpError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    return new HttpError(
      400,
      'invalid_input',
      describeInvalidField(issue?.instancePath.slice(1), issue?.message),
    );
  }
  if (statusCode === 413) {
    const limitMegabytes = request.routeOptions.bodyLimit / 1024 / 1024;
    return new HttpError(413, 'too_large', `Send at most ${limitMegabytes} MB at a time.`);
  }
  if (statusCode < 500) {
    return new HttpError(
      400,
      'invalid_input',
      'The request could not be read. Check its address and send its body as JSON.',
    );
  }
  return new HttpError(
    500,
    'server_error',
    'Longarc’s server is having trouble. Try again in a moment.',
  );
}
