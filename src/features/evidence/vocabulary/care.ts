// Model-written. `lexicon.ts` describes the format.

/** Tests, procedures and classes of treatment. */
export const INTERVENTIONS = `
  x ray, xray, xr, cxr, radiograph, radiographic, レントゲン, x線, エックス線, xp, film, 単純写真
  ct, cat scan, シーティー; mri, エムアールアイ; ultrasound, uss, sonogram, sonography, echo, echocardiogram, エコー, 超音波, tte
  ecg, ekg, electrocardiogram, 心電図; eeg, 脳波; emg, nerve conduction; mammogram, mammography, マンモグラフィ; dexa, bone density, 骨密度
  endoscopy, gastroscopy, egd, ogd, 内視鏡, 胃カメラ, upper scope, 上部消化管内視鏡, gf; colonoscopy, 大腸カメラ, 大腸内視鏡, 下部消化管内視鏡; biopsy, 生検; spirometry, pulmonary function, pft, 肺機能, breathing test, 呼吸機能, 肺活量, スパイロ
  blood test, bloods, blood work, bloodwork, lab, labs, laboratory, blood count, cbc, fbc, cmp, bmp, metabolic panel, lft, tft, u&e, 採血, 血液検査, 血の検査, 血液の検査, 血算
  urinalysis, urine test, urine sample, urine dip, dipstick, msu, 検尿, 尿検査, 尿の検査, おしっこの検査, 尿定性; culture, swab, 培養; occult blood, 潜血; smear, pap
  surgery, surgical, operation, operate, op, procedure, 手術, オペ; transplant, 移植; stent, ステント; bypass, cabg, バイパス; pacemaker, ペースメーカー
  catheter, catheterization, cath, カテーテル; dialysis, 透析; chemotherapy, chemo, 抗がん剤, 化学療法; radiotherapy, 放射線
  appendectomy, appendicectomy; cholecystectomy; hysterectomy; tonsillectomy; arthroscopy; arthroplasty, joint replacement, 人工関節
  physiotherapy, physio, physical therapy, リハビリ, 理学療法; occupational therapy; counselling, psychotherapy, cbt, therapist, talking therapy, カウンセリング
  injection, inject, shot, jab, 注射, 注入, 皮下注, 筋注, 関注; vaccine, vaccination, vaccinated, immunization, booster, ワクチン, 予防接種; drip, infusion, 点滴
  splint, brace, cast, sling, boot, 装具, サポーター, ギプス, シーネ, 固定, コルセット; crutch, cane, walker, 杖; suture, stitch, 縫合, 縫
  antibiotic, abx, 抗生物質, 抗生剤, 抗菌薬, 化膿止め; antiviral, 抗ウイルス薬; antifungal, 抗真菌薬
  painkiller, pain killer, pain relief, pain reliever, pain medication, pain medicine, pain meds, analgesia, analgesic, 痛み止め, 鎮痛薬, 鎮痛剤, 解熱剤, 解熱薬, 解熱鎮痛薬
  nsaid, anti inflammatory, antiinflammatory; steroid, corticosteroid, cortisone, ステロイド; opioid, opiate, narcotic
  antihistamine, anti histamine, 抗ヒスタミン薬; decongestant; antiemetic, anti sickness, 吐き気止め, 制吐薬; antitussive, 咳止め, 鎮咳薬
  inhaler, nebulizer, puffer, 吸入薬; emollient, moisturizer, moisturize, 保湿; laxative, stool softener, 下剤, 便秘薬; antacid, ppi, 胃薬, 制酸薬
  anticoagulant, anticoagulation, blood thinner, 抗凝固薬; statin, スタチン; diuretic, water pill, water tablet, 利尿薬, 利尿剤
  beta blocker; ace inhibitor; antihypertensive, 降圧薬, 降圧剤; antidepressant, ssri, 抗うつ薬; sleeping pill, sleeping tablet, 睡眠薬, 眠剤
  immunosuppressant, immunosuppressive, immunosuppression, 免疫抑制; muscle relaxant, muscle relaxer; triptan, トリプタン
  contraception, contraceptive, birth control, ocp, cocp, coil, iud, 避妊, ピル; hrt; poultice, 湿布, シップ; vitamin, multivitamin, supplement, ビタミン, サプリ
  eye drop, 点眼, 目薬; nasal spray, 点鼻; suppository, 坐薬, 座薬, 坐剤; probiotic, 整腸剤, 整腸薬; expectorant, 去痰薬, 痰切り
  audiogram, hearing test, 聴力検査; holter, ホルター, heart monitor, event monitor; cpap, シーパップ; fundoscopy, 眼底, 目の奥の検査; cryotherapy, 液体窒素, 凍結療法`

/** Everyday words with the chart words that mean the same. */
export const SYNONYMS = `
  medication, medicine, meds, med, drug, 薬, 内服, 服用, 服薬, 飲, 投与
  normal, unremarkable, fine, good, great, clear, intact, healthy, wnl, 正常, 清, きれい, 良好, 問題, 異常, 整
  improve, improvement, better, ease, settle, relief, relieve, resolve, help, helpful, alleviate, benefit, subside, 改善, 軽快, 良く, よく, 楽, 治, 効
  worse, worsen, deteriorate, exacerbate, exacerbation, aggravate, flare, progress, 悪化, 増悪, ひどく, 悪
  severe, severity, bad, terrible, awful, intense, excruciating, 重度, 高度, 強, ひどい, 激
  constant, continuous, persistent, persist, ongoing, all the time, 持続, 続, ずっと
  intermittent, occasional, occasionally, comes and goes, come and go, on and off, episodic, 間欠, 時々, ときどき, たまに
  sudden, suddenly, abrupt, 突然, 急; gradual, gradually, slowly, 徐々, だんだん
  onset, begin, began, begun, 発症; radiate, radiation, spread, 放散, 広が
  elevated, elevation, high, higher, 高, 上昇, 高値; low, lower, diminished, 低, 低下, 低値
  review, follow up, followup, f/u, fu, r/v, return, come back, see you, recheck, appointment, appt, 再診, 受診, 来, 再来, 来院, フォロー, rtc
  refer, referral, specialist, consult, 紹介; emergency, a&e, ed, ambulance, urgent, urgently, 救急
  hospital, admission, hospitalize, hospitalization, inpatient, 入院, 病院; doctor, gp, physician, pcp, provider, 医師, 先生
  contact, call, phone, touch, 連絡, 電話; test, investigation, check, panel, study, 検査, 調べ, 確認
  work, job, occupation, employed, employment, 仕事, 勤務, 職, 就労, 出勤; live, living, lives, 同居, 暮ら, 住
  exercise, gym, workout, sport, active, activity, 運動, 体操; walk, ambulate, ambulation, gait, 歩, 散歩, 歩行
  exertion, exertional, exert, 労作, 動; rest, relax, 安静, 休; sleep, asleep, slept, bed, bedtime, 睡眠, 眠, 寝, 就寝
  diet, dietary, eat, eating, ate, eaten, food, meal, appetite, nutrition, 食, ご飯, ごはん; salt, 塩, 減塩
  fluid, drink, water, hydration, hydrate, hydrated, 水, 水分, 飲水, oral intake, po intake
  period, lmp, menstrual, menses, menstruation, 月経, 生理; sex, sexual, sexually, intercourse
  travel, abroad, foreign, trip, holiday, overseas, 旅行, 渡航, 海外; stress, stressful, stressed, ストレス
  vision, visual, sight, eyesight, 視力, 視; swallow, 嚥下, 飲み込; breathe, breath, breathing, 呼吸, 息
  auscultation, auscultate, listen, sound, 聴診, 音; palpation, palpate, palpable, press, push, 触診, 押
  range of motion, rom, movement, move, moving, mobility, 可動域; flexion, flex, bend, 屈曲, 曲げ; extension, extend, straighten, 伸展, 伸ば
  sensation, sensory, 感覚; strength, strong, motor, power, 筋力; fall, fell, fallen, 転倒, 転
  unwell, ill, illness, sick, poorly, disease, condition, 既往, 持病, 病気, 既往歴; death, died, die, deceased, passed away, 死亡, 亡くな
  topical, topically, cream, ointment, gel, lotion, apply, 外用, 軟膏, 塗; otc, over the counter, pharmacy, pharmacist, chemist, 市販, 薬局
  prn, as needed, as required, when needed, 頓服, 頓用, 屯用; morning, mane, waking, wake, woke, 朝, 起床, 起き; evening, nocte, nightly, tonight, 夜, 晩, 夕
  regular, regularly, compliant, compliance, adherent, adherence, 定期; stable, steady, unchanged, controlled, control, 安定, 落ち着, コントロール
  change, alter, 変化, 変わ, 著変; forget, forgot, 忘れ; measure, 測定, 測; reflex, 反射; neurological, neuro, nerve, 神経
  stairs, 階段; stand, standing, stood, 立位, 起立, 立; sit, sitting, 座位, 座; snack, 間食, おやつ; school, 学校, 登校, 登園, 保育園, 幼稚園
  medial, inner, inside, 内側; lateral, outer, outside, 外側; viral, virus, ウイルス; bacterial, bacteria, 細菌
  former smoker, ex smoker, smoking cessation, 禁煙; cooling, icing, 冷却, 冷や, 冷罨法, クーリング, アイシング; twist, ひね, 捻, 内反
  phq 9, phq; gad 7; 12誘導, 12 lead; second opinion; first line; 一般, 一部, 一時的, 一過性, 一旦, 一応, 一緒, 一番; 十二指腸, duodenum, duodenal
  三叉神経, trigeminal; 三半規管, 半規管; 四頭筋; 二頭筋; 三尖弁, tricuspid; 三角巾; 半身, 片側, unilateral
  vessel, vascular, 血管, 血流, 血行; serum, 血清; 血塊, 凝血; transfusion, 輸血; rbc, red blood cell, 赤血球; 赤ちゃん, 乳児; 平熱; 解熱; 熱中症
  imaging, 撮影, 画像; 造影; 影響; 石鹸, 石けん; 耳石; 石灰, 石灰化; exhale, expiratory, 呼気, 息を吐; attack, 発作; red meat
  mood, 気分, 気持ち
  driver, drive, 運転, 運転手; 相手; 苦手; 上手; 手帳; 手続; 選手; 目安; 項目; 満足; 不足; 安心; 中心`

/**
 * Terms that stand for several concepts, as `synonyms = expansion`. An expansion
 * is made of numbers and of terms that are defined in the other lists.
 */
export const EXPANSIONS = `
  headache, cephalgia = head pain; earache, otalgia = ear pain; backache, lumbago, lbp = back pain
  stomachache, bellyache = abdomen pain; toothache = tooth pain; cp = chest pain; odynophagia = throat pain
  myalgia = muscle pain; arthralgia = joint pain; dysuria, burning when you pee, burning when i pee, burning with urination, burning on urination, burning when you urinate = urine pain
  haematuria, 血尿 = urine blood; haematochezia, melaena, 下血, 血便 = stool blood; epistaxis, nosebleed = nose blood
  鼻閉 = nose congestion
  llq, luq, lif = left abdomen; rlq, ruq, rif = right abdomen
  lle = left leg; rle = right leg; lue = left arm; rue = right arm
  n&v, n/v = nausea / vomiting; d&v, d/v = diarrhoea / vomiting
  nkda, nka = no allergy; afebrile, apyrexial = no fever; nontender = no tenderness; nonsmoker = no smoking; teetotal = no alcohol
  once, daily, od, qd, 毎日 = 1 time; twice, bid, bd, b.i.d, 朝夕, 朝晩, 朝と夜, 朝と夕, morning and night, morning and evening = 2 time
  thrice, tid, tds, t.i.d, 毎食後, 朝昼晩, 朝昼夕 = 3 time; qid, qds, q.i.d = 4 time
  yesterday, last night, 昨日, きのう, 昨夜, 昨晩, ゆうべ, 前日 = 1 day
  day before yesterday, おととい, 一昨日, あさって, 明後日 = 2 day
  fortnight, 再来週, 半月 = 2 week; 半年 = 6 month; ひと月, 来月 = 1 month; ふた月 = 2 month; 来週 = 1 week; 来年 = 1 year
  ひとつ = 1; ふたつ = 2; みっつ = 3; よっつ = 4; いつつ = 5; half an hour = 30 minute; decade = 10 year`
