id: living-with-loss
premium: true
titles:
  tr: Kayıpla yaşamak
  en: Living with loss
  de: Mit Verlust leben
summaries:
  tr: Sevdiği birini kaybedenlere, acele ettirmeden eşlik eden yedi gün.
  en: For when someone you love has died, with as many pauses as you need.
  de: Nach dem Tod eines geliebten Menschen, mit so vielen Pausen, wie du brauchst.
days:
  - source: bukhari:1303
    titles:
      tr: Göz yaşarır
      en: The eye weeps
      de: Das Auge weint
    reflection:
      tr: |-
        Başın sağ olsun. Kaybın geçen hafta da olmuş olabilir, yirmi yıl önce de; burada ikisine de yer var. Peygamberimiz bu sözleri, küçük oğlu İbrahim son nefeslerini verirken söyledi. Ahireti herkesten iyi biliyordu ve ağladı. Gözyaşını yanındakilerden saklamadı. Oğluna adıyla seslendi, ondan ayrıldığı için üzgün olduğunu söyledi.

        Demek ki iman ile keder aynı kalpte durabiliyor. Ağlıyorsan bunu kimseye açıklamak zorunda değilsin. Ağlayamıyorsan, içinde yalnızca bir uyuşukluk varsa, bu da daha az sevdiğini göstermez. Bu yedi günün sonunda varman gereken bir yer yok. Aralarında dilediğin kadar bekleyebilirsin; bazı günler yalnızca okumak da yeter.
      en: |-
        Your loss may be a week old or twenty years old. There is room here for either. The Prophet spoke these words while his little son Ibrahim was taking his last breaths. He knew more about the life to come than anyone, and he wept. He did not hide his tears from those beside him. He called his child by name and told him how sad he was to part.

        So faith and grief can live in the same heart. If you cry, you owe nobody an explanation. If you cannot, and there is only numbness, it does not mean that you loved less. There is nowhere you have to arrive by the end of these seven days. Leave as long as you like between them. On some days, reading will be enough.
      de: |-
        Dein Verlust kann eine Woche zurückliegen oder zwanzig Jahre. Hier ist für beides Platz. Der Prophet sprach diese Worte, während sein kleiner Sohn Ibrahim die letzten Atemzüge tat. Niemand wusste mehr über das Jenseits als er, und er weinte. Er verbarg die Tränen nicht vor den Umstehenden. Er nannte sein Kind beim Namen und sagte ihm, wie traurig ihn der Abschied machte.

        Glaube und Trauer können also im selben Herzen wohnen. Wenn du weinst, schuldest du niemandem eine Erklärung. Wenn du nicht weinen kannst und alles taub ist, hast du deshalb nicht weniger geliebt. Am Ende dieser sieben Tage musst du nirgends angekommen sein. Lass dazwischen so viel Zeit, wie du möchtest. An manchen Tagen genügt das Lesen.
    task:
      tr: İstersen sakin bir yerde onun adını söyle ve şu an içinden geçen tek bir cümleyi ekle. Bugünlük bu kadar.
      en: If you would like to, say their name somewhere quiet, and add one sentence about how it is for you right now. That is all for today.
      de: Wenn du magst, sprich an einem ruhigen Ort den Namen dieses Menschen aus und dazu einen Satz, wie es dir gerade geht. Das ist alles für heute.

  - source: bukhari:2992
    titles:
      tr: Kendini yorma
      en: Be gentle with yourself
      de: Schone dich
    reflection:
      tr: |-
        Yas yalnızca üzüntü değildir; insanı yorar da. Bir odaya girer, neden geldiğini unutursun. Çay demlemek bile uzun bir iş olur. Dua etmek için elini açtığında, yıllardır bildiğin kelimeler gelmeyebilir. Bir de bunun için kendine yüklenme. Dışarıdan görünmeyen, çok ağır bir şey taşıyorsun.

        Peygamberimiz bu sözü bir yolculukta, Allah’ı seslerini yükselterek anan arkadaşlarına söyledi. Duyulmak için kendilerini zorlamalarına gerek yoktu. Senin de yok. Yakın olana yarım bir cümle de ulaşır, bir iç çekiş de. O yakınlığı bugünlerde hissedemiyor olabilirsin; hadis onu senin hissetmene bağlamıyor. Gücün neye yetiyorsa bugün o kadarı yeterli.
      en: |-
        Grief is tiring as well as sad. You walk into a room and forget why. Making tea becomes a long job. When you raise your hands to pray, words you have known for years may not come. Please do not hold that against yourself. You are carrying something very heavy that cannot be seen from the outside.

        The Prophet said this on a journey, to companions who were raising their voices to call out to Allah. They did not need to strain in order to be heard, and neither do you. Half a sentence reaches One who is near, and so does a sigh. You may not feel that nearness these days. The hadith does not make it depend on your feeling it. Whatever you have strength for today is enough.
      de: |-
        Trauer macht auch müde. Du gehst in ein Zimmer und weißt nicht mehr, warum. Schon Teekochen wird zur Anstrengung. Wenn du die Hände zum Bittgebet hebst, bleiben vielleicht Worte aus, die du seit Jahren kennst. Nimm dir das bitte nicht übel. Du trägst etwas sehr Schweres, das man von außen nicht sieht.

        Der Prophet sagte diese Sätze auf einer Reise zu Gefährten, die Allah mit lauter Stimme anriefen. Sie brauchten sich nicht anzustrengen, um gehört zu werden, und du brauchst es auch nicht. Wer nah ist, den erreicht ein halber Satz oder ein Seufzen. Es kann sein, dass du diese Nähe zurzeit nicht spürst. Der Hadith macht sie nicht davon abhängig. Wofür deine Kraft heute reicht, das ist genug.
    task:
      tr: 'Bedenin için tek bir küçük şey yap: bir bardak su iç, birkaç lokma ye ya da beş dakika uzan. Dua etmek istersen “Allah’ım” demen yeter.'
      en: 'Do one small thing for your body: drink a glass of water, eat a few bites or lie down for five minutes. If you want to pray, “O Allah” is enough.'
      de: 'Tu eine Kleinigkeit für deinen Körper: Trink ein Glas Wasser, iss ein paar Bissen oder leg dich fünf Minuten hin. Wenn du beten möchtest, genügt „O Allah“.'

  - source: '12:86'
    titles:
      tr: Kimseye söyleyemediklerin
      en: What you cannot tell anyone
      de: Was du niemandem sagen kannst
    reflection:
      tr: |-
        Hz. Yakub bunu söylediğinde Yusuf’un yokluğunun üzerinden yıllar geçmişti. Evdekiler onun hâlâ aynı adı anmasına şaşırıyordu. Belki sen de o bakışı tanıyorsun: Herkes hayatına dönmüştür ve senden de dönmeni bekler. Kur’an ise bu uzun hüznü bir peygamberin hayatında anlatır ve onu ayıplamaz.

        Yakub’un, derdini kısaltmadan anlatabildiği bir yer vardı. Aynı şeyi yüzüncü kez duymaktan yorulmayan Allah’a sen de her şeyi söyleyebilirsin. Özlemi de, adını koymaya çekindiklerini de: öfkeyi, cevapsız soruları, yarım kalmış bir tartışmayı, uzun bir hastalığın ardından duyduğun rahatlamayı. Sevgi karışık bir şeydir, yası da öyle olur. Anlatmadan önce bunları düzene sokman gerekmiyor.
      en: |-
        When Jacob said this, Joseph had been gone for many years. His family could not understand why he still spoke that name. You may know the look they gave him: everyone has gone back to their lives and is waiting for you to do the same. The Quran tells of this long sorrow in the life of a prophet, and finds no fault with it.

        Jacob had one place where he did not need to give the short version. You too can say everything to Allah, who does not tire of hearing it a hundredth time. That includes the longing, and also what is harder to admit: anger, unanswered questions, a quarrel never finished, relief after a long illness. Love is tangled, and so is its grief. You need not sort it out before you speak.
      de: |-
        Als Yaqub das sagte, war Yusuf schon viele Jahre fort. Seine Familie verstand nicht, warum er noch immer diesen Namen nannte. Vielleicht kennst du solche Blicke: Alle sind in ihr Leben zurückgekehrt und warten darauf, dass du nachkommst. Der Koran erzählt von dieser langen Trauer im Leben eines Propheten und tadelt sie nicht.

        Yaqub hatte einen Ort, an dem er sich nicht kurzfassen musste. Auch du kannst Allah alles sagen. Er wird nicht müde, es zum hundertsten Mal zu hören. Das gilt für die Sehnsucht und für das, was schwerer über die Lippen geht: Wut, offene Fragen, einen nie beendeten Streit, Erleichterung nach langer Krankheit. Liebe ist verworren, und ihre Trauer ist es auch. Du musst nichts ordnen, bevor du sprichst.
    task:
      tr: İstersen “Allah’ım, kimseye söyleyemediğim şu…” diye başla ve birkaç dakika konuş ya da yaz. Dilediğin yerde durabilirsin.
      en: If you wish, begin with “O Allah, what I cannot tell anyone is…” and speak or write for a few minutes. Stop wherever you like.
      de: Wenn du möchtest, beginne mit „O Allah, was ich niemandem sagen kann, ist …“ und sprich oder schreib ein paar Minuten. Du kannst jederzeit aufhören.

  - source: bukhari:481
    titles:
      tr: Birine yaslanmak
      en: Someone to lean on
      de: Sich anlehnen dürfen
    reflection:
      tr: |-
        İlk günlerde ev dolup taşar, mutfakta tencerelere yer kalmaz. Sonra kapının önündeki ayakkabılar azalır, telefon seyrek çalar. Oysa yokluk çoğu zaman asıl o sessizlikte duyulur. Aramayanların hepsi unutmuş değildir. Birçoğu ne diyeceğini bilemez; adını anarsa seni üzeceğinden korkar, sanki sen bir an olsun unutmuşsun gibi.

        Peygamberimiz müminleri bir binaya benzetiyor. Duvardan bir taş eksilince ağırlığı yalnızca en yakınındaki taş çekmez; yük çevredekilere dağılır. Bir süre taşınan taraf olmanda utanılacak bir şey yok. İyi görünmen ya da misafir ağırlaman gerekmiyor. Aklına kimse gelmiyorsa bir danışman, bir yas grubu ya da güvendiğin bir hoca da o duvarın parçasıdır.
      en: |-
        In the first days the house is full and the kitchen has no room for another dish. Then there are fewer shoes at the door and the phone rings less, often just as the absence is making itself felt. Not everyone who stays away has forgotten. Many do not know what to say. They fear that mentioning the name will remind you, as if you had forgotten for a moment.

        The Prophet compares believers to a building. When a stone goes from a wall, the one beside it does not take the whole weight; the load spreads. There is no shame in being the one held up for a while, and you need not look well or play host. If nobody comes to mind, a counselor, a grief group or an imam you trust is part of that wall too.
      de: |-
        In den ersten Tagen ist die Wohnung voll, und in der Küche ist kein Platz mehr für Töpfe. Dann stehen weniger Schuhe vor der Tür, und das Handy wird still, oft gerade dann, wenn die Lücke spürbar wird. Nicht alle, die schweigen, haben vergessen. Viele wissen nicht, was sie sagen sollen. Sie fürchten, der Name könnte dich erinnern, als hättest du je nicht daran gedacht.

        Der Prophet vergleicht die Gläubigen mit einem Bauwerk. Fehlt ein Stein in der Mauer, trägt der nächste nicht alles allein. Die Last verteilt sich. Du darfst eine Weile gestützt werden und musst dabei weder gefasst wirken noch Gäste bewirten. Wenn dir niemand einfällt: Auch eine Beratungsstelle, eine Trauergruppe oder ein Imam deines Vertrauens gehört zu dieser Mauer.
    task:
      tr: 'Hazır hissediyorsan yanında rahat ettiğin birine kısa bir mesaj yaz: “Bugün zor geçiyor. Bir şey demen gerekmiyor, biraz yanımda olur musun?” Göndermeyi sonraya da bırakabilirsin.'
      en: 'If you feel able, write to someone you are at ease with: “Today is hard. You don’t have to say anything, but could you keep me company?” You can leave sending it for later.'
      de: 'Wenn es dir möglich ist, schreib einem vertrauten Menschen: „Heute ist es schwer. Du musst nichts sagen, aber leistest du mir etwas Gesellschaft?“ Abschicken kannst du es auch später.'

  - source: bukhari:1284
    titles:
      tr: Verdiği de O’nun
      en: What was given
      de: Was gegeben wurde
    reflection:
      tr: |-
        Peygamberimiz bu sözleri, çocuğu ölmek üzere olan kendi kızına gönderdi. Sonra kalkıp yanına gitti; çocuk kucağına verildiğinde gözlerinden yaşlar aktı. Yani bu cümle, ağlayan birini susturmak için söylenmedi. Onu söyleyen de ağladı. Bugün sana teselli gibi gelmiyorsa bir kenarda bekleyebilir.

        Belki geceleri son günleri yeniden yaşıyor, neyi başka türlü yapabileceğini arıyorsun. Seven insan arar. Fakat şimdi bildiklerini o gün bilmiyordun ve bir ömrün süresi hiçbir zaman senin omuzlarına bırakılmamıştı. Hadis, alınanın yanında verileni de anıyor. Birlikte geçen zaman, ne kadar kısa gelirse gelsin, gerçekten yaşandı. O insan son günlerinden ibaret değildi; sıradan sabahları da vardı.
      en: |-
        The Prophet sent these words to his own daughter when her child was dying. Then he went to her, and when the child was placed in his arms, his eyes overflowed. So this sentence was never meant to quiet someone who is crying. The man who said it cried too. If it does not comfort you today, it can wait.

        Perhaps you go over the last days at night, searching for what you could have done differently. People who love do that. But you did not know then what you know now, and the length of a life was never laid on your shoulders. Beside what is taken, the hadith also names what was given. The time you had, however short it feels, really happened. There was more to it than its ending.
      de: |-
        Diese Worte ließ der Prophet seiner eigenen Tochter ausrichten, als ihr Kind im Sterben lag. Dann ging er zu ihr, und als man ihm das Kind in die Arme legte, liefen ihm die Tränen. Der Satz sollte also nie einen Weinenden zum Schweigen bringen. Der ihn sagte, weinte selbst. Wenn er dich heute nicht tröstet, kann er warten.

        Vielleicht gehst du nachts die letzten Tage durch und suchst, was du hättest anders machen können. Wer liebt, tut das. Aber damals wusstest du nicht, was du heute weißt, und die Länge eines Lebens lag nie auf deinen Schultern. Neben dem Genommenen nennt der Hadith auch das Gegebene. Eure Zeit hat es wirklich gegeben, so kurz sie dir vorkommen mag. Sie bestand aus mehr als ihrem Ende.
    task:
      tr: 'İçinden gelirse onunla ilgili sıradan, küçük bir anı yaz: neredeydin, hava nasıldı, aklında ne kaldı. Birkaç kelime de olur.'
      en: 'If you feel like it, write down one small, ordinary moment from the time you had: where you were, what the day was like, what has stayed with you. A few words will do.'
      de: 'Wenn dir danach ist, schreib einen kleinen, alltäglichen Moment aus eurer Zeit auf: wo du warst, wie der Tag war, was dir geblieben ist. Ein paar Wörter reichen.'

  - source: '36:12'
    titles:
      tr: Bıraktığı izler
      en: The traces they left
      de: Spuren, die bleiben
    reflection:
      tr: |-
        Yasın içinde pek konuşulmayan bir korku vardır: unutmak. Sesinin tonunu, gülerken yüzünün aldığı hâli bir gün hatırlayamamaktan korkarsın. Bu yüzden bir numarayı silemez, bir hırkayı yerinden kaldıramazsın. Kaldırmak zorunda da değilsin. Ama ayet, her şeyi saklama işinin yalnız sana kalmadığını söylüyor. Allah yapılanları da, geride bırakılan izleri de yazıyor.

        Senin hiç görmediğin iyilikler de, hafızandan silinen günler de o kayıtta duruyor. En kısa ömür bile iz bırakır. O izlerden bazıları sendedir: kullandığın bir kelimede, çayı demleyişinde, birine gösterdiğin şefkatte. Ayetin ilk sözü ise yeniden diriltmek. Bugün uzak gelse de, onun hikâyesi Allah katında bitmiş değil.
      en: |-
        There is a fear inside grief that is seldom spoken of, the fear of forgetting. One day you might not be able to call up the voice, or the exact look of the face. So a number stays in your phone and a cardigan stays on its hook, and they can stay. But the verse says that the keeping has not been left to you alone. Allah records what people did, and the traces they left.

        Kindnesses you never saw are in that record, along with days that have slipped your memory. Even the shortest life leaves traces, and some are in you: a word you use, the way you make tea, a tenderness you did not have before. And the verse opens with life given again. However distant that feels today, with Allah their story is not over.
      de: |-
        In der Trauer steckt eine Angst, über die kaum jemand spricht: die Angst zu vergessen. Eines Tages könnte die Stimme verblassen oder das Gesicht. Also bleibt eine Nummer im Handy und eine Strickjacke am Haken, und dort dürfen sie bleiben. Doch der Vers sagt, dass du nicht allein alles aufbewahren musst. Allah schreibt auf, was Menschen getan haben, und auch ihre Spuren.

        Dort steht Gutes, das du nie gesehen hast, und dort stehen Tage, die dir entfallen sind. Selbst das kürzeste Leben hinterlässt Spuren, und einige trägst du: ein Wort, das du benutzt, deine Art, Tee zu kochen, eine Zärtlichkeit, die du vorher nicht kanntest. Und der Vers beginnt mit neuem Leben. So fern das heute klingen mag: Bei Allah ist die Geschichte dieses Menschen nicht zu Ende.
    task:
      tr: 'Ondan sana kalan bir izi düşün. Gücün varsa onu anarak küçük bir iyilik yap: kuşlara yem ver, birine ikramda bulun ya da bir çiçeği sula.'
      en: 'Think of one trace they left in you. If you have the strength, do a small kindness with them in mind: feed the birds, share some food or water a plant.'
      de: 'Denk an eine Spur, die dieser Mensch in dir hinterlassen hat. Wenn die Kraft reicht, tu im Gedenken an ihn etwas Gutes: Füttere Vögel, teile ein Essen oder gieß eine Pflanze.'

  - source: '93:1-5'
    titles:
      tr: Sabah da, gece de
      en: Morning and night
      de: Der Morgen und die Nacht
    reflection:
      tr: |-
        Bu sure iki şeye yemin ederek başlıyor: kuşluk aydınlığına ve çöken geceye. İkisinin ardından da aynı söz geliyor: Rabbin seni terk etmedi, sana darılmadı. Bu sözü ilk duyan, babasını hiç görmemiş, annesini küçük yaşta kaybetmiş bir insandı. Onun kayıpları sevilmediğinin işareti değildi. Seninki de değil.

        Önünde hem sabahlar hem geceler olacak. Bir gün kendini gülerken bulursan bu vefasızlık değildir. Bir bayram sabahı her şey ilk günkü gibi acırsa bu da geriye gitmek değildir. Program bugün bitiyor, ama yasının bitmesi gerekmiyor. Özlemek, sevmeye devam etmenin bir biçimi. Bu sayfalar yerinde duracak; hangisine ihtiyaç duyarsan ona dönebilirsin.
      en: |-
        This surah begins with two oaths, one by the morning brightness and one by the night as it settles. The same assurance follows both: your Lord has not left you, and He is not displeased with you. The first person to hear it had never seen his father and had lost his mother as a small boy. His losses were no sign that he was unloved. Neither is yours.

        There will be both mornings and nights ahead. If one day you catch yourself laughing, you have betrayed no one. If on the morning of Eid it hurts as it did at first, you have not gone backward. The program ends today, and your grief does not have to. Missing someone is one way of continuing to love them. These pages will stay here, and you can come back to whichever you need.
      de: |-
        Diese Sure beginnt mit zwei Schwüren, bei der Morgenhelle und bei der hereinbrechenden Nacht. Auf beide folgt dieselbe Zusage: Dein Herr hat dich nicht verlassen und sich nicht von dir abgewandt. Der Erste, der sie hörte, hatte seinen Vater nie gesehen und als kleiner Junge die Mutter verloren. Seine Verluste bedeuteten nicht, dass er ungeliebt war. Deiner bedeutet es auch nicht.

        Vor dir liegen Morgen und Nächte. Wenn du dich eines Tages lachen hörst, hast du niemanden verraten. Wenn es an einem Festmorgen wehtut wie am Anfang, ist das kein Rückschritt. Das Programm endet heute, deine Trauer muss es nicht. Jemanden zu vermissen ist eine Art, ihn weiter zu lieben. Diese Seiten bleiben hier, und du kannst zu jeder zurückkommen, die du brauchst.
    task:
      tr: 'İstersen zor bir gün için kendine kısa bir not bırak: bu haftadan sana iyi gelen bir cümle ve arayabileceğin bir isim.'
      en: 'If you like, leave yourself a short note for a hard day: one sentence from this week that helped, and the name of someone you can call.'
      de: 'Wenn du magst, hinterlass dir eine kurze Notiz für einen schweren Tag: einen Satz aus dieser Woche, der gutgetan hat, und den Namen eines Menschen, den du anrufen kannst.'
