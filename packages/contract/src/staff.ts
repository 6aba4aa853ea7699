import { z } from 'zod'
import { displayName } from './auth'
import { email, id, idParams, ids } from './fields'
import { issuedCode } from './invites'
import { pageOf, pageQuery } from './paging'
import { knownPassword } from './passwords'
import { refusal } from './refusal'
import { OFFICE, OWNER, route } from './route'

/** The owner or a staff member. */
const colleague = z.object({
  id: z.string(),
  display_name: z.string(),
  email: z.string().nullable(),
  role: z.enum(['owner', 'staff']),
  active: z.boolean(),
  joined: z.boolean(),
  invite_expires_at: z.string().nullable(),
  client_count: z
    .number()
    .meta({ description: 'Of the clients that the caller can see' }),
})
export type Colleague = z.output<typeof colleague>

export const newStaff = z.object({ email, display_name: displayName })

const staffInvite = issuedCode.extend({
  id: z.string(),
  email: z.string().nullable(),
  mailed: z.boolean(),
})
export type StaffInvite = z.output<typeof staffInvite>

export const listStaff = route({
  method: 'GET',
  path: '/staff',
  summary: 'The owner and the staff',
  access: OFFICE,
  query: pageQuery,
  reply: pageOf(colleague),
})

export const inviteStaff = route({
  method: 'POST',
  path: '/staff',
  summary: 'Invite a staff member, who can be given clients at once',
  access: OWNER,
  body: newStaff,
  reply: staffInvite,
  status: 201,
})

export const getStaff = route({
  method: 'GET',
  path: '/staff/{id}',
  summary: 'A staff member and the clients that they may see',
  access: OWNER,
  params: idParams,
  reply: colleague.extend({ client_ids: z.array(z.string()) }),
})

export const staffChange = z.object({
  active: z.boolean().optional(),
  display_name: displayName.optional(),
  successor_id: id.optional().meta({
    description:
      'On deactivation: who takes the clients and tasks. Without one the owner takes the tasks, and the clients come back on reactivation.',
  }),
})
export type StaffChange = z.output<typeof staffChange>

export const changeStaff = route({
  method: 'PATCH',
  path: '/staff/{id}',
  summary: 'Rename, deactivate or reactivate a staff member',
  access: OWNER,
  params: idParams,
  body: staffChange,
  reply: colleague,
})

export const assignClients = route({
  method: 'PUT',
  path: '/staff/{id}/clients',
  summary: 'Set the clients that a staff member may see',
  access: OWNER,
  params: idParams,
  body: z.object({ client_ids: ids }),
  reply: z.object({ client_ids: z.array(z.string()) }),
})

export const reinviteStaff = route({
  method: 'POST',
  path: '/staff/{id}/invite',
  summary: 'Replace the invite of a staff member who has not joined',
  access: OWNER,
  params: idParams,
  body: z.object({ email: email.optional() }),
  reply: staffInvite,
  status: 201,
})

export const handOverOffice = route({
  method: 'POST',
  path: '/staff/{id}/ownership',
  summary: 'Make a staff member the owner, and the owner a staff member',
  access: OWNER,
  params: idParams,
  body: z.object({ password: knownPassword }),
})

export const alreadyColleague = refusal(409, 'already_colleague', {
  en: 'Someone in your office already has this e-mail address.',
  tr: 'Ofisinizde bu e-posta adresini kullanan biri zaten var.',
})

export const alreadyJoined = refusal(409, 'already_joined', {
  en: 'This person has already joined.',
  tr: 'Bu kişi zaten katılmış.',
})

export const staffInactive = refusal(409, 'staff_inactive', {
  en: 'This person is deactivated. Reactivate them first.',
  tr: 'Bu kişinin hesabı kapalı. Önce hesabını yeniden açın.',
})

export const notJoinedYet = refusal(409, 'not_joined', {
  en: 'This person has not accepted their invite yet.',
  tr: 'Bu kişi davetini henüz kabul etmedi.',
})

export const ownerStays = refusal(409, 'owner_stays', {
  en: 'This applies to staff, not to the owner. Hand the office over first.',
  tr: 'Bu işlem ofis sahibine değil, personele uygulanır. Önce ofisi devredin.',
})

export const unfitSuccessor = refusal(422, 'unfit_successor', {
  en: 'Choose another, active colleague to take over.',
  tr: 'İşleri devralması için hesabı açık başka birini seçin.',
})
