id: preparing-for-ramadan
premium: true
titles:
  tr: Ramazan’a hazırlık
  en: Preparing for Ramadan
  de: Bereit für den Ramadan
summaries:
  tr: Hilal görünmeden önce niyetini, sofranı ve gecelerini hazırla.
  en: Get your intention, your table and your nights ready before the month begins.
  de: Bereite Absicht, Tisch und Nächte vor, ehe der Monat beginnt.
days:
  - source: '2:183'
    titles:
      tr: Ne için?
      en: What is it for?
      de: Wozu das Ganze?
    reflection:
      tr: |-
        Ramazan yaklaşırken konuşulanlar genellikle aynıdır: İftar kaçta olacak, kahvesiz nasıl durulacak, ilk akşam kime gidilecek? Ayet ise orucun amacını söylüyor: takva, yani Allah’ın huzurunda olduğunu bilerek yaşamak. Mutfakta yalnızken, kimse görmeyecekken o bardağa uzanmayan insan bunu zaten tatmıştır. Ay boyunca aynı dikkat hayatın başka köşelerine de yayılabilir.

        Bu yola ilk çıkan sen değilsin. Ayet senden öncekileri de anıyor; onlar da acıktı, uykusuz kaldı, akşamı bekledi. Bu hafta her gün ayın bir köşesini hazırlayacağız. Uzun bir hedef listesi yapmadan önce tek bir soruyla başla: Bayram sabahı kendinde neyin biraz değişmiş olmasını istersin?
      en: |-
        As Ramadan approaches, the talk is usually the same. What time is iftar, how will we manage without coffee, whose house on the first evening? The verse goes to the purpose: taqwa, living in the awareness that you are before Allah. Anyone who has stood alone in a kitchen and left the glass of water untouched has already tasted it. Over a month, that same care can spread to other corners of life.

        You are not the first to set out. The verse mentions those before you, who also got hungry, lost sleep and watched for the evening. Each day this week we will get one part of the month ready. Before you draw up a long list of goals, start with one question. On the morning of Eid, what would you like to find a little changed in yourself?
      de: |-
        Wenn der Ramadan näher rückt, geht es meist um dieselben Fragen. Wann ist Iftar, wie soll das ohne Kaffee gehen, bei wem sind wir am ersten Abend? Der Vers nennt den Zweck: Taqwa, ein Leben im Bewusstsein, vor Allah zu stehen. Wer einmal allein in der Küche war und das Glas Wasser stehen ließ, kennt das schon. In einem Monat kann sich diese Achtsamkeit auf andere Ecken des Lebens ausbreiten.

        Vor dir sind viele diesen Weg gegangen. Der Vers erwähnt sie; auch sie hatten Hunger, schliefen zu wenig und warteten auf den Abend. In dieser Woche bereitest du jeden Tag ein Stück des Monats vor. Beginne vor allen Vorsätzen mit einer Frage: Was soll am Morgen des Festes an dir ein wenig anders sein?
    task:
      tr: 'Şu cümleyi tamamla: “Bu Ramazan’ın sonunda … konusunda daha dikkatli biri olmak istiyorum.” Tek bir şey seç; son gün ona döneceğiz.'
      en: 'Finish this sentence: “By the end of this Ramadan, I want to be more mindful of…” Choose just one thing. We will return to it on the last day.'
      de: 'Vervollständige den Satz: „Am Ende dieses Ramadans möchte ich mehr auf … achten.“ Wähle nur eine Sache. Am letzten Tag kommst du darauf zurück.'

  - source: '2:185'
    titles:
      tr: Kur’an’a yer aç
      en: Make room for the Quran
      de: Platz für den Koran
    reflection:
      tr: |-
        Ayet Ramazan’ı tanıtırken oruçtan önce Kur’an’dan söz ediyor. Bu ayı özel kılan, içinde bir kitabın inmeye başlamış olması. Öğle yemeğinden, çay molasından boşalan dakikalar da ona yer açıyor. Yine de birçoğumuz aya büyük bir okuma planıyla girer, beşinci gün geride kalır, onuncu gün mahcup olup bırakırız.

        Aynı ayet hastayı ve yolcuyu gözetiyor, Allah’ın bizim için kolaylık istediğini söylüyor. Planını yaparken sen de kendi şartlarını gözet. En dinç gününe göre değil, en yorgun gününe göre bir ölçü seç. Mealiyle okunan bir sayfa da, yolda dinlenen birkaç ayet de buluşmadır. Bu yıl oruç tutamayacak olsan bile bu kapı sana açık.
      en: |-
        When the verse introduces Ramadan, it speaks of the Quran before it speaks of fasting. The month is special because a book began to arrive in it, and the minutes freed from lunch and coffee breaks make room for that book. Still, many of us enter with an ambitious reading plan, fall behind on the fifth day and give up in embarrassment on the tenth.

        The same verse makes allowance for the sick and the traveler, and says that Allah intends ease for us. Make allowance for your own circumstances too. Choose an amount that suits your most tired day. One page with its translation is a real meeting, and so are a few verses heard on the way to work. Even if you cannot fast this year, this part of the month is open to you.
      de: |-
        Wenn der Vers den Ramadan vorstellt, spricht er zuerst vom Koran und dann vom Fasten. Der Monat ist besonders, weil in ihm ein Buch herabzukommen begann, und die frei gewordenen Mittags- und Kaffeepausen schaffen Platz dafür. Trotzdem starten viele von uns mit einem großen Leseplan, liegen am fünften Tag zurück und geben am zehnten beschämt auf.

        Derselbe Vers nimmt Rücksicht auf Kranke und Reisende und sagt, dass Allah Erleichterung für uns will. Nimm also auch du Rücksicht auf deine Umstände. Wähle ein Maß, das zu deinem müdesten Tag passt. Eine Seite mit Übersetzung ist eine echte Begegnung, ein paar Verse auf dem Arbeitsweg sind es auch. Selbst wenn du dieses Jahr nicht fasten kannst, steht dir dieser Teil des Monats offen.
    task:
      tr: Ramazan’da her gün ne kadar ve hangi saatte okuyacağına ya da dinleyeceğine karar ver. Mushafını veya mealini göreceğin bir yere koy ve bugün beş dakika dene.
      en: Decide how much you will read or listen to each day in Ramadan, and when. Put your Quran where you will see it, and try five minutes today.
      de: Leg fest, wie viel du im Ramadan täglich liest oder hörst und zu welcher Zeit. Leg deinen Koran gut sichtbar bereit und probiere es heute fünf Minuten aus.

  - source: bukhari:1923
    titles:
      tr: Sahurun bereketi
      en: The meal before dawn
      de: Die Mahlzeit vor dem Morgen
    reflection:
      tr: |-
        Sahur, günün en gösterişsiz sofrasıdır. Saçlar dağınık, gözler yarı kapalı, kimsenin konuşacak hâli yok. Karşı apartmanda bir mutfağın ışığı yanar, sonra bir tane daha. Peygamberimiz bereketi işte bu sofrada gösteriyor. Oruç bir dayanıklılık yarışı olsaydı bize yemeden başlamamız söylenirdi; oysa gün, bedenine özen göstererek açılıyor.

        Bereket yalnızca tabakta da değil. Yılın geri kalanında uykuda geçirdiğin bir saatte ayaktasın ve henüz kimse senden bir şey beklemiyor. Ne var ki son beş dakikaya sıkışan bir sahurda bunu fark etmek zordur. Sakin bir sahur akşamdan başlar: ne yiyeceğini bilmekle, masayı hazır bırakmakla, biraz daha erken yatmakla.
      en: |-
        Suhoor is the least impressive meal of the day. Hair is uncombed, eyes are half shut, and nobody is up to talking. Across the street a kitchen light comes on, or perhaps yours is the only one. This is the table where the Prophet says there is blessing. If fasting were an endurance contest, we would be told to start on nothing. Instead the day opens with care for the body.

        The blessing goes beyond the plate. You are awake at an hour you sleep through for the rest of the year, and nobody wants anything from you yet. That is hard to notice when the meal is crammed into the last five minutes. A calm suhoor begins the evening before, with knowing what you will eat, setting the table and going to bed a little earlier.
      de: |-
        Der Sahur ist die unscheinbarste Mahlzeit des Tages. Die Haare sind zerzaust, die Augen halb zu, und nach Reden ist niemandem. Gegenüber geht ein Küchenlicht an, vielleicht ist deines auch das einzige in der Straße. An diesem Tisch, sagt der Prophet, liegt Segen. Wäre das Fasten ein Härtetest, müssten wir mit leerem Magen anfangen. Stattdessen beginnt der Tag mit Fürsorge für den Körper.

        Der Segen reicht über den Teller hinaus. Du bist zu einer Stunde wach, die du sonst verschläfst, und noch will niemand etwas von dir. Wer alles in die letzten fünf Minuten zwängt, merkt davon wenig. Ein ruhiger Sahur beginnt am Vorabend: Du weißt, was du essen wirst, deckst den Tisch und gehst etwas früher ins Bett.
    task:
      tr: Kolay hazırlanan üç sahur yaz ve eksikleri alışveriş listene ekle. Vakitler’den imsak saatine bak; duaya da beş dakika kalacak bir kalkış saati seç.
      en: Write down three easy suhoor meals and add what is missing to your shopping list. Look up imsak under Times, and choose a waking time that leaves five minutes for supplication.
      de: Notiere drei einfache Sahur-Gerichte und setz Fehlendes auf die Einkaufsliste. Sieh unter „Zeiten“ nach, wann Imsak ist, und wähle eine Weckzeit, die fünf Minuten für ein Bittgebet lässt.

  - source: bukhari:1904
    titles:
      tr: Dilin orucu
      en: The tongue fasts too
      de: Auch die Zunge fastet
    reflection:
      tr: |-
        İftara yarım saat kala trafikte, pide kuyruğunda ya da dar bir mutfakta sesler kolayca yükselir. Sonra da mazeret hazırdır: “Kusura bakma, oruç başıma vurdu.” Hadiste de “Ben oruçluyum” cümlesi geçiyor, ama tam ters yönde. Kavganın ardından özür olarak değil, kavga başlamadan önce fren olarak söyleniyor.

        Bu cümleyi karşındakinden önce kendin duyarsın. Sabahtan beri sudan bile uzak durduğunu, bir lafa karşılık vermeden de durabileceğini hatırlarsın. Kalkan, darbe gelmeyeceği için değil, geleceği bilindiği için taşınır. Günün hangi saatinde, kimin yanında çabuk parladığını şimdiden biliyorsun. Evdekiler bu Ramazan’ı senin gerginliğinle değil, yumuşaklığınla hatırlasın diye o ana bugünden hazırlan.
      en: |-
        Half an hour before iftar, in traffic or in a crowded kitchen, voices rise easily. The excuse is ready afterward: “Sorry, I’m fasting.” The hadith has the same words, but facing the other way. They are said before the quarrel starts, to stop it, rather than afterward to explain it.

        You hear that sentence before the other person does. It reminds you that you have gone without even water since dawn, and can also go without the last word. People carry a shield because they expect blows, and you already know at what hour and in whose company you flare up. Prepare for that moment now, so that the people you live with will remember this Ramadan as a month when you were easy to be near.
      de: |-
        Eine halbe Stunde vor dem Iftar wird es schnell laut, im Stau genauso wie in der engen Küche. Die Entschuldigung liegt danach bereit: „Tut mir leid, ich faste.“ Im Hadith stehen dieselben Worte, nur in umgekehrter Richtung. Sie fallen vor dem Streit, um ihn aufzuhalten, und nicht hinterher, um ihn zu erklären.

        Du hörst diesen Satz früher als dein Gegenüber. Er erinnert dich daran, dass du seit der Dämmerung sogar auf Wasser verzichtest und es auch ohne das letzte Wort aushältst. Einen Schild trägt, wer mit Schlägen rechnet, und du weißt schon heute, zu welcher Stunde und bei wem du aufbraust. Bereite dich darauf vor, damit deine Nächsten in diesem Ramadan gern in deiner Nähe sind.
    task:
      tr: Oruçluyken en çabuk gerildiğin anı ve onu kolaylaştıracak bir önlemi yaz. Bugün bir sohbette beş dakika boyunca şikâyet etmeden, kimseyi çekiştirmeden konuşmayı dene.
      en: 'Write down when you are most irritable while fasting, and one thing that would ease that moment. Then practice: five minutes of conversation today with no complaint and no gossip.'
      de: 'Notiere, wann du beim Fasten am gereiztesten bist und was diesen Moment entschärfen könnte. Übe dann: fünf Minuten Gespräch ohne Klagen und ohne Lästern.'

  - source: tirmidhi:807
    titles:
      tr: Sofrada bir kişilik yer
      en: One more place at the table
      de: Ein Platz mehr am Tisch
    reflection:
      tr: |-
        Bir ekmeği bölüşünce herkese yarım düşer. Hadisteki hesap ise başka türlü işliyor: İftar ettiren de tam alıyor, oruç tutan da. Üstelik kaç çeşit yemek olacağına dair tek kelime yok. Davetleri gözümüzde büyütüp ev sahibini bütün gün mutfağa kapatan, çoğu zaman kendi beklentilerimizdir. Bir tas çorba da iftardır.

        Her yıl aynı kişiler birbirini ağırlarken bazıları ayın tamamında orucunu tek başına açar: yurttaki öğrenci, eşini kaybetmiş komşu, nöbetteki görevli, yeni Müslüman olmuş bir tanıdık. Onlar genellikle kendiliğinden söylemez. Ay başlayınca akşamlar çabucak dolacak; o yüzden yerlerini şimdiden ayır. Evin müsait değilse bir kap yemek de kapıya kadar gidebilir.
      en: |-
        Share a loaf and each of you gets half. The arithmetic in this hadith works differently: the host receives the whole reward, and the guest keeps the whole of theirs. And there is not a word about how many dishes there should be. It is mostly our own expectations that shut someone in the kitchen all day. A bowl of soup is an iftar.

        Every year the same families host one another, while some people break every fast alone: the student far from home, the widowed neighbor, the nurse on shift, the friend who has recently become Muslim. They rarely mention it. Once the month begins, the evenings will fill quickly, so save them a place now. If you cannot have guests, a covered dish can travel to their door.
      de: |-
        Wer ein Brot teilt, behält die Hälfte. Dieser Hadith rechnet anders: Der Gastgeber bekommt den ganzen Lohn, und dem Gast fehlt nichts von seinem. Dabei steht dort kein Wort über die Zahl der Gänge. Meist sind es unsere eigenen Ansprüche, die jemanden den ganzen Tag in die Küche sperren. Auch ein Teller Suppe ist ein Iftar.

        Jedes Jahr laden sich dieselben Familien gegenseitig ein, während andere jeden Abend allein das Fasten brechen: der Student im Wohnheim, die verwitwete Nachbarin, der Pfleger im Spätdienst, die Bekannte, die seit Kurzem Muslimin ist. Von sich aus sagen sie es selten. Hat der Monat erst begonnen, sind die Abende schnell vergeben. Halte ihnen jetzt einen Platz frei. Und wenn Besuch nicht geht, findet ein Topf auch zu ihrer Tür.
    task:
      tr: İftarını yalnız açabilecek birini düşün ve onu şimdiden davet et. Ya da bir kişinin iftarına yetecek, bütçene uygun bir miktarı kenara ayır.
      en: Think of someone who may be breaking the fast alone, and invite them now. Or set aside what you can afford toward one person’s iftar.
      de: Überleg, wer das Fasten wohl allein bricht, und lade diese Person schon jetzt ein. Oder leg so viel für das Iftar eines anderen zurück, wie du entbehren kannst.

  - source: '97:1-5'
    titles:
      tr: Gücünü sona sakla
      en: Save something for the end
      de: Kraft für die letzten Nächte
    reflection:
      tr: |-
        Bin ay, seksen yılı aşar; yani uzun bir insan ömrü kadardır. Sure, tek bir gecenin bundan daha hayırlı olduğunu söylüyor. Geç kaldığını, yıllarını boşa harcadığını düşünen biri için bundan geniş bir müjde zor bulunur. Üstelik bu büyük gece telaşla değil, tan yeri ağarana kadar süren bir esenlikle anlatılıyor.

        Kadir Gecesi ayın son gecelerinde aranır. O günler ise yorgunluğun biriktiği, bayram temizliğiyle alışverişin bastırdığı günlerdir. İlk haftanın hevesi çoğu zaman oraya kadar yetmez. Bu yüzden sonu baştan planla. Bütün gece ayakta kalamayabilirsin; işin, küçük çocuğun, sağlığın buna izin vermeyebilir. Ne isteyeceğini bilerek oturduğun yarım saat de o gecenin içindedir.
      en: |-
        A thousand months is more than eighty years, the length of a long life. The surah says that a single night is better than that. For anyone who feels they have started late or wasted years, there could hardly be more generous news. And there is nothing frantic about this great night. It is described as peace, lasting until dawn.

        Laylat al-Qadr is sought in the last nights of the month, just when tiredness has built up and the cleaning and shopping for Eid set in. The enthusiasm of the first week seldom stretches that far, so plan the ending first. You may not be able to stay up all night; work, a small child or your health may not allow it. Half an hour spent knowing what you want to ask is part of that night too.
      de: |-
        Tausend Monate sind mehr als achtzig Jahre, ein langes Menschenleben. Die Sure sagt, dass eine einzige Nacht besser ist. Wer meint, zu spät angefangen oder Jahre vertan zu haben, kann kaum eine großzügigere Nachricht bekommen. Und an dieser großen Nacht ist nichts hektisch. Sie wird als Frieden beschrieben, der bis zur Morgendämmerung dauert.

        Gesucht wird sie in den letzten Nächten des Monats, gerade dann, wenn sich die Müdigkeit angesammelt hat und Putzen und Einkaufen für das Fest anstehen. Der Schwung der ersten Woche reicht selten so weit. Plane deshalb das Ende zuerst. Vielleicht kannst du nicht die ganze Nacht wach bleiben, weil die Arbeit, ein kleines Kind oder deine Gesundheit es nicht zulassen. Auch eine halbe Stunde, in der du weißt, worum du bitten willst, gehört zu dieser Nacht.
    task:
      tr: Takvim’den Ramazan’ın son on gecesini bul ve o günlerden önce bitirebileceğin bir bayram işini belirle. Sonra o gecelerde edeceğin üç duayı yaz.
      en: Find the last ten nights of Ramadan in the Calendar, and pick one Eid errand to finish before them. Then write down three things you will ask for on those nights.
      de: Such im Kalender die letzten zehn Nächte des Ramadans und wähle eine Besorgung fürs Fest, die du vorher erledigst. Schreib dann drei Bitten für diese Nächte auf.

  - source: bukhari:38
    titles:
      tr: İnanarak ve umarak
      en: With faith and hope
      de: Mit Glauben und Hoffnung
    reflection:
      tr: |-
        Artık bir amacın, bir okuma ölçün, sahur listen ve sofranda ayrılmış bir yer var. Bunların bir kısmı aksayacak. Bir sabah alarmı duymayacak, bir akşam sesini yükseltecek, bazı günler açlıktan başka bir şey hissetmeyeceksin. O zaman bu hadisin neyi saydığına bak: inanmak ve karşılığını Allah’tan ummak. Kusursuz geçen otuz günden söz edilmiyor.

        Bu ikisi, herkes tuttuğu için tutulan orucu senin orucun yapar; ikisi de her sabah yeniden tazelenebilir. Ayın sonunda vaat edilen şey bir başarı belgesi değil, bağışlanmadır. Yani Ramazan, zaten eksikleri olan insanlar için geliyor. Tam hazır hissetmesen de olur. Kapıyı aç; misafir, evi toplamana da yardım edecek.
      en: |-
        You now have a purpose, a reading plan, a suhoor list and a place saved at your table. Some of it will go wrong. One morning you will sleep through the alarm, one evening you will raise your voice, and on some days you will feel nothing but hunger. When that happens, look at what this hadith names: faith, and hope of Allah’s reward. It says nothing about thirty flawless days.

        Those two turn a fast you keep because everyone does into a fast of your own, and both can be renewed each morning. What is promised at the end is forgiveness, which tells you whom the month is for. It comes to people who have fallen short. You do not need to feel completely ready. This is a guest who helps to put the house in order.
      de: |-
        Du hast jetzt ein Ziel, einen Leseplan, eine Liste für den Sahur und einen freien Platz am Tisch. Manches davon wird schiefgehen. Einmal wirst du den Wecker überhören, einmal laut werden, und an manchen Tagen spürst du nichts als Hunger. Schau dann, was dieser Hadith nennt: Glauben und die Hoffnung auf Allahs Lohn. Von dreißig makellosen Tagen ist keine Rede.

        Diese beiden machen aus einem Fasten, das eben alle halten, dein eigenes, und beide lassen sich jeden Morgen erneuern. Am Ende ist Vergebung versprochen. Daran siehst du, für wen der Monat gedacht ist: für Menschen, denen nicht alles gelungen ist. Du musst dich nicht vollkommen bereit fühlen. Dieser Gast hilft dir beim Aufräumen.
    task:
      tr: İlk gün yazdığın cümleye dön ve onu kısa bir duaya çevir. Bir kâğıda yazıp sahurda göreceğin bir yere as.
      en: Go back to the sentence you wrote on the first day and turn it into a short prayer. Write it on a card and put it where you will see it at suhoor.
      de: Nimm deinen Satz vom ersten Tag und mach ein kurzes Bittgebet daraus. Schreib es auf eine Karte und häng sie dort auf, wo du sie beim Sahur siehst.
