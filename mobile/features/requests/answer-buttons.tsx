import { View } from 'react-native'
import { answerRequest } from '@portal/contract/requests'
import { isCollecting } from '@portal/domain/collection'
import { Button } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import {
  RequestUploadStatus,
  openUploadSheet,
  useComingCount,
} from '../uploads'
import { useSubject } from './request-looks'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'
import type { DocumentRequest, RequestAnswer } from '@portal/contract/requests'

/** What a client can do with a request. */
export function AnswerButtons({
  request,
}: {
  request: DocumentRequest
}): ReactNode {
  const t = useRequestsText()
  const subject = useSubject()(request.category, request.period)
  const write = useWrite(answerRequest)
  const coming = useComingCount(request.id)
  const hasFiles = request.file_count + coming > 0

  const say = (
    answer: RequestAnswer,
    onDone?: (answered: DocumentRequest) => void,
  ): Promise<void> =>
    write.fire({ params: { id: request.id }, body: { answer } }, onDone)
  const finish = (): Promise<void> =>
    say(hasFiles ? 'all_sent' : 'nothing', ({ stage }) =>
      toast.show(t('done.answered'), {
        undo: stage === 'accepted' ? undefined : () => say('more'),
      }),
    )
  const named = (
    action: string,
  ): { label: string; accessibilityLabel: string } => ({
    label: action,
    accessibilityLabel: t('action.named', { action, subject }),
  })
  const none = request.period ? 'action.nothing' : 'action.nothingAtAll'

  return (
    <>
      <RequestUploadStatus requestId={request.id} />
      {isCollecting(request.stage) && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            className="grow"
            size="small"
            icon="cloud-upload-outline"
            variant={request.stage === 'waiting' ? 'primary' : 'tinted'}
            {...named(t(hasFiles ? 'action.uploadMore' : 'action.upload'))}
            onPress={() => openUploadSheet({ request })}
          />
          <Button
            className="grow"
            size="small"
            variant={request.stage === 'waiting' ? 'secondary' : 'primary'}
            {...named(t(hasFiles ? 'action.allSent' : none))}
            // The office would be told of files that it does not have yet.
            disabled={coming > 0}
            onPress={finish}
          />
        </View>
      )}
      {request.stage === 'all_sent' && (
        <Button
          variant="secondary"
          label={t('action.more')}
          onPress={() => say('more')}
        />
      )}
    </>
  )
}
