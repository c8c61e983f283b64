# In the order of the Hijri year. A holy night has the date of the day that follows it.
# Names and descriptions are model-written. docs/calendar.md explains the fields.
- id: hijri-new-year
  kind: religious_day
  hijriMonth: 1
  hijriDay: 1
  names: { tr: Hicri Yılbaşı, en: Islamic New Year, de: Islamisches Neujahr }
  descriptions:
    tr: Muharrem ayıyla yeni bir hicri yıl başlar. Yıllar, Peygamberimizin 622’de Mekke’den Medine’ye hicret ettiği yıldan itibaren sayılır. Geriye bakmak ve niyetini tazelemek için güzel bir gün.
    en: A new Hijri year opens with Muharram. The years are counted from 622, when the Prophet left Makkah for Madinah. It is a good day to look back and renew your intentions.
    de: Mit dem Muharram beginnt ein neues Hidschri-Jahr. Gezählt wird seit 622, als der Prophet von Mekka nach Medina auswanderte. Ein guter Tag, um zurückzublicken und deine Absichten zu erneuern.

- id: ashura
  kind: religious_day
  hijriMonth: 1
  hijriDay: 10
  names: { tr: Aşure Günü, en: Day of Ashura, de: Aschura-Tag }
  descriptions:
    tr: Muharrem’in onuncu günü, Hz. Musa ile kavminin kurtuluşunu hatırlatır ve geleneksel olarak oruçla geçirilir. Peygamberimizin torunu Hz. Hüseyin’in Kerbela’da şehit edilişi de bu günde hüzünle anılır. Birçok evde aşure pişirilip komşularla paylaşılır.
    en: The tenth of Muharram recalls the deliverance of Moses and his people, and is traditionally a day of fasting. It is also a day of sorrow for Husayn, the Prophet’s grandson, who was martyred at Karbala.
    de: Der zehnte Muharram erinnert an die Rettung von Musa und seinem Volk; traditionell wird an ihm gefastet. Er ist auch ein Tag der Trauer um Husain, den Enkel des Propheten, der in Kerbela den Märtyrertod fand.

- id: mevlid
  kind: holy_night
  hijriMonth: 3
  hijriDay: 12
  names: { tr: Mevlid Kandili, en: Mawlid al-Nabi, de: Mawlid-Nacht }
  descriptions:
    tr: Peygamberimizin dünyaya gelişinin anıldığı gecedir. Geleneksel olarak salavat getirilir, mevlid okunur; onun hayatı, merhameti ve güzel ahlakı hatırlanır.
    en: Many Muslims remember the birth of the Prophet on this night and the day that follows. Traditionally they send blessings on him and gather to hear about his life, his mercy and his character.
    de: Viele Muslime gedenken in dieser Nacht der Geburt des Propheten. Traditionell sprechen sie Segenswünsche für ihn und erzählen von seinem Leben, seiner Barmherzigkeit und seinem Charakter.

- id: three-months-start
  kind: religious_day
  hijriMonth: 7
  hijriDay: 1
  names:
    tr: Üç Ayların Başlangıcı
    en: The Three Months begin
    de: Beginn der drei Monate
  descriptions:
    tr: Recep ayıyla birlikte üç aylar başlar. Recep ve Şaban, geleneksel olarak gönlü adım adım Ramazan’a hazırlama vaktidir.
    en: Rajab, Sha’ban and Ramadan are known, above all in Turkish tradition, as the Three Months. Many use the first two to prepare their hearts, step by step, for Ramadan.
    de: Radschab, Schaban und Ramadan heißen vor allem in der türkischen Tradition die drei gesegneten Monate. Viele nutzen die ersten beiden, um sich Schritt für Schritt auf den Ramadan einzustimmen.

- id: regaib
  kind: holy_night
  hijriMonth: 7
  hijriDay: 1
  rule: firstFriday
  names: { tr: Regaib Kandili, en: Laylat al-Raghaib, de: Regaib-Nacht }
  descriptions:
    tr: Recep ayının ilk cuma gecesidir; adı, gönülden arzulanan şeyler anlamına gelir. Üç ayların bu ilk kandili geleneksel olarak dua ve tövbeyle karşılanır.
    en: The night before the first Friday of Rajab takes its name from the things a heart longs for. In Türkiye and the Balkans especially, it is traditionally an evening of supplication and new beginnings.
    de: Die Nacht zum ersten Freitag im Radschab heißt auch Nacht der Wünsche. Vor allem in der Türkei und auf dem Balkan ist sie traditionell ein Abend für Bittgebete und einen neuen Anfang.

- id: mirac
  kind: holy_night
  hijriMonth: 7
  hijriDay: 27
  names: { tr: Miraç Kandili, en: Isra and Mi’raj, de: Miradsch-Nacht }
  descriptions:
    tr: Peygamberimizin Mescid-i Haram’dan Mescid-i Aksa’ya götürülüşü ve oradan göklere yükselişi geleneksel olarak bu gecede anılır. Beş vakit namaz, bu yolculuğun hediyesidir.
    en: The Prophet’s night journey from Makkah to al-Aqsa, and his ascent through the heavens, are traditionally remembered on this night. The five daily prayers were the gift of that journey.
    de: In dieser Nacht wird traditionell an die Reise des Propheten von Mekka zur al-Aqsa-Moschee und an seinen Aufstieg durch die Himmel erinnert. Die fünf täglichen Gebete sind das Geschenk dieser Reise.

- id: berat
  kind: holy_night
  hijriMonth: 8
  hijriDay: 15
  names: { tr: Berat Kandili, en: Laylat al-Bara’ah, de: Berat-Nacht }
  descriptions:
    tr: Şaban ayının on beşinci gecesi, geleneksel olarak af ve arınma gecesi kabul edilir. Ramazan’a iki hafta kala bağışlanma dilemek ve kırgınlıkları geride bırakmak için bir vesiledir.
    en: The middle night of Sha’ban, also called Shab-e-Barat, is traditionally known as a night of forgiveness. With Ramadan two weeks away, many ask for pardon and let go of old grudges.
    de: Die Nacht in der Mitte des Schaban gilt traditionell als Nacht der Vergebung. Zwei Wochen vor dem Ramadan bitten viele um Verzeihung und lassen alten Groll los.

- id: ramadan-start
  kind: religious_day
  hijriMonth: 9
  hijriDay: 1
  names: { tr: Ramazan Başlangıcı, en: Ramadan begins, de: Beginn des Ramadan }
  descriptions:
    tr: Kur’an’ın indirilmeye başlandığı ayın ilk oruç günüdür. İlk teravih bir önceki akşam kılınır, ilk sahura o gece kalkılır. Sabırla, paylaşmayla ve Kur’an’la dolu bir ay başlar.
    en: This is the first day of fasting in the month in which the Quran was sent down. The first tarawih prayer and the first suhoor fall in the night before. A month of patience, generosity and recitation lies ahead.
    de: Dies ist der erste Fastentag des Monats, in dem der Koran herabgesandt wurde. Das erste Tarawih-Gebet und der erste Sahur fallen in die Nacht davor. Ein Monat der Geduld, des Teilens und des Korans beginnt.

- id: kadir
  kind: holy_night
  hijriMonth: 9
  hijriDay: 27
  names: { tr: Kadir Gecesi, en: Laylat al-Qadr, de: Nacht der Bestimmung }
  descriptions:
    tr: Kur’an’ın indirilmeye başlandığı ve bin aydan hayırlı olduğu bildirilen gecedir. Geleneksel olarak Ramazan’ın 27. gecesinde ihya edilir; son on günün tek gecelerinde de aranır.
    en: The revelation of the Quran began on this night, which the Quran calls better than a thousand months. It is traditionally marked on the 27th night of Ramadan, and sought in all the odd nights of the last ten.
    de: In der Lailat al-Qadr, der Kadir-Nacht, begann die Offenbarung des Korans; er nennt sie besser als tausend Monate. Traditionell wird sie in der 27. Nacht des Ramadan begangen und in allen ungeraden der letzten zehn Nächte gesucht.

- id: eid-fitr-eve
  kind: religious_day
  hijriMonth: 10
  hijriDay: 1
  rule: dayBefore
  names:
    tr: Ramazan Bayramı Arefesi
    en: Eve of Eid al-Fitr
    de: Tag vor dem Ramadanfest
  descriptions:
    tr: Ramazan’ın son günü, son iftarın günüdür. Evler bayrama hazırlanır; birçok aile fitresini ulaştırır, vefat eden yakınlarını ziyaret edip dua eder.
    en: The last day of Ramadan brings its last iftar. Homes are made ready for Eid, and many give their zakat al-fitr now so that everyone can share in the celebration.
    de: Der letzte Tag des Ramadan bringt den letzten Iftar. Zu Hause wird das Fest vorbereitet, und viele geben jetzt ihre Zakat al-Fitr, damit alle mitfeiern können.

- id: eid-fitr-1
  kind: festival
  hijriMonth: 10
  hijriDay: 1
  names: { tr: Ramazan Bayramı, en: Eid al-Fitr, de: Ramadanfest }
  descriptions:
    tr: Bir aylık orucun ardından şükür ve sevinç günüdür. Bayramın ilk günü bayram namazıyla başlar; aileler aynı sofrada buluşur, çocuklar sevindirilir. Bayramın mübarek olsun.
    en: A month of fasting ends in thanks and joy. The morning begins with the Eid prayer, families gather at one table, and children are given treats. Eid Mubarak.
    de: Ein Monat des Fastens endet mit Eid al-Fitr in Dank und Freude. Der Morgen beginnt mit dem Festgebet, Familien essen zusammen und Kinder werden beschenkt. Ein gesegnetes Fest!

- id: eid-fitr-2
  kind: festival
  hijriMonth: 10
  hijriDay: 2
  names:
    tr: Ramazan Bayramı 2. Gün
    en: Eid al-Fitr, day 2
    de: Ramadanfest, 2. Tag
  descriptions:
    tr: Bayram, akraba, komşu ve dost ziyaretleriyle sürer. Uzun zamandır sesini duymadığın birini aramak için güzel bir gün.
    en: In many countries Eid continues with visits to relatives, neighbors and friends. It is a good day to call someone whose voice you have missed.
    de: In vielen Ländern geht das Fest mit Besuchen bei Verwandten, Nachbarn und Freunden weiter. Ein guter Tag, um jemanden anzurufen, den du lange nicht gehört hast.

- id: eid-fitr-3
  kind: festival
  hijriMonth: 10
  hijriDay: 3
  names:
    tr: Ramazan Bayramı 3. Gün
    en: Eid al-Fitr, day 3
    de: Ramadanfest, 3. Tag
  descriptions:
    tr: Bayramın son günüdür. Bir gönül almak için hâlâ vakit var; Ramazan’da edindiğin güzel bir alışkanlık da seninle kalabilir.
    en: Where Eid lasts three days, this is the last. There is still time to make peace with someone, and to choose one habit of Ramadan to keep.
    de: Wo das Fest drei Tage dauert, ist dies der letzte. Noch ist Zeit, dich mit jemandem zu versöhnen und eine gute Gewohnheit aus dem Ramadan mitzunehmen.

- id: eid-adha-eve
  kind: religious_day
  hijriMonth: 12
  hijriDay: 9
  names: { tr: Kurban Bayramı Arefesi, en: Day of Arafah, de: Tag von Arafat }
  descriptions:
    tr: Hacıların Arafat’ta vakfeye durduğu gün, haccın kalbidir. Hacda olmayan birçok kişi bu günü oruç ve duayla geçirir. Teşrik tekbirleri geleneksel olarak bu günün sabah namazıyla başlar.
    en: On the day before Eid al-Adha, pilgrims stand in prayer at Arafah, the heart of the Hajj. Many who are not on pilgrimage spend the day in fasting and supplication.
    de: Am Tag vor dem Opferfest stehen die Pilger betend in der Ebene von Arafat; es ist der Höhepunkt des Hadsch. Viele, die nicht pilgern, verbringen den Tag mit Fasten und Bittgebeten.

- id: eid-adha-1
  kind: festival
  hijriMonth: 12
  hijriDay: 10
  names: { tr: Kurban Bayramı, en: Eid al-Adha, de: Opferfest }
  descriptions:
    tr: Hz. İbrahim ile oğlunun Allah’a teslimiyetinin anıldığı bayramdır. İlk gün bayram namazının ardından kurbanlar kesilir; aileyle, komşularla ve ihtiyaç sahipleriyle paylaşılır. Bayramın mübarek olsun.
    en: The Festival of Sacrifice recalls the trust that Abraham and his son placed in Allah. After the Eid prayer, the sacrifice is shared with family, neighbors and people in need. Eid Mubarak.
    de: Eid al-Adha erinnert an das Vertrauen, das Ibrahim und sein Sohn in Allah setzten. Nach dem Festgebet wird das Opferfleisch mit Familie, Nachbarn und Bedürftigen geteilt. Ein gesegnetes Fest!

- id: eid-adha-2
  kind: festival
  hijriMonth: 12
  hijriDay: 11
  names:
    tr: Kurban Bayramı 2. Gün
    en: Eid al-Adha, day 2
    de: Opferfest, 2. Tag
  descriptions:
    tr: Hacılar Mina’dayken bayram evlerde ziyaretlerle sürer. Teşrik günleri denen bu günler, sofrayı paylaşma ve Allah’ı anma günleridir.
    en: While pilgrims stay at Mina, Eid goes on at home. These are the days of Tashriq, a time for shared meals and the remembrance of Allah.
    de: Während die Pilger in Mina sind, geht das Fest zu Hause weiter. Es sind die Taschrik-Tage, an denen man gemeinsam isst und Allahs gedenkt.

- id: eid-adha-3
  kind: festival
  hijriMonth: 12
  hijriDay: 12
  names:
    tr: Kurban Bayramı 3. Gün
    en: Eid al-Adha, day 3
    de: Opferfest, 3. Tag
  descriptions:
    tr: Ziyaretler ve ikramlar devam eder. Bayramı yalnız, hasta ya da evinden uzakta geçiren birini hatırlamak için güzel bir gün.
    en: The visits and the sharing continue. It is a good day to remember someone who is spending Eid alone, unwell or far from home.
    de: Die Besuche und das Teilen gehen weiter. Ein guter Tag, um an jemanden zu denken, der das Fest allein, krank oder fern von zu Hause verbringt.

- id: eid-adha-4
  kind: festival
  hijriMonth: 12
  hijriDay: 13
  names:
    tr: Kurban Bayramı 4. Gün
    en: Eid al-Adha, day 4
    de: Opferfest, 4. Tag
  descriptions:
    tr: Bayramın son günüdür. Teşrik tekbirleri geleneksel olarak ikindi namazıyla sona erer; geriye paylaşılan nimetlerin şükrü kalır.
    en: The days of Tashriq come to a close, and the last pilgrims leave Mina. Where Eid lasts four days it ends here, with thanks for all that was shared.
    de: Die Taschrik-Tage gehen zu Ende, und die letzten Pilger verlassen Mina. Wo das Fest vier Tage dauert, klingt es nun aus, mit Dank für alles, was geteilt wurde.
