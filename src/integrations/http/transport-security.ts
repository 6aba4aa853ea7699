import { readFileSync } from 'node:fs'
import { createSecureContext } from 'node:tls'
import { refusal } from '@portal/contract/refusal'
import { OperatorError } from '#/operator-error'
import type { FastifyInstance } from 'fastify'
import type { Settings } from '#/env'

const notEncrypted = refusal(403, 'not_encrypted', {
  en: 'This server answers only over HTTPS. Its proxy must be named in TRUST_PROXY and send X-Forwarded-Proto.',
  tr: 'Bu sunucu yalnızca HTTPS ile yanıt verir. Vekil sunucu TRUST_PROXY içinde yer almalı ve X-Forwarded-Proto göndermelidir.',
})

export function readCertificate({
  certFile,
  keyFile,
}: NonNullable<Settings['tls']>): { cert: Buffer; key: Buffer } {
  try {
    const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) }
    createSecureContext(pair)
    return pair
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must be a readable PEM certificate and its key (${(error as Error).message}).`,
    )
  }
}

/** The API's headers. The app's pages replace the policy with their own. */
export function secureEveryReply(
  app: FastifyInstance,
  { tls, trustedProxies }: Settings,
): void {
  const headers = {
    'cache-control': 'private, no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    ...((tls ?? trustedProxies) && {
      'strict-transport-security': 'max-age=31536000',
    }),
  }
  app.addHook('onRequest', (request, reply, done) => {
    for (const [name, value] of Object.entries(headers)) {
      reply.raw.setHeader(name, value)
    }
    const inTheClear =
      trustedProxies &&
      request.protocol !== 'https' &&
      request.url !== '/health'
    done(inTheClear ? notEncrypted() : undefined)
  })
}
