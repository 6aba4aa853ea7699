import * as api from '@portal/contract/assistant'
import { answerFiles, answerText } from './ask-service'
import { readDrafts, saveDrafts } from './chat-service'
import { pageMessages } from './chat-store'
import type { Feature } from '#/integrations/feature'

export const assistantFeature: Feature = {
  name: 'assistant',
  routes({ serve, serveOpen }, services) {
    serveOpen(api.askAssistant, (call) =>
      call.request.isMultipart()
        ? answerFiles(call, services)
        : answerText(call),
    )
    serve(api.listChat, ({ scope, query }) => pageMessages(scope, query))
    serve(api.getDrafts, ({ scope, params }) => readDrafts(scope, params.id))
    serve(api.saveDrafts, ({ scope, params, body }) =>
      saveDrafts(scope, params.id, body),
    )
  },
}
