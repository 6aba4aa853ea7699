import { listStaff } from '@portal/contract/staff'
import { useRead } from '@/lib/api'
import type { Colleague } from '@portal/contract/staff'
import type { Read } from '@/lib/api'

const rank = ({ role, active }: Colleague): number =>
  role === 'owner' ? 0 : active ? 1 : 2

/** The owner, then the staff, then those who have left. */
export function useColleagues(): Read<Array<Colleague>> {
  const read = useRead(listStaff, { query: { limit: 500 } })
  const data =
    read.data && [...read.data.items].sort((a, b) => rank(a) - rank(b))
  return { ...read, data }
}
