import { GoalEditScreen } from '@/features/goals/editor/GoalEditScreen';

export default GoalEditScreen;
