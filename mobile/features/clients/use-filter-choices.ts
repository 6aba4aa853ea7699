import { bookTypes, clientKinds } from '@portal/contract/enums'
import {
  personOption,
  useActiveStaff,
} from '@/features/colleagues/use-colleagues'
import { useCommonText } from '@/lib/i18n'
import { useClientsText } from './clients-text'
import type { Option } from '@/components/ui'
import type { ClientFilters } from './use-client-search'

export interface FilterChoice {
  name: keyof ClientFilters
  label: string
  /** The first leaves the filter off. */
  options: Array<Option<string | boolean | undefined>>
}

/** The register's filters in words. Only an owner with staff can filter by staff member. */
export function useFilterChoices(withArchive: boolean): {
  bookType: FilterChoice
  others: Array<FilterChoice>
} {
  const t = useClientsText()
  const common = useCommonText()
  const staff = useActiveStaff()
  const all = { value: undefined, label: common('all') }

  const others: Array<FilterChoice> = [
    {
      name: 'kind',
      label: t('kind'),
      options: [
        all,
        ...clientKinds.map((value) => ({
          value,
          label: common(`clientKind.${value}`),
        })),
      ],
    },
    {
      name: 'joined',
      label: t('app'),
      options: [
        all,
        { value: true, label: t('joined') },
        { value: false, label: t('notJoined') },
      ],
    },
  ]
  if (staff.length > 0) {
    others.push({
      name: 'staff_id',
      label: t('staff'),
      options: [
        all,
        { value: 'none', label: t('unassigned') },
        ...staff.map(personOption),
      ],
    })
  }
  if (withArchive) {
    others.push({
      name: 'archived',
      label: t('status'),
      options: [
        { value: undefined, label: t('active') },
        { value: true, label: t('archived') },
      ],
    })
  }
  return {
    bookType: {
      name: 'book_type',
      label: t('bookType'),
      options: [
        all,
        ...bookTypes.map((value) => ({
          value,
          label: common(`bookType.${value}`),
        })),
      ],
    },
    others,
  }
}
