import { LifeAreasScreen } from '@/features/lifeAreas/LifeAreasScreen';

export default LifeAreasScreen;
