import { anyTerm, splitTerms } from '../../patternParts'

function createTermSet(terms: string): Set<string> {
  return new Set(splitTerms(terms))
}

export const FILLER_WORDS = createTermSet(
  'um umm uh uhh uhm er erm ah ahh eh oh ohh ooh mm mmm hm hmm mhm mm-hmm uh-huh'
)

/** Grammar and conversation, which are never masked as a name by themselves. */
export const FUNCTION_WORDS = createTermSet(`a an the this that these those my
  your his her its our their i you he she it we they me him us them who whom
  whose what which when where why how and or but so if because cause as than
  then of to in on at by for from with without about into over under up down
  out off near after before since until is am are was were be been being has
  have had do does did done can could would should shall must might not no nor
  n't ca wo gon na alrighty okey mkay yes yeah yep yup nope nah ok okay alright right well sure fine
  good great nice lovely please thanks thank sorry hello hi hey hiya bye goodbye
  there here now just also still again too very really actually maybe like all
  any some both each every other another more most much many said says told
  asked got get go going gone come came see saw seen know think take let tell
  say today tomorrow yesterday morning afternoon evening sir madam ma'am everyone
  guys y'all sweetie dear mate buddy honey man love darling
  mum mom dad mummy mommy daddy mr mrs ms miss dr
  doctor doc nurse gonna wanna gotta kinda dunno huh wow gosh god anyway
  monday tuesday wednesday thursday friday saturday sunday`)

/** Chart shorthand, nationalities and months, which the word lists lack or hold as names. */
export const NON_NAME_WORDS =
  createTermSet(`abd abdo adhd adl afib ana ant bp cad cardio
  ckd copd covid cva cvs cxr derm dka dm dob dvt dx ecg ed ekg endo ent fbc fhx
  gastro gen gerd gi gord gp gu gyn gynae haem hb hpi hr htn hx ida ix lat meds
  mg mi min max mri mrn msk na nad neg neuro nhs nil nkda obs ortho paeds peds
  physio pmh pmhx po pos prn psych pt resp rheum ros rx sig sob sx tel temp tia
  tx uti vit alexa siri google christmas easter english british irish scottish
  welsh american african asian indian chinese japanese polish french german
  spanish italian hispanic latino latina caucasian jewish muslim hindu sikh
  january february march july september october november december`)

/** Stems of international non-proprietary drug names, and endings of medical terms. */
export const CLINICAL_ENDING_PATTERN = new RegExp(
  `..${anyTerm(`pril sartan olol dipine statin azole cillin m[yi]cin cycline
    floxacin formin gli(?:ptin|flozin|zide) glutide semide thiazide azepam
    oxetine pram triptan triptyline profen fenac coxib [sl]one xaban parin
    farin mab tinib vir tidine izine terol amol caine codone pentin thyroxine
    itis osis a?emia algia ectomy otomy oscopy pathy ology ologist`)}$`
)

/** Eponyms that are also given names, and are said without a head noun. */
export const EPONYMS = createTermSet(`addison alzheimer asperger barrett bell
  crohn cushing gilbert graves hashimoto hodgkin huntington meniere paget
  parkinson raynaud tourette wilson`)

/** Drug brands that are also given names. */
export const BRAND_NAMES = createTermSet(`allegra alesse camila errin
  gianvi kariva levora lyrica mirena portia skyla soma sonata yasmin yaz`)

/** Follows an eponym, a brand or a place: `Barrett's oesophagus`, `Allegra 180`. */
export const NON_NAME_HEADS = createTermSet(`disease syndrome sign test palsy
  cyst fracture score scale criteria reflex manoeuvre maneuver procedure surgery
  oesophagus esophagus catheter tendon lymphoma neuroma node nodes position
  protocol drain shunt repair approach classification monitor horse wort tablet tablets pill cream inhaler mg
  tear virus protein breathing contractions lesion paresis stockings gland
  sarcoma tumour tumor ulcer phenomenon triad incision solution exercises
  positive negative pos neg hospital clinic infirmary pharmacy university street road`)

/** Relatives and roles, which a name often follows. */
export const RELATIVE_TERMS = `son daughter husband wife partner boyfriend girlfriend fiance
  fiancee brother sister mother father mum mom dad aunt auntie uncle cousin
  niece nephew grandson granddaughter grandma grandad grandpa grandmother
  grandfather nan nana gran granny stepson stepdaughter stepmother stepfather
  godson goddaughter in_law son-in-law daughter-in-law mother-in-law
  father-in-law brother-in-law sister-in-law twin eldest youngest little_one
  friend my_mate buddy neighbour neighbor flatmate housemate roommate
  colleague coworker boss manager landlord carer caregiver assistant
  secretary receptionist midwife therapist physio pharmacist dietitian
  interpreter scribe locum worker visitor counsellor counselor`

/** Starts a surname: `de la Fuente`, `van der Berg`. */
export const NAME_PARTICLES = createTermSet(
  'de la le del della di da dos du van von der den al el bin ibn mac mc'
)

/** Names that are far more often a verb or a month. */
export const VERB_OR_MONTH_NAMES = createTermSet('will may april june august')

export const STREET_TYPES = createTermSet(`road rd street avenue ave lane ln
  boulevard blvd crescent terrace gardens mews parkway highway`)

/** Street types that are everyday words too. */
export const AMBIGUOUS_STREET_TYPES = createTermSet(`place close court ct way
  drive dr st park hill row walk square green grove rise view circle trail house
  gate parade vale wharf quay plaza loop`)

export const DWELLING_WORDS = createTermSet('flat apartment apt suite box')
