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
    gone_count smallint DEFAULT 0 NOT NULL,
    last_confirmed_at timestamp(3) with time zone NOT NULL,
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
    suggested boolean DEFAULT true NOT NULL,
    owner_address text,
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
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '0771bbea2cae6fe63367aad3c925eea4ccc28e25741507be2826e3e65200913f', 1799290855111);
INSERT INTO public.blocks VALUES ('cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', '61f3edc7-b379-4681-9b0f-e1fca463861d', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('6bc72b46-25ba-4918-a559-26ac3ad89c29', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('6bc72b46-25ba-4918-a559-26ac3ad89c29', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('6bc72b46-25ba-4918-a559-26ac3ad89c29', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('6bc72b46-25ba-4918-a559-26ac3ad89c29', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('6bc72b46-25ba-4918-a559-26ac3ad89c29', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('6bc72b46-25ba-4918-a559-26ac3ad89c29', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('61f3edc7-b379-4681-9b0f-e1fca463861d', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('61f3edc7-b379-4681-9b0f-e1fca463861d', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('78d14b27-48e9-4660-a7ff-fa3373c9d173', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('78d14b27-48e9-4660-a7ff-fa3373c9d173', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('c864e3bb-016f-4a2f-9497-0db3917225d9', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('c864e3bb-016f-4a2f-9497-0db3917225d9', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('c6bf2f40-e167-4a5c-9f49-e81cc9913076', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('c864e3bb-016f-4a2f-9497-0db3917225d9', 'reports', '2030-01-07 14:00:00+00');
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (2, 2, '6bc72b46-25ba-4918-a559-26ac3ad89c29', 'Two tacos for $3', NULL, 'food', 'f42fe404db980649785e19b0', false, NULL, '2030-01-07 13:00:00+00', false, NULL, NULL, false, 0, '2030-01-07 12:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (4, 2, '61f3edc7-b379-4681-9b0f-e1fca463861d', 'Two tacos for $3', NULL, 'other', '95c3e610c6256422c795abab', false, NULL, NULL, false, NULL, NULL, false, 0, '2030-01-07 12:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (5, 1, '78d14b27-48e9-4660-a7ff-fa3373c9d173', 'Two tacos for $3', NULL, 'dessert', '4fbef5f018d49cde7ecec2d9', true, NULL, NULL, false, NULL, NULL, false, 0, '2030-01-07 12:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (1, 2, '6bc72b46-25ba-4918-a559-26ac3ad89c29', 'Two tacos for $3', 'It''s 2 for 1 🌮
Show your ID', 'food', '8b2f4bc8bfb8697523fed153', false, '{"days":[1,5],"from":"12:00","to":"02:00"}', NULL, false, NULL, NULL, false, 1, '2030-01-07 14:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (3, 2, '6bc72b46-25ba-4918-a559-26ac3ad89c29', 'Two tacos for $3', NULL, 'coffee', 'fb36964b42a62c05e24ee466', false, NULL, NULL, false, 'votes', '2030-01-07 14:00:00+00', false, 3, '2030-01-07 12:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.favorites VALUES ('cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.first_answers VALUES ('cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', '64b83bf7ad1b3315097d549396fcb39c8f3e9e7077334b8df834f85f2f9e3304', '{"goneCount":1,"status":"active","lastConfirmedAt":"2030-01-07T14:00:00.000Z","pointsAwarded":10,"points":10,"earnsAt":"2030-01-08T02:00:00.000Z"}', '2030-01-07 14:00:00+00');
INSERT INTO public.hides VALUES ('cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', NULL, 2, '2030-01-07 14:00:00+00');
INSERT INTO public.hides VALUES (NULL, '88401be5-a806-4cdc-bc4b-37c41c893e4d', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.listings VALUES (1, 2, '6bc72b46-25ba-4918-a559-26ac3ad89c29', 'food', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', '{[2160,3000),[7920,8760)}', '''$'' ''1'' ''2'' ''3'' ''for'' ''id'' ''its'' ''show'' ''spot'' ''taco'' ''tacos'' ''two'' ''your'' ''🌮''');
INSERT INTO public.listings VALUES (2, 2, '6bc72b46-25ba-4918-a559-26ac3ad89c29', 'food', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', '2030-01-07 13:00:00+00', 'America/Detroit', NULL, '''$'' ''3'' ''for'' ''spot'' ''taco'' ''tacos'' ''two''');
INSERT INTO public.listings VALUES (4, 2, '61f3edc7-b379-4681-9b0f-e1fca463861d', 'other', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', NULL, '''$'' ''3'' ''for'' ''spot'' ''taco'' ''tacos'' ''two''');
INSERT INTO public.listings VALUES (5, 1, '78d14b27-48e9-4660-a7ff-fa3373c9d173', 'dessert', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', NULL, '''$'' ''&'' ''3'' ''cafe'' ''co'' ''for'' ''tacos'' ''two'' ''麺''');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (1, '6bc72b46-25ba-4918-a559-26ac3ad89c29', 25, 'post', 1, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (2, '6bc72b46-25ba-4918-a559-26ac3ad89c29', 25, 'post', 2, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (3, '6bc72b46-25ba-4918-a559-26ac3ad89c29', 25, 'post', 3, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (4, '61f3edc7-b379-4681-9b0f-e1fca463861d', 25, 'post', 4, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (5, '78d14b27-48e9-4660-a7ff-fa3373c9d173', 25, 'post', 5, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (6, 'c864e3bb-016f-4a2f-9497-0db3917225d9', 10, 'vote', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (7, 'cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', 10, 'vote', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (8, 'cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (9, 'c864e3bb-016f-4a2f-9497-0db3917225d9', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (10, 'c6bf2f40-e167-4a5c-9f49-e81cc9913076', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.reports OVERRIDING SYSTEM VALUE VALUES (1, 4, 'c864e3bb-016f-4a2f-9497-0db3917225d9', 'fake', 'Not a deal', 'open', '2030-01-07 14:00:00+00', NULL);
INSERT INTO public.restaurants OVERRIDING SYSTEM VALUE VALUES (1, 'Café 麺 & Co', 'cafe麺andco', '''&'' ''cafe'' ''co'' ''麺''', 42.278, -83.738, 'Ann Arbor, MI', 'America/Detroit', true, NULL, 'https://menu.example/', '78d14b27-48e9-4660-a7ff-fa3373c9d173', '2030-01-07 12:00:00+00');
INSERT INTO public.restaurants OVERRIDING SYSTEM VALUE VALUES (2, 'Taco Spot', 'tacospot', '''spot'' ''taco''', 42.278, -83.738, 'Ann Arbor, MI', 'America/Detroit', true, NULL, NULL, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('9c004fe102995ac032630cd8badd32cd658cd5f90298aa4d66b8c00dfb883683', '6bc72b46-25ba-4918-a559-26ac3ad89c29', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('5979c86ae6cadb5ee25e02e98312073279cb95bdd7fd24d8126db79481952fdb', 'c6bf2f40-e167-4a5c-9f49-e81cc9913076', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('1509737211ea70ed84287e691a863f65b6504b9effa436b77ae10288fc9471bd', 'cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('a9e2f6a6dde236b63e1cff878b331f3ee7b8b8d25efe63d1c8a669951b7ca62b', '61f3edc7-b379-4681-9b0f-e1fca463861d', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('f2429bf4bf2215ed51e8a4aedbae6242fd0697afb7c22c9a7af8d815af23b569', 'c864e3bb-016f-4a2f-9497-0db3917225d9', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('fc6bc4b79566ef66a29115f4d8b8516abe21e4962031fe36bdbf7ea9e57de78e', '78d14b27-48e9-4660-a7ff-fa3373c9d173', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('a3297aef19fb91269c8f560e16cb7012eddf3b6091138af82ee35e295d2a3b88', '0c37a017-6379-4175-8e60-802870e32f1b', '2030-04-07 12:00:00+00');
INSERT INTO public.sign_in_links VALUES ('2cda65ffd6103ca30db55d047746750104a83314d50b26b52266483dd16557aa', 'new@school.example', '{}', false, '2030-01-07 14:15:00+00');
INSERT INTO public.users VALUES ('0c37a017-6379-4175-8e60-802870e32f1b', 'moderator@school.example', 'student', 'Crispy Falafel 95', 0, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('6bc72b46-25ba-4918-a559-26ac3ad89c29', 'poster@school.example', 'student', 'Crispy Dumpling 66', 75, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('78d14b27-48e9-4660-a7ff-fa3373c9d173', 'owner@school.example', 'restaurant', 'Nifty Falafel 82', 25, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', 'voter@school.example', 'student', 'Lucky Bagel 86', 20, 2, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('c864e3bb-016f-4a2f-9497-0db3917225d9', 'second@school.example', 'student', 'Cosy Mango 97', 20, 2, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('c6bf2f40-e167-4a5c-9f49-e81cc9913076', 'third@school.example', 'student', 'Toasty Pretzel 29', 10, 1, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('61f3edc7-b379-4681-9b0f-e1fca463861d', 'spammer@school.example', 'student', 'Toasty Churro 66', 25, 0, '2030-01-07 14:00:00+00', '2030-01-07 12:00:00+00');
INSERT INTO public.votes VALUES (1, 'c864e3bb-016f-4a2f-9497-0db3917225d9', 'still', false, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (1, 'cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, 'cdfa84b0-4ecc-4b2d-a4f4-9e060c064590', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, 'c864e3bb-016f-4a2f-9497-0db3917225d9', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, 'c6bf2f40-e167-4a5c-9f49-e81cc9913076', 'gone', true, '2030-01-07 14:00:00+00');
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
CREATE INDEX deals_restaurant_id_id_index ON public.deals USING btree (restaurant_id, id);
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
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_deal_id_deals_id_fk FOREIGN KEY (deal_id) REFERENCES public.deals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.votes
    ADD CONSTRAINT votes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
