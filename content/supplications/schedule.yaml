# Events and months are paired with supplications by theme; no source prescribes these pairings.
# Only the iftar supplication is reported for its occasion.
events:
  three-months-start: help-me-remember-you
  regaib: all-that-is-good
  mirac: steadfast-in-prayer
  berat: forgive-all-my-sins
  ramadan-start: purify-my-soul
  kadir: pardon-and-well-being
  eid-fitr-eve: keep-our-hearts-guided
  eid-fitr-1: accept-from-us
  eid-fitr-2: hearts-without-resentment
  eid-fitr-3: mercy-for-parents
  eid-adha-eve: you-are-my-lord
  eid-adha-1: accept-from-us
  eid-adha-2: good-in-both-worlds
  eid-adha-3: praise-for-food-and-shelter
  eid-adha-4: enable-me-to-be-grateful
  hijri-new-year: mercy-and-right-guidance
  ashura: pour-patience-upon-us
  mevlid: blessings-on-the-prophet

months:
  # Ramadan: one entry for each day, in order.
  9:
    - purify-my-soul
    - help-me-remember-you
    - guidance-and-contentment
    - good-in-both-worlds
    - steadfast-in-prayer
    - increase-my-knowledge
    - best-character
    - praise-for-food-and-shelter
    - mercy-for-parents
    - best-of-the-merciful
    - we-have-wronged-ourselves
    - accept-my-repentance
    - hearts-without-resentment
    - suffice-me-with-the-lawful
    - keep-my-heart-firm
    - forgive-me-and-my-parents
    - pour-patience-upon-us
    - enable-me-to-be-grateful
    - wash-away-my-sins
    - light-in-my-heart
    - you-are-my-lord
    - we-have-believed
    - refuge-in-your-pleasure
    - burden-us-not
    - forgiveness-from-you
    - all-that-is-good
    - forgive-all-my-sins
    - perfect-our-light
    - praise-for-guidance
    - keep-our-hearts-guided

iftar: thirst-has-gone

occasionOnly: [thirst-has-gone]
