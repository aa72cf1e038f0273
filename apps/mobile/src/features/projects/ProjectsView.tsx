import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useProfile } from '@/queries/profile';

import { TeamList } from '../teams/TeamList';
import { ProjectList } from './ProjectList';

const SCOPES = ['personal', 'shared', 'teams'] as const;

/** The Projects half of the Tasks tab. Basic mode shows personal projects only. */
export function ProjectsView() {
  const isAdvanced = useProfile().mode === 'advanced';
  const [selectedScope, setSelectedScope] = useState<(typeof SCOPES)[number]>('personal');
  const scope = isAdvanced ? selectedScope : 'personal';

  return (
    <View style={styles.container}>
      {isAdvanced && (
        <View role="tablist" aria-label={translate('projects.scopes.label')} style={styles.tabs}>
          {SCOPES.map((value) => (
            <Chip
              key={value}
              role="tab"
              aria-checked={undefined}
              aria-selected={value === scope}
              label={translate(`projects.scopes.${value}`)}
              isSelected={value === scope}
              onPress={() => setSelectedScope(value)}
            />
          ))}
        </View>
      )}
      {scope === 'teams' ? <TeamList /> : <ProjectList key={scope} isShared={scope === 'shared'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
});
