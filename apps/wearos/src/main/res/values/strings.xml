<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Luffline</string>
  <string name="ongoing_activity">Sailing</string>

  <string name="status_connecting">Connecting…</string>
  <string name="status_unreachable">Phone not reachable</string>
  <string name="status_incompatible">Update needed</string>
  <string name="status_idle">Not recording</string>
  <string name="status_waiting_for_gps">Waiting for GPS</string>
  <string name="status_recording">Recording</string>
  <string name="status_paused">Paused</string>

  <string name="hint_unreachable">Open Luffline on your phone and keep it nearby. It records without the watch.</string>
  <string name="hint_no_line">The line needs Pro, GPS, the wind and both pings on your phone.</string>
  <string name="hint_incompatible">Update Luffline on your phone and your watch.</string>

  <string name="label_session">SESSION</string>
  <string name="label_start">START</string>
  <string name="label_to_line">TO LINE (m)</string>
  <string name="label_over">OVER (m)</string>
  <string name="label_to_burn">TO BURN (s)</string>
  <string name="label_late">LATE (s)</string>
  <string name="label_sog">SOG (%1$s)</string>
  <string name="label_vmg">VMG (%1$s)</string>
  <string name="label_vmg_upwind">VMG UPWIND (%1$s)</string>
  <string name="label_vmg_downwind">VMG DOWNWIND (%1$s)</string>

  <string name="action_start_session">Start session</string>
  <string name="action_pause">Pause</string>
  <string name="action_resume">Resume</string>
  <string name="action_start_timer">Start timer</string>
  <string name="action_sync">Sync</string>
  <string name="action_stop">Stop</string>
  <string name="action_recall">Recall</string>
  <string name="action_finish_race">Finish race</string>
  <string name="confirm_recall">Scrap this start and run the sequence again?</string>
  <string name="confirm_finish_race">Finish the race now?</string>
  <string name="confirm_stop_session">Stop and save this session?</string>
  <string name="confirm_stop_timer">Stop the timer?</string>

  <string name="error_title">Check your phone</string>
  <string name="error_phone_in_background">Unlock your phone and open Luffline, then try again.</string>
  <string name="error_no_boat">Add a boat in Luffline on your phone first.</string>
  <string name="error_location_unavailable">Open Luffline on your phone and allow precise location.</string>
  <string name="error_failed">Your phone did not confirm that. Open Luffline on it and try again.</string>
</resources>
