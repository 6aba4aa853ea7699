import { router } from 'expo-router'
import {
  changeStaff,
  handOverOffice,
  staffChange,
} from '@portal/contract/staff'
import { FormSheet } from '@/components/layout'
import { Notice, Select, Text, TextField } from '@/components/ui'
import {
  personOption,
  useColleagues,
} from '@/features/colleagues/use-colleagues'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { updateProfile, useProfile } from '@/lib/session'
import { useStaffText } from './staff-text'
import type { ReactNode } from 'react'
import type { Colleague } from '@portal/contract/staff'

interface Props {
  member: Colleague
  onClose: () => void
}

export function DeactivateSheet({ member, onClose }: Props): ReactNode {
  const t = useStaffText()
  const { id, display_name: name } = member
  const change = useWrite(changeStaff)
  const others = (useColleagues().data ?? []).filter(
    (other) => other.active && other.id !== id,
  )
  const form = useForm({
    schema: staffChange,
    initial: { active: false, successor_id: useProfile().id },
    async onSubmit(body) {
      await change.run({ params: { id }, body })
      onClose()
      toast.show(t('deactivated', { name }))
    },
  })
  return (
    <FormSheet
      destructive
      title={t('deactivateTitle', { name })}
      form={form}
      submitLabel={t('deactivate')}
      onClose={onClose}
    >
      <Text>{t('deactivateMessage')}</Text>
      <Select
        label={t('successor')}
        options={others.map(personOption)}
        {...form.field('successor_id')}
      />
    </FormSheet>
  )
}

export function HandOverSheet({ member, onClose }: Props): ReactNode {
  const t = useStaffText()
  const profile = useProfile()
  const { id, display_name: name } = member
  const handOver = useWrite(handOverOffice, { refresh: false })
  const form = useForm({
    schema: handOverOffice.body,
    initial: { password: '' },
    async onSubmit(body) {
      await handOver.run({ params: { id }, body })
      onClose()
      router.replace('/office')
      updateProfile({ ...profile, role: 'staff' })
      toast.show(t('handedOver', { name }))
    },
  })
  return (
    <FormSheet
      destructive
      title={t('handOverTitle', { name })}
      form={form}
      submitLabel={t('handOverSubmit')}
      onClose={onClose}
    >
      <Notice tone="waiting" message={t('handOverMessage')} />
      <TextField
        kind="password"
        label={t('password')}
        {...form.field('password')}
      />
    </FormSheet>
  )
}
