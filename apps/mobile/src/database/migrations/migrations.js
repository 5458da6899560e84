// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';
import m0001 from './0001_track_instrument_channels.sql';
import m0002 from './0002_session_notes.sql';
import m0003 from './0003_course_corrections.sql';
import m0004 from './0004_sync_checkpoints_and_field_times.sql';
import m0005 from './0005_boat_dimensions_and_instruments.sql';
import m0006 from './0006_session_exact_wind.sql';
import m0007 from './0007_fleets.sql';
import m0008 from './0008_merged_ids_and_clock_readings.sql';
import m0009 from './0009_polar_aggregates.sql';
import m0010 from './0010_wind_replacements_and_boot_times.sql';
import m0011 from './0011_polar_inputs.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007,
m0008,
m0009,
m0010,
m0011
    }
  }
  