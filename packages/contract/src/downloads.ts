import { z } from 'zod'
import { refusal } from './refusal'
import { SIGNED_IN, route } from './route'

export const createDownloadTicket = route({
  method: 'POST',
  path: '/download-tickets',
  summary:
    'An address that fetches one file once, within a minute, without a token',
  access: SIGNED_IN,
  body: z.object({
    path: z
      .string()
      .max(4000)
      .regex(/^\/[!-~]*$/)
      .describe('A route that gives a file, with its query string'),
  }),
  reply: z.object({ path: z.string(), expires_at: z.string() }),
  status: 201,
})

export const ticketUsed = refusal(401, 'ticket_used', {
  en: 'This download link has been used or has expired. Start the download again in the app.',
  tr: 'Bu indirme bağlantısı kullanılmış ya da süresi dolmuş. İndirmeyi uygulamadan yeniden başlatın.',
})
