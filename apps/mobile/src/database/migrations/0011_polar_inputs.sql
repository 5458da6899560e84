ALTER TABLE `polar_aggregates` ADD `polar_inputs` blob;--> statement-breakpoint
ALTER TABLE `polar_aggregates` DROP COLUMN `tws_range`;--> statement-breakpoint
ALTER TABLE `polar_aggregates` DROP COLUMN `polar_key`;