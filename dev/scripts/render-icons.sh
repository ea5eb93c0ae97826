#!/bin/sh
# Renders the PNG icons from src/assets/logo.svg. Requires rsvg-convert and ImageMagick.
set -eu

ios_assets=ios/Vetiver/Images.xcassets
app_icon=$ios_assets/AppIcon.appiconset

render_logo() {
  rsvg-convert --width "$1" src/assets/logo.svg
}

# Draws the logo on the background $1, above the center because its lower half is heavier.
# The App Store rejects an icon that has an alpha channel.
render_app_icon() {
  render_logo 660 | convert -size 1024x1024 "$1" png:- -gravity center -geometry +0-16 \
    -composite -alpha off -strip "PNG24:$app_icon/$2"
}

render_app_icon 'gradient:#119FB3-#064E5B' light.png
render_app_icon 'gradient:#14363D-#061E23' dark.png
render_app_icon 'xc:black' tinted.png

for scale in 2 3; do
  render_logo $((96 * scale)) >"$ios_assets/SplashLogo.imageset/logo@${scale}x.png"
done

# Android 7 has no adaptive icons.
for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  density=${entry%:*}
  size=${entry#*:}
  convert "$app_icon/light.png" \
    \( -size 1024x1024 xc:black -fill white -draw 'circle 512,512 512,24' \) \
    -alpha off -compose CopyOpacity -composite -resize "$size" -strip \
    "PNG32:android/app/src/main/res/mipmap-$density/ic_launcher.png"
done
