id: forgiveness
premium: true
titles:
  tr: Af ve bağışlanma
  en: Forgiveness
  de: Vergebung
summaries:
  tr: Önce bağışlanmayı kabul et, sonra hazır olduğun kadarını bırak.
  en: Receive forgiveness first, then let go of as much as you are ready to.
  de: Nimm zuerst Vergebung an und lass dann los, wozu du bereit bist.
days:
  - source: '7:23'
    titles:
      tr: “Ama” demeden
      en: Without a “but”
      de: Ohne ein Aber
    reflection:
      tr: |-
        İnsanlığın ilk özrü şaşırtıcı derecede kısadır. Hz. Âdem ile eşi gerçekten kandırılmıştı; söze oradan başlayabilirlerdi. Birbirlerini de suçlayabilirlerdi. Bunun yerine kendi paylarını söyleyip bağışlanma ve merhamet istediler. Kendilerine hakaret de etmediler. Bir yanlış yaptıklarını söylediler, değersiz olduklarını değil.

        Bizim özürlerimizin ortasında çoğu zaman bir “ama” durur ve kendinden önce geleni siler: “Bağırdım ama çok yorgundum.” Bu haftaya, o kelimeyi çıkararak başlıyoruz. Yalnız, sadece sana ait olanı üstlen. Bir başkasının sana yaptığı kötülük senin kusurun değildir ve bugünün konusu da değildir. Küçük, belirli ve gerçekten senin olan bir hata seç.
      en: |-
        The first apology in human history is remarkably short. Adam and his wife really had been deceived, and they could have opened with that. They could have blamed each other. Instead they named their own part and asked for forgiveness and mercy. They did not insult themselves either. They said they had done wrong, which is different from saying they were worthless.

        Our apologies often have a “but” in the middle that erases whatever came before it: “I shouted, but I was exhausted.” This week begins by leaving that word out. Take on only what belongs to you, though. Harm that someone else did to you is not your fault, and it is not today’s subject. Choose a mistake that is small, definite and truly your own.
      de: |-
        Die erste Entschuldigung der Menschheit ist erstaunlich kurz. Adam und seine Frau waren tatsächlich getäuscht worden und hätten damit anfangen können. Sie hätten sich auch gegenseitig beschuldigen können. Stattdessen nannten sie ihren Anteil und baten um Vergebung und Erbarmen. Sie beschimpften sich dabei nicht. Sie sagten, dass sie etwas falsch gemacht hatten, und nicht, dass sie nichts wert seien.

        In unseren Entschuldigungen steht oft ein Aber, das alles davor wieder ausradiert: „Ich habe geschrien, aber ich war todmüde.“ Diese Woche beginnt damit, das Wort wegzulassen. Übernimm allerdings nur, was dir gehört. Was ein anderer dir angetan hat, ist nicht deine Schuld und heute nicht das Thema. Wähle einen Fehler, der klein, greifbar und wirklich dein eigener ist.
    task:
      tr: Pişman olduğun bir davranışını, “ama” kullanmadan ve kendine hakaret etmeden tek cümleyle söyle. Ardından ayetteki duayı oku.
      en: Put one thing you regret into a single sentence, with no “but” and without calling yourself names. Then say the prayer in the verse.
      de: Fasse etwas, das du bereust, in einen Satz, ohne Aber und ohne dich zu beschimpfen. Sprich danach das Bittgebet aus dem Vers.

  - source: '4:110'
    titles:
      tr: Affı kabul etmek
      en: Letting yourself be forgiven
      de: Vergebung annehmen
    reflection:
      tr: |-
        Af dilemek bir şeydir, affın sana da ulaşabileceğine inanmak başka bir şey. Bazı hatalar için defalarca tövbe eder, sonra gece yarısı dosyayı yeniden açarız. Sanki yeterince uzun üzülürsek borcun bir kısmını ödemiş olacakmışız gibi. Başkası için kolayca inandığımız merhameti, sıra kendimize gelince fazla buluruz.

        Ayetin fiili “bulmak”. Bağışlanma isteyen kişi, Allah’ı bağışlayıcı ve merhametli bulur; insan da ancak zaten orada olanı bulabilir. Kapının ardında uzun uzun ikna etmen gereken biri yok. Pişmanlık seni o kapıya getirdiyse görevini yapmıştır. Hatıra yine gelebilir, içini yine sızlatabilir. Ama her gelişinde yeni bir duruşma açmak zorunda değilsin.
      en: |-
        Asking for forgiveness is one thing, and believing it could reach you is another. There are mistakes we repent of again and again, only to reopen the file at midnight, as if feeling bad for long enough would pay off part of the debt. The mercy we readily believe in for others seems too generous when our own turn comes.

        The verb in this verse is “find.” Whoever seeks forgiveness finds Allah forgiving and merciful, and you can only find what is already there. Nobody behind that door needs to be talked around. If regret has brought you this far, it has done its job. The memory may come back, and it may still sting. You do not have to hold a new trial each time it does.
      de: |-
        Um Vergebung zu bitten ist das eine. Zu glauben, dass sie auch dich erreicht, ist das andere. Manche Fehler bereuen wir wieder und wieder und holen die Akte um Mitternacht doch erneut hervor, als ließe sich die Schuld durch langes Grübeln abbezahlen. Die Barmherzigkeit, an die wir bei anderen mühelos glauben, kommt uns bei uns selbst zu großzügig vor.

        Das Verb in diesem Vers heißt „finden“. Wer um Vergebung bittet, findet Allah vergebend und barmherzig, und finden kann man nur, was schon da ist. Hinter dieser Tür muss niemand erst überredet werden. Hat dich die Reue bis hierher gebracht, dann hat sie ihre Aufgabe erfüllt. Die Erinnerung darf wiederkommen und auch noch stechen. Du musst nicht jedes Mal neu über dich Gericht halten.
    task:
      tr: Dünkü hatayı sevdiğin bir arkadaşın yapmış ve af dilemiş olsaydı ona ne derdin? Üç cümleyle yaz, sonra başına kendi adını koyup oku.
      en: If a dear friend had made the mistake you named yesterday and asked forgiveness, what would you tell them? Write three sentences, then put your own name at the top and read them.
      de: Was würdest du einem lieben Menschen sagen, der deinen Fehler von gestern gemacht und um Vergebung gebeten hat? Schreib drei Sätze, setz deinen Namen darüber und lies sie dir vor.

  - source: tirmidhi:1987
    titles:
      tr: Küçük bir telafi
      en: A small repair
      de: Etwas in Ordnung bringen
    reflection:
      tr: |-
        Bu hadis üç öğüt veriyor ve ortadaki, ilkini her zaman tutamayacağımızı baştan hesaba katıyor. Yanlış yapacaksın; o zaman ardından bir iyilik gönder. Peygamberimiz pişmanlığa yapacak bir iş veriyor. İçimizde dönüp duran suçluluk kimsenin yarasına merhem olmaz; geri verilen bir emanet, düzeltilen bir söz ise olur.

        En iyi telafi, verilen zarara denk düşendir. Birini terslediysen gönlünü al; arkasından konuştuysan aynı insanların yanında iyiliğini anlat. Özür dilediğinde karşındaki hemen yumuşamayabilir, bu onun hakkıdır. Ona ulaşmak seni tehlikeye atacaksa ya da onun yarasını yeniden açacaksa ulaşma. İyiliği başka birine yaparsın; hadis adres şartı koymuyor.
      en: |-
        This hadith gives three pieces of advice, and the second already assumes that we will not always keep the first. You will get things wrong; when you do, send a good deed after them. The Prophet gives regret a job to do. Guilt that only circles inside us is of no use to anyone, but a returned loan or a corrected word is.

        The best repair fits the shape of the damage. If you snapped at someone, be warm to them. If you spoke badly of them, speak well of them in the same company. They may not soften right away, and that is their right. And if contact would put you at risk or reopen their wound, do not make it. Do the good for someone else; the hadith names no address.
      de: |-
        Dieser Hadith gibt drei Ratschläge, und der zweite rechnet schon damit, dass wir den ersten nicht immer einhalten. Du wirst Fehler machen. Schick ihnen dann etwas Gutes hinterher. Der Prophet gibt der Reue etwas zu tun. Ein Schuldgefühl, das nur in uns kreist, nützt niemandem, ein zurückgegebenes Buch oder ein berichtigter Satz dagegen schon.

        Die beste Wiedergutmachung passt zum Schaden. Hast du jemanden angefahren, dann sei herzlich zu ihm. Hast du schlecht über ihn geredet, dann lobe ihn in derselben Runde. Vielleicht lenkt er nicht gleich ein, das ist sein Recht. Und wenn ein Kontakt dich gefährden oder seine Wunde aufreißen würde, lass ihn bleiben. Tu das Gute einem anderen. Der Hadith schreibt keine Adresse vor.
    task:
      tr: 'Hatana denk düşen küçük bir iyilik yap: kısa bir özür, geri verilen bir eşya ya da bir sadaka. Birine ancak ikiniz için de güvenliyse ulaş.'
      en: 'Do one small good thing that fits your mistake: a short apology, something returned, a gift to charity. Contact someone only if it is safe for you both.'
      de: 'Tu im Kleinen etwas Gutes, das zu deinem Fehler passt: Entschuldige dich kurz, gib etwas zurück oder spende. Nimm nur Kontakt auf, wenn es für euch beide sicher ist.'

  - source: '4:148-149'
    titles:
      tr: Sana yapılanın adı
      en: What was done to you
      de: Was dir angetan wurde
    reflection:
      tr: |-
        Bugün yön değişiyor: Sıra senin incindiğin yerlerde. Belki sana “büyütme”, “o senin büyüğün”, “unut gitsin” dendi. Bu iki ayetin sırası ise başka. Önce haksızlığa uğrayana söz hakkı tanınıyor ve Allah’ın işittiği, bildiği söyleniyor. Aftan ancak bundan sonra, bir davet olarak söz ediliyor.

        Olmamış gibi davrandığın bir şeyi affedemezsin; onu yalnızca daha derine gömersin. Bu yüzden bugün kimseyi affetmen istenmiyor. Ne olduğunu ve sana neye mal olduğunu, küçültmeden söylemen yeterli. Bakmaya dayanabileceğin bir kırgınlık seç; ağır olanları güvendiğin biriyle birlikte aç. Zarar hâlâ sürüyorsa önce güvenliğin gelir. Anlatmak ve yardım istemek senin hakkındır.
      en: |-
        Today the direction changes, toward the places where you were hurt. Perhaps you have been told not to make a fuss, to respect your elders, to forget it. These two verses take things in a different order. First the wronged person is given the right to speak, and is told that Allah hears and knows. Only then is pardon mentioned, as an invitation.

        You cannot forgive something while pretending it never happened. You can only bury it deeper. So you are not asked to forgive anyone today, just to say what happened and what it cost, without shrinking it. Pick a hurt you can bear to look at, and open the heavier ones with someone you trust. If the harm is still going on, your safety comes first. You have every right to tell someone and get help.
      de: |-
        Heute wechselt die Richtung, hin zu den Stellen, an denen du verletzt wurdest. Vielleicht hast du gehört, du sollst dich nicht so anstellen, es sei doch Familie, du sollst es vergessen. Diese beiden Verse gehen anders vor. Zuerst darf sprechen, wem Unrecht geschehen ist, und er erfährt, dass Allah hört und weiß. Erst danach ist vom Verzeihen die Rede, als Einladung.

        Was angeblich nie passiert ist, kannst du nicht verzeihen, nur tiefer vergraben. Heute sollst du deshalb niemandem vergeben. Es genügt zu sagen, was war und was es dich gekostet hat. Wähle eine Kränkung, deren Anblick du aushältst, und öffne die schweren mit einem vertrauten Menschen. Dauert das Unrecht noch an, geht deine Sicherheit vor. Du hast jedes Recht, davon zu erzählen und Hilfe zu holen.
    task:
      tr: 'Kimseye göndermeyeceğin üç cümle yaz: ne oldu, sana neye mal oldu, o gün neye ihtiyacın vardı. Ağır gelirse bırak; okumuş olman da yeter.'
      en: 'Write three sentences that you will not send: what happened, what it cost you, and what you needed then. Stop if it becomes too much; having read this is enough.'
      de: 'Schreib drei Sätze, die du nicht abschickst: was geschah, was es dich gekostet hat und was du damals gebraucht hättest. Hör auf, wenn es zu viel wird. Auch das Lesen genügt.'

  - source: '73:10'
    titles:
      tr: Güzel bir mesafe
      en: A gracious distance
      de: Abstand auf schöne Weise
    reflection:
      tr: |-
        Peygamberimiz Mekke’de alaya ve iftiraya uğrarken ona, bunu yapanlarla oturup kalkmaya devam etmesi söylenmedi. Sarsılmaması ve onlardan güzellikle uzaklaşması söylendi. Demek ki Kur’an’ın güzel dediği bir mesafe de var: İçinde intikam, hakaret, ders verme hevesi olmayan bir geri çekiliş.

        Affetmek, yeniden güvenmek ve barışmak üç ayrı şeydir. İlki senin içinde olup biter. Güven, karşındakinin zamanla gerçekten değişmesini ister; barışmak için de iki kişi gerekir. Birini affedip kapını yine kapalı tutabilirsin. Buradaki sabır, sana zarar verilen yerde kalman ya da oraya dönmen demek değildir. Çoğu insan kinini, ancak kendini güvende hissettikten sonra elinden bırakabilir.
      en: |-
        When the Prophet was mocked and slandered in Makkah, he was not told to go on keeping company with those who did it. He was told to stay steady and to withdraw from them graciously. So there is a kind of distance that the Quran calls beautiful: a stepping back with no revenge in it, no insult and no wish to teach a lesson.

        Forgiving, trusting again and reconciling are three different things. The first happens inside you. Trust needs real change in the other person over time, and reconciling takes two. You can forgive someone and keep your door closed. Patience here does not mean staying where you are being harmed, or going back there. Most people can only put down a grudge once they feel safe.
      de: |-
        Als der Prophet in Mekka verspottet und verleumdet wurde, hieß es nicht, er solle weiter die Nähe dieser Leute suchen. Er sollte standhaft bleiben und sie auf schöne Weise meiden. Es gibt also einen Abstand, den der Koran schön nennt: einen Rückzug ohne Rache, ohne Beleidigung und ohne den Wunsch, jemandem eine Lektion zu erteilen.

        Verzeihen, wieder vertrauen und sich versöhnen sind drei verschiedene Dinge. Das erste geschieht in dir. Vertrauen setzt voraus, dass der andere sich über längere Zeit wirklich ändert, und zur Versöhnung gehören zwei. Du kannst verzeihen und deine Tür geschlossen lassen. Standhaftigkeit heißt hier nicht, zu bleiben, wo man dir schadet, oder dorthin zurückzugehen. Die meisten können ihren Groll erst ablegen, wenn sie sich sicher fühlen.
    task:
      tr: İhtiyaç duyduğun bir sınırı sakin bir cümleyle yaz; örneğin “Sesler yükselirse oradan ayrılırım.” Bunu kimseye bildirmek zorunda değilsin.
      en: Write a boundary you need as one calm sentence, such as “If voices are raised, I leave.” You do not have to announce it to anyone.
      de: 'Formuliere eine Grenze, die du brauchst, als ruhigen Satz, etwa: „Wenn es laut wird, gehe ich.“ Du musst sie niemandem mitteilen.'

  - source: muslim:2588
    titles:
      tr: Küçük bir alacağı silmek
      en: Canceling a small debt
      de: Eine kleine Schuld erlassen
    reflection:
      tr: |-
        Hadis, kayıp gibi görünen üç şeyi yan yana koyuyor: vermek, affetmek, alçak gönüllü olmak. Hesaba göre üçünde de eksilmemiz gerekir. Affetmeyi zorlaştıran da çoğu zaman bu hesaptır; bırakırsak o kazanmış, biz ezilmiş olacağız sanırız. Peygamberimiz ise affedenin şerefinin yalnızca artacağını söylüyor. Üstelik onu artıran karşındaki değil, Allah.

        Böyle olunca değerin, hiç gelmeyebilecek bir özre bağlı kalmaz. İşe en derin yaradan başlama. Hepimizin defterinde küçük alacaklar birikir: çağrılmadığın bir davet, dönülmeyen bir telefon, düşünmeden edilmiş bir laf. Bunlardan birini silmek “iyi ki yaptı” demek değildir. Yalnızca, artık bunun peşine düşmeyeceğine karar vermektir.
      en: |-
        The hadith lines up three things that look like losses: giving, forgiving and being humble. By ordinary arithmetic, each should leave us with less. That arithmetic is often what makes forgiving hard. If we let it go, we think, they will have won and we will have been walked over. The Prophet says that the one who forgives only gains in honor, and that it is Allah who adds it.

        Your dignity, then, does not hang on an apology that may never come. Do not begin with the deepest wound. We all keep a ledger of small debts: the invitation that never came, the call not returned, the thoughtless remark. Canceling one does not declare it acceptable. It only means that you have decided to stop collecting.
      de: |-
        Der Hadith stellt drei Dinge nebeneinander, die nach Verlust aussehen: geben, verzeihen, bescheiden sein. Rein rechnerisch müsste uns jedes Mal etwas fehlen. Genau diese Rechnung macht das Verzeihen oft schwer. Wenn ich es gut sein lasse, denken wir, hat der andere gewonnen. Der Prophet sagt dagegen, dass der Verzeihende an Ehre nur zunimmt und dass Allah es ist, der sie mehrt.

        Deine Würde hängt also nicht an einer Entschuldigung, die vielleicht nie kommt. Fang nicht mit der tiefsten Wunde an. Wir alle führen Buch über kleine Außenstände: die ausgebliebene Einladung, den vergessenen Rückruf, die gedankenlose Bemerkung. Einen Posten zu streichen heißt nicht, dass er in Ordnung war. Du beschließt nur, ihn nicht mehr einzutreiben.
    task:
      tr: Küçük ve geride kalmış bir kırgınlık seç. Hazırsan içinden “Bunu Allah için bırakıyorum” de; değilsen bir gün hazır olmayı dile. O kişiyle konuşman gerekmiyor.
      en: Choose one small slight that is over. If you are ready, say inwardly, “I let this go for Allah’s sake.” If not, ask to be ready one day. There is no need to contact the person.
      de: 'Wähle eine kleine Kränkung, die vorbei ist. Wenn du bereit bist, sag innerlich: „Ich lasse das um Allahs willen los.“ Wenn nicht, bitte darum, es einmal zu können. Ein Gespräch ist nicht nötig.'

  - source: '59:10'
    titles:
      tr: Kalpte kalan
      en: What is left in the heart
      de: Was im Herzen bleibt
    reflection:
      tr: |-
        Affettiğini sanırsın; sonra bir isim, bir sokak, bir ses tonu her şeyi geri getirir. Bu, dünkü kararının sahte olduğunu göstermez. Karar bir anda verilir, kalp ise arkadan kendi hızıyla gelir. Ayetteki müminler de içlerinde hiç kin olmadığını iddia etmiyor. Kalplerini, ona kendilerinden daha iyi ulaşabilen Allah’a götürüyorlar.

        Duanın sırası bu haftanın sırasına benziyor: önce “bizi bağışla”, sonra başkaları, en sonunda da kalpte kalanlar. Bazı yaralar için yedi gün yetmez, yetmesi de beklenmez. Sınırlarını koruyabilir, hakkını aramayı sürdürebilir ve yine de bu duayı edebilirsin. İstediğin şey geçmişin değişmesi değil, içinde bugünkünden biraz daha az yer kaplamasıdır.
      en: |-
        You think you have forgiven, and then a name, a street or a tone of voice brings it all back. That does not make yesterday’s decision false. A decision takes a moment, and the heart follows at its own pace. The believers in this verse do not claim to be free of resentment either. They bring their hearts to the One who can reach further into them than they can.

        Their prayer runs in the same order as this week: first “forgive us,” then other people, and last whatever remains inside. For some wounds seven days are not enough, and nobody expects them to be. You can keep your boundaries, go on seeking justice and still pray this. You are asking that the past take up a little less room in you.
      de: |-
        Du glaubst, verziehen zu haben, und dann holt ein Name, eine Straße oder ein Tonfall alles zurück. Dein Entschluss von gestern war deshalb nicht unecht. Ein Entschluss braucht einen Augenblick, das Herz kommt in seinem eigenen Tempo nach. Auch die Gläubigen in diesem Vers behaupten nicht, frei von Groll zu sein. Sie bringen ihr Herz zu dem, der es besser erreicht als sie selbst.

        Ihr Bittgebet hat dieselbe Reihenfolge wie diese Woche: zuerst „vergib uns“, dann die anderen, zuletzt das, was innen übrig bleibt. Für manche Wunden reichen sieben Tage nicht, und das erwartet auch niemand. Du kannst deine Grenzen wahren, weiter dein Recht suchen und trotzdem so beten. Du bittest darum, dass das Vergangene etwas weniger Platz in dir einnimmt.
    task:
      tr: 'Ayetteki duayı yavaşça oku. Sonra iki satır yaz: bu hafta bırakabildiğin bir şey ve şimdilik Allah’a emanet ettiğin bir şey.'
      en: 'Say the prayer in the verse slowly. Then write two lines: one thing you were able to put down this week, and one that you are leaving with Allah for now.'
      de: 'Sprich das Bittgebet aus dem Vers langsam. Schreib dann zwei Zeilen: was du in dieser Woche ablegen konntest und was du vorerst Allah überlässt.'
