#!/usr/bin/env bash
# Regenerates the start timer's sounds with flite and SoX, and prints their measurements.
set -euo pipefail

readonly VOICE=rms
readonly SAMPLE_RATE_HZ=16000
# Must equal MAX_MARK_MIN in packages/core/src/start/cues.ts.
readonly MAX_MARK_MIN=20

output_directory="$(cd "$(dirname "$0")/../.." && pwd)/apps/mobile/assets/sounds"
temporary_directory="$(mktemp -d)"
trap 'rm -rf "$temporary_directory"' EXIT

# write_sound INPUT NAME EFFECT...: writes 16-bit mono at a peak of -1 dBFS. Dither is off (-D), so
# the output is reproducible.
write_sound() {
  sox -D "$1" -b 16 -c 1 "$output_directory/$2.wav" "${@:3}" rate "$SAMPLE_RATE_HZ" gain -n -1
}

# generate_speech NAME TEXT
generate_speech() {
  local speech_file="$temporary_directory/speech.wav"
  local trim_leading_silence=(silence 1 0.005 0.3% fade t 0.005)
  flite -voice "$VOICE" -t "$2" -o "$speech_file"
  # A phone speaker reproduces little below 300 Hz, and compression raises the consonants.
  write_sound "$speech_file" "$1" gain -n -9 highpass 250 equalizer 2500 1q 5 gain -n -6 \
    "${trim_leading_silence[@]}" reverse "${trim_leading_silence[@]}" reverse \
    compand 0.001,0.04 -70,-70,-40,-28,-20,-16,0,-12 -3 -20 0.004
}

# generate_horn NAME DURATION_S: two clipped reeds a minor third apart, like an air horn. Most of
# the energy is between 700 Hz and 4 kHz, where a phone speaker is loudest.
generate_horn() {
  write_sound -n "$1" synth "$2" sawtooth 740 synth "$2" sawtooth mix 880 \
    gain -6 highpass 500 overdrive 24 0 gain -6 lowpass 5000 fade t 0.005 0 0.03
}

print_measurements() {
  printf '%-20s %10s %10s %10s\n' file duration_s peak_dbfs rms_dbfs
  for file in "$output_directory"/*.wav; do
    sox "$file" -n stats 2>&1 | awk -v name="$(basename "$file")" '
      /^Length s/ { duration = $3 } /^Pk lev/ { peak = $4 } /^RMS lev/ { rms = $4 }
      END { printf "%-20s %10s %10s %10s\n", name, duration, peak, rms }'
  done
}

generate_horn horn-long 1.0
generate_horn horn-short 0.2
for seconds in {1..9} 10 20 30 40 50; do generate_speech "seconds-$seconds" "$seconds"; done
generate_speech minutes-1 '1 minute'
for minutes in $(seq 2 "$MAX_MARK_MIN"); do generate_speech "minutes-$minutes" "$minutes minutes"; done
generate_speech go 'go'
write_sound -n ping-accepted synth 0.18 sine 1400:2400 gain -6 fade t 0.005 0 0.03
write_sound -n ping-rejected synth 0.45 square 620:380 gain -9 fade t 0.005 0 0.05
print_measurements
