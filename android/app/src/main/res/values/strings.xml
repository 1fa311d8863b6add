<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Porthole</string>

    <string name="channel_min">Floating map (minimum priority)</string>
    <string name="channel_low">Floating map (low priority)</string>
    <string name="channel_default">Floating map (default priority)</string>
    <string name="channel_high">Floating map (high priority)</string>
    <string name="channel_alerts">When the map stops</string>

    <!-- Shown until JavaScript sends the notification's content. -->
    <string name="notification_starting_title">Starting</string>
    <string name="notification_starting_text">Tap to open Porthole</string>
    <string name="notification_stop_action">Stop</string>

    <string name="alert_overlay_permission_title">Overlay permission needed</string>
    <string name="alert_overlay_permission_text">Tap to allow drawing over apps</string>
    <string name="alert_start_refused_title">Tap to start</string>
    <string name="alert_start_refused_text">Android stopped the floating map</string>

    <string name="widget_label">Floating map</string>
    <string name="widget_description">Show or hide the floating map</string>
    <string name="widget_shown">Floating map is shown. Hide it</string>
    <string name="widget_hidden">Floating map is hidden. Show it</string>
    <string name="widget_stopped">Floating map is stopped. Start it</string>
    <string name="widget_permission_missing">Floating map needs a permission. Open Porthole</string>
</resources>
