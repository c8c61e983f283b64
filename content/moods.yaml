# In display order. `icon` names a drawing in src/components/moods/MoodIcon.tsx.
- id: peace
  icon: dove
  labels: { tr: Huzur, en: Peace, de: Frieden }
- id: anxiety
  icon: racing-mind
  labels: { tr: Kaygı, en: Anxiety, de: Sorge }
- id: gratitude
  icon: open-hands
  labels: { tr: Şükür, en: Gratitude, de: Dankbarkeit }
- id: hope
  icon: dawn
  labels: { tr: Umut, en: Hope, de: Hoffnung }
- id: patience
  icon: hourglass
  labels: { tr: Sabır, en: Patience, de: Geduld }
- id: sadness
  icon: rain
  labels: { tr: Hüzün, en: Sadness, de: Traurigkeit }
- id: grief
  icon: broken-heart
  labels: { tr: Yas, en: Grief, de: Trauer }
- id: loneliness
  icon: lone-figure
  labels: { tr: Yalnızlık, en: Loneliness, de: Einsamkeit }
- id: fear
  icon: lightning
  labels: { tr: Korku, en: Fear, de: Angst }
- id: anger
  icon: flame
  labels: { tr: Öfke, en: Anger, de: Wut }
- id: regret
  icon: return
  labels: { tr: Pişmanlık, en: Regret, de: Reue }
- id: weariness
  icon: closed-eye
  labels: { tr: Yorgunluk, en: Weariness, de: Erschöpfung }
