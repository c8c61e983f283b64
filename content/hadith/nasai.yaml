# The tr, en and de renderings are model-translated.
- source: nasai:1870
  moods: [grief]
  ar: مَا يَسُرُّكَ أَنْ لَا تَأْتِيَ بَابًا مِنْ أَبْوَابِ الْجَنَّةِ إِلَّا وَجَدْتَهُ عِنْدَهُ يَسْعَى يَفْتَحُ لَكَ
  tr: Cennet kapılarından hangisine varsan onu (kaybettiğin çocuğunu) orada, sana kapıyı açmak için koşarken bulman seni sevindirmez mi?
  en: Would it not gladden you that, whichever gate of Paradise you come to, you find him [the child you lost] there, running to open it for you?
  de: Würde es dich nicht freuen, an jedem Tor des Paradieses, zu dem du kommst, ihn (deinen verstorbenen Sohn) zu finden, wie er herbeiläuft, um dir zu öffnen?
