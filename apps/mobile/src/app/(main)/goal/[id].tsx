import { GoalDetailScreen } from '@/features/goals/detail/GoalDetailScreen';

export default GoalDetailScreen;
