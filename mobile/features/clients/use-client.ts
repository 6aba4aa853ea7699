import { getClient } from '@portal/contract/clients'
import { useRead } from '@/lib/api'
import type { Client } from '@portal/contract/clients'
import type { Read } from '@/lib/api'

/** Reads nothing while there is no id. */
export function useClient(id: string | null | undefined): Read<Client> {
  return useRead(
    getClient,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id) },
  )
}
