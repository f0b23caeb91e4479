ALTER TABLE "agent_tasks" ADD COLUMN "block_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "agent_tasks" ADD COLUMN "author_client_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "agent_tasks" ADD COLUMN "is_text_final" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "source_tombstones" ADD COLUMN "file_ids" uuid[] DEFAULT '{}' NOT NULL;