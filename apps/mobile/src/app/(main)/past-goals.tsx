import { PastGoalsScreen } from '@/features/goals/PastGoalsScreen';

export default PastGoalsScreen;
