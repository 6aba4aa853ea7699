import { Platform, View } from 'react-native'
import { useIsWide } from '@/components/layout'
import { Button, Heading, IconBox, Text } from '@/components/ui'
import { pickFiles } from '@/lib/device/pick-files'
import { cn } from '@/lib/theme/cn'
import { useFolderText } from './folder-text'
import type { ReactNode } from 'react'
import type { LocalFile } from '@/lib/device/local-file'

const TYPES = [
  'application/pdf',
  'application/zip',
  'application/x-zip-compressed',
  '.pdf',
  '.zip',
]

export function pickPapers(): Promise<Array<LocalFile>> {
  return pickFiles({ types: TYPES, multiple: true })
}

export function DropZone({
  hovering,
  onFiles,
}: {
  hovering: boolean
  onFiles: (files: Array<LocalFile>) => unknown
}): ReactNode {
  const t = useFolderText()
  const atDesk = useIsWide() && Platform.OS === 'web'
  return (
    <View
      className={cn(
        'items-center gap-3 rounded-tile border border-dashed px-6 py-12',
        hovering
          ? 'border-brand bg-brand-tint'
          : 'border-line-strong bg-canvas',
      )}
    >
      <IconBox name="folder-open-outline" tone="brand" />
      <Heading level={2} variant="section" className="text-center">
        {t(hovering ? 'release' : atDesk ? 'lead' : 'leadOnPhone')}
      </Heading>
      <Text tone="quiet" className="max-w-[440px] text-center">
        {t('explain')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-3 pt-2">
        {atDesk && (
          <Button
            variant="secondary"
            label={t('chooseFolder')}
            onPress={() => pickFiles({ folder: true }).then(onFiles)}
          />
        )}
        <Button
          label={t('chooseFiles')}
          onPress={() => pickPapers().then(onFiles)}
        />
      </View>
    </View>
  )
}
