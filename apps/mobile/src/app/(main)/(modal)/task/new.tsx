import { TaskCreateScreen } from '@/features/tasks/editor/TaskCreateScreen';

export default TaskCreateScreen;
