export { ApiError } from './api-error'
export { addressOf, createApiClient, pathOf } from './client'
export type { ApiClient, CallOptions, ClientSettings } from './client'
