<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#191816</color>
    <color name="text_primary">#F5F2EE</color>
    <color name="text_muted">#A9A29A</color>
    <color name="border">#3A3733</color>
    <color name="accent">#FF9A3D</color>
    <color name="accent_surface">#3A2714</color>
</resources>
