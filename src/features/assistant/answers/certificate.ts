import { writeDay } from '@portal/domain/day-text'
import { dayAt } from '@portal/domain/days'
import { newestCertificate } from '#/features/documents/document-store'
import { about } from './answer'
import type { Phrase } from '@portal/contract/phrase'
import type { Findings, Question } from './answer'

const howTo = {
  anyClient: {
    en: 'Open the client, choose Documents, then Certificates. Open the tax certificate and press Download. Name a client and I will find it for you.',
    tr: 'Mükellefi açıp Evraklar’dan Resmî belgeler’i seçin. Vergi levhasını açıp İndir’e basın. Mükellefin adını yazarsanız levhayı ben bulurum.',
  },
  found: {
    en: 'Here is the newest certificate. Open it and press Download. It is also in Documents, under Certificates.',
    tr: 'En yeni resmî belge aşağıda. Açıp İndir’e basın. Vergi levhası Evraklar’da, Resmî belgeler altında da durur.',
  },
  none: {
    en: 'No tax certificate has been uploaded yet. Once the office adds it, open Documents, then Certificates, and press Download.',
    tr: 'Vergi levhası henüz yüklenmemiş. Ofis ekleyince Evraklar’da Resmî belgeler’i açıp İndir’e basın.',
  },
} satisfies Record<string, Phrase>

export async function certificate(question: Question): Promise<Findings> {
  const { scope, client, say } = question
  const screen = {
    opens: 'documents',
    client_id: client?.id,
    title: say({ en: 'Documents', tr: 'Evraklar' }),
  } as const
  if (!client) return { lead: say(howTo.anyClient), items: [], screen }
  const newest = await newestCertificate(scope, client.id)
  if (!newest)
    return { lead: about(question, say(howTo.none)), items: [], screen }
  return {
    lead: about(question, say(howTo.found)),
    items: [
      {
        title: newest.file_name,
        detail: writeDay(dayAt(newest.uploaded_at)),
        opens: 'document',
        id: newest.id,
        client_id: client.id,
      },
    ],
    screen,
  }
}
