import { HabitDetailScreen } from '@/features/habits/detail/HabitDetailScreen';

export default HabitDetailScreen;
