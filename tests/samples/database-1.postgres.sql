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
    "position" integer NOT NULL,
    reps integer NOT NULL,
    grams integer NOT NULL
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
INSERT INTO public."accessTokens" VALUES ('FpwUM08cKMhEZqjQWpxatq89Lqb-RuIk-M8EBlVl4sI', '01a2e9f9-317f-75f9-bb92-a703a6755bde', NULL, '2037-01-03T07:49:12.191Z');
INSERT INTO public."accessTokens" VALUES ('q_F6yeybGSDUOHA8eGlXzySdonfri9Rip4UNWmOnK9Q', '01a2e9f9-31f8-7495-8b4e-698df7a830f0', 'GYca1nTjEuv7AVdzAFD3OaqfFKHfAtVXq3irD_M9j3w', '2027-01-06T08:04:12.595Z');
INSERT INTO public."accessTokens" VALUES ('XO1cNFlXbWWx0OwgYohr28eLZ_0l4yl1V92wD5HqzRo', '01a2e9f9-332f-7215-9d28-8d4813daff65', 'NnWRH4d-9EUJB8e2ysAjcYvcCoIb9HfSWFjAGI6NKjY', '2027-01-06T08:04:12.658Z');
INSERT INTO public."changeRequests" VALUES ('01a2e9f9-3243-727e-8c10-fc5d09da8d3c', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', '01a2e9f9-31f8-7495-8b4e-698df7a830f0', '862cf2d7-ea70-4f71-9d1f-6ec76f8e8f55', 'bd5b1101-ce48-4bd7-a755-c84440355fb6', NULL, '01a2e9f9-31d9-7228-9e14-ad3f0932f944', NULL, 'answered', 0, 2, '2027-01-06T07:49:12.380Z', '2027-01-06T07:49:12.433Z', NULL);
INSERT INTO public."earlierSummaries" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '[{"exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","kind":"max_weight","value":80,"weightKg":80,"reps":5,"setLogId":"89c05237-02bc-4b7f-bb06-4a116943fb97","sessionClientId":"446f817b-4123-46c3-8928-45b1bcd3134a","achievedAt":"2026-09-08T07:49:12.347Z"},{"exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","kind":"est_1rm","value":93.333,"weightKg":80,"reps":5,"setLogId":"89c05237-02bc-4b7f-bb06-4a116943fb97","sessionClientId":"446f817b-4123-46c3-8928-45b1bcd3134a","achievedAt":"2026-09-08T07:49:12.347Z"},{"exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","kind":"max_volume_set","value":400,"weightKg":80,"reps":5,"setLogId":"89c05237-02bc-4b7f-bb06-4a116943fb97","sessionClientId":"446f817b-4123-46c3-8928-45b1bcd3134a","achievedAt":"2026-09-08T07:49:12.347Z"}]', '[{"clientId":"446f817b-4123-46c3-8928-45b1bcd3134a","planDayId":null,"startedAt":"2026-09-08T07:49:12.347Z","targets":[],"sets":[{"id":"89c05237-02bc-4b7f-bb06-4a116943fb97","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":5,"weightKg":80,"loggedAt":"2026-09-08T07:49:12.347Z","warmup":false,"substitutedFrom":null}]}]');
INSERT INTO public.exercises VALUES ('01a2e9f9-31d9-7228-9e14-ad3f0932f944', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', '01a2e9f9-31cb-77fe-9ba6-9874b235d74a', 'inside-Sample', '[]', '[]', 'chest', '[]', 'machine', NULL, NULL, true);
INSERT INTO public."faultReports" VALUES ('01a2e9f9-317f-75f9-bb92-a703a6755bde', '4b2efd58-bedc-44af-a85a-920d065b6ba3', '01a2e9f9-31e8-7172-aacf-eb85e0ffffcd', true, 'dirty', 'inside-Sample', NULL, '2027-01-06T07:49:12.290Z');
INSERT INTO public."faultReports" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '1763ff0b-4e0f-4464-a34d-8398bec6ae8a', '01a2e9f9-31e8-7172-aacf-eb85e0ffffcd', false, 'noisy', 'private-member-e731d7a7', 'd5856932-b155-4041-83b0-b4abf221bc87', '2027-01-06T07:49:12.461Z');
INSERT INTO public.faults VALUES ('01a2e9f9-31e8-7172-aacf-eb85e0ffffcd', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', '01a2e9f9-31cb-77fe-9ba6-9874b235d74a', 'dirty', 'open', false, '2027-01-06T07:49:12.290Z', NULL);
INSERT INTO public.gyms VALUES ('01a2e9f9-317a-7474-b7d0-7d12a7bff27e', 'Sample', 'sample', 'Europe/Berlin', 'eu', true, true, '4268b823', 1, 2, 0, 2, 2);
INSERT INTO public.kysely_migration VALUES ('001-first-release', '2027-01-06T07:49:12.077Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.machines VALUES ('01a2e9f9-31cb-77fe-9ba6-9874b235d74a', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', 1, 'inside-Sample', 'e4d41dde-ec23-4df4-aba8-4d20b16e68c9', true);
INSERT INTO public."personalRecords" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', 'max_weight', 199, 199, 5, '3a6ba45f-6c9f-470b-8aee-eb6fa3531215', '95ea75c7-7a5d-4c8a-8b74-b55a472004df', '2027-01-05T07:49:12.368Z');
INSERT INTO public."personalRecords" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', 'est_1rm', 232.167, 199, 5, '3a6ba45f-6c9f-470b-8aee-eb6fa3531215', '95ea75c7-7a5d-4c8a-8b74-b55a472004df', '2027-01-05T07:49:12.368Z');
INSERT INTO public."personalRecords" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', 'max_volume_set', 995, 199, 5, '3a6ba45f-6c9f-470b-8aee-eb6fa3531215', '95ea75c7-7a5d-4c8a-8b74-b55a472004df', '2027-01-05T07:49:12.368Z');
INSERT INTO public.photos VALUES ('e4d41dde-ec23-4df4-aba8-4d20b16e68c9', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', '01a2e9f9-317f-75f9-bb92-a703a6755bde', '2027-01-06T07:49:12.254Z', '\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc0001108000c001003012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO public.photos VALUES ('d5856932-b155-4041-83b0-b4abf221bc87', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', '01a2e9f9-31f8-7495-8b4e-698df7a830f0', '2027-01-06T07:49:12.457Z', '\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc0001108000c001003012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO public."planTemplates" VALUES ('01a2e9f9-31f4-749b-b823-ac96ed08ef9f', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', 'inside-Sample', NULL, false, '[{"id":"df73f780-e3cb-4bc5-9bec-298076113698","label":"inside-Sample","items":[{"id":"e64bfae4-40cf-45ec-bdad-d83fc8e887fd","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":null,"supersetWithNext":false,"order":0}],"order":0}]');
INSERT INTO public.plans VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', 'bd5b1101-ce48-4bd7-a755-c84440355fb6', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', '01a2e9f9-317f-75f9-bb92-a703a6755bde', 'coach', 'active', 'private-member-e731d7a7', 1, '[{"id":"3f4a5c99-9c98-4ddc-8107-563264181553","label":"private-member-e731d7a7","items":[{"id":"6ba87b87-6989-4adb-894a-6a7d7beaa42a","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":"private-member-e731d7a7","supersetWithNext":false,"order":0}],"order":0}]', '{"planId":"bd5b1101-ce48-4bd7-a755-c84440355fb6","planName":"private-member-e731d7a7","version":1,"at":"2027-01-06T07:49:12.323Z","assigned":true,"changes":[]}', '01a2e9f9-317f-75f9-bb92-a703a6755bde', 'r4SjDS9o-qj26GvAkeWLca', '2027-01-06T07:49:12.323Z', '2027-01-06T07:49:12.323Z');
INSERT INTO public.plans VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', 'a8d566d2-020b-4ece-94a3-506fb466458f', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', '01a2e9f9-31f8-7495-8b4e-698df7a830f0', 'self', 'draft', 'private-member-e731d7a7', 1, '[{"id":"29f58620-fae9-4125-9bf9-812fdbe183ec","label":"private-member-e731d7a7","items":[{"id":"95ff9471-eb73-40eb-b7f3-5060e731c1bf","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","sets":3,"repsMin":8,"repsMax":10,"targetWeightKg":null,"restSec":90,"note":"private-member-e731d7a7","supersetWithNext":false,"order":0}],"order":0}]', NULL, NULL, 'PqT2n9jLV__L2_5wJDyGvF', '2027-01-06T07:49:12.341Z', '2027-01-06T07:49:12.341Z');
INSERT INTO public."requestMessages" VALUES ('01a2e9f9-3243-727e-8c10-fc5d09da8d3c', 0, '01a2e9f9-324c-7707-8adb-0e53033d425e', '862cf2d7-ea70-4f71-9d1f-6ec76f8e8f55', '01a2e9f9-31f8-7495-8b4e-698df7a830f0', false, 'private-member-e731d7a7', NULL, '2027-01-06T07:49:12.380Z');
INSERT INTO public."requestMessages" VALUES ('01a2e9f9-3243-727e-8c10-fc5d09da8d3c', 1, '01a2e9f9-3276-70fc-a284-e0456d45043d', 'f1718e3b-e999-4dea-9367-685cde5048ae', '01a2e9f9-317f-75f9-bb92-a703a6755bde', true, 'private-member-e731d7a7', NULL, '2027-01-06T07:49:12.433Z');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '446f817b-4123-46c3-8928-45b1bcd3134a', 1, '2026-09-08T07:49:12.347Z', 'hrlvysFWay9Zi09oue0650', '{"id":"bee5b00c-1646-437e-b14f-a3cb9b5174b5","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"446f817b-4123-46c3-8928-45b1bcd3134a","revision":1,"planDayId":null,"label":null,"note":"private-member-e731d7a7","startedAt":"2026-09-08T07:49:12.347Z","finishedAt":"2026-09-08T07:50:12.347Z","targets":[],"sets":[{"id":"89c05237-02bc-4b7f-bb06-4a116943fb97","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":5,"weightKg":80,"loggedAt":"2026-09-08T07:49:12.347Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '95ea75c7-7a5d-4c8a-8b74-b55a472004df', 2, '2027-01-05T07:49:12.368Z', 'zjpx0Q910HZ3BZwBpKbldF', '{"id":"586fe2d6-7467-4fdc-8333-82da33f5f3c4","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"95ea75c7-7a5d-4c8a-8b74-b55a472004df","revision":1,"planDayId":null,"label":null,"note":"private-member-e731d7a7","startedAt":"2027-01-05T07:49:12.368Z","finishedAt":"2027-01-05T07:50:12.368Z","targets":[],"sets":[{"id":"3a6ba45f-6c9f-470b-8aee-eb6fa3531215","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":5,"weightKg":199,"loggedAt":"2027-01-05T07:49:12.368Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '04a16557-7aa5-4fac-b28b-b049ccc0cb02', 3, '2026-12-30T07:49:12.499Z', 'jGVbEe0BLv66wrKDsHySvN', '{"id":"b7a39cd0-d483-4caf-b651-8b7c008042d6","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"04a16557-7aa5-4fac-b28b-b049ccc0cb02","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-30T07:49:12.499Z","finishedAt":"2026-12-30T07:50:12.499Z","targets":[],"sets":[{"id":"6ba11b0b-d425-44ba-a838-85205e07ec8a","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-30T07:49:12.499Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '754cc7d4-14c9-4417-b458-6f3300be9165', 4, '2026-12-30T07:34:48.505Z', 'CcAMM3INrRRvUJbA_iCx_r', '{"id":"e7d33b09-2e59-4898-bfac-b48d5959f5b1","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"754cc7d4-14c9-4417-b458-6f3300be9165","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-30T07:34:48.505Z","finishedAt":"2026-12-30T07:35:48.505Z","targets":[],"sets":[{"id":"d17d7470-640c-4d8e-9ecd-85294e480766","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-30T07:34:48.505Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', 'e557219e-e454-4252-ae92-cd8e3f6b73d4', 5, '2026-12-23T07:49:12.510Z', '0ozkSzp2c0Fio7fVbBSWsZ', '{"id":"dee6b0ad-69a4-4a12-81c1-45b81e49aa99","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"e557219e-e454-4252-ae92-cd8e3f6b73d4","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-23T07:49:12.510Z","finishedAt":"2026-12-23T07:50:12.510Z","targets":[],"sets":[{"id":"7a856a54-f302-4bb4-82af-a0e545f7012d","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-23T07:49:12.510Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '65ae3a17-c98b-4a92-b36b-050fb390f28a', 6, '2026-12-23T07:34:48.515Z', 'yMsKYyhm-nFmpgzXiPq7Ky', '{"id":"aa361caf-0254-4253-a062-bea0cf910ae1","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"65ae3a17-c98b-4a92-b36b-050fb390f28a","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-23T07:34:48.515Z","finishedAt":"2026-12-23T07:35:48.515Z","targets":[],"sets":[{"id":"132e6f7f-17f0-491e-81e0-55448282466d","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-23T07:34:48.515Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '4ca126de-ac85-45ea-84dd-5633140b8f5e', 7, '2026-12-16T07:49:12.519Z', '7zNOd3-EfBfqb-IJZP02z-', '{"id":"e4d7965d-556c-4dd8-89f1-b3a7b964b786","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"4ca126de-ac85-45ea-84dd-5633140b8f5e","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-16T07:49:12.519Z","finishedAt":"2026-12-16T07:50:12.519Z","targets":[],"sets":[{"id":"cd1f8e95-cd96-42b4-a0d2-96be449cc030","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-16T07:49:12.519Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '00075a93-f920-4a73-80e7-a984a76f9641', 8, '2026-12-16T07:34:48.523Z', '-QZkeHXAOpwMz7e6NA1Zuw', '{"id":"d6c8172c-4d8d-41c1-8f3e-49eb0d4399cf","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"00075a93-f920-4a73-80e7-a984a76f9641","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-16T07:34:48.523Z","finishedAt":"2026-12-16T07:35:48.523Z","targets":[],"sets":[{"id":"56df649e-9c89-4307-acd5-512d7b3dc310","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-16T07:34:48.523Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', 'd16bb693-c510-45da-8335-bfd7a3c90c93', 9, '2026-12-09T07:49:12.527Z', 'r9xRZjLhQBRwwvHYaOxtji', '{"id":"6bc0b701-ac55-400c-9b5f-7594b9d6aa1e","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"d16bb693-c510-45da-8335-bfd7a3c90c93","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-09T07:49:12.527Z","finishedAt":"2026-12-09T07:50:12.527Z","targets":[],"sets":[{"id":"ff9e469a-0aed-4051-a8a2-16370553a77d","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-09T07:49:12.527Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '4e4c6063-b20a-4fc6-a127-c55138d3f0f4', 10, '2026-12-09T07:34:48.533Z', '4DDJrrDzBPQFtVuiNidRSH', '{"id":"5f27283e-54c3-4340-a7ce-86c2422d077f","memberId":"01a2e9f9-31f8-7495-8b4e-698df7a830f0","clientId":"4e4c6063-b20a-4fc6-a127-c55138d3f0f4","revision":1,"planDayId":null,"label":null,"note":null,"startedAt":"2026-12-09T07:34:48.533Z","finishedAt":"2026-12-09T07:35:48.533Z","targets":[],"sets":[{"id":"f8acee56-05a2-49b9-a891-0af0dfb5c8c1","exerciseId":"01a2e9f9-31d9-7228-9e14-ad3f0932f944","planItemId":null,"setIndex":0,"reps":8,"weightKg":62.5,"loggedAt":"2026-12-09T07:34:48.533Z","warmup":false,"substitutedFrom":null}]}');
INSERT INTO public.sessions VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '9362a6bd-e3d6-4cde-94bb-a95168c7fd98', 12, NULL, NULL, NULL);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-09-08T07:49:12.347Z', '446f817b-4123-46c3-8928-45b1bcd3134a', 0, 5, 80000);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2027-01-05T07:49:12.368Z', '95ea75c7-7a5d-4c8a-8b74-b55a472004df', 0, 5, 199000);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-12-30T07:49:12.499Z', '04a16557-7aa5-4fac-b28b-b049ccc0cb02', 0, 8, 62500);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-12-30T07:34:48.505Z', '754cc7d4-14c9-4417-b458-6f3300be9165', 0, 8, 62500);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-12-23T07:49:12.510Z', 'e557219e-e454-4252-ae92-cd8e3f6b73d4', 0, 8, 62500);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-12-23T07:34:48.515Z', '65ae3a17-c98b-4a92-b36b-050fb390f28a', 0, 8, 62500);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-12-16T07:49:12.519Z', '4ca126de-ac85-45ea-84dd-5633140b8f5e', 0, 8, 62500);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-12-16T07:34:48.523Z', '00075a93-f920-4a73-80e7-a984a76f9641', 0, 8, 62500);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-12-09T07:49:12.527Z', 'd16bb693-c510-45da-8335-bfd7a3c90c93', 0, 8, 62500);
INSERT INTO public."setLogs" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', '2026-12-09T07:34:48.533Z', '4e4c6063-b20a-4fc6-a127-c55138d3f0f4', 0, 8, 62500);
INSERT INTO public."signIns" VALUES ('GYca1nTjEuv7AVdzAFD3OaqfFKHfAtVXq3irD_M9j3w', '01a2e9f9-31f8-7495-8b4e-698df7a830f0', NULL, '["EVi0K78DmbHla-clo4zOuJHGvm2Udotb7QKrgrx8iAw"]', '2027-07-05T07:49:12.595Z');
INSERT INTO public."signIns" VALUES ('NnWRH4d-9EUJB8e2ysAjcYvcCoIb9HfSWFjAGI6NKjY', '01a2e9f9-332f-7215-9d28-8d4813daff65', NULL, '["li1XulXOUVZps32wstNV307x_kLdJvQcb1Dq2cP3e-4"]', '2027-07-05T07:49:12.658Z');
INSERT INTO public."stickyNotes" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-31d9-7228-9e14-ad3f0932f944', 'private-member-e731d7a7');
INSERT INTO public.throttles VALUES ('ywF01F57HrA0YOG6F6tgRS527QvMkRRqYzS7dkz1P60', 1, '2027-01-06T08:04:12.678Z');
INSERT INTO public.tickets VALUES ('JjYmobU-YjrgCCMCLoHIXtjwqyKTPKTPQPOkwO2uJbw', 'labels', '01a2e9f9-332f-7215-9d28-8d4813daff65', NULL, '2027-01-06T07:59:12.673Z');
INSERT INTO public."trophyAwards" VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', 'streak_4w', '2027-01-06T07:49:12.606Z');
INSERT INTO public.users VALUES ('01a2e9f9-317f-75f9-bb92-a703a6755bde', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', 'admin', 'Test admin', '12eb5764-feeb-45dd-ac91-58cfdb7ff84f@test.example', 'test admin 12eb5764 feeb 45dd ac91 58cfdb7ff84f test example', NULL, 'kg', NULL, NULL, true, NULL, 'Z97jadSpBKmgLabuKbqiZ8x1isxbzF86Hta9TiZPgFU', '2027-01-13T07:49:12.191Z', 0, NULL, '2026-10-08T00:00:00.000Z', 0, 1, 0, 0, 0, 0, 0, 0);
INSERT INTO public.users VALUES ('01a2e9f9-31f8-7495-8b4e-698df7a830f0', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', 'member', 'private-member-e731d7a7', '2353c682-6ba0-44b5-9162-b289b51a2ac6@test.example', 'private member e731d7a7 2353c682 6ba0 44b5 9162 b289b51a2ac6 test example', NULL, 'kg', NULL, NULL, true, '$argon2id$v=19$m=19456,t=2,p=1$P2iaMJ7DBMSFBr380lVzqQ$PTg0gVYvy2Dyewk4H6yRVNeEQJ1WDlWJzJDorGpekMA', NULL, NULL, 0, NULL, '2026-10-08T00:00:00.000Z', 12, 1, 2, 12, 1, 4, 2, 1);
INSERT INTO public.users VALUES ('01a2e9f9-332f-7215-9d28-8d4813daff65', '01a2e9f9-317a-7474-b7d0-7d12a7bff27e', 'admin', 'Zoë Sample 💪', 'admin@sample.example', 'zoe sample 💪 admin sample example', NULL, 'kg', NULL, NULL, true, '$argon2id$v=19$m=19456,t=2,p=1$hS09owplN7OpsR8hgjZ3xQ$fH6ZQQwJvoeheNOJ3ka9LCOJYYDlJFpoTnyv6dhoFNA', NULL, NULL, 0, NULL, '2026-10-08T00:00:00.000Z', 0, 1, 0, 0, 0, 0, 0, 0);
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
    ADD CONSTRAINT "setLogs_pkey" PRIMARY KEY ("memberId", "exerciseId", "startedAt", "sessionClientId", "position");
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
