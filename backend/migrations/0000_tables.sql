CREATE TABLE "community_pages" (
	"page" text NOT NULL,
	"language" text NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "community_pages_page_language_pk" PRIMARY KEY("page","language")
);
--> statement-breakpoint
CREATE TABLE "pending_purges" (
	"member_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"email" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_phone_unique" UNIQUE("phone"),
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text
);
--> statement-breakpoint
CREATE TABLE "retired_identifiers" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "benefits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "benefits_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"image_id" uuid,
	"points_cost" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"stock" integer,
	"per_member_limit" integer,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"code_valid_days" integer DEFAULT 30 NOT NULL,
	"store_id" uuid,
	CONSTRAINT "benefits_seq_unique" UNIQUE("seq"),
	CONSTRAINT "benefits_not_negative" CHECK ("benefits"."points_cost" >= 0 and "benefits"."stock" >= 0),
	CONSTRAINT "benefits_dates_in_order" CHECK ("benefits"."starts_at" <= "benefits"."ends_at")
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "redemptions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"benefit_id" uuid NOT NULL,
	"code" text NOT NULL,
	"status" text DEFAULT 'issued' NOT NULL,
	"points_paid" integer NOT NULL,
	"valid_until" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"used_by" uuid,
	CONSTRAINT "redemptions_seq_unique" UNIQUE("seq"),
	CONSTRAINT "redemptions_code_unique" UNIQUE("code"),
	CONSTRAINT "redemptions_settled_whole" CHECK (("redemptions"."status" = 'issued') = ("redemptions"."settled_at" is null)
        and ("redemptions"."status" = 'used') = ("redemptions"."used_by" is not null))
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "blocks_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"profile_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_once_each" UNIQUE NULLS NOT DISTINCT("blocker_id","blocked_id","profile_id"),
	CONSTRAINT "blocks_not_self" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "content_items_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"language" text NOT NULL,
	"sort" integer NOT NULL,
	"source" text
);
--> statement-breakpoint
CREATE TABLE "favourite_quotes" (
	"member_id" uuid NOT NULL,
	"quote_id" uuid NOT NULL,
	CONSTRAINT "favourite_quotes_member_id_quote_id_pk" PRIMARY KEY("member_id","quote_id")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "quotes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"text" text NOT NULL,
	"source" text,
	"language" text NOT NULL,
	"image_id" uuid,
	CONSTRAINT "quotes_seq_unique" UNIQUE("seq")
);
--> statement-breakpoint
CREATE TABLE "professionals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "professionals_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"profession" text NOT NULL,
	"qualification" text NOT NULL,
	"reg_no" text NOT NULL,
	"city" text NOT NULL,
	"phone" text NOT NULL,
	"description" text NOT NULL,
	"proof_id" uuid NOT NULL,
	"status" text NOT NULL,
	"reject_reason" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "professionals_memberId_unique" UNIQUE("member_id"),
	CONSTRAINT "professionals_reason_if_rejected" CHECK (("professionals"."status" = 'rejected') = ("professionals"."reject_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "sthanaks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sthanaks_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"contacts" jsonb NOT NULL,
	CONSTRAINT "sthanaks_seq_unique" UNIQUE("seq"),
	CONSTRAINT "sthanaks_on_earth" CHECK (abs("sthanaks"."lat") <= 90 and abs("sthanaks"."lng") <= 180),
	CONSTRAINT "sthanaks_lat_with_lng" CHECK ("sthanaks"."lng" is null or "sthanaks"."lat" is not null),
	CONSTRAINT "sthanaks_lng_with_lat" CHECK ("sthanaks"."lat" is null or "sthanaks"."lng" is not null)
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "likes_member_id_post_id_pk" PRIMARY KEY("member_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "posts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"image_ids" uuid[] DEFAULT '{}' NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posts_counts_not_negative" CHECK ("posts"."like_count" >= 0 and "posts"."comment_count" >= 0),
	CONSTRAINT "posts_at_most_four_images" CHECK (cardinality("posts"."image_ids") <= 4)
);
--> statement-breakpoint
CREATE TABLE "search_phrases" (
	"phrase" text collate "C" NOT NULL,
	"age" bigint NOT NULL,
	"store_id" uuid NOT NULL,
	"previous" text collate "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_products" (
	"product_seq" bigint PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"name_words" smallint NOT NULL,
	"keys" "tsvector" NOT NULL,
	"phrases" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_stores" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"keys" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"form" text collate "C" NOT NULL,
	"spelling" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_visits" (
	"store_id" uuid NOT NULL,
	"day" date NOT NULL,
	"subject_id" uuid NOT NULL,
	"views" integer NOT NULL,
	"contacts" integer NOT NULL,
	CONSTRAINT "store_visits_store_id_day_subject_id_pk" PRIMARY KEY("store_id","day","subject_id")
);
--> statement-breakpoint
CREATE TABLE "matri_interests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "matri_interests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"from_member_id" uuid NOT NULL,
	"to_member_id" uuid NOT NULL,
	"from_profile_id" uuid,
	"to_profile_id" uuid,
	"status" text DEFAULT 'sent' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "matri_interests_not_self" CHECK ("matri_interests"."from_member_id" <> "matri_interests"."to_member_id")
);
--> statement-breakpoint
CREATE TABLE "matri_profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "matri_profiles_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"gender" text NOT NULL,
	"dob" date NOT NULL,
	"height_cm" integer NOT NULL,
	"education" text NOT NULL,
	"occupation" text NOT NULL,
	"city" text NOT NULL,
	"sect" text NOT NULL,
	"about" text NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_by" text NOT NULL,
	"contact_phone" text NOT NULL,
	"review" text DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"hidden" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "matri_profiles_memberId_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "members_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"auth_subject" uuid,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"dob" date NOT NULL,
	"photo_id" uuid,
	"role" text DEFAULT 'member' NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"points_owed" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "members_seq_unique" UNIQUE("seq"),
	CONSTRAINT "members_authSubject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "members_points_not_negative" CHECK ("members"."points" >= 0 and "members"."points_owed" >= 0)
);
--> statement-breakpoint
CREATE TABLE "membership_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"member_no" text NOT NULL,
	"valid_until" date NOT NULL,
	CONSTRAINT "membership_cards_memberId_unique" UNIQUE("member_id"),
	CONSTRAINT "membership_cards_memberNo_unique" UNIQUE("member_no")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"store_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"plan_name" text NOT NULL,
	"price_minor" integer NOT NULL,
	"months" integer NOT NULL,
	"max_products" integer NOT NULL,
	"amount_minor" integer NOT NULL,
	"note" text,
	"method" text NOT NULL,
	"status" text DEFAULT 'created' NOT NULL,
	"reference" text,
	"failure" text,
	"message" text,
	"paid_on" date,
	"receipt_no" text,
	"confirmed_via" text,
	"confirmed_by" uuid,
	"reversed_at" timestamp (3) with time zone,
	"reversed_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_seq_unique" UNIQUE("seq"),
	CONSTRAINT "payments_receiptNo_unique" UNIQUE("receipt_no"),
	CONSTRAINT "payments_amount_positive" CHECK ("payments"."amount_minor" > 0),
	CONSTRAINT "payments_other_amount_has_note" CHECK ("payments"."amount_minor" = "payments"."price_minor" or "payments"."note" is not null),
	CONSTRAINT "payments_success_has_receipt" CHECK (("payments"."status" in ('succeeded', 'reversed')) = ("payments"."receipt_no" is not null))
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"payment_id" uuid PRIMARY KEY NOT NULL,
	"financial_year" integer NOT NULL,
	"serial" integer NOT NULL,
	"issuer_name" text NOT NULL,
	"issuer_address" text,
	"payer_name" text NOT NULL,
	"store_name" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "receipts_financialYear_serial_unique" UNIQUE("financial_year","serial")
);
--> statement-breakpoint
CREATE TABLE "store_terms" (
	"payment_id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "store_terms_run_forward" CHECK ("store_terms"."ends_at" > "store_terms"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "unmatched_money" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "unmatched_money_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"cause" text NOT NULL,
	"payment_id" uuid,
	"amount_minor" integer NOT NULL,
	"reference" text,
	"once_key" text,
	"note" text,
	"resolution" text,
	"resolved_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unmatched_money_seq_unique" UNIQUE("seq"),
	CONSTRAINT "unmatched_money_onceKey_unique" UNIQUE("once_key")
);
--> statement-breakpoint
CREATE TABLE "card_renewal_requests" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "card_renewal_requests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "card_renewal_requests_seq_unique" UNIQUE("seq")
);
--> statement-breakpoint
CREATE TABLE "ledger_checks" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_checks_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"members_checked" integer NOT NULL,
	"mismatch_count" integer NOT NULL,
	"mismatches" jsonb NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "point_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "point_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"owed_delta" integer DEFAULT 0 NOT NULL,
	"balance_after" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" uuid,
	"once_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "point_entries_seq_unique" UNIQUE("seq"),
	CONSTRAINT "point_entries_onceKey_unique" UNIQUE("once_key"),
	CONSTRAINT "point_entries_balance_not_negative" CHECK ("point_entries"."balance_after" >= 0)
);
--> statement-breakpoint
CREATE TABLE "point_totals" (
	"zone" text PRIMARY KEY NOT NULL,
	"through_seq" bigint NOT NULL,
	"months" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "products_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"store_id" uuid NOT NULL,
	"name" text NOT NULL,
	"price_minor" integer NOT NULL,
	"mrp_minor" integer,
	"unit" text,
	"sku" text,
	"description" text DEFAULT '' NOT NULL,
	"image_ids" uuid[] DEFAULT '{}' NOT NULL,
	"in_stock" boolean DEFAULT true NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "products_seq_unique" UNIQUE("seq"),
	CONSTRAINT "products_price_positive" CHECK ("products"."price_minor" > 0),
	CONSTRAINT "products_mrp_not_below_price" CHECK ("products"."mrp_minor" >= "products"."price_minor")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"member_id" uuid NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"vihaar" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unsent_reminders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"method" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_once_each" UNIQUE("reporter_id","target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "store_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "store_plans_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"price_minor" integer NOT NULL,
	"currency" text DEFAULT 'INR' NOT NULL,
	"months" integer NOT NULL,
	"max_products" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "store_plans_positive" CHECK ("store_plans"."price_minor" > 0 and "store_plans"."months" > 0 and "store_plans"."max_products" > 0)
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stores_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"city" text NOT NULL,
	"description" text NOT NULL,
	"phone" text NOT NULL,
	"website" text,
	"logo_id" uuid,
	"plan_id" uuid NOT NULL,
	"shared" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"next_term_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stores_seq_unique" UNIQUE("seq"),
	CONSTRAINT "stores_one_per_member" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_id" uuid,
	"data" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "audit_entries_seq_unique" UNIQUE("seq")
);
--> statement-breakpoint
CREATE TABLE "audit_notes" (
	"entry_id" uuid PRIMARY KEY NOT NULL,
	"about_member_id" uuid,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"account_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"reply" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"data" jsonb NOT NULL,
	"once_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_memberId_onceKey_unique" UNIQUE("member_id","once_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"format" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"attached_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "vihaar_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "vihaar_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"current_place" text NOT NULL,
	"next_place" text,
	"from_date" date NOT NULL,
	"to_date" date,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vihaar_dates_in_order" CHECK ("vihaar_entries"."to_date" >= "vihaar_entries"."from_date")
);
--> statement-breakpoint
CREATE TABLE "vihaar_follows" (
	"member_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	CONSTRAINT "vihaar_follows_member_id_entry_id_pk" PRIMARY KEY("member_id","entry_id")
);
--> statement-breakpoint
ALTER TABLE "pending_purges" ADD CONSTRAINT "pending_purges_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "benefits" ADD CONSTRAINT "benefits_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_benefit_id_benefits_id_fk" FOREIGN KEY ("benefit_id") REFERENCES "public"."benefits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_used_by_members_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_members_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_members_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_quotes" ADD CONSTRAINT "favourite_quotes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_quotes" ADD CONSTRAINT "favourite_quotes_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "professionals" ADD CONSTRAINT "professionals_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_products" ADD CONSTRAINT "search_products_product_seq_products_seq_fk" FOREIGN KEY ("product_seq") REFERENCES "public"."products"("seq") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_stores" ADD CONSTRAINT "search_stores_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_visits" ADD CONSTRAINT "store_visits_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matri_interests" ADD CONSTRAINT "matri_interests_from_member_id_members_id_fk" FOREIGN KEY ("from_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matri_interests" ADD CONSTRAINT "matri_interests_to_member_id_members_id_fk" FOREIGN KEY ("to_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matri_interests" ADD CONSTRAINT "matri_interests_from_profile_id_matri_profiles_id_fk" FOREIGN KEY ("from_profile_id") REFERENCES "public"."matri_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matri_interests" ADD CONSTRAINT "matri_interests_to_profile_id_matri_profiles_id_fk" FOREIGN KEY ("to_profile_id") REFERENCES "public"."matri_profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matri_profiles" ADD CONSTRAINT "matri_profiles_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_auth_subject_accounts_id_fk" FOREIGN KEY ("auth_subject") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "membership_cards" ADD CONSTRAINT "membership_cards_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_plan_id_store_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."store_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_confirmed_by_members_id_fk" FOREIGN KEY ("confirmed_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_reversed_by_members_id_fk" FOREIGN KEY ("reversed_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_terms" ADD CONSTRAINT "store_terms_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_terms" ADD CONSTRAINT "store_terms_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unmatched_money" ADD CONSTRAINT "unmatched_money_resolved_by_members_id_fk" FOREIGN KEY ("resolved_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_renewal_requests" ADD CONSTRAINT "card_renewal_requests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_entries" ADD CONSTRAINT "point_entries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unsent_reminders" ADD CONSTRAINT "unsent_reminders_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_members_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stores" ADD CONSTRAINT "stores_plan_id_store_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."store_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_notes" ADD CONSTRAINT "audit_notes_entry_id_audit_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."audit_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_notes" ADD CONSTRAINT "audit_notes_about_member_id_members_id_fk" FOREIGN KEY ("about_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vihaar_follows" ADD CONSTRAINT "vihaar_follows_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vihaar_follows" ADD CONSTRAINT "vihaar_follows_entry_id_vihaar_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."vihaar_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "benefits_on_offer" ON "benefits" USING btree ("points_cost","seq") WHERE "benefits"."active";--> statement-breakpoint
CREATE INDEX "benefits_store_id_index" ON "benefits" USING btree ("store_id");--> statement-breakpoint
CREATE INDEX "redemptions_member_id_seq_index" ON "redemptions" USING btree ("member_id","seq");--> statement-breakpoint
CREATE INDEX "redemptions_unused" ON "redemptions" USING btree ("valid_until") WHERE "redemptions"."status" = 'issued';--> statement-breakpoint
CREATE INDEX "redemptions_honoured" ON "redemptions" USING btree ("used_by","settled_at","seq") WHERE "redemptions"."used_by" is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "content_items_sort_seq_index" ON "content_items" USING btree ("sort","seq");--> statement-breakpoint
CREATE INDEX "favourite_quotes_quote_id_index" ON "favourite_quotes" USING btree ("quote_id");--> statement-breakpoint
CREATE INDEX "professionals_status_seq_index" ON "professionals" USING btree ("status","seq");--> statement-breakpoint
CREATE INDEX "professionals_by_profession" ON "professionals" USING btree ("status",lower("profession"),"seq");--> statement-breakpoint
CREATE INDEX "professionals_by_both" ON "professionals" USING btree ("status",lower("profession"),lower("city"),"seq");--> statement-breakpoint
CREATE INDEX "professionals_by_city" ON "professionals" USING btree ("status",lower("city"),"seq");--> statement-breakpoint
CREATE INDEX "comments_post_id_seq_index" ON "comments" USING btree ("post_id","seq");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_feed" ON "posts" USING btree ("seq") WHERE "posts"."status" = 'visible';--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "search_phrases_in_order" ON "search_phrases" USING btree ("phrase","age","store_id","previous");--> statement-breakpoint
CREATE INDEX "search_products_keys_index" ON "search_products" USING gin ("keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_products_store_id_index" ON "search_products" USING btree ("store_id");--> statement-breakpoint
CREATE INDEX "search_stores_keys_index" ON "search_stores" USING gin ("keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_words_form_spelling_index" ON "search_words" USING btree ("form","spelling");--> statement-breakpoint
CREATE UNIQUE INDEX "matri_interests_one_per_pair" ON "matri_interests" USING btree (least("from_member_id", "to_member_id"),greatest("from_member_id", "to_member_id")) WHERE "matri_interests"."status" = 'declined' or ("matri_interests"."from_profile_id" is not null and "matri_interests"."to_profile_id" is not null);--> statement-breakpoint
CREATE INDEX "matri_interests_from_member_id_created_at_index" ON "matri_interests" USING btree ("from_member_id","created_at");--> statement-breakpoint
CREATE INDEX "matri_interests_to_member_id_index" ON "matri_interests" USING btree ("to_member_id");--> statement-breakpoint
CREATE INDEX "matri_interests_from_profile_id_seq_index" ON "matri_interests" USING btree ("from_profile_id","seq");--> statement-breakpoint
CREATE INDEX "matri_interests_to_profile_id_seq_index" ON "matri_interests" USING btree ("to_profile_id","seq");--> statement-breakpoint
CREATE INDEX "matri_profiles_browse" ON "matri_profiles" USING btree ("review","gender","seq");--> statement-breakpoint
CREATE INDEX "matri_profiles_by_city" ON "matri_profiles" USING btree (lower("city"),"gender","seq");--> statement-breakpoint
CREATE INDEX "members_by_name" ON "members" USING gin (array_to_tsvector(array_remove(regexp_split_to_array(lower("name"), '[ .-]'), ''))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "members_absent" ON "members" USING btree ("id") WHERE "members"."suspended_at" is not null or "members"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "members_admins" ON "members" USING btree ("id") WHERE "members"."role" = 'admin';--> statement-breakpoint
CREATE INDEX "membership_cards_valid_until_index" ON "membership_cards" USING btree ("valid_until");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_open_per_store" ON "payments" USING btree ("store_id") WHERE "payments"."status" in ('created', 'in_review');--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_per_reference" ON "payments" USING btree ("reference") WHERE "payments"."status" in ('in_review', 'succeeded');--> statement-breakpoint
CREATE INDEX "payments_reference_index" ON "payments" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "payments_paid_on_index" ON "payments" USING btree ("paid_on");--> statement-breakpoint
CREATE INDEX "payments_store_id_seq_index" ON "payments" USING btree ("store_id","seq");--> statement-breakpoint
CREATE INDEX "payments_status_seq_index" ON "payments" USING btree ("status","seq");--> statement-breakpoint
CREATE INDEX "store_terms_store_id_ends_at_index" ON "store_terms" USING btree ("store_id","ends_at");--> statement-breakpoint
CREATE INDEX "point_entries_member_id_seq_index" ON "point_entries" USING btree ("member_id","seq");--> statement-breakpoint
CREATE INDEX "point_entries_member_id_created_at_index" ON "point_entries" USING btree ("member_id","created_at");--> statement-breakpoint
CREATE INDEX "products_store_id_seq_index" ON "products" USING btree ("store_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "products_sku_once_per_store" ON "products" USING btree ("store_id",lower("sku")) WHERE "products"."sku" is not null;--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "device_tokens_member_id_index" ON "device_tokens" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "unsent_reminders_due_at_index" ON "unsent_reminders" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "unsent_reminders_account_id_index" ON "unsent_reminders" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("target_id","seq") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_owner_id_index" ON "reports" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "stores_next_term_at_index" ON "stores" USING btree ("next_term_at");--> statement-breakpoint
CREATE INDEX "stores_expires_at_index" ON "stores" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "stores_by_city" ON "stores" USING btree (lower("city"),"seq");--> statement-breakpoint
CREATE INDEX "stores_by_category" ON "stores" USING btree ("category","seq");--> statement-breakpoint
CREATE INDEX "audit_entries_target_id_index" ON "audit_entries" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "audit_notes_about_member_id_index" ON "audit_notes" USING btree ("about_member_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_member_id_seq_index" ON "notifications" USING btree ("member_id","seq");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("member_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "uploads_account_id_index" ON "uploads" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "vihaar_entries_updated_at_seq_index" ON "vihaar_entries" USING btree ("updated_at","seq");--> statement-breakpoint
CREATE INDEX "vihaar_follows_entry_id_index" ON "vihaar_follows" USING btree ("entry_id");