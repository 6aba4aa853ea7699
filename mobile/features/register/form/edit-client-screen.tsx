import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { ApiError } from '@portal/api-client'
import { newClient } from '@portal/contract/client-fields'
import { clientDetail, updateClient } from '@portal/contract/clients'
import { QueryState } from '@/components/data'
import { FormScreen, StackScreen, goBack } from '@/components/layout'
import { Button, Sheet, Text } from '@/components/ui'
import { useClient } from '@/features/clients/use-client'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { useCommonText } from '@/lib/i18n'
import { useRegisterText } from '../register-text'
import { useFieldWords } from '../use-field-words'
import { ClientFormFields } from './client-form-fields'
import { compareEdits, toInput, valuesOf } from './client-form-values'
import { useFormText } from './form-text'
import type { ReactNode } from 'react'
import type { Client } from '@portal/contract/clients'
import type { OthersChanges } from './client-form-values'

interface ConflictSheetProps {
  current: Client
  changes: OthersChanges
  onClose: () => void
}

function ConflictSheet({
  current,
  changes,
  onClose,
}: ConflictSheetProps): ReactNode {
  const t = useFormText()
  const register = useRegisterText()
  const common = useCommonText()
  const { valueOf } = useFieldWords()
  const linesOf = (kind: keyof OthersChanges): ReactNode =>
    changes[kind].map((field) => (
      <Text
        key={field}
        variant="strong"
        tone={kind === 'clashing' ? 'waiting' : 'ink'}
      >
        {t(kind, {
          label: register(`field.${field}`),
          value: valueOf(current, field) || common('none'),
        })}
      </Text>
    ))
  return (
    <Sheet
      title={t('conflictTitle')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} />}
    >
      <Text tone="quiet">{t('conflict')}</Text>
      {linesOf('taken')}
      {linesOf('clashing')}
    </Sheet>
  )
}

function EditForm({ client }: { client: Client }): ReactNode {
  const t = useFormText()
  const common = useCommonText()
  const update = useWrite(updateClient)
  // What the form's values were made from. A refresh in the background must not move it.
  const [base, setBase] = useState(client)
  const [initial] = useState(() => valuesOf(client))
  const [conflict, setConflict] = useState<OthersChanges>()

  const form = useForm({
    schema: newClient,
    initial,
    toInput,
    async onSubmit(fields, typed) {
      try {
        await update.run({
          params: { id: base.id },
          body: { ...fields, version: base.version },
        })
      } catch (error) {
        const current =
          error instanceof ApiError &&
          clientDetail.safeParse(error.body.current).data
        if (current) takeOver(current, compareEdits(base, current, typed))
        throw error
      }
      toast.show(common('saved'))
      goBack()
    },
  })

  function takeOver(current: Client, changes: OthersChanges): void {
    const theirs = valuesOf(current)
    for (const field of changes.taken) form.set(field, theirs[field])
    setBase(current)
    setConflict(changes)
  }

  return (
    <FormScreen title={t('editTitle')} subtitle={base.name} form={form}>
      <ClientFormFields form={form} />
      {conflict && (
        <ConflictSheet
          current={base}
          changes={conflict}
          onClose={() => setConflict(undefined)}
        />
      )}
    </FormScreen>
  )
}

export function EditClientScreen(): ReactNode {
  const t = useFormText()
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useClient(id)
  if (query.data) return <EditForm key={id} client={query.data} />
  return (
    <StackScreen title={t('editTitle')} width="narrow">
      <QueryState query={query} />
    </StackScreen>
  )
}
