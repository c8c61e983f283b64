<resources>
    <string name="widget_verse_name">Vers des Tages</string>
    <string name="widget_verse_description">Jeden Tag ein neuer Vers aus dem Koran.</string>
    <string name="widget_prayer_name">Gebetszeit</string>
    <string name="widget_prayer_description">Die Zeit bis zum nächsten Gebet.</string>
    <string name="widget_fasting_name">Fasten</string>
    <string name="widget_fasting_description">Imsak und Iftar mit Countdown.</string>
    <string name="widget_not_set_up">Öffne Ferah und wähle deine Stadt.</string>
    <string name="widget_prayer_preview_target">Asr</string>
    <string name="widget_fasting_preview_target">Iftar</string>
</resources>
