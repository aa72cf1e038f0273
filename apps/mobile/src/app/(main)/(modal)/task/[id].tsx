import { EditTaskScreen } from '@/features/tasks/editor/EditTaskScreen';

export default EditTaskScreen;
