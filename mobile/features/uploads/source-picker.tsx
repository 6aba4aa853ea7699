import { openSettings } from 'expo-linking'
import { Platform, View } from 'react-native'
import { useIsWide } from '@/components/layout'
import { Button, Icon, Notice, Text, Touchable } from '@/components/ui'
import { cameraReopens } from '@/lib/device/pick-photos'
import { toast } from '@/lib/feedback'
import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { useUploadsText } from './uploads-text'
import type { ReactNode } from 'react'
import type { IconName } from '@/components/ui'
import type { Denied, Source } from './pick-from'

const sources: Array<[Source, IconName]> = [
  ['camera', 'camera-outline'],
  ['gallery', 'images-outline'],
  ['files', 'folder-open-outline'],
]

interface SourcePickerProps {
  onPick: (source: Source) => Promise<void>
  /** Makes room for the files already chosen. */
  compact: boolean
  denied: Denied | undefined
  isDropping: boolean
}

export function SourcePicker({
  onPick,
  compact,
  denied,
  isDropping,
}: SourcePickerProps): ReactNode {
  const t = useUploadsText()
  const takesDrops = useIsWide() && Platform.OS === 'web'
  const isStacked = isTextLarge()
  const pick = (source: Source): void => void onPick(source).catch(toast.error)
  const hints = [
    takesDrops && t('dropHint'),
    cameraReopens && t('cameraHint'),
    t('formats'),
  ]
  return (
    <View className="gap-3">
      <View
        className={cn(
          'gap-3',
          takesDrops && 'rounded-tile border border-dashed p-3',
          isDropping ? 'border-brand bg-brand-tint' : 'border-line-strong',
        )}
      >
        <View className={cn('gap-2', !isStacked && 'flex-row')}>
          {sources.map(([source, icon]) => (
            <Touchable
              key={source}
              onPress={() => pick(source)}
              className={cn(
                'items-center justify-center gap-1.5 rounded-tile border border-brand-edge bg-brand-tint',
                !isStacked && 'flex-1',
                compact || isStacked
                  ? 'min-h-11 flex-row flex-wrap content-center'
                  : 'min-h-24',
              )}
            >
              <Icon name={icon} size={compact ? 18 : 28} tone="brand" />
              <Text variant="strong" tone="brand">
                {t(source)}
              </Text>
            </Touchable>
          ))}
        </View>
        {!compact && (
          <Text variant="small" tone="quiet" className="text-center">
            {hints.filter(Boolean).join(' ')}
          </Text>
        )}
      </View>
      {denied && (
        <Notice tone="waiting" message={t(`denied.${denied}`)}>
          <Button
            size="small"
            variant="secondary"
            label={t('openSettings')}
            onPress={openSettings}
          />
          <Button
            size="small"
            variant="secondary"
            label={t('chooseFiles')}
            onPress={() => pick('files')}
          />
        </Notice>
      )}
    </View>
  )
}
