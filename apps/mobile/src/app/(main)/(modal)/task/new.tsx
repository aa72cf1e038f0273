import { CreateTaskScreen } from '@/features/tasks/editor/CreateTaskScreen';

export default CreateTaskScreen;
