import type { Option } from '@/components/forms/OptionList';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import type { ProjectSummary } from '@/data/repositories/projectSummaries';
import { translate } from '@/i18n/translate';
import { useProjects } from '@/queries/projects';

interface ProjectPickerSheetProps {
  selectedProjectId: string | null;
  /** Offers only this team's projects, for a task that the user may not move out of it. */
  requiredTeamId?: string | null;
  onSelect: (project: ProjectSummary | null) => void;
  onClose: () => void;
}

export function ProjectPickerSheet({
  selectedProjectId,
  requiredTeamId,
  onSelect,
  onClose,
}: ProjectPickerSheetProps) {
  const { data: projects } = useProjects();
  if (!projects) return null;

  const projectOptions = projects
    .filter(({ id, archived }) => !archived || id === selectedProjectId)
    .filter(({ teamId }) => !requiredTeamId || teamId === requiredTeamId)
    .map(buildOption);
  const noProjectOption: Option<null> = {
    value: null,
    label: translate('projects.noProject'),
    icon: 'remove-circle-outline',
  };
  return (
    <OptionSheet
      title={translate('projects.pickerTitle')}
      options={requiredTeamId ? projectOptions : [noProjectOption, ...projectOptions]}
      selectedValue={selectedProjectId}
      onSelect={(projectId) => onSelect(projects.find(({ id }) => id === projectId) ?? null)}
      onClose={onClose}
    />
  );
}

function buildOption({ id, name, teamName, color }: ProjectSummary): Option<string | null> {
  if (teamName === null) return { value: id, label: name, dotColor: color };
  return {
    value: id,
    label: name,
    description: teamName,
    keywords: teamName,
    icon: 'people-outline',
  };
}
