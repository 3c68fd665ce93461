<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- These match the tokens in src/libs/theme. -->
    <color name="background">#FFFFFF</color>
    <color name="text_primary">#26231F</color>
    <color name="text_muted">#6B655E</color>
    <color name="border">#E6E2DC</color>
    <color name="accent">#DD6B0A</color>
    <color name="accent_surface">#FFEEDC</color>

    <!-- Launchers cache the icon, so it has no dark variant. -->
    <color name="launcher_background">#FFFFFF</color>
</resources>
