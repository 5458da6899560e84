ALTER TABLE `track_points` ADD `stw_kn` real;--> statement-breakpoint
ALTER TABLE `track_points` ADD `twd_deg` real;--> statement-breakpoint
ALTER TABLE `track_points` ADD `tws_kn` real;