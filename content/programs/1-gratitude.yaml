id: gratitude
premium: false
titles:
  tr: Şükür
  en: Gratitude
  de: Dankbarkeit
summaries:
  tr: Sana verilenleri fark etmek ve karşılık vermek için bir hafta.
  en: A week of noticing what you have been given, and answering it.
  de: Eine Woche, um zu sehen, was dir geschenkt ist, und darauf zu antworten.
days:
  - source: '16:18'
    titles:
      tr: Saymaya başla
      en: Start counting
      de: Fang an zu zählen
    reflection:
      tr: |-
        Sular kesilince musluğu, dişimiz ağrıyınca ağrısız geçen günleri hatırlarız. Yolunda giden şeylerin sesi çıkmaz; bu yüzden aklımız çoğu zaman eksik olanın peşindedir. Oysa bu sabah sen daha gözünü açmadan kalbin binlerce kez attı, bir fırında ekmek pişti, gece sabaha döndü. Hiçbiri için ricada bulunman gerekmedi.

        Ayet, saymakla bitiremeyeceğimizi baştan söylüyor. Ardından bir sitem beklersin, ama söz bağışlanma ve merhametle bitiyor. Demek ki senden eksiksiz bir liste istenmiyor. Bu hafta kendini mutlu hissetmeye zorlamana da gerek yok. Dertlerin yerinde dursun; sen yalnızca onların yanında başka nelerin durduğuna bak.
      en: |-
        We think of the tap when the water is cut off, and of our teeth when one of them aches. Whatever is working makes no noise, so the mind spends most of its time on what is missing. Yet before you opened your eyes this morning, your heart had beaten thousands of times and someone had baked the day’s bread. You had to ask for none of it.

        The verse tells us at the outset that we will never finish the count. You might expect a reproach to follow, but it ends on forgiveness and mercy. No complete list is expected of you, and you need not force yourself to feel cheerful this week. Leave your troubles where they are, and look at what else is standing beside them.
      de: |-
        An den Wasserhahn denken wir, wenn das Wasser abgestellt ist, und an unsere Zähne, wenn einer wehtut. Was funktioniert, macht keinen Lärm. Deshalb kreisen die Gedanken meist um das, was fehlt. Dabei hat dein Herz heute schon Tausende Male geschlagen, bevor du die Augen aufgemacht hast, und irgendwo hat jemand Brot gebacken. Um nichts davon musstest du bitten.

        Der Vers sagt gleich zu Beginn, dass wir mit dem Zählen nie fertig werden. Man erwartet danach einen Vorwurf, doch er endet mit Vergebung und Barmherzigkeit. Niemand verlangt also eine vollständige Liste, und du musst dich in dieser Woche auch nicht zur guten Laune zwingen. Lass deine Sorgen, wo sie sind, und schau nach, was sonst noch da ist.
    task:
      tr: Bugün sana iyi gelen beş şeyi yaz. “Sağlık” gibi genel sözler yerine “merdiveni rahatça çıktım” gibi küçük ve belirli şeyler seç.
      en: 'Write down five things that did you good today. Keep them small and exact: “I climbed the stairs easily” rather than “health”.'
      de: 'Schreib fünf Dinge auf, die dir heute gutgetan haben. Bleib klein und genau: lieber „Ich bin mühelos die Treppe hochgekommen“ als „Gesundheit“.'

  - source: muslim:2734a
    titles:
      tr: Bir lokma, bir yudum
      en: One bite, one sip
      de: Ein Bissen, ein Schluck
    reflection:
      tr: |-
        Allah’ın rızası denince aklımıza büyük fedakârlıklar gelir. Bu hadis ise onu sofraya, bir bardak suyun yanına koyuyor. Zaten yiyecektin, zaten içecektin. Yemeği veren de O, ardından söylediğin tek kelimeden hoşnut olan da. Dün nimetleri saymıştın; bugün içlerinden yalnızca birinin başında biraz oyalanacaksın.

        Çoğu öğün ekrana bakarken geçip gidiyor; tabak boşalıyor ama tadı aklımızda kalmıyor. Hâlbuki elindeki çayın ardında bir yamaca yağan yağmur, yaprağı toplayan eller, gece boyu yol giden bir şoför var. Bunları bir an düşününce, yıllardır alışkanlıkla söylediğin “Elhamdülillah” da değişir. Kelime aynıdır, ama bu kez neye teşekkür ettiğini bilirsin.
      en: |-
        When we think of pleasing Allah, we tend to picture great sacrifices. This hadith sets His pleasure on the kitchen table, next to a glass of water. You were going to eat and drink anyway. He provides the meal, and then He is pleased with the one word you say after it. Yesterday you counted gifts; today you stay a while with just one.

        Many meals go by in front of a screen, and the plate is empty before we have tasted anything. But behind a cup of tea there is rain on a hillside, a pair of hands that picked the leaves, a driver on a night road. Think of them for a moment, and your usual “Alhamdulillah” changes. This time you know what it is for.
      de: |-
        Bei Allahs Wohlgefallen denken wir schnell an große Opfer. Dieser Hadith verlegt es an den Küchentisch, neben ein Glas Wasser. Gegessen und getrunken hättest du ohnehin. Er gibt die Mahlzeit, und dann hat Er auch noch Gefallen an dem einen Wort, das du danach sagst. Gestern hast du Gaben gezählt, heute bleibst du bei einer einzigen.

        Viele Mahlzeiten vergehen vor dem Bildschirm, und der Teller ist leer, bevor wir etwas geschmeckt haben. Dabei stecken in einer Tasse Tee der Regen über einem Berghang, zwei Hände, die gepflückt haben, und die Nachtfahrt eines Lastwagens. Wenn du kurz daran denkst, klingt dein gewohntes „Alhamdulillah“ anders. Diesmal weißt du, wofür du es sagst.
    task:
      tr: Bugün bir şeyi oturarak, ekrana bakmadan ye ya da iç. Sana gelene kadar kimlerin elinden geçtiğini düşün. Bitirince acele etmeden “Elhamdülillah” de.
      en: Eat or drink one thing today sitting down, with no screen. Think of the hands it passed through to reach you. When you finish, say “Alhamdulillah” slowly.
      de: Iss oder trink heute etwas im Sitzen und ohne Bildschirm. Überleg, durch welche Hände es bis zu dir gegangen ist. Sag danach in Ruhe „Alhamdulillah“.

  - source: '16:78'
    titles:
      tr: İlk kez görür gibi
      en: As if for the first time
      de: Wie zum ersten Mal
    reflection:
      tr: |-
        Dünyaya geldiğinde kendi adını bile bilmiyordun. Bugün bildiğin ne varsa sana sonradan, azar azar ulaştı: evdekilerin sesi, yağmurdan sonraki toprak kokusu, şu an zahmetsizce anladığın kelimeler. Ayet, bunları içeri alan kapıların da birer hediye olduğunu hatırlatıyor. Nimet yalnızca önündeki şey değil; onu fark edebilmen de nimet.

        Küçük bir çocuk bir karıncanın başında dakikalarca çömelebilir. Biz ise aynı sokaktan yüzlerce kez geçer, köşedeki ağacın ne ağacı olduğunu bilmeyiz. Herkesin gözü, kulağı aynı güçte olmayabilir; sende hangi kapı açıksa bugün onun önünde dur. Bir hediyeye teşekkür etmenin en sade yolu, onu özenle kullanmaktır.
      en: |-
        You arrived in this world without even knowing your name. Everything you know now reached you later, a little at a time: the voices of your family, the smell of the ground after rain, the words you are following without effort. The verse reminds us that the doors all this came through were gifts as well. Being able to notice a blessing is itself one.

        A small child can crouch over an ant for minutes. We walk down the same street hundreds of times and could not say what kind of tree stands on the corner. Not everyone’s eyes or ears are equally strong, so go to whichever door is open in you. The plainest way to give thanks for a present is to use it with care.
      de: |-
        Als du zur Welt kamst, kanntest du nicht einmal deinen Namen. Alles, was du heute weißt, kam nach und nach zu dir: die Stimmen deiner Familie, der Geruch der Erde nach dem Regen, die Wörter, denen du gerade mühelos folgst. Der Vers erinnert daran, dass auch die Türen geschenkt sind, durch die all das hereinkam. Schon eine Gabe bemerken zu können, ist eine Gabe.

        Ein kleines Kind hockt minutenlang vor einer Ameise. Wir gehen hundertmal durch dieselbe Straße und wissen nicht, was für ein Baum an der Ecke steht. Nicht jeder sieht oder hört gleich gut; nimm den Sinn, der dir offensteht. Für ein Geschenk bedankt man sich am einfachsten, indem man es aufmerksam benutzt.
    task:
      tr: 'Beş dakikalığına dışarı çık ya da pencereyi aç. Daha önce dikkat etmediğin üç şey bul: bir ses, bir renk, bir koku olabilir. Her biri için Allah’a şükret.'
      en: Step outside or open a window for five minutes. Find three things you have never paid attention to, perhaps a sound, a color and a smell. Thank Allah for each.
      de: Geh für fünf Minuten nach draußen oder öffne ein Fenster. Finde drei Dinge, auf die du noch nie geachtet hast, etwa ein Geräusch, eine Farbe und einen Geruch. Danke Allah für jedes davon.

  - source: abudawud:4811
    titles:
      tr: Gecikmiş bir teşekkür
      en: An overdue thank-you
      de: Ein spätes Danke
    reflection:
      tr: |-
        Üç gündür fark ettiğin nimetlere yeniden bak: çoğu sana bir insanın eliyle ulaştı. Biri sana okumayı öğretti, biri hastayken çorbanı getirdi, biri sen yokken hakkında güzel konuştu. Peygamberimiz, Allah’a şükretmekle insanlara teşekkür etmeyi birbirine bağlıyor. Hediyeyi göndereni anarken onu kapıya kadar taşıyanı unutmak olmaz.

        En az teşekkürü genellikle en yakınlarımız duyar. Kasiyere “sağ olun” deriz de yıllardır aynı sofrayı kuran kişiye bir şey söylemeyiz; nasıl olsa biliyordur diye düşünürüz. Belki bilmiyordur. Belki yaptığının kimsenin gözüne çarpmadığını sanıyordur. Söylerken biraz utanabilirsin, aradan yıllar geçmiş de olabilir. Geç gelen teşekkür, iyiliğin bunca zaman unutulmadığını gösterir.
      en: |-
        Look again at what you have noticed over three days. Most of it came to you through someone’s hands. Someone taught you to read, brought soup when you were ill, or spoke well of you when you were out of the room. The Prophet ties thanking Allah to thanking people. We can hardly honor the sender of a gift while ignoring the one who carried it to the door.

        Those closest to us usually hear it least. We thank the cashier and say nothing to the person who has set our table for years, assuming that they know. They may not. They may think nobody ever noticed. It can feel awkward, especially if years have passed, but a late thank-you shows how long the kindness has been remembered.
      de: |-
        Schau noch einmal auf das, was dir in drei Tagen aufgefallen ist. Das meiste kam durch die Hände eines Menschen. Jemand hat dir das Lesen beigebracht, dir Suppe ans Bett gestellt oder gut von dir gesprochen, als du nicht dabei warst. Der Prophet verbindet den Dank an Allah mit dem Dank an die Menschen. Wer den Absender ehrt, lässt den Boten nicht grußlos vor der Tür stehen.

        Am seltensten hört es oft, wer uns am nächsten steht. An der Kasse bedanken wir uns, bei dem Menschen, der seit Jahren den Tisch deckt, nicht. Er weiß es ja, denken wir. Vielleicht glaubt er aber, es sei nie jemandem aufgefallen. Auch wenn es Überwindung kostet: Ein spätes Danke zeigt, wie lange das Gute nachgewirkt hat.
    task:
      tr: Sana emeği geçen birini ara ya da ona yaz. Tam olarak ne yaptığını ve bunun senin için neyi değiştirdiğini söyleyerek teşekkür et.
      en: Call or write to someone who has done you good. Tell them exactly what they did and what it changed for you.
      de: Ruf jemanden an, der dir Gutes getan hat, oder schreib dieser Person. Sag genau, was sie getan hat und was sich dadurch für dich verändert hat.

  - source: '93:6-8'
    titles:
      tr: Geriye bakınca
      en: The road behind you
      de: Der Weg hinter dir
    reflection:
      tr: |-
        Bu ayetler Peygamberimize, içinin daraldığı bir dönemde indi. Allah onu teselli ederken kendi hayatını hatırlattı: yetimliğini, yol aradığı günleri, yoksulluğunu. Zorlukların hiçbiri yok sayılmıyor; her biri adıyla anılıyor, sonra yanına o günlerde gelen yardım konuyor. Bir yuva, bir yol, yetecek kadar rızık.

        Senin de nasıl biteceğini bilmediğin günlerin oldu. O sırada göremediğin şeyler belki şimdi seçiliyordur: tam zamanında çalan bir telefon, kapısını açan bir akraba, nereden geldiğini anlamadığın bir dayanma gücü. Yaşadığın acıya sevinmen gerekmiyor. Şükür bazen yalnızca, o acının içinden geçerken elinden tutulduğunu fark etmektir. Hâlâ kanayan bir yarayı değil, geride kalmış bir günü seç.
      en: |-
        These verses came to the Prophet at a low time. To comfort him, Allah reminded him of his own life: the orphaned boy, the man searching for a way, the years with little to live on. None of the hardship is brushed aside. Each one is named, and next to it is set the help that came. A home, a direction, enough to live on.

        You too have had days when you could not see how things would end. From here you may be able to make out what you missed then: a call at the right moment, a relative’s spare room, strength you cannot account for. You need not be glad of the pain to be thankful for what carried you through. Choose something that is safely behind you.
      de: |-
        Diese Verse erreichten den Propheten in einer bedrückenden Zeit. Zum Trost erinnerte Allah ihn an sein eigenes Leben: an das Waisenkind, an die Suche nach dem Weg, an die Jahre der Armut. Nichts davon wird kleingeredet. Jede Not wird beim Namen genannt, und daneben steht die Hilfe, die kam. Ein Zuhause, eine Richtung, ein Auskommen.

        Auch du kennst Tage, an denen du nicht wusstest, wie es ausgeht. Von heute aus erkennst du vielleicht, was du damals übersehen hast: einen Anruf im richtigen Moment, das Gästezimmer einer Tante, eine Kraft, die du dir nicht erklären kannst. Du musst den Schmerz nicht gutheißen, um für das zu danken, was dich hindurchgetragen hat. Wähle etwas, das wirklich hinter dir liegt.
    task:
      tr: 'Geride bıraktığın zor bir dönemi düşün ve iki cümleyi tamamla: “O günlerde ben…” ve “Allah bana … ile yardım etti.”'
      en: 'Think of a hard time that is over, and finish two sentences: “Back then I was…” and “Allah helped me through…”'
      de: 'Denk an eine schwere Zeit, die vorbei ist, und vervollständige zwei Sätze: „Damals war ich …“ und „Allah half mir durch …“'

  - source: '3:92'
    titles:
      tr: Sevdiğinden ver
      en: Give something you like
      de: Gib, was du magst
    reflection:
      tr: |-
        Dolabı boşaltırken artık giymediklerimizi vermek kolaydır; hem yer açılır hem içimiz rahatlar. Ayet ise bir adım ötesini gösteriyor: sevdiğin şeyden vermeyi. Elin uzanırken içinde küçük bir tereddüt duyuyorsan, verdiğinin senin için bir değeri var demektir. Şükür, dilden ele tam burada geçer.

        Dün, zor gününde sana ulaşan yardımı hatırladın. O yardım da büyük ihtimalle birinin vaktinden, parasından ya da uykusundan ayırdığı bir paydı. Bugün sıra sende olabilir. Büyük bir şey gerekmiyor: tatlının en güzel dilimi, sevdiğin bir kitap, kendine sakladığın on dakika. Karşındaki bunun sana neye mal olduğunu hiç bilmeyebilir. Ayetin sonu, bilen birinin olduğunu söylüyor.
      en: |-
        It is easy to give away the clothes we no longer wear. We gain a shelf and feel good about it. The verse points one step further, to giving from what we love. If you feel a slight hesitation as your hand goes out, the thing is worth something to you. That is where gratitude moves from the tongue to the hand.

        Yesterday you remembered help that reached you in a hard time. Very likely it came out of someone’s time, money or sleep. Today it can be your turn, and it need not be much: the best slice of the cake, a book you are fond of, ten minutes you were saving for yourself. The other person may never know what it cost. The end of the verse says who does.
      de: |-
        Kleidung wegzugeben, die wir nicht mehr tragen, fällt leicht. Im Schrank wird Platz, und das Gewissen freut sich auch. Der Vers geht einen Schritt weiter und spricht von dem, was uns lieb ist. Wenn du beim Geben kurz zögerst, bedeutet dir die Sache etwas. Genau dort wandert der Dank von der Zunge in die Hand.

        Gestern hast du dich an Hilfe in schwerer Zeit erinnert. Wahrscheinlich hat sie jemanden Zeit, Geld oder Schlaf gekostet. Heute kannst du an der Reihe sein, und es braucht nicht viel: das schönste Stück vom Kuchen, ein Lieblingsbuch, zehn Minuten, die du für dich aufgehoben hattest. Dein Gegenüber erfährt vielleicht nie, was es dich gekostet hat. Wer es weiß, steht am Ende des Verses.
    task:
      tr: 'Kendine ayıracağın küçük bir şeyi bugün başkasına ver: sevdiğin bir yiyeceği, bir kahve parasını ya da on dakikanı.'
      en: 'Give someone a small thing you would have kept for yourself today: a favorite food, the price of a coffee, or ten minutes of your time.'
      de: 'Verschenke heute etwas Kleines, das du sonst für dich behalten hättest: etwas, das du gern isst, das Geld für einen Kaffee oder zehn Minuten deiner Zeit.'

  - source: abudawud:1522
    titles:
      tr: Şükür için de yardım iste
      en: Ask for help to keep going
      de: Um Hilfe zum Danken bitten
    reflection:
      tr: |-
        Peygamberimiz bu duayı çok sevdiği genç sahabisi Muâz’a, namazların ardından okuması için öğretti. Duanın içinde rahatlatıcı bir kabul var: İnsan, şükretmeyi bile tek başına sürdüremiyor. Unutuyoruz, alışıyoruz, telaşa kapılıyoruz. Muâz gibi biri bunun için yardım istediyse senin de istemen çok doğal.

        Bu hafta saydın, tadına vardın, etrafına baktın, teşekkür ettin, hatırladın ve verdin. Hepsini her gün yapamazsın, yapman da gerekmiyor. İçlerinden sana en iyi gelen hangisiyse onu yanında götür. Yine hiçbir şeyi fark etmeden geçen günler olacak. Öyle bir günün akşamında kendine kızmak yerine bu kısa cümleyi söyle; şükür, kaldığı yerden devam eder.
      en: |-
        The Prophet taught this prayer to Mu‘adh, a young companion he loved, to be said after each of the daily prayers. There is a comforting admission in it: we cannot even keep up our thanks on our own. We forget, we get used to things, we get busy. If someone like Mu‘adh needed to ask for help with that, it is no surprise that you do.

        This week you counted, tasted, looked around, thanked someone, remembered and gave. You cannot do all of that every day, so take with you the one that did you most good. There will still be days that pass without your noticing a thing. On those evenings, skip the scolding and say this one sentence. Gratitude picks up where it left off.
      de: |-
        Dieses Bittgebet lehrte der Prophet seinen jungen Gefährten Mu‘adh, den er sehr liebte. Er sollte es nach jedem Gebet sprechen. Darin steckt ein tröstliches Eingeständnis: Nicht einmal das Danken halten wir aus eigener Kraft durch. Wir vergessen, gewöhnen uns, haben zu tun. Wenn ein Mensch wie Mu‘adh dafür um Hilfe bat, darfst du es erst recht.

        In dieser Woche hast du gezählt, geschmeckt, hingeschaut, Danke gesagt, zurückgeblickt und geschenkt. Das alles passt nicht in jeden Tag. Nimm das eine mit, das dir am meisten gegeben hat. Es wird wieder Tage geben, an denen dir gar nichts auffällt. Spar dir dann abends die Vorwürfe und sprich diesen einen Satz. Der Dank macht dort weiter, wo er aufgehört hat.
    task:
      tr: Duayı ezberleyene kadar birkaç kez oku. Sonra bu haftadan sürdürmek istediğin tek bir alışkanlığı ve onu günün hangi anında yapacağını yaz.
      en: Repeat the prayer until you know it by heart. Then write down one practice from this week that you want to keep, and the moment of the day when you will do it.
      de: Wiederhole das Bittgebet, bis du es auswendig kannst. Notiere dann eine Übung dieser Woche, die du behalten möchtest, und wann am Tag sie ihren Platz haben soll.
