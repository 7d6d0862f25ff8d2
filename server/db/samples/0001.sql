SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    expires_at bigint NOT NULL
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
    parent_id text,
    task_id text,
    body text NOT NULL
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
    mark text NOT NULL
);
INSERT INTO public.attempts VALUES ('PdjWIAGQj1_TDhg1nAHLlt5XRIik0dql_xh2jf5_8Vs', 1, 1799219046924);
INSERT INTO public.projects VALUES ('house', 'dbb39f12-bc0a-48eb-ad89-ab6155d08224', 2, 'mEA6xrteCsmR', 8);
INSERT INTO public.records VALUES ('house', 'project', 'house', 1, NULL, NULL, '{"id":"house","name":"House","timeZone":"Europe/Berlin","workDays":[1,2,3,4,5],"workStart":"09:00","workEnd":"17:00","createdAt":"2026-01-01T00:00:00.000Z","deleted":false,"updatedAt":1767225600000,"stamps":{"created":[1767225600000,"a60ad275-b467-432e-a963-5f5f2da06b7d"]}}');
INSERT INTO public.records VALUES ('house', 'phases', 'build', 1, NULL, NULL, '{"id":"build","name":"Build","order":0,"deleted":false,"updatedAt":1798761600012,"stamps":{"created":[1798761600012,"79576c3d-1b39-46aa-a827-a4fd8c61d0d8"]}}');
INSERT INTO public.records VALUES ('house', 'resources', 'ben', 1, NULL, NULL, '{"id":"ben","name":"Ben","colour":"#6e56cf","deleted":false,"updatedAt":1798761600013,"stamps":{"created":[1798761600013,"cde0f41f-8152-4cec-af81-4fdfd81e84a0"]}}');
INSERT INTO public.records VALUES ('house', 'tasks', 'roof', 1, NULL, NULL, '{"id":"roof","name":"Roof","start":30101220,"durationValue":4,"durationUnit":"hour","phaseId":"build","resourceIds":["ben"],"notes":"","durationMode":"working","milestone":false,"status":"notStarted","percent":0,"colour":null,"flagged":false,"parentId":null,"order":0,"deleted":false,"updatedAt":1767225600000,"stamps":{"created":[1767225600000,"eeee50f0-8349-4f92-afd9-30ad8b2b1149"]}}');
INSERT INTO public.records VALUES ('house', 'todos', 'a', 1, NULL, 'roof', '{"id":"a","taskId":"roof","text":"Tiles","done":true,"order":0,"deleted":false,"updatedAt":1798761600017,"stamps":{"created":[1798761600017,"b8ff949b-839e-42e7-aa55-c401099c1156"]}}');
INSERT INTO public.records VALUES ('house', 'todos', 'b', 1, NULL, 'roof', '{"id":"b","taskId":"roof","text":"Gutter","done":false,"order":0,"deleted":false,"updatedAt":1798761600018,"stamps":{"created":[1798761600018,"1df7dfba-7c08-4750-95f6-649dc892f2bc"]}}');
INSERT INTO public.records VALUES ('house', 'tasks', 'door', 2, NULL, NULL, '{"id":"door","name":"door","start":30064860,"notes":"","durationValue":1,"durationUnit":"day","durationMode":"working","milestone":false,"status":"notStarted","percent":0,"colour":null,"flagged":false,"phaseId":null,"resourceIds":[],"parentId":null,"order":0,"deleted":true,"updatedAt":1798761600019,"stamps":{"created":[1767225600000,"6c42d4ee-65e7-411a-aaf8-40ef21634c43"],"deleted":[1798761600019,"48647836-3f3a-4df5-bba2-01773d2fcd43"]}}');
INSERT INTO public.records VALUES ('house', 'tasks', 'walls', 2, 'roof', NULL, '{"id":"walls","name":"Walls","start":30064860,"parentId":"roof","order":1,"notes":"","durationValue":1,"durationUnit":"day","durationMode":"working","milestone":false,"status":"inProgress","percent":30,"colour":null,"flagged":false,"phaseId":null,"resourceIds":[],"deleted":false,"updatedAt":1798761600020,"stamps":{"created":[1767225600000,"cef55ff6-b2a3-45ed-a5fa-6f60fe68401d"],"progress":[1798761600020,"b8ce898a-d936-42d7-a7a1-bc59c8e87052"]}}');
INSERT INTO public.schema_lock VALUES ('migration_lock', 0);
INSERT INTO public.schema_versions VALUES ('0001', '2027-01-06T06:49:06.701Z');
INSERT INTO public.users VALUES ('dbb39f12-bc0a-48eb-ad89-ab6155d08224', 'ana@example.com', 'scrypt$16384$8$5$wDGoVkTiy3FttypKUOqTQA==$pqrNAFOQsBZgynAhmwn7LGgp4iN0XGAJp7I8oqOfdFU=', NULL, 'Ana', 'de');
INSERT INTO public.writes VALUES ('house', 1, '3egkfaGE5nID');
INSERT INTO public.writes VALUES ('house', 2, 'mEA6xrteCsmR');
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_key PRIMARY KEY (project_id, kind, id);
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
CREATE INDEX projects_owner_id ON public.projects USING btree (owner_id);
CREATE INDEX records_project_id_task_id ON public.records USING btree (project_id, task_id);
CREATE INDEX records_project_id_version ON public.records USING btree (project_id, version);
CREATE INDEX sessions_user_id ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_project_id_fkey FOREIGN KEY (project_id) REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.writes
    ADD CONSTRAINT writes_project_id_fkey FOREIGN KEY (project_id) REFERENCES public.projects(id) ON DELETE CASCADE;
