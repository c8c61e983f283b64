# The tr, en and de renderings are model-translated.
- source: bukhari:10
  moods: [anger]
  premium: true
  ar: الْمُسْلِمُ مَنْ سَلِمَ الْمُسْلِمُونَ مِنْ لِسَانِهِ وَيَدِهِ
  tr: Müslüman, dilinden ve elinden Müslümanların güvende olduğu kimsedir.
  en: A Muslim is one from whose tongue and hand other Muslims are safe.
  de: Ein Muslim ist der, vor dessen Zunge und Hand die Muslime sicher sind.

- source: bukhari:38
  moods: []
  ar: مَنْ صَامَ رَمَضَانَ إِيمَانًا وَاحْتِسَابًا غُفِرَ لَهُ مَا تَقَدَّمَ مِنْ ذَنْبِهِ
  tr: Kim inanarak ve sevabını Allah’tan bekleyerek Ramazan orucunu tutarsa geçmiş günahları bağışlanır.
  en: Whoever fasts Ramadan with faith and in hope of Allah’s reward is forgiven their past sins.
  de: Wer im Ramadan aus Glauben und in der Hoffnung auf Allahs Lohn fastet, dem werden seine vergangenen Sünden vergeben.

- source: bukhari:39
  moods: [weariness]
  ar: إِنَّ الدِّينَ يُسْرٌ، وَلَنْ يُشَادَّ الدِّينَ أَحَدٌ إِلَّا غَلَبَهُ، فَسَدِّدُوا وَقَارِبُوا وَأَبْشِرُوا، وَاسْتَعِينُوا بِالْغَدْوَةِ وَالرَّوْحَةِ وَشَيْءٍ مِنَ الدُّلْجَةِ
  tr: Din kolaylıktır. Kim dini kendine zorlaştırırsa ona yenik düşer. Öyleyse doğruyu hedefleyin, elinizden geldiğince ona yaklaşın ve sevinin. Sabahın, akşamüstünün ve biraz da gecenin vaktinden destek alın.
  en: The religion is ease. Whoever makes it hard on themselves is overcome by it. So aim for what is right, come as close as you can, and take heart. Draw help from the morning, the afternoon and a little of the night.
  de: Die Religion ist leicht. Wer sie sich schwer macht, den überwältigt sie. So strebt das Rechte an, kommt ihm nahe und seid guten Mutes. Nehmt den Morgen, den Nachmittag und ein wenig von der Nacht zu Hilfe.

- source: bukhari:212
  moods: [weariness]
  ar: إِذَا نَعَسَ أَحَدُكُمْ وَهُوَ يُصَلِّي فَلْيَرْقُدْ حَتَّى يَذْهَبَ عَنْهُ النَّوْمُ
  tr: Birinizin namaz kılarken uykusu gelirse uykusu geçinceye kadar yatıp uyusun.
  en: If one of you grows drowsy while praying, let them sleep until the drowsiness has passed.
  de: Wird einer von euch beim Beten schläfrig, soll er schlafen, bis die Müdigkeit vergangen ist.

- source: bukhari:481
  moods: [loneliness]
  ar: إِنَّ الْمُؤْمِنَ لِلْمُؤْمِنِ كَالْبُنْيَانِ، يَشُدُّ بَعْضُهُ بَعْضًا
  tr: Mümin mümin için, parçaları birbirini destekleyen bir bina gibidir.
  en: Believers are to one another like a building whose parts hold each other up.
  de: Die Gläubigen sind füreinander wie ein Bauwerk, dessen Teile einander stützen.

- source: bukhari:1145
  moods: [loneliness, hope, regret]
  ar: يَنْزِلُ رَبُّنَا تَبَارَكَ وَتَعَالَى كُلَّ لَيْلَةٍ إِلَى السَّمَاءِ الدُّنْيَا حِينَ يَبْقَى ثُلُثُ اللَّيْلِ الْآخِرُ يَقُولُ مَنْ يَدْعُونِي فَأَسْتَجِيبَ لَهُ مَنْ يَسْأَلُنِي فَأُعْطِيَهُ مَنْ يَسْتَغْفِرُنِي فَأَغْفِرَ لَهُ
  tr: 'Şanı yüce Rabbimiz her gece, gecenin son üçte biri kaldığında dünya semasına iner ve şöyle buyurur: “Kim bana dua eder, duasını kabul edeyim? Kim benden ister, ona vereyim? Kim benden bağışlanma diler, onu bağışlayayım?”'
  en: 'Every night, when its last third remains, our Lord, Blessed and Exalted, descends to the nearest heaven and says: “Who is calling on Me, that I may answer? Who is asking of Me, that I may give? Who is seeking My forgiveness, that I may forgive?”'
  de: 'Jede Nacht, wenn ihr letztes Drittel bleibt, kommt unser Herr, der Segensreiche und Erhabene, zum untersten Himmel herab und sagt: „Wer ruft Mich, dass Ich ihn erhöre? Wer bittet Mich, dass Ich ihm gebe? Wer sucht Meine Vergebung, dass Ich ihm vergebe?“'

- source: bukhari:1150
  moods: [weariness]
  ar: لِيُصَلِّ أَحَدُكُمْ نَشَاطَهُ، فَإِذَا فَتَرَ فَلْيَقْعُدْ
  tr: Her biriniz dinç olduğu sürece (nafile) namaz kılsın; yorulunca otursun.
  en: Offer [voluntary] prayer for as long as you have energy, and when you tire, sit down.
  de: Jeder von euch soll (freiwillig) beten, solange er bei Kräften ist. Wird er müde, soll er sich setzen.

- source: bukhari:1283
  moods: [patience]
  premium: true
  ar: إِنَّمَا الصَّبْرُ عِنْدَ الصَّدْمَةِ الْأُولَى
  tr: Asıl sabır, musibetin ilk anında gösterilendir.
  en: True patience is shown at the first shock.
  de: Wahre Geduld zeigt sich im ersten Augenblick der Erschütterung.

- source: bukhari:1284
  moods: [grief, patience]
  ar: إِنَّ لِلَّهِ مَا أَخَذَ وَلَهُ مَا أَعْطَى وَكُلٌّ عِنْدَهُ بِأَجَلٍ مُسَمًّى
  tr: Aldığı da Allah’ındır, verdiği de. O’nun katında her şeyin belirli bir süresi vardır.
  en: To Allah belongs what He takes, and to Him belongs what He gives. With Him, everything has an appointed time.
  de: Allah gehört, was Er nimmt, und Ihm gehört, was Er gibt. Alles hat bei Ihm eine festgesetzte Frist.

- source: bukhari:1303
  moods: [grief, sadness]
  ar: إِنَّ الْعَيْنَ تَدْمَعُ، وَالْقَلْبَ يَحْزَنُ، وَلَا نَقُولُ إِلَّا مَا يَرْضَى رَبُّنَا، وَإِنَّا بِفِرَاقِكَ يَا إِبْرَاهِيمُ لَمَحْزُونُونَ
  tr: Göz yaşarır, kalp hüzünlenir; biz ise ancak Rabbimizin razı olacağı sözü söyleriz. Ey (oğlum) İbrahim! Senden ayrıldığımız için gerçekten üzgünüz.
  en: The eye weeps and the heart grieves, and we say only what pleases our Lord. We are truly grieved to part from you, Ibrahim [my son].
  de: Das Auge weint und das Herz trauert, doch wir sagen nur, was unserem Herrn gefällt. Der Abschied von dir, (mein Sohn) Ibrahim, macht uns wahrlich traurig.

- source: bukhari:1469
  moods: [patience]
  ar: وَمَنْ يَتَصَبَّرْ يُصَبِّرْهُ اللَّهُ، وَمَا أُعْطِيَ أَحَدٌ عَطَاءً خَيْرًا وَأَوْسَعَ مِنَ الصَّبْرِ
  tr: Kim sabretmeye gayret ederse Allah ona sabır verir. Hiç kimseye sabırdan daha hayırlı ve daha geniş bir nimet verilmemiştir.
  en: Whoever strives to be patient, Allah gives them patience. No one has been given a better or more abundant gift than patience.
  de: Wer sich um Geduld bemüht, dem schenkt Allah Geduld. Niemandem wurde eine bessere und reichere Gabe gegeben als die Geduld.

- source: bukhari:1904
  moods: []
  ar: وَالصِّيَامُ جُنَّةٌ، وَإِذَا كَانَ يَوْمُ صَوْمِ أَحَدِكُمْ، فَلَا يَرْفُثْ وَلَا يَصْخَبْ، فَإِنْ سَابَّهُ أَحَدٌ، أَوْ قَاتَلَهُ فَلْيَقُلْ إِنِّي امْرُؤٌ صَائِمٌ
  tr: Oruç bir kalkandır. Biriniz oruçlu olduğu gün çirkin söz söylemesin, bağırıp çağırmasın. Biri ona söver veya sataşırsa, “Ben oruçluyum” desin.
  en: Fasting is a shield. On a day when you fast, do not speak indecently or shout. If someone insults you or picks a fight, say, “I am fasting.”
  de: 'Das Fasten ist ein Schild. Wer von euch fastet, soll an diesem Tag nicht unanständig reden und nicht schreien. Beschimpft ihn jemand oder sucht Streit, soll er sagen: „Ich faste.“'

- source: bukhari:1923
  moods: []
  ar: تَسَحَّرُوا فَإِنَّ فِي السَّحُورِ بَرَكَةً
  tr: Sahur yapın; çünkü sahurda bereket vardır.
  en: Eat the meal before dawn, for there is blessing in it.
  de: Nehmt die Mahlzeit vor der Morgendämmerung ein, denn in ihr liegt Segen.

- source: bukhari:2442
  moods: [loneliness]
  premium: true
  ar: الْمُسْلِمُ أَخُو الْمُسْلِمِ، لَا يَظْلِمُهُ وَلَا يُسْلِمُهُ، وَمَنْ كَانَ فِي حَاجَةِ أَخِيهِ كَانَ اللَّهُ فِي حَاجَتِهِ
  tr: Müslüman Müslümanın kardeşidir; ona haksızlık etmez, onu yüzüstü bırakmaz. Kim kardeşinin ihtiyacına koşarsa Allah da onun ihtiyacını giderir.
  en: 'A Muslim is a brother to every Muslim: he neither wrongs him nor abandons him. Whoever attends to his brother’s need, Allah attends to his.'
  de: 'Der Muslim ist des Muslims Bruder: Er tut ihm kein Unrecht und lässt ihn nicht im Stich. Wer für seinen Bruder da ist, wenn dieser etwas braucht, für den ist Allah da, wenn er etwas braucht.'

- source: bukhari:2661
  moods: [regret]
  ar: فَإِنَّ الْعَبْدَ إِذَا اعْتَرَفَ بِذَنْبِهِ ثُمَّ تَابَ تَابَ اللَّهُ عَلَيْهِ
  tr: Kul günahını itiraf edip tövbe ederse Allah onun tövbesini kabul eder.
  en: When a servant admits their sin and then repents, Allah accepts their repentance.
  de: Gesteht ein Diener seine Sünde ein und bereut sie, so nimmt Allah seine Reue an.

- source: bukhari:2992
  moods: [loneliness, anxiety]
  ar: يَا أَيُّهَا النَّاسُ، ارْبَعُوا عَلَى أَنْفُسِكُمْ، فَإِنَّكُمْ لَا تَدْعُونَ أَصَمَّ وَلَا غَائِبًا، إِنَّهُ مَعَكُمْ، إِنَّهُ سَمِيعٌ قَرِيبٌ، تَبَارَكَ اسْمُهُ وَتَعَالَى جَدُّهُ
  tr: Ey insanlar! Kendinizi yormayın. Siz işitmeyen veya uzakta olan birine seslenmiyorsunuz. O sizinle beraberdir; işitendir, çok yakındır. O’nun adı mübarek, şanı yücedir.
  en: O people, be gentle with yourselves. You are not calling on one who is deaf or absent. He is with you; He hears and He is near. Blessed is His name and exalted His majesty.
  de: Ihr Menschen, schont euch. Ihr ruft keinen an, der taub oder abwesend wäre. Er ist bei euch; Er hört und ist nah. Segensreich ist Sein Name und erhaben Seine Majestät.

- source: bukhari:2996
  moods: [weariness]
  ar: إِذَا مَرِضَ الْعَبْدُ أَوْ سَافَرَ، كُتِبَ لَهُ مِثْلُ مَا كَانَ يَعْمَلُ مُقِيمًا صَحِيحًا
  tr: Kul hastalandığında veya yolculuğa çıktığında, evindeyken ve sağlıklıyken yaptığı amellerin aynısı ona yazılır.
  en: When a servant falls ill or travels, the same deeds are recorded for them as they used to do when at home and in good health.
  de: Wird ein Diener Allahs krank oder ist er auf Reisen, so wird ihm dasselbe gutgeschrieben, was er daheim und gesund zu tun pflegte.

- source: bukhari:3244
  moods: [hope]
  premium: true
  ar: قَالَ اللَّهُ أَعْدَدْتُ لِعِبَادِي الصَّالِحِينَ مَا لَا عَيْنٌ رَأَتْ، وَلَا أُذُنٌ سَمِعَتْ، وَلَا خَطَرَ عَلَى قَلْبِ بَشَرٍ
  tr: 'Allah şöyle buyurdu: “Salih kullarım için hiçbir gözün görmediği, hiçbir kulağın işitmediği ve hiçbir insanın aklından geçmeyen nimetler hazırladım.”'
  en: 'Allah said: “I have prepared for My righteous servants what no eye has seen, no ear has heard and no human heart has imagined.”'
  de: 'Allah hat gesagt: „Ich habe für Meine rechtschaffenen Diener bereitet, was kein Auge gesehen, kein Ohr gehört und kein Menschenherz je erahnt hat.“'

- source: bukhari:3282
  moods: [anger]
  ar: إِنِّي لَأَعْلَمُ كَلِمَةً لَوْ قَالَهَا ذَهَبَ عَنْهُ مَا يَجِدُ، لَوْ قَالَ أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ، ذَهَبَ عَنْهُ مَا يَجِدُ
  tr: Ben bir söz biliyorum ki (öfkelenen bu kişi) onu söylese öfkesi geçer. “Şeytandan Allah’a sığınırım” dese öfkesi geçer.
  en: I know words that would take away what he feels [of anger], if he said them. If he said, “I seek refuge in Allah from Satan,” what he feels would leave him.
  de: 'Ich kenne ein Wort: Würde er es sprechen, verginge, was er (an Zorn) empfindet. Würde er sagen: „Ich suche Zuflucht bei Allah vor dem Satan“, so verginge, was er empfindet.'

- source: bukhari:3615
  moods: [sadness, fear, loneliness]
  ar: لَا تَحْزَنْ، إِنَّ اللَّهَ مَعَنَا
  tr: Üzülme, Allah bizimle beraberdir.
  en: Do not grieve. Allah is with us.
  de: Sei nicht traurig. Allah ist mit uns.

- source: bukhari:3653
  moods: [fear, loneliness]
  ar: مَا ظَنُّكَ يَا أَبَا بَكْرٍ بِاثْنَيْنِ اللَّهُ ثَالِثُهُمَا
  tr: Ey Ebu Bekir! Üçüncüleri Allah olan iki kişi hakkında ne düşünürsün?
  en: What do you think, Abu Bakr, of two who have Allah with them as their third?
  de: Was denkst du, Abu Bakr, von zweien, deren Dritter Allah ist?

- source: bukhari:5009
  moods: [fear]
  premium: true
  ar: مَنْ قَرَأَ بِالْآيَتَيْنِ مِنْ آخِرِ سُورَةِ الْبَقَرَةِ فِي لَيْلَةٍ كَفَتَاهُ
  tr: Kim geceleyin Bakara suresinin son iki ayetini okursa bunlar ona yeter.
  en: The last two verses of Surah al-Baqarah are enough for whoever recites them at night.
  de: Wer in einer Nacht die letzten beiden Verse der Sure al-Baqara liest, dem genügen sie.

- source: bukhari:5199
  moods: [weariness]
  ar: صُمْ وَأَفْطِرْ، وَقُمْ وَنَمْ، فَإِنَّ لِجَسَدِكَ عَلَيْكَ حَقًّا، وَإِنَّ لِعَيْنِكَ عَلَيْكَ حَقًّا، وَإِنَّ لِزَوْجِكَ عَلَيْكَ حَقًّا
  tr: Bazen (nafile) oruç tut, bazen tutma. Gece hem namaz kıl hem uyu. Çünkü bedeninin sende hakkı var, gözünün sende hakkı var, eşinin sende hakkı var.
  en: Fast [voluntarily] on some days and not on others; pray at night, and also sleep. For your body has a right over you, your eyes have a right over you, and your spouse has a right over you.
  de: Faste (freiwillig) an manchen Tagen und an anderen nicht; bete nachts, aber schlafe auch. Denn dein Körper hat dir gegenüber ein Recht, deine Augen haben dir gegenüber ein Recht, und dein Ehepartner hat dir gegenüber ein Recht.

- source: bukhari:5269
  moods: [anxiety, regret]
  premium: true
  ar: إِنَّ اللَّهَ تَجَاوَزَ عَنْ أُمَّتِي مَا حَدَّثَتْ بِهِ أَنْفُسَهَا، مَا لَمْ تَعْمَلْ أَوْ تَتَكَلَّمْ
  tr: Allah, yapmadıkları veya dile getirmedikleri sürece ümmetimin içinden geçen düşünceleri bağışlamıştır.
  en: Allah has pardoned my community for the thoughts that pass through their minds, as long as they do not act on them or speak them.
  de: Allah sieht meiner Gemeinschaft die Gedanken nach, die ihr durch den Sinn gehen, solange sie nicht danach handelt oder sie ausspricht.

- source: bukhari:5641
  moods: [sadness, weariness, anxiety]
  ar: مَا يُصِيبُ الْمُسْلِمَ مِنْ نَصَبٍ وَلَا وَصَبٍ وَلَا هَمٍّ وَلَا حُزْنٍ وَلَا أَذًى وَلَا غَمٍّ حَتَّى الشَّوْكَةِ يُشَاكُهَا، إِلَّا كَفَّرَ اللَّهُ بِهَا مِنْ خَطَايَاهُ
  tr: Müslümanın başına gelen her yorgunluk, hastalık, kaygı, üzüntü, eziyet ve keder, hatta ona batan bir diken sebebiyle Allah mutlaka onun günahlarından bir kısmını bağışlar.
  en: No fatigue, illness, worry, sorrow, hurt or distress befalls a Muslim, not even the prick of a thorn, without Allah wiping away some of their sins through it.
  de: Keine Erschöpfung, Krankheit, Sorge, Trauer, Kränkung oder Not trifft einen Muslim, nicht einmal der Stich eines Dorns, ohne dass Allah ihm dafür etwas von seinen Sünden tilgt.

- source: bukhari:5645
  moods: [patience]
  premium: true
  ar: مَنْ يُرِدِ اللَّهُ بِهِ خَيْرًا يُصِبْ مِنْهُ
  tr: Allah, hayrını dilediği kimseyi sıkıntıyla imtihan eder.
  en: When Allah wills good for someone, He tests them with hardship.
  de: Für wen Allah Gutes will, den prüft Er mit Schwerem.

- source: bukhari:5648
  moods: [sadness, patience]
  premium: true
  ar: مَا مِنْ مُسْلِمٍ يُصِيبُهُ أَذًى شَوْكَةٌ فَمَا فَوْقَهَا، إِلَّا كَفَّرَ اللَّهُ بِهَا سَيِّئَاتِهِ، كَمَا تَحُطُّ الشَّجَرَةُ وَرَقَهَا
  tr: Bir Müslümana, ister bir diken ister daha büyüğü olsun, bir sıkıntı dokunursa Allah bununla onun günahlarını, ağacın yapraklarını döktüğü gibi döker.
  en: Whenever harm touches a Muslim, be it a thorn or something greater, Allah lets their sins fall away through it, as a tree sheds its leaves.
  de: Wann immer einen Muslim ein Leid trifft, sei es ein Dorn oder mehr, lässt Allah dafür seine Sünden abfallen, wie ein Baum seine Blätter abwirft.

- source: bukhari:5678
  moods: [hope]
  premium: true
  ar: مَا أَنْزَلَ اللَّهُ دَاءً إِلَّا أَنْزَلَ لَهُ شِفَاءً
  tr: Allah, şifasını indirmediği hiçbir hastalık indirmemiştir.
  en: Allah has sent down no illness without sending down a cure for it.
  de: Allah hat keine Krankheit herabgesandt, ohne auch eine Heilung für sie herabzusenden.

- source: bukhari:5861
  moods: [weariness, patience]
  ar: يَا أَيُّهَا النَّاسُ خُذُوا مِنَ الْأَعْمَالِ مَا تُطِيقُونَ، فَإِنَّ اللَّهَ لَا يَمَلُّ حَتَّى تَمَلُّوا، وَإِنَّ أَحَبَّ الْأَعْمَالِ إِلَى اللَّهِ مَا دَامَ وَإِنْ قَلَّ
  tr: Ey insanlar! Gücünüzün yettiği kadar amel edin. Çünkü siz usanmadıkça Allah usanmaz. Allah’ın en sevdiği amel, az da olsa devamlı olandır.
  en: O people, take on only the deeds you can manage, for Allah does not tire before you do. The deeds Allah loves most are those that continue, even if they are small.
  de: Ihr Menschen, nehmt euch nur so viel vor, wie ihr tragen könnt, denn Allah wird nicht überdrüssig, ehe ihr es werdet. Am liebsten sind Allah die beständigen Taten, auch wenn sie klein sind.

- source: bukhari:5991
  moods: [anger]
  premium: true
  ar: لَيْسَ الْوَاصِلُ بِالْمُكَافِئِ، وَلَكِنِ الْوَاصِلُ الَّذِي إِذَا قُطِعَتْ رَحِمُهُ وَصَلَهَا
  tr: Akrabalık bağını gözeten, yalnızca iyiliğe karşılık veren değildir. Asıl gözeten, kendisiyle bağ koparıldığında onu yeniden kurandır.
  en: Keeping family ties is not just returning what you receive. It is mending them when they have been cut.
  de: Die Familienbande pflegt nicht, wer nur Gleiches erwidert, sondern wer sie wieder knüpft, wenn sie zerschnitten wurden.
