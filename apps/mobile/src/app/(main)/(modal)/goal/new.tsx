import { GoalCreateScreen } from '@/features/goals/editor/GoalCreateScreen';

export default GoalCreateScreen;
