import type { ImageRequireSource } from 'react-native';

import type { WidgetKind } from '@/platform/companion';

/** `npm run widget-images` draws these from the Android widget views. */
export const WIDGET_IMAGES: Record<WidgetKind, Record<'light' | 'dark', ImageRequireSource>> = {
  Focus: {
    light: require('../../../assets/widgets/Focus-light.png'),
    dark: require('../../../assets/widgets/Focus-dark.png'),
  },
  Today: {
    light: require('../../../assets/widgets/Today-light.png'),
    dark: require('../../../assets/widgets/Today-dark.png'),
  },
  Habits: {
    light: require('../../../assets/widgets/Habits-light.png'),
    dark: require('../../../assets/widgets/Habits-dark.png'),
  },
  SavedStarts: {
    light: require('../../../assets/widgets/SavedStarts-light.png'),
    dark: require('../../../assets/widgets/SavedStarts-dark.png'),
  },
};
