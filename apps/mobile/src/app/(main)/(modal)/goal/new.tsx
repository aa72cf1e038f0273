import { NewGoalScreen } from '@/features/goals/editor/NewGoalScreen';

export default NewGoalScreen;
