import { addressOf } from '@portal/api-client'
import { createDownloadTicket } from '@portal/contract/downloads'
import { download } from '@/lib/device/download'
import { useAccount } from '@/lib/session/account'
import type { Route, RouteInput } from '@portal/contract/route'

type Download = <T extends Route>(
  route: T,
  input: RouteInput<T>,
  name: string,
) => Promise<void>

/** For a file too large to hold in memory. A one-use ticket stands in for the token. */
export function useDownload(): Download {
  const { api, origin } = useAccount()
  return async (route, input, name) => {
    const body = { path: addressOf(route, input) }
    const ticket = await api.call(createDownloadTicket, { body })
    await download(origin + ticket.path, name)
  }
}
