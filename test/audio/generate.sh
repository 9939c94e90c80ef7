#!/usr/bin/env bash
# Regenerates the tagged audio files of this directory. It needs ffmpeg; the tests do not.
set -euo pipefail
cd "$(dirname "$0")"

for extension in mp3 m4a flac ogg; do
  ffmpeg -loglevel error -y -f lavfi -i anullsrc=sample_rate=8000:channel_layout=mono -t 0.2 \
    -bitexact -metadata_header_padding 0 -metadata artist='Odile Ngomé & 東京' "silence.$extension"
done
