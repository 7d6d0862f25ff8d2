SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.account_writes (
    owner_id text NOT NULL,
    version integer NOT NULL,
    mark text NOT NULL,
    project_id text NOT NULL
);
CREATE TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.deleted_users (
    id text NOT NULL
);
CREATE TABLE public.health (
    id integer NOT NULL,
    checked_at bigint NOT NULL
);
CREATE TABLE public.known_devices (
    key text NOT NULL,
    user_id text NOT NULL,
    signed_in_at bigint NOT NULL
);
CREATE TABLE public.projects (
    id text NOT NULL,
    owner_id text NOT NULL,
    version integer NOT NULL,
    mark text NOT NULL,
    record_count integer NOT NULL
);
CREATE TABLE public.records (
    project_id text NOT NULL,
    kind text NOT NULL,
    id text NOT NULL,
    version integer NOT NULL,
    task_id text,
    body text NOT NULL,
    dates_version integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.retimed_changes (
    project_id text NOT NULL,
    path text NOT NULL,
    dated_at bigint NOT NULL,
    change_id text NOT NULL,
    counted_at double precision NOT NULL
);
CREATE TABLE public.schema_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.schema_versions (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id text NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL,
    email text,
    password_hash text,
    identity text,
    display_name text NOT NULL,
    locale text
);
CREATE TABLE public.writes (
    project_id text NOT NULL,
    version integer NOT NULL,
    mark text NOT NULL,
    overwrites text
);
INSERT INTO public.account_writes VALUES ('72c69fa0-0d11-443c-9105-fb1e8ae28400', 1, 'R5rkMxToqoOZ', 'house');
INSERT INTO public.account_writes VALUES ('72c69fa0-0d11-443c-9105-fb1e8ae28400', 2, 'tijy_iWtXgkj', 'house');
INSERT INTO public.attempts VALUES ('PdjWIAGQj1_TDhg1nAHLlt5XRIik0dql_xh2jf5_8Vs', 1, 1799251973890);
INSERT INTO public.health VALUES (1, 1799251073877);
INSERT INTO public.known_devices VALUES ('lTTHsn6-EFq8KN1tJyUZWLLM9NnqehgXwFwjYK3zsPg', '72c69fa0-0d11-443c-9105-fb1e8ae28400', 1799251074098);
INSERT INTO public.projects VALUES ('house', '72c69fa0-0d11-443c-9105-fb1e8ae28400', 2, '0i76aF9gI19M', 11);
INSERT INTO public.records VALUES ('house', 'project', 'house', 1, NULL, '{"id":"house","name":"House","timeZone":"Europe/Berlin","workDays":[1,2,3,4,5],"workStart":"09:00","workEnd":"17:00","createdAt":"2026-01-01T00:00:00.000Z","deleted":false,"erased":false,"updatedAt":1767225600000,"stamps":{"created":[1767225600000,"66cb31f1-87b9-4015-afb5-3765ff0a457f"]}}', 1);
INSERT INTO public.records VALUES ('house', 'phases', 'build', 1, NULL, '{"id":"build","name":"Build","order":0,"deleted":false,"updatedAt":1798761600015,"stamps":{"created":[1798761600015,"1ec998e4-3eec-4a02-8865-0b95845870b4"]}}', 0);
INSERT INTO public.records VALUES ('house', 'resources', 'ben', 1, NULL, '{"id":"ben","name":"Ben","colour":"#6e56cf","deleted":false,"updatedAt":1798761600016,"stamps":{"created":[1798761600016,"6ab0576d-7bf7-4fc3-ab68-52ee6e31a1ce"]}}', 0);
INSERT INTO public.records VALUES ('house', 'specialDays', 'fair', 1, NULL, '{"id":"fair","name":"Fair","from":20879,"to":20879,"working":false,"deleted":false,"updatedAt":1798761600017,"stamps":{"created":[1798761600017,"7c7556a4-dac1-481d-bb3a-7ad12a803cb2"]}}', 1);
INSERT INTO public.records VALUES ('house', 'tasks', 'walls', 1, NULL, '{"id":"walls","name":"Walls","notes":"","start":30064860,"parentId":null,"follows":null,"gapValue":null,"gapUnit":"day","gapMode":"working","atClose":false,"actualStart":null,"lastStart":null,"durationValue":2,"durationUnit":"day","milestone":false,"durationMode":"working","status":"notStarted","percent":0,"colour":null,"flagged":false,"phaseId":"build","resourceIds":["ben"],"order":0,"deleted":false,"erased":false,"updatedAt":1767225600000,"stamps":{"created":[1767225600000,"cfab4247-f740-43dc-bed4-edff20eb2da3"]}}', 1);
INSERT INTO public.records VALUES ('house', 'tasks', 'roof', 1, NULL, '{"id":"roof","name":"Roof","notes":"","start":30064860,"parentId":null,"follows":null,"gapValue":null,"gapUnit":"day","gapMode":"working","atClose":false,"actualStart":null,"lastStart":null,"durationValue":1,"durationUnit":"day","milestone":false,"durationMode":"working","status":"inProgress","percent":0,"colour":null,"flagged":false,"phaseId":null,"resourceIds":[],"order":0,"deleted":false,"erased":false,"updatedAt":1798761600024,"stamps":{"created":[1767225600000,"1e685b60-8a73-49b9-b950-fbc4704942ff"],"status":[1798761600024,"289e7b73-a76c-4f11-a2bb-45926b684210"]}}', 1);
INSERT INTO public.records VALUES ('house', 'todos', 'a', 1, 'roof', '{"id":"a","taskId":"roof","text":"Tiles","done":true,"order":0,"deleted":false,"updatedAt":1798761600023,"stamps":{"created":[1798761600023,"79af191a-04d4-4ddf-af77-21d816763f10"]}}', 0);
INSERT INTO public.records VALUES ('house', 'todos', 'b', 1, 'roof', '{"id":"b","taskId":"roof","text":"Gutter","done":false,"order":0,"deleted":false,"updatedAt":1798761600024,"stamps":{"created":[1798761600024,"289e7b73-a76c-4f11-a2bb-45926b684210"]}}', 0);
INSERT INTO public.records VALUES ('house', 'links', 'wait', 1, NULL, '{"id":"wait","fromId":"walls","toId":"roof","kind":"FS","lagValue":1,"lagUnit":"day","lagMode":"working","deleted":false,"updatedAt":1798761600022,"stamps":{"created":[1798761600022,"e85b0827-29ee-4967-b572-cfda2227b8b5"]}}', 1);
INSERT INTO public.records VALUES ('house', 'tasks', 'door', 2, NULL, '{"id":"door","name":"Door","notes":"Oak","start":30064860,"parentId":null,"follows":null,"gapValue":null,"gapUnit":"day","gapMode":"working","atClose":false,"actualStart":null,"lastStart":30064860,"durationValue":1,"durationUnit":"day","milestone":false,"durationMode":"working","status":"notStarted","percent":0,"colour":null,"flagged":false,"phaseId":null,"resourceIds":[],"order":0,"deleted":true,"erased":false,"updatedAt":1798761600025,"stamps":{"created":[1767225600000,"ca908602-4bd6-452e-9bc1-9f16dcbafac4"],"deleted":[1798761600025,"f671504d-0d8f-4180-9afa-e6feadfd97e5"],"lastStart":[1767225600001,"95e9e273-6d24-4ff1-9581-85440133c67a"]}}', 2);
INSERT INTO public.records VALUES ('house', 'tasks', 'paint', 2, NULL, '{"id":"paint","name":"Paint","notes":"White","start":30074940,"parentId":"roof","follows":"end","gapValue":0,"gapUnit":"day","gapMode":"working","atClose":true,"actualStart":null,"lastStart":null,"durationValue":1,"durationUnit":"day","milestone":false,"durationMode":"working","status":"notStarted","percent":0,"colour":null,"flagged":false,"phaseId":null,"resourceIds":[],"order":0,"deleted":false,"erased":false,"updatedAt":1799251074177,"stamps":{"created":[1767225600000,"39758116-c49b-49f2-941b-bd39a3f0d10a"],"notes":[1799251074177,"95e9e273-6d24-4ff1-9581-85440133c67a"]}}', 1);
INSERT INTO public.retimed_changes VALUES ('house', 'tasks/paint', 4102444800000, '"95e9e273-6d24-4ff1-9581-85440133c67a"', 1799251074177);
INSERT INTO public.schema_lock VALUES ('migration_lock', 0);
INSERT INTO public.schema_versions VALUES ('0001', '2027-01-06T15:57:53.601Z');
INSERT INTO public.schema_versions VALUES ('0002', '2027-01-06T15:57:53.621Z');
INSERT INTO public.users VALUES ('72c69fa0-0d11-443c-9105-fb1e8ae28400', 'ana@example.com', 'scrypt$16384$8$5$H+RgUvL2ysdUmaFB/ti6aw==$9axjXzY84TqhQi2b+SXrv31fOh/SF9nn0g+08FeM5Wk=', NULL, 'Ana', 'de');
INSERT INTO public.writes VALUES ('house', 1, '_bKO5nYP5sbF', NULL);
INSERT INTO public.writes VALUES ('house', 2, '0i76aF9gI19M', NULL);
ALTER TABLE ONLY public.account_writes
    ADD CONSTRAINT account_writes_key PRIMARY KEY (owner_id, version);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.deleted_users
    ADD CONSTRAINT deleted_users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.health
    ADD CONSTRAINT health_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.known_devices
    ADD CONSTRAINT known_devices_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_key PRIMARY KEY (id, project_id, kind);
ALTER TABLE ONLY public.retimed_changes
    ADD CONSTRAINT retimed_changes_key PRIMARY KEY (project_id, path, dated_at, change_id);
ALTER TABLE ONLY public.schema_lock
    ADD CONSTRAINT schema_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.schema_versions
    ADD CONSTRAINT schema_versions_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_identity_key UNIQUE (identity);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.writes
    ADD CONSTRAINT writes_key PRIMARY KEY (project_id, version);
CREATE INDEX attempts_expires_at ON public.attempts USING btree (expires_at);
CREATE INDEX known_devices_user_id ON public.known_devices USING btree (user_id);
CREATE INDEX projects_owner_id ON public.projects USING btree (owner_id);
CREATE INDEX records_project_id_version ON public.records USING btree (project_id, version);
CREATE INDEX records_task_id_project_id ON public.records USING btree (task_id, project_id);
CREATE INDEX sessions_user_id ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.account_writes
    ADD CONSTRAINT account_writes_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.known_devices
    ADD CONSTRAINT known_devices_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_project_id_fkey FOREIGN KEY (project_id) REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.retimed_changes
    ADD CONSTRAINT retimed_changes_project_id_fkey FOREIGN KEY (project_id) REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.writes
    ADD CONSTRAINT writes_project_id_fkey FOREIGN KEY (project_id) REFERENCES public.projects(id) ON DELETE CASCADE;
