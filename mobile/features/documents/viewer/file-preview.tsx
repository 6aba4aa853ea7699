import { Suspense, lazy, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { EmptyState, ErrorState } from '@/components/data'
import { IconButton, Spinner } from '@/components/ui'
import { dataUri } from '@/lib/data-uri'
import { useCommonText } from '@/lib/i18n'
import { PasswordPrompt } from './password-prompt'
import PictureView from './picture-view'
import { useFile } from './use-file'
import { useViewerText } from './viewer-text'
import type { ReactNode } from 'react'
import type { Route, RouteInput } from '@portal/contract/route'
import type { PaperProps, PaperState } from './paper'

// pdf.js is larger than the rest of the app.
const PdfView = lazy(() => import('./pdf-view'))

const ZOOMS = [0.5, 0.75, 1, 1.5, 2, 3, 4]

interface FilePreviewProps<T extends Route> {
  route: T
  input: RouteInput<T>
  name: string
  mime: string
  /** At the two ends of the toolbar. */
  before?: ReactNode
  after?: ReactNode
}

function Cover({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="absolute inset-0 bg-quiet-tint"
      contentContainerClassName="grow items-center justify-center p-4"
    >
      <View className="w-full max-w-[400px]">{children}</View>
    </ScrollView>
  )
}

/** Shows the PDF or picture of any file route, filling its parent. Give it a key for each file. */
export function FilePreview<T extends Route>({
  route,
  input,
  name,
  mime,
  before,
  after,
}: FilePreviewProps<T>): ReactNode {
  const t = useViewerText()
  const common = useCommonText()
  const { data: bytes, error, refetch } = useFile(route, input)
  const [state, setState] = useState<PaperState>('loading')
  const [password, setPassword] = useState<string>()
  const [step, setStep] = useState(ZOOMS.indexOf(1))
  const [rotation, setRotation] = useState(0)

  const paper: PaperProps | undefined = bytes && {
    name,
    zoom: ZOOMS[step]!,
    rotation,
    read: () => Promise.resolve(dataUri(bytes, mime)),
    onState: (next) => Promise.resolve(setState(next)),
  }

  function cover(): ReactNode {
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (state === 'damaged') {
      return <EmptyState icon="alert-circle-outline" message={t('damaged')} />
    }
    if (state === 'locked' || state === 'wrong_password') {
      return (
        <PasswordPrompt wasWrong={state !== 'locked'} onSubmit={setPassword} />
      )
    }
    return (
      <View role="progressbar" aria-label={common('loading')} testID="loading">
        <Spinner />
      </View>
    )
  }

  const isShown = state === 'shown'
  return (
    <View className="flex-1">
      <View className="flex-1 border-y border-line bg-quiet-tint">
        <Suspense>
          {paper &&
            (mime === 'application/pdf' ? (
              <PdfView {...paper} password={password} pageLabel={t('page')} />
            ) : (
              <PictureView {...paper} />
            ))}
        </Suspense>
        {!isShown && <Cover>{cover()}</Cover>}
      </View>
      <View className="flex-row items-center px-2 py-1">
        {before}
        <View className="flex-1 flex-row justify-center gap-2">
          <IconButton
            icon="remove-circle-outline"
            label={t('zoomOut')}
            disabled={!isShown || step === 0}
            onPress={() => setStep(step - 1)}
          />
          <IconButton
            icon="add-circle-outline"
            label={t('zoomIn')}
            disabled={!isShown || step === ZOOMS.length - 1}
            onPress={() => setStep(step + 1)}
          />
          <IconButton
            icon="refresh-outline"
            label={t('rotate')}
            disabled={!isShown}
            onPress={() => setRotation((rotation + 90) % 360)}
          />
        </View>
        {after}
      </View>
    </View>
  )
}
