import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import { TeamList } from '../teams/TeamList';
import { ProjectList } from './ProjectList';
import { PROJECT_SCOPES, type useProjectScope } from './useProjectScope';

/** The Projects half of the Tasks tab. */
export function ProjectsView({
  scope,
  canChooseScope,
  selectScope,
}: ReturnType<typeof useProjectScope>) {
  return (
    <View style={styles.container}>
      {canChooseScope && (
        <View role="tablist" aria-label={translate('projects.scopes.label')} style={styles.tabs}>
          {PROJECT_SCOPES.map((value) => (
            <Chip
              key={value}
              role="tab"
              aria-checked={undefined}
              aria-selected={value === scope}
              label={translate(`projects.scopes.${value}`)}
              isSelected={value === scope}
              onPress={() => selectScope(value)}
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
