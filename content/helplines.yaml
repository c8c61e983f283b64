# One entry per ISO 3166-1 country code. `verifiedAt` is a page that states the number;
# a stored copy of it was read, and no number was dialed.
- country: AT
  kind: helpline
  name: TelefonSeelsorge
  phone: '142'
  verifiedAt: https://www.katholisch.at/telefonseelsorge

- country: AU
  kind: helpline
  name: Lifeline
  phone: '13 11 14'
  verifiedAt: https://lifelineh2h.org.au/get-help/telephone-crisis-support/faqs/

# Belgium has a separate line per language; this one answers in Dutch.
- country: BE
  kind: helpline
  name: Tele-Onthaal
  phone: '106'
  verifiedAt: https://focus-wtv.be/nieuws/meer-oproepen-voor-tele-onthaal-vlaanderen-met-extra-geld-vrij

- country: CA
  kind: helpline
  name: 9-8-8 Suicide Crisis Helpline
  phone: '988'
  verifiedAt: https://www.newswire.ca/news-releases/government-of-canada-launches-three-digit-suicide-crisis-helpline-896472116.html

- country: CH
  kind: helpline
  name: Die Dargebotene Hand
  phone: '143'
  verifiedAt: https://www.143.ch/unsere-geschichte/

- country: DE
  kind: helpline
  name: TelefonSeelsorge
  phone: '0800 111 0 111'
  verifiedAt: https://www.domradio.de/artikel/telefonseelsorge-jetzt-unter-oekumenischem-dachverband

- country: FR
  kind: helpline
  name: S.O.S Amitié
  phone: '09 72 39 40 50'
  verifiedAt: https://www.francebleu.fr/infos/societe/sos-amitie-croule-sous-les-appels-d-un-nouveau-public-depuis-le-debut-du-confinement-1585652341

- country: GB
  kind: helpline
  name: Samaritans
  phone: '116 123'
  verifiedAt: https://www.samaritans.org/how-we-can-help/contact-samaritan/

- country: IE
  kind: helpline
  name: Samaritans
  phone: '116 123'
  verifiedAt: https://www.irishexaminer.com/breakingnews/ireland/samaritans-answer-29m-calls-since-2014-charity-to-play-crucial-role-in-new-mental-help-phone-service-914684.html

- country: LI
  kind: helpline
  name: Die Dargebotene Hand
  phone: '143'
  verifiedAt: https://weiter-wirken.ch/organisationen/tel143---die-dargebotene-hand-2

- country: NL
  kind: helpline
  name: De Luisterlijn
  phone: '088 0767 000'
  verifiedAt: https://www.zeelandnet.nl/nieuws/luisterlijn-voert-nog-heel-veel-gesprekken-en-zoekt-vrijwilligers

- country: 'NO'
  kind: helpline
  name: Mental Helse Hjelpetelefonen
  phone: '116 123'
  verifiedAt: https://www.nrk.no/osloogviken/over-100-barn-under-ni-ar-har-tatt-kontakt-_-hjelpetelefoner-slar-alarm-1.15736352

- country: NZ
  kind: helpline
  name: Need to talk?
  phone: '1737'
  verifiedAt: https://www.pegasus.health.nz/?p=6300

- country: TR
  kind: emergency
  phone: '112'
  verifiedAt: https://www.dailysabah.com/turkiye/turkiyes-emergency-call-centers-receive-nearly-97m-calls-in-a-year/news

- country: US
  kind: helpline
  name: 988 Suicide & Crisis Lifeline
  phone: '988'
  verifiedAt: https://www.cdcr.ca.gov/ccjbh/2022/07/19/dial-988-to-access-24-hour-emotional-support-and-resources/
