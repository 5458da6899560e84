ALTER TABLE `wind_records` ADD `is_replacement` integer DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE `entity_versions` SET `clock_readings` = (
	SELECT json_group_object(`key`, json_object('timeMs', `value`, 'bootTimeMs', 0))
	FROM json_each(`clock_readings`)
) WHERE `clock_readings` <> '{}';
