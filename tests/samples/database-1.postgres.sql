SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public."accessTokens" (
    hash text NOT NULL,
    "userId" uuid NOT NULL,
    "signInKeyHash" text,
    "expiresAt" text NOT NULL
);
CREATE TABLE public."changeRequests" (
    id uuid NOT NULL,
    "gymId" uuid NOT NULL,
    "memberId" uuid NOT NULL,
    "clientId" uuid NOT NULL,
    "planId" uuid,
    "planItemId" uuid,
    "exerciseId" uuid,
    goal text,
    status text NOT NULL,
    "readByMember" integer DEFAULT 0 NOT NULL,
    "readByStaff" integer DEFAULT 0 NOT NULL,
    "createdAt" text NOT NULL,
    "updatedAt" text NOT NULL,
    "waitingSince" text
);
CREATE TABLE public."earlierSummaries" (
    "memberId" uuid NOT NULL,
    records text NOT NULL,
    sessions text NOT NULL
);
CREATE TABLE public.exercises (
    id uuid NOT NULL,
    "gymId" uuid NOT NULL,
    "machineId" uuid,
    name text NOT NULL,
    steps text DEFAULT '[]'::text NOT NULL,
    "attentionPoints" text DEFAULT '[]'::text NOT NULL,
    "primaryMuscle" text NOT NULL,
    "secondaryMuscles" text DEFAULT '[]'::text NOT NULL,
    equipment text DEFAULT 'machine'::text NOT NULL,
    "weightStepKg" double precision,
    "barWeightKg" double precision,
    active boolean DEFAULT true NOT NULL
);
CREATE TABLE public."faultReports" (
    "reporterId" uuid NOT NULL,
    "clientId" uuid NOT NULL,
    "faultId" uuid NOT NULL,
    "isFirst" boolean NOT NULL,
    category text,
    note text,
    "photoKey" uuid,
    "createdAt" text NOT NULL
);
CREATE TABLE public.faults (
    id uuid NOT NULL,
    "gymId" uuid NOT NULL,
    "machineId" uuid NOT NULL,
    category text NOT NULL,
    status text NOT NULL,
    blocking boolean NOT NULL,
    "createdAt" text NOT NULL,
    "resolvedAt" text
);
CREATE TABLE public.gyms (
    id uuid NOT NULL,
    name text NOT NULL,
    "searchKey" text NOT NULL,
    "timeZone" text NOT NULL,
    region text NOT NULL,
    "trophiesEnabled" boolean NOT NULL,
    "selfBuildEnabled" boolean NOT NULL,
    epoch text NOT NULL,
    "settingsRev" integer DEFAULT 0 NOT NULL,
    "catalogueRev" integer DEFAULT 0 NOT NULL,
    "assistedRev" integer DEFAULT 0 NOT NULL,
    "faultsRev" integer DEFAULT 0 NOT NULL,
    "inboxRev" integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.machines (
    id uuid NOT NULL,
    "gymId" uuid NOT NULL,
    number integer NOT NULL,
    name text NOT NULL,
    "photoKey" uuid,
    active boolean DEFAULT true NOT NULL
);
CREATE TABLE public."personalRecords" (
    "memberId" uuid NOT NULL,
    "exerciseId" uuid NOT NULL,
    kind text NOT NULL,
    value double precision NOT NULL,
    "weightKg" double precision NOT NULL,
    reps integer NOT NULL,
    "setLogId" uuid NOT NULL,
    "sessionClientId" uuid NOT NULL,
    "achievedAt" text NOT NULL
);
CREATE TABLE public.photos (
    key uuid NOT NULL,
    "gymId" uuid NOT NULL,
    "uploaderId" uuid,
    "createdAt" text NOT NULL,
    jpeg bytea NOT NULL
);
CREATE TABLE public."planTemplates" (
    id uuid NOT NULL,
    "gymId" uuid NOT NULL,
    name text NOT NULL,
    goal text,
    starter boolean NOT NULL,
    days text NOT NULL
);
CREATE TABLE public.plans (
    "memberId" uuid NOT NULL,
    id uuid NOT NULL,
    "gymId" uuid NOT NULL,
    "authorId" uuid,
    source text NOT NULL,
    status text NOT NULL,
    name text NOT NULL,
    version integer NOT NULL,
    days text NOT NULL,
    "lastChange" text,
    "changedById" uuid,
    "saveHash" text NOT NULL,
    "createdAt" text NOT NULL,
    "updatedAt" text NOT NULL
);
CREATE TABLE public."requestMessages" (
    "requestId" uuid NOT NULL,
    "position" integer NOT NULL,
    id uuid NOT NULL,
    "clientId" uuid NOT NULL,
    "authorId" uuid,
    "fromStaff" boolean NOT NULL,
    message text NOT NULL,
    "planChange" text,
    "createdAt" text NOT NULL
);
CREATE TABLE public.sessions (
    "memberId" uuid NOT NULL,
    "clientId" uuid NOT NULL,
    "changedAtRev" integer NOT NULL,
    "startedAt" text,
    "copyHashes" text,
    json text
);
CREATE TABLE public."setLogs" (
    "memberId" uuid NOT NULL,
    "exerciseId" uuid NOT NULL,
    "startedAt" text NOT NULL,
    "sessionClientId" uuid NOT NULL,
    sets text NOT NULL,
    max_weight double precision NOT NULL,
    est_1rm double precision NOT NULL,
    max_volume_set double precision NOT NULL,
    max_reps double precision NOT NULL
);
CREATE TABLE public."signIns" (
    "keyHash" text NOT NULL,
    "userId" uuid NOT NULL,
    "lastUsedHash" text,
    "successorHashes" text,
    "expiresAt" text NOT NULL
);
CREATE TABLE public."stickyNotes" (
    "memberId" uuid NOT NULL,
    "exerciseId" uuid NOT NULL,
    note text NOT NULL
);
CREATE TABLE public.throttles (
    hash text NOT NULL,
    attempts integer NOT NULL,
    "expiresAt" text NOT NULL
);
CREATE TABLE public.tickets (
    hash text NOT NULL,
    purpose text NOT NULL,
    "userId" uuid NOT NULL,
    detail text,
    "expiresAt" text NOT NULL
);
CREATE TABLE public."trophyAwards" (
    "memberId" uuid NOT NULL,
    kind text NOT NULL,
    "awardedAt" text NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    "gymId" uuid NOT NULL,
    role text NOT NULL,
    "displayName" text NOT NULL,
    email text NOT NULL,
    "searchKey" text NOT NULL,
    goal text,
    units text DEFAULT 'kg'::text NOT NULL,
    "pushToken" text,
    "buildLimits" text,
    active boolean DEFAULT true NOT NULL,
    "passwordHash" text,
    "activationHash" text,
    "activationExpiresAt" text,
    wipes integer DEFAULT 0 NOT NULL,
    "wipedAt" text,
    "earlierBefore" text NOT NULL,
    "awardsCheckedRev" integer DEFAULT 0 NOT NULL,
    "profileRev" integer DEFAULT 0 NOT NULL,
    "plansRev" integer DEFAULT 0 NOT NULL,
    "sessionsRev" integer DEFAULT 0 NOT NULL,
    "earlierRev" integer DEFAULT 0 NOT NULL,
    "recordsRev" integer DEFAULT 0 NOT NULL,
    "requestsRev" integer DEFAULT 0 NOT NULL,
    "notesRev" integer DEFAULT 0 NOT NULL
);
INSERT INTO public."accessTokens" VALUES ('IGj7wjQygykGe9b_BbIF9RKy_ADuvJc2d9OhmAG-xdo', '01a2ea0b-3d28-7470-8d50-592fb2a88f02', NULL, '2037-01-03T08:08:54.823Z');
INSERT INTO public."accessTokens" VALUES ('ty4TnMC1CFqCyEuUTcKXZZcKj2-5RQe64IQff7Ghr3A', '01a2ea0b-3e35-7659-9c70-b385595945fb', '8RCZr43n59jLKnb8S7MfBr26RYr64S5nIF0jo6ll7u8', '2027-01-06T08:23:55.948Z');
INSERT INTO public."accessTokens" VALUES ('5qqaIIfsgGFw7DKXasCcch_SBrEE0I69dCB_3ULV5oM', '01a2ea0b-4227-7137-9d17-ac4852e5a50c', 'cRV2VdmEeJK1cVEHZmhLVRJZ_zNTWlo-witv0qSULM0', '2027-01-06T08:23:56.199Z');
INSERT INTO public."changeRequests" VALUES ('01a2ea0b-3ef5-7649-a281-66e1afac6a56', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', '01a2ea0b-3e35-7659-9c70-b385595945fb', '01af4ce3-2c54-4750-886f-7d3d81200d64', 'dc355818-82f6-44f9-955e-e63d714bd01f', NULL, '01a2ea0b-3df4-7195-900e-70737f009201', NULL, 'answered', 0, 2, '2027-01-06T08:08:55.275Z', '2027-01-06T08:08:55.323Z', NULL);
INSERT INTO public."earlierSummaries" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '[{"exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","kind":"max_weight","value":80,"weightKg":80,"reps":5,"setLogId":"1725942e-ca5c-441c-9f06-daba14fc2a7c","sessionClientId":"f53f693e-8336-46c1-ae74-4365d6ac8cb3","achievedAt":"2026-09-08T08:08:55.172Z"},{"exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","kind":"est_1rm","value":93.333,"weightKg":80,"reps":5,"setLogId":"1725942e-ca5c-441c-9f06-daba14fc2a7c","sessionClientId":"f53f693e-8336-46c1-ae74-4365d6ac8cb3","achievedAt":"2026-09-08T08:08:55.172Z"},{"exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","kind":"max_volume_set","value":400,"weightKg":80,"reps":5,"setLogId":"1725942e-ca5c-441c-9f06-daba14fc2a7c","sessionClientId":"f53f693e-8336-46c1-ae74-4365d6ac8cb3","achievedAt":"2026-09-08T08:08:55.172Z"}]', '[{"clientId":"f53f693e-8336-46c1-ae74-4365d6ac8cb3","planDayId":null,"startedAt":"2026-09-08T08:08:55.172Z","targets":[],"sets":[{"id":"1725942e-ca5c-441c-9f06-daba14fc2a7c","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":5,"weightKg":80,"loggedAt":"2026-09-08T08:08:55.172Z","warmup":false,"substitutedFrom":null}]}]');
INSERT INTO public.exercises VALUES ('01a2ea0b-3df4-7195-900e-70737f009201', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', '01a2ea0b-3de0-75c1-9799-b0da7839a5b4', 'inside-Sample', '[]', '[]', 'chest', '[]', 'machine', NULL, NULL, true);
INSERT INTO public."faultReports" VALUES ('01a2ea0b-3d28-7470-8d50-592fb2a88f02', 'c6b31aa5-57ea-469d-92db-dbd70fa59046', '01a2ea0b-3e0f-72f6-8c24-b82c9f009a40', true, 'dirty', 'inside-Sample', NULL, '2027-01-06T08:08:55.042Z');
INSERT INTO public."faultReports" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', 'acd79d0a-6df5-41ae-bff8-c72a5cf9a0fb', '01a2ea0b-3e0f-72f6-8c24-b82c9f009a40', false, 'noisy', 'private-member-0edd4cca', '3a08218a-6dfa-4dd5-9e9d-8fe2658efb5b', '2027-01-06T08:08:55.385Z');
INSERT INTO public.faults VALUES ('01a2ea0b-3e0f-72f6-8c24-b82c9f009a40', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', '01a2ea0b-3de0-75c1-9799-b0da7839a5b4', 'dirty', 'open', false, '2027-01-06T08:08:55.042Z', NULL);
INSERT INTO public.gyms VALUES ('01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', 'Sample', 'sample', 'Europe/Berlin', 'eu', true, true, '394043f3', 1, 2, 0, 2, 2);
INSERT INTO public.kysely_migration VALUES ('001-first-release', '2027-01-06T08:08:54.528Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.machines VALUES ('01a2ea0b-3de0-75c1-9799-b0da7839a5b4', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', 1, 'inside-Sample', '396e491e-949e-4950-88c3-cefbdfc83938', true);
INSERT INTO public."personalRecords" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', 'max_weight', 199, 199, 5, 'b4f9a2d5-17a7-499a-ae8c-62eeb911f364', '425454cc-50f0-4ae6-a061-6953c4c1ab38', '2027-01-05T08:08:55.240Z');
INSERT INTO public."personalRecords" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', 'est_1rm', 232.167, 199, 5, 'b4f9a2d5-17a7-499a-ae8c-62eeb911f364', '425454cc-50f0-4ae6-a061-6953c4c1ab38', '2027-01-05T08:08:55.240Z');
INSERT INTO public."personalRecords" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', 'max_volume_set', 995, 199, 5, 'b4f9a2d5-17a7-499a-ae8c-62eeb911f364', '425454cc-50f0-4ae6-a061-6953c4c1ab38', '2027-01-05T08:08:55.240Z');
INSERT INTO public.photos VALUES ('396e491e-949e-4950-88c3-cefbdfc83938', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', '01a2ea0b-3d28-7470-8d50-592fb2a88f02', '2027-01-06T08:08:54.982Z', '\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc0001108000c001003012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO public.photos VALUES ('3a08218a-6dfa-4dd5-9e9d-8fe2658efb5b', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', '01a2ea0b-3e35-7659-9c70-b385595945fb', '2027-01-06T08:08:55.376Z', '\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc0001108000c001003012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO public."planTemplates" VALUES ('01a2ea0b-3e28-75b2-aa69-b972832b52a2', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', 'inside-Sample', NULL, false, '[{"id":"88bf262b-59a1-4639-b3ba-5d8886b4c8ba","label":"inside-Sample","items":[{"id":"1bbd19ef-68e3-4a74-a849-a8c5a37bc3d2","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":null,"supersetWithNext":false,"order":0}],"order":0}]');
INSERT INTO public.plans VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', 'dc355818-82f6-44f9-955e-e63d714bd01f', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', '01a2ea0b-3d28-7470-8d50-592fb2a88f02', 'coach', 'active', 'private-member-0edd4cca', 1, '[{"id":"46e01e87-0051-4c56-af5d-3875457a1a73","label":"private-member-0edd4cca","items":[{"id":"9e74d922-c60c-4554-b167-1576589b7732","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":"private-member-0edd4cca","supersetWithNext":false,"order":0}],"order":0}]', '{"planId":"dc355818-82f6-44f9-955e-e63d714bd01f","planName":"private-member-0edd4cca","version":1,"at":"2027-01-06T08:08:55.115Z","assigned":true,"changes":[]}', '01a2ea0b-3d28-7470-8d50-592fb2a88f02', 'ycOmXPiE49aiA29nou1D1t', '2027-01-06T08:08:55.115Z', '2027-01-06T08:08:55.115Z');
INSERT INTO public.plans VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '0a18f91e-721a-40ec-95df-e603c3d069b0', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', '01a2ea0b-3e35-7659-9c70-b385595945fb', 'self', 'draft', 'private-member-0edd4cca', 1, '[{"id":"b1380d88-c14e-49dc-b00a-e0096903b5c0","label":"private-member-0edd4cca","items":[{"id":"fef9dbc4-cd7f-4907-91de-718f2ab6321d","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":"private-member-0edd4cca","supersetWithNext":false,"order":0}],"order":0}]', NULL, NULL, 'F2vOiN-5gwD_7QShvwh_TJ', '2027-01-06T08:08:55.147Z', '2027-01-06T08:08:55.147Z');
INSERT INTO public."requestMessages" VALUES ('01a2ea0b-3ef5-7649-a281-66e1afac6a56', 0, '01a2ea0b-3efb-7465-a44b-7cdefb8ce02b', '01af4ce3-2c54-4750-886f-7d3d81200d64', '01a2ea0b-3e35-7659-9c70-b385595945fb', false, 'private-member-0edd4cca', NULL, '2027-01-06T08:08:55.275Z');
INSERT INTO public."requestMessages" VALUES ('01a2ea0b-3ef5-7649-a281-66e1afac6a56', 1, '01a2ea0b-3f24-74d9-97ce-0107d393c15b', 'efb22330-4d12-4f48-aaaa-48bb5cfe1d88', '01a2ea0b-3d28-7470-8d50-592fb2a88f02', true, 'private-member-0edd4cca', NULL, '2027-01-06T08:08:55.323Z');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', 'f53f693e-8336-46c1-ae74-4365d6ac8cb3', 1, '2026-09-08T08:08:55.172Z', 'XrhGETKUF3XjHgwyL8dYvA', '{"id":"10ad8c02-1c37-46d6-84a2-45cf037b58c4","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"f53f693e-8336-46c1-ae74-4365d6ac8cb3","revision":1,"planDayId":null,"label":null,"note":"private-member-0edd4cca","startedAt":"2026-09-08T08:08:55.172Z","finishedAt":"2026-09-08T08:09:55.172Z","targets":[],"sets":[{"id":"1725942e-ca5c-441c-9f06-daba14fc2a7c","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":5,"weightKg":80,"loggedAt":"2026-09-08T08:08:55.172Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '425454cc-50f0-4ae6-a061-6953c4c1ab38', 2, '2027-01-05T08:08:55.240Z', 'LF9RpcuC86l2onO9T8XoST', '{"id":"7ccffeb6-d7e6-4bca-9dd6-091f659de2f3","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"425454cc-50f0-4ae6-a061-6953c4c1ab38","revision":1,"planDayId":null,"label":null,"note":"private-member-0edd4cca","startedAt":"2027-01-05T08:08:55.240Z","finishedAt":"2027-01-05T08:09:55.240Z","targets":[],"sets":[{"id":"b4f9a2d5-17a7-499a-ae8c-62eeb911f364","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":5,"weightKg":199,"loggedAt":"2027-01-05T08:08:55.240Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '6d7951df-03e5-45a3-b92d-4e5e647d0419', 3, '2026-12-30T08:08:55.569Z', 'TJ-ys68ZnUz7pKNPLxAkoX', '{"id":"725af789-b456-49e8-84f1-e9976a748272","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"6d7951df-03e5-45a3-b92d-4e5e647d0419","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-30T08:08:55.569Z","finishedAt":"2026-12-30T08:09:55.569Z","targets":[],"sets":[{"id":"4d74a80f-a01c-4b3d-ad62-827bf300133f","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-30T08:08:55.569Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '8abf4b7c-46ce-4b63-9c0d-12ff1f4cbb8f', 4, '2026-12-30T07:54:31.616Z', '8auhnMg2PUsjavf9qHqsQB', '{"id":"e7766f9c-2aa2-4a6e-bb66-ce1564e67110","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"8abf4b7c-46ce-4b63-9c0d-12ff1f4cbb8f","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-30T07:54:31.616Z","finishedAt":"2026-12-30T07:55:31.616Z","targets":[],"sets":[{"id":"d42acbca-39f2-4a88-90b8-c4ae6330d90a","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-30T07:54:31.616Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '543212e1-4f55-424d-bbc7-a473ce13f793', 5, '2026-12-23T08:08:55.652Z', '46tABr54x3aSs65gTmTEEI', '{"id":"007d9b37-1737-4fbd-9069-a27d7472032c","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"543212e1-4f55-424d-bbc7-a473ce13f793","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-23T08:08:55.652Z","finishedAt":"2026-12-23T08:09:55.652Z","targets":[],"sets":[{"id":"a60153ab-ccb8-42d6-a2cf-1d7f4889199d","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-23T08:08:55.652Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '0554ce5e-d7b7-45b8-ae3d-c06cb9487e75', 6, '2026-12-23T07:54:31.692Z', 'T1VphI7X0k88hWaLLC30kc', '{"id":"3979e858-a054-454c-8b91-15574b9ba76a","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"0554ce5e-d7b7-45b8-ae3d-c06cb9487e75","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-23T07:54:31.692Z","finishedAt":"2026-12-23T07:55:31.692Z","targets":[],"sets":[{"id":"4f1e11c9-229a-4232-97f2-ecc4a9d2ec53","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-23T07:54:31.692Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', 'bb3a703a-cabd-4d98-baab-32c9fc497dcf', 7, '2026-12-16T08:08:55.716Z', 'q2czcBrMcENFg9ElOvbnQE', '{"id":"d9c474ed-a243-426a-83dc-d9c298ec76bd","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"bb3a703a-cabd-4d98-baab-32c9fc497dcf","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-16T08:08:55.716Z","finishedAt":"2026-12-16T08:09:55.716Z","targets":[],"sets":[{"id":"dab911e1-a9d9-4812-8ecd-99cdbb2ddfb1","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-16T08:08:55.716Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '33ca1b2e-7b6d-48b8-b3d8-eae00fc60055', 8, '2026-12-16T07:54:31.732Z', 'CRFWJrvSV_bvPFFk-ohseA', '{"id":"055a00ef-a8d3-422d-8517-781eb05c789c","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"33ca1b2e-7b6d-48b8-b3d8-eae00fc60055","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-16T07:54:31.732Z","finishedAt":"2026-12-16T07:55:31.732Z","targets":[],"sets":[{"id":"d3c8fb65-8cf3-42f0-b712-5cff8b6cc3a7","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-16T07:54:31.732Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', 'a75afb4a-b99d-4b19-967e-9613c7b05611', 9, '2026-12-09T08:08:55.740Z', 'Cv6bBeDzwIMe_2PmxyYVgw', '{"id":"9076acbf-7582-4fbd-9904-e575b592e677","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"a75afb4a-b99d-4b19-967e-9613c7b05611","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-09T08:08:55.740Z","finishedAt":"2026-12-09T08:09:55.740Z","targets":[],"sets":[{"id":"ac3f8a8a-6926-4324-ae7e-7a011177bd68","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-09T08:08:55.740Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '27da9b9e-8417-42f6-b077-4776cf90f0dc', 10, '2026-12-09T07:54:31.755Z', 'hs5DUOvoq7-yfcoTHdL1Hy', '{"id":"9d6b53c0-a1d2-4b9e-aa82-5ead35e8390b","memberId":"01a2ea0b-3e35-7659-9c70-b385595945fb","clientId":"27da9b9e-8417-42f6-b077-4776cf90f0dc","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-09T07:54:31.755Z","finishedAt":"2026-12-09T07:55:31.755Z","targets":[],"sets":[{"id":"a2b9530f-e2b2-4333-b251-0ae4a797b603","exerciseId":"01a2ea0b-3df4-7195-900e-70737f009201","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-09T07:54:31.755Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '546e4a22-993e-477a-b200-c474bbc9a8f7', 12, NULL, NULL, NULL);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-09-08T08:08:55.172Z', 'f53f693e-8336-46c1-ae74-4365d6ac8cb3', '[[80,5]]', 80, 93.333, 400, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2027-01-05T08:08:55.240Z', '425454cc-50f0-4ae6-a061-6953c4c1ab38', '[[199,5]]', 199, 232.167, 995, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-12-30T08:08:55.569Z', '6d7951df-03e5-45a3-b92d-4e5e647d0419', '[[62.5,8]]', 62.5, 79.167, 500, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-12-30T07:54:31.616Z', '8abf4b7c-46ce-4b63-9c0d-12ff1f4cbb8f', '[[62.5,8]]', 62.5, 79.167, 500, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-12-23T08:08:55.652Z', '543212e1-4f55-424d-bbc7-a473ce13f793', '[[62.5,8]]', 62.5, 79.167, 500, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-12-23T07:54:31.692Z', '0554ce5e-d7b7-45b8-ae3d-c06cb9487e75', '[[62.5,8]]', 62.5, 79.167, 500, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-12-16T08:08:55.716Z', 'bb3a703a-cabd-4d98-baab-32c9fc497dcf', '[[62.5,8]]', 62.5, 79.167, 500, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-12-16T07:54:31.732Z', '33ca1b2e-7b6d-48b8-b3d8-eae00fc60055', '[[62.5,8]]', 62.5, 79.167, 500, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-12-09T08:08:55.740Z', 'a75afb4a-b99d-4b19-967e-9613c7b05611', '[[62.5,8]]', 62.5, 79.167, 500, 0);
INSERT INTO public."setLogs" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', '2026-12-09T07:54:31.755Z', '27da9b9e-8417-42f6-b077-4776cf90f0dc', '[[62.5,8]]', 62.5, 79.167, 500, 0);
INSERT INTO public."signIns" VALUES ('8RCZr43n59jLKnb8S7MfBr26RYr64S5nIF0jo6ll7u8', '01a2ea0b-3e35-7659-9c70-b385595945fb', NULL, '["-iolvXke87dukKIdJQkN28R2CzShQaxMYSTy9F06FEw"]', '2027-07-05T08:08:55.948Z');
INSERT INTO public."signIns" VALUES ('cRV2VdmEeJK1cVEHZmhLVRJZ_zNTWlo-witv0qSULM0', '01a2ea0b-4227-7137-9d17-ac4852e5a50c', NULL, '["AfLaa33eCdph52LMbUaRnvgEooFTRnRhZ_SR2KwfzrY"]', '2027-07-05T08:08:56.199Z');
INSERT INTO public."stickyNotes" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3df4-7195-900e-70737f009201', 'private-member-0edd4cca');
INSERT INTO public.throttles VALUES ('kkQXZW9gTzZTUq-RQ1FAXF6oBaXDZ2o597CLdSxJFTk', 1, '2027-01-06T08:23:56.233Z');
INSERT INTO public.tickets VALUES ('4sXMdqjC7iN2GhP4j26a6QysSE_yOdU3wzz9JMUFqN8', 'labels', '01a2ea0b-4227-7137-9d17-ac4852e5a50c', NULL, '2027-01-06T08:18:56.223Z');
INSERT INTO public."trophyAwards" VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', 'streak_4w', '2027-01-06T08:08:56.017Z');
INSERT INTO public.users VALUES ('01a2ea0b-3d28-7470-8d50-592fb2a88f02', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', 'admin', 'Test admin', '079c1144-bea3-4e2a-8424-97f8fc6a9e76@test.example', 'test admin 079c1144 bea3 4e2a 8424 97f8fc6a9e76 test example', NULL, 'kg', NULL, NULL, true, NULL, 'WeKDxpA0mNVbDtC4K7XF00uYvqUnCglZ8D5y71LBF6Q', '2027-01-13T08:08:54.823Z', 0, NULL, '2026-10-08T00:00:00.000Z', 0, 1, 0, 0, 0, 0, 0, 0);
INSERT INTO public.users VALUES ('01a2ea0b-3e35-7659-9c70-b385595945fb', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', 'member', 'private-member-0edd4cca', '4e4e5570-374d-4d15-a52b-15e52ae6873c@test.example', 'private member 0edd4cca 4e4e5570 374d 4d15 a52b 15e52ae6873c test example', NULL, 'kg', NULL, NULL, true, '$argon2id$v=19$m=19456,t=2,p=1$woj4dAF2/09cGWQ/aRgp4w$dXEn9K+ofrJKhiXdHjWsQc6prwrGtt3Nxnrli5BtG4E', NULL, NULL, 0, NULL, '2026-10-08T00:00:00.000Z', 12, 1, 2, 12, 1, 4, 2, 1);
INSERT INTO public.users VALUES ('01a2ea0b-4227-7137-9d17-ac4852e5a50c', '01a2ea0b-3d1a-7295-ac57-10e2a182bc6c', 'admin', 'Zoë Sample 💪', 'admin@sample.example', 'zoe sample 💪 admin sample example', NULL, 'kg', NULL, NULL, true, '$argon2id$v=19$m=19456,t=2,p=1$JNsDwmGrOAtUgCmpqLwagw$2CG6OCwLGDMG/xSG2SyZ1OtIIb7JRQfcLJ3LB+DYIDI', NULL, NULL, 0, NULL, '2026-10-08T00:00:00.000Z', 0, 1, 0, 0, 0, 0, 0, 0);
ALTER TABLE ONLY public."accessTokens"
    ADD CONSTRAINT "accessTokens_pkey" PRIMARY KEY (hash);
ALTER TABLE ONLY public."changeRequests"
    ADD CONSTRAINT "changeRequests_memberId_clientId_key" UNIQUE ("memberId", "clientId");
ALTER TABLE ONLY public."changeRequests"
    ADD CONSTRAINT "changeRequests_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."earlierSummaries"
    ADD CONSTRAINT "earlierSummaries_pkey" PRIMARY KEY ("memberId");
ALTER TABLE ONLY public.exercises
    ADD CONSTRAINT exercises_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."faultReports"
    ADD CONSTRAINT "faultReports_pkey" PRIMARY KEY ("reporterId", "clientId");
ALTER TABLE ONLY public.faults
    ADD CONSTRAINT faults_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.gyms
    ADD CONSTRAINT gyms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.machines
    ADD CONSTRAINT "machines_gymId_number_key" UNIQUE ("gymId", number);
ALTER TABLE ONLY public.machines
    ADD CONSTRAINT machines_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."personalRecords"
    ADD CONSTRAINT "personalRecords_pkey" PRIMARY KEY ("memberId", "exerciseId", kind);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public."planTemplates"
    ADD CONSTRAINT "planTemplates_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.plans
    ADD CONSTRAINT plans_pkey PRIMARY KEY ("memberId", id);
ALTER TABLE ONLY public."requestMessages"
    ADD CONSTRAINT "requestMessages_pkey" PRIMARY KEY ("requestId", "position");
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("memberId", "clientId");
ALTER TABLE ONLY public."setLogs"
    ADD CONSTRAINT "setLogs_pkey" PRIMARY KEY ("memberId", "exerciseId", "startedAt", "sessionClientId");
ALTER TABLE ONLY public."signIns"
    ADD CONSTRAINT "signIns_pkey" PRIMARY KEY ("keyHash");
ALTER TABLE ONLY public."stickyNotes"
    ADD CONSTRAINT "stickyNotes_pkey" PRIMARY KEY ("memberId", "exerciseId");
ALTER TABLE ONLY public.throttles
    ADD CONSTRAINT throttles_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public."trophyAwards"
    ADD CONSTRAINT "trophyAwards_pkey" PRIMARY KEY ("memberId", kind);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_gymId_email_key" UNIQUE ("gymId", email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX "accessTokensBySignIn" ON public."accessTokens" USING btree ("signInKeyHash");
CREATE INDEX "accessTokensByUser" ON public."accessTokens" USING btree ("userId");
CREATE INDEX "changeRequestsByMember" ON public."changeRequests" USING btree ("memberId", "updatedAt", id);
CREATE INDEX "changeRequestsByStatus" ON public."changeRequests" USING btree ("gymId", status, "updatedAt", id);
CREATE INDEX "changeRequestsByUpdate" ON public."changeRequests" USING btree ("gymId", "updatedAt", id);
CREATE INDEX "changeRequestsByWait" ON public."changeRequests" USING btree ("gymId", status, "waitingSince", id);
CREATE INDEX "exercisesByGym" ON public.exercises USING btree ("gymId");
CREATE INDEX "faultReportsByFault" ON public."faultReports" USING btree ("faultId");
CREATE INDEX "faultReportsByPhoto" ON public."faultReports" USING btree ("photoKey");
CREATE INDEX "faultsByStatus" ON public.faults USING btree ("gymId", status, "createdAt", id);
CREATE UNIQUE INDEX "oneActivePlanPerMember" ON public.plans USING btree ("memberId") WHERE (status = 'active'::text);
CREATE UNIQUE INDEX "oneOpenFaultPerMachine" ON public.faults USING btree ("machineId") WHERE (status = ANY (ARRAY['open'::text, 'in_progress'::text]));
CREATE INDEX "photosByUploader" ON public.photos USING btree ("uploaderId");
CREATE INDEX "planTemplatesByGym" ON public."planTemplates" USING btree ("gymId");
CREATE INDEX "plansByAuthor" ON public.plans USING btree ("authorId");
CREATE INDEX "plansByChanger" ON public.plans USING btree ("changedById");
CREATE INDEX "plansById" ON public.plans USING btree (id);
CREATE INDEX "requestMessagesByAuthor" ON public."requestMessages" USING btree ("authorId");
CREATE INDEX "sessionsByChange" ON public.sessions USING btree ("memberId", "changedAtRev");
CREATE INDEX "sessionsByStart" ON public.sessions USING btree ("memberId", "startedAt", "clientId");
CREATE INDEX "signInsByUser" ON public."signIns" USING btree ("userId");
CREATE INDEX "usersByName" ON public.users USING btree ("gymId", "searchKey", id);
CREATE INDEX "usersByRole" ON public.users USING btree ("gymId", role);
ALTER TABLE ONLY public."accessTokens"
    ADD CONSTRAINT "accessTokens_signInKeyHash_fkey" FOREIGN KEY ("signInKeyHash") REFERENCES public."signIns"("keyHash") ON DELETE CASCADE;
ALTER TABLE ONLY public."accessTokens"
    ADD CONSTRAINT "accessTokens_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."changeRequests"
    ADD CONSTRAINT "changeRequests_exerciseId_fkey" FOREIGN KEY ("exerciseId") REFERENCES public.exercises(id);
ALTER TABLE ONLY public."changeRequests"
    ADD CONSTRAINT "changeRequests_gymId_fkey" FOREIGN KEY ("gymId") REFERENCES public.gyms(id);
ALTER TABLE ONLY public."changeRequests"
    ADD CONSTRAINT "changeRequests_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."earlierSummaries"
    ADD CONSTRAINT "earlierSummaries_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.exercises
    ADD CONSTRAINT "exercises_gymId_fkey" FOREIGN KEY ("gymId") REFERENCES public.gyms(id);
ALTER TABLE ONLY public.exercises
    ADD CONSTRAINT "exercises_machineId_fkey" FOREIGN KEY ("machineId") REFERENCES public.machines(id);
ALTER TABLE ONLY public."faultReports"
    ADD CONSTRAINT "faultReports_faultId_fkey" FOREIGN KEY ("faultId") REFERENCES public.faults(id);
ALTER TABLE ONLY public."faultReports"
    ADD CONSTRAINT "faultReports_photoKey_fkey" FOREIGN KEY ("photoKey") REFERENCES public.photos(key) ON DELETE SET NULL;
ALTER TABLE ONLY public."faultReports"
    ADD CONSTRAINT "faultReports_reporterId_fkey" FOREIGN KEY ("reporterId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.faults
    ADD CONSTRAINT "faults_gymId_fkey" FOREIGN KEY ("gymId") REFERENCES public.gyms(id);
ALTER TABLE ONLY public.faults
    ADD CONSTRAINT "faults_machineId_fkey" FOREIGN KEY ("machineId") REFERENCES public.machines(id);
ALTER TABLE ONLY public.machines
    ADD CONSTRAINT "machines_gymId_fkey" FOREIGN KEY ("gymId") REFERENCES public.gyms(id);
ALTER TABLE ONLY public.machines
    ADD CONSTRAINT "machines_photoKey_fkey" FOREIGN KEY ("photoKey") REFERENCES public.photos(key);
ALTER TABLE ONLY public."personalRecords"
    ADD CONSTRAINT "personalRecords_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT "photos_gymId_fkey" FOREIGN KEY ("gymId") REFERENCES public.gyms(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT "photos_uploaderId_fkey" FOREIGN KEY ("uploaderId") REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public."planTemplates"
    ADD CONSTRAINT "planTemplates_gymId_fkey" FOREIGN KEY ("gymId") REFERENCES public.gyms(id);
ALTER TABLE ONLY public.plans
    ADD CONSTRAINT "plans_authorId_fkey" FOREIGN KEY ("authorId") REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.plans
    ADD CONSTRAINT "plans_changedById_fkey" FOREIGN KEY ("changedById") REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.plans
    ADD CONSTRAINT "plans_gymId_fkey" FOREIGN KEY ("gymId") REFERENCES public.gyms(id);
ALTER TABLE ONLY public.plans
    ADD CONSTRAINT "plans_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."requestMessages"
    ADD CONSTRAINT "requestMessages_authorId_fkey" FOREIGN KEY ("authorId") REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public."requestMessages"
    ADD CONSTRAINT "requestMessages_requestId_fkey" FOREIGN KEY ("requestId") REFERENCES public."changeRequests"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."signIns"
    ADD CONSTRAINT "signIns_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."stickyNotes"
    ADD CONSTRAINT "stickyNotes_exerciseId_fkey" FOREIGN KEY ("exerciseId") REFERENCES public.exercises(id);
ALTER TABLE ONLY public."stickyNotes"
    ADD CONSTRAINT "stickyNotes_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT "tickets_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."trophyAwards"
    ADD CONSTRAINT "trophyAwards_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_gymId_fkey" FOREIGN KEY ("gymId") REFERENCES public.gyms(id);
