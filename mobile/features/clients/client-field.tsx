import { useState } from 'react'
import { PickerField } from '@/components/ui'
import { errorMessage, useCommonText } from '@/lib/i18n'
import { ClientSheet } from './client-sheet'
import { useClientsText } from './clients-text'
import { useClient } from './use-client'
import type { ReactNode } from 'react'
import type { ClientSummary } from '@portal/contract/clients'
import type { FieldLabels } from '@/components/ui/field'

interface ClientFieldProps extends Partial<FieldLabels> {
  /** A client's id. */
  value: string | null | undefined
  /** Null only where the field is `optional` and has been cleared. */
  onChange: (id: string | null) => void
  placeholder?: string
  disabled?: boolean
}

export function ClientField({
  value,
  onChange,
  ...field
}: ClientFieldProps): ReactNode {
  const t = useClientsText()
  const common = useCommonText()
  const [open, setOpen] = useState(false)
  const [picked, setPicked] = useState<ClientSummary>()
  const known = picked?.id === value ? picked : undefined
  const given = useClient(known ? null : value)
  const name = (known ?? given.data)?.name
  const failure = !name && given.error ? errorMessage(given.error) : undefined

  return (
    <>
      <PickerField
        label={t('client')}
        {...field}
        error={field.error ?? failure}
        text={value && (name ?? (failure ? t('client') : common('loading')))}
        onPress={() => setOpen(true)}
        onClear={field.optional ? () => onChange(null) : undefined}
      />
      {open && (
        <ClientSheet
          selectedId={value}
          onClose={() => setOpen(false)}
          onChoose={(client) => {
            setPicked(client)
            setOpen(false)
            onChange(client.id)
          }}
        />
      )}
    </>
  )
}
