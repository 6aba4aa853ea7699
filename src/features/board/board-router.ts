import * as api from '@portal/contract/board'
import { settleAskedSpans } from './asked-spans-store'
import { readBoard, readTotals } from './board-service'
import type { Feature } from '#/integrations/feature'

export const boardFeature: Feature = {
  name: 'board',
  routes({ serve }) {
    serve(api.getBoard, ({ scope, query }) => readBoard(scope, query))
    serve(api.getBoardTotals, ({ scope, query }) => readTotals(scope, query))
  },
  jobs: [
    {
      name: 'settle-asked-spans',
      cron: '45 * * * *',
      run: ({ inScope }) => inScope(settleAskedSpans),
    },
  ],
}
