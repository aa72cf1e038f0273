import { EditGoalScreen } from '@/features/goals/editor/EditGoalScreen';

export default EditGoalScreen;
