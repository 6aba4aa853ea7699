import { ScrollView, View } from 'react-native'
import {
  discardReviewFiles,
  fixReviewMatch,
  getReviewFile,
} from '@portal/contract/return-import'
import { paperKinds } from '@portal/contract/returns'
import { FormSheet, useIsWide } from '@/components/layout'
import {
  Chips,
  DateField,
  Notice,
  PeriodField,
  Select,
  Text,
} from '@/components/ui'
import { ClientField } from '@/features/clients/client-field'
import { FilePreview } from '@/features/documents/viewer/file-preview'
import { useReturnsText } from '@/features/returns/returns-text'
import { useReturnNames } from '@/features/returns/use-return-names'
import { useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { dotted, today, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { cn } from '@/lib/theme/cn'
import { useFolderText } from './folder-text'
import type { ReactNode } from 'react'
import type { ReviewItem } from '@portal/contract/return-import'

/** Says which return a file belongs to, beside its preview. */
export function MatchSheet({
  item,
  onClose,
}: {
  item: ReviewItem
  onClose: () => void
}): ReactNode {
  const t = useFolderText()
  const shared = useReturnsText()
  const format = useFormat()
  const names = useReturnNames()
  const isWide = useIsWide()
  const isStaff = useProfile().role === 'staff'
  const fix = useWrite(fixReviewMatch)
  const discard = useWrite(discardReviewFiles)
  const params = { id: item.id }
  // A doubt about the client is never answered by default.
  const clientInDoubt =
    item.reason === 'two_clients' || item.reason === 'maybe_preparer'
  const form = useForm({
    schema: fixReviewMatch.body,
    initial: {
      client_id: clientInDoubt ? null : (item.clients[0]?.id ?? null),
      type: item.type,
      period: item.period ?? '',
      kind: item.kind,
      filed_at: item.filed_at ?? '',
    },
    toInput: (values) => ({
      ...values,
      period: values.period || null,
      filed_at: values.filed_at || null,
    }),
    async onSubmit(body) {
      await fix.run({ params, body })
      onClose()
    },
  })
  const client = form.field('client_id')
  const read = dotted(item.tax_id, item.amount && format.money(item.amount))

  return (
    <FormSheet
      size="large"
      scroll={false}
      title={t('fix')}
      subtitle={item.file_name}
      form={form}
      submitLabel={t('saveMatch')}
      secondary={{
        label: t('leaveOut'),
        onPress: () => discard.fire({ body: { ids: [item.id] } }, onClose),
      }}
      onClose={onClose}
    >
      <View className={cn('flex-1', isWide && 'flex-row')}>
        <View
          className={cn(
            'overflow-hidden border-line',
            isWide
              ? 'mb-4 ml-4 flex-1 rounded-control border'
              : 'h-[38%] border-y',
          )}
        >
          <FilePreview
            route={getReviewFile}
            input={{ params }}
            mime="application/pdf"
            name={item.file_name}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className={isWide ? 'w-80 grow-0' : 'flex-1'}
          contentContainerClassName={cn('gap-3 px-4 pb-4', !isWide && 'pt-3')}
        >
          {item.reason && (
            <Notice tone="waiting" message={t(`reason.${item.reason}`)} />
          )}
          {isStaff && item.reason === 'no_client' && (
            <Text variant="small">{t('maybeUnassigned')}</Text>
          )}
          {read ? (
            <Text variant="small" tone="quiet">
              {t('read', { what: read })}
            </Text>
          ) : null}
          {clientInDoubt && (
            <Chips
              label={t('couldBe')}
              options={item.clients.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={client.value}
              onChange={client.onChange}
            />
          )}
          <ClientField {...client} />
          <Select
            label={shared('type')}
            options={names.typeOptions}
            {...form.field('type')}
          />
          <PeriodField label={shared('period')} {...form.field('period')} />
          <DateField
            label={shared('filingDate')}
            max={today()}
            {...form.field('filed_at')}
          />
          <Chips
            label={t('paperKind')}
            options={paperKinds.map((value) => ({
              value,
              label: shared(`kind.${value}`),
            }))}
            {...form.field('kind')}
          />
        </ScrollView>
      </View>
    </FormSheet>
  )
}
