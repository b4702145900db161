/**
 * Break points for the long words of the English and German texts, in lower case. A pattern
 * matches anywhere in a word, and its "-" marks where a line may break. Model-written.
 */
export const HYPHENATION_PATTERNS = `
  abwesen-heit aktua-lis anfangs-z angio-öd angio-oed anlei-tung anstren-g arzt-term aufge-w
  ausge-l ausge-sch aus-schalt -auswahl auswer-tung beant-wort berech-tig beschrei-b beschwer-d
  bestäti-g betreu-end betrof-f bewer-tung blut-unter chargen-n darstel-l daten-sch
  deinstal-l detail-ant doku-ment doppel-b dosis-änd dosie-rung durch-such einge-sch einge-st
  einge-tr einge-wil ein-schalt einstel-l einwil-l -einträge episoden-f episoden-t erinne-r
  erkran-k erschöp-f expor-tier fehl-gesch fest-geh fest-zuh finger-ab forschungs-s fort-setz
  fort-zuf frei-will funktio-n geburts-j gesi-chert gespei-ch gesund-heit grippe-imp groß-buch
  häufig-keit heits-dat heits-tag heraus-ge heredi-t hinzu-f hinzu-ge hinzu-zu hoch-gel hyper-mob
  inter-mitt kalender-d klinik-auf körper-st kranken-h labor-bef labor-wert leer-zei lympho-
  medika-ment medizi-nisch meer-fie menten-l mittei-l mittel-m mittel-w mitter-n myo-klon narko-lep
  not-aufn orien-tier referenz-b regel-mä retiku-lo rheuma-to schief-ge schläfrig-k
  -schmerz schmerz-k schmerz-m selbst-aus sichel-z siche-rung sorge-b speicher-p sprung-g sturz-an
  teil-gen teil-zun text-ant thrombo- trans-fus überra-sch über-spr über-trag ultra-sch
  unge-spei unter-such unver-änd verschie-b verschlech-t verschwin-d verstop-f vertrauens-w
  verwirrt-h video-an voll-ständ vorbe-reit vorbeu-g vorstell-b weiter-f weiter-zu wieder-her
  herge-st her-stell wieder-hol zell-an zufalls-n zurück-h zusammen-g zusatz-f
  appoint-ment consti-pat descrip-t documen-t haemo-glo haemo-phil mediter-ran notifi-ca
  partici-pa reticu-lo spread-sh temper-ature vacci-nat
`
  .trim()
  .split(/\s+/);
