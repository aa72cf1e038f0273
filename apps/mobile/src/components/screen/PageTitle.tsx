import { StyleSheet, View } from 'react-native';

import { ColorDot } from '../ColorDot';
import { Text } from '../Text';
import { SPACE } from '../theme/tokens';

/** A longer title would push the content off a small screen. */
const MAX_LARGE_TITLE_LENGTH = 36;

interface PageTitleProps {
  title: string;
  overline?: string;
  /** A life area's colour name, shown as a dot before `overline`. */
  dotColor?: string | null;
  description?: string;
}

/** The large title under a `NavigationBar`. It scrolls with the content. */
export function PageTitle({ title, overline, dotColor, description }: PageTitleProps) {
  return (
    <View style={styles.container}>
      {overline !== undefined && (
        <View style={styles.overline}>
          {dotColor !== undefined && <ColorDot color={dotColor} />}
          <Text variant="subhead" color="textSecondary" style={styles.overlineText}>
            {overline}
          </Text>
        </View>
      )}
      <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}>
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textSecondary" style={styles.description}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.xs },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  overlineText: { flexShrink: 1 },
  description: { marginTop: 6, marginBottom: SPACE.xs },
});
