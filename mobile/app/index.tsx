export { Landing as default } from '@/features/shell/landing'
