import type { FastifyRequest } from 'fastify'
import type { Language } from '@portal/contract/phrase'

/** The first of our two languages that the caller names; English without one. */
export function languageOf(request: FastifyRequest): Language {
  const header = request.headers['accept-language'] ?? ''
  const first = /(?:^|,)\s*(tr|en)\b/i.exec(header)?.[1]
  return first?.toLowerCase() === 'tr' ? 'tr' : 'en'
}
