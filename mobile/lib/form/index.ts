export { useUnsavedChanges } from './unsaved-changes'
export { useForm } from './use-form'
export type { FieldBinding, Form, FormStatus } from './use-form'
