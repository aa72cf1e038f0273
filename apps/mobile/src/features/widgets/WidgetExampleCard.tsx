import { useMutation } from '@tanstack/react-query';
import { Image, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showToast } from '@/components/overlays/toasts';
import { Text } from '@/components/Text';
import { createStyleHook, useTheme } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import type { WidgetKind } from '@/platform/companion';
import { useDependencies } from '@/state/AppContext';

import { WIDGET_IMAGES } from './widgetImages';

export function WidgetExampleCard({ kind }: { kind: WidgetKind }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { pinWidget } = useDependencies().companion;
  const name = translate(`widgets.names.${kind}`);
  const pinMutation = useMutation({
    mutationFn: pinWidget,
    onSuccess(isSupported) {
      if (!isSupported) showToast(translate('widgets.help.pinUnsupported'));
    },
  });

  return (
    <Card style={styles.card}>
      <View style={styles.backdrop}>
        <Image
          source={WIDGET_IMAGES[kind][isDark ? 'dark' : 'light']}
          resizeMode="contain"
          accessible
          role="img"
          aria-label={translate('widgets.help.previewLabel', { name })}
          style={styles.image}
        />
      </View>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant="headline">{name}</Text>
          <Text variant="subhead" color="textSecondary">
            {translate(`widgets.help.descriptions.${kind}`)}
          </Text>
        </View>
        {pinWidget && (
          <Button
            variant="tonal"
            size="small"
            label={translate('widgets.help.pin')}
            aria-label={translate('widgets.help.pinLabel', { name })}
            onPress={() => pinMutation.mutate(kind)}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  card: { padding: 0 },
  backdrop: {
    aspectRatio: 1.9,
    padding: SPACE.lg,
    borderTopLeftRadius: CORNER_RADIUS.card,
    borderTopRightRadius: CORNER_RADIUS.card,
    borderCurve: 'continuous',
    // The dark `primaryContainer` matches the top of the Focus widget's gradient.
    backgroundColor: isDark ? `${colors.primary}52` : colors.primaryContainer,
  },
  image: { width: '100%', height: '100%' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1, gap: 2 },
}));
