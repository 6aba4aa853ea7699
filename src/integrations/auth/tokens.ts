import { createHmac, timingSafeEqual } from 'node:crypto'

/** Better Auth's signed form. The database holds only the unsigned part, so a copy signs nobody in. */
export function signToken(sessionToken: string, secret: string): string {
  const signature = createHmac('sha256', secret)
    .update(sessionToken)
    .digest('base64url')
  return `${sessionToken}.${signature}`
}

/** The session token in an Authorization header, if we signed it. */
export function readBearer(
  header: string | undefined,
  secret: string,
): string | undefined {
  const [, signed, sessionToken] =
    /^bearer +(([\w-]+)\.[\w-]+)$/i.exec(header ?? '') ?? []
  if (!signed || !sessionToken) return undefined
  const given = Buffer.from(signed)
  const expected = Buffer.from(signToken(sessionToken, secret))
  return given.length === expected.length && timingSafeEqual(given, expected)
    ? sessionToken
    : undefined
}
