export { readKey, usePagedRead, useRead } from './use-read'
export { useWrite } from './use-write'
export type { PagedRead, Read, ReadOptions } from './use-read'
