import { useState } from 'react'
import { countClients } from '@portal/contract/clients'
import { assignClients, getStaff } from '@portal/contract/staff'
import { Row } from '@/components/data'
import { FormFooter } from '@/components/layout'
import { Select, Sheet } from '@/components/ui'
import { ClientPicker } from '@/features/clients/client-picker'
import { personOption } from '@/features/colleagues/use-colleagues'
import { useRead, useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useCommonText } from '@/lib/i18n'
import { useApi } from '@/lib/session'
import { useStaffText } from './staff-text'
import type { ReactNode } from 'react'
import type { Colleague } from '@portal/contract/staff'

const withNoStaff = { staff_id: 'none' } as const

function UnassignedSheet({
  staff,
  onClose,
}: {
  staff: Array<Colleague>
  onClose: () => void
}): ReactNode {
  const t = useStaffText()
  const common = useCommonText()
  const api = useApi()
  const assign = useWrite(assignClients)
  const [picked, setPicked] = useState<Array<string>>([])
  const [staffId, setStaffId] = useState(staff[0]?.id)

  async function save(id: string): Promise<void> {
    const params = { id }
    const { client_ids } = await api.call(getStaff, { params })
    await assign.run({
      params,
      body: { client_ids: [...client_ids, ...picked] },
    })
    onClose()
    toast.show(common('saved'))
  }

  return (
    <Sheet
      title={t('unassignedTitle')}
      size="large"
      scroll={false}
      onClose={onClose}
      footer={
        <>
          <Select
            label={t('assignTo')}
            options={staff.map(personOption)}
            value={staffId}
            onChange={setStaffId}
          />
          <FormFooter
            primary={{
              label: t('assign'),
              disabled: picked.length === 0,
              onPress: () => staffId && save(staffId),
            }}
          />
        </>
      }
    >
      <ClientPicker
        value={picked}
        onChange={setPicked}
        initialFilter={withNoStaff}
      />
    </Sheet>
  )
}

/** The clients that nobody has, and a way to hand them out. */
export function UnassignedRow({
  staff,
}: {
  staff: Array<Colleague>
}): ReactNode {
  const t = useStaffText()
  const count = useRead(countClients, { query: withNoStaff }).data?.count ?? 0
  const [open, setOpen] = useState(false)
  return (
    <>
      {count > 0 && (
        <Row
          icon="people-outline"
          tone="brand"
          title={t('unassigned', { count })}
          subtitle={t('unassignedHint')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <UnassignedSheet staff={staff} onClose={() => setOpen(false)} />}
    </>
  )
}
