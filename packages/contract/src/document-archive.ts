import { z } from 'zod'
import { flag } from './fields'
import { refusal } from './refusal'
import { SIGNED_IN, route } from './route'
import { documentFilter } from './documents'

export const MAX_ARCHIVE_FILES = 50_000

const archiveFilter = documentFilter.extend({
  only_new: flag.optional().describe('Only files that I have not exported'),
})
export type ArchiveFilter = z.output<typeof archiveFilter>

export const getArchive = route({
  method: 'GET',
  path: '/documents/archive',
  summary: 'A ZIP in folders by client, period and category, with an index',
  access: SIGNED_IN,
  query: archiveFilter,
  file: ['application/zip'],
})

const amount = z.object({ files: z.number(), bytes: z.number() })
const archiveSize = z.object({ all: amount, new: amount })
export type ArchiveSize = z.infer<typeof archiveSize>

export const getArchiveSize = route({
  method: 'GET',
  path: '/documents/archive/size',
  summary: 'How much a ZIP of this filter would hold',
  access: SIGNED_IN,
  query: documentFilter,
  reply: archiveSize,
})

export const archiveTooLarge = refusal(413, 'archive_too_large', {
  en: `A ZIP holds at most ${MAX_ARCHIVE_FILES} files. Choose a period or a client.`,
  tr: `Bir ZIP en çok ${MAX_ARCHIVE_FILES} dosya alır. Dönem ya da mükellef seçin.`,
})
