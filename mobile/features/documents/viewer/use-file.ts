import { useQuery } from '@tanstack/react-query'
import { useApi } from '@/lib/session'
import { FILE_TIMEOUT_MS } from '@/lib/session/connect'
import type { Route, RouteInput } from '@portal/contract/route'
import type { Read } from '@/lib/api'

/** Long enough to step back to, without a month of files piling up in memory. */
const KEPT_MS = 20_000

export function useFile<T extends Route>(
  route: T,
  input: RouteInput<T>,
): Read<ArrayBuffer> {
  const api = useApi()
  return useQuery({
    queryKey: ['file', route.path, input],
    queryFn: ({ signal }) =>
      api.call(route, input, {
        signal,
        timeout: FILE_TIMEOUT_MS,
      }) as Promise<ArrayBuffer>,
    staleTime: Infinity,
    gcTime: KEPT_MS,
  })
}
