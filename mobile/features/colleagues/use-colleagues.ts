import { listStaff } from '@portal/contract/staff'
import { useRead } from '@/lib/api'
import { useProfile } from '@/lib/session'
import type { Colleague } from '@portal/contract/staff'
import type { Read, ReadOptions } from '@/lib/api'
import type { Option } from '@/components/ui'

const rank = ({ role, active }: Colleague): number =>
  role === 'owner' ? 0 : active ? 1 : 2

/** The owner, then the staff, then those who have left. */
export function useColleagues(options?: ReadOptions): Read<Array<Colleague>> {
  const read = useRead(listStaff, { query: { limit: 500 } }, options)
  const data =
    read.data && [...read.data.items].sort((a, b) => rank(a) - rank(b))
  return { ...read, data }
}

/** Those whom clients can be assigned to. Empty for anyone but the owner. */
export function useActiveStaff(): Array<Colleague> {
  const enabled = useProfile().role === 'owner'
  const { data = [] } = useColleagues({ enabled })
  return data.filter(
    ({ role, active }) => enabled && active && role === 'staff',
  )
}

export function personOption(
  person: Pick<Colleague, 'id' | 'display_name'>,
): Option<string> {
  return { value: person.id, label: person.display_name }
}
