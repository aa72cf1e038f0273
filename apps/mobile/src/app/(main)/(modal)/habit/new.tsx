import { NewHabitScreen } from '@/features/habits/editor/NewHabitScreen';

export default NewHabitScreen;
