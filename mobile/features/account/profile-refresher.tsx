import { useQuery } from '@tanstack/react-query'
import { getMe } from '@portal/contract/me'
import { updateProfile, useApi } from '@/lib/session'

const EVERY_MS = 5 * 60_000

/** Follows a new role or name, and keeps the sign-in from expiring. Mount it once. */
export function ProfileRefresher(): null {
  const api = useApi()
  useQuery({
    queryKey: ['profile'],
    refetchInterval: EVERY_MS,
    // The signal drops a late reply once the account has changed.
    async queryFn({ signal }) {
      const profile = await api.call(getMe, {}, { signal })
      updateProfile(profile)
      return profile
    },
  })
  return null
}
