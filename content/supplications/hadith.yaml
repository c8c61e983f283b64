# The tr, en and de renderings are model-translated.
- id: thirst-has-gone
  source: abudawud:2357
  ar: ذَهَبَ الظَّمَأُ وَابْتَلَّتِ الْعُرُوقُ وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ
  tr: Susuzluk gitti, damarlar suya kandı; Allah dilerse sevap da kesinleşti.
  en: The thirst has gone, the veins are refreshed, and the reward is assured, if Allah wills.
  de: Der Durst ist vergangen, die Adern sind erfrischt, und der Lohn steht fest, so Allah will.
- id: set-my-affairs-right
  source: muslim:2720
  ar: اللَّهُمَّ أَصْلِحْ لِي دِينِيَ الَّذِي هُوَ عِصْمَةُ أَمْرِي وَأَصْلِحْ لِي دُنْيَايَ الَّتِي فِيهَا مَعَاشِي وَأَصْلِحْ لِي آخِرَتِي الَّتِي فِيهَا مَعَادِي وَاجْعَلِ الْحَيَاةَ زِيَادَةً لِي فِي كُلِّ خَيْرٍ وَاجْعَلِ الْمَوْتَ رَاحَةً لِي مِنْ كُلِّ شَرٍّ
  tr: Allah’ım! Her işimin güvencesi olan dinimi, geçimimi sağladığım dünyamı ve dönüp varacağım ahiretimi benim için düzelt. Hayatı her hayrı artırmama, ölümü de her kötülükten kurtulup rahata ermeme vesile kıl.
  en: O Allah, set right my religion, which safeguards my affairs; my world, in which I make my living; and my Hereafter, to which I return. Make life an increase for me in all that is good, and death a rest for me from all that is evil.
  de: O Allah, ordne mir meine Religion, die mein Halt ist, mein Diesseits, in dem ich mein Auskommen habe, und mein Jenseits, in das ich heimkehre. Lass das Leben mir alles Gute mehren und den Tod mir Ruhe von allem Übel sein.
- id: guidance-and-contentment
  source: muslim:2721a
  ar: اللَّهُمَّ إِنِّي أَسْأَلُكَ الْهُدَى وَالتُّقَى وَالْعَفَافَ وَالْغِنَى
  tr: Allah’ım! Senden hidayet, takva, iffet ve gönül zenginliği dilerim.
  en: O Allah, I ask You for guidance, piety, chastity and contentment.
  de: O Allah, ich bitte Dich um Rechtleitung, Gottesfurcht, Sittsamkeit und inneren Reichtum.
- id: purify-my-soul
  source: muslim:2722
  ar: اللَّهُمَّ آتِ نَفْسِي تَقْوَاهَا وَزَكِّهَا أَنْتَ خَيْرُ مَنْ زَكَّاهَا أَنْتَ وَلِيُّهَا وَمَوْلَاهَا
  tr: Allah’ım! Nefsime takvasını ver ve onu arındır. Onu en iyi arındıracak olan sensin. Onun koruyucusu ve sahibi sensin.
  en: O Allah, grant my soul its piety and purify it, for You are the best to purify it. You are its Guardian and its Master.
  de: O Allah, gib meiner Seele ihre Gottesfurcht und läutere sie, denn Du läuterst sie am besten. Du bist ihr Beschützer und ihr Herr.
- id: guide-me
  source: muslim:2725a
  ar: اللَّهُمَّ اهْدِنِي وَسَدِّدْنِي
  tr: Allah’ım! Bana hidayet ver ve beni doğruya ulaştır.
  en: O Allah, guide me and keep me on the right course.
  de: O Allah, leite mich recht und halte mich auf dem richtigen Weg.
- id: lasting-blessings
  source: muslim:2739
  ar: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ زَوَالِ نِعْمَتِكَ وَتَحَوُّلِ عَافِيَتِكَ وَفُجَاءَةِ نِقْمَتِكَ وَجَمِيعِ سَخَطِكَ
  tr: Allah’ım! Nimetinin elden gitmesinden, verdiğin afiyetin bozulmasından, ansızın gelecek cezandan ve her türlü gazabından sana sığınırım.
  en: O Allah, I seek refuge in You from the loss of Your blessing, from a change in the well-being You give, from Your sudden retribution and from all Your displeasure.
  de: O Allah, ich suche Zuflucht bei Dir davor, dass Deine Gunst vergeht und das Wohlergehen, das Du schenkst, sich wendet, vor Deiner plötzlichen Strafe und vor all Deinem Unwillen.
- id: what-i-have-done
  source: muslim:2716a
  ar: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ شَرِّ مَا عَمِلْتُ وَمِنْ شَرِّ مَا لَمْ أَعْمَلْ
  tr: Allah’ım! Yaptıklarımın şerrinden de yapmadıklarımın şerrinden de sana sığınırım.
  en: O Allah, I seek refuge in You from the evil of what I have done and from the evil of what I have not done.
  de: O Allah, ich suche Zuflucht bei Dir vor dem Übel dessen, was ich getan habe, und vor dem Übel dessen, was ich nicht getan habe.
- id: forgive-guide-and-provide
  source: muslim:2697b
  ar: اللَّهُمَّ اغْفِرْ لِي وَارْحَمْنِي وَاهْدِنِي وَعَافِنِي وَارْزُقْنِي
  tr: Allah’ım! Beni bağışla, bana merhamet et, beni doğru yola ilet, bana afiyet ve rızık ver.
  en: O Allah, forgive me, have mercy on me, guide me, grant me well-being and provide for me.
  de: O Allah, vergib mir, erbarme Dich meiner, leite mich recht, schenke mir Wohlergehen und versorge mich.
- id: turn-our-hearts
  source: muslim:2655
  ar: اللَّهُمَّ مُصَرِّفَ الْقُلُوبِ صَرِّفْ قُلُوبَنَا عَلَى طَاعَتِكَ
  tr: Ey kalpleri yönlendiren Allah’ım! Kalplerimizi sana itaate yönelt.
  en: O Allah, You who direct hearts, direct our hearts to obey You.
  de: O Allah, Lenker der Herzen, lenke unsere Herzen zum Gehorsam Dir gegenüber.
- id: keep-my-heart-firm
  source: tirmidhi:3522
  ar: يَا مُقَلِّبَ الْقُلُوبِ ثَبِّتْ قَلْبِي عَلَى دِينِكَ
  tr: Ey kalpleri hâlden hâle çeviren! Kalbimi dinin üzere sabit kıl.
  en: O Turner of hearts, keep my heart firm in Your religion.
  de: O Du, der die Herzen wendet, festige mein Herz in Deiner Religion.
- id: forgiveness-from-you
  source: bukhari:834
  ar: اللَّهُمَّ إِنِّي ظَلَمْتُ نَفْسِي ظُلْمًا كَثِيرًا وَلَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ، فَاغْفِرْ لِي مَغْفِرَةً مِنْ عِنْدِكَ، وَارْحَمْنِي إِنَّكَ أَنْتَ الْغَفُورُ الرَّحِيمُ
  tr: Allah’ım! Ben kendime çok zulmettim. Günahları senden başkası bağışlayamaz. Katından bir mağfiretle beni bağışla ve bana merhamet et. Şüphesiz sen çok bağışlayansın, çok merhamet edensin.
  en: O Allah, I have wronged myself greatly, and no one forgives sins but You. So grant me forgiveness from You and have mercy on me. You are the Forgiving, the Merciful.
  de: O Allah, ich habe mir selbst viel Unrecht getan, und niemand vergibt die Sünden außer Dir. So schenke mir Vergebung von Dir und erbarme Dich meiner. Du bist der Allvergebende, der Barmherzige.
- id: you-are-my-lord
  source: bukhari:6306
  ar: اللَّهُمَّ أَنْتَ رَبِّي، لَا إِلَهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ وَأَبُوءُ لَكَ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ
  tr: Allah’ım! Sen benim Rabbimsin, senden başka ilah yoktur. Beni sen yarattın, ben senin kulunum. Gücüm yettiğince sana verdiğim söze ve senin vaadine bağlıyım. Yaptıklarımın şerrinden sana sığınırım. Üzerimdeki nimetini ikrar, günahımı itiraf ederim. Beni bağışla; çünkü günahları senden başkası bağışlayamaz.
  en: O Allah, You are my Lord; there is no god but You. You created me and I am Your servant. I hold to Your covenant and Your promise as best I can. I seek refuge in You from the evil I have done. I acknowledge Your favor to me, and I confess my sin to You. So forgive me, for no one forgives sins but You.
  de: O Allah, Du bist mein Herr, es gibt keinen Gott außer Dir. Du hast mich erschaffen, und ich bin Dein Diener. Ich halte an Deinem Bund und Deinem Versprechen fest, so gut ich kann. Ich suche Zuflucht bei Dir vor dem Übel, das ich getan habe. Ich erkenne Deine Gunst an und bekenne Dir meine Sünde. So vergib mir, denn niemand vergibt die Sünden außer Dir.
- id: refuge-from-worry
  source: bukhari:6369
  ar: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْهَمِّ وَالْحَزَنِ، وَالْعَجْزِ وَالْكَسَلِ، وَالْجُبْنِ وَالْبُخْلِ، وَضَلَعِ الدَّيْنِ، وَغَلَبَةِ الرِّجَالِ
  tr: Allah’ım! Kaygıdan ve üzüntüden, âcizlikten ve tembellikten, korkaklıktan ve cimrilikten, borç yükünden ve insanların baskısından sana sığınırım.
  en: O Allah, I seek refuge in You from worry and sorrow, from helplessness and laziness, from cowardice and miserliness, from the weight of debt and from being overpowered by others.
  de: O Allah, ich suche Zuflucht bei Dir vor Sorge und Trauer, vor Ohnmacht und Trägheit, vor Feigheit und Geiz, vor der Last der Schulden und der Übermacht der Menschen.
- id: help-me-remember-you
  source: abudawud:1522
  ar: اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ
  tr: Allah’ım! Seni anmam, sana şükretmem ve sana güzelce kulluk etmem için bana yardım et.
  en: O Allah, help me to remember You, to thank You and to worship You well.
  de: O Allah, hilf mir, Deiner zu gedenken, Dir zu danken und Dir auf schöne Weise zu dienen.
- id: refuge-in-your-pleasure
  source: muslim:486
  ar: اللَّهُمَّ أَعُوذُ بِرِضَاكَ مِنْ سَخَطِكَ وَبِمُعَافَاتِكَ مِنْ عُقُوبَتِكَ وَأَعُوذُ بِكَ مِنْكَ لَا أُحْصِي ثَنَاءً عَلَيْكَ أَنْتَ كَمَا أَثْنَيْتَ عَلَى نَفْسِكَ
  tr: Allah’ım! Gazabından rızana, cezandan affına sığınırım. Senden yine sana sığınırım. Seni övmekle bitiremem; sen kendini nasıl övdüysen öylesin.
  en: O Allah, I seek refuge in Your pleasure from Your anger, and in Your pardon from Your punishment. I seek refuge in You from You. I cannot praise You enough; You are as You have praised Yourself.
  de: O Allah, ich suche Zuflucht bei Deinem Wohlgefallen vor Deinem Zorn und bei Deiner Verzeihung vor Deiner Strafe. Ich suche Zuflucht bei Dir vor Dir. Ich kann Dich nicht genug loben; Du bist, wie Du Dich selbst gelobt hast.
- id: forgive-all-my-sins
  source: muslim:483
  ar: اللَّهُمَّ اغْفِرْ لِي ذَنْبِي كُلَّهُ دِقَّهُ وَجِلَّهُ وَأَوَّلَهُ وَآخِرَهُ وَعَلَانِيَتَهُ وَسِرَّهُ
  tr: Allah’ım! Günahlarımın hepsini; küçüğünü ve büyüğünü, ilkini ve sonuncusunu, açığını ve gizlisini bağışla.
  en: 'O Allah, forgive me all my sins: the small and the great, the first and the last, the open and the hidden.'
  de: 'O Allah, vergib mir all meine Sünden: die kleinen und die großen, die ersten und die letzten, die offenen und die verborgenen.'
- id: forgive-my-ignorance
  source: muslim:2719a
  ar: اللَّهُمَّ اغْفِرْ لِي خَطِيئَتِي وَجَهْلِي وَإِسْرَافِي فِي أَمْرِي وَمَا أَنْتَ أَعْلَمُ بِهِ مِنِّي
  tr: Allah’ım! Hatamı, bilgisizliğimi, işimdeki aşırılığımı ve benden daha iyi bildiğin kusurlarımı bağışla.
  en: O Allah, forgive me my wrongdoing, my ignorance, my excess in my affairs, and all that You know better than I do.
  de: O Allah, vergib mir meine Verfehlung, meine Unwissenheit, meine Maßlosigkeit in meinem Tun und alles, was Du besser kennst als ich.
- id: light-in-my-heart
  source: bukhari:6316
  ar: اللَّهُمَّ اجْعَلْ فِي قَلْبِي نُورًا، وَفِي بَصَرِي نُورًا، وَفِي سَمْعِي نُورًا، وَعَنْ يَمِينِي نُورًا، وَعَنْ يَسَارِي نُورًا، وَفَوْقِي نُورًا، وَتَحْتِي نُورًا، وَأَمَامِي نُورًا، وَخَلْفِي نُورًا، وَاجْعَلْ لِي نُورًا
  tr: Allah’ım! Kalbime nur, gözüme nur, kulağıma nur ver. Sağıma nur, soluma nur, üstüme nur, altıma nur, önüme nur, arkama nur ver. Bana nur ihsan et.
  en: O Allah, put light in my heart, light in my sight and light in my hearing, light on my right and light on my left, light above me and light below me, light before me and light behind me, and grant me light.
  de: O Allah, gib Licht in mein Herz, Licht in meinen Blick und Licht in mein Gehör, Licht zu meiner Rechten und Licht zu meiner Linken, Licht über mir und Licht unter mir, Licht vor mir und Licht hinter mir, und schenke mir Licht.
- id: the-first-and-the-last
  source: muslim:2713a
  ar: اللَّهُمَّ أَنْتَ الْأَوَّلُ فَلَيْسَ قَبْلَكَ شَيْءٌ وَأَنْتَ الْآخِرُ فَلَيْسَ بَعْدَكَ شَيْءٌ وَأَنْتَ الظَّاهِرُ فَلَيْسَ فَوْقَكَ شَيْءٌ وَأَنْتَ الْبَاطِنُ فَلَيْسَ دُونَكَ شَيْءٌ اقْضِ عَنَّا الدَّيْنَ وَأَغْنِنَا مِنَ الْفَقْرِ
  tr: Allah’ım! Sen Evvel’sin, senden önce hiçbir şey yoktur. Sen Âhir’sin, senden sonra hiçbir şey yoktur. Sen Zâhir’sin, senin üstünde hiçbir şey yoktur. Sen Bâtın’sın, senden daha yakın hiçbir şey yoktur. Borcumuzu ödemeyi nasip et ve bizi yoksulluktan kurtar.
  en: O Allah, You are the First, and nothing is before You. You are the Last, and nothing is after You. You are the Manifest, and nothing is above You. You are the Hidden, and nothing is nearer than You. Settle our debt for us and free us from poverty.
  de: O Allah, Du bist der Erste, nichts ist vor Dir. Du bist der Letzte, nichts ist nach Dir. Du bist der Offenbare, nichts ist über Dir. Du bist der Verborgene, nichts ist näher als Du. Begleiche unsere Schulden und befreie uns von der Armut.
- id: pardon-and-well-being
  source: abudawud:5074
  ar: اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي
  tr: Allah’ım! Senden dünyada ve ahirette afiyet dilerim. Allah’ım! Dinim, dünyam, ailem ve malım için senden af ve afiyet dilerim.
  en: O Allah, I ask You for well-being in this world and the next. O Allah, I ask You for pardon and well-being in my religion, my worldly life, my family and my property.
  de: O Allah, ich bitte Dich um Wohlergehen im Diesseits und im Jenseits. O Allah, ich bitte Dich um Verzeihung und Wohlergehen in meiner Religion, meinem irdischen Leben, meiner Familie und meinem Besitz.
- id: in-the-name-of-allah
  source: abudawud:5088
  ar: بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ وَهُوَ السَّمِيعُ الْعَلِيمُ
  tr: Adı anılınca yerde ve gökte hiçbir şeyin zarar veremeyeceği Allah’ın adıyla. O her şeyi işitendir, her şeyi bilendir.
  en: In the name of Allah, with whose name nothing on earth or in heaven can do harm. He is the All-Hearing, the All-Knowing.
  de: Im Namen Allahs, mit dessen Namen nichts auf der Erde und nichts im Himmel schaden kann. Er ist der Allhörende, der Allwissende.
- id: suffice-me-with-the-lawful
  source: tirmidhi:3563
  ar: اللَّهُمَّ اكْفِنِي بِحَلَالِكَ عَنْ حَرَامِكَ وَأَغْنِنِي بِفَضْلِكَ عَمَّنْ سِوَاكَ
  tr: Allah’ım! Helalini bana yeterli kıl, beni haramına muhtaç etme. Lütfunla beni senden başkasına muhtaç etme.
  en: O Allah, let what You have allowed suffice me against what You have forbidden, and by Your bounty free me from needing anyone but You.
  de: O Allah, lass mir genügen, was Du erlaubt hast, sodass ich nicht brauche, was Du verboten hast, und mach mich durch Deine Huld unabhängig von allen außer Dir.
- id: lord-of-mankind-heal
  source: bukhari:5675
  ar: أَذْهِبِ الْبَاسَ رَبَّ النَّاسِ، اشْفِ وَأَنْتَ الشَّافِي لَا شِفَاءَ إِلَّا شِفَاؤُكَ، شِفَاءً لَا يُغَادِرُ سَقَمًا
  tr: Ey insanların Rabbi! Sıkıntıyı gider, şifa ver. Şifa veren sensin, senin şifandan başka şifa yoktur. Öyle bir şifa ver ki hiçbir hastalık bırakmasın.
  en: 'Take away the suffering, Lord of mankind, and heal, for You are the Healer. There is no healing but Yours: a healing that leaves no illness behind.'
  de: 'Nimm das Leiden fort, Herr der Menschen, und heile, denn Du bist der Heilende. Es gibt keine Heilung außer Deiner: eine Heilung, die keine Krankheit zurücklässt.'
- id: best-character
  source: muslim:771a
  ar: وَاهْدِنِي لِأَحْسَنِ الْأَخْلَاقِ لَا يَهْدِي لِأَحْسَنِهَا إِلَّا أَنْتَ وَاصْرِفْ عَنِّي سَيِّئَهَا لَا يَصْرِفُ عَنِّي سَيِّئَهَا إِلَّا أَنْتَ
  tr: Beni en güzel ahlaka ilet; ona senden başkası iletemez. Kötü ahlakı benden uzaklaştır; onu benden senden başkası uzaklaştıramaz.
  en: Guide me to the best character, for no one guides to it but You. And turn bad character away from me, for no one turns it away from me but You.
  de: Leite mich zum besten Charakter, denn niemand leitet dazu außer Dir. Und wende schlechten Charakter von mir ab, denn niemand wendet ihn von mir ab außer Dir.
- id: all-that-is-good
  source: ibnmajah:3846
  ar: اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنَ الْخَيْرِ كُلِّهِ عَاجِلِهِ وَآجِلِهِ مَا عَلِمْتُ مِنْهُ وَمَا لَمْ أَعْلَمْ وَأَعُوذُ بِكَ مِنَ الشَّرِّ كُلِّهِ عَاجِلِهِ وَآجِلِهِ مَا عَلِمْتُ مِنْهُ وَمَا لَمْ أَعْلَمْ
  tr: Allah’ım! Yakın ve uzak, bildiğim ve bilmediğim bütün hayırları senden dilerim. Yakın ve uzak, bildiğim ve bilmediğim bütün kötülüklerden sana sığınırım.
  en: O Allah, I ask You for all good, now and to come, what I know of it and what I do not. And I seek refuge in You from all evil, now and to come, what I know of it and what I do not.
  de: O Allah, ich bitte Dich um alles Gute, das baldige und das spätere, ob ich es kenne oder nicht. Und ich suche Zuflucht bei Dir vor allem Übel, dem baldigen und dem späteren, ob ich es kenne oder nicht.
- id: refuge-from-bad-character
  source: tirmidhi:3591
  ar: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ مُنْكَرَاتِ الْأَخْلَاقِ وَالْأَعْمَالِ وَالْأَهْوَاءِ
  tr: Allah’ım! Kötü huylardan, kötü işlerden ve kötü arzulardan sana sığınırım.
  en: O Allah, I seek refuge in You from bad character, bad deeds and bad desires.
  de: O Allah, ich suche Zuflucht bei Dir vor schlechten Eigenschaften, Taten und Neigungen.
- id: adorn-us-with-faith
  source: nasai:1305
  ar: اللَّهُمَّ زَيِّنَّا بِزِينَةِ الْإِيمَانِ وَاجْعَلْنَا هُدَاةً مُهْتَدِينَ
  tr: Allah’ım! Bizi iman süsüyle süsle; bizi doğru yolu bulan ve doğru yolu gösterenlerden eyle.
  en: O Allah, adorn us with the beauty of faith, and make us guides who are rightly guided.
  de: O Allah, schmücke uns mit dem Schmuck des Glaubens und mach uns zu Rechtgeleiteten, die anderen den Weg weisen.
- id: refuge-from-poverty
  source: abudawud:1544
  ar: اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْفَقْرِ وَالْقِلَّةِ وَالذِّلَّةِ وَأَعُوذُ بِكَ مِنْ أَنْ أَظْلِمَ أَوْ أُظْلَمَ
  tr: Allah’ım! Yoksulluktan, darlıktan ve zilletten sana sığınırım. Haksızlık etmekten de haksızlığa uğramaktan da sana sığınırım.
  en: O Allah, I seek refuge in You from poverty, want and humiliation, and I seek refuge in You from doing wrong or being wronged.
  de: O Allah, ich suche Zuflucht bei Dir vor Armut, Mangel und Erniedrigung, und ich suche Zuflucht bei Dir davor, Unrecht zu tun oder Unrecht zu erleiden.
- id: wash-away-my-sins
  source: bukhari:744
  ar: اللَّهُمَّ بَاعِدْ بَيْنِي وَبَيْنَ خَطَايَايَ كَمَا بَاعَدْتَ بَيْنَ الْمَشْرِقِ وَالْمَغْرِبِ، اللَّهُمَّ نَقِّنِي مِنَ الْخَطَايَا كَمَا يُنَقَّى الثَّوْبُ الْأَبْيَضُ مِنَ الدَّنَسِ، اللَّهُمَّ اغْسِلْ خَطَايَايَ بِالْمَاءِ وَالثَّلْجِ وَالْبَرَدِ
  tr: Allah’ım! Doğu ile batının arasını açtığın gibi benimle günahlarımın arasını aç. Allah’ım! Beyaz elbise kirden nasıl arınırsa beni de günahlardan öyle arındır. Allah’ım! Günahlarımı suyla, karla ve doluyla yıka.
  en: O Allah, put my sins as far from me as You have put the east from the west. O Allah, cleanse me of sins as a white garment is cleansed of dirt. O Allah, wash away my sins with water, snow and hail.
  de: O Allah, entferne meine Sünden so weit von mir, wie Du den Osten vom Westen entfernt hast. O Allah, reinige mich von den Sünden, wie ein weißes Gewand vom Schmutz gereinigt wird. O Allah, wasche meine Sünden ab mit Wasser, Schnee und Hagel.
- id: accept-my-repentance
  source: abudawud:1516
  ar: رَبِّ اغْفِرْ لِي وَتُبْ عَلَيَّ إِنَّكَ أَنْتَ التَّوَّابُ الرَّحِيمُ
  tr: Rabbim! Beni bağışla ve tövbemi kabul et. Şüphesiz sen tövbeleri çokça kabul edensin, çok merhametlisin.
  en: My Lord, forgive me and accept my repentance. You are the Accepter of repentance, the Merciful.
  de: Mein Herr, vergib mir und nimm meine Reue an. Du bist es, der die Reue annimmt, der Barmherzige.
- id: blessings-on-the-prophet
  source: bukhari:3370
  ar: اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ، وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ، وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ، وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
  tr: Allah’ım! İbrahim’e ve ailesine rahmet ettiğin gibi Muhammed’e ve ailesine de rahmet et. Şüphesiz sen övülmeye layıksın, şanı yücesin. Allah’ım! İbrahim’e ve ailesine bereket verdiğin gibi Muhammed’e ve ailesine de bereket ver. Şüphesiz sen övülmeye layıksın, şanı yücesin.
  en: O Allah, send Your grace on Muhammad and the family of Muhammad, as You sent it on Abraham and the family of Abraham. You are Praiseworthy and Glorious. O Allah, bless Muhammad and the family of Muhammad, as You blessed Abraham and the family of Abraham. You are Praiseworthy and Glorious.
  de: O Allah, schenke Muhammad und der Familie Muhammads Heil, wie Du Ibrahim und der Familie Ibrahims Heil geschenkt hast. Du bist lobenswürdig und ruhmreich. O Allah, segne Muhammad und die Familie Muhammads, wie Du Ibrahim und die Familie Ibrahims gesegnet hast. Du bist lobenswürdig und ruhmreich.
- id: among-those-you-guide
  source: abudawud:1425
  ar: اللَّهُمَّ اهْدِنِي فِيمَنْ هَدَيْتَ وَعَافِنِي فِيمَنْ عَافَيْتَ وَتَوَلَّنِي فِيمَنْ تَوَلَّيْتَ وَبَارِكْ لِي فِيمَا أَعْطَيْتَ وَقِنِي شَرَّ مَا قَضَيْتَ
  tr: Allah’ım! Hidayet verdiklerinle birlikte bana da hidayet ver. Afiyet verdiklerinle birlikte bana da afiyet ver. Himayene aldıklarınla birlikte beni de himayene al. Verdiklerini benim için bereketli kıl ve takdir ettiklerinin şerrinden beni koru.
  en: O Allah, guide me among those You have guided, keep me well among those You have kept well, and care for me among those in Your care. Bless me in what You have given, and shield me from the harm in what You have decreed.
  de: O Allah, leite mich mit denen, die Du rechtleitest, schenke mir Wohlergehen mit denen, denen Du es schenkst, und behüte mich mit denen, die Du behütest. Segne mir, was Du gegeben hast, und bewahre mich vor dem Übel in dem, was Du bestimmt hast.
- id: i-entrust-myself-to-you
  source: bukhari:6313
  ar: اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ
  tr: Allah’ım! Kendimi sana teslim ettim, işimi sana bıraktım, yüzümü sana çevirdim. Ümitle ve korkuyla sırtımı sana dayadım. Senden yine ancak sana sığınılır, kurtuluş ancak sendedir. İndirdiğin kitabına ve gönderdiğin peygamberine iman ettim.
  en: O Allah, I surrender myself to You, entrust my affairs to You, turn my face to You and lean on You, in hope and in awe of You. There is no refuge or escape from You except to You. I believe in Your Book that You revealed and in Your Prophet whom You sent.
  de: O Allah, Dir ergebe ich mich, Dir vertraue ich meine Sache an, Dir wende ich mein Gesicht zu, und bei Dir suche ich Rückhalt, in Hoffnung und Ehrfurcht. Es gibt keine Zuflucht und keine Rettung vor Dir außer bei Dir. Ich glaube an Dein Buch, das Du herabgesandt, und an Deinen Propheten, den Du entsandt hast.
- id: praise-for-food-and-shelter
  source: muslim:2715
  ar: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا وَكَفَانَا وَآوَانَا فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُئْوِيَ
  tr: Bizi yediren, içiren, ihtiyaçlarımızı gideren ve barındıran Allah’a hamdolsun. İhtiyacını giderecek ve kendisini barındıracak kimsesi olmayan niceleri var!
  en: Praise be to Allah, who has given us food and drink, met our needs and sheltered us. How many have no one to meet their needs or shelter them!
  de: Lob sei Allah, der uns zu essen und zu trinken gegeben, uns versorgt und uns Obdach geschenkt hat. Wie viele haben niemanden, der sie versorgt und ihnen Obdach gibt!
- id: as-many-as-his-creation
  source: muslim:2726a
  ar: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ عَدَدَ خَلْقِهِ وَرِضَا نَفْسِهِ وَزِنَةَ عَرْشِهِ وَمِدَادَ كَلِمَاتِهِ
  tr: Yarattıklarının sayısınca, kendisinin razı olacağı kadar, arşının ağırlığınca ve kelimelerinin çokluğunca Allah’ı hamd ile tesbih ederim.
  en: Glory and praise be to Allah, as many times as His creatures number, as much as pleases Him, as weighty as His Throne and as boundless as His words.
  de: Preis und Lob sei Allah, so zahlreich wie Seine Geschöpfe, so viel, wie es Ihm gefällt, so gewichtig wie Sein Thron und so unerschöpflich wie Seine Worte.
- id: our-living-and-our-dead
  source: abudawud:3201
  ar: اللَّهُمَّ اغْفِرْ لِحَيِّنَا وَمَيِّتِنَا وَصَغِيرِنَا وَكَبِيرِنَا وَذَكَرِنَا وَأُنْثَانَا وَشَاهِدِنَا وَغَائِبِنَا اللَّهُمَّ مَنْ أَحْيَيْتَهُ مِنَّا فَأَحْيِهِ عَلَى الْإِيمَانِ وَمَنْ تَوَفَّيْتَهُ مِنَّا فَتَوَفَّهُ عَلَى الْإِسْلَامِ
  tr: Allah’ım! Dirimizi ve ölümüzü, küçüğümüzü ve büyüğümüzü, erkeğimizi ve kadınımızı, burada olanımızı ve olmayanımızı bağışla. Allah’ım! İçimizden yaşattıklarını iman üzere yaşat, vefat ettirdiklerini İslam üzere vefat ettir.
  en: O Allah, forgive our living and our dead, our young and our old, our men and our women, those present and those absent. O Allah, whomever of us You keep alive, let them live in faith, and whomever of us You take, let them die in Islam.
  de: O Allah, vergib unseren Lebenden und Toten, unseren Jungen und Alten, unseren Männern und Frauen, den Anwesenden und den Abwesenden. O Allah, wen von uns Du leben lässt, den lass im Glauben leben, und wen von uns Du abberufst, den berufe im Islam ab.
- id: i-turn-to-you
  source: tirmidhi:3433
  ar: سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ
  tr: Allah’ım! Seni hamd ile tesbih ederim. Senden başka ilah olmadığına şahitlik ederim. Senden bağışlanma diler, sana tövbe ederim.
  en: Glory and praise be to You, O Allah. I bear witness that there is no god but You. I ask Your forgiveness and turn to You in repentance.
  de: Preis und Lob sei Dir, o Allah. Ich bezeuge, dass es keinen Gott gibt außer Dir. Ich bitte Dich um Vergebung und wende mich Dir in Reue zu.
