CREATE TABLE `coin_events` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`amount` integer NOT NULL,
	`growth` integer NOT NULL,
	`reason` text NOT NULL,
	`ref_id` integer NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "coin_events_reason" CHECK(reason IN ('step', 'task', 'habit', 'purchase'))
);
--> statement-breakpoint
CREATE INDEX `coin_events_by_ref` ON `coin_events` (`reason`,`ref_id`);--> statement-breakpoint
CREATE TABLE `habit_logs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`habit_id` integer NOT NULL,
	`date` text NOT NULL,
	`amount` integer,
	`on_time` integer DEFAULT false NOT NULL,
	`done_at` integer NOT NULL,
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `habit_logs_one_per_date` ON `habit_logs` (`habit_id`,`date`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`unit_type` text NOT NULL,
	`min_amount` integer,
	`target_time` text,
	`reminder_time` text,
	`archived` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "habits_name" CHECK(name <> ''),
	CONSTRAINT "habits_unit_type" CHECK(unit_type IN ('count', 'minutes', 'time')),
	CONSTRAINT "habits_target_time" CHECK((unit_type = 'time') = (target_time IS NOT NULL)),
	CONSTRAINT "habits_min_amount" CHECK((unit_type = 'time') = (min_amount IS NULL)),
	CONSTRAINT "habits_min_amount_range" CHECK(min_amount BETWEEN 1 AND iif(unit_type = 'count', 100, 120))
);
--> statement-breakpoint
CREATE TABLE `owned_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`item_id` text NOT NULL,
	`category` text NOT NULL,
	`placed_slot` integer,
	CONSTRAINT "owned_items_category" CHECK(category IN ('curtain', 'rug', 'furniture', 'poster')),
	CONSTRAINT "owned_items_placed_slot" CHECK(placed_slot BETWEEN 0 AND iif(category IN ('curtain', 'rug'), 0, 3))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `owned_items_one_per_item` ON `owned_items` (`item_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `owned_items_one_per_slot` ON `owned_items` (`category`,`placed_slot`);--> statement-breakpoint
CREATE TABLE `partner` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`name` text NOT NULL,
	`received_at` integer NOT NULL,
	`growth_points` integer DEFAULT 0 NOT NULL,
	`celebrated_stage` text DEFAULT 'egg' NOT NULL,
	CONSTRAINT "partner_single_row" CHECK(id = 1),
	CONSTRAINT "partner_name" CHECK(name <> ''),
	CONSTRAINT "partner_growth_points" CHECK(growth_points >= 0),
	CONSTRAINT "partner_celebrated_stage" CHECK(celebrated_stage IN ('egg', 'baby', 'child', 'adult'))
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` text PRIMARY KEY DEFAULT 'local' NOT NULL,
	`wake_time` text NOT NULL,
	`bed_time` text NOT NULL,
	`onboarded_at` integer,
	`notifications_enabled` integer DEFAULT false NOT NULL,
	`ledger_sum` integer DEFAULT 0 NOT NULL,
	`coins` integer GENERATED ALWAYS AS (max(0, ledger_sum)) VIRTUAL NOT NULL,
	CONSTRAINT "profile_single_row" CHECK(id = 'local')
);
--> statement-breakpoint
CREATE TABLE `reflections` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`date` text NOT NULL,
	`mood` integer NOT NULL,
	`tags` text NOT NULL,
	`note` text,
	CONSTRAINT "reflections_mood" CHECK(mood BETWEEN 1 AND 5),
	CONSTRAINT "reflections_note" CHECK(note <> '')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reflections_one_per_date` ON `reflections` (`date`);--> statement-breakpoint
CREATE TABLE `steps` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`task_id` integer NOT NULL,
	`title` text NOT NULL,
	`minutes` integer NOT NULL,
	`position` integer NOT NULL,
	`done` integer DEFAULT false NOT NULL,
	`done_at` integer,
	`source` text NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "steps_title" CHECK(title <> ''),
	CONSTRAINT "steps_minutes" CHECK(minutes BETWEEN 1 AND 60),
	CONSTRAINT "steps_done" CHECK(done = (done_at IS NOT NULL)),
	CONSTRAINT "steps_source" CHECK(source IN ('ai', 'manual'))
);
--> statement-breakpoint
CREATE INDEX `steps_by_task` ON `steps` (`task_id`,`position`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`title` text NOT NULL,
	`created_at` integer NOT NULL,
	`status` text DEFAULT 'open' NOT NULL,
	`done_at` integer,
	`done_date` text,
	`main_for_date` text,
	CONSTRAINT "tasks_title" CHECK(title <> ''),
	CONSTRAINT "tasks_status" CHECK((status = 'open' AND done_at IS NULL AND done_date IS NULL) OR (status = 'done' AND done_at IS NOT NULL AND done_date IS NOT NULL))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_one_main_per_date` ON `tasks` (`main_for_date`);--> statement-breakpoint
CREATE INDEX `tasks_by_status` ON `tasks` (`status`,`done_date`,`done_at`);