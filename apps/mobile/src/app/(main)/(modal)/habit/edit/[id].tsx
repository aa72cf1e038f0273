import { EditHabitScreen } from '@/features/habits/editor/EditHabitScreen';

export default EditHabitScreen;
