import { HabitEditorScreen } from '@/features/habits/HabitEditorScreen';

export default HabitEditorScreen;
