# The tr, en and de renderings are model-translated.
- source: bukhari:6000
  moods: [hope]
  premium: true
  ar: جَعَلَ اللَّهُ الرَّحْمَةَ مِائَةَ جُزْءٍ، فَأَمْسَكَ عِنْدَهُ تِسْعَةً وَتِسْعِينَ جُزْءًا، وَأَنْزَلَ فِي الْأَرْضِ جُزْءًا وَاحِدًا، فَمِنْ ذَلِكَ الْجُزْءِ يَتَرَاحَمُ الْخَلْقُ، حَتَّى تَرْفَعَ الْفَرَسُ حَافِرَهَا عَنْ وَلَدِهَا خَشْيَةَ أَنْ تُصِيبَهُ
  tr: Allah rahmeti yüz parçaya ayırdı; doksan dokuzunu katında tuttu, birini yeryüzüne indirdi. Yaratılmışlar işte bu bir parçayla birbirine merhamet eder. Öyle ki kısrak, yavrusunu incitmemek için ayağını kaldırır.
  en: Allah made mercy a hundred parts. He kept ninety-nine with Him and sent one down to earth. From that one part all creatures show mercy to each other, so that a mare lifts her hoof from her foal for fear of hurting it.
  de: Allah hat die Barmherzigkeit in hundert Teile geteilt. Neunundneunzig behielt Er bei sich, einen sandte Er zur Erde. Aus diesem einen Teil sind die Geschöpfe barmherzig zueinander, sodass selbst die Stute ihren Huf hebt, um ihr Fohlen nicht zu verletzen.

- source: bukhari:6011
  moods: [loneliness]
  premium: true
  ar: تَرَى الْمُؤْمِنِينَ فِي تَرَاحُمِهِمْ وَتَوَادِّهِمْ وَتَعَاطُفِهِمْ كَمَثَلِ الْجَسَدِ إِذَا اشْتَكَى عُضْوًا تَدَاعَى لَهُ سَائِرُ جَسَدِهِ بِالسَّهَرِ وَالْحُمَّى
  tr: Müminlerin birbirlerine merhamette, sevgide ve şefkatte bir beden gibi olduklarını görürsün. Bedenin bir organı rahatsızlanınca geri kalanı da uykusuzluk ve ateşle onun acısına ortak olur.
  en: 'In their mercy, love and compassion for one another, you see the believers as one body: when one part hurts, the rest of the body joins it in sleeplessness and fever.'
  de: 'In ihrer Barmherzigkeit, ihrer Liebe und ihrem Mitgefühl füreinander siehst du die Gläubigen wie einen Körper: Schmerzt ein Glied, so wacht und fiebert der ganze Körper mit ihm.'

- source: bukhari:6018
  moods: [anger]
  ar: وَمَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَقُلْ خَيْرًا أَوْ لِيَصْمُتْ
  tr: Allah’a ve ahiret gününe iman eden, ya hayır söylesin ya da sussun.
  en: Whoever believes in Allah and the Last Day, let them say something good or stay silent.
  de: Wer an Allah und den Jüngsten Tag glaubt, soll Gutes sprechen oder schweigen.

- source: bukhari:6065
  moods: [anger]
  ar: لَا تَبَاغَضُوا، وَلَا تَحَاسَدُوا، وَلَا تَدَابَرُوا، وَكُونُوا عِبَادَ اللَّهِ إِخْوَانًا
  tr: Birbirinize kin tutmayın, haset etmeyin, sırt çevirmeyin. Ey Allah’ın kulları, kardeş olun!
  en: Do not hate one another, envy one another or turn your backs on one another. Servants of Allah, be brothers.
  de: Hasst einander nicht, beneidet einander nicht und kehrt einander nicht den Rücken. Seid Brüder, ihr Diener Allahs.

- source: bukhari:6077
  moods: [anger]
  ar: لَا يَحِلُّ لِرَجُلٍ أَنْ يَهْجُرَ أَخَاهُ فَوْقَ ثَلَاثِ لَيَالٍ، يَلْتَقِيَانِ فَيُعْرِضُ هَذَا وَيُعْرِضُ هَذَا، وَخَيْرُهُمَا الَّذِي يَبْدَأُ بِالسَّلَامِ
  tr: Bir kimsenin, kardeşine üç geceden fazla küs durması helal değildir. Karşılaşırlar; biri yüzünü çevirir, öteki de çevirir. Onların hayırlısı, önce selam verendir.
  en: It is not permitted to shun one’s brother for more than three nights, each turning away when they meet. The better of the two is the one who is first to give the greeting of peace.
  de: Es ist niemandem erlaubt, seinen Bruder länger als drei Nächte zu meiden, sodass sich beide abwenden, wenn sie einander begegnen. Der Bessere von beiden ist, wer zuerst den Friedensgruß spricht.

- source: bukhari:6114
  moods: [anger, patience]
  ar: لَيْسَ الشَّدِيدُ بِالصُّرَعَةِ، إِنَّمَا الشَّدِيدُ الَّذِي يَمْلِكُ نَفْسَهُ عِنْدَ الْغَضَبِ
  tr: Güçlü kimse, güreşte rakibini yenen değildir. Asıl güçlü, öfkelendiğinde kendine hâkim olandır.
  en: The strong are not those who wrestle others down. The strong are those who control themselves when angry.
  de: Stark ist nicht, wer andere niederringt. Stark ist, wer sich im Zorn beherrscht.

- source: bukhari:6116
  moods: [anger]
  ar: لَا تَغْضَبْ
  tr: Öfkelenme.
  en: Do not get angry.
  de: Werde nicht zornig.

- source: bukhari:6169
  moods: [loneliness, grief, hope]
  ar: الْمَرْءُ مَعَ مَنْ أَحَبَّ
  tr: Kişi sevdiğiyle beraberdir.
  en: A person will be with those they love.
  de: Der Mensch wird mit denen sein, die er liebt.

- source: bukhari:6307
  moods: [regret]
  premium: true
  ar: وَاللَّهِ إِنِّي لَأَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ فِي الْيَوْمِ أَكْثَرَ مِنْ سَبْعِينَ مَرَّةً
  tr: Vallahi ben günde yetmiş defadan fazla Allah’tan bağışlanma diler ve O’na tövbe ederim.
  en: By Allah, I ask Allah’s forgiveness and turn to Him in repentance more than seventy times a day.
  de: Bei Allah, ich bitte Allah mehr als siebzigmal am Tag um Vergebung und wende mich Ihm in Reue zu.

- source: bukhari:6309
  moods: [regret, hope]
  ar: اللَّهُ أَفْرَحُ بِتَوْبَةِ عَبْدِهِ مِنْ أَحَدِكُمْ سَقَطَ عَلَى بَعِيرِهِ، وَقَدْ أَضَلَّهُ فِي أَرْضِ فَلَاةٍ
  tr: Allah, kulunun tövbesine, birinizin ıssız çölde kaybettiği devesini bulduğunda sevinmesinden daha çok sevinir.
  en: Allah rejoices more at His servant’s repentance than one of you who comes upon his camel after losing it in the open desert.
  de: Allah freut sich über die Reue Seines Dieners mehr als einer von euch, der sein Kamel wiederfindet, nachdem er es in der Wüste verloren hatte.

- source: bukhari:6313
  moods: [peace, fear, anxiety]
  ar: اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ
  tr: Allah’ım! Kendimi sana teslim ettim, işimi sana bıraktım, yüzümü sana çevirdim. Ümitle ve korkuyla sırtımı sana dayadım. Senden yine ancak sana sığınılır, kurtuluş ancak sendedir. İndirdiğin kitabına ve gönderdiğin peygamberine iman ettim.
  en: O Allah, I surrender myself to You, entrust my affairs to You, turn my face to You and lean on You, in hope and in awe of You. There is no refuge or escape from You except to You. I believe in Your Book that You revealed and in Your Prophet whom You sent.
  de: O Allah, Dir ergebe ich mich, Dir vertraue ich meine Sache an, Dir wende ich mein Gesicht zu, und bei Dir suche ich Rückhalt, in Hoffnung und Ehrfurcht. Es gibt keine Zuflucht und keine Rettung vor Dir außer bei Dir. Ich glaube an Dein Buch, das Du herabgesandt, und an Deinen Propheten, den Du entsandt hast.

- source: bukhari:6340
  moods: [patience]
  ar: يُسْتَجَابُ لِأَحَدِكُمْ مَا لَمْ يَعْجَلْ يَقُولُ دَعَوْتُ فَلَمْ يُسْتَجَبْ لِي
  tr: “Dua ettim de kabul olunmadı” diyerek acele etmediği sürece her birinizin duası kabul edilir.
  en: Each of you is answered, as long as you do not grow impatient and say, “I prayed, but was not answered.”
  de: 'Jeder von euch wird erhört, solange er nicht ungeduldig wird und sagt: „Ich habe gebetet und wurde nicht erhört.“'

- source: bukhari:6346
  moods: [anxiety, fear]
  ar: لَا إِلَهَ إِلَّا اللَّهُ الْعَظِيمُ الْحَلِيمُ، لَا إِلَهَ إِلَّا اللَّهُ رَبُّ الْعَرْشِ الْعَظِيمِ، لَا إِلَهَ إِلَّا اللَّهُ رَبُّ السَّمَوَاتِ، وَرَبُّ الْأَرْضِ، وَرَبُّ الْعَرْشِ الْكَرِيمِ
  tr: Azamet ve hilim sahibi Allah’tan başka ilah yoktur. Büyük arşın Rabbi Allah’tan başka ilah yoktur. Göklerin Rabbi, yerin Rabbi ve değerli arşın Rabbi Allah’tan başka ilah yoktur.
  en: There is no god but Allah, the Magnificent, the Forbearing. There is no god but Allah, Lord of the mighty Throne. There is no god but Allah, Lord of the heavens, Lord of the earth and Lord of the noble Throne.
  de: Es gibt keinen Gott außer Allah, dem Gewaltigen, dem Nachsichtigen. Es gibt keinen Gott außer Allah, dem Herrn des gewaltigen Thrones. Es gibt keinen Gott außer Allah, dem Herrn der Himmel, dem Herrn der Erde und dem Herrn des edlen Thrones.

- source: bukhari:6369
  moods: [anxiety, sadness, weariness]
  ar: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْهَمِّ وَالْحَزَنِ، وَالْعَجْزِ وَالْكَسَلِ، وَالْجُبْنِ وَالْبُخْلِ، وَضَلَعِ الدَّيْنِ، وَغَلَبَةِ الرِّجَالِ
  tr: Allah’ım! Kaygıdan ve üzüntüden, âcizlikten ve tembellikten, korkaklıktan ve cimrilikten, borç yükünden ve insanların baskısından sana sığınırım.
  en: O Allah, I seek refuge in You from worry and sorrow, from helplessness and laziness, from cowardice and miserliness, from the weight of debt and from being overpowered by others.
  de: O Allah, ich suche Zuflucht bei Dir vor Sorge und Trauer, vor Ohnmacht und Trägheit, vor Feigheit und Geiz, vor der Last der Schulden und der Übermacht der Menschen.

- source: bukhari:6384
  moods: [weariness, anxiety]
  ar: أَلَا أَدُلُّكَ عَلَى كَلِمَةٍ هِيَ كَنْزٌ مِنْ كُنُوزِ الْجَنَّةِ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
  tr: Sana cennet hazinelerinden bir hazine olan sözü bildireyim mi? “Güç ve kuvvet ancak Allah’ın yardımıyladır.”
  en: Shall I tell you of words that are one of the treasures of Paradise? “There is no power and no strength except through Allah.”
  de: Soll ich dir ein Wort nennen, das einer der Schätze des Paradieses ist? „Es gibt keine Macht und keine Kraft außer durch Allah.“

- source: bukhari:6406
  moods: [gratitude]
  premium: true
  ar: كَلِمَتَانِ خَفِيفَتَانِ عَلَى اللِّسَانِ، ثَقِيلَتَانِ فِي الْمِيزَانِ، حَبِيبَتَانِ إِلَى الرَّحْمَنِ، سُبْحَانَ اللَّهِ الْعَظِيمِ، سُبْحَانَ اللَّهِ وَبِحَمْدِهِ
  tr: 'Dile hafif, mizanda ağır, Rahmân’a sevimli iki söz vardır: “Yüce Allah’ı tesbih ederim” ve “Allah’ı hamd ile tesbih ederim.”'
  en: 'Two phrases are light on the tongue, heavy on the scales and dear to the Most Merciful: “Glory be to Allah, the Magnificent” and “Glory and praise be to Allah.”'
  de: 'Zwei Worte sind leicht auf der Zunge, schwer auf der Waage und dem Allerbarmer lieb: „Gepriesen sei Allah, der Gewaltige“ und „Preis und Lob sei Allah.“'

- source: bukhari:6412
  moods: [gratitude]
  ar: نِعْمَتَانِ مَغْبُونٌ فِيهِمَا كَثِيرٌ مِنَ النَّاسِ، الصِّحَّةُ وَالْفَرَاغُ
  tr: 'İki nimet vardır ki birçok insan onların kıymetini bilmeyip aldanır: sağlık ve boş vakit.'
  en: 'There are two blessings that many people lose out on: health and free time.'
  de: 'Zwei Gaben gibt es, um deren Wert sich viele Menschen bringen: Gesundheit und freie Zeit.'

- source: bukhari:6424
  moods: [grief, patience]
  ar: يَقُولُ اللَّهُ تَعَالَى مَا لِعَبْدِي الْمُؤْمِنِ عِنْدِي جَزَاءٌ، إِذَا قَبَضْتُ صَفِيَّهُ مِنْ أَهْلِ الدُّنْيَا، ثُمَّ احْتَسَبَهُ إِلَّا الْجَنَّةُ
  tr: 'Yüce Allah şöyle buyurur: “Dünyada çok sevdiği birini aldığımda sabredip ecrini benden bekleyen mümin kulumun katımdaki karşılığı ancak cennettir.”'
  en: 'Allah the Exalted says: “When I take someone dearly loved in this world from My believing servant, who then bears it in hope of My reward, I have no reward for them but Paradise.”'
  de: 'Allah, der Erhabene, sagt: „Nehme Ich Meinem gläubigen Diener einen innig geliebten Menschen aus dieser Welt und trägt er es in der Hoffnung auf Meinen Lohn, so habe Ich für ihn keinen anderen Lohn als das Paradies.“'

- source: bukhari:6446
  moods: [gratitude, peace]
  ar: لَيْسَ الْغِنَى عَنْ كَثْرَةِ الْعَرَضِ، وَلَكِنَّ الْغِنَى غِنَى النَّفْسِ
  tr: Zenginlik mal çokluğu değildir. Asıl zenginlik gönül zenginliğidir.
  en: Wealth is not having many possessions. True wealth is the wealth of the soul.
  de: Reichtum liegt nicht in der Menge des Besitzes. Wahrer Reichtum ist der Reichtum der Seele.

- source: bukhari:6463
  moods: [weariness, patience]
  ar: سَدِّدُوا وَقَارِبُوا، وَاغْدُوا وَرُوحُوا، وَشَيْءٌ مِنَ الدُّلْجَةِ، وَالْقَصْدَ الْقَصْدَ تَبْلُغُوا
  tr: Doğruyu hedefleyin, elinizden geldiğince ona yaklaşın. Sabah, akşamüstü, biraz da gece yol alın. Ölçülü olun, ölçülü olun ki hedefe varasınız.
  en: Aim for what is right and come as close as you can. Set out in the morning, in the afternoon and for a little of the night. Go steadily, steadily, and you will arrive.
  de: Strebt das Rechte an und kommt ihm nahe. Macht euch am Morgen auf, am Nachmittag und ein wenig in der Nacht. Haltet Maß, haltet Maß, dann kommt ihr ans Ziel.

- source: bukhari:6471
  moods: [gratitude]
  ar: أَفَلَا أَكُونُ عَبْدًا شَكُورًا
  tr: Çok şükreden bir kul olmayayım mı?
  en: Should I not be a grateful servant?
  de: Sollte ich denn kein dankbarer Diener sein?

- source: bukhari:6491
  moods: [weariness, hope]
  premium: true
  ar: فَمَنْ هَمَّ بِحَسَنَةٍ فَلَمْ يَعْمَلْهَا كَتَبَهَا اللَّهُ لَهُ عِنْدَهُ حَسَنَةً كَامِلَةً، فَإِنْ هُوَ هَمَّ بِهَا فَعَمِلَهَا كَتَبَهَا اللَّهُ لَهُ عِنْدَهُ عَشْرَ حَسَنَاتٍ إِلَى سَبْعِمِائَةِ ضِعْفٍ إِلَى أَضْعَافٍ كَثِيرَةٍ
  tr: Kim bir iyilik yapmaya niyet eder de yapmazsa Allah bunu katında tam bir iyilik olarak yazar. Niyet edip yaparsa on iyilikten yedi yüz katına, hatta kat kat fazlasına kadar yazar.
  en: Whoever intends a good deed but does not do it, Allah records it with Him as a complete good deed for them. If they intend it and do it, Allah records it with Him as ten good deeds, up to seven hundred times over, and many times more.
  de: Wer eine gute Tat vorhat und sie nicht ausführt, dem schreibt Allah sie bei sich als volle gute Tat an. Hat er sie vor und führt sie aus, so schreibt Allah sie ihm zehnfach gut, bis zum Siebenhundertfachen und noch weit darüber hinaus.

- source: bukhari:6502
  moods: [fear]
  premium: true
  ar: وَمَا يَزَالُ عَبْدِي يَتَقَرَّبُ إِلَيَّ بِالنَّوَافِلِ حَتَّى أُحِبَّهُ، فَإِذَا أَحْبَبْتُهُ كُنْتُ سَمْعَهُ الَّذِي يَسْمَعُ بِهِ، وَبَصَرَهُ الَّذِي يُبْصِرُ بِهِ، وَيَدَهُ الَّتِي يَبْطُشُ بِهَا وَرِجْلَهُ الَّتِي يَمْشِي بِهَا، وَإِنْ سَأَلَنِي لَأُعْطِيَنَّهُ، وَلَئِنِ اسْتَعَاذَنِي لَأُعِيذَنَّهُ
  tr: (Allah şöyle buyurur:) “Kulum nafile ibadetlerle bana yaklaşmaya devam eder, sonunda onu severim. Onu sevince de işiten kulağı, gören gözü, tutan eli, yürüyen ayağı olurum. Benden isterse ona mutlaka veririm; bana sığınırsa onu mutlaka korurum.”
  en: '[Allah says:] “My servant keeps drawing near to Me through voluntary worship until I love him. When I love him, I am the hearing he hears with, the sight he sees with, the hand he grasps with and the foot he walks with. If he asks of Me, I will surely give; if he seeks My refuge, I will surely protect him.”'
  de: (Allah sagt:) „Mein Diener nähert sich Mir immer weiter durch freiwillige Taten, bis Ich ihn liebe. Liebe Ich ihn, so bin Ich sein Gehör, mit dem er hört, sein Blick, mit dem er sieht, seine Hand, mit der er greift, und sein Fuß, mit dem er geht. Bittet er Mich, gebe Ich ihm gewiss; sucht er bei Mir Zuflucht, schütze Ich ihn gewiss.“

- source: bukhari:6512
  moods: [grief]
  ar: الْعَبْدُ الْمُؤْمِنُ يَسْتَرِيحُ مِنْ نَصَبِ الدُّنْيَا وَأَذَاهَا إِلَى رَحْمَةِ اللَّهِ
  tr: Mümin kul (vefat edince) dünyanın yorgunluğundan ve eziyetinden kurtulup Allah’ın rahmetinde dinlenir.
  en: The believing servant [who has died] finds rest from the toil and hurt of this world in the mercy of Allah.
  de: Der gläubige Diener (der gestorben ist) ruht von der Mühe und dem Leid dieser Welt aus, in Allahs Barmherzigkeit.

- source: bukhari:6985
  moods: [fear]
  premium: true
  ar: إِذَا رَأَى أَحَدُكُمْ رُؤْيَا يُحِبُّهَا فَإِنَّمَا هِيَ مِنَ اللَّهِ، فَلْيَحْمَدِ اللَّهَ عَلَيْهَا، وَلْيُحَدِّثْ بِهَا، وَإِذَا رَأَى غَيْرَ ذَلِكَ مِمَّا يَكْرَهُ، فَإِنَّمَا هِيَ مِنَ الشَّيْطَانِ، فَلْيَسْتَعِذْ مِنْ شَرِّهَا، وَلَا يَذْكُرْهَا لِأَحَدٍ، فَإِنَّهَا لَا تَضُرُّهُ
  tr: Biriniz hoşuna giden bir rüya görürse o Allah’tandır; bunun için Allah’a hamdetsin ve onu anlatsın. Hoşlanmadığı bir rüya görürse o şeytandandır; şerrinden (Allah’a) sığınsın ve onu kimseye anlatmasın. O rüya ona zarar vermez.
  en: If you have a dream you love, it is from Allah, so praise Allah for it and tell of it. If you have one you dislike, it is from Satan, so seek refuge from its evil and mention it to no one. It will not harm you.
  de: Hat einer von euch einen Traum, der ihm gefällt, so ist er von Allah; er soll Allah dafür loben und davon erzählen. Hat er einen, der ihm missfällt, so ist er vom Satan; er soll vor dessen Übel Zuflucht suchen und ihn niemandem erzählen. Der Traum wird ihm nicht schaden.

- source: bukhari:7288
  moods: [weariness]
  premium: true
  ar: وَإِذَا أَمَرْتُكُمْ بِأَمْرٍ فَأْتُوا مِنْهُ مَا اسْتَطَعْتُمْ
  tr: Size bir şeyi emrettiğimde onu gücünüz yettiği kadar yapın.
  en: When I instruct you to do something, do as much of it as you can.
  de: Wenn ich euch etwas auftrage, so tut davon, so viel ihr könnt.

- source: bukhari:7377
  moods: [grief, sadness]
  ar: هَذِهِ رَحْمَةٌ جَعَلَهَا اللَّهُ فِي قُلُوبِ عِبَادِهِ، وَإِنَّمَا يَرْحَمُ اللَّهُ مِنْ عِبَادِهِ الرُّحَمَاءَ
  tr: Bu (gözyaşı), Allah’ın kullarının kalbine koyduğu bir merhamettir. Allah, kullarından ancak merhametli olanlara merhamet eder.
  en: This [weeping] is a mercy that Allah has placed in the hearts of His servants. It is to the merciful among His servants that Allah shows mercy.
  de: Dies (das Weinen) ist Barmherzigkeit, die Allah in die Herzen Seiner Diener gelegt hat. Es sind die Barmherzigen unter Seinen Dienern, derer Allah sich erbarmt.

- source: bukhari:7405
  moods: [hope, loneliness]
  ar: يَقُولُ اللَّهُ تَعَالَى أَنَا عِنْدَ ظَنِّ عَبْدِي بِي، وَأَنَا مَعَهُ إِذَا ذَكَرَنِي، فَإِنْ ذَكَرَنِي فِي نَفْسِهِ ذَكَرْتُهُ فِي نَفْسِي، وَإِنْ ذَكَرَنِي فِي مَلَأٍ ذَكَرْتُهُ فِي مَلَأٍ خَيْرٍ مِنْهُمْ، وَإِنْ تَقَرَّبَ إِلَيَّ بِشِبْرٍ تَقَرَّبْتُ إِلَيْهِ ذِرَاعًا، وَإِنْ تَقَرَّبَ إِلَيَّ ذِرَاعًا تَقَرَّبْتُ إِلَيْهِ بَاعًا، وَإِنْ أَتَانِي يَمْشِي أَتَيْتُهُ هَرْوَلَةً
  tr: 'Yüce Allah şöyle buyurur: “Ben, kulumun benim hakkımdaki zannı üzereyim. Beni andığında onunla beraberim. Beni içinden anarsa ben de onu kendi zatımda anarım. Beni bir toplulukta anarsa ben de onu daha hayırlı bir toplulukta anarım. Bana bir karış yaklaşırsa ona bir arşın, bir arşın yaklaşırsa bir kulaç yaklaşırım. Bana yürüyerek gelirse ona koşarak varırım.”'
  en: 'Allah the Exalted says: “I am as My servant expects Me to be, and I am with him when he remembers Me. If he remembers Me to himself, I remember him to Myself. If he remembers Me in a gathering, I remember him in a better one. If he draws near to Me by a handspan, I draw near by a forearm; if by a forearm, I draw near by an arm span. If he comes to Me walking, I come to him running.”'
  de: 'Allah, der Erhabene, sagt: „Ich bin so, wie Mein Diener es von Mir erwartet, und Ich bin bei ihm, wenn er Meiner gedenkt. Gedenkt er Meiner für sich, gedenke Ich seiner für Mich. Gedenkt er Meiner in einer Runde, gedenke Ich seiner in einer besseren. Nähert er sich Mir um eine Spanne, nähere Ich Mich ihm um eine Elle; nähert er sich um eine Elle, nähere Ich Mich um zwei Armlängen. Kommt er Mir gehend entgegen, eile Ich ihm entgegen.“'
