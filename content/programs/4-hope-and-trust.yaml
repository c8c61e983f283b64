id: hope-and-trust
premium: true
titles:
  tr: Umut ve tevekkül
  en: Hope and trust
  de: Hoffnung und Vertrauen
summaries:
  tr: Önünü göremediğinde elinden geleni yap, gerisini Allah’a bırak.
  en: When you cannot see ahead, do your part and leave the rest to Allah.
  de: 'Wenn du nicht weitersiehst: Tu deinen Teil und überlass Allah den Rest.'
days:
  - source: '2:186'
    titles:
      tr: Umudunun adını koy
      en: Name your hope
      de: Nenne deine Hoffnung
    reflection:
      tr: |-
        Ayet bir soruyla başlıyor: Kullar, Peygamber’e Allah’ı soruyor. Cevabın “onlara de ki” diye gelmesini beklersin. Oysa Allah araya kimseyi koymadan, doğrudan kendisi cevap veriyor ve yakın olduğunu söylüyor. Cümlenin kuruluşunda bile mesafe yok. Randevu, aracı ya da düzgün kelimeler şart koşulmuyor.

        Birkaç kez hayal kırıklığı yaşayan insan, isteklerini küçültmeyi öğrenir. Ne istediği sorulunca “hayırlısı” der ve asıl dileğini kendinden bile saklar. Hayırlısını istemek güzeldir; ama gönlündekini söylemene engel değildir. Bu hafta tek bir mesele üzerinde duracağız. Sonunu göremediğin, düşündükçe içini hem ısıtan hem ürküten şey hangisiyse onu seç ve adını koy.
      en: |-
        The verse begins with a question: people are asking the Prophet about Allah. You would expect the reply to start with “Tell them.” Instead, Allah answers directly and says that He is near. There is no distance even in the grammar. No appointment is required, no go-between and no polished wording.

        After a few disappointments, we learn to keep our wishes small. Asked what we want, we say “Whatever is best” and hide the real answer even from ourselves. It is good to ask for what is best, and you can still say what is in your heart. This week we will stay with a single matter. Choose the one whose ending you cannot see, the one that both warms and frightens you when you think of it.
      de: |-
        Der Vers beginnt mit einer Frage: Die Menschen erkundigen sich beim Propheten nach Allah. Man erwartet, dass die Antwort mit „Sag ihnen“ anfängt. Stattdessen antwortet Allah selbst und sagt, dass Er nahe ist. Nicht einmal im Satzbau gibt es einen Abstand. Du brauchst keinen Termin, keinen Vermittler und keine geschliffenen Worte.

        Nach ein paar Enttäuschungen lernen wir, unsere Wünsche klein zu halten. Fragt uns jemand, sagen wir „Was eben gut für mich ist“ und verstecken die eigentliche Antwort sogar vor uns selbst. Um das Gute zu bitten ist richtig, und du darfst trotzdem sagen, was du auf dem Herzen hast. Diese Woche bleibt bei einer einzigen Sache. Wähle die, deren Ausgang du nicht kennst und die dich zugleich freut und ängstigt.
    task:
      tr: Şu sıralar en çok umduğun şeyi tek cümleyle yaz. Sonra onu kendi dilinde, süslemeden Allah’tan iste.
      en: Write in one sentence what you most hope for at the moment. Then ask Allah for it in your own language, in plain words.
      de: Schreib in einem Satz auf, worauf du gerade am meisten hoffst. Bitte Allah dann darum, in deiner Sprache und mit einfachen Worten.

  - source: '39:53'
    titles:
      tr: Sana da yer var
      en: This includes you
      de: Du bist mitgemeint
    reflection:
      tr: |-
        Dün dileğini söylerken içinden bir ses araya girmiş olabilir: “Sen hangi yüzle istiyorsun?” Kaçırdığın namazları, tutmadığın sözleri, boşa geçen yılları sayan o ses tevazu gibi görünür. Fakat insanı Allah’a yaklaştıracağına kapıdan geri çevirir. Umudun önündeki engel bazen şartlar değil, kendimiz hakkında verdiğimiz hükümdür.

        Bu ayet, hayatını düzene koymuş olanlara değil, ölçüyü kaçırmış olanlara sesleniyor. Üstelik onlara hâlâ “kullarım” diyor; yaptıkları, aradaki bağı koparmamış. Ümit kesmemeleri istenenler tam da buna en çok sebebi olduğunu düşünenler. Düzeltmek istediğin şeyler varsa düzeltirsin. Ama istemek için önce kusursuz biri olmayı beklemen gerekmiyor.
      en: |-
        When you named your hope yesterday, a voice may have cut in: “Who are you to ask?” It lists the missed prayers, the broken promises, the wasted years, and it sounds like humility. But humility would bring you closer to Allah, and this voice turns you away at the door. Sometimes what blocks hope is the verdict we have passed on ourselves.

        This verse is addressed to people who have gone too far, and it still calls them “My servants.” What they did has not cut the tie. The ones who are told not to despair are exactly those who think they have the best reasons to. If there are things you want to put right, you can. You do not have to become faultless before you are allowed to ask.
      de: |-
        Als du gestern deine Hoffnung ausgesprochen hast, hat sich vielleicht eine Stimme eingemischt: „Ausgerechnet du willst bitten?“ Sie zählt versäumte Gebete auf, gebrochene Versprechen, vertane Jahre, und sie klingt nach Demut. Doch Demut würde dich Allah näherbringen. Diese Stimme schickt dich an der Tür wieder weg. Manchmal steht der Hoffnung vor allem das Urteil im Weg, das wir über uns selbst gefällt haben.

        Der Vers richtet sich an Menschen, die jedes Maß verloren haben, und nennt sie trotzdem „Meine Diener“. Die Verbindung ist nicht gerissen. Gerade wer die besten Gründe zum Aufgeben zu haben glaubt, soll die Hoffnung behalten. Was du in Ordnung bringen möchtest, kannst du angehen. Aber du musst nicht erst fehlerlos werden, um bitten zu dürfen.
    task:
      tr: “Bunu hak etmiyorum, çünkü…” cümlesini bir kâğıtta tamamla. Gerekiyorsa o konuda af dile. Sonra cümlenin üstünü çiz ve ayeti sana söylenmiş gibi oku.
      en: On paper, finish the sentence “I don’t deserve this because…” Ask forgiveness if there is something to forgive. Then cross the sentence out and read the verse as addressed to you.
      de: Vervollständige auf Papier den Satz „Ich verdiene das nicht, weil …“. Bitte um Vergebung, falls es etwas zu vergeben gibt. Streich den Satz dann durch und lies den Vers als Anrede an dich.

  - source: '94:5-6'
    titles:
      tr: Zorluğun yanı başında
      en: Alongside the hardship
      de: Mitten im Schweren
    reflection:
      tr: |-
        Bu ayetleri çoğu zaman “zorluktan sonra kolaylık gelir” diye hatırlarız. Oysa metindeki kelime “beraber”. Kolaylık yalnızca yolun sonunda beklemiyor; bir kısmı şimdiden, zorluğun yanında yürüyor. Söz iki kez tekrarlanıyor; tıpkı korkmuş birine, ilk seferde duyamayacağını bildiğimiz için “buradayım, buradayım” dememiz gibi.

        Gözünü büyük habere diktiğinde küçük olanları kaçırmak kolaydır. İş henüz bulunmamıştır, ama bir arkadaş her hafta arıyordur. Sonuç belli değildir, ama dün gece biraz uyuyabilmişsindir. Bunlar derdini ortadan kaldırmaz, onu küçük de göstermez. Yalnızca beklerken azıksız bırakılmadığını gösterir. Umut, yarına dair tahminlerden çok, bugün görebildiğin bu işaretlerle beslenir.
      en: |-
        We often remember these verses as saying that ease comes after hardship. The word in the text is “with.” Ease is not only waiting at the end of the road; some of it is already walking beside the difficulty. And the sentence is said twice, the way we say “I’m here, I’m here” to someone too frightened to hear it the first time.

        When your eyes are fixed on the big news, the small news is easy to miss. There is no job yet, but a friend calls every week. The results are not in, but last night you slept a little. Such things do not remove your trouble or make it trivial. They show that you have not been left to wait without provisions, and hope can live on that.
      de: |-
        Oft haben wir diese Verse so im Ohr, als käme die Erleichterung nach der Erschwernis. Im Text steht aber „mit“. Sie wartet nicht erst am Ende des Weges, ein Teil von ihr geht jetzt schon neben dir her. Und der Satz fällt zweimal, so wie wir „Ich bin da, ich bin da“ zu jemandem sagen, der es vor Angst beim ersten Mal nicht hört.

        Wer auf die große Nachricht wartet, übersieht leicht die kleinen. Die Stelle ist noch nicht gefunden, aber ein Freund ruft jede Woche an. Der Bescheid steht aus, aber letzte Nacht hast du etwas geschlafen. Das schafft deine Sorge nicht aus der Welt. Es zeigt nur, dass du nicht ohne Proviant warten musst, und davon kann Hoffnung leben.
    task:
      tr: Bir kâğıdı ikiye böl. Bir yana seni zorlayan meseleyi, öbür yana şu anda onu taşımanı kolaylaştıran üç şeyi yaz.
      en: Draw a line down a page. On one side write what is hard. On the other, write three things that are making it easier to carry right now.
      de: Teile ein Blatt in zwei Spalten. Schreib links auf, was schwer ist, und rechts drei Dinge, die dir das Tragen schon jetzt erleichtern.

  - source: ibnmajah:4164
    titles:
      tr: Kuşlar gibi
      en: Like the birds
      de: Wie die Vögel
    reflection:
      tr: |-
        Peygamberimiz tevekkülü anlatırken kuşları örnek veriyor. Kuşun ambarı yoktur, akşama ne bulacağını da bilmez. Ama yuvasında oturup beklemez; sabah olunca, karnı açken kanat açar. Rızkı veren Allah’tır, uçan ise kuştur. Hadiste bu ikisi arasında hiçbir çekişme yok.

        Biz çoğu zaman yola çıkmak için garanti bekleriz. Başvurmak için kabul edileceğimizden, aramak için ters karşılanmayacağımızdan emin olmak isteriz. Böylece günler, düşünmekle ama kıpırdamamakla geçer. Tevekkül, sonucu bilmeden ilk adımı atabilme rahatlığıdır. Kuş da bütün kışı bir günde halletmez; yalnızca o günün yolunu uçar. İlk gün yazdığın umut için bugünün yolu ne kadarsa sen de o kadarını git.
      en: |-
        To explain trust in Allah, the Prophet points to birds. A bird has no barn and no idea what it will find by evening. Still, it does not sit in the nest and wait. When morning comes it sets out, hungry. Allah does the providing and the bird does the flying, and the hadith sees no tension between the two.

        We often want a guarantee before we leave. We will apply once we are sure of being accepted, and call once we know how the call will go. Days pass with much thinking and no movement. Trust is what lets you take a step without knowing the result. A bird does not deal with the whole winter at once; it flies one day’s distance. For the hope you wrote down, today’s distance is enough.
      de: |-
        Um das Vertrauen auf Allah zu erklären, zeigt der Prophet auf die Vögel. Ein Vogel hat keine Scheune und weiß nicht, was er bis zum Abend findet. Trotzdem bleibt er nicht im Nest sitzen. Am Morgen fliegt er los, mit leerem Magen. Allah versorgt, der Vogel fliegt, und der Hadith sieht darin keinen Widerspruch.

        Wir hätten vor dem Aufbruch gern eine Garantie. Wir bewerben uns, sobald die Zusage sicher ist, und rufen an, sobald wir wissen, wie das Gespräch ausgeht. So vergehen Tage mit viel Nachdenken und ohne Bewegung. Vertrauen erlaubt dir einen Schritt, dessen Ergebnis du nicht kennst. Auch der Vogel erledigt nicht den ganzen Winter auf einmal. Er fliegt die Strecke eines Tages, und mehr braucht deine Hoffnung heute auch nicht.
    task:
      tr: 'Umduğun şey için on dakikaya sığan tek bir adım at: bir mesaj gönder, bir randevu al ya da ilk satırı yaz. “Bismillah” diyerek başla.'
      en: 'Take one step toward your hope that fits into ten minutes: send a message, book an appointment or write the first line. Begin with “Bismillah”.'
      de: 'Mach einen Schritt auf deine Hoffnung zu, der in zehn Minuten passt: Schick eine Nachricht, vereinbare einen Termin oder schreib die erste Zeile. Beginne mit „Bismillah“.'

  - source: muslim:2664
    titles:
      tr: Keşke demeden
      en: Past “if only”
      de: Ohne „hätte ich doch“
    reflection:
      tr: |-
        Dün bir adım attın; belki karşılık geldi, belki gelmedi. Bu hadis iki duruma da hazırlıyor. İlk yarısı işin öncesine ait: Faydalı olanın peşine düş, yardım iste, yılma. İkinci yarısı ise sonrasına, işler umduğun gibi gitmediğinde dilimize yerleşen o küçük kelimeye: keşke.

        Ders çıkarmak bir kez olur ve ileriye bakar. Keşke ise her gece aynı sahneyi baştan oynatır, seçmediğin yolu da hep güneşli gösterir. Oysa o yolun nereye çıkacağını bilmiyorsun; kararını o gün bildiklerinle verdin. Olanı Allah’ın takdirine bırakmak üzülmeni yasaklamaz. Yalnızca, değişmeyecek bir güne harcadığın gücü, hâlâ değişebilecek olan bugüne geri verir.
      en: |-
        Yesterday you took a step. Perhaps something came of it and perhaps not; this hadith prepares you for both. Its first half is for beforehand: go after what does you good, ask for help, keep going. Its second half is for afterward, and for two small words that move in when things turn out badly: if only.

        Learning a lesson happens once and faces forward. “If only” replays the same scene every night, and the road you did not take is always sunny. In truth you do not know where that road led, and you chose with what you knew at the time. Leaving the past to Allah’s decree does not forbid you to be sad. It takes the strength you were spending on a day that cannot change and returns it to today.
      de: |-
        Gestern hast du einen Schritt getan. Vielleicht kam etwas zurück, vielleicht nicht. Dieser Hadith bereitet auf beides vor. Die erste Hälfte gilt für vorher: Bemüh dich um das, was dir nützt, bitte um Hilfe, bleib dran. Die zweite gilt für nachher und für ein kleines Wort, das sich einnistet, wenn etwas schiefgeht: hätte.

        Eine Lehre zieht man einmal, und sie weist nach vorn. Das „Hätte“ spielt jede Nacht dieselbe Szene ab, und auf dem Weg, den du nicht genommen hast, scheint immer die Sonne. Dabei weißt du gar nicht, wohin er geführt hätte. Du hast mit dem Wissen von damals entschieden. Das Geschehene Allah zu überlassen, verbietet dir nicht, traurig zu sein. Es gibt dir die Kraft für den Tag zurück, der sich noch ändern lässt.
    task:
      tr: 'Sık sık aklına gelen bir “keşke”yi yaz. Altına ondan öğrendiğin tek şeyi ekle. Sonra hadisteki cümleyi söyle: “Allah’ın takdiri; O dilediğini yapar.”'
      en: 'Write down an “if only” that keeps coming back, and below it one thing it taught you. Then say the words of the hadith: “It is Allah’s decree, and He does what He wills.”'
      de: 'Schreib ein „Hätte ich doch“ auf, das oft wiederkommt, und darunter eine Sache, die du daraus gelernt hast. Sprich dann die Worte des Hadith: „Es ist Allahs Bestimmung, und Er tut, was Er will.“'

  - source: '26:61-62'
    titles:
      tr: Deniz henüz açılmamışken
      en: Before the sea opens
      de: Bevor das Meer sich teilt
    reflection:
      tr: |-
        Önlerinde deniz, arkalarında Firavun’un ordusu var. Musa’nın yanındakiler yakalandıklarını söylerken abartmıyor; gözle görülen her şey onları doğruluyor. Biz hikâyenin devamını bildiğimiz için bir ayrıntıyı kolayca atlarız: Hz. Musa cevabını verdiğinde deniz henüz açılmamıştı. O da herkesle aynı suya bakıyordu.

        Üstelik bir planı olduğunu söylemiyor. Rabbinin kendisiyle olduğunu ve yol göstereceğini söylüyor. Nasıl olacağını bilmiyor, kiminle olduğunu biliyor. Senin meselende de elinden gelenin bittiği bir kıyı vardır: başkasının vereceği karar, beklenen bir sonuç, geçmesi gereken zaman. Çıkış senin düşündüğün yerden olmayabilir. Ama senin bir yol görememen, yol olmadığı anlamına gelmez.
      en: |-
        The sea is in front of them and Pharaoh’s army behind. When the people with Moses say they are caught, they are not exaggerating. Everything in sight agrees with them. Because we know how the story goes on, we easily miss one detail: when Moses answered, the sea had not yet opened. He was looking at the same water as everyone else.

        Nor does he claim to have a plan. He says that his Lord is with him and will guide him. Your own matter also has a shoreline where your efforts end: a decision that is someone else’s, a result still to come, time that has to pass. The way through may not be the one you have pictured. But your not seeing a way does not mean that there is none.
      de: |-
        Vor ihnen liegt das Meer, hinter ihnen steht Pharaos Heer. Musas Gefährten übertreiben nicht, als sie sich verloren geben. Alles, was zu sehen ist, gibt ihnen recht. Weil wir den Fortgang kennen, überlesen wir leicht eine Einzelheit: Als Musa antwortete, hatte sich das Meer noch nicht geteilt. Er blickte auf dasselbe Wasser wie alle anderen.

        Er behauptet auch nicht, einen Plan zu haben. Er sagt, dass sein Herr mit ihm ist und ihn leiten wird. Auch deine Sache hat ein Ufer, an dem deine Möglichkeiten enden: eine Entscheidung, die andere treffen, ein Ergebnis, das aussteht, Zeit, die vergehen muss. Der Ausweg sieht vielleicht anders aus, als du ihn dir vorstellst. Doch dass du keinen siehst, heißt nicht, dass es keinen gibt.
    task:
      tr: 'Umudunla ilgili, artık senin elinde olmayan şeyleri yaz. Her birinin ardından Musa’nın sözünü söyle: “Rabbim şüphesiz benimledir, bana yol gösterecektir.”'
      en: 'List the parts of your hope that are out of your hands. After each one, say the words of Moses: “Indeed, with me is my Lord; He will guide me.”'
      de: 'Schreib auf, was an deiner Hoffnung nicht mehr in deiner Hand liegt. Sprich nach jedem Punkt Musas Worte: „Mit mir ist mein Herr; Er wird mich leiten.“'

  - source: '30:50'
    titles:
      tr: Toprağın altında
      en: Under the soil
      de: Unter der Erde
    reflection:
      tr: |-
        Kışın bir meyve ağacına bakan ve baharı hiç görmemiş olan biri, onun kuruduğuna yemin edebilir. Dallar çıplak, toprak serttir; haftalarca hiçbir şey değişmez. Oysa tomurcuklar çoktan yerini almıştır. Ayet bizi umuda ikna etmek için uzun deliller sıralamıyor. Yalnızca “bak” diyor: Bunu daha önce gördün, her yıl görüyorsun.

        Haftanın başında adını koyduğun dilek belki hâlâ olduğu yerde duruyor. Yedi gün, birçok tohumun filizlenmesine bile yetmez. Ama sen bu arada istedin, bir adım attın, elinde olmayanı sahibine bıraktın. Çiftçinin yaptığı da bundan ibarettir. Her sabah toprağı kazıp tohumu yoklamaz; suyunu verir ve gününe devam eder.
      en: |-
        Someone who had never seen a spring could look at a fruit tree in winter and swear that it was dead. The branches are bare, the ground is hard, and for weeks nothing changes. Yet the buds are already in place. The verse makes no long argument for hope. It tells us to look, because we have seen this before and we see it every year.

        The wish you named at the start of the week may be just where it was. Many seeds need longer than seven days just to sprout. But in that time you have asked, taken a step and handed over what was never in your power. A farmer does no more than that. He does not dig up the seed each morning to check on it. He waters it and gets on with his day.
      de: |-
        Wer noch nie einen Frühling erlebt hat, würde im Winter schwören, der Apfelbaum sei tot. Die Äste sind kahl, der Boden ist hart, wochenlang tut sich nichts. Dabei sind die Knospen längst angelegt. Der Vers führt keinen langen Beweis für die Hoffnung. Er sagt nur, dass wir hinschauen sollen. Wir haben es ja schon gesehen, jedes Jahr.

        Der Wunsch, den du am Anfang der Woche benannt hast, steht vielleicht noch genau da, wo er stand. Viele Samen brauchen schon zum Keimen länger als sieben Tage. Aber du hast inzwischen gebeten, einen Schritt getan und abgegeben, was nie in deiner Macht lag. Mehr tut ein Bauer auch nicht. Er gräbt das Korn nicht jeden Morgen aus, um nachzusehen. Er gießt und geht an sein Tagwerk.
    task:
      tr: Bir saksıya ya da ıslak pamuğa birkaç mercimek veya fasulye koy; yoksa bir bitkiyi sula. Her su verişinde ilk gün yazdığın duayı yinele.
      en: Put a few lentils or beans in a pot or on damp cotton, or water a plant you have. Each time you water it, repeat the prayer you made on the first day.
      de: Leg ein paar Linsen oder Bohnen in einen Topf oder auf feuchte Watte, oder gieß eine Pflanze. Wiederhole bei jedem Gießen deine Bitte vom ersten Tag.
