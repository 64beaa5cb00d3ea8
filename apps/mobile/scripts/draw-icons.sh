#!/bin/sh
# Draws the app's icons from assets/mark.svg. Needs rsvg-convert (librsvg).
set -eu
cd "$(dirname "$0")/../assets"

draw() { # file, side, side of the mark, background
  margin=$((($2 - $3) / 2))
  rsvg-convert mark.svg --output "$1" --page-width "$2" --page-height "$2" \
    --width "$3" --height "$3" --left "$margin" --top "$margin" --background-color "$4"
}

draw icon.png 1024 680 '#0a0a0a'
draw adaptive-icon.png 1024 480 transparent
draw splash.png 512 320 transparent
draw favicon.png 96 80 '#0a0a0a'
