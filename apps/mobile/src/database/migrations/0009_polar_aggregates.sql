CREATE TABLE `polar_aggregates` (
	`session_id` text PRIMARY KEY NOT NULL,
	`tws_range` text,
	`polar_key` text NOT NULL,
	`speed_counts` blob NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
