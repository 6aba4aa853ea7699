import { router } from 'expo-router'
import { useState } from 'react'
import { z } from 'zod'
import {
  DAYS_TO_DELETION,
  officeClosing,
  requestDeletion,
} from '@portal/contract/deletion'
import { shiftDay } from '@portal/domain/days'
import { Row, Section } from '@/components/data'
import { FormSheet } from '@/components/layout'
import { Notice, Sheet, Text, TextField } from '@/components/ui'
import { OfficeExportRow } from '@/features/office-export/office-export-row'
import { useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { today, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { useDeletionText } from './deletion-text'
import type { ReactNode } from 'react'

interface Closes {
  onClose: () => void
}

const nothing = z.object({})

function When(): ReactNode {
  const t = useDeletionText()
  const date = useFormat().day(shiftDay(today(), DAYS_TO_DELETION))
  return <Notice message={t('when', { date })} />
}

export function AccountSheet({
  role,
  onClose,
}: Closes & { role: 'staff' | 'client' }): ReactNode {
  const t = useDeletionText()
  const request = useWrite(requestDeletion)
  const form = useForm({
    schema: nothing,
    initial: {},
    onSubmit: () => request.run({ body: {} }).then(onClose),
  })
  return (
    <FormSheet
      destructive
      title={t('title')}
      submitLabel={t('send')}
      form={form}
      onClose={onClose}
    >
      <Section title={t('goes')} className="gap-1">
        <Text>{t(`${role}.goes`)}</Text>
      </Section>
      <Section title={t('stays')} className="gap-1">
        <Text>{t(`${role}.stays`)}</Text>
      </Section>
      <When />
    </FormSheet>
  )
}

function ClosingSheet({ onClose }: Closes): ReactNode {
  const t = useDeletionText()
  const { office_name: name } = useProfile()
  const request = useWrite(requestDeletion)
  const form = useForm({
    schema: z.object({ close_office: officeClosing }),
    initial: { close_office: { office_name: '', password: '' } },
    onSubmit: (body) => request.run({ body }).then(onClose),
  })
  return (
    <FormSheet
      destructive
      title={t('owner.close')}
      submitLabel={t('owner.close')}
      form={form}
      onClose={onClose}
    >
      <Notice tone="waiting" message={t('owner.warning')} />
      <OfficeExportRow />
      <TextField
        kind="name"
        label={t('owner.name')}
        hint={t('owner.nameHint', { name })}
        {...form.field('close_office.office_name')}
      />
      <TextField
        kind="password"
        label={t('owner.password')}
        {...form.field('close_office.password')}
      />
      <When />
    </FormSheet>
  )
}

export function OwnerSheet({ onClose }: Closes): ReactNode {
  const t = useDeletionText()
  const [closing, setClosing] = useState(false)
  if (closing) return <ClosingSheet onClose={onClose} />
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Text>{t('owner.choose')}</Text>
      <Row
        icon="swap-horizontal"
        title={t('owner.handOver')}
        subtitle={t('owner.handOverHint')}
        onPress={() => {
          onClose()
          router.navigate('/office/staff')
        }}
      />
      <Row
        icon="trash-outline"
        tone="bad"
        title={t('owner.close')}
        subtitle={t('owner.closeHint')}
        onPress={() => setClosing(true)}
      />
    </Sheet>
  )
}
