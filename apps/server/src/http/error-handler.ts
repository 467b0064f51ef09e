import type { ErrorBody } from '@advent/domain/error-codes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import { isDatabaseFull, isDatabaseOutage } from '../database/dialect';

const MAX_REPORTED_ISSUE_COUNT = 10;

function describeValidationError({ validation = [], validationContext = 'body' }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => {
      const field = issue.instancePath.slice(1).replaceAll('/', '.') || validationContext;
      return `${field}: ${issue.message ?? 'is invalid'}`;
    })
    .join('; ');
}

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('INVALID_REQUEST', describeValidationError(error));
  if (error.statusCode === 413) {
    return new ApiError('BODY_TOO_LARGE', `body must be at most ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode === 415) {
    return new ApiError('MEDIA_TYPE_UNSUPPORTED', 'Content-Type must be a valid media type');
  }
  if (error.statusCode === 416) {
    return new ApiError('RANGE_NOT_SATISFIABLE', 'Range must start before the end of the file');
  }
  if (error.statusCode && error.statusCode < 500) return new ApiError('INVALID_REQUEST', error.message);
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT' || isDatabaseFull(error)) {
    return new ApiError('STORAGE_FULL', 'the server has no free disk space; retry later');
  }
  if (isDatabaseOutage(error)) {
    return new ApiError('DATABASE_UNAVAILABLE', 'the database is unavailable; retry later');
  }
  return new ApiError('INTERNAL_ERROR', `unexpected error in request ${request.id}`);
}

/** Returns the error that the client sees, and logs the original if the fault is the server's. */
export function reportError(error: FastifyError, request: FastifyRequest): ApiError {
  const apiError = convertToApiError(error, request);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  return apiError;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, statusCode } = reportError(error, request);
  const body: ErrorBody = { code, message };
  void reply.code(statusCode).header('cache-control', 'no-store').type('application/json').send(body);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('ROUTE_NOT_FOUND', `no route matches this ${request.method} request`);
}
