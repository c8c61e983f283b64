<resources>
    <string name="widget_verse_name">Günün Ayeti</string>
    <string name="widget_verse_description">Her gün Kur’an’dan yeni bir ayet.</string>
    <string name="widget_prayer_name">Namaz Vakti</string>
    <string name="widget_prayer_description">Sıradaki vakte kalan süre.</string>
    <string name="widget_fasting_name">Oruç</string>
    <string name="widget_fasting_description">Geri sayımla imsak ve iftar vakitleri.</string>
    <string name="widget_not_set_up">Şehrini seçmek için Ferah’ı aç.</string>
    <string name="widget_prayer_preview_target">İkindi</string>
    <string name="widget_fasting_preview_target">İftar</string>
</resources>
