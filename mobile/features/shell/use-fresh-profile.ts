import { useQuery } from '@tanstack/react-query'
import { getMe } from '@portal/contract/me'
import { updateProfile, useApi } from '@/lib/session'

const FRESH_MS = 60_000

/** Follows a change of name or role, and keeps the sign-in alive. Never from the cache, which may be older than the session. */
export function useFreshProfile(): void {
  const api = useApi()
  useQuery({
    queryKey: ['profile'],
    staleTime: FRESH_MS,
    async queryFn({ signal }) {
      const profile = await api.call(getMe, {}, { signal })
      updateProfile(profile)
      return profile
    },
  })
}
