# The tr, en and de renderings are model-translated.
- source: ibnmajah:1597
  moods: [patience]
  premium: true
  ar: 'يَقُولُ اللَّهُ سُبْحَانَهُ: ابْنَ آدَمَ إِنْ صَبَرْتَ وَاحْتَسَبْتَ عِنْدَ الصَّدْمَةِ الْأُولَى لَمْ أَرْضَ لَكَ ثَوَابًا دُونَ الْجَنَّةِ'
  tr: 'Yüce Allah şöyle buyurur: “Ey Âdemoğlu! Musibetin ilk anında sabreder ve ecrini benden beklersen senin için cennetten daha az bir karşılığa razı olmam.”'
  en: 'Allah, glory be to Him, says: “Child of Adam, if you are patient at the first shock and hope for My reward, I will accept no reward for you less than Paradise.”'
  de: 'Allah, gepriesen sei Er, sagt: „Kind Adams, wenn du bei der ersten Erschütterung geduldig bist und auf Meinen Lohn hoffst, ist Mir für dich kein geringerer Lohn recht als das Paradies.“'

- source: ibnmajah:2144
  moods: [anxiety, patience]
  premium: true
  ar: أَيُّهَا النَّاسُ اتَّقُوا اللَّهَ وَأَجْمِلُوا فِي الطَّلَبِ فَإِنَّ نَفْسًا لَنْ تَمُوتَ حَتَّى تَسْتَوْفِيَ رِزْقَهَا وَإِنْ أَبْطَأَ عَنْهَا
  tr: Ey insanlar! Allah’a karşı gelmekten sakının ve rızkınızı güzel yoldan arayın. Çünkü hiç kimse, gecikse bile rızkını tamamen almadan ölmez.
  en: O people, be mindful of Allah and seek your living in a good way. For no soul will die before it has received its provision in full, even if it is slow to come.
  de: Ihr Menschen, seid gottesfürchtig und sucht euren Unterhalt auf gute Weise. Denn niemand stirbt, ehe er seine Versorgung ganz erhalten hat, auch wenn sie auf sich warten lässt.

- source: ibnmajah:3792
  moods: [loneliness, peace]
  ar: إِنَّ اللَّهَ عَزَّ وَجَلَّ يَقُولُ أَنَا مَعَ عَبْدِي إِذَا هُوَ ذَكَرَنِي وَتَحَرَّكَتْ بِي شَفَتَاهُ
  tr: 'Yüce Allah şöyle buyurur: “Kulum beni andığında, dudakları benim adımla kıpırdadığında ben onunla beraberim.”'
  en: 'Allah, the Mighty and Majestic, says: “I am with My servant when he remembers Me and his lips move with My name.”'
  de: 'Allah, der Mächtige und Erhabene, sagt: „Ich bin bei Meinem Diener, wenn er Meiner gedenkt und seine Lippen sich mit Meinem Namen bewegen.“'

- source: ibnmajah:4032
  moods: [anger, patience]
  premium: true
  ar: الْمُؤْمِنُ الَّذِي يُخَالِطُ النَّاسَ وَيَصْبِرُ عَلَى أَذَاهُمْ أَعْظَمُ أَجْرًا مِنَ الْمُؤْمِنِ الَّذِي لَا يُخَالِطُ النَّاسَ وَلَا يَصْبِرُ عَلَى أَذَاهُمْ
  tr: İnsanların arasına karışıp onların eziyetine sabreden müminin sevabı, aralarına karışmayan ve eziyetlerine sabretmeyen müminin sevabından daha büyüktür.
  en: The believer who mixes with people and bears their hurt with patience has a greater reward than the believer who neither mixes with them nor bears their hurt.
  de: Der Gläubige, der unter Menschen geht und ihre Kränkungen geduldig erträgt, hat größeren Lohn als der Gläubige, der nicht unter Menschen geht und ihre Kränkungen nicht erträgt.

- source: ibnmajah:4164
  moods: [anxiety, hope]
  ar: لَوْ أَنَّكُمْ تَوَكَّلْتُمْ عَلَى اللَّهِ حَقَّ تَوَكُّلِهِ لَرَزَقَكُمْ كَمَا يَرْزُقُ الطَّيْرَ تَغْدُو خِمَاصًا وَتَرُوحُ بِطَانًا
  tr: Allah’a gereği gibi tevekkül etseydiniz, kuşları rızıklandırdığı gibi sizi de rızıklandırırdı. Onlar sabah aç çıkar, akşam tok dönerler.
  en: 'If you relied on Allah as He should be relied on, He would provide for you as He provides for the birds: they set out hungry in the morning and return full in the evening.'
  de: 'Würdet ihr auf Allah vertrauen, wie es Ihm gebührt, so versorgte Er euch, wie Er die Vögel versorgt: Morgens fliegen sie hungrig aus, und abends kehren sie satt zurück.'

- source: ibnmajah:4252
  moods: [regret]
  ar: النَّدَمُ تَوْبَةٌ
  tr: Pişmanlık tövbedir.
  en: Regret is repentance.
  de: Reue ist Umkehr.
