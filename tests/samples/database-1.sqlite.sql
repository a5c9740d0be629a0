begin;
pragma defer_foreign_keys = on;
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
CREATE TABLE "gyms" (
  "id" uuid primary key,
  "name" text not null,
  "searchKey" text not null,
  "timeZone" text not null,
  "region" text not null,
  "trophiesEnabled" boolean not null,
  "selfBuildEnabled" boolean not null,
  "epoch" text not null,
  "settingsRev" integer not null default 0,
  "catalogueRev" integer not null default 0,
  "assistedRev" integer not null default 0,
  "faultsRev" integer not null default 0,
  "inboxRev" integer not null default 0
);
CREATE TABLE "users" (
  "id" uuid primary key,
  "gymId" uuid not null references "gyms",
  "role" text not null,
  "displayName" text not null,
  "email" text not null,
  "searchKey" text not null,
  "goal" text,
  "units" text not null default 'kg',
  "pushToken" text,
  "buildLimits" text,
  "active" boolean not null default true,
  "passwordHash" text,
  "activationHash" text,
  "activationExpiresAt" text,
  "wipes" integer not null default 0,
  "wipedAt" text,
  "earlierBefore" text not null,
  "awardsCheckedRev" integer not null default 0,
  "profileRev" integer not null default 0,
  "plansRev" integer not null default 0,
  "sessionsRev" integer not null default 0,
  "earlierRev" integer not null default 0,
  "recordsRev" integer not null default 0,
  "requestsRev" integer not null default 0,
  "notesRev" integer not null default 0,
  unique ("gymId", "email")
);
CREATE INDEX "usersByName" on "users" ("gymId", "searchKey", "id");
CREATE INDEX "usersByRole" on "users" ("gymId", "role");
CREATE TABLE "signIns" (
  "keyHash" text primary key,
  "userId" uuid not null references "users" on delete cascade,
  "lastUsedHash" text,
  "successorHashes" text,
  "expiresAt" text not null
);
CREATE INDEX "signInsByUser" on "signIns" ("userId");
CREATE TABLE "accessTokens" (
  "hash" text primary key,
  "userId" uuid not null references "users" on delete cascade,
  "signInKeyHash" text references "signIns" on delete cascade,
  "expiresAt" text not null
) without rowid;
CREATE INDEX "accessTokensByUser" on "accessTokens" ("userId");
CREATE INDEX "accessTokensBySignIn" on "accessTokens" ("signInKeyHash");
CREATE TABLE "tickets" (
  "hash" text primary key,
  "purpose" text not null,
  "userId" uuid not null references "users" on delete cascade,
  "detail" text,
  "expiresAt" text not null
);
CREATE TABLE "throttles" (
  "hash" text primary key,
  "attempts" integer not null,
  "expiresAt" text not null
);
CREATE TABLE "photos" (
  "key" uuid primary key,
  "gymId" uuid not null references "gyms",
  "uploaderId" uuid references "users" on delete set null,
  "createdAt" text not null,
  "jpeg" bytea not null
);
CREATE INDEX "photosByUploader" on "photos" ("uploaderId");
CREATE TABLE "machines" (
  "id" uuid primary key,
  "gymId" uuid not null references "gyms",
  "number" integer not null,
  "name" text not null,
  "photoKey" uuid references "photos",
  "active" boolean not null default true,
  unique ("gymId", "number")
);
CREATE TABLE "exercises" (
  "id" uuid primary key,
  "gymId" uuid not null references "gyms",
  "machineId" uuid references "machines",
  "name" text not null,
  "steps" text not null default '[]',
  "attentionPoints" text not null default '[]',
  "primaryMuscle" text not null,
  "secondaryMuscles" text not null default '[]',
  "equipment" text not null default 'machine',
  "weightStepKg" double precision,
  "barWeightKg" double precision,
  "active" boolean not null default true
);
CREATE INDEX "exercisesByGym" on "exercises" ("gymId");
CREATE TABLE "faults" (
  "id" uuid primary key,
  "gymId" uuid not null references "gyms",
  "machineId" uuid not null references "machines",
  "category" text not null,
  "status" text not null,
  "blocking" boolean not null,
  "createdAt" text not null,
  "resolvedAt" text
);
CREATE INDEX "faultsByStatus" on "faults" ("gymId", "status", "createdAt", "id");
CREATE UNIQUE INDEX "oneOpenFaultPerMachine" on "faults" ("machineId")
  where "status" in ('open', 'in_progress');
CREATE TABLE "faultReports" (
  "reporterId" uuid not null references "users" on delete cascade,
  "clientId" uuid not null,
  "faultId" uuid not null references "faults",
  "isFirst" boolean not null,
  "category" text,
  "note" text,
  "photoKey" uuid references "photos" on delete set null,
  "createdAt" text not null,
  primary key ("reporterId", "clientId")
);
CREATE INDEX "faultReportsByFault" on "faultReports" ("faultId");
CREATE INDEX "faultReportsByPhoto" on "faultReports" ("photoKey");
CREATE TABLE "plans" (
  "memberId" uuid not null references "users" on delete cascade,
  "id" uuid not null,
  "gymId" uuid not null references "gyms",
  "authorId" uuid references "users" on delete set null,
  "source" text not null,
  "status" text not null,
  "name" text not null,
  "version" integer not null,
  "days" text not null,
  "lastChange" text,
  "changedById" uuid references "users" on delete set null,
  "saveHash" text not null,
  "createdAt" text not null,
  "updatedAt" text not null,
  primary key ("memberId", "id")
);
CREATE INDEX "plansById" on "plans" ("id");
CREATE INDEX "plansByAuthor" on "plans" ("authorId");
CREATE INDEX "plansByChanger" on "plans" ("changedById");
CREATE UNIQUE INDEX "oneActivePlanPerMember" on "plans" ("memberId") where "status" = 'active';
CREATE TABLE "planTemplates" (
  "id" uuid primary key,
  "gymId" uuid not null references "gyms",
  "name" text not null,
  "goal" text,
  "starter" boolean not null,
  "days" text not null
);
CREATE INDEX "planTemplatesByGym" on "planTemplates" ("gymId");
CREATE TABLE "changeRequests" (
  "id" uuid primary key,
  "gymId" uuid not null references "gyms",
  "memberId" uuid not null references "users" on delete cascade,
  "clientId" uuid not null,
  "planId" uuid,
  "planItemId" uuid,
  "exerciseId" uuid references "exercises",
  "goal" text,
  "status" text not null,
  "readByMember" integer not null default 0,
  "readByStaff" integer not null default 0,
  "createdAt" text not null,
  "updatedAt" text not null,
  "waitingSince" text,
  unique ("memberId", "clientId")
);
CREATE INDEX "changeRequestsByWait" on "changeRequests" ("gymId", "status", "waitingSince", "id");
CREATE INDEX "changeRequestsByStatus" on "changeRequests" ("gymId", "status", "updatedAt", "id");
CREATE INDEX "changeRequestsByUpdate" on "changeRequests" ("gymId", "updatedAt", "id");
CREATE INDEX "changeRequestsByMember" on "changeRequests" ("memberId", "updatedAt", "id");
CREATE TABLE "requestMessages" (
  "requestId" uuid not null references "changeRequests" on delete cascade,
  "position" integer not null,
  "id" uuid not null,
  "clientId" uuid not null,
  "authorId" uuid references "users" on delete set null,
  "fromStaff" boolean not null,
  "message" text not null,
  "planChange" text,
  "createdAt" text not null,
  primary key ("requestId", "position")
);
CREATE INDEX "requestMessagesByAuthor" on "requestMessages" ("authorId");
CREATE TABLE "sessions" (
  "memberId" uuid not null references "users" on delete cascade,
  "clientId" uuid not null,
  "changedAtRev" integer not null,
  "startedAt" text,
  "copyHashes" text,
  "json" text,
  primary key ("memberId", "clientId")
);
CREATE INDEX "sessionsByStart" on "sessions" ("memberId", "startedAt", "clientId");
CREATE INDEX "sessionsByChange" on "sessions" ("memberId", "changedAtRev");
CREATE TABLE "setLogs" (
  "memberId" uuid not null,
  "exerciseId" uuid not null,
  "startedAt" text not null,
  "sessionClientId" uuid not null,
  "sets" text not null,
  "max_weight" double precision not null,
  "est_1rm" double precision not null,
  "max_volume_set" double precision not null,
  "max_reps" double precision not null,
  primary key ("memberId", "exerciseId", "startedAt", "sessionClientId")
) without rowid;
CREATE TABLE "personalRecords" (
  "memberId" uuid not null references "users" on delete cascade,
  "exerciseId" uuid not null,
  "kind" text not null,
  "value" double precision not null,
  "weightKg" double precision not null,
  "reps" integer not null,
  "setLogId" uuid not null,
  "sessionClientId" uuid not null,
  "achievedAt" text not null,
  primary key ("memberId", "exerciseId", "kind")
) without rowid;
CREATE TABLE "earlierSummaries" (
  "memberId" uuid primary key references "users" on delete cascade,
  "records" text not null,
  "sessions" text not null
);
CREATE TABLE "stickyNotes" (
  "memberId" uuid not null references "users" on delete cascade,
  "exerciseId" uuid not null references "exercises",
  "note" text not null,
  primary key ("memberId", "exerciseId")
);
CREATE TABLE "trophyAwards" (
  "memberId" uuid not null references "users" on delete cascade,
  "kind" text not null,
  "awardedAt" text not null,
  primary key ("memberId", "kind")
);
insert into "kysely_migration" values ('001-first-release', '2027-01-06T08:08:47.357Z');
insert into "kysely_migration_lock" values ('migration_lock', 0);
insert into "gyms" values ('01a2ea0b-20ac-7343-afdb-bacd34e122da', 'Sample', 'sample', 'Europe/Berlin', 'eu', 1, 1, '0c32d0ae', 1, 2, 0, 2, 2);
insert into "users" values ('01a2ea0b-20bb-755c-a3bd-43b07a3618c2', '01a2ea0b-20ac-7343-afdb-bacd34e122da', 'admin', 'Test admin', '47e59a75-238d-40e4-a82a-58501f86fdbd@test.example', 'test admin 47e59a75 238d 40e4 a82a 58501f86fdbd test example', NULL, 'kg', NULL, NULL, 1, NULL, 'O42CBaaRYNKn1pQopdr3PJohnvMzxxhWGWbvl8YPc3Y', '2027-01-13T08:08:47.547Z', 0, NULL, '2026-10-08T00:00:00.000Z', 0, 1, 0, 0, 0, 0, 0, 0);
insert into "users" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-20ac-7343-afdb-bacd34e122da', 'member', 'private-member-14d39965', 'd70a29b5-4116-4966-ab9c-ff6f1d8aa1ee@test.example', 'private member 14d39965 d70a29b5 4116 4966 ab9c ff6f1d8aa1ee test example', NULL, 'kg', NULL, NULL, 1, '$argon2id$v=19$m=19456,t=2,p=1$XVYPJg+bOZmTHbpJrcN3+g$ZN2E4+jb2Yv2b/uYmL8ZT9eoz4XtIv4pgQ6YJtLQ3xo', NULL, NULL, 0, NULL, '2026-10-08T00:00:00.000Z', 12, 1, 2, 12, 1, 4, 2, 1);
insert into "users" values ('01a2ea0b-2405-710f-86d5-57aec34996fb', '01a2ea0b-20ac-7343-afdb-bacd34e122da', 'admin', 'Zoë Sample 💪', 'admin@sample.example', 'zoe sample 💪 admin sample example', NULL, 'kg', NULL, NULL, 1, '$argon2id$v=19$m=19456,t=2,p=1$H/HqUswMBIr79196S9kgXA$A1bC2CG0enDa165EYhCZIwFnT48A034rfJnNB/EwmTo', NULL, NULL, 0, NULL, '2026-10-08T00:00:00.000Z', 0, 1, 0, 0, 0, 0, 0, 0);
insert into "signIns" values ('we4Li-zl5LzWgsF98zM8qoBpWE8ev2UGSpiSeGkZh5s', '01a2ea0b-21eb-770e-b614-c7c41a004ca4', NULL, '["uko37bj7ogDW-ql7LI8AAGAylrvNgafSFfOHjzKpSks"]', '2027-07-05T08:08:48.350Z');
insert into "signIns" values ('AQBWDmb1ZOEqXcw0E9LTf52u3p9o7dcVfPDtWLXb-cM', '01a2ea0b-2405-710f-86d5-57aec34996fb', NULL, '["wj3oqwR331OvVthkCR_7doC3UIFj-ypnbnLTFt3C0A8"]', '2027-07-05T08:08:48.464Z');
insert into "accessTokens" values ('EJKb1Lm2kh_ZxyGGeHxGcTM5KL2QiHYjj6Fa_RnyHr8', '01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'we4Li-zl5LzWgsF98zM8qoBpWE8ev2UGSpiSeGkZh5s', '2027-01-06T08:23:48.350Z');
insert into "accessTokens" values ('KJ01v-Kffxko1K0dUI3eaBhoJDcmYTXyvRhgiki9Ehk', '01a2ea0b-20bb-755c-a3bd-43b07a3618c2', NULL, '2037-01-03T08:08:47.547Z');
insert into "accessTokens" values ('y5PhyxDsSksGMSudn3RkG0W1Ul_qk8soFzyT4_ajduA', '01a2ea0b-2405-710f-86d5-57aec34996fb', 'AQBWDmb1ZOEqXcw0E9LTf52u3p9o7dcVfPDtWLXb-cM', '2027-01-06T08:23:48.464Z');
insert into "tickets" values ('FfzzeDFCLxDu8wOGI77UWv3X_6SY5PTDu3F9ILfYyaw', 'labels', '01a2ea0b-2405-710f-86d5-57aec34996fb', NULL, '2027-01-06T08:18:48.492Z');
insert into "throttles" values ('NJTM0UfM9bfVzrR-_6r390ob9uaIv9WDsxoZQzS411o', 1, '2027-01-06T08:23:48.501Z');
insert into "photos" values ('f05e20a1-d8f9-41b8-abd2-b5bf0a74f757', '01a2ea0b-20ac-7343-afdb-bacd34e122da', '01a2ea0b-20bb-755c-a3bd-43b07a3618c2', '2027-01-06T08:08:47.716Z', X'FFD8FFDB00430006040506050406060506070706080A100A0A09090A140E0F0C1017141818171416161A1D251F1A1B231C1616202C20232627292A29191F2D302D283025282928FFDB0043010707070A080A130A0A13281A161A2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828FFC0001108000C001003012200021101031101FFC4001500010100000000000000000000000000000006FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000507FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F008C00CA6CFFD9');
insert into "photos" values ('dac25ba6-1d9e-4a85-a509-13c242c3f62d', '01a2ea0b-20ac-7343-afdb-bacd34e122da', '01a2ea0b-21eb-770e-b614-c7c41a004ca4', '2027-01-06T08:08:48.021Z', X'FFD8FFDB00430006040506050406060506070706080A100A0A09090A140E0F0C1017141818171416161A1D251F1A1B231C1616202C20232627292A29191F2D302D283025282928FFDB0043010707070A080A130A0A13281A161A2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828FFC0001108000C001003012200021101031101FFC4001500010100000000000000000000000000000006FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000507FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F008C00CA6CFFD9');
insert into "machines" values ('01a2ea0b-2175-741a-9edc-3493a63d48bc', '01a2ea0b-20ac-7343-afdb-bacd34e122da', 1, 'inside-Sample', 'f05e20a1-d8f9-41b8-abd2-b5bf0a74f757', 1);
insert into "exercises" values ('01a2ea0b-2181-7134-9907-7ee5fe286197', '01a2ea0b-20ac-7343-afdb-bacd34e122da', '01a2ea0b-2175-741a-9edc-3493a63d48bc', 'inside-Sample', '[]', '[]', 'chest', '[]', 'machine', NULL, NULL, 1);
insert into "faults" values ('01a2ea0b-2192-7346-a345-3fab05438db2', '01a2ea0b-20ac-7343-afdb-bacd34e122da', '01a2ea0b-2175-741a-9edc-3493a63d48bc', 'dirty', 'open', 0, '2027-01-06T08:08:47.754Z', NULL);
insert into "faultReports" values ('01a2ea0b-20bb-755c-a3bd-43b07a3618c2', 'd0b61694-b142-4bda-a99d-8b7a836aa886', '01a2ea0b-2192-7346-a345-3fab05438db2', 1, 'dirty', 'inside-Sample', NULL, '2027-01-06T08:08:47.754Z');
insert into "faultReports" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '11a10f40-412d-4b01-ba34-2fb219b727d5', '01a2ea0b-2192-7346-a345-3fab05438db2', 0, 'noisy', 'private-member-14d39965', 'dac25ba6-1d9e-4a85-a509-13c242c3f62d', '2027-01-06T08:08:48.029Z');
insert into "plans" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'ace999a3-98ea-40c3-9a52-669dd1242a30', '01a2ea0b-20ac-7343-afdb-bacd34e122da', '01a2ea0b-20bb-755c-a3bd-43b07a3618c2', 'coach', 'active', 'private-member-14d39965', 1, '[{"id":"e154e994-468f-4918-b587-fed02080f7ac","label":"private-member-14d39965","items":[{"id":"e82c5710-7813-412b-876b-4094e685f8c2","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":"private-member-14d39965","supersetWithNext":false,"order":0}],"order":0}]', '{"planId":"ace999a3-98ea-40c3-9a52-669dd1242a30","planName":"private-member-14d39965","version":1,"at":"2027-01-06T08:08:47.862Z","assigned":true,"changes":[]}', '01a2ea0b-20bb-755c-a3bd-43b07a3618c2', 'mLg1kxh0esv-3REhgBptj-', '2027-01-06T08:08:47.862Z', '2027-01-06T08:08:47.862Z');
insert into "plans" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '38ad7182-de38-41dd-bd73-0a6c4de4dfd0', '01a2ea0b-20ac-7343-afdb-bacd34e122da', '01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'self', 'draft', 'private-member-14d39965', 1, '[{"id":"bc0d751d-3050-446b-a5d1-baf86d8fe72f","label":"private-member-14d39965","items":[{"id":"85fb2895-abed-4f5f-9f4c-44874b82b461","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":"private-member-14d39965","supersetWithNext":false,"order":0}],"order":0}]', NULL, NULL, 'jUaK-atqYBWKMUR2MVqSjP', '2027-01-06T08:08:47.897Z', '2027-01-06T08:08:47.897Z');
insert into "planTemplates" values ('01a2ea0b-21d9-7696-bd1d-795f27e2f40b', '01a2ea0b-20ac-7343-afdb-bacd34e122da', 'inside-Sample', NULL, 0, '[{"id":"65156447-ab9b-4971-8534-533a1791e395","label":"inside-Sample","items":[{"id":"5da99df4-af90-4ec6-9539-2b87ce068271","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":null,"supersetWithNext":false,"order":0}],"order":0}]');
insert into "changeRequests" values ('01a2ea0b-225e-7456-b61b-d498de325b61', '01a2ea0b-20ac-7343-afdb-bacd34e122da', '01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'f72530b0-3a79-46a4-b3d2-e5ee7414360c', 'ace999a3-98ea-40c3-9a52-669dd1242a30', NULL, '01a2ea0b-2181-7134-9907-7ee5fe286197', NULL, 'answered', 0, 2, '2027-01-06T08:08:47.964Z', '2027-01-06T08:08:47.982Z', NULL);
insert into "requestMessages" values ('01a2ea0b-225e-7456-b61b-d498de325b61', 0, '01a2ea0b-225e-7456-b61b-d980d46004d4', 'f72530b0-3a79-46a4-b3d2-e5ee7414360c', '01a2ea0b-21eb-770e-b614-c7c41a004ca4', 0, 'private-member-14d39965', NULL, '2027-01-06T08:08:47.964Z');
insert into "requestMessages" values ('01a2ea0b-225e-7456-b61b-d498de325b61', 1, '01a2ea0b-2271-7275-8901-298b59793cbc', '325a3a01-2e08-4753-a7a0-d006792ea28f', '01a2ea0b-20bb-755c-a3bd-43b07a3618c2', 1, 'private-member-14d39965', NULL, '2027-01-06T08:08:47.982Z');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '30be4c44-4083-43d7-a4ce-38efcf4b3256', 1, '2026-09-08T08:08:47.912Z', 'K98x0m9OOc9NZ9dFNmAQmP', '{"id":"182aa003-46c5-41d4-9cb8-8c076efaee36","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"30be4c44-4083-43d7-a4ce-38efcf4b3256","revision":1,"planDayId":null,"label":null,"note":"private-member-14d39965","startedAt":"2026-09-08T08:08:47.912Z","finishedAt":"2026-09-08T08:09:47.912Z","targets":[],"sets":[{"id":"446e2f78-1388-4498-9b7f-f3e9bc589969","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":5,"weightKg":80,"loggedAt":"2026-09-08T08:08:47.912Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'dfa94ed1-1d2f-460f-8450-85dbdc915d9d', 2, '2027-01-05T08:08:47.948Z', 'JPiwCmSw7dZiM19XIWUYAa', '{"id":"774df162-87c7-4d24-bcc6-ce2bf82879f8","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"dfa94ed1-1d2f-460f-8450-85dbdc915d9d","revision":1,"planDayId":null,"label":null,"note":"private-member-14d39965","startedAt":"2027-01-05T08:08:47.948Z","finishedAt":"2027-01-05T08:09:47.948Z","targets":[],"sets":[{"id":"a37c93f7-fd4d-40dd-90f9-3b45fb1ebdf2","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":5,"weightKg":199,"loggedAt":"2027-01-05T08:08:47.948Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'eabf7fcf-759b-473b-a803-a4de720735a5', 3, '2026-12-30T08:08:48.126Z', 'eJ5Ji17epJGzjibTWbsFt-', '{"id":"269cb986-1486-4ee7-912b-5ddce5e83944","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"eabf7fcf-759b-473b-a803-a4de720735a5","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-30T08:08:48.126Z","finishedAt":"2026-12-30T08:09:48.126Z","targets":[],"sets":[{"id":"9b962cc2-4b8c-437d-a32d-db92404ddd76","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-30T08:08:48.126Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'bad59358-151f-4b11-a6a9-f16e823dd1e7', 4, '2026-12-30T07:54:24.140Z', 'FO6_vtg4PlVBXqGGGvBt5K', '{"id":"214a2b37-9241-4c70-944b-363c79639200","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"bad59358-151f-4b11-a6a9-f16e823dd1e7","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-30T07:54:24.140Z","finishedAt":"2026-12-30T07:55:24.140Z","targets":[],"sets":[{"id":"acd15e85-51d7-4a64-82c3-b9f857f8fce0","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-30T07:54:24.140Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'c684979b-aebf-4f6c-8dd8-f6045785fd2d', 5, '2026-12-23T08:08:48.152Z', 'BHsDdx5kT6i3CSq4WA9piC', '{"id":"59130785-2738-4e92-8491-6c0e21ca1044","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"c684979b-aebf-4f6c-8dd8-f6045785fd2d","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-23T08:08:48.152Z","finishedAt":"2026-12-23T08:09:48.152Z","targets":[],"sets":[{"id":"cca79e16-395b-4ca4-b803-310bca1f0a1a","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-23T08:08:48.152Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '9e0b674d-31ed-4352-bd19-db0b014ac061', 6, '2026-12-23T07:54:24.160Z', 'MrIGlff863suTpLcCvm6Rg', '{"id":"622abb1b-f70c-43ec-a3a8-c7432773363e","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"9e0b674d-31ed-4352-bd19-db0b014ac061","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-23T07:54:24.160Z","finishedAt":"2026-12-23T07:55:24.160Z","targets":[],"sets":[{"id":"a9cd2ecf-7aed-4899-8bf3-303044440a91","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-23T07:54:24.160Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '8ea2bb9a-3dfd-424a-9951-a7b0c027417c', 7, '2026-12-16T08:08:48.163Z', 'wqQYphKJq6Sx1wBmOBoaJ9', '{"id":"bf530d45-fd2e-43fa-b149-b0d8c49b817a","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"8ea2bb9a-3dfd-424a-9951-a7b0c027417c","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-16T08:08:48.163Z","finishedAt":"2026-12-16T08:09:48.163Z","targets":[],"sets":[{"id":"eca64e8b-3c3c-4523-9202-9ddc9ce65be2","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-16T08:08:48.163Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '0edc1123-d7b8-464f-81a0-8357613e867f', 8, '2026-12-16T07:54:24.171Z', '8W-l3_JG_CtEAqjixRo8Qz', '{"id":"e418835b-ab5f-4f27-be21-d13935877421","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"0edc1123-d7b8-464f-81a0-8357613e867f","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-16T07:54:24.171Z","finishedAt":"2026-12-16T07:55:24.171Z","targets":[],"sets":[{"id":"6702b52f-10d7-4dc9-bbbf-d884d9218559","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-16T07:54:24.171Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '676d3a61-8f0c-4996-bd2f-ee2e09b8500f', 9, '2026-12-09T08:08:48.175Z', 'x2ATVzuZkbFXGxVWRxdFKA', '{"id":"898f3ae6-58c4-484f-a30e-67c535421384","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"676d3a61-8f0c-4996-bd2f-ee2e09b8500f","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-09T08:08:48.175Z","finishedAt":"2026-12-09T08:09:48.175Z","targets":[],"sets":[{"id":"c071e5d5-95db-4c1d-ad88-4020e0873895","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-09T08:08:48.175Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '1c8cf25f-ea53-4dcb-9ed7-d04d60274b8b', 10, '2026-12-09T07:54:24.183Z', 'yJvJaBPLiXbuojQUkPviQY', '{"id":"608eee8b-d404-41f6-b317-c57af1ece5a8","memberId":"01a2ea0b-21eb-770e-b614-c7c41a004ca4","clientId":"1c8cf25f-ea53-4dcb-9ed7-d04d60274b8b","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-09T07:54:24.183Z","finishedAt":"2026-12-09T07:55:24.183Z","targets":[],"sets":[{"id":"16e1c0ab-0d7c-4d5c-a766-72335cdf7f20","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-09T07:54:24.183Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '991653fa-f13c-498f-ac46-170012c91799', 12, NULL, NULL, NULL);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-09-08T08:08:47.912Z', '30be4c44-4083-43d7-a4ce-38efcf4b3256', '[[80,5]]', 80.0, 93.333, 400.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-12-09T07:54:24.183Z', '1c8cf25f-ea53-4dcb-9ed7-d04d60274b8b', '[[62.5,8]]', 62.5, 79.167, 500.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-12-09T08:08:48.175Z', '676d3a61-8f0c-4996-bd2f-ee2e09b8500f', '[[62.5,8]]', 62.5, 79.167, 500.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-12-16T07:54:24.171Z', '0edc1123-d7b8-464f-81a0-8357613e867f', '[[62.5,8]]', 62.5, 79.167, 500.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-12-16T08:08:48.163Z', '8ea2bb9a-3dfd-424a-9951-a7b0c027417c', '[[62.5,8]]', 62.5, 79.167, 500.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-12-23T07:54:24.160Z', '9e0b674d-31ed-4352-bd19-db0b014ac061', '[[62.5,8]]', 62.5, 79.167, 500.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-12-23T08:08:48.152Z', 'c684979b-aebf-4f6c-8dd8-f6045785fd2d', '[[62.5,8]]', 62.5, 79.167, 500.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-12-30T07:54:24.140Z', 'bad59358-151f-4b11-a6a9-f16e823dd1e7', '[[62.5,8]]', 62.5, 79.167, 500.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2026-12-30T08:08:48.126Z', 'eabf7fcf-759b-473b-a803-a4de720735a5', '[[62.5,8]]', 62.5, 79.167, 500.0, 0.0);
insert into "setLogs" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', '2027-01-05T08:08:47.948Z', 'dfa94ed1-1d2f-460f-8450-85dbdc915d9d', '[[199,5]]', 199.0, 232.167, 995.0, 0.0);
insert into "personalRecords" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', 'est_1rm', 232.167, 199.0, 5, 'a37c93f7-fd4d-40dd-90f9-3b45fb1ebdf2', 'dfa94ed1-1d2f-460f-8450-85dbdc915d9d', '2027-01-05T08:08:47.948Z');
insert into "personalRecords" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', 'max_volume_set', 995.0, 199.0, 5, 'a37c93f7-fd4d-40dd-90f9-3b45fb1ebdf2', 'dfa94ed1-1d2f-460f-8450-85dbdc915d9d', '2027-01-05T08:08:47.948Z');
insert into "personalRecords" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', 'max_weight', 199.0, 199.0, 5, 'a37c93f7-fd4d-40dd-90f9-3b45fb1ebdf2', 'dfa94ed1-1d2f-460f-8450-85dbdc915d9d', '2027-01-05T08:08:47.948Z');
insert into "earlierSummaries" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '[{"exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","kind":"max_weight","value":80,"weightKg":80,"reps":5,"setLogId":"446e2f78-1388-4498-9b7f-f3e9bc589969","sessionClientId":"30be4c44-4083-43d7-a4ce-38efcf4b3256","achievedAt":"2026-09-08T08:08:47.912Z"},{"exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","kind":"est_1rm","value":93.333,"weightKg":80,"reps":5,"setLogId":"446e2f78-1388-4498-9b7f-f3e9bc589969","sessionClientId":"30be4c44-4083-43d7-a4ce-38efcf4b3256","achievedAt":"2026-09-08T08:08:47.912Z"},{"exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","kind":"max_volume_set","value":400,"weightKg":80,"reps":5,"setLogId":"446e2f78-1388-4498-9b7f-f3e9bc589969","sessionClientId":"30be4c44-4083-43d7-a4ce-38efcf4b3256","achievedAt":"2026-09-08T08:08:47.912Z"}]', '[{"clientId":"30be4c44-4083-43d7-a4ce-38efcf4b3256","planDayId":null,"startedAt":"2026-09-08T08:08:47.912Z","targets":[],"sets":[{"id":"446e2f78-1388-4498-9b7f-f3e9bc589969","exerciseId":"01a2ea0b-2181-7134-9907-7ee5fe286197","planItemId":null,"setIndex":0,"reps":5,"weightKg":80,"loggedAt":"2026-09-08T08:08:47.912Z","warmup":false,"substitutedFrom":null}]}]');
insert into "stickyNotes" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', '01a2ea0b-2181-7134-9907-7ee5fe286197', 'private-member-14d39965');
insert into "trophyAwards" values ('01a2ea0b-21eb-770e-b614-c7c41a004ca4', 'streak_4w', '2027-01-06T08:08:48.378Z');
commit;
