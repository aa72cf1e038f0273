import { TaskEditScreen } from '@/features/tasks/editor/TaskEditScreen';

export default TaskEditScreen;
