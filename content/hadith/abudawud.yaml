# The tr, en and de renderings are model-translated.
- source: abudawud:1314
  moods: [weariness]
  premium: true
  ar: مَا مِنِ امْرِئٍ تَكُونُ لَهُ صَلَاةٌ بِلَيْلٍ يَغْلِبُهُ عَلَيْهَا نَوْمٌ إِلَّا كُتِبَ لَهُ أَجْرُ صَلَاتِهِ وَكَانَ نَوْمُهُ عَلَيْهِ صَدَقَةً
  tr: Gece namazı kılmayı âdet edinen kimse uykusuna yenik düşerse ona namazının sevabı yine yazılır; uykusu da kendisine verilmiş bir sadaka olur.
  en: Whenever someone who usually prays at night is overcome by sleep, the reward of their prayer is still recorded for them, and their sleep is a charity given to them.
  de: Wer nachts zu beten pflegt und vom Schlaf überwältigt wird, dem wird der Lohn seines Gebets dennoch gutgeschrieben, und sein Schlaf ist eine milde Gabe für ihn.

- source: abudawud:1488
  moods: [hope, sadness]
  ar: إِنَّ رَبَّكُمْ تَبَارَكَ وَتَعَالَى حَيِيٌّ كَرِيمٌ يَسْتَحْيِي مِنْ عَبْدِهِ إِذَا رَفَعَ يَدَيْهِ إِلَيْهِ أَنْ يَرُدَّهُمَا صِفْرًا
  tr: Şanı yüce Rabbiniz hayâ sahibidir, cömerttir. Kulu ellerini O’na kaldırdığında onları boş çevirmekten hayâ eder.
  en: Your Lord, Blessed and Exalted, is modest and generous. When His servant raises his hands to Him, He shies from sending them back empty.
  de: Euer Herr, der Segensreiche und Erhabene, ist feinfühlig und großzügig. Erhebt Sein Diener die Hände zu Ihm, so scheut Er sich, sie leer zurückkehren zu lassen.

- source: abudawud:1521
  moods: [regret]
  premium: true
  ar: مَا مِنْ عَبْدٍ يُذْنِبُ ذَنْبًا فَيُحْسِنُ الطُّهُورَ ثُمَّ يَقُومُ فَيُصَلِّي رَكْعَتَيْنِ ثُمَّ يَسْتَغْفِرُ اللَّهَ إِلَّا غَفَرَ اللَّهُ لَهُ
  tr: Bir kul günah işler, ardından güzelce abdest alır, kalkıp iki rekât namaz kılar ve Allah’tan bağışlanma dilerse Allah onu mutlaka bağışlar.
  en: Whenever a servant commits a sin, then performs ablution well, stands to pray two rak‘ahs and asks Allah’s forgiveness, Allah forgives them.
  de: Wann immer ein Diener eine Sünde begeht, sich dann sorgfältig reinigt, zwei Gebetseinheiten verrichtet und Allah um Vergebung bittet, vergibt Allah ihm.

- source: abudawud:1522
  moods: [gratitude]
  ar: اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ
  tr: Allah’ım! Seni anmam, sana şükretmem ve sana güzelce kulluk etmem için bana yardım et.
  en: O Allah, help me to remember You, to thank You and to worship You well.
  de: O Allah, hilf mir, Deiner zu gedenken, Dir zu danken und Dir auf schöne Weise zu dienen.

- source: abudawud:1525
  moods: [anxiety, fear]
  premium: true
  ar: اللَّهُ اللَّهُ رَبِّي لَا أُشْرِكُ بِهِ شَيْئًا
  tr: Allah, Allah’tır benim Rabbim. O’na hiçbir şeyi ortak koşmam.
  en: Allah, Allah is my Lord. I associate nothing with Him.
  de: Allah, Allah ist mein Herr. Ich geselle Ihm nichts bei.

- source: abudawud:3201
  moods: [grief]
  premium: true
  ar: اللَّهُمَّ اغْفِرْ لِحَيِّنَا وَمَيِّتِنَا وَصَغِيرِنَا وَكَبِيرِنَا وَذَكَرِنَا وَأُنْثَانَا وَشَاهِدِنَا وَغَائِبِنَا اللَّهُمَّ مَنْ أَحْيَيْتَهُ مِنَّا فَأَحْيِهِ عَلَى الْإِيمَانِ وَمَنْ تَوَفَّيْتَهُ مِنَّا فَتَوَفَّهُ عَلَى الْإِسْلَامِ
  tr: Allah’ım! Dirimizi ve ölümüzü, küçüğümüzü ve büyüğümüzü, erkeğimizi ve kadınımızı, burada olanımızı ve olmayanımızı bağışla. Allah’ım! İçimizden yaşattıklarını iman üzere yaşat, vefat ettirdiklerini İslam üzere vefat ettir.
  en: O Allah, forgive our living and our dead, our young and our old, our men and our women, those present and those absent. O Allah, whomever of us You keep alive, let them live in faith, and whomever of us You take, let them die in Islam.
  de: O Allah, vergib unseren Lebenden und Toten, unseren Jungen und Alten, unseren Männern und Frauen, den Anwesenden und den Abwesenden. O Allah, wen von uns Du leben lässt, den lass im Glauben leben, und wen von uns Du abberufst, den berufe im Islam ab.

- source: abudawud:4084
  moods: [anger]
  premium: true
  ar: وَإِنِ امْرُؤٌ شَتَمَكَ وَعَيَّرَكَ بِمَا يَعْلَمُ فِيكَ فَلَا تُعَيِّرْهُ بِمَا تَعْلَمُ فِيهِ فَإِنَّمَا وَبَالُ ذَلِكَ عَلَيْهِ
  tr: Biri sana söver ve sende bildiği bir kusurla seni ayıplarsa sen onu, onda bildiğin kusurla ayıplama. Bunun vebali yalnız onadır.
  en: If someone insults you and shames you with what he knows of you, do not shame him with what you know of him. The burden of it is his alone.
  de: Wenn dich jemand beschimpft und mit dem bloßstellt, was er von dir weiß, dann stell ihn nicht mit dem bloß, was du von ihm weißt. Die Last dafür trägt er allein.

- source: abudawud:4782
  moods: [anger]
  ar: إِذَا غَضِبَ أَحَدُكُمْ وَهُوَ قَائِمٌ فَلْيَجْلِسْ فَإِنْ ذَهَبَ عَنْهُ الْغَضَبُ وَإِلَّا فَلْيَضْطَجِعْ
  tr: Biriniz ayaktayken öfkelenirse otursun. Öfkesi geçerse ne âlâ; geçmezse uzansın.
  en: If you become angry while standing, sit down. If the anger leaves you, good; if not, lie down.
  de: Wird einer von euch im Stehen zornig, soll er sich setzen. Vergeht der Zorn, ist es gut; wenn nicht, soll er sich hinlegen.

- source: abudawud:4800
  moods: [anger]
  ar: أَنَا زَعِيمٌ بِبَيْتٍ فِي رَبَضِ الْجَنَّةِ لِمَنْ تَرَكَ الْمِرَاءَ وَإِنْ كَانَ مُحِقًّا وَبِبَيْتٍ فِي وَسَطِ الْجَنَّةِ لِمَنْ تَرَكَ الْكَذِبَ وَإِنْ كَانَ مَازِحًا وَبِبَيْتٍ فِي أَعْلَى الْجَنَّةِ لِمَنْ حَسَّنَ خُلُقَهُ
  tr: Haklı bile olsa tartışmayı bırakana cennetin kenarında, şaka bile olsa yalanı bırakana cennetin ortasında, ahlakını güzelleştirene de cennetin en yüksek yerinde bir köşk verileceğine kefilim.
  en: I guarantee a house at the edge of Paradise for whoever gives up arguing even when right, a house in the middle of Paradise for whoever gives up lying even in jest, and a house in the highest part of Paradise for whoever makes their character good.
  de: Ich bürge für ein Haus am Rand des Paradieses für den, der das Streiten lässt, auch wenn er recht hat, für ein Haus in seiner Mitte für den, der das Lügen lässt, auch im Scherz, und für ein Haus in seiner höchsten Höhe für den, der seinen Charakter veredelt.

- source: abudawud:4811
  moods: [gratitude]
  ar: لَا يَشْكُرُ اللَّهَ مَنْ لَا يَشْكُرُ النَّاسَ
  tr: İnsanlara teşekkür etmeyen, Allah’a da şükretmiş olmaz.
  en: Whoever does not thank people does not thank Allah.
  de: Wer den Menschen nicht dankt, dankt auch Allah nicht.

- source: abudawud:4985
  moods: [weariness, peace]
  ar: يَا بِلَالُ أَقِمِ الصَّلَاةَ أَرِحْنَا بِهَا
  tr: Ey Bilal! Namaz için kamet getir de bizi onunla rahatlat.
  en: Bilal, call us to stand for prayer. Give us rest through it.
  de: Bilal, ruf zum Gebet. Verschaffe uns damit Ruhe.

- source: abudawud:5088
  moods: [fear, anxiety]
  ar: بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ وَهُوَ السَّمِيعُ الْعَلِيمُ
  tr: Adı anılınca yerde ve gökte hiçbir şeyin zarar veremeyeceği Allah’ın adıyla. O her şeyi işitendir, her şeyi bilendir.
  en: In the name of Allah, with whose name nothing on earth or in heaven can do harm. He is the All-Hearing, the All-Knowing.
  de: Im Namen Allahs, mit dessen Namen nichts auf der Erde und nichts im Himmel schaden kann. Er ist der Allhörende, der Allwissende.
