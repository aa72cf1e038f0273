CREATE TABLE `focusSession` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`taskId` text,
	`goalId` text,
	`resolvedGoalId` text,
	`presetId` text,
	`plannedMin` integer NOT NULL,
	`state` text NOT NULL,
	`startedAt` text NOT NULL,
	`pausedAt` text,
	`pausedTotalSec` integer NOT NULL,
	`endedAt` text,
	`focusedSec` integer NOT NULL,
	`stateChangedAt` text,
	`autoFinished` integer NOT NULL,
	`source` text NOT NULL,
	`energy` integer,
	`note` text
);

CREATE INDEX `focusSession_time` ON `focusSession` (`deleted`,`state`,`startedAt`,`focusedSec`);
CREATE INDEX `focusSession_goal` ON `focusSession` (`resolvedGoalId`,`deleted`,`state`,`startedAt`,`focusedSec`);
CREATE INDEX `focusSession_task` ON `focusSession` (`taskId`,`deleted`,`state`,`startedAt`,`focusedSec`);
CREATE TABLE `goal` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`lifeAreaId` text NOT NULL,
	`title` text NOT NULL,
	`targetMinutes` integer NOT NULL,
	`dueDate` text,
	`status` text NOT NULL,
	`createdAt` text,
	`achievementOffered` integer NOT NULL
);

CREATE TABLE `habitLog` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`habitId` text NOT NULL,
	`date` text NOT NULL,
	`value` real NOT NULL,
	`source` text NOT NULL,
	`skipped` integer NOT NULL
);

CREATE INDEX `habitLog_habit` ON `habitLog` (`habitId`,`date`);
CREATE INDEX `habitLog_date` ON `habitLog` (`date`);
CREATE TABLE `habit` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`type` text NOT NULL,
	`target` real NOT NULL,
	`unit` text,
	`weekdays` text NOT NULL,
	`reminderTime` text,
	`healthMetric` text,
	`archived` integer NOT NULL,
	`startDate` text,
	`pastSchedules` text NOT NULL,
	`order` real NOT NULL
);

CREATE TABLE `healthConsent` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`userId` text NOT NULL,
	`metric` text NOT NULL,
	`consentedAt` text NOT NULL,
	`revokedAt` text
);

CREATE TABLE `inboxItem` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`userId` text NOT NULL,
	`kind` text NOT NULL,
	`refId` text NOT NULL,
	`read` integer NOT NULL,
	`createdAt` text NOT NULL
);

CREATE INDEX `inboxItem_reference` ON `inboxItem` (`kind`,`refId`);
CREATE TABLE `invitation` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`teamId` text NOT NULL,
	`email` text NOT NULL,
	`invitedBy` text NOT NULL,
	`status` text NOT NULL,
	`createdAt` text NOT NULL,
	`expiresAt` text NOT NULL
);

CREATE TABLE `journalEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`energy` integer,
	`progress` integer,
	`text` text NOT NULL,
	`searchText` text NOT NULL
);

CREATE INDEX `journalEntry_date` ON `journalEntry` (`deleted`,`date`);
CREATE TABLE `lifeArea` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`order` integer NOT NULL,
	`archived` integer NOT NULL
);

CREATE TABLE `preset` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`durationMin` integer NOT NULL,
	`kind` text NOT NULL,
	`builtIn` integer NOT NULL
);

CREATE TABLE `profile` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`email` text NOT NULL,
	`displayName` text NOT NULL,
	`ageConfirmed` integer NOT NULL,
	`country` text NOT NULL,
	`mode` text NOT NULL,
	`timezone` text NOT NULL,
	`createdAt` text NOT NULL,
	`emailVerified` integer NOT NULL,
	`dailyTargetMin` integer NOT NULL,
	`habitRemindersEnabled` integer NOT NULL,
	`weeklyReminderEnabled` integer NOT NULL,
	`weeklyReminderWeekday` integer NOT NULL,
	`weeklyReminderTime` text NOT NULL
);

CREATE TABLE `project` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`teamId` text,
	`name` text NOT NULL,
	`lifeAreaId` text,
	`archived` integer NOT NULL
);

CREATE TABLE `savedStart` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`presetId` text NOT NULL,
	`taskId` text,
	`goalId` text,
	`label` text NOT NULL,
	`order` integer NOT NULL
);

CREATE TABLE `task` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`projectId` text,
	`assigneeId` text,
	`assignedById` text,
	`title` text NOT NULL,
	`dueDate` text,
	`plannedDate` text,
	`lifeAreaId` text,
	`goalId` text,
	`tags` text NOT NULL,
	`estimateMin` integer,
	`status` text NOT NULL,
	`order` real NOT NULL,
	`completedAt` text,
	`repeat` text,
	`seriesId` text,
	`tagKeys` text NOT NULL,
	`notes` text NOT NULL,
	`searchText` text NOT NULL
);

CREATE INDEX `task_planned` ON `task` (`deleted`,`status`,`plannedDate`,`dueDate`,`assigneeId`,`order`,`id`);
CREATE INDEX `task_open` ON `task` (`deleted`,`status`,`goalId`,`lifeAreaId`,`projectId`,`tagKeys`,`plannedDate`,`dueDate`,`assigneeId`,`order`,`id`) WHERE "task"."status" = 'open';
CREATE INDEX `task_completed` ON `task` (`deleted`,`status`,`completedAt`);
CREATE INDEX `task_order` ON `task` (`order`);
CREATE INDEX `task_due` ON `task` (`deleted`,`status`,`dueDate`) WHERE "task"."dueDate" is not null;
CREATE INDEX `task_assignee` ON `task` (`assigneeId`,`deleted`,`status`,`projectId`) WHERE "task"."assigneeId" is not null;
CREATE INDEX `task_goal` ON `task` (`goalId`,`deleted`,`status`) WHERE "task"."goalId" is not null;
CREATE INDEX `task_project` ON `task` (`projectId`,`deleted`,`status`,`completedAt`,`id`) WHERE "task"."projectId" is not null;
CREATE INDEX `task_series` ON `task` (`seriesId`,`deleted`,`status`) WHERE "task"."seriesId" is not null;
CREATE TABLE `teamMember` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`teamId` text NOT NULL,
	`userId` text NOT NULL,
	`role` text NOT NULL,
	`joinedAt` text NOT NULL,
	`displayName` text NOT NULL
);

CREATE INDEX `teamMember_user` ON `teamMember` (`userId`,`teamId`);
CREATE TABLE `team` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`createdAt` text NOT NULL
);

CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table` text NOT NULL,
	`targetId` text NOT NULL,
	`row` text NOT NULL,
	`changedFields` text,
	`previousUpdatedAt` text,
	`isResent` integer NOT NULL
);

CREATE INDEX `outbox_target` ON `outbox` (`targetId`);
CREATE TABLE `rejectedChange` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table` text NOT NULL,
	`targetId` text NOT NULL,
	`row` text NOT NULL,
	`message` text NOT NULL,
	`rejectedAt` text NOT NULL
);

CREATE TABLE `setting` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);

CREATE TABLE `streakCheckpoint` (
	`habitId` text NOT NULL,
	`date` text NOT NULL,
	`streak` integer NOT NULL,
	PRIMARY KEY(`habitId`, `date`)
);
