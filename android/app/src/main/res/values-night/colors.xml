<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0F1115</color>
    <color name="surface_elevated">#2E333F</color>
    <color name="text_secondary">#A2A8B7</color>
    <color name="brand">#5B9DFF</color>
    <color name="on_brand">#06142B</color>
    <color name="ripple">#29F3F4F7</color>
</resources>
