<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FFFFFF</color>
    <color name="surface_elevated">#FFFFFF</color>
    <color name="text_secondary">#5B6070</color>
    <color name="brand">#1463E6</color>
    <color name="on_brand">#FFFFFF</color>
    <color name="ripple">#2914161B</color>

    <!-- The logo has no night variant. -->
    <color name="logo_background">#1463E6</color>
    <color name="logo_foreground">#FFFFFF</color>
</resources>
