import * as api from '@portal/contract/clients'
import { pageClients } from './client-page-store'
import { createClient, updateClient } from './client-service'
import {
  countClients,
  readClient,
  readClientIds,
  readTaxOffices,
} from './client-store'
import { serveClientLists } from './import/import-router'
import type { Feature } from '#/integrations/feature'

export const clientsFeature: Feature = {
  name: 'clients',
  routes(router, services) {
    const { serve } = router
    serveClientLists(router, services)
    serve(api.listClients, ({ scope, query }) => pageClients(scope, query))
    serve(api.listClientIds, async ({ scope, query }) => ({
      ids: await readClientIds(scope, query),
    }))
    serve(api.countClients, async ({ scope, query }) => ({
      count: await countClients(scope, query),
    }))
    serve(api.listTaxOffices, async ({ scope }) => ({
      names: await readTaxOffices(scope),
    }))
    serve(api.createClient, ({ scope, body }) => createClient(scope, body))
    serve(api.getClient, ({ scope, params }) => readClient(scope, params.id))
    serve(api.updateClient, ({ scope, params, body }) =>
      updateClient(scope, params.id, body),
    )
  },
}
