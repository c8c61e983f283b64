# The tr, en and de renderings are model-translated.
- source: muslim:17c
  moods: [patience]
  ar: إِنَّ فِيكَ خَصْلَتَيْنِ يُحِبُّهُمَا اللَّهُ الْحِلْمُ وَالْأَنَاةُ
  tr: 'Sende Allah’ın sevdiği iki özellik var: yumuşak huyluluk ve acele etmemek.'
  en: 'You have two qualities that Allah loves: forbearance and unhurried calm.'
  de: 'Du hast zwei Eigenschaften, die Allah liebt: Nachsicht und Besonnenheit.'

- source: muslim:34
  moods: [peace]
  ar: ذَاقَ طَعْمَ الْإِيمَانِ مَنْ رَضِيَ بِاللَّهِ رَبًّا وَبِالْإِسْلَامِ دِينًا وَبِمُحَمَّدٍ رَسُولًا
  tr: Rab olarak Allah’tan, din olarak İslam’dan, peygamber olarak Muhammed’den razı olan kimse imanın tadını almıştır.
  en: Whoever is content with Allah as Lord, Islam as religion and Muhammad as Messenger has tasted faith.
  de: Wer mit Allah als Herrn, dem Islam als Religion und Muhammad als Gesandtem zufrieden ist, hat den Geschmack des Glaubens gekostet.

- source: muslim:54a
  moods: [loneliness]
  ar: أَوَلَا أَدُلُّكُمْ عَلَى شَيْءٍ إِذَا فَعَلْتُمُوهُ تَحَابَبْتُمْ أَفْشُوا السَّلَامَ بَيْنَكُمْ
  tr: Yaptığınızda birbirinizi seveceğiniz bir şeyi size göstereyim mi? Aranızda selamı yayın.
  en: Shall I show you something that will make you love one another if you do it? Spread the greeting of peace among you.
  de: Soll ich euch etwas zeigen, das euch einander lieben lässt, wenn ihr es tut? Verbreitet den Friedensgruß unter euch.

- source: muslim:223
  moods: [patience]
  ar: وَالصَّلَاةُ نُورٌ وَالصَّدَقَةُ بُرْهَانٌ وَالصَّبْرُ ضِيَاءٌ
  tr: Namaz nurdur, sadaka delildir, sabır aydınlıktır.
  en: Prayer is light, charity is proof, and patience is radiance.
  de: Das Gebet ist Licht, die Spende ist ein Beweis, und die Geduld ist ein helles Leuchten.

- source: muslim:482
  moods: [loneliness, peace, sadness]
  ar: أَقْرَبُ مَا يَكُونُ الْعَبْدُ مِنْ رَبِّهِ وَهُوَ سَاجِدٌ فَأَكْثِرُوا الدُّعَاءَ
  tr: Kulun Rabbine en yakın olduğu an secde anıdır. Öyleyse (secdede) çokça dua edin.
  en: A servant is nearest to their Lord while in prostration, so call on Him often [there].
  de: Am nächsten ist der Diener seinem Herrn, wenn er sich niederwirft. So sprecht (dabei) viele Bittgebete.

- source: muslim:591
  moods: [peace]
  ar: اللَّهُمَّ أَنْتَ السَّلَامُ وَمِنْكَ السَّلَامُ تَبَارَكْتَ ذَا الْجَلَالِ وَالْإِكْرَامِ
  tr: Allah’ım! Selâm sensin, esenlik sendendir. Ey celal ve ikram sahibi, sen ne yücesin!
  en: O Allah, You are Peace, and from You comes peace. Blessed are You, Lord of majesty and honor.
  de: O Allah, Du bist der Frieden, und von Dir kommt der Frieden. Segensreich bist Du, Herr der Erhabenheit und Ehre.

- source: muslim:747
  moods: [weariness]
  premium: true
  ar: مَنْ نَامَ عَنْ حِزْبِهِ أَوْ عَنْ شَيْءٍ مِنْهُ فَقَرَأَهُ فِيمَا بَيْنَ صَلَاةِ الْفَجْرِ وَصَلَاةِ الظُّهْرِ كُتِبَ لَهُ كَأَنَّمَا قَرَأَهُ مِنَ اللَّيْلِ
  tr: Kim uyuyakalıp gece okumayı âdet edindiği bölümü veya bir kısmını okuyamaz da onu sabah ile öğle namazı arasında okursa, ona gece okumuş gibi sevap yazılır.
  en: Whoever sleeps through their nightly recitation, or part of it, and recites it between the dawn and noon prayers has it recorded as if they had recited it at night.
  de: Wer seine nächtliche Lesung ganz oder teilweise verschläft und sie zwischen dem Morgen- und dem Mittagsgebet nachholt, dem wird sie gutgeschrieben, als hätte er sie in der Nacht gelesen.

- source: muslim:918b
  moods: [grief]
  ar: مَا مِنْ عَبْدٍ تُصِيبُهُ مُصِيبَةٌ فَيَقُولُ إِنَّا لِلَّهِ وَإِنَّا إِلَيْهِ رَاجِعُونَ اللَّهُمَّ أْجُرْنِي فِي مُصِيبَتِي وَأَخْلِفْ لِي خَيْرًا مِنْهَا إِلَّا أَجَرَهُ اللَّهُ فِي مُصِيبَتِهِ وَأَخْلَفَ لَهُ خَيْرًا مِنْهَا
  tr: Başına bir musibet gelen kul, “Biz Allah’a aitiz ve O’na döneceğiz. Allah’ım! Bu musibetimde bana ecir ver ve ardından bana daha hayırlısını nasip et” derse Allah ona mutlaka ecrini verir ve ardından daha hayırlısını nasip eder.
  en: Whenever a servant suffers an affliction and says, “We belong to Allah and to Him we return. O Allah, reward me in my affliction and give me something better after it,” Allah rewards them in their affliction and gives them something better after it.
  de: 'Wann immer einen Diener ein Unglück trifft und er sagt: „Wir gehören Allah, und zu Ihm kehren wir zurück. O Allah, belohne mich in meinem Unglück und lass mir Besseres darauf folgen“, belohnt Allah ihn in seinem Unglück und lässt ihm Besseres darauf folgen.'

- source: muslim:919
  moods: [grief]
  ar: اللَّهُمَّ اغْفِرْ لِي وَلَهُ وَأَعْقِبْنِي مِنْهُ عُقْبَى حَسَنَةً
  tr: Allah’ım! Beni de onu da bağışla ve onun ardından bana güzel bir karşılık ver.
  en: O Allah, forgive me and him, and grant me something good after him.
  de: O Allah, vergib mir und ihm, und lass mir nach ihm Gutes zuteilwerden.

- source: muslim:920a
  moods: [grief]
  premium: true
  ar: اللَّهُمَّ اغْفِرْ لِأَبِي سَلَمَةَ وَارْفَعْ دَرَجَتَهُ فِي الْمَهْدِيِّينَ وَاخْلُفْهُ فِي عَقِبِهِ فِي الْغَابِرِينَ وَاغْفِرْ لَنَا وَلَهُ يَا رَبَّ الْعَالَمِينَ وَافْسَحْ لَهُ فِي قَبْرِهِ، وَنَوِّرْ لَهُ فِيهِ
  tr: Allah’ım! Ebu Seleme’yi bağışla, hidayete erenler arasında derecesini yükselt, geride bıraktıklarını sen gözet. Ey âlemlerin Rabbi! Bizi de onu da bağışla. Kabrini genişlet ve nurlandır.
  en: O Allah, forgive Abu Salama, raise his rank among the guided, and take care of those he leaves behind. Forgive us and him, Lord of the worlds. Make his grave spacious and fill it with light for him.
  de: O Allah, vergib Abu Salama, erhöhe seinen Rang unter den Rechtgeleiteten und sorge für seine Hinterbliebenen. Vergib uns und ihm, Herr der Welten. Mach ihm sein Grab weit und erleuchte es ihm.

- source: muslim:963a
  moods: [grief]
  ar: اللَّهُمَّ اغْفِرْ لَهُ وَارْحَمْهُ وَعَافِهِ وَاعْفُ عَنْهُ وَأَكْرِمْ نُزُلَهُ وَوَسِّعْ مُدْخَلَهُ وَاغْسِلْهُ بِالْمَاءِ وَالثَّلْجِ وَالْبَرَدِ وَنَقِّهِ مِنَ الْخَطَايَا كَمَا نَقَّيْتَ الثَّوْبَ الْأَبْيَضَ مِنَ الدَّنَسِ
  tr: Allah’ım! Onu bağışla, ona merhamet et, esenlik ver ve onu affet. Onu ikramla ağırla, gireceği yeri genişlet. Onu suyla, karla ve doluyla yıka; beyaz elbiseyi kirden arındırdığın gibi günahlarından arındır.
  en: O Allah, forgive him and have mercy on him, keep him safe and pardon him. Receive him with honor and make his entrance wide. Wash him with water, snow and hail, and cleanse him of sins as You cleanse a white garment of dirt.
  de: O Allah, vergib ihm und erbarme Dich seiner, bewahre ihn und verzeih ihm. Nimm ihn ehrenvoll auf und mach ihm seinen Eingang weit. Wasche ihn mit Wasser, Schnee und Hagel und reinige ihn von den Sünden, wie Du ein weißes Gewand vom Schmutz reinigst.

- source: muslim:975
  moods: [grief]
  ar: السَّلَامُ عَلَيْكُمْ أَهْلَ الدِّيَارِ مِنَ الْمُؤْمِنِينَ وَالْمُسْلِمِينَ وَإِنَّا إِنْ شَاءَ اللَّهُ لَلَاحِقُونَ أَسْأَلُ اللَّهَ لَنَا وَلَكُمُ الْعَافِيَةَ
  tr: Selam size, ey bu diyarın (kabirlerin) mümin ve Müslüman sakinleri! Allah dilerse biz de size katılacağız. Allah’tan bize de size de afiyet dilerim.
  en: Peace be upon you, believers and Muslims of these dwellings [the graves]. We will join you, if Allah wills. I ask Allah for well-being for us and for you.
  de: Friede sei mit euch, ihr Gläubigen und Muslime in diesen Wohnstätten (den Gräbern). Wir werden euch folgen, so Allah will. Ich bitte Allah um Wohlergehen für uns und für euch.

- source: muslim:1054
  moods: [peace, gratitude]
  ar: قَدْ أَفْلَحَ مَنْ أَسْلَمَ وَرُزِقَ كَفَافًا وَقَنَّعَهُ اللَّهُ بِمَا آتَاهُ
  tr: Müslüman olan, kendisine yetecek kadar rızık verilen ve Allah’ın, verdiklerine kanaat etmeyi nasip ettiği kimse kurtuluşa ermiştir.
  en: Successful is the one who submits to Allah, is provided with enough, and whom Allah makes content with what He has given.
  de: Erfolgreich ist, wer sich Allah ergibt, genug zum Leben erhält und von Allah mit dem zufrieden gemacht wird, was Er ihm gegeben hat.

- source: muslim:1468b
  moods: [anger]
  premium: true
  ar: لَا يَفْرَكْ مُؤْمِنٌ مُؤْمِنَةً إِنْ كَرِهَ مِنْهَا خُلُقًا رَضِيَ مِنْهَا آخَرَ
  tr: Mümin bir erkek, mümin bir kadına (eşine) kin tutmasın. Onun bir huyundan hoşlanmasa da başka bir huyundan memnun olur.
  en: A believing man should not resent a believing woman [his wife]. If he dislikes one of her traits, he will be pleased with another.
  de: Ein gläubiger Mann soll einer gläubigen Frau (seiner Ehefrau) nicht grollen. Missfällt ihm eine ihrer Eigenschaften, so gefällt ihm eine andere.

- source: muslim:1631
  moods: [grief]
  ar: إِذَا مَاتَ الْإِنْسَانُ انْقَطَعَ عَنْهُ عَمَلُهُ إِلَّا مِنْ ثَلَاثَةٍ إِلَّا مِنْ صَدَقَةٍ جَارِيَةٍ أَوْ عِلْمٍ يُنْتَفَعُ بِهِ أَوْ وَلَدٍ صَالِحٍ يَدْعُو لَهُ
  tr: 'İnsan ölünce amelleri sona erer; ancak üçü devam eder: faydası süren sadaka, yararlanılan ilim ve kendisine dua eden hayırlı evlat.'
  en: 'When a person dies, their deeds come to an end except for three: a charity that goes on giving, knowledge that benefits others, or a righteous child who prays for them.'
  de: 'Stirbt ein Mensch, so enden seine Taten bis auf drei: eine Spende, die fortwirkt, Wissen, das anderen nützt, oder ein rechtschaffenes Kind, das für ihn betet.'

- source: muslim:2552c
  moods: [grief]
  premium: true
  ar: إِنَّ مِنْ أَبَرِّ الْبِرِّ صِلَةَ الرَّجُلِ أَهْلَ وُدِّ أَبِيهِ بَعْدَ أَنْ يُوَلِّيَ
  tr: İyiliklerin en güzellerinden biri, kişinin, babası göçtükten sonra onun sevdikleriyle bağını sürdürmesidir.
  en: One of the finest acts of devotion is to stay close to those your father loved after he has gone.
  de: Zu den schönsten Formen der Güte gehört es, nach dem Tod des Vaters die Verbindung zu denen zu pflegen, die er liebte.

- source: muslim:2564c
  moods: [peace]
  premium: true
  ar: إِنَّ اللَّهَ لَا يَنْظُرُ إِلَى صُوَرِكُمْ وَأَمْوَالِكُمْ وَلَكِنْ يَنْظُرُ إِلَى قُلُوبِكُمْ وَأَعْمَالِكُمْ
  tr: Allah sizin görünüşünüze ve mallarınıza bakmaz; kalplerinize ve amellerinize bakar.
  en: Allah does not look at your appearance or your wealth. He looks at your hearts and your deeds.
  de: Allah schaut nicht auf euer Aussehen und euren Besitz. Er schaut auf eure Herzen und eure Taten.

- source: muslim:2572a
  moods: [sadness]
  premium: true
  ar: مَا مِنْ مُسْلِمٍ يُشَاكُ شَوْكَةً فَمَا فَوْقَهَا إِلَّا كُتِبَتْ لَهُ بِهَا دَرَجَةٌ وَمُحِيَتْ عَنْهُ بِهَا خَطِيئَةٌ
  tr: Bir Müslümana bir diken batsa veya başına daha büyük bir şey gelse bu sebeple ona mutlaka bir derece yazılır ve bir günahı silinir.
  en: Whenever a Muslim is pricked by a thorn, or suffers something greater, a higher rank is recorded for them and a sin is erased.
  de: Wann immer einen Muslim ein Dorn sticht oder Schwereres trifft, wird ihm dafür eine Rangstufe gutgeschrieben und eine Sünde gelöscht.

- source: muslim:2577a
  moods: [regret]
  ar: يَا عِبَادِي إِنَّكُمْ تُخْطِئُونَ بِاللَّيْلِ وَالنَّهَارِ وَأَنَا أَغْفِرُ الذُّنُوبَ جَمِيعًا فَاسْتَغْفِرُونِي أَغْفِرْ لَكُمْ
  tr: (Allah şöyle buyurur:) “Kullarım! Siz gece gündüz hata edersiniz, ben ise bütün günahları bağışlarım. Benden bağışlanma dileyin ki sizi bağışlayayım.”
  en: '[Allah says:] “My servants, you do wrong by night and by day, and I forgive all sins. So ask My forgiveness, and I will forgive you.”'
  de: (Allah sagt:) „Meine Diener, ihr begeht Fehler bei Nacht und bei Tag, und Ich vergebe alle Sünden. So bittet Mich um Vergebung, und Ich vergebe euch.“

- source: muslim:2588
  moods: [anger]
  ar: مَا نَقَصَتْ صَدَقَةٌ مِنْ مَالٍ وَمَا زَادَ اللَّهُ عَبْدًا بِعَفْوٍ إِلَّا عِزًّا وَمَا تَوَاضَعَ أَحَدٌ لِلَّهِ إِلَّا رَفَعَهُ اللَّهُ
  tr: Sadaka malı eksiltmez. Allah, affeden kulun ancak şerefini artırır. Kim Allah için alçak gönüllü olursa Allah onu yüceltir.
  en: Charity does not lessen wealth. When a servant forgives, Allah only adds to their honor. And whoever is humble for Allah’s sake, Allah raises them.
  de: Eine Spende mindert den Besitz nicht. Wer verzeiht, dem mehrt Allah nur die Ehre. Und wer um Allahs willen bescheiden ist, den erhöht Allah.

- source: muslim:2590a
  moods: [regret]
  premium: true
  ar: لَا يَسْتُرُ اللَّهُ عَلَى عَبْدٍ فِي الدُّنْيَا إِلَّا سَتَرَهُ اللَّهُ يَوْمَ الْقِيَامَةِ
  tr: Allah dünyada bir kulun kusurunu örterse kıyamet günü de mutlaka örter.
  en: When Allah covers a servant’s faults in this world, He will cover them on the Day of Resurrection too.
  de: Bedeckt Allah die Fehler eines Dieners im Diesseits, so bedeckt Er sie auch am Tag der Auferstehung.

- source: muslim:2593
  moods: [anger]
  ar: إِنَّ اللَّهَ رَفِيقٌ يُحِبُّ الرِّفْقَ وَيُعْطِي عَلَى الرِّفْقِ مَا لَا يُعْطِي عَلَى الْعُنْفِ وَمَا لَا يُعْطِي عَلَى مَا سِوَاهُ
  tr: Allah yumuşaklıkla muamele eder ve yumuşaklığı sever. Sertliğe de başka hiçbir şeye de vermediğini yumuşaklığa verir.
  en: Allah is gentle and loves gentleness. He gives for gentleness what He does not give for harshness or for anything else.
  de: Allah ist sanft und liebt die Sanftmut. Er gibt für Sanftmut, was Er für Härte und für alles andere nicht gibt.

- source: muslim:2594a
  moods: [anger]
  ar: إِنَّ الرِّفْقَ لَا يَكُونُ فِي شَيْءٍ إِلَّا زَانَهُ وَلَا يُنْزَعُ مِنْ شَيْءٍ إِلَّا شَانَهُ
  tr: Yumuşaklık nerede bulunursa onu güzelleştirir; nereden çekilip alınırsa onu çirkinleştirir.
  en: Gentleness makes beautiful whatever it is in, and whatever it is taken from is marred.
  de: Sanftmut verschönert alles, worin sie ist, und alles, dem sie genommen wird, verliert seine Schönheit.

- source: muslim:2599
  moods: [anger]
  premium: true
  ar: إِنِّي لَمْ أُبْعَثْ لَعَّانًا وَإِنَّمَا بُعِثْتُ رَحْمَةً
  tr: Ben lanet edici olarak gönderilmedim; ancak rahmet olarak gönderildim.
  en: I was not sent to curse. I was sent only as a mercy.
  de: Ich wurde nicht gesandt, um zu verfluchen. Ich wurde allein als Barmherzigkeit gesandt.
