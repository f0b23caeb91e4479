CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE TEXT SEARCH CONFIGURATION sheaf (COPY = simple);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION sheaf ALTER MAPPING FOR word, numword, hword, hword_part WITH unaccent, simple;
