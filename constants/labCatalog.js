// Names and units only. A reference range depends on the laboratory, so the app ships none.
// The codes are uploaded for research and must never change.

/** From unit code to its symbol, followed by other spellings of it. */
export const LAB_UNITS = {
  percent: ['%'],
  g_l: ['g/L'],
  g_dl: ['g/dL'],
  mg_l: ['mg/L'],
  mg_dl: ['mg/dL'],
  ug_l: ['µg/L', 'ug/L', 'mcg/L'],
  mmol_l: ['mmol/L'],
  umol_l: ['µmol/L', 'umol/L'],
  nmol_l: ['nmol/L'],
  u_l: ['U/L'],
  giga_l: ['10^9/L', '10⁹/L', 'x10^9/L', '×10^9/L'],
  mm_h: ['mm/h'],
  bu_ml: ['BU/mL', 'BE/mL'],
  mmol_mol_creatinine: ['mmol/mol creatinine', 'mmol/mol Kreatinin'],
};

/**
 * From analyte code to its names, other spellings and usual unit codes. The names are here and not
 * in the translations, because a typed name is matched against every language.
 */
export const LAB_ANALYTES = {
  c1_inhibitor_function: {
    names: { en: 'C1 inhibitor function', de: 'C1-Inhibitor-Aktivität' },
    units: ['percent'],
  },
  c1_inhibitor: { names: { en: 'C1 inhibitor', de: 'C1-Inhibitor' }, units: ['g_l', 'mg_dl'] },
  c4: { names: { en: 'C4', de: 'C4' }, units: ['g_l', 'mg_dl'] },
  valproate: { names: { en: 'Valproate', de: 'Valproat' }, units: ['mg_l'] },
  alt: { names: { en: 'ALT', de: 'ALT' }, aliases: ['ALAT', 'GPT'], units: ['u_l'] },
  ast: { names: { en: 'AST', de: 'AST' }, aliases: ['ASAT', 'GOT'], units: ['u_l'] },
  platelets: { names: { en: 'Platelets', de: 'Thrombozyten' }, units: ['giga_l'] },
  achr_antibodies: { names: { en: 'AChR antibodies', de: 'AChR-Antikörper' }, units: ['nmol_l'] },
  lymphocytes: { names: { en: 'Lymphocytes', de: 'Lymphozyten' }, units: ['giga_l'] },
  igg: { names: { en: 'IgG', de: 'IgG' }, units: ['g_l'] },
  crp: { names: { en: 'CRP', de: 'CRP' }, units: ['mg_l', 'mg_dl'] },
  saa: { names: { en: 'SAA', de: 'SAA' }, units: ['mg_l'] },
  esr: { names: { en: 'ESR', de: 'BSG' }, units: ['mm_h'] },
  creatinine: { names: { en: 'Creatinine', de: 'Kreatinin' }, units: ['mg_dl', 'umol_l'] },
  factor_viii: { names: { en: 'Factor VIII', de: 'Faktor VIII' }, units: ['percent'] },
  factor_viii_inhibitor: { names: { en: 'Inhibitor', de: 'Hemmkörper' }, units: ['bu_ml'] },
  haemoglobin: {
    names: { en: 'Haemoglobin', de: 'Hämoglobin' },
    aliases: ['Hemoglobin', 'Hb'],
    units: ['g_dl', 'mmol_l'],
  },
  reticulocytes: { names: { en: 'Reticulocytes', de: 'Retikulozyten' }, units: ['percent'] },
  hbf: { names: { en: 'HbF', de: 'HbF' }, units: ['percent'] },
  ldh: { names: { en: 'LDH', de: 'LDH' }, units: ['u_l'] },
  ferritin: { names: { en: 'Ferritin', de: 'Ferritin' }, units: ['ug_l'] },
  urine_ala: { names: { en: 'Urine ALA', de: 'ALA im Urin' }, units: ['mmol_mol_creatinine'] },
  urine_pbg: { names: { en: 'Urine PBG', de: 'PBG im Urin' }, units: ['mmol_mol_creatinine'] },
  sodium: { names: { en: 'Sodium', de: 'Natrium' }, units: ['mmol_l'] },
};

/** From condition code to the analyte codes that its starter set suggests. */
export const ANALYTES_BY_CONDITION = {
  hereditary_angioedema: ['c1_inhibitor_function', 'c1_inhibitor', 'c4'],
  dravet_syndrome: ['valproate', 'alt', 'ast', 'platelets'],
  myasthenia_gravis: ['achr_antibodies', 'lymphocytes', 'igg'],
  familial_mediterranean_fever: ['crp', 'saa', 'esr', 'creatinine'],
  haemophilia_a: ['factor_viii', 'factor_viii_inhibitor', 'haemoglobin'],
  sickle_cell_anaemia: ['haemoglobin', 'reticulocytes', 'hbf', 'ldh', 'ferritin'],
  acute_intermittent_porphyria: ['urine_ala', 'urine_pbg', 'sodium'],
};
