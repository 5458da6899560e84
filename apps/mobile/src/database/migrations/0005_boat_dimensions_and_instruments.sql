ALTER TABLE `boats` ADD `length_m` real;--> statement-breakpoint
ALTER TABLE `boats` ADD `bow_offset_m` real;--> statement-breakpoint
ALTER TABLE `boats` ADD `instruments` text;