CREATE TABLE `reserved_space` (
	`padding` blob
);
--> statement-breakpoint
ALTER TABLE `sessions` ADD `expired_at` integer;--> statement-breakpoint
ALTER TABLE `accounts` ADD `checkpoint` text;--> statement-breakpoint
ALTER TABLE `accounts` ADD `clock_offset_ms` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `accounts` ADD `should_keep_downloads` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `entity_versions` ADD `field_times` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `entity_versions` ADD `is_local` integer DEFAULT true NOT NULL;--> statement-breakpoint
-- Version 1.0.0 kept one edit time for all the fields that it had.
UPDATE `entity_versions` SET `field_times` = (
	SELECT json_group_object(`value`, `entity_versions`.`updated_at`)
	FROM json_each('["activePolarId", "answerSource", "boatEndLat", "boatEndLon", "boatId",
		"chunkCount", "className", "createdAt", "currentDirDeg", "currentSpeedKn", "endedAt",
		"finishT", "gunT", "headingSource", "horn", "hullType", "isDownwindStart", "isRival",
		"marksMin", "name", "pinLat", "pinLon", "questionId", "role", "sequenceStartT", "sessionId",
		"source", "startLineId", "startedAt", "t", "targets", "text", "twaBins", "twdDeg", "twsBins",
		"twsKn", "updatedAt", "voice", "waveHeightM"]')
);--> statement-breakpoint
-- A downloaded session's input_revision starts at the time of the download, in epoch milliseconds.
UPDATE `entity_versions` SET `is_local` = false
WHERE coalesce(`session_id`, `entity_id`) IN (SELECT `id` FROM `sessions` WHERE `input_revision` > 1e9);
