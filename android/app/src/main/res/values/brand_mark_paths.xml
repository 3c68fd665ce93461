<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/art/brand-mark.svg, in a 32 by 32 viewport. -->
<resources>
    <string name="brand_mark_track_path" translatable="false">M16,3a13,13 0,1 1,0,26a13,13 0,1 1,0,-26z</string>
    <string name="brand_mark_arc_path" translatable="false">M16,3a13,13 0,1 1,-13,13</string>
    <string name="brand_mark_pause_path" translatable="false">M13,12v8M19,12v8</string>
</resources>
