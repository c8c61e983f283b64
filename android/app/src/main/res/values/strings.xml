<resources>
    <string name="app_name" translatable="false">Ferah</string>
    <string name="widget_preview_countdown" translatable="false">2:25:00</string>
    <string name="widget_verse_name">Verse of the Day</string>
    <string name="widget_verse_description">A new verse from the Quran every day.</string>
    <string name="widget_prayer_name">Prayer Time</string>
    <string name="widget_prayer_description">The time left until the next prayer.</string>
    <string name="widget_fasting_name">Fasting</string>
    <string name="widget_fasting_description">Imsak and iftar, with a countdown.</string>
    <string name="widget_not_set_up">Open Ferah to choose your city.</string>
    <string name="widget_prayer_preview_target">Asr</string>
    <string name="widget_fasting_preview_target">Iftar</string>
</resources>
