import { Platform, StyleSheet, View } from 'react-native';

import { FactRow } from '@/components/lists/FactRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { WIDGET_KINDS } from '@/platform/companion';

import { WidgetExampleCard } from './WidgetExampleCard';

const TOPIC_ICONS = {
  iosHome: 'apps-outline',
  iosLock: 'lock-closed-outline',
  androidHome: 'apps-outline',
  androidResize: 'resize-outline',
  watch: 'watch-outline',
  complication: 'time-outline',
  liveActivity: 'timer-outline',
  notification: 'notifications-outline',
  watchUnavailable: 'watch-outline',
  shortcuts: 'flash-outline',
} as const;

type Topic = keyof typeof TOPIC_ICONS;

const TOPICS: Record<'steps' | 'more', Topic[]> =
  Platform.OS === 'android'
    ? {
        steps: ['androidHome', 'androidResize'],
        more: ['notification', 'shortcuts', 'watchUnavailable'],
      }
    : {
        steps: ['iosHome', 'iosLock'],
        more: ['watch', 'complication', 'liveActivity', 'shortcuts'],
      };

export function WidgetHelpScreen() {
  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        title={translate('widgets.help.title')}
        description={translate('widgets.help.description')}
      />
      <Section title={translate('widgets.help.galleryTitle')}>
        <View style={styles.gallery}>
          {WIDGET_KINDS.map((kind) => (
            <WidgetExampleCard key={kind} kind={kind} />
          ))}
        </View>
      </Section>
      <TopicSection title={translate('widgets.help.stepsTitle')} topics={TOPICS.steps} />
      <TopicSection title={translate('widgets.help.moreTitle')} topics={TOPICS.more} />
    </ScrollScreen>
  );
}

function TopicSection({ title, topics }: { title: string; topics: Topic[] }) {
  return (
    <Section title={title}>
      <ListGroup>
        {topics.map((topic) => (
          <FactRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={translate(`widgets.help.topics.${topic}.title`)}
            text={translate(`widgets.help.topics.${topic}.text`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ gallery: { gap: SPACE.md } });
