import { describe, expect, it } from 'vitest'
import { markSpans } from '../../../../../test/builders/maskingExamples'

describe('English names', () => {
  it.each([
    'hi doctor this is {priyanka} {venkataraman} calling',
    "i'm doctor {okonkwo} what's your name // {oluwaseun} {adeyemi}",
    'good morning mrs {papadopoulos} // my daughter {eleni} drove me',
    'so {frank} is a 70 -year-old male with copd',
    'ms . {young} , how are you ?',
    'hey {hunter} good to see you',
    "alright {carol} so let's talk about your blood pressure",
    "what's going on {brian}",
    'my wife {folasade} phoned and my stepson {tyrell} came too',
    "i'm {oyelaran} the duty doctor // and your last name // {achterberg}",
    'Everyone calls me {Skip}. {Tamsyn} said so, and so did my nan {Dot}.',
    'Can I take your name? // Um, {Tobiasz}. // Mm-hmm. // {Wojciechowski}.',
    'Your name please? // {Summer} {Day}.',
    'OK {Thandiwe}, how can I help?',
    '{Grace}, can you hear me?',
    'Mrs {van der Merwe} is here with {Anne-Marie}.',
    'My name is {Max} {French}, and this is {Mrs So}. // So, sit down.',
    'HELLO MY NAME IS {PETER} {JONES} AND I AM HERE',
    'Name: {SMITH}, {Mark}\nWard: 4B',
    'Patient Name: {Adaeze} {Nwosu}  Consultant: Dr A. {Banerjee}',
    'Name:\n{Zofia} {Kaczmarek}',
    "it's {nkechi}, {n k e c h i}",
    'How do you spell that? // {W O J, C I E, C H}.',
    'Surname {Bell}, {B for bravo, E, double L}.',
    "My name is {Ada} {Quill}. // Is that {quill}'s coat?",
  ])('masks %j', (example) => {
    expect(markSpans(example, 'name')).toBe(example)
  })

  it.each([
    "My mum has Alzheimer's and my dad had Parkinson's.",
    'the doctor prescribed ozempic // did you miss lisinopril doses',
    'the patient will follow up and the dr will see you in april',
    'positive hawkins test and the thomas test was negative',
    "I'm Asian. It's called Gaviscon. This is Ventolin.",
    'PMH: HTN, MS, TIA. Echo: mild MR, TR. DR screening due.',
    'FHx: Mother - Psoriasis, Father MI at 55.',
    'Meds: Ramipril 5mg OD, Allegra 180 mg, Yasmin, Ventolin PRN.',
    "O/E: Abdo SNT. Murphy's neg. Hb 132, Na 138. Imp: ?Gilbert's.",
    'Will review in 2/52. May need USS. Mark site. Max 4 g daily.',
    'Frank haematuria. Amber urine. Iris normal.',
    'Discuss with the Dr. Review in a week.',
    'Drug name: Apixaban\nBrand name: Eliquis',
    'Do you know the name of the tablets? // Citalopram.',
    "Do not include the patient's name.\nInclude Wells score. Use SNOMED.",
    'we need an e c g and an m r i',
  ])('keeps %j', (example) => {
    expect(markSpans(example, 'name')).toBe(example)
  })

  it('finds Latin names in a Japanese visit and keeps Latin eponyms', () => {
    const example = '{Oyelaran}さんはBarrett食道で、Jo-1抗体は陰性です。'

    expect(markSpans(example, 'name', 'ja')).toBe(example)
  })
})
