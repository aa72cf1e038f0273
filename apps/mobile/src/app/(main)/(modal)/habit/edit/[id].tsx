import { HabitEditScreen } from '@/features/habits/editor/HabitEditScreen';

export default HabitEditScreen;
