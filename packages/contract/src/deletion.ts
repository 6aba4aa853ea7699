import { z } from 'zod'
import { roles } from './enums'
import { flag, idParams, text } from './fields'
import { pageOf, pageQuery } from './paging'
import { knownPassword } from './passwords'
import { refusal } from './refusal'
import { SIGNED_IN, route } from './route'

export const DAYS_TO_DELETION = 30

export const deletionStatuses = ['received', 'done'] as const

const deletionRequest = z.object({
  id: z.string(),
  user_id: z.string().nullable().describe('Null once the person is erased'),
  display_name: z.string().nullable(),
  email: z.string().nullable(),
  role: z.enum(roles),
  closes_office: z.boolean(),
  status: z.enum(deletionStatuses),
  created_at: z.string(),
  due_date: z.string().describe('The day on which it is carried out'),
  done_at: z.string().nullable(),
})
export type DeletionRequest = z.infer<typeof deletionRequest>

export const officeClosing = z.object({
  office_name: text(200).min(1),
  password: knownPassword,
})

export const requestDeletion = route({
  method: 'POST',
  path: '/deletion-requests',
  summary: "Ask for the deletion of one's account and data",
  access: SIGNED_IN,
  body: z
    .object({
      close_office: officeClosing
        .optional()
        .describe('An owner confirms that the whole office goes too'),
    })
    .default({}),
  reply: deletionRequest,
  status: 201,
})

const deletionFilter = pageQuery.extend({ mine: flag.optional() })
export type DeletionFilter = z.output<typeof deletionFilter>

export const listDeletionRequests = route({
  method: 'GET',
  path: '/deletion-requests',
  summary: "The office's requests for its owner, otherwise one's own",
  access: SIGNED_IN,
  query: deletionFilter,
  reply: pageOf(deletionRequest),
})

export const withdrawDeletion = route({
  method: 'DELETE',
  path: '/deletion-requests/{id}',
  summary: "Withdraw one's own request before it is carried out",
  access: SIGNED_IN,
  params: idParams,
})

export const ownerMustChoose = refusal(409, 'owner_must_choose', {
  en: 'An office needs an owner. Hand it to a staff member first, or close the whole office.',
  tr: 'Ofis sahipsiz kalamaz. Önce ofisi bir personele devredin ya da ofisi tümüyle kapatın.',
})

export const wrongOfficeName = refusal(422, 'wrong_office_name', {
  en: "This is not the office's name.",
  tr: 'Yazdığınız ad ofisin adıyla aynı değil.',
})
