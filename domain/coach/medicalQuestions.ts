import { normalizeText } from '@/domain/core/text';

// Each term is a regular expression that must match whole words of the normalized question.

const JOINT = '(knee|back|neck|shoulder|elbow|wrist|hip|ankle|heel|achilles|joint)s?';

const ENGLISH_TERMS = [
  'injur\\w*|pain(s|ful|killers?)?|hurt\\w*|(head|back|stomach)?ach(e|es|ing|y)|migraines?',
  'sprain\\w*|strain(ed)?|fractur\\w*|dislocat\\w*|torn|tore|ruptur\\w*|concussion|shin splints',
  'swollen|swelling|numb(ness)?|tingling|bleed\\w*|dizz\\w*|faint(ed|ing)?|passed out|fever',
  '(pulled|twisted|tweaked|rolled) (a|an|my)|broken? (my |an? )?(arm|leg|foot|toe|hand|finger|rib|bone)',
  `(sore|bad|broken|broke my) (lower )?${JOINT}|${JOINT} (is|are|feels?) (\\w+ )?sore`,
  'surger\\w*|rehab\\w*|physio\\w*|doctors?|medical|medications?|medicines?(?![ -]balls?)|meds',
  'prescri\\w*|symptoms?|diagnos\\w*|diseases?|illness|sick|flu|infections?|disorders?',
  'asthma\\w*|pregnan\\w*|postpartum|hypertension|cholesterol|\\w*thyroid\\w*|allerg\\w*|arrhythmia',
  'blood (pressure|sugar)|heart (condition|attack|problem|murmur)s?|short(ness)? of breath',
  'sciatica|scoliosis|meniscus|acl|slipped disc|depress(ed|ion)|anxiety|steroids?|self.harm',
];

const SPANISH_TERMS = [
  'lesion\\w*|dolor(es|os[oa]s?)?|duelen?|dol(ia|ian|io|ido|iendo|er|erme)|molestias?|pinchazos?',
  '(hice|hecho|hace) dano|esguinces?|torc(i|ido|edura)|luxacion|rotura|desgarro|contracturas?',
  'me (he roto|rompi)|(dio|dado|tengo) un tiron|hinchad[oa]s?|hinchazon|inflam\\w*|hormigueo',
  'mare(os?|ad[oa]|e)|desmay\\w*|fiebre|migranas?|sangr(e|a|o|ado|ando)|falta (de|el) aire',
  'cirugia|opera(cion|ron|d[oa])|fisio(terap\\w*)?|doctora|medic[oa]s?|medica(cion|mentos?)',
  'medicinas?|pastillas?|sintomas?|enferm\\w*|gripe|infeccion|trastornos?|asma(tic[oa])?',
  'embaraz\\w*|post?parto|hipertens\\w*|tension (alta|baja|arterial)|colesterol|\\w*tiroid\\w*',
  'alergi\\w*|arritmias?|infarto|cardiopatia|problemas? del? corazon|ciatica|lumbalgia|lumbago',
  'escoliosis|menisco|depresion|ansiedad|esteroides?',
];

const SHARED_TERMS = [
  '\\w{3,}itis|herni\\w*|diabet\\w*|insulin\\w*|cancer|covid|an(a)?emi\\w*|epilep\\w*|osteo\\w*',
  'anorexi\\w*|bulimi\\w*|suicid\\w*|ibuprofen\\w*|nause\\w*|vomit\\w*|palpita\\w*|tendinop\\w*',
];

const MEDICAL_TERM = new RegExp(
  `\\b(${[...ENGLISH_TERMS, ...SPANISH_TERMS, ...SHARED_TERMS].join('|')})\\b`
);

/** Returns whether `question` mentions an injury or a medical issue, in English or Spanish. */
export function isMedicalQuestion(question: string): boolean {
  return MEDICAL_TERM.test(normalizeText(question));
}
