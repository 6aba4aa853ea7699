export { TaskForm as default } from '@/features/tasks/task-form-screen'
