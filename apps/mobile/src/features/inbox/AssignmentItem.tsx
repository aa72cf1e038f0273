import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Chip, ChipGroup } from '@/components/Chip';
import { DateSheet } from '@/components/overlays/DateSheet';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import type { AssignmentNotice } from '@/data/repositories/inbox';
import { formatTimeAgo } from '@/i18n/dates';
import { formatDueDate, formatInlineDate } from '@/i18n/taskText';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useMarkItemRead, usePlanAssignedTask } from '@/queries/inbox';
import { useDependencies } from '@/state/AppContext';
import { useToday } from '@/state/TodayContext';

import { TeamIcon } from '../teams/TeamIcon';
import { UnreadDot } from './UnreadDot';

const AVATAR_SIZE = 36;

export const NOTICE_TEXT_INSET = SPACE.lg + AVATAR_SIZE + SPACE.md;

export function AssignmentItem({ notice }: { notice: AssignmentNotice }) {
  const { clock } = useDependencies();
  const { today, timeZone } = useToday();
  const markItemRead = useMarkItemRead();
  const { senderName, dueDate, plannedDate } = notice;
  const isPlanned = plannedDate !== null && plannedDate >= today;
  const datesText = joinDetails([
    isPlanned &&
      translate('tasks.details.plannedFor', { date: formatInlineDate(plannedDate, today) }),
    dueDate && formatDueDate(dueDate, today),
  ]);

  function openTask() {
    markItemRead.mutate(notice.id);
    router.navigate(`/task/${notice.refId}`);
  }

  return (
    <>
      <Touchable onPress={openTask} style={styles.row}>
        {senderName ? (
          <Avatar name={senderName} size={AVATAR_SIZE} />
        ) : (
          <TeamIcon size={AVATAR_SIZE} />
        )}
        <View style={styles.labels}>
          <Text weight={notice.read ? 'medium' : 'bold'} numberOfLines={2}>
            {notice.taskTitle}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails([
              senderName,
              notice.projectName,
              formatTimeAgo(notice.createdAt, clock.now(), timeZone),
            ])}
          </Text>
          {datesText !== '' && (
            <Text variant="caption" weight="semibold" color={isPlanned ? 'primary' : 'text'}>
              {datesText}
            </Text>
          )}
        </View>
        {!notice.read && <UnreadDot />}
      </Touchable>
      {!isPlanned && <PlanActions notice={notice} />}
    </>
  );
}

function PlanActions({ notice }: { notice: AssignmentNotice }) {
  const { today } = useToday();
  const planAssignedTask = usePlanAssignedTask();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const planTask = (plannedDate: string) => planAssignedTask.mutate({ notice, plannedDate });

  return (
    <View style={styles.actions}>
      <View style={styles.indent} />
      <View style={styles.chips}>
        <ChipGroup>
          <Chip
            isSelected
            icon="sunny-outline"
            label={translate('tasks.actions.planToday')}
            onPress={() => planTask(today)}
          />
          <Chip
            isOnCard
            label={translate('tasks.actions.pickDay')}
            onPress={() => setIsDateSheetOpen(true)}
          />
        </ChipGroup>
      </View>
      {isDateSheetOpen && (
        <DateSheet
          title={translate('tasks.actions.pickDay')}
          value={null}
          today={today}
          minimumDate={today}
          onSelect={planTask}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  labels: { flex: 1, gap: 1 },
  actions: {
    flexDirection: 'row',
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 10,
  },
  // The indent shrinks before the chips wrap.
  indent: { flex: 1, maxWidth: AVATAR_SIZE + SPACE.md },
  chips: { flexShrink: 1 },
});
