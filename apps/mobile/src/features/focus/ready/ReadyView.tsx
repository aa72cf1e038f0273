import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { translate } from '@/i18n/translate';
import { usePresets } from '@/queries/presets';
import { useSessionSetup, type SetupSource } from '@/queries/sessionSetup';
import { useStartSession } from '@/queries/sessionStart';

import { FocusSkeleton } from '../FocusSkeleton';
import { SessionLinkFields } from '../SessionLinkFields';
import { PresetSection } from './PresetSection';
import { ReadyDial } from './ReadyDial';
import { SavedStartSection } from './SavedStartSection';

interface ReadyViewProps {
  source: SetupSource;
  onChange: (source: SetupSource) => void;
}

export function ReadyView({ source, onChange }: ReadyViewProps) {
  const setupQuery = useSessionSetup(source);
  const { data: presets = [] } = usePresets();
  const startSession = useStartSession();

  return (
    <QueryView query={setupQuery} skeleton={<FocusSkeleton />}>
      {(setup) => {
        const preset = presets.find(({ id }) => id === setup.presetId);
        // Only a one-off length is pinned, so that the length otherwise follows edits of the preset.
        const plannedMin = setup.plannedMin === preset?.durationMin ? undefined : setup.plannedMin;
        return (
          <ScrollContent
            footer={
              <Button
                icon="play"
                label={translate('focus.start')}
                onPress={() => startSession(setup)}
              />
            }
          >
            <ReadyDial
              setup={setup}
              onChangeLength={(minutes) => onChange({ ...setup, plannedMin: minutes })}
            />
            <PresetSection
              presets={presets}
              selectedId={setup.presetId}
              onSelect={(presetId) => onChange({ ...setup, presetId, plannedMin: undefined })}
            />
            <SessionLinkFields
              links={setup}
              onChange={(links) => onChange({ ...setup, plannedMin, ...links })}
            />
            <SavedStartSection setup={setup} onStart={startSession} />
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}
