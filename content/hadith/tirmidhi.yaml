# The tr, en and de renderings are model-translated.
- source: tirmidhi:807
  moods: []
  ar: مَنْ فَطَّرَ صَائِمًا كَانَ لَهُ مِثْلُ أَجْرِهِ غَيْرَ أَنَّهُ لَا يَنْقُصُ مِنْ أَجْرِ الصَّائِمِ شَيْئًا
  tr: Kim bir oruçluya iftar ettirirse onun sevabı kadar sevap kazanır; oruçlunun sevabından da hiçbir şey eksilmez.
  en: Whoever gives a fasting person food to break the fast has the same reward, without lessening the fasting person’s reward at all.
  de: Wer einem Fastenden etwas zum Fastenbrechen gibt, erhält den gleichen Lohn wie er, ohne dass der Lohn des Fastenden im Geringsten gemindert wird.

- source: tirmidhi:1924
  moods: [anger]
  ar: الرَّاحِمُونَ يَرْحَمُهُمُ الرَّحْمَنُ ارْحَمُوا مَنْ فِي الْأَرْضِ يَرْحَمْكُمْ مَنْ فِي السَّمَاءِ
  tr: Merhamet edenlere Rahmân da merhamet eder. Yerdekilere merhamet edin ki gökteki de size merhamet etsin.
  en: The Most Merciful has mercy on the merciful. Be merciful to those on earth, and the One in heaven will be merciful to you.
  de: Der Allerbarmer erbarmt sich der Barmherzigen. Seid barmherzig zu denen auf der Erde, so ist Er, der im Himmel ist, barmherzig zu euch.

- source: tirmidhi:1987
  moods: [regret]
  ar: اتَّقِ اللَّهَ حَيْثُمَا كُنْتَ وَأَتْبِعِ السَّيِّئَةَ الْحَسَنَةَ تَمْحُهَا وَخَالِقِ النَّاسَ بِخُلُقٍ حَسَنٍ
  tr: Nerede olursan ol Allah’a karşı gelmekten sakın. Kötülüğün ardından bir iyilik yap ki onu silsin. İnsanlara güzel ahlakla davran.
  en: Be mindful of Allah wherever you are. Follow a bad deed with a good one, and it will erase it. And treat people with good character.
  de: Sei gottesfürchtig, wo immer du bist. Lass einer schlechten Tat eine gute folgen, so löscht diese sie aus. Und begegne den Menschen mit gutem Charakter.

- source: tirmidhi:2346
  moods: [gratitude, peace]
  ar: مَنْ أَصْبَحَ مِنْكُمْ آمِنًا فِي سِرْبِهِ مُعَافًى فِي جَسَدِهِ عِنْدَهُ قُوتُ يَوْمِهِ فَكَأَنَّمَا حِيزَتْ لَهُ الدُّنْيَا
  tr: Sizden kim evinde güven içinde, bedeni sağlıklı ve günlük yiyeceği yanında olarak sabaha çıkarsa dünya ona verilmiş gibidir.
  en: Whoever of you wakes up safe at home, healthy in body and with food for the day, it is as if the world had been given to them.
  de: Wer von euch am Morgen sicher in seinem Zuhause erwacht, gesund ist und Nahrung für den Tag hat, für den ist es, als wäre ihm die Welt gegeben.

- source: tirmidhi:2377
  moods: [peace]
  premium: true
  ar: مَا لِي وَمَا لِلدُّنْيَا مَا أَنَا فِي الدُّنْيَا إِلَّا كَرَاكِبٍ اسْتَظَلَّ تَحْتَ شَجَرَةٍ ثُمَّ رَاحَ وَتَرَكَهَا
  tr: Benim dünyayla ne işim var? Ben dünyada ancak, bir ağacın altında gölgelenen, sonra da onu bırakıp giden bir yolcu gibiyim.
  en: What have I to do with this world? In this world I am only like a rider who rests in the shade of a tree, then moves on and leaves it.
  de: Was habe ich mit dieser Welt zu schaffen? Ich bin in ihr nur wie ein Reiter, der im Schatten eines Baumes rastet, dann weiterzieht und ihn zurücklässt.

- source: tirmidhi:2399
  moods: [patience]
  premium: true
  ar: مَا يَزَالُ الْبَلَاءُ بِالْمُؤْمِنِ وَالْمُؤْمِنَةِ فِي نَفْسِهِ وَوَلَدِهِ وَمَالِهِ حَتَّى يَلْقَى اللَّهَ وَمَا عَلَيْهِ خَطِيئَةٌ
  tr: Mümin erkek ve kadın; canı, evladı ve malıyla sınanır durur. Sonunda üzerinde hiçbir günah kalmadan Allah’a kavuşur.
  en: Believing men and women go on being tested in themselves, their children and their wealth, until they meet Allah with no sin upon them.
  de: Gläubige Männer und Frauen werden immer wieder an sich selbst, ihren Kindern und ihrem Besitz geprüft, bis sie Allah begegnen, ohne dass eine Sünde auf ihnen lastet.

- source: tirmidhi:2486
  moods: [gratitude]
  premium: true
  ar: الطَّاعِمُ الشَّاكِرُ بِمَنْزِلَةِ الصَّائِمِ الصَّابِرِ
  tr: Yiyip şükreden kimse, oruç tutup sabreden kimse derecesindedir.
  en: One who eats and gives thanks has the same rank as one who fasts with patience.
  de: Wer isst und dafür dankt, hat denselben Rang wie jemand, der geduldig fastet.

- source: tirmidhi:2516
  moods: [fear, anxiety]
  ar: احْفَظِ اللَّهَ يَحْفَظْكَ احْفَظِ اللَّهَ تَجِدْهُ تُجَاهَكَ إِذَا سَأَلْتَ فَاسْأَلِ اللَّهَ وَإِذَا اسْتَعَنْتَ فَاسْتَعِنْ بِاللَّهِ وَاعْلَمْ أَنَّ الْأُمَّةَ لَوِ اجْتَمَعَتْ عَلَى أَنْ يَنْفَعُوكَ بِشَيْءٍ لَمْ يَنْفَعُوكَ إِلَّا بِشَيْءٍ قَدْ كَتَبَهُ اللَّهُ لَكَ وَلَوِ اجْتَمَعُوا عَلَى أَنْ يَضُرُّوكَ بِشَيْءٍ لَمْ يَضُرُّوكَ إِلَّا بِشَيْءٍ قَدْ كَتَبَهُ اللَّهُ عَلَيْكَ رُفِعَتِ الْأَقْلَامُ وَجَفَّتِ الصُّحُفُ
  tr: Allah’ı gözet ki O da seni korusun. Allah’ı gözet ki O’nu karşında bulasın. İsteyeceğin zaman Allah’tan iste, yardım dileyeceğin zaman Allah’tan dile. Bil ki bütün insanlar sana fayda vermek için toplansa ancak Allah’ın senin için yazdığı kadar fayda verebilir. Sana zarar vermek için toplansalar ancak Allah’ın senin hakkında yazdığı kadar zarar verebilirler. Kalemler kaldırılmış, sayfalar kurumuştur.
  en: Be mindful of Allah and He will protect you. Be mindful of Allah and you will find Him before you. When you ask, ask Allah; when you seek help, seek it from Allah. Know that if all people gathered to benefit you, they could do so only with what Allah has written for you. And if they gathered to harm you, they could do so only with what Allah has written for you. The pens have been lifted and the pages have dried.
  de: 'Achte auf Allah, so behütet Er dich. Achte auf Allah, so findest du Ihn vor dir. Wenn du bittest, bitte Allah; wenn du Hilfe suchst, suche sie bei Allah. Wisse: Kämen alle Menschen zusammen, um dir zu nützen, könnten sie es nur mit dem, was Allah für dich geschrieben hat. Und kämen sie zusammen, um dir zu schaden, könnten sie es nur mit dem, was Allah dir bestimmt hat. Die Schreibfedern sind abgesetzt, die Blätter getrocknet.'

- source: tirmidhi:2518
  moods: [peace]
  premium: true
  ar: دَعْ مَا يَرِيبُكَ إِلَى مَا لَا يَرِيبُكَ فَإِنَّ الصِّدْقَ طُمَأْنِينَةٌ وَإِنَّ الْكَذِبَ رِيبَةٌ
  tr: Seni şüpheye düşüreni bırak, şüpheye düşürmeyene yönel. Çünkü doğruluk gönül huzurudur, yalan ise kuşkudur.
  en: Leave what makes you doubt for what does not. For truthfulness is peace of mind, and lying is doubt.
  de: Lass, was dich zweifeln lässt, und halte dich an das, was dich nicht zweifeln lässt. Denn Wahrhaftigkeit bringt Ruhe, und Lüge bringt Zweifel.

- source: tirmidhi:2819
  moods: [gratitude]
  premium: true
  ar: إِنَّ اللَّهَ يُحِبُّ أَنْ يُرَى أَثَرُ نِعْمَتِهِ عَلَى عَبْدِهِ
  tr: Allah, verdiği nimetin izinin kulunun üzerinde görülmesini sever.
  en: Allah loves the sign of His blessing to be seen on His servant.
  de: Allah liebt es, dass die Spur Seiner Gaben an Seinem Diener zu sehen ist.

- source: tirmidhi:3505
  moods: [sadness, hope, fear]
  premium: true
  ar: دَعْوَةُ ذِي النُّونِ إِذْ دَعَا وَهُوَ فِي بَطْنِ الْحُوتِ لَا إِلَهَ إِلَّا أَنْتَ سُبْحَانَكَ إِنِّي كُنْتُ مِنَ الظَّالِمِينَ، فَإِنَّهُ لَمْ يَدْعُ بِهَا رَجُلٌ مُسْلِمٌ فِي شَيْءٍ قَطُّ إِلَّا اسْتَجَابَ اللَّهُ لَهُ
  tr: 'Zünnûn’un (Yunus’un) balığın karnındayken yaptığı dua şudur: “Senden başka ilah yoktur. Seni tesbih ederim. Ben gerçekten zalimlerden oldum.” Bir Müslüman hangi konuda bu duayı ederse Allah ona mutlaka karşılık verir.'
  en: 'The prayer of Dhun-Nun [Jonah] in the belly of the fish was: “There is no god but You. Glory be to You. I have been among the wrongdoers.” No Muslim ever prays with it, about anything, without Allah answering.'
  de: 'Das Bittgebet von Dhu n-Nun (Yunus) im Bauch des Fisches war: „Es gibt keinen Gott außer Dir. Preis sei Dir. Ich gehörte zu denen, die Unrecht taten.“ Nie bittet ein Muslim damit um etwas, ohne dass Allah ihn erhört.'

- source: tirmidhi:3524
  moods: [anxiety, fear, weariness]
  ar: يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ
  tr: Ey daima diri olan, ey her şeyi ayakta tutan! Rahmetine sığınarak yardım diliyorum.
  en: O Ever-Living, O Sustainer of all, by Your mercy I call for help.
  de: O Lebendiger, o Erhalter allen Seins, bei Deiner Barmherzigkeit rufe ich um Hilfe.

- source: tirmidhi:3540
  moods: [regret, hope]
  ar: قَالَ اللَّهُ يَا ابْنَ آدَمَ إِنَّكَ مَا دَعَوْتَنِي وَرَجَوْتَنِي غَفَرْتُ لَكَ عَلَى مَا كَانَ فِيكَ وَلَا أُبَالِي يَا ابْنَ آدَمَ لَوْ بَلَغَتْ ذُنُوبُكَ عَنَانَ السَّمَاءِ ثُمَّ اسْتَغْفَرْتَنِي غَفَرْتُ لَكَ وَلَا أُبَالِي
  tr: 'Allah şöyle buyurdu: “Ey Âdemoğlu! Bana dua ettiğin ve benden ümit ettiğin sürece, ne yapmış olursan ol seni bağışlarım, aldırmam. Ey Âdemoğlu! Günahların göğün bulutlarına ulaşsa, sonra benden bağışlanma dilesen seni bağışlarım, aldırmam.”'
  en: 'Allah said: “Child of Adam, as long as you call on Me and hope in Me, I will forgive you whatever you have done, and I will not mind. Child of Adam, if your sins reached the clouds of the sky and you then asked My forgiveness, I would forgive you, and I would not mind.”'
  de: 'Allah hat gesagt: „Kind Adams, solange du Mich anrufst und auf Mich hoffst, vergebe Ich dir, was auch immer du getan hast, und es macht Mir nichts aus. Kind Adams, reichten deine Sünden bis zu den Wolken und bätest du Mich dann um Vergebung, so würde Ich dir vergeben, und es machte Mir nichts aus.“'

- source: tirmidhi:3573
  moods: [hope]
  premium: true
  ar: مَا عَلَى الْأَرْضِ مُسْلِمٌ يَدْعُو اللَّهَ بِدَعْوَةٍ إِلَّا آتَاهُ اللَّهُ إِيَّاهَا أَوْ صَرَفَ عَنْهُ مِنَ السُّوءِ مِثْلَهَا مَا لَمْ يَدْعُ بِمَأْثَمٍ أَوْ قَطِيعَةِ رَحِمٍ
  tr: Yeryüzünde hangi Müslüman Allah’a dua ederse, günah olan bir şeyi veya akrabalık bağının kopmasını istemedikçe Allah ona ya istediğini verir ya da ondan buna denk bir kötülüğü uzaklaştırır.
  en: Whenever a Muslim on earth calls on Allah, He grants what was asked or turns away an equal harm, so long as the prayer is not for something sinful or for cutting family ties.
  de: Wann immer ein Muslim auf Erden Allah um etwas bittet, gibt Allah es ihm oder wendet ein gleich großes Übel von ihm ab, solange er nicht um etwas Sündhaftes oder den Bruch von Familienbanden bittet.

- source: tirmidhi:3579
  moods: [loneliness]
  premium: true
  ar: أَقْرَبُ مَا يَكُونُ الرَّبُّ مِنَ الْعَبْدِ فِي جَوْفِ اللَّيْلِ الْآخِرِ فَإِنِ اسْتَطَعْتَ أَنْ تَكُونَ مِمَّنْ يَذْكُرُ اللَّهَ فِي تِلْكَ السَّاعَةِ فَكُنْ
  tr: Rabbin kula en yakın olduğu vakit gecenin son kısmıdır. O saatte Allah’ı ananlardan olabilirsen ol.
  en: The Lord is nearest to His servant in the last part of the night. If you can be among those who remember Allah at that hour, then do.
  de: Am nächsten ist der Herr Seinem Diener im letzten Teil der Nacht. Wenn du zu denen gehören kannst, die in jener Stunde Allahs gedenken, dann tu es.
