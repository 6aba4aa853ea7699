import {
  changeMe,
  changePassword,
  passwordChange,
  profileChange,
  renameOffice,
} from '@portal/contract/me'
import { MIN_PASSWORD_LENGTH } from '@portal/contract/passwords'
import { FormSheet } from '@/components/layout'
import { TextField } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { updateProfile, useProfile } from '@/lib/session'
import { useSettingsText } from './settings-text'
import type { ReactNode } from 'react'

interface Props {
  onClose: () => void
}

export function NameSheet({ onClose }: Props): ReactNode {
  const t = useSettingsText()
  const save = useWrite(changeMe)
  const form = useForm({
    schema: profileChange,
    initial: { display_name: useProfile().display_name },
    onSubmit: (body) => save.run({ body }).then(updateProfile).then(onClose),
  })
  return (
    <FormSheet title={t('profile')} form={form} onClose={onClose}>
      <TextField
        kind="name"
        label={t('name')}
        {...form.field('display_name')}
      />
    </FormSheet>
  )
}

export function OfficeNameSheet({ onClose }: Props): ReactNode {
  const t = useSettingsText()
  const save = useWrite(renameOffice)
  const form = useForm({
    schema: renameOffice.body,
    initial: { name: useProfile().office_name },
    onSubmit: (body) => save.run({ body }).then(updateProfile).then(onClose),
  })
  return (
    <FormSheet title={t('office')} form={form} onClose={onClose}>
      <TextField kind="name" label={t('officeName')} {...form.field('name')} />
    </FormSheet>
  )
}

export function PasswordSheet({ onClose }: Props): ReactNode {
  const t = useSettingsText()
  const save = useWrite(changePassword)
  const form = useForm({
    schema: passwordChange,
    initial: { current_password: '', password: '' },
    async onSubmit(body) {
      await save.run({ body })
      onClose()
      toast.show(t('password.changed'))
    },
  })
  return (
    <FormSheet title={t('password.title')} form={form} onClose={onClose}>
      <TextField
        kind="password"
        label={t('password.current')}
        {...form.field('current_password')}
      />
      <TextField
        kind="newPassword"
        label={t('password.next')}
        hint={t('password.hint', { least: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => void form.submit()}
        {...form.field('password')}
      />
    </FormSheet>
  )
}
