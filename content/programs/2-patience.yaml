id: patience
premium: true
titles:
  tr: Sabır
  en: Patience
  de: Geduld
summaries:
  tr: Küçük bekleyişlerden uzun imtihanlara, adım adım sabır.
  en: From small delays to long trials, one step at a time.
  de: Vom kurzen Warten bis zur langen Prüfung, Schritt für Schritt.
days:
  - source: bukhari:1469
    titles:
      tr: Sabır öğrenilir
      en: Patience can be learned
      de: Geduld lässt sich lernen
    reflection:
      tr: |-
        “Ben sabırsız biriyim” derken bunu göz rengimizden söz eder gibi söyleriz; sanki öyle doğmuşuz, öyle kalacakmışız. Hadis ise başka bir sıra gösteriyor: Önce insan gayret ediyor, ardından Allah sabrı veriyor. Yani için kıpır kıpırken kendini tutman sahte bir sabır sayılmaz. Sabrın başlangıcı zaten böyle görünür.

        Kimse yüzmeyi fırtınada öğrenmez. Bu yüzden haftaya büyük dertlerle değil, sığ suda başlayacağız: kasa kuyruğunda, kırmızı ışıkta, bir türlü kaynamayan çaydanlığın başında. Böyle anlarda elin kendiliğinden telefona gider, çenen kasılır, ayağın sallanır. Bugün bunları düzeltmeye çalışma. Sabırsızlığın sende nereden başladığını tanıman yeterli.
      en: |-
        We say “I’m an impatient person” the way we mention the color of our eyes, as if we were born so and must stay so. The hadith gives a different order of events: first you make the effort, then Allah gives the patience. Holding still while everything in you fidgets is therefore no pretense. It is what patience looks like at the beginning.

        Nobody learns to swim in a storm, so this week starts in shallow water: the checkout line, the red light, the kettle that will not boil. In moments like these your hand finds your phone by itself, your jaw tightens, your foot starts tapping. Do not try to correct any of it yet. It is enough to learn where impatience begins in you.
      de: |-
        „Ich bin eben ungeduldig“ sagen wir, als ginge es um unsere Augenfarbe: angeboren und nicht zu ändern. Der Hadith nennt eine andere Reihenfolge. Erst bemüht sich der Mensch, dann schenkt Allah die Geduld. Wenn du also stillhältst, obwohl in dir alles zappelt, spielst du niemandem etwas vor. So sieht Geduld am Anfang aus.

        Schwimmen lernt man nicht im Sturm. Deshalb beginnt diese Woche im flachen Wasser: in der Schlange an der Kasse, am Bahnsteig, vor dem Wasserkocher. In solchen Momenten greift die Hand von selbst zum Handy, der Kiefer spannt sich an, der Fuß wippt. Daran musst du heute noch nichts ändern. Es genügt, wenn du herausfindest, wo die Ungeduld bei dir anfängt.
    task:
      tr: Bugün beklemek zorunda kaldığın bir anda telefonunu çıkarma. Üç dakika öylece bekle ve sabırsızlığı bedeninin neresinde hissettiğine dikkat et.
      en: The next time you have to wait today, leave your phone where it is. Just wait for three minutes, and notice where in your body you feel the impatience.
      de: Lass das Handy stecken, wenn du heute das nächste Mal warten musst. Warte drei Minuten einfach so und achte darauf, wo im Körper du die Ungeduld spürst.

  - source: bukhari:6114
    titles:
      tr: Cevaptan önceki an
      en: The moment before you answer
      de: Der Moment vor der Antwort
    reflection:
      tr: |-
        Öfke insana kendini güçlü hissettirir. Ses yükselir, kelimeler hızlanır, en çok acıtacak cümle hazır bekler. Peygamberimiz ise gücü başka yerde arıyor: o cümleyi söyleyebilecekken söylemeyende. Dikkat et, hadis hiç öfkelenmeyen birini anlatmıyor. Güçlü kişi de öfkelenir; yalnız ne yapacağına öfkesi değil, kendisi karar verir.

        Dün sabırsızlığın bedeninde nereden başladığına bakmıştın. O işaret sana birkaç saniye kazandırır, çoğu zaman da bu kadarı yeter. Kırıcı bir mesajı yazmak on saniye, izini silmek aylar sürebilir. Beklemek haklı olduğun konudan vazgeçmek anlamına gelmez. Söylenmesi gereken söz bir saat sonra da söylenir; üstelik o zaman duyulma ihtimali daha yüksektir.
      en: |-
        Anger feels like strength. The voice rises, words come quickly, and the sentence that would hurt most is ready and waiting. The Prophet looks for strength somewhere else, in the person who could say that sentence and does not. Notice that the hadith is not about someone who never gets angry. The strong get angry too, but they remain the ones who decide what happens next.

        Yesterday you looked for the first sign of impatience in your body. That sign buys you a few seconds, and often a few are enough. A cutting message takes ten seconds to write and can take months to undo. Pausing does not mean giving up your point. What needs saying can still be said in an hour, when it is more likely to be heard.
      de: |-
        Zorn fühlt sich nach Stärke an. Die Stimme wird laut, die Worte kommen schnell, und der Satz, der am meisten verletzen würde, liegt schon bereit. Der Prophet sieht die Stärke woanders: bei dem, der diesen Satz sagen könnte und es lässt. Von einem Menschen ohne Zorn ist dabei keine Rede. Auch der Starke wird wütend, nur entscheidet er selbst, was dann geschieht.

        Gestern hast du nach dem ersten Zeichen der Ungeduld in deinem Körper gesucht. Es verschafft dir ein paar Sekunden, und oft reichen die. Eine verletzende Nachricht ist schnell getippt und manchmal nach Monaten nicht vergessen. Mit einer Pause gibst du dein Anliegen nicht auf. Was gesagt werden muss, kannst du auch in einer Stunde sagen. Dann hört man dir eher zu.
    task:
      tr: Seni en çabuk öfkelendiren durumu yaz. Yanına o anda kullanacağın bir cümle ekle, örneğin “Biraz düşünüp cevap vereyim.” Üç yavaş nefes alıp cümleyi sesli dene.
      en: Write down the situation that angers you fastest, and a sentence to use in it, such as “Let me think and come back to you.” Take three slow breaths and try it aloud.
      de: 'Notiere, was dich am schnellsten wütend macht, und dazu einen Satz für diesen Moment, etwa: „Ich denke kurz nach und melde mich.“ Atme dreimal langsam und probiere ihn laut aus.'

  - source: muslim:2594a
    titles:
      tr: Başkasının hızında
      en: At someone else’s pace
      de: Im Tempo der anderen
    reflection:
      tr: |-
        Ayakkabısını kendi bağlamak isteyen çocuk, aynı hatırayı üçüncü kez anlatan baba, bir türlü konuya giremeyen iş arkadaşı… Sabrımızı en çok kötü insanlar değil, bizden yavaş olanlar zorlar. Onlara bağırmasak bile iç çekeriz, saate bakarız, cümlelerini biz tamamlarız. İş görülür, ama karşımızdaki kendini yük gibi hisseder.

        Hadis, yumuşaklığın girdiği her şeyi güzelleştirdiğini söylüyor. Aynı bardak masaya usulca da konur, çarparak da; içindeki su değişmez, fakat içenin gönlü değişir. Dün sert sözü tutmayı denedin. Bugün onun boş bıraktığı yere bir şey koy: daha alçak bir ses, dönüp bakan bir yüz, fazladan bir dakika.
      en: |-
        The child who wants to tie her own shoes, the father telling the same story a third time, the colleague who cannot get to the point. Our patience is tried less by bad people than by people who are slower than we are. We may not shout, but we sigh, check the time and finish their sentences. The job gets done, and they are left feeling like a burden.

        The hadith says that gentleness makes beautiful whatever it enters. A glass can be set on the table or banged down on it. The water is the same, but not to the one who drinks. Yesterday you practiced holding back a sharp word. Today put something in the space it left: a lower voice, a face that turns to look, one extra minute.
      de: |-
        Das Kind, das die Schuhe selbst binden will. Der Vater, der dieselbe Geschichte zum dritten Mal erzählt. Die Kollegin, die nicht zum Punkt kommt. Wer unsere Geduld strapaziert, ist selten böse, sondern meist nur langsamer als wir. Wir schreien vielleicht nicht, aber wir seufzen, schauen auf die Uhr und beenden ihre Sätze. Am Ende ist alles erledigt, und der andere fühlt sich wie eine Last.

        Sanftmut verschönert alles, sagt der Hadith. Ein Glas kann man auf den Tisch stellen oder knallen. Das Wasser bleibt dasselbe, doch es schmeckt anders. Gestern hast du geübt, ein scharfes Wort zurückzuhalten. Setz heute etwas an seine Stelle: eine leisere Stimme, einen zugewandten Blick, eine Minute mehr.
    task:
      tr: Genellikle acele ettirdiğin birine bugün beş dakika ayır. Sözünü kesmeden, işini elinden almadan bitirmesini bekle.
      en: Give five minutes to someone you usually hurry. Let them finish without interrupting or taking over.
      de: Schenk jemandem fünf Minuten, den du sonst zur Eile treibst. Lass die Person ausreden oder fertig werden, ohne ihr etwas aus der Hand zu nehmen.

  - source: '2:153'
    titles:
      tr: Gücün azalınca
      en: When you run low
      de: Wenn die Kraft nachlässt
    reflection:
      tr: |-
        Sabah gülüp geçtiğin bir söz akşam seni çileden çıkarabilir. Söz aynıdır; sen yorulmuşsundur. Üç gündür deniyorsan sabrın da tükenebildiğini görmüş, belki bir iki kez kendini tutamamışsındır. Ayet bizden her şeye tek başımıza dayanmamızı istemiyor. Yardım dilememizi söylüyor ve sabrın hemen yanına namazı koyuyor.

        Namaz, günün ortasında elindekini yere bırakabildiğin bir duraktır. O birkaç dakika boyunca kimseye cevap yetiştirmen, hiçbir şeyi çözmen gerekmez. Ayetin sonundaki müjde de ileri bir tarihe ertelenmiş değil: Allah sabredenlerle beraberdir. Yani iş bitip sen rahatladıktan sonra değil, daha dişini sıkarken. Bugün seccadeye toparlanmış hâlinle değil, olduğun gibi gel.
      en: |-
        A remark you would laugh off in the morning can undo you by evening. The remark is the same; you are tired. After three days of trying, you have probably found that patience runs out, and you may have lost yours once or twice. The verse does not ask us to bear everything unaided. It tells us to seek help, and it puts prayer right next to patience.

        Prayer is a stop in the day where you can put down what you are carrying. For those few minutes you owe nobody an answer and have nothing to solve. And the promise at the end is in the present tense. Allah is with the patient now, while they are still gritting their teeth. You do not have to pull yourself together before you come.
      de: |-
        Über eine Bemerkung, die dich abends aus der Haut fahren lässt, hättest du morgens noch gelacht. Die Bemerkung ist dieselbe, du bist nur müde. Nach drei Tagen Übung hast du wohl gemerkt, dass Geduld ausgehen kann, und vielleicht ist sie dir auch gerissen. Der Vers verlangt nicht, alles allein auszuhalten. Er sagt, wir sollen Hilfe suchen, und stellt das Gebet gleich neben die Standhaftigkeit.

        Im Gebet darfst du mitten am Tag abstellen, was du trägst. Ein paar Minuten lang schuldest du niemandem eine Antwort und musst nichts lösen. Und die Zusage am Schluss steht in der Gegenwart: Allah ist mit den Standhaften, schon während sie noch die Zähne zusammenbeißen. Du musst dich nicht erst sammeln, bevor du kommst.
    task:
      tr: Bir sonraki namazdan sonra ya da sakin bir anda üç dakika otur. Bugün sabrını en çok neyin zorladığını Allah’a anlat ve tam o konuda yardım iste.
      en: After your next prayer, or in any quiet moment, stay seated for three minutes. Tell Allah what is wearing your patience thin today, and ask for help with exactly that.
      de: Bleib nach dem nächsten Gebet oder in einem ruhigen Moment drei Minuten sitzen. Sag Allah, was heute an deiner Geduld zehrt, und bitte genau dafür um Hilfe.

  - source: '21:83-84'
    titles:
      tr: Canım yanıyor diyebilmek
      en: Saying that it hurts
      de: Sagen, dass es wehtut
    reflection:
      tr: |-
        Dilimizde sabrın adı Eyyûb’la birlikte anılır. Oysa ayet bize onun susuşunu değil, seslenişini aktarıyor. Hz. Eyyûb “iyiyim” demiyor; derde uğradığını açıkça söylüyor. Hemen ardından da Rabbinin merhametini anıyor. İki gerçek aynı nefese sığıyor ve biri ötekini silmiyor. Demek ki acısını dile getiren kişi sabrından bir şey kaybetmiyor.

        Bazı şeyler kasa kuyruğu gibi ilerlemez: uzayan bir hastalık, kapanmayan bir borç, yıllardır bakımını üstlendiğin bir yakın. Böyle bir yükün varsa onu hafifmiş gibi göstermek zorunda değilsin. Sabır, çare aramana ya da haksızlığa dur demene de engel olmaz. Eyyûb’dan öğrendiğimiz, yükün altındayken de Allah’la konuşmayı sürdürmektir.
      en: |-
        Job’s name has become a byword for patience, yet what the verse records is his cry. He does not say that he is fine. He says plainly that suffering has reached him, and in the same breath he speaks of his Lord’s mercy. Both things are true, and neither cancels the other. A person can say that it hurts and lose none of their patience.

        Some things do not move along like a line at the checkout: a long illness, a debt that never shrinks, years of caring for a relative. If you carry something like that, you do not have to make it look light. Nor does patience keep you from seeking a remedy or refusing mistreatment. What Job shows us is how to keep speaking to Allah from under the weight.
      de: |-
        Ayyub gilt als Inbegriff der Geduld, doch der Vers überliefert ausgerechnet seinen Hilferuf. Er behauptet nicht, es gehe ihm gut. Er sagt offen, dass ihn Unheil getroffen hat, und nennt im selben Atemzug die Barmherzigkeit seines Herrn. Beides ist wahr, keines hebt das andere auf. Wer ausspricht, dass es wehtut, verliert also nichts von seiner Geduld.

        Manches rückt nicht vor wie eine Warteschlange: eine lange Krankheit, Schulden, die nicht kleiner werden, die jahrelange Pflege eines Angehörigen. Wenn du so etwas trägst, musst du es nicht leicht aussehen lassen. Geduld hindert dich auch nicht daran, Abhilfe zu suchen oder dich gegen Unrecht zu wehren. Von Ayyub lernen wir, auch unter der Last mit Allah im Gespräch zu bleiben.
    task:
      tr: 'Eyyûb’un duası gibi iki cümle yaz: İlkinde uzun zamandır taşıdığın derdi olduğu gibi söyle, ikincisinde Allah’ın merhametini an. Sonra bunları dua olarak oku.'
      en: Write two sentences, as Job spoke them. In the first, name something you have carried for a long time. In the second, call on Allah’s mercy. Then say them as a prayer.
      de: Schreib zwei Sätze nach Ayyubs Vorbild. Nenne im ersten, was du schon lange trägst, und wende dich im zweiten an Allahs Barmherzigkeit. Sprich beide dann als Bittgebet.

  - source: bukhari:6340
    titles:
      tr: Cevap gecikince
      en: When the answer is slow
      de: Wenn die Antwort Zeit braucht
    reflection:
      tr: |-
        İnsan bir duadan çoğu zaman karar vererek vazgeçmez. Önce her gün ister, sonra arada bir; derken o konuyu hiç açmaz olur. Yeniden hayal kırıklığına uğramamak için susmak daha güvenli gelir. Peygamberimiz bu yorgunluğu tanıyor; içimizden geçen cümleyi neredeyse kelimesi kelimesine söylüyor.

        Hadisteki acele, çok istemek değil, hikâye bitmeden sonucu ilan etmektir. Cevabın ne zaman ve hangi biçimde geleceğini bilmiyoruz; bu yüzden uzun bir bekleyişe bakıp yanlış dua ettiğini ya da unutulduğunu düşünme. “Olmadı” ile “henüz görmedim” arasında küçük bir fark var. İlki kapıyı kapatır, ikincisi yarın yine gelebilmen için aralık bırakır.
      en: |-
        We rarely decide to give up on a prayer. At first we ask every day, then now and again, and at some point we stop bringing it up. Silence feels safer than another disappointment. The Prophet knew this tiredness well enough to quote, almost word for word, the sentence that goes through our minds.

        The impatience he describes has little to do with wanting something badly. It lies in announcing the ending before the story is over. We do not know when an answer will come or what form it will take, so a long wait is no proof that you asked wrongly or were forgotten. There is a small difference between “It didn’t happen” and “I haven’t seen it yet.” The second leaves you a way to come back tomorrow.
      de: |-
        Selten beschließen wir, ein Bittgebet aufzugeben. Erst bitten wir täglich, dann ab und zu, und irgendwann sprechen wir die Sache nicht mehr an. Schweigen fühlt sich sicherer an als die nächste Enttäuschung. Der Prophet kannte diese Müdigkeit so gut, dass er fast wörtlich den Satz nennt, der uns dann durch den Kopf geht.

        Mit Ungeduld ist hier kein sehnlicher Wunsch gemeint. Ungeduldig ist, wer das Ende verkündet, während die Geschichte noch läuft. Wir wissen weder, wann eine Antwort kommt, noch in welcher Gestalt. Langes Warten beweist also nicht, dass du falsch gebetet hast oder vergessen wurdest. Zwischen „Es kam nichts“ und „Ich sehe es noch nicht“ liegt ein kleiner Unterschied. Mit dem zweiten Satz kannst du morgen wiederkommen.
    task:
      tr: İstemekten yorulup bıraktığın bir duayı hatırla. Hâlâ gönlündeyse bugün, süre koymadan, bir kez daha iste.
      en: Recall something you grew tired of praying for. If you still long for it, ask once more today, without setting a deadline.
      de: Erinnere dich an eine Bitte, die du irgendwann aufgegeben hast. Wenn sie dir noch am Herzen liegt, sprich sie heute noch einmal aus, ohne eine Frist zu setzen.

  - source: '103:1-3'
    titles:
      tr: Birlikte sabretmek
      en: Patient together
      de: Gemeinsam durchhalten
    reflection:
      tr: |-
        Üç ayetlik bu kısa sure, geçip giden zamandan geriye ne kaldığını anlatıyor ve sözü sabırla bitiriyor. Fakat burada kimse köşesinde tek başına sabretmiyor; insanlar sabrı birbirlerine hatırlatıyor. Çünkü herkesin gücü aynı gün tükenmez. Bugün sen ayaktasındır, arkadaşın yorgundur; haftaya yerleriniz değişir.

        Sabrı tavsiye etmek, derdini anlatan birine “sabret” deyip konuyu kapatmak olamaz. Bu hafta üç dakika beklemenin, bir sözü yutmanın, aynı duaya dönmenin ne kadar emek istediğini kendin gördün. Artık başkasının emeğini de tanıyabilirsin. Bazen en iyi tavsiye, “Ne zamandır dayandığını görüyorum, yanındayım” demektir. Sıra sana geldiğinde bunu kimden duymak istediğini de unutma.
      en: |-
        In three verses, this surah tells us what is left when time has run through our hands, and it closes on patience. But nobody here is being patient alone in a corner. People remind one another of it, because we do not all run out on the same day. Today you are steady and your friend is worn down. Next week you may trade places.

        Advising patience cannot mean saying “Be patient” and changing the subject. This week you found out how much work it takes to wait three minutes, swallow a remark or return to an old prayer. Now you can recognize that work in someone else. Often the best advice is simply, “I can see how long you have been carrying this, and I am here.”
      de: |-
        In drei Versen sagt diese Sure, was bleibt, wenn die Zeit verronnen ist, und sie schließt mit der Standhaftigkeit. Doch niemand hält hier allein in seiner Ecke durch. Die Menschen erinnern einander daran, denn nicht allen geht am selben Tag die Kraft aus. Heute stehst du fest und deine Freundin ist erschöpft, nächste Woche ist es umgekehrt.

        Einander Geduld zu empfehlen kann nicht heißen, „Hab Geduld“ zu sagen und das Thema zu wechseln. Du hast in dieser Woche erlebt, wie viel Arbeit es ist, drei Minuten zu warten, eine Bemerkung für dich zu behalten oder eine alte Bitte wieder aufzunehmen. Jetzt erkennst du diese Arbeit auch bei anderen. Oft lautet der beste Rat einfach: „Ich sehe, wie lange du das schon trägst. Ich bin da.“
    task:
      tr: Uzun süredir bir yük taşıyan birine yaz. Öğüt vermeden, emeğini gördüğünü söyle. Sonra kendi sabrın azaldığında arayacağın kişinin adını not et.
      en: Write to someone who has been carrying a burden for a long time. Offer no advice; tell them you see their effort. Then note whom you will call when your own patience runs low.
      de: Schreib jemandem, der schon lange eine Last trägt. Gib keinen Rat, sag nur, dass du die Mühe siehst. Notiere dann, wen du anrufst, wenn dir selbst die Geduld ausgeht.
