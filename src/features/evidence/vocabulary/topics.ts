// Model-written. Each line is `concepts = topics`, by the keys of the other lists.

/** A chart term that sums up a topic has some support when the topic was spoken of. */
const TOPICS = `
  hypertension, hypotension = blood pressure
  diabetes, hyperglycaemia, hypoglycaemia = glucose, hba1c, insulin, metformin
  hyperlipidaemia = cholesterol, ldl, statin
  hypothyroidism, hyperthyroidism, thyromegaly = thyroid, levothyroxine
  obesity, weight loss, weight gain = weight, bmi
  fever, temperature = fever, temperature
  tachycardia, bradycardia, arrhythmia = pulse, palpitations
  breathlessness, orthopnoea, wheeze = breathe
  insomnia, drowsiness = sleep
  sputum, haemoptysis = cough
  crackles, rhonchi, murmur, gallop = auscultation
  guarding, rebound = abdomen
  joint = knee, hip, shoulder, elbow, wrist, ankle, finger
  limb = arm, leg, hand, foot
  lung = chest
  rhinorrhoea, sneeze = nose, common cold
  common cold, lrti, bronchitis = viral, infection, influenza
  uti, pyelonephritis, gastroenteritis, sti, cellulitis, otitis = infection, viral, bacterial
  urinary frequency, urgency, nocturia, retention, incontinence, urinalysis = urine
  constipation, diarrhoea = stool
  nausea, vomiting = nausea, vomiting
  dysphagia = swallow
  loss of appetite = diet
  photophobia, blurred vision, diplopia = vision, eye
  hearing loss, tinnitus = ear
  lymphadenopathy = lymph node
  hepatomegaly = liver
  kidney disease = kidney
  heart disease, heart failure = heart
  rash, eczema = skin, itch
  depression, anxiety, suicidal, self harm = depression, anxiety, suicidal, self harm
  dehydration, thirst, alcohol = fluid
  tenderness = pain
  painkiller, nsaid = paracetamol, ibuprofen, naproxen, codeine, aspirin, loxoprofen, diclofenac
  antibiotic = penicillin, amoxicillin, cephalexin, azithromycin, clarithromycin, doxycycline, nitrofurantoin, trimethoprim
  antihistamine = cetirizine, loratadine, fexofenadine, chlorphenamine
  steroid = prednisone, hydrocortisone, betamethasone, dexamethasone, methylprednisolone
  anticoagulant = warfarin, apixaban, rivaroxaban, edoxaban, dabigatran
  inhaler = salbutamol, beclometasone, symbicort`

let topicKeysByKey: Map<string, string[]> | undefined

function parseTopics(): Map<string, string[]> {
  const entries = TOPICS.trim()
    .split(/\n\s*/)
    .flatMap((line) => {
      const [keys = [], topicKeys = []] = line
        .split(' = ')
        .map((list) => list.split(', '))
      return keys.map((key): [string, string[]] => [key, topicKeys])
    })
  return new Map(entries)
}

export function getTopicKeys(key: string): string[] {
  topicKeysByKey ??= parseTopics()
  return topicKeysByKey.get(key) ?? []
}
