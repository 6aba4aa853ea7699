import { getHome } from '@portal/contract/home'
import { readHome } from './home-service'
import type { Feature } from '#/integrations/feature'

export const homeFeature: Feature = {
  name: 'home',
  routes({ serve }) {
    serve(getHome, ({ scope }) => readHome(scope))
  },
}
