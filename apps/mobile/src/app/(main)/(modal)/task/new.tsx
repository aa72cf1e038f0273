import { NewTaskScreen } from '@/features/tasks/editor/NewTaskScreen';

export default NewTaskScreen;
