import { DrizzleQueryError } from 'drizzle-orm'
import {
  bodyTooLarge,
  forbidden,
  serverFault,
  tooHeavy,
  unavailable,
  unreadableRequest,
  wrongBodyType,
} from '@portal/contract/common-refusals'
import { fileLost } from '@portal/contract/document-refusals'
import { Refusal } from '@portal/contract/refusal'
import { databaseErrorOf } from '#/db/queries'
import { FileMissingError } from '../files/file-store'
import { WorkerFailure } from '../workers/workers'
import { languageOf } from './language'
import type { FastifyReply, FastifyRequest } from 'fastify'

const RETRY_SECONDS = 5
const ROW_SECURITY_VIOLATION = '42501'
/** SQLSTATE classes: connection, deadlock, resources, shutdown, input and output. */
const PASSING_DATABASE_FAULT = /^(08|40|53|57|58)/
const PASSING_SYSTEM_FAULT =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|ENETUNREACH|ENOSPC|EDQUOT|EMFILE)$/
/** `pg` gives a lost connection no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/

interface Fault {
  code?: string
  message?: string
  statusCode?: number
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error
  if (error instanceof WorkerFailure) return tooHeavy()
  if (error instanceof FileMissingError) return fileLost()
  const { code = '', message = '', statusCode = 500 } = error as Fault
  const state = databaseErrorOf(error)?.code ?? ''
  if (state === ROW_SECURITY_VIOLATION) return forbidden()
  if (
    PASSING_DATABASE_FAULT.test(state) ||
    PASSING_SYSTEM_FAULT.test(code) ||
    LOST_CONNECTION.test(message)
  ) {
    return unavailable().retryAfter(RETRY_SECONDS)
  }
  if (statusCode === 413) return bodyTooLarge()
  if (statusCode === 415) return wrongBodyType()
  return statusCode < 500 ? unreadableRequest() : serverFault()
}

export function sendError(
  thrown: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // Drizzle's wrapper quotes the query's values, which must not reach the log.
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown
  const refusal = toRefusal(error)
  if (refusal.status >= 500 || error instanceof WorkerFailure) {
    request.log.error(
      { err: error, route: request.routeOptions.url },
      'A request failed.',
    )
  }
  if (refusal.retryAfterSeconds) {
    reply.header('retry-after', refusal.retryAfterSeconds)
  }
  reply
    .code(refusal.status)
    .type('application/json')
    .send(JSON.stringify(refusal.toBody(languageOf(request))))
}
