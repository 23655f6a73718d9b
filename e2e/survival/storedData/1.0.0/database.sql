CREATE SCHEMA drizzle;
CREATE TYPE public.deal_category AS ENUM (
    'food',
    'coffee',
    'dessert',
    'drinks',
    'alcohol',
    'grocery',
    'other'
);
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.daily_uses (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.deals (
    id integer NOT NULL,
    restaurant_id integer NOT NULL,
    poster_id uuid NOT NULL,
    title text NOT NULL,
    description text,
    category public.deal_category NOT NULL,
    photo_key text NOT NULL,
    official boolean NOT NULL,
    hours json,
    expires_at timestamp(3) with time zone,
    ended_by_poster boolean DEFAULT false NOT NULL,
    removed_by text,
    removed_at timestamp(3) with time zone,
    held boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    edited_at timestamp(3) with time zone
);
ALTER TABLE public.deals ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.deals_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.discards (
    name text NOT NULL,
    kind text NOT NULL,
    due_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.favorites (
    user_id uuid NOT NULL,
    deal_id integer NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.first_answers (
    user_id uuid NOT NULL,
    key text NOT NULL,
    answer json NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.hides (
    user_id uuid,
    device_id uuid,
    deal_id integer NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT hides_have_one_owner CHECK ((num_nonnulls(user_id, device_id) = 1))
);
CREATE TABLE public.listings (
    deal_id integer NOT NULL,
    restaurant_id integer NOT NULL,
    poster_id uuid NOT NULL,
    category public.deal_category NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    cell integer NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone,
    time_zone text NOT NULL,
    on_minutes int4multirange,
    words tsvector NOT NULL
);
CREATE TABLE public.point_events (
    id integer NOT NULL,
    user_id uuid NOT NULL,
    amount integer NOT NULL,
    reason text NOT NULL,
    deal_id integer NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.point_events ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.point_events_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.reports (
    id integer NOT NULL,
    deal_id integer NOT NULL,
    reporter_id uuid,
    reason text NOT NULL,
    note text,
    state text DEFAULT 'open'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    resolved_at timestamp(3) with time zone
);
ALTER TABLE public.reports ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reports_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.restaurants (
    id integer NOT NULL,
    name text NOT NULL,
    name_key text NOT NULL,
    words tsvector NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    address text NOT NULL,
    time_zone text NOT NULL,
    menu_url text,
    owner_id uuid,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.restaurants ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.restaurants_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sign_in_links (
    token_hash text NOT NULL,
    email text NOT NULL,
    sign_up json NOT NULL,
    spent boolean DEFAULT false NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.tallies (
    deal_id integer NOT NULL,
    gone_count smallint DEFAULT 0 NOT NULL,
    last_confirmed_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.uploads (
    photo_key text NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    role text NOT NULL,
    display_name text NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    votes_cast integer DEFAULT 0 NOT NULL,
    suspended_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT users_points_not_negative CHECK ((points >= 0))
);
CREATE TABLE public.votes (
    deal_id integer NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    counted boolean NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'b0841ad082adc922178106c46d5d2b8317aae0fa7943eac88abee92045dcfd53', 1799235302739);
INSERT INTO public.blocks VALUES ('9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', '31949d71-22fb-4215-b3b3-d5a35f7897ad', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('31949d71-22fb-4215-b3b3-d5a35f7897ad', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('31949d71-22fb-4215-b3b3-d5a35f7897ad', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('3c1a6bb4-9fd4-4f79-a25a-3fae43ae79c1', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('3c1a6bb4-9fd4-4f79-a25a-3fae43ae79c1', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('dc15779f-88ef-409d-8c8c-9788812000d4', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('dc15779f-88ef-409d-8c8c-9788812000d4', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('dd949e4c-3f71-4b67-b48f-e8768fcf41ac', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('dc15779f-88ef-409d-8c8c-9788812000d4', 'reports', '2030-01-07 14:00:00+00');
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (1, 2, '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'Two tacos for $3', 'It''s 2 for 1 🌮
Show your ID', 'food', '10a9e2ce57238f5a649443ba', false, '{"days":[1,5],"from":"12:00","to":"02:00"}', NULL, false, NULL, NULL, false, '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (2, 2, '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'Two tacos for $3', NULL, 'food', '8863c8014b3224053317d911', false, NULL, '2030-01-07 13:00:00+00', false, NULL, NULL, false, '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (4, 2, '31949d71-22fb-4215-b3b3-d5a35f7897ad', 'Two tacos for $3', NULL, 'other', '76a366c4a8d056d50b252730', false, NULL, NULL, false, NULL, NULL, false, '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (5, 1, '3c1a6bb4-9fd4-4f79-a25a-3fae43ae79c1', 'Two tacos for $3', NULL, 'dessert', '75b911e0f5e3add76e426567', true, NULL, NULL, false, NULL, NULL, false, '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (3, 2, '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'Two tacos for $3', NULL, 'coffee', '203462df3034db831b723162', false, NULL, NULL, false, 'votes', '2030-01-07 14:00:00+00', false, '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.favorites VALUES ('9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.first_answers VALUES ('9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', '64b83bf7ad1b3315097d549396fcb39c8f3e9e7077334b8df834f85f2f9e3304', '{"goneCount":1,"status":"active","lastConfirmedAt":"2030-01-07T14:00:00.000Z","pointsAwarded":10,"points":10,"earnsAt":"2030-01-08T02:00:00.000Z"}', '2030-01-07 14:00:00+00');
INSERT INTO public.hides VALUES ('9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', NULL, 2, '2030-01-07 14:00:00+00');
INSERT INTO public.hides VALUES (NULL, 'b6cb3426-d9f2-4741-8e7f-35d8ac39babe', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.listings VALUES (1, 2, '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'food', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', '{[2160,3000),[7920,8760)}', '''$'' ''1'' ''2'' ''3'' ''for'' ''id'' ''its'' ''show'' ''spot'' ''taco'' ''tacos'' ''two'' ''your'' ''🌮''');
INSERT INTO public.listings VALUES (2, 2, '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'food', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', '2030-01-07 13:00:00+00', 'America/Detroit', NULL, '''$'' ''3'' ''for'' ''spot'' ''taco'' ''tacos'' ''two''');
INSERT INTO public.listings VALUES (4, 2, '31949d71-22fb-4215-b3b3-d5a35f7897ad', 'other', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', NULL, '''$'' ''3'' ''for'' ''spot'' ''taco'' ''tacos'' ''two''');
INSERT INTO public.listings VALUES (5, 1, '3c1a6bb4-9fd4-4f79-a25a-3fae43ae79c1', 'dessert', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', NULL, '''$'' ''&'' ''3'' ''cafe'' ''co'' ''for'' ''tacos'' ''two'' ''麺''');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (1, '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 25, 'post', 1, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (2, '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 25, 'post', 2, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (3, '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 25, 'post', 3, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (4, '31949d71-22fb-4215-b3b3-d5a35f7897ad', 25, 'post', 4, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (5, '3c1a6bb4-9fd4-4f79-a25a-3fae43ae79c1', 25, 'post', 5, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (6, 'dc15779f-88ef-409d-8c8c-9788812000d4', 10, 'vote', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (7, '9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', 10, 'vote', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (8, '9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (9, 'dc15779f-88ef-409d-8c8c-9788812000d4', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (10, 'dd949e4c-3f71-4b67-b48f-e8768fcf41ac', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.reports OVERRIDING SYSTEM VALUE VALUES (1, 4, 'dc15779f-88ef-409d-8c8c-9788812000d4', 'fake', 'Not a deal', 'open', '2030-01-07 14:00:00+00', NULL);
INSERT INTO public.restaurants OVERRIDING SYSTEM VALUE VALUES (1, 'Café 麺 & Co', 'cafe麺andco', '''&'' ''cafe'' ''co'' ''麺''', 42.278, -83.738, 'Ann Arbor, MI', 'America/Detroit', 'https://menu.example/', '3c1a6bb4-9fd4-4f79-a25a-3fae43ae79c1', '2030-01-07 12:00:00+00');
INSERT INTO public.restaurants OVERRIDING SYSTEM VALUE VALUES (2, 'Taco Spot', 'tacospot', '''spot'' ''taco''', 42.278, -83.738, 'Ann Arbor, MI', 'America/Detroit', NULL, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('202f647f4b05c6eefdb351f3e2d030bf643014db335a5fc273cb9e1c3536b02b', '90a043c6-8dbe-4836-a52f-c2d5f0693ef1', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('8ad8b9b267ff316f6808e92c91a917a1c3acb632cb72d2e1dc819515a89e4da7', 'dd949e4c-3f71-4b67-b48f-e8768fcf41ac', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('6d309ee95a912147bbf65b7e029dfeb1523639a89f840c06f09b32ac348f0af6', 'dc15779f-88ef-409d-8c8c-9788812000d4', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('bd4dee6f028f0c7d74c14350d6ac1d26e7e970e8d6cd5ea6f2d74cd5563e0c74', '31949d71-22fb-4215-b3b3-d5a35f7897ad', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('ed02085e3971d6d6fb2855054fc796d6e0531dd4b2fc8f49eff69f0879b2925d', '9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('36f61db03246034fe81890e570cf4d030367fa7c138eea39accb5a31d1e08f4d', '3c1a6bb4-9fd4-4f79-a25a-3fae43ae79c1', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('4e70741164aa803726b34728a91430f8914b5cd6f9be958de72b0fc7d1fa3aee', '97b2290d-082f-482c-8b39-8530d2de36fa', '2030-04-07 12:00:00+00');
INSERT INTO public.sign_in_links VALUES ('77bd10e79572eb3af5b1084be846eeba6be4bd131277dcd9adb0d39e1fa24a32', 'new@school.example', '{}', false, '2030-01-07 14:15:00+00');
INSERT INTO public.tallies VALUES (2, 0, '2030-01-07 12:00:00+00');
INSERT INTO public.tallies VALUES (4, 0, '2030-01-07 12:00:00+00');
INSERT INTO public.tallies VALUES (5, 0, '2030-01-07 12:00:00+00');
INSERT INTO public.tallies VALUES (1, 1, '2030-01-07 14:00:00+00');
INSERT INTO public.tallies VALUES (3, 3, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('97b2290d-082f-482c-8b39-8530d2de36fa', 'moderator@school.example', 'student', 'Savvy Mango 75', 0, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('90a043c6-8dbe-4836-a52f-c2d5f0693ef1', 'poster@school.example', 'student', 'Thrifty Pretzel 82', 75, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('3c1a6bb4-9fd4-4f79-a25a-3fae43ae79c1', 'owner@school.example', 'restaurant', 'Sunny Pretzel 34', 25, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', 'voter@school.example', 'student', 'Crispy Taco 33', 20, 2, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('dc15779f-88ef-409d-8c8c-9788812000d4', 'second@school.example', 'student', 'Cosy Bagel 83', 20, 2, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('dd949e4c-3f71-4b67-b48f-e8768fcf41ac', 'third@school.example', 'student', 'Sunny Noodle 72', 10, 1, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('31949d71-22fb-4215-b3b3-d5a35f7897ad', 'spammer@school.example', 'student', 'Thrifty Samosa 20', 25, 0, '2030-01-07 14:00:00+00', '2030-01-07 12:00:00+00');
INSERT INTO public.votes VALUES (1, 'dc15779f-88ef-409d-8c8c-9788812000d4', 'still', false, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (1, '9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, '9c6c3cd3-a7d0-49b5-bfb6-6498f19ecc3e', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, 'dc15779f-88ef-409d-8c8c-9788812000d4', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, 'dd949e4c-3f71-4b67-b48f-e8768fcf41ac', 'gone', true, '2030-01-07 14:00:00+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.deals_id_seq', 5, true);
SELECT pg_catalog.setval('public.point_events_id_seq', 10, true);
SELECT pg_catalog.setval('public.reports_id_seq', 1, true);
SELECT pg_catalog.setval('public.restaurants_id_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_blocked_id_pk PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.deals
    ADD CONSTRAINT deals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.discards
    ADD CONSTRAINT discards_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_user_id_deal_id_pk PRIMARY KEY (user_id, deal_id);
ALTER TABLE ONLY public.first_answers
    ADD CONSTRAINT first_answers_user_id_key_pk PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_pkey PRIMARY KEY (deal_id);
ALTER TABLE ONLY public.point_events
    ADD CONSTRAINT point_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.restaurants
    ADD CONSTRAINT restaurants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_links
    ADD CONSTRAINT sign_in_links_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.tallies
    ADD CONSTRAINT tallies_pkey PRIMARY KEY (deal_id);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_pkey PRIMARY KEY (photo_key);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_deal_id_user_id_pk PRIMARY KEY (deal_id, user_id);
CREATE INDEX blocks_blocked_id_index ON public.blocks USING btree (blocked_id);
CREATE INDEX daily_uses_user_id_kind_created_at_index ON public.daily_uses USING btree (user_id, kind, created_at);
CREATE UNIQUE INDEX deals_photo_key_index ON public.deals USING btree (photo_key);
CREATE INDEX deals_poster_id_created_at_id_index ON public.deals USING btree (poster_id, created_at, id);
CREATE INDEX deals_removed_at_id_index ON public.deals USING btree (removed_at, id) WHERE (removed_at IS NOT NULL);
CREATE INDEX favorites_deal_id_index ON public.favorites USING btree (deal_id);
CREATE INDEX hides_deal_id_index ON public.hides USING btree (deal_id);
CREATE UNIQUE INDEX hides_device_id_deal_id_index ON public.hides USING btree (device_id, deal_id);
CREATE UNIQUE INDEX hides_user_id_deal_id_index ON public.hides USING btree (user_id, deal_id);
CREATE INDEX listings_by_age ON public.listings USING btree (created_at, deal_id);
CREATE INDEX listings_by_cell ON public.listings USING btree (cell, created_at, deal_id, restaurant_id, lat, lng, category, expires_at, poster_id);
CREATE INDEX listings_by_restaurant ON public.listings USING btree (restaurant_id, created_at, deal_id, category, expires_at, poster_id);
CREATE INDEX listings_words_index ON public.listings USING gin (words);
CREATE INDEX point_events_user_id_created_at_id_index ON public.point_events USING btree (user_id, created_at, id);
CREATE INDEX reports_created_at_id_index ON public.reports USING btree (created_at, id) WHERE (state = 'open'::text);
CREATE INDEX reports_deal_id_index ON public.reports USING btree (deal_id);
CREATE UNIQUE INDEX reports_deal_id_reporter_id_index ON public.reports USING btree (deal_id, reporter_id) WHERE (state = 'open'::text);
CREATE INDEX reports_reporter_id_index ON public.reports USING btree (reporter_id);
CREATE INDEX restaurants_by_name_length ON public.restaurants USING btree (length(name), id);
CREATE INDEX restaurants_by_position ON public.restaurants USING gist (point(lng, lat));
CREATE UNIQUE INDEX restaurants_owner_id_index ON public.restaurants USING btree (owner_id) WHERE (owner_id IS NOT NULL);
CREATE INDEX restaurants_words_index ON public.restaurants USING gin (words);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_links_email_index ON public.sign_in_links USING btree (email);
CREATE INDEX uploads_user_id_index ON public.uploads USING btree (user_id);
CREATE INDEX users_suspended_at_id_index ON public.users USING btree (suspended_at, id) WHERE (suspended_at IS NOT NULL);
CREATE INDEX votes_user_id_index ON public.votes USING btree (user_id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_users_id_fk FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_users_id_fk FOREIGN KEY (blocker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.daily_uses
    ADD CONSTRAINT daily_uses_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deals
    ADD CONSTRAINT deals_poster_id_users_id_fk FOREIGN KEY (poster_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deals
    ADD CONSTRAINT deals_restaurant_id_restaurants_id_fk FOREIGN KEY (restaurant_id) REFERENCES public.restaurants(id);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_deal_id_deals_id_fk FOREIGN KEY (deal_id) REFERENCES public.deals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.first_answers
    ADD CONSTRAINT first_answers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.hides
    ADD CONSTRAINT hides_deal_id_deals_id_fk FOREIGN KEY (deal_id) REFERENCES public.deals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.hides
    ADD CONSTRAINT hides_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.listings
    ADD CONSTRAINT listings_deal_id_deals_id_fk FOREIGN KEY (deal_id) REFERENCES public.deals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.point_events
    ADD CONSTRAINT point_events_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_deal_id_deals_id_fk FOREIGN KEY (deal_id) REFERENCES public.deals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_users_id_fk FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.restaurants
    ADD CONSTRAINT restaurants_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tallies
    ADD CONSTRAINT tallies_deal_id_deals_id_fk FOREIGN KEY (deal_id) REFERENCES public.deals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_deal_id_deals_id_fk FOREIGN KEY (deal_id) REFERENCES public.deals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
