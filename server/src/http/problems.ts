import { Problem } from '@pindocket/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnreachable } from '../database/failures';

function problemFor(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  if (error.validation) {
    const faults = error.validation.slice(0, 20).map(({ instancePath, message }) => {
      const path = instancePath.slice(1).replaceAll('/', '.');
      return [path || (error.validationContext ?? 'request'), message ?? 'Not valid'] as const;
    });
    return Problem.inFields('invalid_request', Object.fromEntries(faults));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Problem('too_large', { message: 'A request may hold at most 1 MB of JSON' });
  }
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') return new Problem('storage_full');
  if (error.statusCode && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'too_large' : 'invalid_request';
    return new Problem(code, { message: error.message });
  }
  return new Problem(isDatabaseUnreachable(error) ? 'database_unavailable' : 'server_error');
}

export function answerWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = problemFor(error);
  if (problem.status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, problem.message);
  }
  reply.status(problem.status).type('application/json').send(problem.toJSON());
}

export function answerNotFound(): never {
  throw new Problem('not_found');
}
