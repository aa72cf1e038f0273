import { GoalsScreen } from '@/features/goals/GoalsScreen';

export default GoalsScreen;
