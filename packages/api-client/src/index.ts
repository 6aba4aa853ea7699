export { ApiError } from './api-error'
export { createApiClient, pathOf } from './client'
export type { ApiClient, CallOptions, ClientSettings } from './client'
