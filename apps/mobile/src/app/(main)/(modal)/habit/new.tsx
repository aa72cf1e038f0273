import { HabitCreateScreen } from '@/features/habits/editor/HabitCreateScreen';

export default HabitCreateScreen;
