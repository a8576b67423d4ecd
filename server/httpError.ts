import { STATUS_CODES } from 'node:http'
import type { FastifyError } from 'fastify'
import { AppError } from '@/types/appError'

/** A refusal whose message quotes nothing from the request. */
export class HttpError extends Error {
  readonly statusCode: number

  constructor(statusCode: number, message: string) {
    super(message)
    this.statusCode = statusCode
  }
}

/** Drops the message of a library's error, which can quote the request body. */
export function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error
  if (error instanceof AppError) return new HttpError(502, error.message)
  const statusCode = error.statusCode ?? 500
  return new HttpError(statusCode, STATUS_CODES[statusCode] ?? 'Error')
}
