-- Up Migration

CREATE TABLE "User" (
  "id" uuid NOT NULL,
  "passwordHash" text NOT NULL,
  "changeSequence" bigint NOT NULL DEFAULT 0,
  PRIMARY KEY ("id")
);

CREATE TABLE "SignIn" (
  "id" uuid NOT NULL,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "parentId" uuid REFERENCES "SignIn" ON DELETE CASCADE,
  "clockLeadMs" double precision,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("id")
);
CREATE INDEX ON "SignIn" ("userId");
CREATE INDEX ON "SignIn" ("parentId");

CREATE TABLE "RefreshToken" (
  "hash" text NOT NULL,
  "signInId" uuid NOT NULL REFERENCES "SignIn" ON DELETE CASCADE,
  "parentHash" text,
  "expiresAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("hash")
);
CREATE INDEX ON "RefreshToken" ("signInId");

CREATE TABLE "DeletedAccountToken" (
  "hash" text NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("hash")
);

CREATE TABLE "MailedCode" (
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "purpose" text NOT NULL,
  "codeHash" text NOT NULL,
  "attemptCount" integer NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("userId", "purpose")
);

CREATE TABLE "RateLimit" (
  "keyHash" text NOT NULL,
  "attemptCount" integer NOT NULL,
  "resetsAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("keyHash")
);
CREATE INDEX ON "RateLimit" ("resetsAt");

CREATE TABLE "DeviceToken" (
  "token" text NOT NULL,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "signInId" uuid NOT NULL REFERENCES "SignIn" ON DELETE CASCADE,
  "platform" text NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("token")
);
CREATE INDEX ON "DeviceToken" ("userId");
CREATE INDEX ON "DeviceToken" ("signInId");

CREATE TABLE "SyncEpoch" (
  "id" uuid NOT NULL,
  PRIMARY KEY ("id")
);
INSERT INTO "SyncEpoch" VALUES (gen_random_uuid());

CREATE TABLE "ChangeLog" (
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "tableName" text NOT NULL,
  "rowId" uuid NOT NULL,
  "sequence" bigint NOT NULL,
  PRIMARY KEY ("rowId", "userId", "tableName")
);
CREATE INDEX ON "ChangeLog" ("userId", "sequence");

CREATE TABLE "Profile" (
  "id" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "email" text NOT NULL,
  "displayName" text NOT NULL,
  "ageConfirmed" boolean NOT NULL,
  "country" text NOT NULL,
  "mode" text NOT NULL,
  "timezone" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "emailVerified" boolean NOT NULL,
  "dailyTargetMin" integer NOT NULL,
  "habitRemindersEnabled" boolean NOT NULL,
  "weeklyReminderEnabled" boolean NOT NULL,
  "weeklyReminderWeekday" integer NOT NULL,
  "weeklyReminderTime" text NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE UNIQUE INDEX ON "Profile" ("email");

CREATE TABLE "Team" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "name" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "Team" ("ownerId");

CREATE TABLE "TeamMember" (
  "id" uuid NOT NULL,
  "teamId" uuid NOT NULL REFERENCES "Team" ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "role" text NOT NULL,
  "joinedAt" timestamptz(3) NOT NULL,
  "displayName" text NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "TeamMember" ("userId");
CREATE UNIQUE INDEX ON "TeamMember" ("teamId", "userId");

CREATE TABLE "Invitation" (
  "id" uuid NOT NULL,
  "teamId" uuid NOT NULL REFERENCES "Team" ON DELETE CASCADE,
  "email" text NOT NULL,
  "invitedBy" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "status" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "Invitation" ("teamId");
CREATE INDEX ON "Invitation" ("email");
CREATE INDEX ON "Invitation" ("invitedBy");

CREATE TABLE "LifeArea" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "name" text NOT NULL,
  "color" text NOT NULL,
  "order" integer NOT NULL,
  "archived" boolean NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "LifeArea" ("ownerId");

CREATE TABLE "Goal" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "lifeAreaId" uuid NOT NULL,
  "title" text NOT NULL,
  "targetMinutes" integer NOT NULL,
  "dueDate" date,
  "status" text NOT NULL,
  "createdAt" timestamptz(3),
  "achievementOffered" boolean NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "Goal" ("ownerId");

CREATE TABLE "Project" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "teamId" uuid REFERENCES "Team" ON DELETE CASCADE,
  "name" text NOT NULL,
  "lifeAreaId" uuid,
  "archived" boolean NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "Project" ("ownerId");
CREATE INDEX ON "Project" ("teamId");

CREATE TABLE "Task" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "projectId" uuid,
  "assigneeId" uuid,
  "assignedById" uuid,
  "title" text NOT NULL,
  "notes" text NOT NULL,
  "dueDate" date,
  "tags" text[] NOT NULL,
  "estimateMin" integer,
  "status" text NOT NULL,
  "completedAt" timestamptz(3),
  "repeat" jsonb,
  "seriesId" uuid,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "Task" ("ownerId");
CREATE INDEX ON "Task" ("projectId");
CREATE INDEX ON "Task" ("assigneeId", "status") WHERE "assigneeId" IS NOT NULL;
CREATE INDEX ON "Task" ("assignedById") WHERE "assignedById" IS NOT NULL;

CREATE TABLE "TaskPlan" (
  "taskId" uuid NOT NULL REFERENCES "Task" ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "plannedDate" date,
  "order" double precision NOT NULL,
  "goalId" uuid,
  "lifeAreaId" uuid,
  "updatedAt" timestamptz(3) NOT NULL,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("userId", "taskId")
);
CREATE INDEX ON "TaskPlan" ("taskId");

CREATE TABLE "Preset" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "name" text NOT NULL,
  "durationMin" integer NOT NULL,
  "kind" text NOT NULL,
  "builtIn" boolean NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "Preset" ("ownerId");

CREATE TABLE "SavedStart" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "presetId" uuid NOT NULL,
  "taskId" uuid,
  "goalId" uuid,
  "label" text NOT NULL,
  "order" integer NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "SavedStart" ("ownerId");

CREATE TABLE "FocusSession" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "taskId" uuid,
  "goalId" uuid,
  "presetId" uuid,
  "plannedMin" integer NOT NULL,
  "state" text NOT NULL,
  "startedAt" timestamptz(3) NOT NULL,
  "pausedAt" timestamptz(3),
  "pausedTotalSec" integer NOT NULL,
  "endedAt" timestamptz(3),
  "focusedSec" integer NOT NULL,
  "energy" integer,
  "note" text,
  "source" text NOT NULL,
  "stateChangedAt" timestamptz(3) NOT NULL,
  "resolvedGoalId" uuid,
  "autoFinished" boolean NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "FocusSession" ("ownerId", "taskId");
CREATE UNIQUE INDEX "FocusSession_active_key" ON "FocusSession" ("ownerId")
  WHERE "state" IN ('running', 'paused') AND NOT "deleted";

CREATE TABLE "Habit" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "name" text NOT NULL,
  "kind" text NOT NULL,
  "type" text NOT NULL,
  "target" double precision NOT NULL,
  "unit" text,
  "weekdays" integer[] NOT NULL,
  "reminderTime" text,
  "healthMetric" text,
  "archived" boolean NOT NULL,
  "startDate" date,
  "pastSchedules" jsonb NOT NULL,
  "order" double precision NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "Habit" ("ownerId");

CREATE TABLE "HabitLog" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "habitId" uuid NOT NULL,
  "date" date NOT NULL,
  "value" double precision NOT NULL,
  "source" text NOT NULL,
  "skipped" boolean NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "HabitLog" ("ownerId");

CREATE TABLE "JournalEntry" (
  "id" uuid NOT NULL,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "date" date NOT NULL,
  "type" text NOT NULL,
  "energy" integer,
  "progress" integer,
  "text" text NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "JournalEntry" ("ownerId");

CREATE TABLE "HealthConsent" (
  "id" uuid NOT NULL,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "metric" text NOT NULL,
  "consentedAt" timestamptz(3) NOT NULL,
  "revokedAt" timestamptz(3),
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "HealthConsent" ("userId");

CREATE TABLE "InboxItem" (
  "id" uuid NOT NULL,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "kind" text NOT NULL,
  "refId" uuid NOT NULL,
  "read" boolean NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "deleted" boolean NOT NULL DEFAULT false,
  "writeTimes" jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY ("id")
);
CREATE INDEX ON "InboxItem" ("userId");
CREATE INDEX ON "InboxItem" ("refId");
