import { router } from 'expo-router'
import { useState } from 'react'
import { newClient, usualBookType } from '@portal/contract/client-fields'
import { createClient } from '@portal/contract/clients'
import { FormScreen, useIsWide } from '@/components/layout'
import { useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { thisMonth } from '@/lib/i18n'
import { ClientFormFields } from './client-form-fields'
import { blankValues, toInput } from './client-form-values'
import { useFormText } from './form-text'
import type { ReactNode } from 'react'
import type { ClientKind } from '@portal/contract/enums'

export function NewClientScreen(): ReactNode {
  const t = useFormText()
  const isWide = useIsWide()
  const create = useWrite(createClient)
  const [initial] = useState(() => blankValues(thisMonth()))
  const form = useForm({
    schema: newClient,
    initial,
    toInput,
    async onSubmit(body) {
      const { id } = await create.run({ body })
      if (isWide) router.dismissTo(`/office/clients?selected=${id}&added=${id}`)
      else router.replace(`/office/clients/${id}?added=${id}`)
    },
  })

  function followKind(kind: ClientKind): void {
    const { values } = form
    if (values.book_type === usualBookType[values.kind])
      form.set('book_type', usualBookType[kind])
  }

  return (
    <FormScreen title={t('newTitle')} form={form}>
      <ClientFormFields form={form} onKind={followKind} />
    </FormScreen>
  )
}
