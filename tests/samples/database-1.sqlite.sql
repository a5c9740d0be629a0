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
  "position" integer not null,
  "reps" integer not null,
  "grams" integer not null,
  primary key ("memberId", "exerciseId", "startedAt", "sessionClientId", "position")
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
insert into "kysely_migration" values ('001-first-release', '2027-01-06T07:49:09.107Z');
insert into "kysely_migration_lock" values ('migration_lock', 0);
insert into "gyms" values ('01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', 'Sample', 'sample', 'Europe/Berlin', 'eu', 1, 1, 'd28e0648', 1, 2, 0, 2, 2);
insert into "users" values ('01a2e9f9-25df-7574-904b-c2a4027a583e', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', 'admin', 'Test admin', '4fbeada6-73a6-4644-8e1b-4769388e5c5c@test.example', 'test admin 4fbeada6 73a6 4644 8e1b 4769388e5c5c test example', NULL, 'kg', NULL, NULL, 1, NULL, 'AL_ufzsWDZhgtaD2vAoeosjDFNIhRwHENint9wj8lgc', '2027-01-13T07:49:09.215Z', 0, NULL, '2026-10-08T00:00:00.000Z', 0, 1, 0, 0, 0, 0, 0, 0);
insert into "users" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', 'member', 'private-member-f1c9c079', 'e59db95c-9e3b-4ffb-844b-0240e8992963@test.example', 'private member f1c9c079 e59db95c 9e3b 4ffb 844b 0240e8992963 test example', NULL, 'kg', NULL, NULL, 1, '$argon2id$v=19$m=19456,t=2,p=1$IRAdmEuqVRCN6kpXe7sR8A$cdCzoL46IUfXnVHuy7Nu7VM7OsDs0XmwvoIrWXCcVmA', NULL, NULL, 0, NULL, '2026-10-08T00:00:00.000Z', 12, 1, 2, 12, 1, 4, 2, 1);
insert into "users" values ('01a2e9f9-272a-7766-832c-792d70e790c8', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', 'admin', 'Zoë Sample 💪', 'admin@sample.example', 'zoe sample 💪 admin sample example', NULL, 'kg', NULL, NULL, 1, '$argon2id$v=19$m=19456,t=2,p=1$imZ+/0B9pz445nDFQ1KEcA$gxNFIkDSOEW6H5dVMPcp20nP5gIrWgeiZatN9T4Ltis', NULL, NULL, 0, NULL, '2026-10-08T00:00:00.000Z', 0, 1, 0, 0, 0, 0, 0, 0);
insert into "signIns" values ('s4SI_KbSWVSTbTB-H0dJohdaG1MzmTHpwIIarR1-RF4', '01a2e9f9-2638-724b-81fe-1508d87238c5', NULL, '["1YTc8MfjJyunrhH2ltgwbYxaEQrDBmWYZmGGUdRq9oM"]', '2027-07-05T07:49:09.529Z');
insert into "signIns" values ('cEy-vqjMpLOA2DvTsVd_h1ApQ4vtIBlJaIMe_4GTIBs', '01a2e9f9-272a-7766-832c-792d70e790c8', NULL, '["C5zT7odvGG0Juov58Mbk-NQUVR-CYdc2IzEC3dUrGtw"]', '2027-07-05T07:49:09.573Z');
insert into "accessTokens" values ('ZUH6ZDRptVuazrKv1sTeY5cwPaqSpjWNktWWQ9Larlo', '01a2e9f9-2638-724b-81fe-1508d87238c5', 's4SI_KbSWVSTbTB-H0dJohdaG1MzmTHpwIIarR1-RF4', '2027-01-06T08:04:09.529Z');
insert into "accessTokens" values ('bfXmJmsMPrXuCoyJ-hko2SePOBRe1UwMlB1TYaNTawk', '01a2e9f9-25df-7574-904b-c2a4027a583e', NULL, '2037-01-03T07:49:09.215Z');
insert into "accessTokens" values ('q0JSYSLRej9WLhaRnrNDC1WSsgHLI2z7ZKxIY7BKvig', '01a2e9f9-272a-7766-832c-792d70e790c8', 'cEy-vqjMpLOA2DvTsVd_h1ApQ4vtIBlJaIMe_4GTIBs', '2027-01-06T08:04:09.573Z');
insert into "tickets" values ('A8B0eg0_rig19nRSAcckRIxwiIzXDbYO3EglWI-gfaI', 'labels', '01a2e9f9-272a-7766-832c-792d70e790c8', NULL, '2027-01-06T07:59:09.576Z');
insert into "throttles" values ('3b0dHauQIEQR2CwSxOnkPvVhk6YRVyLIw7GxLT_GEic', 1, '2027-01-06T08:04:09.579Z');
insert into "photos" values ('9d74e0e3-36a7-4523-90e3-1e37a199f998', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', '01a2e9f9-25df-7574-904b-c2a4027a583e', '2027-01-06T07:49:09.277Z', X'FFD8FFDB00430006040506050406060506070706080A100A0A09090A140E0F0C1017141818171416161A1D251F1A1B231C1616202C20232627292A29191F2D302D283025282928FFDB0043010707070A080A130A0A13281A161A2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828FFC0001108000C001003012200021101031101FFC4001500010100000000000000000000000000000006FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000507FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F008C00CA6CFFD9');
insert into "photos" values ('d3594a6d-2479-4fb3-ba20-7697ed525df8', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', '01a2e9f9-2638-724b-81fe-1508d87238c5', '2027-01-06T07:49:09.400Z', X'FFD8FFDB00430006040506050406060506070706080A100A0A09090A140E0F0C1017141818171416161A1D251F1A1B231C1616202C20232627292A29191F2D302D283025282928FFDB0043010707070A080A130A0A13281A161A2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828FFC0001108000C001003012200021101031101FFC4001500010100000000000000000000000000000006FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000507FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F008C00CA6CFFD9');
insert into "machines" values ('01a2e9f9-2625-7728-ade1-6a158f18fa2a', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', 1, 'inside-Sample', '9d74e0e3-36a7-4523-90e3-1e37a199f998', 1);
insert into "exercises" values ('01a2e9f9-262a-7645-8084-bf86d344332b', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', '01a2e9f9-2625-7728-ade1-6a158f18fa2a', 'inside-Sample', '[]', '[]', 'chest', '[]', 'machine', NULL, NULL, 1);
insert into "faults" values ('01a2e9f9-262f-7688-acf0-da0cf0c90759', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', '01a2e9f9-2625-7728-ade1-6a158f18fa2a', 'dirty', 'open', 0, '2027-01-06T07:49:09.293Z', NULL);
insert into "faultReports" values ('01a2e9f9-25df-7574-904b-c2a4027a583e', 'ccdab88e-7fb7-4d24-943c-fc0f511fce2a', '01a2e9f9-262f-7688-acf0-da0cf0c90759', 1, 'dirty', 'inside-Sample', NULL, '2027-01-06T07:49:09.293Z');
insert into "faultReports" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', 'fb97d51f-6b26-461c-8f82-81eafefbe988', '01a2e9f9-262f-7688-acf0-da0cf0c90759', 0, 'noisy', 'private-member-f1c9c079', 'd3594a6d-2479-4fb3-ba20-7697ed525df8', '2027-01-06T07:49:09.403Z');
insert into "plans" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '9ce292b6-454f-4f80-8e59-ed324884dfc4', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', '01a2e9f9-25df-7574-904b-c2a4027a583e', 'coach', 'active', 'private-member-f1c9c079', 1, '[{"id":"26b60fde-acfd-4918-b5d9-bf640996bf8a","label":"private-member-f1c9c079","items":[{"id":"6e951463-5be2-4379-87c9-4a63d444a294","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":"private-member-f1c9c079","supersetWithNext":false,"order":0}],"order":0}]', '{"planId":"9ce292b6-454f-4f80-8e59-ed324884dfc4","planName":"private-member-f1c9c079","version":1,"at":"2027-01-06T07:49:09.310Z","assigned":true,"changes":[]}', '01a2e9f9-25df-7574-904b-c2a4027a583e', 'xmu1tK3OMcYqge9px5eVOG', '2027-01-06T07:49:09.310Z', '2027-01-06T07:49:09.310Z');
insert into "plans" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '784cffd8-458f-4445-9c3f-d3331c1137aa', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', '01a2e9f9-2638-724b-81fe-1508d87238c5', 'self', 'draft', 'private-member-f1c9c079', 1, '[{"id":"f18dbf74-55d0-4268-841f-d5ead5704b31","label":"private-member-f1c9c079","items":[{"id":"64fcaf84-e83a-47c1-a54a-f173e9bca314","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":"private-member-f1c9c079","supersetWithNext":false,"order":0}],"order":0}]', NULL, NULL, 'qnCLa6zmNJqkgY9OAJmsr3', '2027-01-06T07:49:09.319Z', '2027-01-06T07:49:09.319Z');
insert into "planTemplates" values ('01a2e9f9-2636-71cf-87e7-a5e861305240', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', 'inside-Sample', NULL, 0, '[{"id":"5914ca5b-96bb-4c73-8614-31210413a998","label":"inside-Sample","items":[{"id":"0c5cb8c0-1c2c-4e4d-91d5-81707ee9f6cb","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":null,"supersetWithNext":false,"order":0}],"order":0}]');
insert into "changeRequests" values ('01a2e9f9-266c-7190-9021-fde118641e48', '01a2e9f9-25db-71c1-8d1e-fa83cc0d89c6', '01a2e9f9-2638-724b-81fe-1508d87238c5', '408bda36-6d5e-428a-8096-548826a2c2b9', '9ce292b6-454f-4f80-8e59-ed324884dfc4', NULL, '01a2e9f9-262a-7645-8084-bf86d344332b', NULL, 'answered', 0, 2, '2027-01-06T07:49:09.354Z', '2027-01-06T07:49:09.361Z', NULL);
insert into "requestMessages" values ('01a2e9f9-266c-7190-9021-fde118641e48', 0, '01a2e9f9-266c-7190-9022-01a2da122c8d', '408bda36-6d5e-428a-8096-548826a2c2b9', '01a2e9f9-2638-724b-81fe-1508d87238c5', 0, 'private-member-f1c9c079', NULL, '2027-01-06T07:49:09.354Z');
insert into "requestMessages" values ('01a2e9f9-266c-7190-9021-fde118641e48', 1, '01a2e9f9-2673-75ed-b3de-25e48611ef0f', '9fc8f51f-e43e-45ea-8091-173a3ab5e935', '01a2e9f9-25df-7574-904b-c2a4027a583e', 1, 'private-member-f1c9c079', NULL, '2027-01-06T07:49:09.361Z');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '883a0cb6-3d2e-4875-9c6c-c931eca32aa6', 1, '2026-09-08T07:49:09.322Z', 'xkXGUWQ2N9slQ-9l40fbT3', '{"id":"40b23bde-b357-4a42-849e-5c339dec3879","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"883a0cb6-3d2e-4875-9c6c-c931eca32aa6","revision":1,"planDayId":null,"label":null,"note":"private-member-f1c9c079","startedAt":"2026-09-08T07:49:09.322Z","finishedAt":"2026-09-08T07:50:09.322Z","targets":[],"sets":[{"id":"c138f865-50f6-4cbb-bdcc-cd23d8d93a2f","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":5,"weightKg":80,"loggedAt":"2026-09-08T07:49:09.322Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', 'badc3029-1509-42e1-a096-978dc74af28d', 2, '2027-01-05T07:49:09.336Z', '18oeQdcfa4nlquI_ykPZvo', '{"id":"02b0951a-d91a-45eb-8200-0d22d58c8a08","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"badc3029-1509-42e1-a096-978dc74af28d","revision":1,"planDayId":null,"label":null,"note":"private-member-f1c9c079","startedAt":"2027-01-05T07:49:09.336Z","finishedAt":"2027-01-05T07:50:09.336Z","targets":[],"sets":[{"id":"01a1118f-e308-436f-b0ae-2abdd8ad7709","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":5,"weightKg":199,"loggedAt":"2027-01-05T07:49:09.336Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '3bf90ca7-6e89-4e80-8763-9a71a7fa7fbd', 3, '2026-12-30T07:49:09.437Z', 'VuXBb9GPYEkEEYk4nAEAH0', '{"id":"e77ba247-ff87-4b8e-932e-ff1a72f58a90","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"3bf90ca7-6e89-4e80-8763-9a71a7fa7fbd","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-30T07:49:09.437Z","finishedAt":"2026-12-30T07:50:09.437Z","targets":[],"sets":[{"id":"b2239fea-ca38-4760-80d4-66aa69019748","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-30T07:49:09.437Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', 'e7bb6271-f788-4dea-bfdb-97ae2fa2edab', 4, '2026-12-30T07:34:45.442Z', 'punQNSDgSNiCoPX5Tb9jBA', '{"id":"adb6f75a-e1b1-4a84-b495-a5d30ad00a65","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"e7bb6271-f788-4dea-bfdb-97ae2fa2edab","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-30T07:34:45.442Z","finishedAt":"2026-12-30T07:35:45.442Z","targets":[],"sets":[{"id":"fdf2a48e-8c00-4366-b3e5-4b1c953d48c2","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-30T07:34:45.442Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', 'aaeb8a9b-b4d6-4da6-81aa-52cf4411893c', 5, '2026-12-23T07:49:09.445Z', 'PKVmN0qZ0rVQtVSf3rpCoL', '{"id":"fec7dee1-ffad-49b6-92ab-c5a4b2ea9d04","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"aaeb8a9b-b4d6-4da6-81aa-52cf4411893c","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-23T07:49:09.445Z","finishedAt":"2026-12-23T07:50:09.445Z","targets":[],"sets":[{"id":"a1f7308b-84ca-4c8c-8964-b78aab016ce9","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-23T07:49:09.445Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '89675fc6-d7ca-43f4-b90c-59f2742aedad', 6, '2026-12-23T07:34:45.448Z', '0qRAanb1t58VQykoTqV1Bj', '{"id":"6cb60944-13c4-4701-b8d6-aec14fd1c26e","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"89675fc6-d7ca-43f4-b90c-59f2742aedad","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-23T07:34:45.448Z","finishedAt":"2026-12-23T07:35:45.448Z","targets":[],"sets":[{"id":"cf945fe5-0ca3-453c-bf90-58cb59063bdc","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-23T07:34:45.448Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '45c41402-3356-4434-b7af-7a137cf25e8d', 7, '2026-12-16T07:49:09.451Z', 'BUCfqiJKc7jF894ohvvxIu', '{"id":"5b782a72-4270-445b-8936-57dee6f17951","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"45c41402-3356-4434-b7af-7a137cf25e8d","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-16T07:49:09.451Z","finishedAt":"2026-12-16T07:50:09.451Z","targets":[],"sets":[{"id":"6d4c3845-5682-4803-bbe8-b1e65916bd3c","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-16T07:49:09.451Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '2b435e03-47b9-4d2f-b698-46e2e8eafd53', 8, '2026-12-16T07:34:45.453Z', 'PK9o76zEFgvH0w3F7PtWvg', '{"id":"e66dd7fd-063b-4417-a288-efd38e504536","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"2b435e03-47b9-4d2f-b698-46e2e8eafd53","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-16T07:34:45.453Z","finishedAt":"2026-12-16T07:35:45.453Z","targets":[],"sets":[{"id":"42d1bba4-33e5-4717-bd1a-379e69d73108","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-16T07:34:45.453Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', 'ccf37f8c-09d4-46f3-90f6-d5a127b76634', 9, '2026-12-09T07:49:09.455Z', '426dkChcX7OVktRMik3bcF', '{"id":"45e17ac9-911b-4750-a996-948096c424cf","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"ccf37f8c-09d4-46f3-90f6-d5a127b76634","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-09T07:49:09.455Z","finishedAt":"2026-12-09T07:50:09.455Z","targets":[],"sets":[{"id":"2ce59584-7292-4953-9ba8-6894f474a25b","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-09T07:49:09.455Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '772c8809-bc0f-41c7-aa83-9a26e7971cbc', 10, '2026-12-09T07:34:45.458Z', 'ZibrYgd1-d45Dx_UCGLa6A', '{"id":"0baf3136-b333-45fe-bc82-5d903ddfd634","memberId":"01a2e9f9-2638-724b-81fe-1508d87238c5","clientId":"772c8809-bc0f-41c7-aa83-9a26e7971cbc","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-09T07:34:45.458Z","finishedAt":"2026-12-09T07:35:45.458Z","targets":[],"sets":[{"id":"c54110f1-172f-402c-9d14-2614561de1f1","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-09T07:34:45.458Z","warmup":false,"substitutedFrom":null}]}');
insert into "sessions" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', 'b7a30334-e1d0-4de0-8586-c367a73afb76', 12, NULL, NULL, NULL);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-09-08T07:49:09.322Z', '883a0cb6-3d2e-4875-9c6c-c931eca32aa6', 0, 5, 80000);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-12-09T07:34:45.458Z', '772c8809-bc0f-41c7-aa83-9a26e7971cbc', 0, 8, 62500);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-12-09T07:49:09.455Z', 'ccf37f8c-09d4-46f3-90f6-d5a127b76634', 0, 8, 62500);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-12-16T07:34:45.453Z', '2b435e03-47b9-4d2f-b698-46e2e8eafd53', 0, 8, 62500);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-12-16T07:49:09.451Z', '45c41402-3356-4434-b7af-7a137cf25e8d', 0, 8, 62500);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-12-23T07:34:45.448Z', '89675fc6-d7ca-43f4-b90c-59f2742aedad', 0, 8, 62500);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-12-23T07:49:09.445Z', 'aaeb8a9b-b4d6-4da6-81aa-52cf4411893c', 0, 8, 62500);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-12-30T07:34:45.442Z', 'e7bb6271-f788-4dea-bfdb-97ae2fa2edab', 0, 8, 62500);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2026-12-30T07:49:09.437Z', '3bf90ca7-6e89-4e80-8763-9a71a7fa7fbd', 0, 8, 62500);
insert into "setLogs" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', '2027-01-05T07:49:09.336Z', 'badc3029-1509-42e1-a096-978dc74af28d', 0, 5, 199000);
insert into "personalRecords" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', 'est_1rm', 232.167, 199.0, 5, '01a1118f-e308-436f-b0ae-2abdd8ad7709', 'badc3029-1509-42e1-a096-978dc74af28d', '2027-01-05T07:49:09.336Z');
insert into "personalRecords" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', 'max_volume_set', 995.0, 199.0, 5, '01a1118f-e308-436f-b0ae-2abdd8ad7709', 'badc3029-1509-42e1-a096-978dc74af28d', '2027-01-05T07:49:09.336Z');
insert into "personalRecords" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', 'max_weight', 199.0, 199.0, 5, '01a1118f-e308-436f-b0ae-2abdd8ad7709', 'badc3029-1509-42e1-a096-978dc74af28d', '2027-01-05T07:49:09.336Z');
insert into "earlierSummaries" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '[{"exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","kind":"max_weight","value":80,"weightKg":80,"reps":5,"setLogId":"c138f865-50f6-4cbb-bdcc-cd23d8d93a2f","sessionClientId":"883a0cb6-3d2e-4875-9c6c-c931eca32aa6","achievedAt":"2026-09-08T07:49:09.322Z"},{"exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","kind":"est_1rm","value":93.333,"weightKg":80,"reps":5,"setLogId":"c138f865-50f6-4cbb-bdcc-cd23d8d93a2f","sessionClientId":"883a0cb6-3d2e-4875-9c6c-c931eca32aa6","achievedAt":"2026-09-08T07:49:09.322Z"},{"exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","kind":"max_volume_set","value":400,"weightKg":80,"reps":5,"setLogId":"c138f865-50f6-4cbb-bdcc-cd23d8d93a2f","sessionClientId":"883a0cb6-3d2e-4875-9c6c-c931eca32aa6","achievedAt":"2026-09-08T07:49:09.322Z"}]', '[{"clientId":"883a0cb6-3d2e-4875-9c6c-c931eca32aa6","planDayId":null,"startedAt":"2026-09-08T07:49:09.322Z","targets":[],"sets":[{"id":"c138f865-50f6-4cbb-bdcc-cd23d8d93a2f","exerciseId":"01a2e9f9-262a-7645-8084-bf86d344332b","planItemId":null,"setIndex":0,"reps":5,"weightKg":80,"loggedAt":"2026-09-08T07:49:09.322Z","warmup":false,"substitutedFrom":null}]}]');
insert into "stickyNotes" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', '01a2e9f9-262a-7645-8084-bf86d344332b', 'private-member-f1c9c079');
insert into "trophyAwards" values ('01a2e9f9-2638-724b-81fe-1508d87238c5', 'streak_4w', '2027-01-06T07:49:09.536Z');
commit;
