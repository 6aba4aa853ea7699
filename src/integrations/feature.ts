import type { Router } from './http/router'
import type { Job } from './jobs/job'
import type { Services } from './services'

export interface Feature {
  /** Groups the routes in the OpenAPI document. */
  name: string
  routes: (router: Router, services: Services) => void
  jobs?: Array<Job>
}
