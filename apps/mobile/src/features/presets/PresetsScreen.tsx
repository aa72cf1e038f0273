import type { Preset } from '@longarc/core/rows/preset';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { ListSkeleton } from '@/components/Skeleton';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { usePresets } from '@/queries/presets';

import { PresetFormSheet } from './PresetFormSheet';
import { PRESET_ICONS } from './presetOptions';

export function PresetsScreen() {
  const presetsQuery = usePresets();
  const [editor, setEditor] = useState<{ preset: Preset | null } | null>(null);

  function renderGroup(presets: Preset[]) {
    return (
      <ListGroup>
        {presets.map((preset) => (
          <ListRow
            key={preset.id}
            icon={PRESET_ICONS[preset.kind]}
            iconColor="primary"
            title={preset.name}
            value={formatMinutes(preset.durationMin)}
            onPress={() => setEditor({ preset })}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <Button
          icon="add"
          label={translate('presets.new')}
          onPress={() => setEditor({ preset: null })}
        />
      }
    >
      <PageTitle
        title={translate('presets.title')}
        description={translate('presets.description')}
      />
      <QueryView query={presetsQuery} skeleton={<ListSkeleton />}>
        {(presets) => (
          <>
            <Section title={translate('presets.builtIn')}>
              {renderGroup(presets.filter(({ builtIn }) => builtIn))}
              <FieldMessage hint={translate('presets.builtInHint')} />
            </Section>
            {presets.some(({ builtIn }) => !builtIn) && (
              <Section title={translate('presets.custom')}>
                {renderGroup(presets.filter(({ builtIn }) => !builtIn))}
              </Section>
            )}
          </>
        )}
      </QueryView>
      {editor && <PresetFormSheet preset={editor.preset} onClose={() => setEditor(null)} />}
    </ScrollScreen>
  );
}
