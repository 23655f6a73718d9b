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
CREATE FUNCTION public.count_listings() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
DECLARE sign int := TG_ARGV[0];
BEGIN
	INSERT INTO cell_counts (cell, category, time_zone, on_minutes, deals, lats, lngs)
	SELECT cell, category, time_zone, on_minutes, sign * count(*), sign * sum(lat), sign * sum(lng) FROM changed GROUP BY 1, 2, 3, 4;
	RETURN NULL;
END $$;
CREATE FUNCTION public.word_starts(words tsvector) RETURNS bit
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN (SELECT COALESCE(bit_or(set_bit(set_bit((0)::bit(256), (hashes.hash & 255), 1), ((hashes.hash >> 8) & 255), 1)), (0)::bit(256)) AS "coalesce" FROM (SELECT hashtext("left"(word.word, generate_series(1, LEAST(length(word.word), 6)))) AS hash FROM unnest(tsvector_to_array(word_starts.words)) word(word)) hashes);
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
CREATE TABLE public.cell_counts (
    cell integer NOT NULL,
    category public.deal_category NOT NULL,
    time_zone text NOT NULL,
    on_minutes int4multirange,
    deals integer NOT NULL,
    lats double precision NOT NULL,
    lngs double precision NOT NULL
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
    words tsvector NOT NULL,
    word_starts bit(256) GENERATED ALWAYS AS (public.word_starts(words)) STORED NOT NULL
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
CREATE TABLE public.rendered_deals (
    deal_id integer NOT NULL,
    restaurant_id integer NOT NULL,
    json text NOT NULL
);
CREATE TABLE public.renderers (
    digest text NOT NULL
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
INSERT INTO drizzle.__drizzle_migrations VALUES (2, 'a5dfb4a2efbf4ca532a7e1222ad6224b4a53f084c53769e3b3aa407ee7c47431', 1799301719444);
INSERT INTO public.blocks VALUES ('8807c195-0595-4c6e-9a5c-e4ab190f59bc', '4459aa6a-5890-4060-b51b-a74d235a38a4', '2030-01-07 14:00:00+00');
INSERT INTO public.cell_counts VALUES (4760162, 'food', 'America/Detroit', '{[2160,3000),[7920,8760)}', 1, 42.278, -83.738);
INSERT INTO public.cell_counts VALUES (4760162, 'food', 'America/Detroit', NULL, 1, 42.278, -83.738);
INSERT INTO public.cell_counts VALUES (4760162, 'coffee', 'America/Detroit', NULL, 1, 42.278, -83.738);
INSERT INTO public.cell_counts VALUES (4760162, 'other', 'America/Detroit', NULL, 1, 42.278, -83.738);
INSERT INTO public.cell_counts VALUES (4760162, 'dessert', 'America/Detroit', NULL, 1, 42.278, -83.738);
INSERT INTO public.cell_counts VALUES (4760162, 'coffee', 'America/Detroit', NULL, -1, -42.278, 83.738);
INSERT INTO public.daily_uses VALUES ('1e60bc1d-2dc5-4704-ad93-97675266c43f', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('1e60bc1d-2dc5-4704-ad93-97675266c43f', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('1e60bc1d-2dc5-4704-ad93-97675266c43f', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('1e60bc1d-2dc5-4704-ad93-97675266c43f', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('1e60bc1d-2dc5-4704-ad93-97675266c43f', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('1e60bc1d-2dc5-4704-ad93-97675266c43f', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('4459aa6a-5890-4060-b51b-a74d235a38a4', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('4459aa6a-5890-4060-b51b-a74d235a38a4', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('c8d08ca8-45d4-44a2-b580-ecdc507fd824', 'uploads', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('c8d08ca8-45d4-44a2-b580-ecdc507fd824', 'posts', '2030-01-07 12:00:00+00');
INSERT INTO public.daily_uses VALUES ('2b079738-ae9d-4c06-9366-470c5effd9d9', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('8807c195-0595-4c6e-9a5c-e4ab190f59bc', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('8807c195-0595-4c6e-9a5c-e4ab190f59bc', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('2b079738-ae9d-4c06-9366-470c5effd9d9', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('6b966c18-2e73-4230-827d-2c3dfd38be0a', 'votes', '2030-01-07 14:00:00+00');
INSERT INTO public.daily_uses VALUES ('2b079738-ae9d-4c06-9366-470c5effd9d9', 'reports', '2030-01-07 14:00:00+00');
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (2, 2, '1e60bc1d-2dc5-4704-ad93-97675266c43f', 'Two tacos for $3', NULL, 'food', 'a73d42054fb31c08216b1290', false, NULL, '2030-01-07 13:00:00+00', false, NULL, NULL, false, 0, '2030-01-07 12:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (4, 2, '4459aa6a-5890-4060-b51b-a74d235a38a4', 'Two tacos for $3', NULL, 'other', '7d9dc156fbe1ccb02c0aee98', false, NULL, NULL, false, NULL, NULL, false, 0, '2030-01-07 12:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (5, 1, 'c8d08ca8-45d4-44a2-b580-ecdc507fd824', 'Two tacos for $3', NULL, 'dessert', 'd693dd31e82da9d63e088b1f', true, NULL, NULL, false, NULL, NULL, false, 0, '2030-01-07 12:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (1, 2, '1e60bc1d-2dc5-4704-ad93-97675266c43f', 'Two tacos for $3', 'It''s 2 for 1 🌮
Show your ID', 'food', '48b09425e4898f3810b12ff4', false, '{"days":[1,5],"from":"12:00","to":"02:00"}', NULL, false, NULL, NULL, false, 1, '2030-01-07 14:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.deals OVERRIDING SYSTEM VALUE VALUES (3, 2, '1e60bc1d-2dc5-4704-ad93-97675266c43f', 'Two tacos for $3', NULL, 'coffee', 'a51eed5f46791ab79b669a49', false, NULL, NULL, false, 'votes', '2030-01-07 14:00:00+00', false, 3, '2030-01-07 12:00:00+00', '2030-01-07 12:00:00+00', NULL);
INSERT INTO public.favorites VALUES ('8807c195-0595-4c6e-9a5c-e4ab190f59bc', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.first_answers VALUES ('8807c195-0595-4c6e-9a5c-e4ab190f59bc', '64b83bf7ad1b3315097d549396fcb39c8f3e9e7077334b8df834f85f2f9e3304', '{"goneCount":1,"status":"active","lastConfirmedAt":"2030-01-07T14:00:00.000Z","pointsAwarded":10,"points":10,"earnsAt":"2030-01-08T02:00:00.000Z"}', '2030-01-07 14:00:00+00');
INSERT INTO public.hides VALUES ('8807c195-0595-4c6e-9a5c-e4ab190f59bc', NULL, 2, '2030-01-07 14:00:00+00');
INSERT INTO public.hides VALUES (NULL, '8527fc0c-b41e-4e70-8b78-1aa7bdf782b9', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.listings VALUES (1, 2, '1e60bc1d-2dc5-4704-ad93-97675266c43f', 'food', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', '{[2160,3000),[7920,8760)}', '''$'' ''1'' ''2'' ''3'' ''for'' ''id'' ''its'' ''show'' ''spot'' ''taco'' ''tacos'' ''two'' ''your'' ''🌮''', DEFAULT);
INSERT INTO public.listings VALUES (2, 2, '1e60bc1d-2dc5-4704-ad93-97675266c43f', 'food', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', '2030-01-07 13:00:00+00', 'America/Detroit', NULL, '''$'' ''3'' ''for'' ''spot'' ''taco'' ''tacos'' ''two''', DEFAULT);
INSERT INTO public.listings VALUES (4, 2, '4459aa6a-5890-4060-b51b-a74d235a38a4', 'other', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', NULL, '''$'' ''3'' ''for'' ''spot'' ''taco'' ''tacos'' ''two''', DEFAULT);
INSERT INTO public.listings VALUES (5, 1, 'c8d08ca8-45d4-44a2-b580-ecdc507fd824', 'dessert', 42.278, -83.738, 4760162, '2030-01-07 12:00:00+00', NULL, 'America/Detroit', NULL, '''$'' ''&'' ''3'' ''cafe'' ''co'' ''for'' ''tacos'' ''two'' ''麺''', DEFAULT);
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (1, '1e60bc1d-2dc5-4704-ad93-97675266c43f', 25, 'post', 1, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (2, '1e60bc1d-2dc5-4704-ad93-97675266c43f', 25, 'post', 2, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (3, '1e60bc1d-2dc5-4704-ad93-97675266c43f', 25, 'post', 3, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (4, '4459aa6a-5890-4060-b51b-a74d235a38a4', 25, 'post', 4, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (5, 'c8d08ca8-45d4-44a2-b580-ecdc507fd824', 25, 'post', 5, '2030-01-07 12:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (6, '2b079738-ae9d-4c06-9366-470c5effd9d9', 10, 'vote', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (7, '8807c195-0595-4c6e-9a5c-e4ab190f59bc', 10, 'vote', 1, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (8, '8807c195-0595-4c6e-9a5c-e4ab190f59bc', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (9, '2b079738-ae9d-4c06-9366-470c5effd9d9', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.point_events OVERRIDING SYSTEM VALUE VALUES (10, '6b966c18-2e73-4230-827d-2c3dfd38be0a', 10, 'vote', 3, '2030-01-07 14:00:00+00');
INSERT INTO public.rendered_deals VALUES (2, 2, '{"id":"2","title":"Two tacos for $3","description":null,"category":"food","status":"active","endedBy":null,"held":false,"goneCount":0,"official":false,"photoKey":"a73d42054fb31c08216b1290","createdAt":"2030-01-07T12:00:00.000Z","lastConfirmedAt":"2030-01-07T12:00:00.000Z","editedAt":null,"expiresAt":"2030-01-07T13:00:00.000Z","hours":null,"poster":{"id":"1e60bc1d-2dc5-4704-ad93-97675266c43f","displayName":"Cosy Mango 92","level":"broke"}}');
INSERT INTO public.rendered_deals VALUES (5, 1, '{"id":"5","title":"Two tacos for $3","description":null,"category":"dessert","status":"active","endedBy":null,"held":false,"goneCount":0,"official":true,"photoKey":"d693dd31e82da9d63e088b1f","createdAt":"2030-01-07T12:00:00.000Z","lastConfirmedAt":"2030-01-07T12:00:00.000Z","editedAt":null,"expiresAt":null,"hours":null,"poster":{"id":"c8d08ca8-45d4-44a2-b580-ecdc507fd824","displayName":"Zesty Pickle 33","level":"broke"}}');
INSERT INTO public.rendered_deals VALUES (1, 2, '{"id":"1","title":"Two tacos for $3","description":"It''s 2 for 1 🌮\nShow your ID","category":"food","status":"active","endedBy":null,"held":false,"goneCount":1,"official":false,"photoKey":"48b09425e4898f3810b12ff4","createdAt":"2030-01-07T12:00:00.000Z","lastConfirmedAt":"2030-01-07T14:00:00.000Z","editedAt":null,"expiresAt":null,"hours":{"days":[1,5],"from":"12:00","to":"02:00"},"poster":{"id":"1e60bc1d-2dc5-4704-ad93-97675266c43f","displayName":"Cosy Mango 92","level":"broke"}}');
INSERT INTO public.rendered_deals VALUES (3, 2, '{"id":"3","title":"Two tacos for $3","description":null,"category":"coffee","status":"removed","endedBy":null,"held":false,"goneCount":3,"official":false,"photoKey":"a51eed5f46791ab79b669a49","createdAt":"2030-01-07T12:00:00.000Z","lastConfirmedAt":"2030-01-07T12:00:00.000Z","editedAt":null,"expiresAt":null,"hours":null,"poster":{"id":"1e60bc1d-2dc5-4704-ad93-97675266c43f","displayName":"Cosy Mango 92","level":"broke"}}');
INSERT INTO public.rendered_deals VALUES (4, 2, '{"id":"4","title":"Two tacos for $3","description":null,"category":"other","status":"active","endedBy":null,"held":false,"goneCount":0,"official":false,"photoKey":"7d9dc156fbe1ccb02c0aee98","createdAt":"2030-01-07T12:00:00.000Z","lastConfirmedAt":"2030-01-07T12:00:00.000Z","editedAt":null,"expiresAt":null,"hours":null,"poster":{"id":"4459aa6a-5890-4060-b51b-a74d235a38a4","displayName":"Nifty Noodle 79","level":"broke"}}');
INSERT INTO public.renderers VALUES ('efe3112b191085cdaf0faf532e8b3c139da52ade');
INSERT INTO public.reports OVERRIDING SYSTEM VALUE VALUES (1, 4, '2b079738-ae9d-4c06-9366-470c5effd9d9', 'fake', 'Not a deal', 'open', '2030-01-07 14:00:00+00', NULL);
INSERT INTO public.restaurants OVERRIDING SYSTEM VALUE VALUES (1, 'Café 麺 & Co', 'cafe麺andco', '''&'' ''cafe'' ''co'' ''麺''', 42.278, -83.738, 'Ann Arbor, MI', 'America/Detroit', true, NULL, 'https://menu.example/', 'c8d08ca8-45d4-44a2-b580-ecdc507fd824', '2030-01-07 12:00:00+00');
INSERT INTO public.restaurants OVERRIDING SYSTEM VALUE VALUES (2, 'Taco Spot', 'tacospot', '''spot'' ''taco''', 42.278, -83.738, 'Ann Arbor, MI', 'America/Detroit', true, NULL, NULL, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('601a8fd5d2dc708432e7761b9f339815dc68e263e96e80be1a6b76b5bb0aa9b1', '1e60bc1d-2dc5-4704-ad93-97675266c43f', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('ed9452e077f3ea150195f8105bdf4d722c826db5dca4a578aabd25abb21ea645', '2b079738-ae9d-4c06-9366-470c5effd9d9', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('d39eb2d76d048216e24ee26c138f69bb9a1930d55ed41ac9abe769c573fc967f', '8807c195-0595-4c6e-9a5c-e4ab190f59bc', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('af030ddd12949d2058af7db0a41aa878159c7eec5c8725b92638b806c772ec3e', '6b966c18-2e73-4230-827d-2c3dfd38be0a', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('ccdaf904ae99595df2309256877e9ebede30d421e58a620749b0c31ecdd14e88', '4459aa6a-5890-4060-b51b-a74d235a38a4', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('b0650c6e49c062bb90556422b18b2164ac1eb74d2d03a984c8e2d199c14daf3c', 'c8d08ca8-45d4-44a2-b580-ecdc507fd824', '2030-04-07 12:00:00+00');
INSERT INTO public.sessions VALUES ('a519424a6e00d0f4d5240dd5abba27404cde3d8443d3af5c8264f34241c34b98', '85ce0c5e-6679-4785-8c09-87d31bd95e8b', '2030-04-07 12:00:00+00');
INSERT INTO public.sign_in_links VALUES ('24330def103dde31943d51edd9eb8351786f44f513ad93be3fff62a02edac613', 'new@school.example', '{}', false, '2030-01-07 14:15:00+00');
INSERT INTO public.users VALUES ('85ce0c5e-6679-4785-8c09-87d31bd95e8b', 'moderator@school.example', 'student', 'Hungry Samosa 13', 0, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('1e60bc1d-2dc5-4704-ad93-97675266c43f', 'poster@school.example', 'student', 'Cosy Mango 92', 75, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('c8d08ca8-45d4-44a2-b580-ecdc507fd824', 'owner@school.example', 'restaurant', 'Zesty Pickle 33', 25, 0, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('8807c195-0595-4c6e-9a5c-e4ab190f59bc', 'voter@school.example', 'student', 'Speedy Dumpling 31', 20, 2, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('2b079738-ae9d-4c06-9366-470c5effd9d9', 'second@school.example', 'student', 'Hungry Noodle 78', 20, 2, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('6b966c18-2e73-4230-827d-2c3dfd38be0a', 'third@school.example', 'student', 'Crispy Noodle 64', 10, 1, NULL, '2030-01-07 12:00:00+00');
INSERT INTO public.users VALUES ('4459aa6a-5890-4060-b51b-a74d235a38a4', 'spammer@school.example', 'student', 'Nifty Noodle 79', 25, 0, '2030-01-07 14:00:00+00', '2030-01-07 12:00:00+00');
INSERT INTO public.votes VALUES (1, '2b079738-ae9d-4c06-9366-470c5effd9d9', 'still', false, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (1, '8807c195-0595-4c6e-9a5c-e4ab190f59bc', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, '8807c195-0595-4c6e-9a5c-e4ab190f59bc', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, '2b079738-ae9d-4c06-9366-470c5effd9d9', 'gone', true, '2030-01-07 14:00:00+00');
INSERT INTO public.votes VALUES (3, '6b966c18-2e73-4230-827d-2c3dfd38be0a', 'gone', true, '2030-01-07 14:00:00+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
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
ALTER TABLE ONLY public.rendered_deals
    ADD CONSTRAINT rendered_deals_pkey PRIMARY KEY (deal_id);
ALTER TABLE ONLY public.renderers
    ADD CONSTRAINT renderers_pkey PRIMARY KEY (digest);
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
CREATE INDEX listings_by_cell ON public.listings USING btree (cell, created_at, deal_id, restaurant_id, lat, lng, category, expires_at, poster_id, word_starts);
CREATE INDEX listings_by_expiry ON public.listings USING btree (expires_at, cell, category, lat, lng, time_zone, on_minutes) WHERE (expires_at IS NOT NULL);
CREATE INDEX listings_by_restaurant ON public.listings USING btree (restaurant_id, created_at, deal_id, category, expires_at, poster_id);
CREATE INDEX listings_words_index ON public.listings USING gin (words);
CREATE INDEX point_events_user_id_created_at_id_index ON public.point_events USING btree (user_id, created_at, id);
CREATE UNIQUE INDEX rendered_deals_restaurant_id_deal_id_index ON public.rendered_deals USING btree (restaurant_id, deal_id);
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
CREATE TRIGGER listings_added AFTER INSERT ON public.listings REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.count_listings('1');
CREATE TRIGGER listings_deleted AFTER DELETE ON public.listings REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.count_listings('-1');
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
ALTER TABLE ONLY public.rendered_deals
    ADD CONSTRAINT rendered_deals_deal_id_deals_id_fk FOREIGN KEY (deal_id) REFERENCES public.deals(id) ON DELETE CASCADE;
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
