import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { IconButton } from '@/components/IconButton';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { useBackButton } from '@/hooks/useBackButton';
import { translate } from '@/i18n/translate';

const PAGE_NAMES = ['mode', 'lifeAreas', 'goal'] as const;

export type OnboardingPageName = (typeof PAGE_NAMES)[number];

interface OnboardingPageProps {
  name: OnboardingPageName;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of an onboarding page: progress, title and footer. */
export function OnboardingPage({ name, footer, onBack, children }: OnboardingPageProps) {
  const styles = useStyles();
  const pageIndex = PAGE_NAMES.indexOf(name);
  useBackButton(() => onBack?.(), onBack !== undefined);
  return (
    <ScrollScreen
      footer={footer}
      header={
        <View style={styles.header}>
          <View style={styles.leading}>
            {onBack ? (
              <IconButton
                icon="chevron-back"
                label={translate('common.actions.back')}
                onPress={onBack}
              />
            ) : (
              <BrandMark size={32} />
            )}
          </View>
          <View style={styles.segments}>
            {PAGE_NAMES.map((pageName, index) => (
              <View
                key={pageName}
                style={[styles.segment, index <= pageIndex && styles.filledSegment]}
              />
            ))}
          </View>
          <Text variant="caption" color="textSecondary">
            {translate('onboarding.progress', {
              stepNumber: pageIndex + 1,
              stepCount: PAGE_NAMES.length,
            })}
          </Text>
        </View>
      }
    >
      <PageTitle
        title={translate(`onboarding.${name}.title`)}
        description={translate(`onboarding.${name}.description`)}
      />
      {children}
    </ScrollScreen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
  leading: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.separator,
  },
  filledSegment: { backgroundColor: colors.primary },
}));
