ALTER TABLE "agent_tasks" ADD COLUMN "block_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "agent_tasks" ADD COLUMN "author_client_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "agent_tasks" ADD COLUMN "is_text_final" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "source_tombstones" ADD COLUMN "file_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "item_views_user_id_viewed_at_index" ON "item_views" USING btree ("user_id","viewed_at");--> statement-breakpoint
CREATE INDEX "items_trash_index" ON "items" USING btree ("workspace_id","deleted_at","id") WHERE "items"."deleted_at" is not null;