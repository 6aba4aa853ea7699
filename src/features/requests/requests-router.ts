import * as batchApi from '@portal/contract/request-batches'
import * as api from '@portal/contract/requests'
import { cancelBatch, createRequests, extendBatch } from './batch-service'
import { pageBatches, readBatch } from './batch-store'
import { answerRequest, listRequests, updateRequest } from './request-service'
import { readRequest } from './request-store'
import type { Feature } from '#/integrations/feature'

export const requestsFeature: Feature = {
  name: 'requests',
  routes({ serve }) {
    serve(api.createRequests, ({ scope, body }) => createRequests(scope, body))
    serve(api.listRequests, ({ scope, query }) => listRequests(scope, query))
    serve(api.getRequest, ({ scope, params }) => readRequest(scope, params.id))
    serve(api.updateRequest, ({ scope, params, body }) =>
      updateRequest(scope, params.id, body),
    )
    serve(api.answerRequest, ({ scope, params, body }) =>
      answerRequest(scope, params.id, body.answer),
    )

    serve(batchApi.listBatches, ({ scope, query }) => pageBatches(scope, query))
    serve(batchApi.getBatch, ({ scope, params }) => readBatch(scope, params.id))
    serve(batchApi.extendBatch, ({ scope, params, body }) =>
      extendBatch(scope, params.id, body.due_date),
    )
    serve(batchApi.cancelBatch, ({ scope, params }) =>
      cancelBatch(scope, params.id),
    )
  },
}
