# The tr, en and de renderings are model-translated.
- source: muslim:2622
  moods: [loneliness]
  premium: true
  ar: رُبَّ أَشْعَثَ مَدْفُوعٍ بِالْأَبْوَابِ لَوْ أَقْسَمَ عَلَى اللَّهِ لَأَبَرَّهُ
  tr: Saçı başı dağınık, kapılardan çevrilen nice kimse vardır ki Allah adına yemin etse Allah onun yeminini boşa çıkarmaz.
  en: Many a person is disheveled and turned away at doors, yet if they swore an oath by Allah, He would fulfill it.
  de: Mancher ist zerzaust und wird an den Türen abgewiesen; doch würde er bei Allah schwören, ließe Allah seinen Schwur wahr werden.

- source: muslim:2664
  moods: [regret, anxiety]
  ar: احْرِصْ عَلَى مَا يَنْفَعُكَ وَاسْتَعِنْ بِاللَّهِ وَلَا تَعْجِزْ وَإِنْ أَصَابَكَ شَيْءٌ فَلَا تَقُلْ لَوْ أَنِّي فَعَلْتُ كَانَ كَذَا وَكَذَا، وَلَكِنْ قُلْ قَدَرُ اللَّهِ وَمَا شَاءَ فَعَلَ فَإِنَّ لَوْ تَفْتَحُ عَمَلَ الشَّيْطَانِ
  tr: Sana fayda verecek şey için gayret et, Allah’tan yardım dile ve yılma. Başına bir şey gelirse, “Keşke şöyle yapsaydım, şöyle olurdu” deme. “Allah’ın takdiri; O dilediğini yapar” de. Çünkü “keşke”, şeytanın işine kapı açar.
  en: Strive for what benefits you, seek Allah’s help and do not give up. If something befalls you, do not say, “If only I had done this, it would have been otherwise.” Say, “It is Allah’s decree, and He does what He wills.” For “if only” opens the way to Satan’s work.
  de: 'Strebe nach dem, was dir nützt, bitte Allah um Hilfe und gib nicht auf. Trifft dich etwas, so sag nicht: „Hätte ich doch dies getan, wäre es anders gekommen.“ Sag: „Es ist Allahs Bestimmung, und Er tut, was Er will.“ Denn „hätte“ öffnet dem Werk des Satans die Tür.'

- source: muslim:2675d
  moods: [loneliness, anxiety, fear]
  ar: إِنَّ اللَّهَ يَقُولُ أَنَا عِنْدَ ظَنِّ عَبْدِي بِي وَأَنَا مَعَهُ إِذَا دَعَانِي
  tr: 'Allah şöyle buyurur: “Ben, kulumun benim hakkımdaki zannı üzereyim. Bana dua ettiğinde onunla beraberim.”'
  en: 'Allah says: “I am as My servant expects Me to be, and I am with him when he calls on Me.”'
  de: 'Allah sagt: „Ich bin so, wie Mein Diener es von Mir erwartet, und Ich bin bei ihm, wenn er Mich ruft.“'

- source: muslim:2700a
  moods: [peace, loneliness]
  ar: لَا يَقْعُدُ قَوْمٌ يَذْكُرُونَ اللَّهَ عَزَّ وَجَلَّ إِلَّا حَفَّتْهُمُ الْمَلَائِكَةُ وَغَشِيَتْهُمُ الرَّحْمَةُ وَنَزَلَتْ عَلَيْهِمُ السَّكِينَةُ وَذَكَرَهُمُ اللَّهُ فِيمَنْ عِنْدَهُ
  tr: Bir topluluk oturup Yüce Allah’ı anarsa melekler onları kuşatır, rahmet onları kaplar, üzerlerine huzur iner ve Allah onları katındakilerin yanında anar.
  en: Whenever people sit remembering Allah, the Mighty and Majestic, the angels surround them, mercy covers them, tranquility descends on them, and Allah mentions them to those who are with Him.
  de: Wann immer Menschen beisammensitzen und Allahs, des Mächtigen und Erhabenen, gedenken, umgeben sie die Engel, Barmherzigkeit hüllt sie ein, Ruhe kommt auf sie herab, und Allah erwähnt sie vor denen, die bei Ihm sind.

- source: muslim:2708a
  moods: [fear]
  ar: مَنْ نَزَلَ مَنْزِلًا ثُمَّ قَالَ أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ، لَمْ يَضُرُّهُ شَيْءٌ حَتَّى يَرْتَحِلَ مِنْ مَنْزِلِهِ ذَلِكَ
  tr: Kim bir yerde konaklar da, “Yarattıklarının şerrinden Allah’ın eksiksiz kelimelerine sığınırım” derse oradan ayrılıncaya kadar ona hiçbir şey zarar vermez.
  en: Whoever stops at a place and says, “I seek refuge in Allah’s perfect words from the evil of what He has created,” nothing will harm them until they leave that place.
  de: 'Wer an einem Ort Halt macht und sagt: „Ich suche Zuflucht bei Allahs vollkommenen Worten vor dem Übel dessen, was Er erschaffen hat“, dem schadet nichts, bis er von dort aufbricht.'

- source: muslim:2715
  moods: [gratitude]
  premium: true
  ar: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا وَكَفَانَا وَآوَانَا فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُئْوِيَ
  tr: Bizi yediren, içiren, ihtiyaçlarımızı gideren ve barındıran Allah’a hamdolsun. İhtiyacını giderecek ve kendisini barındıracak kimsesi olmayan niceleri var!
  en: Praise be to Allah, who has given us food and drink, met our needs and sheltered us. How many have no one to meet their needs or shelter them!
  de: Lob sei Allah, der uns zu essen und zu trinken gegeben, uns versorgt und uns Obdach geschenkt hat. Wie viele haben niemanden, der sie versorgt und ihnen Obdach gibt!

- source: muslim:2727a
  moods: [weariness]
  ar: أَلَا أُعَلِّمُكُمَا خَيْرًا مِمَّا سَأَلْتُمَا إِذَا أَخَذْتُمَا مَضَاجِعَكُمَا أَنْ تُكَبِّرَا اللَّهَ أَرْبَعًا وَثَلَاثِينَ وَتُسَبِّحَاهُ ثَلَاثًا وَثَلَاثِينَ وَتَحْمَدَاهُ ثَلَاثًا وَثَلَاثِينَ فَهُوَ خَيْرٌ لَكُمَا مِنْ خَادِمٍ
  tr: İkinize, istediğinizden daha hayırlısını öğreteyim mi? Yatağınıza girdiğinizde otuz dört kere “Allahu ekber”, otuz üç kere “Sübhanallah”, otuz üç kere “Elhamdülillah” deyin. Bu, sizin için bir hizmetçiden daha hayırlıdır.
  en: Shall I teach you both something better than what you asked for? When you go to bed, say “Allahu akbar” thirty-four times, “Subhanallah” thirty-three times and “Alhamdulillah” thirty-three times. That is better for you than a servant.
  de: Soll ich euch beide etwas Besseres lehren als das, worum ihr gebeten habt? Wenn ihr zu Bett geht, sagt vierunddreißigmal „Allahu akbar“, dreiunddreißigmal „Subhanallah“ und dreiunddreißigmal „Alhamdulillah“. Das ist besser für euch als ein Dienstbote.

- source: muslim:2732a
  moods: [loneliness]
  ar: مَا مِنْ عَبْدٍ مُسْلِمٍ يَدْعُو لِأَخِيهِ بِظَهْرِ الْغَيْبِ إِلَّا قَالَ الْمَلَكُ وَلَكَ بِمِثْلٍ
  tr: Müslüman bir kul, yanında olmayan kardeşi için dua ederse melek mutlaka, “Aynısı sana da olsun” der.
  en: Whenever a Muslim servant prays for his brother in his absence, the angel says, “And the same for you.”
  de: 'Wann immer ein muslimischer Diener für seinen Bruder in dessen Abwesenheit betet, sagt der Engel: „Und für dich das Gleiche.“'

- source: muslim:2734a
  moods: [gratitude]
  ar: إِنَّ اللَّهَ لَيَرْضَى عَنِ الْعَبْدِ أَنْ يَأْكُلَ الْأَكْلَةَ فَيَحْمَدَهُ عَلَيْهَا أَوْ يَشْرَبَ الشَّرْبَةَ فَيَحْمَدَهُ عَلَيْهَا
  tr: Allah, kulunun bir şey yiyip ardından kendisine hamdetmesinden, bir şey içip ardından kendisine hamdetmesinden hoşnut olur.
  en: Allah is pleased with a servant who eats a meal and praises Him for it, or takes a drink and praises Him for it.
  de: Allah hat Wohlgefallen an einem Diener, der etwas isst und Ihn dafür lobt oder etwas trinkt und Ihn dafür lobt.

- source: muslim:2749
  moods: [regret]
  premium: true
  ar: وَالَّذِي نَفْسِي بِيَدِهِ لَوْ لَمْ تُذْنِبُوا لَذَهَبَ اللَّهُ بِكُمْ وَلَجَاءَ بِقَوْمٍ يُذْنِبُونَ فَيَسْتَغْفِرُونَ اللَّهَ فَيَغْفِرُ لَهُمْ
  tr: Canımı elinde tutana yemin ederim ki siz hiç günah işlemeseydiniz Allah sizi götürür, yerinize günah işleyip kendisinden bağışlanma dileyen bir topluluk getirir ve onları bağışlardı.
  en: By Him in whose hand is my soul, if you never sinned, Allah would replace you with people who sin and then ask His forgiveness, and He would forgive them.
  de: 'Bei Dem, in dessen Hand meine Seele ist: Würdet ihr nie sündigen, so brächte Allah an eurer Stelle Menschen, die sündigen und Ihn dann um Vergebung bitten, und Er würde ihnen vergeben.'

- source: muslim:2750a
  moods: [weariness]
  premium: true
  ar: وَالَّذِي نَفْسِي بِيَدِهِ إِنْ لَوْ تَدُومُونَ عَلَى مَا تَكُونُونَ عِنْدِي وَفِي الذِّكْرِ لَصَافَحَتْكُمُ الْمَلَائِكَةُ عَلَى فُرُشِكُمْ وَفِي طُرُقِكُمْ وَلَكِنْ يَا حَنْظَلَةُ سَاعَةً وَسَاعَةً
  tr: Canımı elinde tutana yemin ederim ki yanımdaki hâlinizi ve zikri hep sürdürebilseydiniz melekler yataklarınızda ve yollarınızda sizinle tokalaşırdı. Fakat ey Hanzala, bazen öyle, bazen böyle.
  en: By Him in whose hand is my soul, if you always stayed as you are with me and in remembrance, the angels would shake your hands in your beds and on your roads. But, Hanzala, there is a time for this and a time for that.
  de: 'Bei Dem, in dessen Hand meine Seele ist: Bliebet ihr immer so, wie ihr bei mir und im Gedenken seid, gäben euch die Engel auf euren Lagern und Wegen die Hand. Doch, Hanzala, es gibt eine Zeit für dies und eine Zeit für das.'

- source: muslim:2754
  moods: [sadness, hope, fear]
  ar: لَلَّهُ أَرْحَمُ بِعِبَادِهِ مِنْ هَذِهِ بِوَلَدِهَا
  tr: Allah’ın kullarına merhameti, şu annenin çocuğuna olan merhametinden elbette daha fazladır.
  en: Allah is surely more merciful to His servants than this mother is to her child.
  de: Allah ist wahrlich barmherziger zu Seinen Dienern als diese Mutter zu ihrem Kind.

- source: muslim:2759a
  moods: [regret, hope]
  ar: إِنَّ اللَّهَ عَزَّ وَجَلَّ يَبْسُطُ يَدَهُ بِاللَّيْلِ لِيَتُوبَ مُسِيءُ النَّهَارِ وَيَبْسُطُ يَدَهُ بِالنَّهَارِ لِيَتُوبَ مُسِيءُ اللَّيْلِ حَتَّى تَطْلُعَ الشَّمْسُ مِنْ مَغْرِبِهَا
  tr: Yüce Allah, gündüz günah işleyen tövbe etsin diye geceleyin elini açar; gece günah işleyen tövbe etsin diye de gündüz elini açar. Bu, güneş batıdan doğuncaya kadar sürer.
  en: Allah, the Mighty and Majestic, holds out His hand by night so that whoever did wrong by day may repent, and by day so that whoever did wrong by night may repent, until the sun rises from the west.
  de: Allah, der Mächtige und Erhabene, streckt nachts Seine Hand aus, damit umkehrt, wer am Tag gefehlt hat, und am Tag, damit umkehrt, wer nachts gefehlt hat, bis die Sonne im Westen aufgeht.

- source: muslim:2807
  moods: [sadness, patience, weariness]
  premium: true
  ar: وَيُؤْتَى بِأَشَدِّ النَّاسِ بُؤْسًا فِي الدُّنْيَا مِنْ أَهْلِ الْجَنَّةِ فَيُصْبَغُ صَبْغَةً فِي الْجَنَّةِ فَيُقَالُ لَهُ يَا ابْنَ آدَمَ هَلْ رَأَيْتَ بُؤْسًا قَطُّ هَلْ مَرَّ بِكَ شِدَّةٌ قَطُّ فَيَقُولُ لَا وَاللَّهِ يَا رَبِّ مَا مَرَّ بِي بُؤْسٌ قَطُّ وَلَا رَأَيْتُ شِدَّةً قَطُّ
  tr: Cennetliklerden, dünyada en çok sıkıntı çekmiş olan kişi getirilir ve cennete bir kez daldırılır. Ona, “Ey Âdemoğlu! Hiç sıkıntı gördün mü, başından hiç zorluk geçti mi?” denir. O da, “Hayır, vallahi ey Rabbim! Başımdan hiç sıkıntı geçmedi, hiç zorluk görmedim” der.
  en: Of the people of Paradise, the one who suffered most in this world will be brought and dipped once in Paradise. He will be asked, “Child of Adam, have you ever seen misery? Has hardship ever come your way?” He will say, “No, by Allah, my Lord. No misery ever came my way, and I never saw hardship.”
  de: 'Von den Bewohnern des Paradieses wird der gebracht, der im Diesseits am meisten litt, und einmal ins Paradies getaucht. Man fragt ihn: „Kind Adams, hast du je Elend gesehen? Ist dir je Not begegnet?“ Er sagt: „Nein, bei Allah, mein Herr. Nie ist mir Elend begegnet, und nie habe ich Not gesehen.“'

- source: muslim:2837
  moods: [grief, sadness, hope]
  ar: يُنَادِي مُنَادٍ إِنَّ لَكُمْ أَنْ تَصِحُّوا فَلَا تَسْقَمُوا أَبَدًا وَإِنَّ لَكُمْ أَنْ تَحْيَوْا فَلَا تَمُوتُوا أَبَدًا وَإِنَّ لَكُمْ أَنْ تَشِبُّوا فَلَا تَهْرَمُوا أَبَدًا وَإِنَّ لَكُمْ أَنْ تَنْعَمُوا فَلَا تَبْتَئِسُوا أَبَدًا
  tr: '(Cennette) bir seslenen şöyle der: “Artık hep sağlıklı olacak, hiç hastalanmayacaksınız. Hep yaşayacak, hiç ölmeyeceksiniz. Hep genç kalacak, hiç yaşlanmayacaksınız. Hep nimet içinde olacak, hiç sıkıntı çekmeyeceksiniz.”'
  en: 'A caller will announce [in Paradise]: “You will be healthy and never fall ill. You will live and never die. You will be young and never grow old. You will be in bliss and never know sorrow.”'
  de: 'Ein Rufer verkündet (im Paradies): „Ihr werdet gesund sein und nie mehr erkranken. Ihr werdet leben und nie mehr sterben. Ihr werdet jung sein und nie mehr altern. Ihr werdet glücklich sein und nie mehr Kummer haben.“'

- source: muslim:2963c
  moods: [gratitude]
  ar: انْظُرُوا إِلَى مَنْ أَسْفَلَ مِنْكُمْ وَلَا تَنْظُرُوا إِلَى مَنْ هُوَ فَوْقَكُمْ فَهُوَ أَجْدَرُ أَنْ لَا تَزْدَرُوا نِعْمَةَ اللَّهِ
  tr: Sizden daha azına sahip olanlara bakın, daha çoğuna sahip olanlara bakmayın. Allah’ın nimetini küçümsememeniz için en uygunu budur.
  en: Look to those who have less than you, not to those who have more. That way you are less likely to belittle Allah’s blessing.
  de: Schaut auf die, die weniger haben als ihr, und nicht auf die, die mehr haben. So bewahrt ihr euch eher davor, Allahs Gaben gering zu schätzen.

- source: muslim:2965
  moods: [peace, loneliness]
  premium: true
  ar: إِنَّ اللَّهَ يُحِبُّ الْعَبْدَ التَّقِيَّ الْغَنِيَّ الْخَفِيَّ
  tr: Allah; takva sahibi, gönlü zengin ve gözlerden uzak, kendi hâlindeki kulu sever.
  en: Allah loves the servant who is mindful of Him, rich at heart and unnoticed.
  de: Allah liebt den Diener, der gottesfürchtig, im Herzen reich und unauffällig ist.

- source: muslim:2999
  moods: [gratitude, patience, sadness]
  ar: عَجَبًا لِأَمْرِ الْمُؤْمِنِ إِنَّ أَمْرَهُ كُلَّهُ خَيْرٌ وَلَيْسَ ذَاكَ لِأَحَدٍ إِلَّا لِلْمُؤْمِنِ إِنْ أَصَابَتْهُ سَرَّاءُ شَكَرَ فَكَانَ خَيْرًا لَهُ وَإِنْ أَصَابَتْهُ ضَرَّاءُ صَبَرَ فَكَانَ خَيْرًا لَهُ
  tr: Müminin hâli ne hoştur! Onun her işi hayırdır ve bu yalnız mümine özgüdür. Sevindirici bir şeyle karşılaşırsa şükreder, bu onun için hayır olur. Başına bir sıkıntı gelirse sabreder, bu da onun için hayır olur.
  en: How wonderful is the believer’s lot! All of it is good, and that is so for no one but the believer. When joy comes, they give thanks, and that is good for them. When hardship comes, they are patient, and that is good for them.
  de: Wie wunderbar steht es um den Gläubigen! Alles ist gut für ihn, und das gilt nur für den Gläubigen. Widerfährt ihm Freude, so dankt er, und das ist gut für ihn. Trifft ihn Leid, so ist er geduldig, und das ist gut für ihn.
