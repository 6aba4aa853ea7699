import { useState } from 'react'
import { inviteStaff, newStaff, reinviteStaff } from '@portal/contract/staff'
import { FormSheet } from '@/components/layout'
import { TextField } from '@/components/ui'
import { CodeSheet } from '@/features/invites/code-sheet'
import { useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { useStaffText } from './staff-text'
import type { ReactNode } from 'react'
import type { Colleague, StaffInvite } from '@portal/contract/staff'

export function InviteStaffSheet({
  member,
  onClose,
}: {
  /** Someone who has not joined yet, to invite again. */
  member?: Colleague
  onClose: (invitedId?: string) => void
}): ReactNode {
  const t = useStaffText()
  const invite = useWrite(inviteStaff)
  const reinvite = useWrite(reinviteStaff)
  const [issued, setIssued] = useState<StaffInvite>()
  const form = useForm({
    schema: newStaff,
    initial: {
      display_name: member?.display_name ?? '',
      email: member?.email ?? '',
    },
    onSubmit: async (body) =>
      setIssued(
        await (member
          ? reinvite.run({ params: { id: member.id }, body })
          : invite.run({ body })),
      ),
  })

  if (issued) {
    return (
      <CodeSheet
        kind="invite"
        name={form.values.display_name}
        issued={issued}
        onClose={() => onClose(issued.id)}
      />
    )
  }
  return (
    <FormSheet
      title={t(member ? 'reinvite' : 'invite')}
      subtitle={member?.display_name}
      form={form}
      submitLabel={t('createInvite')}
      onClose={onClose}
    >
      {!member && (
        <TextField
          kind="name"
          label={t('name')}
          {...form.field('display_name')}
        />
      )}
      <TextField
        kind="email"
        autoComplete="off"
        label={t('email')}
        onSubmitEditing={() => void form.submit()}
        {...form.field('email')}
      />
    </FormSheet>
  )
}
