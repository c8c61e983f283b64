id: inner-peace
premium: true
titles:
  tr: İç huzuru
  en: Inner peace
  de: Innere Ruhe
summaries:
  tr: Sabahtan geceye, günün içinde sakin duraklar aç.
  en: Make a few quiet places in your day, from morning to night.
  de: Schaffe ruhige Orte in deinem Tag, vom Morgen bis zur Nacht.
days:
  - source: '13:28'
    titles:
      tr: Dönülecek bir yer
      en: Somewhere to return to
      de: Ein Ort zum Zurückkehren
    reflection:
      tr: |-
        Huzuru çoğu zaman bir şeylerin sonrasına erteleriz: sınav geçsin, borç bitsin, çocuklar büyüsün. Ama listeden bir madde silinirken altına yenisi yazılır. Ayet, kalbin yatışmasını işlerin bitmesine bağlamıyor. Onu, dağınık bir günün tam ortasında da yapabileceğin bir şeye, Allah’ı anmaya bağlıyor.

        Zikre oturduğunda zihnin hemen susmayacak. Daha üçüncü tekrarda kendini akşam yemeğini ya da cevaplamadığın bir mesajı düşünürken bulabilirsin. Bu, beceremediğini göstermez; içindeki huzursuzluk da imanının ölçüsü değildir. Anmak zaten unuttuktan sonra hatırlamaktır. Aklın on kez giderse on kez dönmüş olursun. Bu hafta günün farklı saatlerine böyle küçük dönüş yerleri koyacağız.
      en: |-
        We tend to schedule peace for afterward: after the exam, after the debt is paid, after the children are grown. But each time one item comes off the list, another is added at the bottom. The verse does not make a settled heart wait for settled affairs. It ties it to remembering Allah, which you can do in the middle of a thoroughly untidy day.

        Your mind will not fall silent when you sit down. By the third repetition you may be planning dinner. That does not mean you are doing it badly, and restlessness is no measure of your faith. Remembering is, after all, what comes after forgetting. If you drift ten times, you get to return ten times. This week we will set up a few such places to return to.
      de: |-
        Die Ruhe verschieben wir gern auf später: wenn die Prüfung vorbei ist, der Kredit abbezahlt, die Kinder groß. Doch sobald oben ein Punkt von der Liste verschwindet, kommt unten ein neuer dazu. Der Vers lässt das Herz nicht warten, bis alles geregelt ist. Er knüpft die Ruhe an das Gedenken Allahs, und das geht auch mitten in einem unaufgeräumten Tag.

        Dein Kopf wird nicht still sein, nur weil du dich hinsetzt. Vielleicht planst du schon bei der dritten Wiederholung das Abendessen. Du machst dann nichts falsch, und Unruhe ist kein Maß für deinen Glauben. Erinnern kommt nun einmal nach dem Vergessen. Wer zehnmal abschweift, kehrt zehnmal zurück. In dieser Woche richtest du dir ein paar solcher Orte zum Zurückkehren ein.
    task:
      tr: Üç dakika sessiz bir yerde otur ve yavaşça “Sübhanallah” de. Aklın dağıldığında kendine kızmadan kelimeye geri dön.
      en: Sit somewhere quiet for three minutes and say “Subhanallah” slowly. When your mind wanders, come back to the word without scolding yourself.
      de: Setz dich drei Minuten an einen ruhigen Platz und sprich langsam „Subhanallah“. Wenn du abschweifst, kehr ohne Vorwurf zu dem Wort zurück.

  - source: '7:205'
    titles:
      tr: Günün ilk sesi
      en: The first voice of the day
      de: Die erste Stimme des Tages
    reflection:
      tr: |-
        Daha yataktan kalkmadan haberler, mesajlar ve başkalarının hayatları odaya doluyor. Yüzünü yıkamaya gittiğinde, seninle ilgisi olmayan üç meseleye çoktan canın sıkılmış oluyor. Gün hangi sesle açılırsa çoğu zaman o tonda sürüyor. Ayet ise günün iki ucuna, sabaha ve akşama, çok alçak bir ses yerleştiriyor.

        Bu zikri kimsenin duyması gerekmiyor. İçinden, kimin huzurunda olduğunu bilerek, neredeyse fısıltıyla. İnsan ancak yakınındakine fısıldar; sesini kısmak bile sana O’nun uzak olmadığını hatırlatır. Dünya birkaç dakika sonra da yerinde olacak, mesajlar bir yere kaçmayacak. Dün denediğin o kısa duruşa bugün sabit bir saat ver ve ilk sözü ona bırak.
      en: |-
        Before you are out of bed, the room has filled with news, messages and other people’s lives. By the time you wash your face, you are already upset about three things that have nothing to do with you. A day tends to stay in the key it began in. The verse places a very low voice at both ends of it, morning and evening.

        Nobody else needs to hear this remembrance. It is inward, aware of whom it addresses, hardly more than a whisper. We only whisper to someone close, so even lowering your voice reminds you that He is not far. The world will still be there in a few minutes, and the messages will keep. Give yesterday’s short pause a fixed hour, and let it have the first word.
      de: |-
        Noch bevor du aufgestanden bist, ist das Zimmer voller Schlagzeilen, Nachrichten und fremder Leben. Auf dem Weg ins Bad ärgerst du dich schon über drei Dinge, die nichts mit dir zu tun haben. Und meist bleibt ein Tag in der Tonart, in der er begonnen hat. Der Vers setzt an seine beiden Enden, an den Morgen und den Abend, eine sehr leise Stimme.

        Dieses Gedenken muss niemand hören. Es geschieht im Inneren, ehrfürchtig und kaum lauter als ein Flüstern. Wir flüstern nur mit jemandem, der uns nah ist. Schon die gesenkte Stimme erinnert dich also daran, dass Er nicht fern ist. Die Welt ist in ein paar Minuten auch noch da. Gib der kurzen Pause von gestern eine feste Zeit und lass ihr das erste Wort.
    task:
      tr: Bu akşam telefonunu yataktan uzanamayacağın bir yere koy ve iki dakika fısıltıyla Allah’ı an. Sabah da aynısını yapmak için yastığının yanına bir not bırak.
      en: This evening, put your phone out of reach of your bed and remember Allah in a whisper for two minutes. Leave a note by your pillow to do the same in the morning.
      de: Leg dein Handy heute Abend außer Reichweite des Bettes und gedenke Allahs zwei Minuten lang im Flüsterton. Ein Zettel am Kissen erinnert dich morgen früh daran, es wieder zu tun.

  - source: bukhari:6446
    titles:
      tr: Yeteri kadar
      en: Enough
      de: Genug
    reflection:
      tr: |-
        Beş dakika önce evinden memnundun. Sonra bir başkasının mutfağını, tatilini, terfisini gördün ve aynı ev gözüne dar gelmeye başladı. Bu arada senden hiçbir şey eksilmedi; yalnızca ölçü değişti. İçimizdeki gürültünün bir kısmı buradan gelir: Hep biraz geride kaldığımızı fısıldayan, sonu olmayan bir yarıştan.

        Peygamberimiz zenginliği malın miktarıyla değil, gönlün hâliyle ölçüyor. Eskilerin “gözü tok” dediği insan budur. Bu söz geçim derdini hafife almaz; ihtiyaç gerçektir, onun için çalışmak da güzeldir. Ama ihtiyacın bir sınırı vardır, kıyasın yoktur. İkisini ayırabildiğinde, peşinden koştuğun bazı şeyleri aslında hiç istemediğini görebilirsin.
      en: |-
        Five minutes ago you were happy with your home. Then you saw someone else’s kitchen, vacation or promotion, and the same rooms began to feel small. Nothing was taken from you in between; only the yardstick changed. Some of the noise inside us comes from here, from a race with no finish line in which we are always slightly behind.

        The Prophet measures wealth by the state of the soul. This does not make light of money worries. Needs are real, and working to meet them is good. But a need has a point at which it is met, and comparison has none. Once you can tell the two apart, you may find that you never really wanted some of the things you have been chasing.
      de: |-
        Vor fünf Minuten warst du mit deiner Wohnung noch zufrieden. Dann hast du die Küche, den Urlaub oder die Beförderung eines anderen gesehen, und dieselben Zimmer kommen dir eng vor. Weggenommen wurde dir inzwischen nichts, nur der Maßstab hat sich verschoben. Ein Teil unserer Unruhe stammt aus diesem Rennen ohne Ziellinie, in dem wir immer ein Stück zurückliegen.

        Der Prophet misst Reichtum am Zustand der Seele. Geldsorgen redet er damit nicht klein. Bedürfnisse sind echt, und für sie zu arbeiten ist gut. Aber ein Bedürfnis ist irgendwann gestillt, das Vergleichen nie. Wenn du beides unterscheiden kannst, stellst du vielleicht fest, dass du manches, dem du nachläufst, nie wirklich haben wolltest.
    task:
      tr: Şu sıralar istediğin üç şeyi yaz. Her biri için “Başkasında görmeseydim yine ister miydim?” diye sor. Sana kendini eksik hissettiren bir hesabı ya da bildirimi sessize al.
      en: List three things you want at the moment. Ask of each, “Would I want this if I had not seen someone else with it?” Then mute one account or alert that leaves you feeling behind.
      de: 'Notiere drei Dinge, die du dir gerade wünschst. Frag dich jeweils: „Würde ich das auch wollen, wenn ich es bei niemandem gesehen hätte?“ Schalte dann einen Kanal stumm, der dich unzufrieden macht.'

  - source: '25:63'
    titles:
      tr: Selam deyip geçmek
      en: Walking lightly
      de: In Frieden weitergehen
    reflection:
      tr: |-
        Kur’an, Rahman’ın kullarını anlatmaya yürüyüşlerinden başlıyor. Yeri ezmeden, kimseye omuz atmadan, bir şey ispatlamaya çalışmadan yürüyorlar. Onların da yoluna kaba insanlar çıkıyor; huzurlu olmaları herkesin onlara iyi davranmasından değil. Yalnızca her sataşmayı, kabul edilmesi gereken bir davet gibi görmüyorlar.

        Trafikte duyduğun bir laf ya da bir yabancının yorumu on saniye sürer. Sen ise ona içinden cevap vermeyi akşama kadar sürdürebilirsin. Adam çoktan evine varmıştır, tartışma senin kafanda devam eder. Elbette konuşulması gereken meseleler vardır; fakat birçoğu buna değmez. “Selam” demek, karşındakine kötülük dilemeden yoluna devam etmek ve gününün kalanını geri almaktır.
      en: |-
        When the Quran describes the servants of the Most Merciful, it begins with how they walk. They do not stamp, push past or set out to prove anything. Rude people cross their path too, so their calm cannot come from being treated well by everyone. They simply do not regard each provocation as an invitation they must accept.

        A remark in traffic or a stranger’s comment lasts ten seconds, and you can go on answering it until evening. The other person got home long ago, while the argument continues in your head. Some matters do need to be talked through, but many are not worth it. To say “Peace” is to move on without wishing anyone harm, and to get the rest of your day back.
      de: |-
        Wenn der Koran die Diener des Allerbarmers beschreibt, beginnt er mit ihrem Gang. Sie stampfen nicht, drängeln nicht und müssen nichts beweisen. Auch ihnen laufen grobe Menschen über den Weg. Ihre Ruhe kommt also nicht daher, dass alle freundlich zu ihnen wären. Sie halten nur nicht jede Stichelei für eine Einladung, die man annehmen muss.

        Ein Spruch im Straßenverkehr oder der Kommentar eines Fremden dauert zehn Sekunden, und du kannst bis zum Abend innerlich darauf antworten. Der andere ist längst zu Hause, der Streit läuft in deinem Kopf weiter. Manches muss man wirklich klären, vieles lohnt sich nicht. „Frieden“ zu sagen heißt weiterzugehen, ohne jemandem Böses zu wünschen. Der Rest des Tages gehört dann wieder dir.
    task:
      tr: Beş dakika her zamankinden yavaş yürü ya da açık havada otur. İçinden sürdürdüğün küçük bir tartışma aklına gelirse “Selam” de ve dikkatini yeniden çevrene ver.
      en: Walk more slowly than usual for five minutes, or sit outside. If a small argument starts replaying in your head, say “Peace” and turn back to what is around you.
      de: Geh fünf Minuten langsamer als sonst oder setz dich ins Freie. Wenn in deinem Kopf ein kleiner Streit wieder anläuft, sag „Frieden“ und wende dich deiner Umgebung zu.

  - source: abudawud:4985
    titles:
      tr: Namazda dinlenmek
      en: Resting in prayer
      de: Im Gebet ausruhen
    reflection:
      tr: |-
        “Şu namazı kılayım da rahat edeyim” deriz bazen; namaz, aradan çıkarılacak işlerden biri oluverir. Peygamberimizin Bilal’e söylediği cümle buna çok benzer, ama yönü başkadır. O, namazı bitirince değil, namazın içinde dinleniyor. Omuzlarında bir ailenin ve koca bir topluluğun yükü varken soluk almak için gittiği yer orası.

        Her namazda böyle hissetmeyebilirsin; belki uzun zamandır kılmıyorsundur bile. Duyguyu zorla getiremezsin, fakat hızını değiştirebilirsin. Rükûda sırtın yerine oturana, secdede alnın ağırlığını yere bırakana kadar bekle. Dün adımlarını yavaşlatmıştın; bugün aynı yavaşlığı seccadeye taşı. Aradaki fark iki dakikayı geçmez, ama o iki dakikada kimse senden bir şey istemez.
      en: |-
        “Let me get the prayer done, and then I can relax,” we sometimes say, and it becomes one more thing to get out of the way. The Prophet’s words to Bilal sound similar but point in the other direction. His rest was inside the prayer. With a household and a whole community on his shoulders, that was where he went to breathe.

        You may not feel that every time, and perhaps you have not prayed in a while. A feeling cannot be summoned, but a pace can be changed. Stay bowed until your back has settled. Stay in prostration until the ground has taken the weight of your head. Yesterday you slowed your steps; bring that slowness to the prayer mat. It adds about two minutes, and in them nobody needs anything from you.
      de: |-
        „Ich bete noch schnell, dann habe ich Ruhe“, sagen wir manchmal, und schon ist das Gebet ein Punkt zum Abhaken. Was der Prophet zu Bilal sagt, klingt ähnlich und meint das Gegenteil. Seine Erholung lag im Gebet selbst. Er trug die Verantwortung für eine Familie und eine ganze Gemeinschaft, und dorthin ging er zum Durchatmen.

        Vielleicht empfindest du das nicht jedes Mal, vielleicht hast du auch länger nicht gebetet. Ein Gefühl lässt sich nicht bestellen, aber das Tempo kannst du ändern. Bleib in der Verbeugung, bis der Rücken zur Ruhe kommt, und in der Niederwerfung, bis der Boden das Gewicht deines Kopfes trägt. Nimm die Langsamkeit von gestern mit auf den Gebetsteppich. Das kostet etwa zwei Minuten, in denen niemand etwas von dir will.
    task:
      tr: Bugün bir namaza başlamadan önce bir dakika sessizce dur. Sonra her rükû ve secdede, alıştığından bir nefes daha uzun kal.
      en: Before one prayer today, be still for a minute. Then stay one breath longer than usual in each bow and prostration.
      de: Halte heute vor einem Gebet eine Minute inne. Bleib dann in jeder Verbeugung und Niederwerfung einen Atemzug länger als gewohnt.

  - source: bukhari:6313
    titles:
      tr: Günü teslim etmek
      en: Handing over the day
      de: Den Tag abgeben
    reflection:
      tr: |-
        Işık sönünce gündüz sıraya giremeyen ne varsa başucuna gelir: yarım kalan iş, yanlış anlaşılan söz, yarınki randevu. O saatte hiçbirini çözemezsin, yine de nöbet tutar gibi hepsini tek tek yoklarsın. Sanki sen düşünmeyi bırakırsan bir şeyler devrilecektir.

        Peygamberimiz bu duayı yatağa girerken okunmak üzere öğretti. İçindeki fiillere bak: teslim etmek, bırakmak, yüzünü çevirmek, sırtını dayamak. Yorgun bir insanın yavaş yavaş uzanışını andırıyorlar. İşini Allah’a bırakman onu umursamadığın anlamına gelmez; sabah kendi payına düşeni yine yapacaksın. Uyku hemen gelmeyebilir, olsun. Uyanık yatarken de nöbetin sende olmadığını bilerek yatabilirsin.
      en: |-
        When the light goes out, everything that could not get your attention by day comes to the bedside: the unfinished job, the remark that was taken the wrong way, tomorrow’s appointment. You can settle none of it at that hour, yet you check on each like a guard doing rounds, as though something would topple if you stopped thinking about it.

        The Prophet taught this prayer for the moment of lying down. Look at its verbs: surrender, entrust, turn, lean. They resemble a tired person slowly stretching out. Leaving your affairs with Allah does not mean you have stopped caring, and in the morning you will do your part again. Sleep may not come at once. Even lying awake is different when you know that you are not the one on watch.
      de: |-
        Sobald das Licht aus ist, tritt alles ans Bett, was tagsüber nicht drankam: die halb fertige Arbeit, der missverstandene Satz, der Termin von morgen. Um diese Uhrzeit kannst du nichts davon lösen. Trotzdem drehst du deine Runden wie ein Nachtwächter, als würde etwas umfallen, sobald du nicht mehr daran denkst.

        Der Prophet lehrte dieses Bittgebet für den Moment des Hinlegens. Achte auf die Verben: sich ergeben, anvertrauen, sich zuwenden, Rückhalt suchen. Sie klingen, als strecke sich ein müder Mensch langsam aus. Wenn du Allah deine Sache überlässt, ist sie dir nicht gleichgültig. Morgen tust du wieder deinen Teil. Vielleicht kommt der Schlaf nicht sofort. Aber auch wach liegt es sich anders, wenn du weißt, dass du keine Wache halten musst.
    task:
      tr: Yatmadan önce aklındaki yarım işleri bir kâğıda yaz. Kâğıdı katlayıp kenara koy ve bu duayı yavaşça oku.
      en: Before bed, write whatever is unfinished on a piece of paper. Fold it, put it aside, and read this prayer slowly.
      de: Schreib vor dem Schlafengehen alles Unerledigte auf einen Zettel. Falte ihn, leg ihn beiseite und lies dieses Bittgebet langsam.

  - source: muslim:591
    titles:
      tr: Huzurun kaynağı
      en: Where peace comes from
      de: Woher der Frieden kommt
    reflection:
      tr: |-
        Peygamberimiz bu sözleri namazı bitirdiğinde, kalkıp insanların arasına karışmadan hemen önce söylerdi. Yani tam eşikte: Sessizlik arkasında, günün işleri önünde. Sen de bu haftanın sonunda benzer bir eşiktesin. Hayatın muhtemelen yedi gün öncekinden daha sakin değil; ama artık içinde birkaç durak var.

        Dua, Selâm’ın Allah’ın adı olduğunu ve esenliğin O’ndan geldiğini söylüyor. Öyleyse huzur, senin üretip sonra da dökmeden taşımak zorunda olduğun bir şey değil. Kaybettiğin günler olacak; kaynağı yine yerinde duracak. Çeşmenin yolunu bilen, testisi boşalınca telaşlanmaz. Üstelik aynı kelime her selam verişinde dilinde: Aldığın esenliği, karşına çıkan ilk kişiye dileyebilirsin.
      en: |-
        The Prophet said these words when he finished praying, just before he rose and went back among people. They belong on a threshold, with the quiet behind and the day’s business ahead. You are on a similar threshold now. Your life is probably no calmer than it was seven days ago, but it has a few stopping places in it.

        The prayer says that Peace is one of Allah’s names, and that peace comes from Him. So you do not have to produce it yourself and then carry it about without spilling any. There will be days when you lose it, and its source will be where it always was. Someone who knows the way to the well does not panic over an empty jug. And each time you say salam, you pass some on.
      de: |-
        Diese Worte sprach der Prophet am Ende des Gebets, kurz bevor er aufstand und wieder unter die Leute ging. Sie gehören auf eine Schwelle: hinter ihm die Stille, vor ihm der Alltag. An einer solchen Schwelle stehst du jetzt auch. Dein Leben ist vermutlich nicht ruhiger als vor sieben Tagen, aber es hat ein paar Ruhepunkte bekommen.

        Das Bittgebet sagt, dass Frieden einer von Allahs Namen ist und von Ihm kommt. Du musst ihn also nicht selbst herstellen und dann herumtragen, ohne etwas zu verschütten. An manchen Tagen wirst du ihn verlieren, doch die Quelle bleibt, wo sie ist. Wer den Weg zum Brunnen kennt, erschrickt nicht über einen leeren Krug. Und mit jedem Salam gibst du etwas davon weiter.
    task:
      tr: Bu duayı üç kez oku. Haftanın duraklarından sürdürmek istediğin birini ve saatini yaz. Sonra birine, anlamını düşünerek selam ver.
      en: Say this prayer three times. Write down one pause from this week that you will keep, and when. Then greet someone with salam, thinking of what it means.
      de: Sprich dieses Bittgebet dreimal. Notiere, welche Pause dieser Woche du beibehalten willst und wann. Grüße dann jemanden mit Salam und denk dabei an die Bedeutung.
