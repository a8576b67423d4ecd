// Model-written. `lexicon.ts` describes the format.

export const BODY_PARTS = `
  head, forehead, temporal, temple, frontal, occipital, scalp, 頭, こめかみ, 側頭, 後頭, 前頭, 額
  face, facial, cheek, 顔, 頬, ほっぺ, ほお; jaw, mandible, 顎, あご; sinus, 副鼻腔, 上顎洞, 前頭洞, 篩骨洞, maxillary
  eye, ocular, eyelid, conjunctiva, pupil, retina, 目, 眼, まぶた, 結膜, 眼瞼, 角膜, cornea
  ear, eardrum, tympanic, tympanic membrane, 耳, 鼓膜
  nose, nasal, nostril, 鼻; mouth, oral, lip, tongue, 口, 唇, 舌; tooth, teeth, dental, gum, 歯
  throat, pharynx, pharyngeal, oropharynx, 喉, のど, 咽頭, 咽喉, 喉頭, larynx; tonsil, tonsillar, 扁桃
  neck, cervical, 首, 頸, 頚, 項部, 頸椎, 頚椎; thyroid, 甲状腺; carotid, 頸動脈; lymph node, node, gland, リンパ節, リンパ
  chest, thoracic, thorax, sternum, sternal, 胸; rib, 肋骨; breast, nipple, 乳房
  heart, cardiac, cardiovascular, cardio, 心臓, 心; lung, pulmonary, respiratory, resp, lobe, 肺
  abdomen, abdominal, abdo, abd, stomach, tummy, belly, epigastric, epigastrium, periumbilical, umbilical, suprapubic, gastric, quadrant, 腹, おなか, 胃, みぞおち, 心窩, 臍, へそ, 季肋
  flank, loin, cva angle, costovertebral, 脇腹, 側腹, わき腹
  back, lumbar, spine, spinal, lumbosacral, paraspinal, 背, 背中, 腰, 脊椎, せなか, 腰椎, 胸椎
  pelvis, pelvic, 骨盤; groin, inguinal, 鼠径; buttock, gluteal, 尻, 臀
  liver, hepatic, 肝, 肝臓; kidney, renal, 腎, 腎臓; ureter, ureteral, ureteric, 尿管; bladder, 膀胱; gallbladder, 胆嚢; prostate, 前立腺
  stool, bowel, poo, poop, faeces, motion, rectal, rectum, back passage, pr, 便, 排便, 腸, 肛門, うんち, お通じ, 大便
  urine, urinary, urinate, urination, pee, peeing, wee, weeing, pu, micturition, waterworks, pass water, passing water, void, 尿, 排尿, おしっこ, 小便, お小水
  vagina, vaginal, pv, 膣; uterus, womb, 子宮; ovary, ovarian, 卵巣; testicle, testicular, testis, scrotum, 精巣
  shoulder, rotator cuff, clavicle, collarbone, scapula, 肩; armpit, axilla, axillary, 腋
  arm, forearm, upper extremity, upper limb, biceps, triceps, humerus, 腕, 上肢, 上腕, 前腕
  elbow, epicondyle, olecranon, 肘, ひじ; wrist, radius, carpal, 手首, 手関節, 橈骨, 手根
  hand, palm, palmar, knuckle, 手, 手掌, 手背; finger, thumb, digit, 指, 手指, 母指, 親指, 示指, 人差し指, 中指, 環指, 薬指, 小指
  hip, 股関節, 股; leg, lower extremity, lower limb, thigh, calf, calves, shin, hamstring, quadriceps, tibia, femur, 下肢, 下腿, 大腿, 脚, 足, すね, ふくらはぎ, 太もも, 腓腹, 脛
  knee, kneecap, patella, patellar, meniscus, 膝, ひざ, 半月板, 膝蓋
  ankle, malleolus, achilles, 足首, 足関節, くるぶし, 外果, 内果, アキレス腱; foot, feet, heel, plantar, midfoot, metatarsal, pedal, 踵, かかと, 足底, 足の裏, 足背, 足の甲; toe, 趾, 足趾, 母趾, 足の指, 足の親指, つま先, 足の先, 足先, hallux
  limb, extremity, 四肢, 手足; joint, 関節; muscle, muscular, 筋肉, 筋; bone, bony, osseous, 骨; skin, 皮膚, 肌
  side, sided, 側`

export const MEASUREMENTS = `
  blood pressure, bp, pressure, 血圧
  pulse, heart rate, pulse rate, 脈拍, 脈, 心拍, 心拍数, 脈拍数, 脈の数
  temperature, temp, bt, 体温
  oxygen saturation, oxygen, spo2, sao2, o2, sats, sat, saturation, satting, pulse ox, pulse oximetry, 酸素, 酸素飽和度, サチュレーション
  respiratory rate, respiration, resp rate, rr, breathing rate, 呼吸数
  weight, weigh, wt, 体重; height, 身長; bmi, body mass index
  hba1c, a1c, a one c, haemoglobin a1c, ヘモグロビンa1c, ヘモグロビンエーワンシー, エーワンシー
  glucose, blood sugar, sugar, blood glucose, 血糖, 血糖値, fbs, fpg
  cholesterol, lipid, コレステロール, 脂質; ldl, 悪玉; hdl, 善玉; triglyceride, tg, 中性脂肪
  creatinine, cr, クレアチニン; egfr, gfr; bun, urea; uric acid, urate, ua, 尿酸, 尿酸値
  haemoglobin, hb, hgb, ヘモグロビン; wbc, white count, white blood cell, white cell, 白血球; platelet, plt, 血小板
  sodium, ナトリウム; potassium, カリウム; crp; esr; tsh; psa; inr; bnp; troponin; ferritin; ast, エーエスティー; alt
  ejection fraction, ef, lvef, 駆出率; peak flow, pefr; intraocular pressure, iop, 眼圧
  free t4, ft4, フリーt4; free t3, ft3, フリーt3; fev1, 1秒率, 一秒率, 1秒量, 一秒量; ggt, γgtp, ガンマgtp; bilirubin, ビリルビン; albumin, アルブミン`

export const ALLERGENS = `
  latex, ラテックス; peanut, ピーナッツ, 落花生; nut, tree nut, ナッツ, くるみ; egg, 卵; milk, dairy, 牛乳, 乳製品
  shellfish, shrimp, prawn, crab, 甲殻類, エビ, えび, カニ; fish, seafood, 魚, サバ; wheat, gluten, 小麦; buckwheat, そば, 蕎麦
  soy, soya, 大豆; sesame, ごま; strawberry, いちご; kiwi, キウイ; pollen, 花粉; dust, ハウスダスト, ダニ; bee, wasp, 蜂, ハチ
  cat, 猫, ネコ; dog, 犬; mould, mold, カビ; iodine, ヨード; contrast dye, contrast medium, 造影剤; adhesive, plaster, 絆創膏; nickel, 金属`
