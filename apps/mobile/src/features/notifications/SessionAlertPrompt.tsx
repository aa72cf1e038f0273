import { z } from 'zod';

import { Banner } from '@/components/Banner';
import type { LocalSetting } from '@/data/repositories/settings';
import { translate } from '@/i18n/translate';
import type { NotificationAccess } from '@/platform/notificationPermissions';
import { useNotificationAccess, useRequestNotificationAccess } from '@/queries/notificationAccess';
import { useSetting, useWriteSetting } from '@/queries/settings';
import { useDependencies } from '@/state/AppContext';

const promptSchema = z.enum(['request', 'refused', 'exactAlarm']);

type Prompt = z.output<typeof promptSchema>;

const DISMISSED_PROMPTS_SETTING: LocalSetting<Prompt[]> = {
  key: 'notifications.dismissedSessionPrompts',
  schema: z.array(promptSchema).default([]),
};

/** Asks for whatever the planned-end alert still lacks, without blocking the timer. */
export function SessionAlertPrompt() {
  const { notificationPermissions } = useDependencies();
  const access = useNotificationAccess();
  const requestAccess = useRequestNotificationAccess();
  const { data: dismissedPrompts } = useSetting(DISMISSED_PROMPTS_SETTING);
  const writeDismissedPrompts = useWriteSetting(DISMISSED_PROMPTS_SETTING);

  const prompt = access && selectPrompt(access);
  if (!prompt || !dismissedPrompts || dismissedPrompts.includes(prompt)) return null;

  const allowLabel = translate('notifications.sessionPrompt.allow');
  const mainActions = {
    request: { label: allowLabel, onPress: () => requestAccess.mutate() },
    refused: {
      label: translate('common.actions.openSettings'),
      onPress: notificationPermissions.openSettings,
    },
    exactAlarm: { label: allowLabel, onPress: notificationPermissions.openExactAlarmSettings },
  };
  const dismissAction = {
    label: translate('common.actions.notNow'),
    onPress: () => writeDismissedPrompts.mutate([...dismissedPrompts, prompt]),
  };
  return (
    <Banner
      tone={prompt === 'refused' ? 'neutral' : 'primary'}
      icon={prompt === 'refused' ? 'notifications-off-outline' : 'notifications-outline'}
      message={translate(`notifications.sessionPrompt.${prompt}`)}
      actions={[mainActions[prompt], dismissAction]}
    />
  );
}

function selectPrompt({ permission, canScheduleExactAlarms }: NotificationAccess): Prompt | null {
  if (permission === 'undetermined') return 'request';
  if (permission === 'denied') return 'refused';
  return canScheduleExactAlarms ? null : 'exactAlarm';
}
