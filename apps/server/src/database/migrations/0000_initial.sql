CREATE TABLE "entitlements" (
	"store_txn_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"renews" boolean DEFAULT false NOT NULL,
	"granted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"push_token" text
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"locale" text DEFAULT 'system' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"age_confirmed" boolean DEFAULT false NOT NULL,
	"notify_results" boolean DEFAULT true NOT NULL,
	"trial_used" boolean DEFAULT false NOT NULL,
	"claimed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "appearances" (
	"player_id" text collate "C" NOT NULL,
	"game_id" text collate "C" NOT NULL,
	"team_id" text collate "C" NOT NULL,
	"position" text,
	"played" boolean NOT NULL,
	"published" boolean NOT NULL,
	"usage" real,
	"pts" smallint,
	"reb" smallint,
	"ast" smallint,
	"fg3m" smallint,
	"ftm" smallint,
	"pass_yds" smallint,
	"pass_td" smallint,
	"rush_yds" smallint,
	"rush_td" smallint,
	"rec" smallint,
	"rec_yds" smallint,
	"td" smallint,
	"fg_made" smallint,
	CONSTRAINT "appearances_player_id_game_id_pk" PRIMARY KEY("player_id","game_id")
);
--> statement-breakpoint
CREATE TABLE "games" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"sport" text NOT NULL,
	"day" date NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"time_known" boolean NOT NULL,
	"season" smallint NOT NULL,
	"regular_season" boolean NOT NULL,
	"home_id" text collate "C" NOT NULL,
	"away_id" text collate "C" NOT NULL,
	"neutral" boolean NOT NULL,
	"ending" text,
	"ending_loaded_at" timestamp (3) with time zone,
	"home_score" smallint,
	"away_score" smallint,
	"home_first_half" smallint,
	"home_second_half" smallint,
	"away_first_half" smallint,
	"away_second_half" smallint,
	"home_spread" real,
	"total" real,
	"full_box" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"sport" text NOT NULL,
	"player_id" text collate "C" NOT NULL,
	"team_id" text collate "C" NOT NULL,
	"source" text NOT NULL,
	"for_day" date NOT NULL,
	"reported_at" timestamp (3) with time zone,
	"designation" text NOT NULL,
	"note" text,
	"replacement_id" text collate "C"
);
--> statement-breakpoint
CREATE TABLE "players" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"sport" text NOT NULL,
	"name" text NOT NULL,
	"position" text,
	"listed_team_id" text collate "C",
	"merged_into" text collate "C"
);
--> statement-breakpoint
CREATE TABLE "aliases" (
	"sport" text NOT NULL,
	"alias" text NOT NULL,
	"team_id" text collate "C" NOT NULL,
	"player" text NOT NULL,
	CONSTRAINT "aliases_sport_alias_team_id_pk" PRIMARY KEY("sport","alias","team_id")
);
--> statement-breakpoint
CREATE TABLE "last_loads" (
	"sport" text NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"loaded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "last_loads_sport_kind_pk" PRIMARY KEY("sport","kind")
);
--> statement-breakpoint
CREATE TABLE "name_revisions" (
	"sport" text PRIMARY KEY NOT NULL,
	"revision" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_games" (
	"game_id" text collate "C" NOT NULL,
	"source" text NOT NULL,
	"publisher_id" text collate "C",
	"week" text collate "C",
	"facts" json NOT NULL,
	CONSTRAINT "source_games_game_id_source_pk" PRIMARY KEY("game_id","source")
);
--> statement-breakpoint
CREATE TABLE "source_players" (
	"key" text collate "C" NOT NULL,
	"source" text NOT NULL,
	"sport" text NOT NULL,
	"facts" json NOT NULL,
	"player_id" text collate "C",
	CONSTRAINT "source_players_key_source_pk" PRIMARY KEY("key","source")
);
--> statement-breakpoint
CREATE TABLE "source_sets" (
	"team_id" text collate "C" NOT NULL,
	"slot" text collate "C" NOT NULL,
	"kind" text NOT NULL,
	"edition" text collate "C" NOT NULL,
	"sport" text NOT NULL,
	"entries" json NOT NULL,
	"lookups" text[] NOT NULL,
	"unmatched" text[] NOT NULL,
	"waiting" boolean NOT NULL,
	"file_name" text NOT NULL,
	CONSTRAINT "source_sets_team_id_slot_kind_edition_pk" PRIMARY KEY("team_id","slot","kind","edition")
);
--> statement-breakpoint
CREATE TABLE "odds_boards" (
	"game_id" text collate "C" NOT NULL,
	"market" text NOT NULL,
	"alternate" boolean NOT NULL,
	"book" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"lines" json NOT NULL,
	"loaded_at" timestamp (3) with time zone NOT NULL,
	"quoted_as" text collate "C",
	CONSTRAINT "odds_boards_game_id_market_alternate_book_updated_at_pk" PRIMARY KEY("game_id","market","alternate","book","updated_at")
);
--> statement-breakpoint
CREATE TABLE "odds_names" (
	"game_id" text collate "C" NOT NULL,
	"name" text NOT NULL,
	"player_id" text collate "C",
	CONSTRAINT "odds_names_game_id_name_pk" PRIMARY KEY("game_id","name")
);
--> statement-breakpoint
CREATE TABLE "pick_entries" (
	"list_id" integer NOT NULL,
	"rank" smallint NOT NULL,
	"pick_id" uuid NOT NULL,
	"odds" integer NOT NULL,
	"book" text NOT NULL,
	"odds_updated_at" timestamp (3) with time zone NOT NULL,
	"market_chance" double precision,
	"history" jsonb NOT NULL,
	"caution" jsonb,
	CONSTRAINT "pick_entries_list_id_rank_pk" PRIMARY KEY("list_id","rank")
);
--> statement-breakpoint
CREATE TABLE "pick_lists" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pick_lists_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"sport" text NOT NULL,
	"day" date NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pick_runs" (
	"sport" text PRIMARY KEY NOT NULL,
	"ran_at" timestamp (3) with time zone NOT NULL,
	"loaded_version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pick_secret" (
	"id" smallint PRIMARY KEY DEFAULT 1 NOT NULL,
	"key" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "picks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sport" text NOT NULL,
	"game_id" text collate "C" NOT NULL,
	"subject_id" text collate "C" NOT NULL,
	"market" text NOT NULL,
	"side" text NOT NULL,
	"line" double precision NOT NULL,
	"frozen_odds" integer,
	CONSTRAINT "picks_gameId_subjectId_market_side_line_unique" UNIQUE("game_id","subject_id","market","side","line")
);
--> statement-breakpoint
CREATE TABLE "data_versions" (
	"sport" text NOT NULL,
	"topic" text NOT NULL,
	"version" bigint NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "data_versions_sport_topic_pk" PRIMARY KEY("sport","topic")
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL,
	"failure" text
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "deliveries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"notice_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"player_id" text collate "C" NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "favorites_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favorites_user_id_player_id_pk" PRIMARY KEY("user_id","player_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"saved_pick_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"actual" double precision,
	"void_reason" text,
	"seen" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_picks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "saved_picks_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"sport" text NOT NULL,
	"game_id" text collate "C" NOT NULL,
	"subject_id" text collate "C" NOT NULL,
	"market" text NOT NULL,
	"side" text NOT NULL,
	"line" double precision NOT NULL,
	"odds" integer NOT NULL,
	"book" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"actual" double precision,
	"void_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settled_versions" (
	"sport" text PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_entries" ADD CONSTRAINT "pick_entries_list_id_pick_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."pick_lists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pick_entries" ADD CONSTRAINT "pick_entries_pick_id_picks_id_fk" FOREIGN KEY ("pick_id") REFERENCES "public"."picks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_token_hash_sessions_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_saved_pick_id_saved_picks_id_fk" FOREIGN KEY ("saved_pick_id") REFERENCES "public"."saved_picks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_picks" ADD CONSTRAINT "saved_picks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entitlements_user_id_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_push_token_index" ON "sessions" USING btree ("push_token") WHERE "sessions"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "appearances_game_id_index" ON "appearances" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "games_sport_day_index" ON "games" USING btree ("sport","day");--> statement-breakpoint
CREATE INDEX "listings_sport_for_day_index" ON "listings" USING btree ("sport","for_day");--> statement-breakpoint
CREATE INDEX "source_games_publisher_id_index" ON "source_games" USING btree ("publisher_id");--> statement-breakpoint
CREATE INDEX "source_sets_sport_index" ON "source_sets" USING btree ("sport") WHERE waiting or unmatched <> '{}';--> statement-breakpoint
CREATE INDEX "odds_boards_quoted_as_index" ON "odds_boards" USING btree ("quoted_as") WHERE quoted_as is not null;--> statement-breakpoint
CREATE INDEX "odds_names_player_id_game_id_index" ON "odds_names" USING btree ("player_id","game_id");--> statement-breakpoint
CREATE INDEX "pick_entries_pick_id_index" ON "pick_entries" USING btree ("pick_id");--> statement-breakpoint
CREATE INDEX "pick_lists_sport_day_id_index" ON "pick_lists" USING btree ("sport","day","id");--> statement-breakpoint
CREATE INDEX "deliveries_notice_id_index" ON "deliveries" USING btree ("notice_id");--> statement-breakpoint
CREATE INDEX "deliveries_token_hash_index" ON "deliveries" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "deliveries_due_at_index" ON "deliveries" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "notices_saved_pick_id_index" ON "notices" USING btree ("saved_pick_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_sequence_index" ON "notices" USING btree ("user_id","sequence") WHERE not seen;--> statement-breakpoint
CREATE INDEX "saved_picks_user_id_index" ON "saved_picks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "saved_picks_game_id_subject_id_market_side_line_index" ON "saved_picks" USING btree ("game_id","subject_id","market","side","line");--> statement-breakpoint
CREATE INDEX "saved_picks_pending_index" ON "saved_picks" USING btree ("sport","game_id") WHERE state = 'pending';