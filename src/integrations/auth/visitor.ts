import type { FastifyRequest } from 'fastify'
import type { Language } from '@portal/contract/phrase'
import type { Visitor } from './context'

export function visitorOf({
  request,
  language,
}: {
  request: FastifyRequest
  language: Language
}): Visitor {
  return {
    address: request.ip,
    userAgent: request.headers['user-agent'],
    language,
  }
}
