import { bareCode, groupedCode } from '@portal/domain/access-codes'
import { dayAt } from '@portal/domain/days'
import { hashOfCode } from '#/integrations/auth/codes'
import { audit } from '../audit/audit-log'
import { inviteLink } from './invite-service'
import { findOpenInvites } from './invite-store'
import type { Language } from '@portal/contract/phrase'
import type { Scope } from '#/db/scope'
import type { Table } from '#/integrations/sheets/write-sheet'

const words = {
  en: {
    name: 'Invites',
    header: ['Client', 'Phone', 'E-mail', 'Code', 'Link', 'Valid until'],
  },
  tr: {
    name: 'Davetler',
    header: ['Mükellef', 'Telefon', 'E-posta', 'Kod', 'Bağlantı', 'Son gün'],
  },
}

/** Only hashes are stored, so the caller hands back the codes that they were given. */
export async function sheetOfInvites(
  scope: Scope,
  codes: Array<string>,
  origin: string,
  language: Language,
): Promise<Table> {
  const byHash = new Map(codes.map((code) => [hashOfCode(code), code]))
  const invites = await findOpenInvites(scope, [...byHash.keys()])
  await audit(scope, 'export', 'invite', invites)
  const rows = invites.map(({ name, phone, email, code_hash, expires_at }) => {
    const code = groupedCode(bareCode(byHash.get(code_hash) ?? ''))
    const link = inviteLink(origin, code)
    return [name, phone, email, code, link, { day: dayAt(expires_at) }]
  })
  return { ...words[language], rows }
}
