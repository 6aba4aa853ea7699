import type { Caller } from '#/db/scope'
import type { Limit } from '#/integrations/auth/limits'
import type { Services } from '#/integrations/services'
import type { Delivery } from './invite-service'

const MAILED_INVITES: Limit = {
  name: 'mailed-invites',
  times: 20_000,
  minutes: 24 * 60,
}

/** Counts the letters against the office's allowance, so call it before the transaction. */
export async function deliveryFor(
  caller: Caller,
  services: Services,
  letters: number,
): Promise<Delivery> {
  const { mail, limits } = services
  const origin = services.origin()
  if (!mail.enabled || letters === 0) return { origin }
  await limits.spend([[MAILED_INVITES, caller.office_id]], letters)
  return { origin, mail }
}
