export { SearchScreen as default } from '@/features/documents/search-screen'
