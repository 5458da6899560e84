/** The name of a file in assets/sounds, without its extension. */
export type SoundName =
  | 'horn-long'
  | 'horn-short'
  | 'go'
  | `minutes-${number}`
  | `seconds-${number}`
  | 'ping-accepted'
  | 'ping-rejected';

/** Plays on silent and while the phone is locked. Failures are reported and never thrown. */
export interface AudioPort {
  /** Loads `soundNames`, so that they start without delay, and releases every other idle sound. */
  preloadSounds(soundNames: SoundName[]): void;
  /** Plays the first sound immediately, and each later one when the previous one ends. */
  playSounds(soundNames: SoundName[]): void;
}
