import { useState } from 'react'
import {
  MAX_ARCHIVE_FILES,
  archiveTooLarge,
  getArchive,
  getArchiveSize,
} from '@portal/contract/document-archive'
import { QueryState } from '@/components/data'
import {
  Button,
  Chips,
  Notice,
  PeriodField,
  Sheet,
  Text,
} from '@/components/ui'
import { useRead } from '@/lib/api'
import { useDownload } from '@/lib/api/use-download'
import { toast } from '@/lib/feedback'
import {
  dotted,
  today,
  useCommonText,
  useFormat,
  useLanguage,
} from '@/lib/i18n'
import { useRefresh } from '@/lib/session'
import { useDocumentsText } from './documents-text'
import type { ReactNode } from 'react'
import type { DocumentFilter } from '@portal/contract/documents'

/** Files stop being new as the server sends them, and a browser does not say when its download starts or ends. */
const REFRESH_AFTER_MS = [0, 1000, 3000, 10_000]

export function ArchiveSheet({
  filter: given,
  onClose,
}: {
  filter: DocumentFilter
  onClose: () => void
}): ReactNode {
  const t = useDocumentsText()
  const common = useCommonText()
  const format = useFormat()
  const language = useLanguage()
  const download = useDownload()
  const refresh = useRefresh()
  const [period, setPeriod] = useState(given.period)
  const [which, setWhich] = useState<'new' | 'all'>('new')

  const filter = { ...given, period }
  const size = useRead(getArchiveSize, { query: filter })
  const anyPeriod = useRead(getArchiveSize, {
    query: { ...given, period: undefined },
  })
  const files = size.data?.[which].files ?? 0
  const elsewhere =
    (anyPeriod.data?.new.files ?? 0) - (size.data?.new.files ?? 0)

  async function start(): Promise<void> {
    const query = { ...filter, only_new: which === 'new' }
    await download(
      getArchive,
      { query },
      `${t('title')} ${period ?? today()}.zip`,
    )
    toast.show(t('archive.started'))
    onClose()
    for (const delay of REFRESH_AFTER_MS) setTimeout(refresh, delay)
  }

  return (
    <Sheet
      title={t('archive.title')}
      subtitle={t('archive.hint')}
      onClose={onClose}
      footer={
        <Button
          icon="download-outline"
          label={t('archive.download')}
          disabled={files === 0 || files > MAX_ARCHIVE_FILES}
          onPress={start}
        />
      }
    >
      <PeriodField
        optional
        label={t('period')}
        placeholder={t('search.anyPeriod')}
        value={period}
        onChange={(chosen) => setPeriod(chosen || undefined)}
      />
      <QueryState query={size}>
        {(amounts) => (
          <>
            <Chips
              label={t('archive.which')}
              value={which}
              onChange={setWhich}
              options={[
                {
                  value: 'new' as const,
                  label: t('archive.new'),
                  count: amounts.new.files,
                },
                {
                  value: 'all' as const,
                  label: common('all'),
                  count: amounts.all.files,
                },
              ]}
            />
            <Text variant="strong" aria-live="polite">
              {files > 0
                ? dotted(
                    t('files', { count: files }),
                    format.size(amounts[which].bytes),
                  )
                : t(
                    amounts.all.files > 0
                      ? 'archive.nothingNew'
                      : 'search.none',
                  )}
            </Text>
            {files > MAX_ARCHIVE_FILES && (
              <Notice tone="bad" message={archiveTooLarge().phrase[language]} />
            )}
            {which === 'new' && elsewhere > 0 && (
              <Notice message={t('archive.elsewhere', { count: elsewhere })}>
                <Button
                  variant="secondary"
                  size="small"
                  label={t('archive.include')}
                  onPress={() => setPeriod(undefined)}
                />
              </Notice>
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  )
}
