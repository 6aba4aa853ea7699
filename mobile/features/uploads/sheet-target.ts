import { createStore } from '@/lib/store'
import type { DocumentRequest } from '@portal/contract/requests'
import type { Target } from './queue/upload'

/** What the open upload sheet is for. */
export const sheetTarget = createStore<Target | null>(null)

interface SheetOptions {
  request?: Pick<
    DocumentRequest,
    'id' | 'client_id' | 'client_name' | 'category' | 'period'
  >
  /** Office users name a client, or a request. */
  client?: { id: string; name?: string }
  category?: Target['category']
  period?: string | null
}

export function openUploadSheet({
  request,
  client,
  category,
  period,
}: SheetOptions = {}): void {
  sheetTarget.set({
    request_id: request?.id,
    client_id: request?.client_id ?? client?.id,
    client_name: request?.client_name ?? client?.name,
    category: request?.category ?? category,
    period: request?.period ?? period ?? undefined,
  })
}
