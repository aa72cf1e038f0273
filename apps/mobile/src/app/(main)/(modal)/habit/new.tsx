import { HabitCreationScreen } from '@/features/habits/HabitCreationScreen';

export default HabitCreationScreen;
