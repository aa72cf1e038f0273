import { HabitDetailScreen } from '@/features/habits/HabitDetailScreen';

export default HabitDetailScreen;
