- id: straight-path
  source: '1:6-7'

- id: accept-from-us
  source: '2:127'
  excerpt:
    ar: { fromWord: 8 }
    tr: { from: Rabbimiz!, to: bilensin. }
    en: { from: Our Lord }
    de: { from: Unser Herr }

- id: good-in-both-worlds
  source: '2:201'
  excerpt:
    ar: { fromWord: 4 }
    tr: { from: Rabbimiz!, to: koru! }
    en: { from: Our Lord, to: Fire. }
    de: { from: Unser Herr }

- id: to-you-is-the-return
  source: '2:285'
  excerpt:
    ar: { fromWord: 27 }
    tr: { from: Rabbimiz! }
    en: { from: '[We seek]', to: destination. }
    de: { from: (Gewähre uns) }

- id: burden-us-not
  source: '2:286'
  excerpt:
    ar: { fromWord: 15, toWord: 48 }
    tr: { from: 'Rabbimiz, eğer', to: merhamet et. }
    en: { from: Our Lord, to: mercy upon us. }
    de: { from: Unser Herr, to: erbarme Dich unser! }

- id: keep-our-hearts-guided
  source: '3:8'
  excerpt:
    ar: { fromWord: 1, toWord: 12 }
    tr: { from: Rabbimiz!, to: bahşet! }
    en: { from: Our Lord, to: mercy. }
    de: { from: Unser Herr, to: von Dir aus. }

- id: we-have-believed
  source: '3:16'
  excerpt:
    ar: { fromWord: 3 }
    tr: { from: Rabbimiz!, to: koru! }
    en: { from: Our Lord, to: Fire }
    de: { from: Unser Herr }

- id: owner-of-sovereignty
  source: '3:26'
  excerpt:
    ar: { fromWord: 2 }
    tr: { from: Ey hakimiyetin }
    en: { from: O Allāh }
    de: { from: O Allah }

- id: make-our-feet-firm
  source: '3:147'
  excerpt:
    ar: { fromWord: 7, toWord: 15 }
    tr: { from: Rabbimiz!, to: sabit kıl. }
    en: { from: Our Lord, to: our feet }
    de: { from: Unser Herr, to: unsere Füße }

- id: among-the-righteous
  source: '3:193'
  excerpt:
    ar: { fromWord: 12 }
    tr: { from: Rabbimiz! Günahlarımızı }
    en: { from: 'Our Lord, so forgive' }
    de: { from: 'Unser Herr, vergib' }

- id: grant-what-you-promised
  source: '3:194'
  excerpt:
    ar: { fromWord: 1 }
    tr: { from: Rabbimiz! }
    en: { from: Our Lord, to: '[Your] promise.' }
    de: { from: Unser Herr }

- id: among-the-witnesses
  source: '5:83'
  excerpt:
    ar: { fromWord: 18 }
    tr: { from: Ey Rabbimiz!, to: yaz! }
    en: { from: Our Lord }
    de: { from: Unser Herr }

- id: we-have-wronged-ourselves
  source: '7:23'
  excerpt:
    ar: { fromWord: 2 }
    tr: { from: Rabbimiz!, to: oluruz. }
    en: { from: Our Lord, to: losers. }
    de: { from: Unser Herr }

- id: praise-for-guidance
  source: '7:43'
  excerpt:
    ar: { fromWord: 13, toWord: 24 }
    tr: { from: Bize bunu, to: bulamazdık. }
    en: { from: Praise to, to: not guided us. }
    de: { from: (Alles) Lob, to: rechtgeleitet hätte. }

- id: pour-patience-upon-us
  source: '7:126'
  excerpt:
    ar: { fromWord: 12 }
    tr: { from: Rabbimiz!, to: canımızı al! }
    en: { from: 'Our Lord, pour', to: 'to You].' }
    de: { from: 'Unser Herr,' }

- id: you-are-our-protector
  source: '7:155'
  excerpt:
    ar: { fromWord: 38 }
    tr: { from: Sen bizim velimizsin, to: hayırlısısın! }
    en: { from: You are our Protector }
    de: { from: Du bist unser Schutzherr }

- id: allah-is-sufficient
  source: '9:129'
  excerpt:
    ar: { fromWord: 4 }
    tr: { from: Bana Allah yeter, to: Rabbidir. }
    en: { from: Sufficient, to: Throne. }
    de: { from: Meine Genüge }

- id: asking-without-knowledge
  source: '11:47'
  excerpt:
    ar: { fromWord: 2 }
    tr: { from: Rabbim!, to: olurum. }
    en: { from: My Lord, to: losers. }
    de: { from: Mein Herr }

- id: success-is-through-allah
  source: '11:88'
  excerpt:
    ar: { fromWord: 31 }
    tr: { from: Başarım, to: yöneliyorum. }
    en: { from: And my success }
    de: { from: Das Gelingen }

- id: protector-in-both-worlds
  source: '12:101'
  excerpt:
    ar: { fromWord: 11 }
    tr: { from: Ey gökleri }
    en: { from: Creator of, to: righteous. }
    de: { from: (O Du) Erschaffer }

- id: you-know-what-we-conceal
  source: '14:38'
  excerpt:
    ar: { fromWord: 1 }
    tr: { from: Rabbimiz!, to: kalmaz. }
    en: { from: Our Lord }
    de: { from: Unser Herr }

- id: steadfast-in-prayer
  source: '14:40'
  excerpt:
    ar: { fromWord: 1 }
    tr: { from: Rabbim!, to: buyur. }
    en: { from: My Lord }
    de: { from: Mein Herr }

- id: forgive-me-and-my-parents
  source: '14:41'
  excerpt:
    ar: { fromWord: 1 }
    tr: { from: Rabbimiz!, to: bağışla. }
    en: { from: Our Lord, to: established. }
    de: { from: Unser Herr }

- id: mercy-for-parents
  source: '17:24'
  excerpt:
    ar: { fromWord: 8 }
    tr: { from: Rabbim!, to: merhamet et. }
    en: { from: My Lord, to: small. }
    de: { from: Mein Herr }

- id: mercy-and-right-guidance
  source: '18:10'
  excerpt:
    ar: { fromWord: 7 }
    tr: { from: Rabbimiz, to: nasip et! }
    en: { from: Our Lord, to: guidance. }
    de: { from: Unser Herr }

- id: expand-my-breast
  source: '20:25'
  excerpt:
    ar: { fromWord: 2 }
    tr: { from: Rabbim, to: ver! }
    en: { from: My Lord }
    de: { from: Mein Herr, to: Brust }

- id: increase-my-knowledge
  source: '20:114'
  excerpt:
    ar: { fromWord: 17 }
    tr: { from: Rabbim!, to: arttır. }
    en: { from: My Lord, to: knowledge. }
    de: { from: Mein Herr }

- id: adversity-has-touched-me
  source: '21:83'
  excerpt:
    ar: { fromWord: 5 }
    tr: { from: Şüphesiz, to: merhametlisisin }
    en: { from: Indeed, to: of the merciful. }
    de: { from: Mir ist }

- id: no-deity-except-you
  source: '21:87'
  excerpt:
    ar: { fromWord: 15 }
    tr: { from: Senden başka, to: oldum. }
    en: { from: There is no deity, to: wrongdoers. }
    de: { from: Es gibt keinen Gott }

- id: refuge-from-incitements
  source: '23:97-98'
  excerpt:
    ar: { fromWord: 2 }
    tr: { from: Rabbim!, to: da sana sığınırım. }
    en: { from: My Lord, to: with me. }
    de: { from: Mein Herr }

- id: forgive-us-and-have-mercy
  source: '23:109'
  excerpt:
    ar: { fromWord: 7 }
    tr: { from: Rabbimiz, to: hayırlısısın }
    en: { from: Our Lord, to: merciful. }
    de: { from: Unser Herr, to: Barmherzigen. }

- id: best-of-the-merciful
  source: '23:118'
  excerpt:
    ar: { fromWord: 2 }
    tr: { from: Rabbim!, to: hayırlısısın! }
    en: { from: My Lord, to: merciful. }
    de: { from: Mein Herr }

- id: enable-me-to-be-grateful
  source: '27:19'
  excerpt:
    ar: { fromWord: 6 }
    tr: { from: Ey Rabbim!, to: arasına kat! }
    en: { from: My Lord, to: servants. }
    de: { from: Mein Herr }

- id: i-have-wronged-myself
  source: '28:16'
  excerpt:
    ar: { fromWord: 2, toWord: 7 }
    tr: { from: Rabbim!, to: bağışla! }
    en: { from: My Lord, to: forgive me }
    de: { from: Mein Herr, to: vergib mir. }

- id: in-need-of-your-good
  source: '28:24'
  excerpt:
    ar: { fromWord: 8 }
    tr: { from: Rabbim, to: muhtacım }
    en: { from: My Lord, to: in need. }
    de: { from: Mein Herr }

- id: hearts-without-resentment
  source: '59:10'
  excerpt:
    ar: { fromWord: 6 }
    tr: { from: Rabbimiz, to: merhametlisin. }
    en: { from: Our Lord, to: Merciful. }
    de: { from: Unser Herr }

- id: upon-you-we-rely
  source: '60:4'
  excerpt:
    ar: { fromWord: 47 }
    tr: { from: Rabbimiz!, to: sanadır. }
    en: { from: Our Lord }
    de: { from: Unser Herr }

- id: perfect-our-light
  source: '66:8'
  excerpt:
    ar: { fromWord: 36 }
    tr: { from: Ey Rabbimiz!, to: yeter. }
    en: { from: Our Lord, to: competent. }
    de: { from: Unser Herr }
