export { ExtensionsScreen as default } from '@/features/returns/rules/extensions-screen'
