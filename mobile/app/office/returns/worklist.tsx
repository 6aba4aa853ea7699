export { WorklistScreen as default } from '@/features/returns/worklist/worklist-screen'
