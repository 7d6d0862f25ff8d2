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
INSERT INTO public.attempts VALUES ('PdjWIAGQj1_TDhg1nAHLlt5XRIik0dql_xh2jf5_8Vs', 1, 1799221980077);
INSERT INTO public.projects VALUES ('house', '2a8b89aa-8830-4b68-a970-31c195ee0036', 2, '2zt7fNGo5CkS', 8);
INSERT INTO public.records VALUES ('house', 'project', 'house', 1, NULL, NULL, '{"id":"house","name":"House","timeZone":"Europe/Berlin","workDays":[1,2,3,4,5],"workStart":"09:00","workEnd":"17:00","createdAt":"2026-01-01T00:00:00.000Z","deleted":false,"updatedAt":1767225600000,"stamps":{"created":[1767225600000,"3b47ae87-3708-4968-8bc1-74bdde802b5c"]}}');
INSERT INTO public.records VALUES ('house', 'phases', 'build', 1, NULL, NULL, '{"id":"build","name":"Build","order":0,"deleted":false,"updatedAt":1798761600012,"stamps":{"created":[1798761600012,"2bd98a9e-5833-470d-9aa4-f4831c294a08"]}}');
INSERT INTO public.records VALUES ('house', 'resources', 'ben', 1, NULL, NULL, '{"id":"ben","name":"Ben","colour":"#6e56cf","deleted":false,"updatedAt":1798761600013,"stamps":{"created":[1798761600013,"7fc941b6-670f-4db4-96bc-0d252f0b5d43"]}}');
INSERT INTO public.records VALUES ('house', 'tasks', 'roof', 1, NULL, NULL, '{"id":"roof","name":"Roof","start":30101220,"durationValue":4,"durationUnit":"hour","phaseId":"build","resourceIds":["ben"],"notes":"","durationMode":"working","milestone":false,"status":"notStarted","percent":0,"colour":null,"flagged":false,"parentId":null,"order":0,"deleted":false,"updatedAt":1767225600000,"stamps":{"created":[1767225600000,"dfd9b52b-35be-4120-811a-f64fbb2ecef9"]}}');
INSERT INTO public.records VALUES ('house', 'todos', 'a', 1, NULL, 'roof', '{"id":"a","taskId":"roof","text":"Tiles","done":true,"order":0,"deleted":false,"updatedAt":1798761600017,"stamps":{"created":[1798761600017,"2c728e2c-4328-48a9-a394-5b1614b9da3d"]}}');
INSERT INTO public.records VALUES ('house', 'todos', 'b', 1, NULL, 'roof', '{"id":"b","taskId":"roof","text":"Gutter","done":false,"order":0,"deleted":false,"updatedAt":1798761600018,"stamps":{"created":[1798761600018,"cce27e00-135d-4b55-8c9c-046875261ca2"]}}');
INSERT INTO public.records VALUES ('house', 'tasks', 'door', 2, NULL, NULL, '{"id":"door","name":"door","start":30064860,"notes":"","durationValue":1,"durationUnit":"day","durationMode":"working","milestone":false,"status":"notStarted","percent":0,"colour":null,"flagged":false,"phaseId":null,"resourceIds":[],"parentId":null,"order":0,"deleted":true,"updatedAt":1798761600019,"stamps":{"created":[1767225600000,"535da1ae-0380-434e-85d3-48d23ec43ba7"],"deleted":[1798761600019,"04005598-d92e-472c-8985-398508f3bd48"]}}');
INSERT INTO public.records VALUES ('house', 'tasks', 'walls', 2, 'roof', NULL, '{"id":"walls","name":"Walls","start":30064860,"parentId":"roof","order":1,"notes":"","durationValue":1,"durationUnit":"day","durationMode":"working","milestone":false,"status":"inProgress","percent":30,"colour":null,"flagged":false,"phaseId":null,"resourceIds":[],"deleted":false,"updatedAt":1798761600020,"stamps":{"created":[1767225600000,"1616e549-10dd-4fae-a6a1-6604f573db2e"],"progress":[1798761600020,"d5349adc-2e9a-4f23-9034-7b87e0ce25d5"]}}');
INSERT INTO public.schema_lock VALUES ('migration_lock', 0);
INSERT INTO public.schema_versions VALUES ('0001', '2027-01-06T07:37:59.864Z');
INSERT INTO public.users VALUES ('2a8b89aa-8830-4b68-a970-31c195ee0036', 'ana@example.com', 'scrypt$16384$8$5$W/VU2Ib/+eEk3K2tUGdKGA==$k/z2AiSIfRhEU/ZLQT1vZwT69H1f3pB7q50PH73SRpM=', NULL, 'Ana', 'de');
INSERT INTO public.writes VALUES ('house', 1, 'ObXWxjE6vIUc');
INSERT INTO public.writes VALUES ('house', 2, '2zt7fNGo5CkS');
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_key PRIMARY KEY (id, project_id, kind);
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
CREATE INDEX records_project_id_version ON public.records USING btree (project_id, version);
CREATE INDEX records_task_id_project_id ON public.records USING btree (task_id, project_id);
CREATE INDEX sessions_user_id ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_project_id_fkey FOREIGN KEY (project_id) REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.writes
    ADD CONSTRAINT writes_project_id_fkey FOREIGN KEY (project_id) REFERENCES public.projects(id) ON DELETE CASCADE;
