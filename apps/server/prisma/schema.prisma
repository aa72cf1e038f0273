// The SQL files in migrations/ create these tables. A test checks that the two agree.

generator client {
  provider = "prisma-client"
  output   = "../src/generated"
}

datasource db {
  provider = "postgresql"
}

/// Credentials, and the row whose lock orders the changes of one user.
model User {
  id             String @id @db.Uuid
  passwordHash   String
  changeSequence BigInt @default(0)

  signIns        SignIn[]
  mailedCodes    MailedCode[]
  deviceTokens   DeviceToken[]
  changeLogs     ChangeLog[]
  profile        Profile?
  teams          Team[]
  teamMembers    TeamMember[]
  invitations    Invitation[]
  lifeAreas      LifeArea[]
  goals          Goal[]
  projects       Project[]
  tasks          Task[]
  taskPlans      TaskPlan[]
  presets        Preset[]
  savedStarts    SavedStart[]
  focusSessions  FocusSession[]
  habits         Habit[]
  habitLogs      HabitLog[]
  journalEntries JournalEntry[]
  healthConsents HealthConsent[]
  inboxItems     InboxItem[]
}

/// A token family. A companion family has the sign-in that created it as its parent.
model SignIn {
  id          String   @id @db.Uuid
  userId      String   @db.Uuid
  parentId    String?  @db.Uuid
  clockLeadMs Float?
  createdAt   DateTime @db.Timestamptz(3)

  user          User           @relation(fields: [userId], references: [id], onDelete: Cascade)
  parent        SignIn?        @relation("Companion", fields: [parentId], references: [id], onDelete: Cascade)
  companions    SignIn[]       @relation("Companion")
  refreshTokens RefreshToken[]
  deviceTokens  DeviceToken[]

  @@index([userId])
  @@index([parentId])
}

model RefreshToken {
  hash       String   @id
  signInId   String   @db.Uuid
  parentHash String?
  expiresAt  DateTime @db.Timestamptz(3)

  signIn SignIn @relation(fields: [signInId], references: [id], onDelete: Cascade)

  @@index([signInId])
}

/// A refresh token of a deleted account. It refers to no user, and tells its device to erase its data.
model DeletedAccountToken {
  hash      String   @id
  expiresAt DateTime @db.Timestamptz(3)
}

/// The latest code mailed to a user for one purpose.
model MailedCode {
  userId       String   @db.Uuid
  purpose      String
  codeHash     String
  attemptCount Int
  expiresAt    DateTime @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, purpose])
}

/// An attempt counter that all server instances share.
model RateLimit {
  keyHash      String   @id
  attemptCount Int
  resetsAt     DateTime @db.Timestamptz(3)

  @@index([resetsAt])
}

model DeviceToken {
  token     String   @id
  userId    String   @db.Uuid
  signInId  String   @db.Uuid
  platform  String
  updatedAt DateTime @db.Timestamptz(3)

  user   User   @relation(fields: [userId], references: [id], onDelete: Cascade)
  signIn SignIn @relation(fields: [signInId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@index([signInId])
}

/// One row. Replacing it after a restore invalidates every cursor.
model SyncEpoch {
  id String @id @db.Uuid
}

/// The latest change of each row that a user has to pull.
model ChangeLog {
  userId    String @db.Uuid
  tableName String
  rowId     String @db.Uuid
  sequence  BigInt

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([rowId, userId, tableName])
  @@index([userId, sequence])
}

model Profile {
  id                    String   @id @db.Uuid
  email                 String   @unique
  displayName           String
  ageConfirmed          Boolean
  country               String
  mode                  String
  timezone              String
  createdAt             DateTime @db.Timestamptz(3)
  emailVerified         Boolean
  dailyTargetMin        Int
  habitRemindersEnabled Boolean
  weeklyReminderEnabled Boolean
  weeklyReminderWeekday Int
  weeklyReminderTime    String
  updatedAt             DateTime @db.Timestamptz(3)
  deleted               Boolean  @default(false)
  writeTimes            Json     @default("{}")

  user User @relation(fields: [id], references: [id], onDelete: Cascade)
}

model Team {
  id         String   @id @db.Uuid
  ownerId    String   @db.Uuid
  name       String
  createdAt  DateTime @db.Timestamptz(3)
  updatedAt  DateTime @db.Timestamptz(3)
  deleted    Boolean  @default(false)
  writeTimes Json     @default("{}")

  owner       User         @relation(fields: [ownerId], references: [id], onDelete: Cascade)
  teamMembers TeamMember[]
  invitations Invitation[]
  projects    Project[]

  @@index([ownerId])
}

model TeamMember {
  id          String   @id @db.Uuid
  teamId      String   @db.Uuid
  userId      String   @db.Uuid
  role        String
  joinedAt    DateTime @db.Timestamptz(3)
  displayName String
  updatedAt   DateTime @db.Timestamptz(3)
  deleted     Boolean  @default(false)
  writeTimes  Json     @default("{}")

  team Team @relation(fields: [teamId], references: [id], onDelete: Cascade)
  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@unique([teamId, userId])
  @@index([userId])
}

model Invitation {
  id         String   @id @db.Uuid
  teamId     String   @db.Uuid
  email      String
  invitedBy  String   @db.Uuid
  status     String
  createdAt  DateTime @db.Timestamptz(3)
  expiresAt  DateTime @db.Timestamptz(3)
  updatedAt  DateTime @db.Timestamptz(3)
  deleted    Boolean  @default(false)
  writeTimes Json     @default("{}")

  team    Team @relation(fields: [teamId], references: [id], onDelete: Cascade)
  inviter User @relation(fields: [invitedBy], references: [id], onDelete: Cascade)

  @@index([teamId])
  @@index([email])
  @@index([invitedBy])
}

model LifeArea {
  id         String   @id @db.Uuid
  ownerId    String   @db.Uuid
  name       String
  color      String
  order      Int
  archived   Boolean
  updatedAt  DateTime @db.Timestamptz(3)
  deleted    Boolean  @default(false)
  writeTimes Json     @default("{}")

  owner User @relation(fields: [ownerId], references: [id], onDelete: Cascade)

  @@index([ownerId])
}

model Goal {
  id                 String    @id @db.Uuid
  ownerId            String    @db.Uuid
  lifeAreaId         String    @db.Uuid
  title              String
  targetMinutes      Int
  dueDate            DateTime? @db.Date
  status             String
  createdAt          DateTime? @db.Timestamptz(3)
  achievementOffered Boolean
  updatedAt          DateTime  @db.Timestamptz(3)
  deleted            Boolean   @default(false)
  writeTimes         Json      @default("{}")

  owner User @relation(fields: [ownerId], references: [id], onDelete: Cascade)

  @@index([ownerId])
}

model Project {
  id         String   @id @db.Uuid
  ownerId    String   @db.Uuid
  teamId     String?  @db.Uuid
  name       String
  lifeAreaId String?  @db.Uuid
  archived   Boolean
  updatedAt  DateTime @db.Timestamptz(3)
  deleted    Boolean  @default(false)
  writeTimes Json     @default("{}")

  owner User  @relation(fields: [ownerId], references: [id], onDelete: Cascade)
  team  Team? @relation(fields: [teamId], references: [id], onDelete: Cascade)

  @@index([ownerId])
  @@index([teamId])
}

/// The fields of a task that every team member shares.
/// `assigneeId` and `assignedById` have partial indexes, since most tasks have neither.
model Task {
  id           String    @id @db.Uuid
  ownerId      String    @db.Uuid
  projectId    String?   @db.Uuid
  assigneeId   String?   @db.Uuid
  assignedById String?   @db.Uuid
  title        String
  notes        String
  dueDate      DateTime? @db.Date
  tags         String[]
  estimateMin  Int?
  status       String
  completedAt  DateTime? @db.Timestamptz(3)
  repeat       Json?
  seriesId     String?   @db.Uuid
  updatedAt    DateTime  @db.Timestamptz(3)
  deleted      Boolean   @default(false)
  writeTimes   Json      @default("{}")

  owner     User       @relation(fields: [ownerId], references: [id], onDelete: Cascade)
  taskPlans TaskPlan[]

  @@index([ownerId])
  @@index([projectId])
}

/// The fields of a task that are personal to one user.
model TaskPlan {
  taskId      String    @db.Uuid
  userId      String    @db.Uuid
  plannedDate DateTime? @db.Date
  order       Float
  goalId      String?   @db.Uuid
  lifeAreaId  String?   @db.Uuid
  updatedAt   DateTime  @db.Timestamptz(3)
  writeTimes  Json      @default("{}")

  task Task @relation(fields: [taskId], references: [id], onDelete: Cascade)
  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  // With an index on `userId` alone, the planner could scan all of a user's plans for each task.
  @@id([userId, taskId])
  @@index([taskId])
}

model Preset {
  id          String   @id @db.Uuid
  ownerId     String   @db.Uuid
  name        String
  durationMin Int
  kind        String
  builtIn     Boolean
  updatedAt   DateTime @db.Timestamptz(3)
  deleted     Boolean  @default(false)
  writeTimes  Json     @default("{}")

  owner User @relation(fields: [ownerId], references: [id], onDelete: Cascade)

  @@index([ownerId])
}

model SavedStart {
  id         String   @id @db.Uuid
  ownerId    String   @db.Uuid
  presetId   String   @db.Uuid
  taskId     String?  @db.Uuid
  goalId     String?  @db.Uuid
  label      String
  order      Int
  updatedAt  DateTime @db.Timestamptz(3)
  deleted    Boolean  @default(false)
  writeTimes Json     @default("{}")

  owner User @relation(fields: [ownerId], references: [id], onDelete: Cascade)

  @@index([ownerId])
}

/// The partial unique index "FocusSession_active_key" allows one active session per owner.
model FocusSession {
  id             String    @id @db.Uuid
  ownerId        String    @db.Uuid
  taskId         String?   @db.Uuid
  goalId         String?   @db.Uuid
  presetId       String?   @db.Uuid
  plannedMin     Int
  state          String
  startedAt      DateTime  @db.Timestamptz(3)
  pausedAt       DateTime? @db.Timestamptz(3)
  pausedTotalSec Int
  endedAt        DateTime? @db.Timestamptz(3)
  focusedSec     Int
  energy         Int?
  note           String?
  source         String
  stateChangedAt DateTime  @db.Timestamptz(3)
  resolvedGoalId String?   @db.Uuid
  autoFinished   Boolean
  updatedAt      DateTime  @db.Timestamptz(3)
  deleted        Boolean   @default(false)
  writeTimes     Json      @default("{}")

  owner User @relation(fields: [ownerId], references: [id], onDelete: Cascade)

  @@index([ownerId, taskId])
}

model Habit {
  id            String    @id @db.Uuid
  ownerId       String    @db.Uuid
  name          String
  kind          String
  type          String
  target        Float
  unit          String?
  weekdays      Int[]
  reminderTime  String?
  healthMetric  String?
  archived      Boolean
  startDate     DateTime? @db.Date
  pastSchedules Json
  order         Float
  updatedAt     DateTime  @db.Timestamptz(3)
  deleted       Boolean   @default(false)
  writeTimes    Json      @default("{}")

  owner User @relation(fields: [ownerId], references: [id], onDelete: Cascade)

  @@index([ownerId])
}

model HabitLog {
  id         String   @id @db.Uuid
  ownerId    String   @db.Uuid
  habitId    String   @db.Uuid
  date       DateTime @db.Date
  value      Float
  source     String
  skipped    Boolean
  updatedAt  DateTime @db.Timestamptz(3)
  deleted    Boolean  @default(false)
  writeTimes Json     @default("{}")

  owner User @relation(fields: [ownerId], references: [id], onDelete: Cascade)

  @@index([ownerId])
}

model JournalEntry {
  id         String   @id @db.Uuid
  ownerId    String   @db.Uuid
  date       DateTime @db.Date
  type       String
  energy     Int?
  progress   Int?
  text       String
  updatedAt  DateTime @db.Timestamptz(3)
  deleted    Boolean  @default(false)
  writeTimes Json     @default("{}")

  owner User @relation(fields: [ownerId], references: [id], onDelete: Cascade)

  @@index([ownerId])
}

model HealthConsent {
  id          String    @id @db.Uuid
  userId      String    @db.Uuid
  metric      String
  consentedAt DateTime  @db.Timestamptz(3)
  revokedAt   DateTime? @db.Timestamptz(3)
  updatedAt   DateTime  @db.Timestamptz(3)
  deleted     Boolean   @default(false)
  writeTimes  Json      @default("{}")

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

model InboxItem {
  id         String   @id @db.Uuid
  userId     String   @db.Uuid
  kind       String
  refId      String   @db.Uuid
  read       Boolean
  createdAt  DateTime @db.Timestamptz(3)
  updatedAt  DateTime @db.Timestamptz(3)
  deleted    Boolean  @default(false)
  writeTimes Json     @default("{}")

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
  @@index([refId])
}
