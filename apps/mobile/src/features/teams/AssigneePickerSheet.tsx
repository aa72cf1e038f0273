import type { Option } from '@/components/forms/OptionList';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { translate } from '@/i18n/translate';
import { useTeamMembers } from '@/queries/teams';
import { useAccount } from '@/state/AccountContext';

import { formatMemberName, formatWorkload } from './memberText';

interface AssigneePickerSheetProps {
  teamId: string;
  selectedAssigneeId: string | null;
  onSelect: (assigneeId: string | null) => void;
  onClose: () => void;
}

export function AssigneePickerSheet({
  teamId,
  selectedAssigneeId,
  onSelect,
  onClose,
}: AssigneePickerSheetProps) {
  const { userId } = useAccount();
  const { data: members } = useTeamMembers(teamId);
  if (!members) return null;

  const memberOptions = members.map((member): Option<string> => ({
    value: member.userId,
    label: formatMemberName(member, userId),
    description: formatWorkload(member),
    icon: 'person-outline',
  }));
  return (
    <OptionSheet
      title={translate('teams.assignee.pickerTitle')}
      options={[
        { value: null, label: translate('teams.assignee.none'), icon: 'remove-circle-outline' },
        ...memberOptions,
      ]}
      selectedValue={selectedAssigneeId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
