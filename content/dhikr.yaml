# The tr, en and de renderings of hadith are model-translated.
# `count` is set only where `source` names it.
phrases:
  - id: subhanallah
    source: bukhari:843
    count: 33
    ar: سُبْحَانَ اللَّهِ
    tr: Allah her türlü eksiklikten uzaktır.
    en: Glory be to Allah.
    de: Gepriesen sei Allah.

  # Keeps the leading "wa": the narrations that give the count have the phrase only in this form.
  - id: alhamdulillah
    source: bukhari:843
    count: 33
    ar: وَالْحَمْدُ لِلَّهِ
    tr: Hamd Allah’a mahsustur.
    en: All praise belongs to Allah.
    de: Alles Lob gebührt Allah.

  - id: allahu-akbar
    source: muslim:595a
    count: 33
    ar: اللَّهُ أَكْبَرُ
    tr: Allah en büyüktür.
    en: Allah is the Greatest.
    de: Allah ist der Größte.

  - id: tahlil
    source: muslim:597a
    count: 1
    ar: لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
    tr: Allah’tan başka ilah yoktur. O tektir, ortağı yoktur. Mülk O’nundur, hamd O’na mahsustur. O’nun her şeye gücü yeter.
    en: There is no god but Allah alone, without partner. His is the dominion and His is the praise, and He has power over all things.
    de: Es gibt keinen Gott außer Allah allein, Er hat keinen Teilhaber. Sein ist die Herrschaft und Sein ist das Lob, und Er hat Macht über alle Dinge.

  - id: antas-salam
    source: muslim:591
    ar: اللَّهُمَّ أَنْتَ السَّلَامُ وَمِنْكَ السَّلَامُ تَبَارَكْتَ ذَا الْجَلَالِ وَالْإِكْرَامِ
    tr: Allah’ım! Selâm sensin, esenlik sendendir. Ey celal ve ikram sahibi, sen ne yücesin!
    en: O Allah, You are Peace, and from You comes peace. Blessed are You, Lord of majesty and honor.
    de: O Allah, Du bist der Frieden, und von Dir kommt der Frieden. Segensreich bist Du, Herr der Erhabenheit und Ehre.

  - id: hasbiyallah
    source: '9:129'
    excerpt:
      ar: { fromWord: 4, toWord: 9 }
      tr: { from: Bana Allah yeter, to: yoktur. }
      en: { from: Sufficient, to: except Him. }
      de: { from: Meine Genüge, to: außer Ihm. }

  - id: hamdan-kathiran
    source: tirmidhi:3456
    ar: الْحَمْدُ لِلَّهِ حَمْدًا كَثِيرًا طَيِّبًا مُبَارَكًا فِيهِ
    tr: Allah’a çokça, tertemiz ve bereketli bir hamd ile hamdolsun.
    en: 'Praise be to Allah: abundant, pure and blessed praise.'
    de: 'Lob sei Allah: reiches, reines und gesegnetes Lob.'

  - id: rabbi-inni-faqir
    source: '28:24'
    excerpt:
      ar: { fromWord: 8 }
      tr: { from: Rabbim, to: muhtacım }
      en: { from: My Lord, to: in need. }
      de: { from: Mein Herr }

  - id: afrigh-alayna-sabran
    source: '7:126'
    excerpt:
      ar: { fromWord: 12, toWord: 15 }
      tr: { from: Rabbimiz!, to: yağdır }
      en: { from: 'Our Lord, pour', to: patience }
      de: { from: 'Unser Herr,', to: Standhaftigkeit }

  - id: ya-hayyu-ya-qayyum
    source: tirmidhi:3524
    ar: يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ
    tr: Ey daima diri olan, ey her şeyi ayakta tutan! Rahmetine sığınarak yardım diliyorum.
    en: O Ever-Living, O Sustainer of all, by Your mercy I call for help.
    de: O Lebendiger, o Erhalter allen Seins, bei Deiner Barmherzigkeit rufe ich um Hilfe.

  - id: inna-lillah
    source: '2:156'
    excerpt:
      ar: { fromWord: 6 }
      tr: { from: Muhakkak, to: döneceğiz }
      en: { from: Indeed we, to: return. }
      de: { from: Wir gehören }

  - id: allahu-rabbi
    source: abudawud:1525
    ar: اللَّهُ اللَّهُ رَبِّي لَا أُشْرِكُ بِهِ شَيْئًا
    tr: Allah, Allah’tır benim Rabbim. O’na hiçbir şeyi ortak koşmam.
    en: Allah, Allah is my Lord. I associate nothing with Him.
    de: Allah, Allah ist mein Herr. Ich geselle Ihm nichts bei.

  - id: hasbunallah
    source: '3:173'
    excerpt:
      ar: { fromWord: 14 }
      tr: { from: Allah bize yeter, to: vekildir }
      en: { from: Sufficient, to: affairs. }
      de: { from: Unsere Genüge }

  - id: audhu-billah
    source: bukhari:6115
    ar: أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ
    tr: Kovulmuş şeytandan Allah’a sığınırım.
    en: I seek refuge in Allah from Satan, the outcast.
    de: Ich suche Zuflucht bei Allah vor dem verstoßenen Satan.

  - id: astaghfirullah
    source: muslim:484d
    ar: أَسْتَغْفِرُ اللَّهَ
    tr: Allah’tan bağışlanma dilerim.
    en: I ask Allah for forgiveness.
    de: Ich bitte Allah um Vergebung.

  - id: la-hawla
    source: bukhari:6384
    ar: لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
    tr: Güç ve kuvvet ancak Allah’ın yardımıyladır.
    en: There is no power and no strength except through Allah.
    de: Es gibt keine Macht und keine Kraft außer durch Allah.

afterPrayer: [subhanallah, alhamdulillah, allahu-akbar, tahlil]

moods:
  peace: antas-salam
  anxiety: hasbiyallah
  gratitude: hamdan-kathiran
  hope: rabbi-inni-faqir
  patience: afrigh-alayna-sabran
  sadness: ya-hayyu-ya-qayyum
  grief: inna-lillah
  loneliness: allahu-rabbi
  fear: hasbunallah
  anger: audhu-billah
  regret: astaghfirullah
  weariness: la-hawla
