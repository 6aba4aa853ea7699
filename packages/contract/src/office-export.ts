import { OWNER, route } from './route'

export const exportOffice = route({
  method: 'GET',
  path: '/office/export',
  summary:
    "A ZIP of the office's documents, and of its records as CSV and JSON",
  access: OWNER,
  file: ['application/zip'],
})
