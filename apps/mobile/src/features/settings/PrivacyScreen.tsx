import { FactRow } from '@/components/lists/FactRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { translate } from '@/i18n/translate';

const SECTIONS = [
  {
    titleKey: 'settings.privacy.keptTitle',
    topics: [
      { name: 'contact', icon: 'mail-outline' },
      { name: 'content', icon: 'document-text-outline' },
      { name: 'health', icon: 'heart-outline' },
      { name: 'identifiers', icon: 'key-outline' },
      { name: 'usage', icon: 'timer-outline' },
    ],
  },
  {
    titleKey: 'settings.privacy.visibilityTitle',
    topics: [
      { name: 'teams', icon: 'people-outline' },
      { name: 'server', icon: 'server-outline' },
    ],
  },
  {
    titleKey: 'settings.privacy.retentionTitle',
    topics: [
      { name: 'deletedItems', icon: 'archive-outline' },
      { name: 'deletedAccount', icon: 'trash-outline' },
    ],
  },
] as const;

export function PrivacyScreen() {
  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        title={translate('settings.privacy.title')}
        description={translate('settings.privacy.description')}
      />
      {SECTIONS.map(({ titleKey, topics }) => (
        <Section key={titleKey} title={translate(titleKey)}>
          <ListGroup>
            {topics.map(({ name, icon }) => (
              <FactRow
                key={name}
                icon={icon}
                title={translate(`settings.privacy.topics.${name}.title`)}
                text={translate(`settings.privacy.topics.${name}.text`)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}
