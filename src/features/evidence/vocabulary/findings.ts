// Model-written. `lexicon.ts` describes the format.

/** Findings that need a body part to be compared: chest pain is not knee pain. */
export const LOCAL_FINDINGS = `
  pain, painful, ache, aches, aching, achy, hurt, sore, soreness, discomfort, 痛, 疼痛, ずきずき, ズキズキ, ガンガン, キリキリ, ヒリヒリ, ひりひり, シクシク, throb, killing me, しくしく, きりきり, がんがん, うずく
  tenderness, tender, pain to palpation, pain on palpation, pain with palpation, 圧痛, 押すと痛, 押して痛, 押されると痛, ttp, hurt when i press, hurt when i push, pain when i press, pain when i push, 押さえると痛, 押したら痛, 触ると痛, 押すと少し痛, 押すとちょっと痛, 押されると少し痛
  swelling, swollen, swell, oedema, oedematous, puffy, puffiness, enlarged, enlargement, 腫れ, 腫脹, 腫大, 浮腫, むくみ, むくん, むくむ, はれて, はれぼった, むくま, パンパン
  redness, red, erythema, erythematous, inflamed, 発赤, 赤, 充血, 紅斑
  bleeding, bleed, bled, blood, bloody, haemorrhage, spotting, 出血, 血
  bruising, bruise, ecchymosis, contusion, haematoma, あざ, 皮下出血, 打撲, black and blue, 内出血, 紫斑, 血腫
  numbness, numb, loss of sensation, loss of feeling, しびれ, 痺れ, 感覚障害, じんじん, ジンジン, 感覚が鈍, 感覚鈍麻, 知覚鈍麻
  tingling, tingly, pins and needles, paraesthesia, ピリピリ, ぴりぴり, チクチク, ちくちく
  weakness, weak, paralysis, 脱力, 麻痺, 筋力低下, 力が入らない, 力が入りにく, 力が入りません, 力が入らなく, 力が弱
  stiffness, stiff, rigidity, こわばり, 硬直, 凝り, こり, こわばっ, こわばる, 固縮, 強剛
  tightness, tight, 圧迫感, 絞扼感, 締め付け, 締めつけ, しめつけ
  itch, itchy, itchiness, pruritus, pruritic, かゆ, 痒, 掻痒, 瘙痒, そう痒, 搔痒, むずむず, ムズムズ
  discharge, pus, purulent, exudate, drainage, ooze, 膿, 白苔, 分泌物, 滲出, おりもの, 帯下, 浸出, じゅくじゅく, ジュクジュク
  lump, mass, nodule, bump, しこり, 腫瘤, 結節, できもの, こぶ, 硬結
  cramp, crampy, spasm, colic, colicky, こむら返り, 足がつ
  burning, burn, sting, 灼熱感, しみ
  injury, injure, trauma, けが, 怪我, 外傷, ぶつけ, 受傷
  fracture, broken, broke, 骨折, 折れ, ひび
  effusion, fluid in, fluid on, 貯留, 水がたま, 水が溜ま, 水腫
  warmth, warm, 熱感, 熱を持, 熱をも; deformity, 変形; ulcer, ulceration, 潰瘍; blister, vesicle, 水疱, 水ぶくれ, みずぶくれ, 水膨れ
  congestion, congested, blocked, stuffy, stuffed, 詰ま, づまり, つまっ, つまる; dryness, dry, 乾燥, 乾
  infection, infected, 感染; tear, torn, rupture, 断裂, 損傷, 裂孔; dislocation, dislocate, 脱臼`

export const GENERAL_FINDINGS = `
  fever, feverish, febrile, pyrexia, pyrexial, high temperature, high temp, a temperature, temperatures, 熱, 発熱, 微熱, 高熱
  chills, shiver, shivery, rigor, 悪寒, 寒気, 寒け, ぞくぞく, ゾクゾク, 戦慄
  sweat, sweaty, diaphoresis, clammy, 汗, 発汗, 寝汗, 盗汗, 冷汗, 冷や汗
  fatigue, tired, tiredness, lethargy, lethargic, exhausted, exhaustion, malaise, run down, low energy, no energy, worn out, 倦怠, だる, 疲れ, 疲労, wiped out, sluggish, しんど, 易疲労
  cough, 咳, せき, 咳嗽, hacking
  haemoptysis, cough blood, cough up blood, cough up any blood, 喀血, 血痰
  sputum, phlegm, mucus, productive, 痰, 喀痰, たんが, たんは, たんも
  breathlessness, breathless, shortness of breath, short of breath, out of breath, sob, soboe, dib, dyspnoea, difficulty breathing, difficulty in breathing, trouble breathing, problems breathing, breathing difficulty, breathing difficulties, breathing problem, hard to breathe, catch my breath, catching my breath, catching your breath, winded, 息切れ, 息苦し, 呼吸困難, 呼吸苦, 息が上が, 息があが, 息がしにく, 息がしづら, 息が切れ, 息が苦し, gasp, 息ぎれ, 息ができな, 息が吸えな
  wheeze, wheezy, 喘鳴, ゼーゼー, ヒューヒュー, ぜーぜー, ぜいぜい, ゼイゼイ, ひゅーひゅー, 笛音
  crackles, rales, crepitations, creps, ラ音, 水泡音, 捻髪音, 副雑音, 肺雑音, クラックル, パチパチ, バリバリ, プツプツ; rhonchi; stridor
  rhinorrhoea, runny nose, running nose, coryza, coryzal, nasal drip, 鼻水, 鼻汁, 鼻漏, 水っぱな, 鼻みず
  sneeze, くしゃみ; hoarseness, hoarse, 嗄声, 声がかれ, 声がれ, 声がかすれ, 声が枯れ, 声のかすれ, かすれ声; snoring, snore, いびき
  palpitations, heart racing, racing heart, heart pounding, flutter, 動悸, ドキドキ, heart is racing, heart races, skipped beat, どきどき, バクバク
  murmur, 雑音, 心雑音; gallop; bruit; cyanosis, チアノーゼ; clubbing; jvd, jugular venous distension, jugular venous distention, 頸静脈怒張
  dizziness, dizzy, lightheaded, light headed, lightheadedness, vertigo, giddy, めまい, 眩暈, ふらつ, 立ちくらみ, woozy, room spinning, ふらふら, フラフラ, くらくら, クラクラ, 目が回, ふわふわ, フワフワ, ぐるぐる, グルグル
  syncope, faint, pass out, passed out, passing out, blackout, black out, loss of consciousness, lose consciousness, lost consciousness, loc, collapse, 失神, 意識消失, 気を失, 意識を失, 意識がなくな, 気が遠く
  seizure, convulsion, けいれん, 痙攣, ひきつけ; tremor, shaking, shaky, 振戦, 震え, ふるえ
  confusion, confused, disoriented, 意識障害, せん妄; memory loss, forgetful, 物忘れ, もの忘れ, 忘れっぽ, 記憶障害, 健忘, 記銘力低下
  drowsiness, drowsy, sleepy, 眠気; slurred, slurring, dysarthria, ろれつ, 呂律, 構音障害
  nausea, nauseous, nauseated, queasy, feel sick, feeling sick, felt sick, feel like vomiting, 吐き気, 嘔気, 悪心, むかむか, ムカムカ, 気持ち悪, 気持ちが悪, sick to my stomach, sick to your stomach, 吐きけ, はきけ, むかつ, 吐きそう
  vomiting, vomit, emesis, throw up, throwing up, threw up, thrown up, been sick, being sick, puke, 嘔吐, 吐, 戻し
  diarrhoea, loose stool, watery stool, loose motion, runny stool, 下痢, 軟便, 水様便, 便がゆる, 便が緩, ゆるい便, お腹を下, お腹がゆる
  constipation, constipated, 便秘, 便が出ない, 便が出にく, 便が硬, 硬便
  bloating, bloated, distension, distention, distended, 膨満, 張り, 張っ
  heartburn, reflux, indigestion, dyspepsia, gerd, gord, 胸やけ, 胸焼け, 胃もたれ, 逆流
  dysphagia, difficulty swallowing, trouble swallowing, hard to swallow, 嚥下困難, 嚥下障害, 飲み込みにく, 飲み込みづら, つかえ
  jaundice, 黄疸, icterus, icteric; rebound, 反跳痛; guarding, 筋性防御, 板状硬; percussion tenderness, 叩打痛, cva tenderness, cva叩打痛, 叩くと痛, たたくと痛, 叩くと響, 叩いても響, 叩いても痛
  weight loss, lost weight, losing weight, lose weight, lost any weight, lost some weight, wt loss, 体重減少, 体重が減, 痩せ, やせ, dropped weight, 体重低下, 体重が落ち
  weight gain, gained weight, gaining weight, put on weight, 体重増加, 体重が増, 太っ, put on any weight, gained any weight, gained some weight
  loss of appetite, poor appetite, no appetite, reduced appetite, decreased appetite, anorexia, 食欲不振, 食欲低下, 食欲がない, 食欲がなく, 食欲がありません, 食欲があまりな, 食欲が落ち, 食欲がわかな, 食欲が出な, 食思不振, not hungry, 食べたくな, 食欲減退, 食が細
  thirst, thirsty, polydipsia, 口渇, 喉が渇, のどが渇, 喉の渇, のどの渇, のどがかわ, 口が渇
  urinary frequency, polyuria, 頻尿, 多尿, トイレが近, おしっこが近, 尿が近, 尿の回数が多, おしっこの回数が多, トイレの回数が多, トイレの回数が増え, おしっこが増え; urgency, 尿意切迫; nocturia, 夜間尿, 夜間頻尿; incontinence, 失禁, 尿漏れ, 尿もれ, 漏れ, もれ; retention, 尿閉, 残尿, 残っている感じ, 残った感じ, 残る感じ
  rash, eruption, 発疹, 皮疹, 湿疹, ぶつぶつ, ブツブツ, ぽつぽつ, ポツポツ, 赤い斑点
  hives, urticaria, welts, 蕁麻疹, じんましん, じん麻疹; anaphylaxis, anaphylactic, アナフィラキシー
  photophobia, sensitivity to light, sensitive to light, light sensitivity, 羞明, 光過敏, まぶし, 眩し
  phonophobia, sensitivity to sound, sensitive to noise, 音過敏; aura, 前兆, 閃輝暗点
  blurred vision, blurry, blurred, blurring, visual disturbance, vision change, visual change, change in vision, changes in your vision, 霧視, かすみ, かすん, ぼやけ, かすむ, かすま, 見えにく, 見えづら, 視力低下
  diplopia, double vision, 複視, 二重に見; floaters, 飛蚊症
  tinnitus, ringing, 耳鳴; hearing loss, deaf, deafness, 難聴, 聞こえにく, 聞こえが悪, hard of hearing, 聞こえづら, 耳が遠, 聴力低下; otorrhoea, 耳漏, 耳だれ
  insomnia, not sleep, trouble sleeping, difficulty sleeping, poor sleep, 不眠, 眠れない, 眠れません, 眠れなく, 寝つけ, 寝付け, 寝つきが悪, 入眠困難, 入眠障害, 中途覚醒, 早朝覚醒, 目が覚め, 眠れず, 眠れていない, 眠れていません, 寝られな, 睡眠障害
  suicidal, suicide, ending your life, end your life, ending my life, killing yourself, kill myself, taking your own life, 希死念慮, 自殺, 死にたい, better off dead, 消えたい, 消えてしまいたい, 自殺念慮
  self harm, harming yourself, harm yourself, hurting yourself, harm myself, dsh, 自傷
  panic, パニック; hallucination, 幻覚, 幻聴
  lymphadenopathy, adenopathy, swollen gland, swollen lymph node; thyromegaly, goitre, goiter, 甲状腺腫
  pleural effusion, 胸水; ascites, 腹水; pneumothorax, 気胸; cardiomegaly, 心拡大; infiltrate, consolidation, opacity, 浸潤影, 陰影, 影
  proteinuria, protein, 蛋白, タンパク, たんぱく; ketone, ケトン; nitrite, 亜硝酸; pallor, pale, 蒼白, 顔色が悪
  nystagmus, 眼振, 目が揺れ, 目の揺れ, 眼が揺れ; ataxia, 失調; eye discharge, 眼脂, 目やに; watery eyes, epiphora, 流涙, 涙
  belching, burp, げっぷ, ゲップ; acid taste, 呑酸, 酸っぱい; scaling, scaly, flaky, 落屑, 鱗屑, カサカサ, かさかさ, 皮がむけ, 皮むけ; papule, 丘疹; pustule, 膿疱
  hot flush, hot flash, ほてり, のぼせ; hair loss, alopecia, 脱毛, 抜け毛; loss of smell, anosmia, 嗅覚障害, においがわから, 匂いがわから, においがしな, 嗅覚低下; loss of taste, 味覚障害, 味がわから, 味がしな
  anhedonia, loss of interest, 意欲低下, やる気が出な, 興味の喪失, 興味がな, 興味がわかな, 興味喪失, 楽しくな, 楽しめな, おっくう, 億劫; irritability, irritable, イライラ, いらいら, 焦燥; claudication, 間欠性跛行
  hepatomegaly, 肝腫大; splenomegaly, 脾腫; hepatosplenomegaly; orthopnoea, 起坐呼吸
  crepitus; locking, ロッキング, 引っかか, ひっかか; instability, unstable, giving way, give way, 不安定, laxity, buckle, gives out, give out, ぐらつ, ぐらぐら, 膝崩れ, 動揺性; limp, 跛行, antalgic, 引きず
  smoking, smoke, smoker, cigarette, cigs, tobacco, vape, 喫煙, タバコ, たばこ, 煙草, 吸い, 吸っ, 吸わ, 吸う
  alcohol, etoh, beer, wine, liquor, spirits, booze, drinker, 飲酒, 酒, アルコール, ビール, 晩酌
  recreational drug, illicit drug, street drug, cannabis, marijuana, cocaine
  pregnancy, pregnant, preg, 妊娠; breastfeeding, 授乳
  allergy, allergic, アレルギー
  haematemesis, vomiting blood, 吐血, 血を吐; black stool, tarry stool, 黒色便, タール便, 便が黒, 黒い便; choking, aspiration, むせ, 誤嚥
  ear fullness, 耳閉; postnasal drip, post nasal drip, 後鼻漏, のどに落ち, 喉に落ち, のどに流れ, 喉に流れ; metamorphopsia, 歪視, 変視, ゆがん, 歪ん; foreign body, 異物, ゴロゴロ, ごろごろ
  erosion, びらん, ただれ; crust, scab, 痂皮, かさぶた; atrophy, wasting, 萎縮; osteophyte, bone spur, 骨棘; wheal, 膨疹, みみずばれ
  delusion, paranoia, paranoid, 妄想; wandering, 徘徊; homicidal; urinary glucose, 尿糖; pyuria, 膿尿; cloudy, 混濁, 濁
  menorrhagia, heavy period, 過多月経; amenorrhoea, 無月経; fetal movement, 胎動; clicking, click, popping, pop, クリック`

export const CONDITIONS = `
  hypertension, hypertensive, htn, high blood pressure, high bp, 高血圧, 血圧が高
  hypotension, low blood pressure, 低血圧, 血圧が低
  diabetes, diabetic, dm, diabetes mellitus, t2dm, t1dm, niddm, iddm, 糖尿病, 糖尿
  hyperglycaemia, high blood sugar, 高血糖; hypoglycaemia, low blood sugar, 低血糖
  hyperlipidaemia, dyslipidaemia, hypercholesterolaemia, high cholesterol, hld, 脂質異常症, 高脂血症, 高コレステロール血症, コレステロールが高
  obesity, obese, overweight, 肥満; gout, 痛風; hyperuricaemia, 高尿酸血症, 尿酸が高, 尿酸値が高
  hypothyroidism, hypothyroid, underactive thyroid, 甲状腺機能低下症, 橋本病
  hyperthyroidism, hyperthyroid, overactive thyroid, graves, 甲状腺機能亢進症, バセドウ病
  heart attack, myocardial infarction, mi, stemi, nstemi, 心筋梗塞
  heart disease, coronary artery disease, cad, ihd, ischaemic heart disease, cvd, 心臓病, 心疾患
  angina, 狭心症; heart failure, chf, ccf, congestive heart failure, 心不全
  atrial fibrillation, afib, a fib, af, 心房細動; arrhythmia, 不整脈, irregular heartbeat, 脈が飛, 脈がとぶ, 脈が乱れ, 脈の乱れ, 脈不整, 期外収縮; tachycardia, 頻脈; bradycardia, 徐脈
  regurgitation, leaky valve, 閉鎖不全; stenosis, narrowing, 狭窄, 狭小化, 狭く; aneurysm, 動脈瘤; cardiomyopathy, 心筋症
  stroke, cva, tia, 脳梗塞, 脳卒中, 脳出血; thrombosis, dvt, blood clot, clot, embolism, 血栓, 塞栓
  asthma, asthmatic, 喘息, ぜんそく; copd, emphysema, 肺気腫; sleep apnoea, osa, 無呼吸
  pneumonia, 肺炎; bronchitis, 気管支炎; tuberculosis, tb, 結核; sinusitis, 副鼻腔炎, 蓄膿症, 蓄膿, ちくのう
  common cold, urti, uri, upper respiratory infection, upper respiratory tract infection, 風邪, かぜ, 感冒, 上気道炎
  lrti, chest infection, lower respiratory tract infection
  influenza, flu, インフルエンザ, インフル; covid, covid 19, covid nineteen, coronavirus, sars cov 2, コロナ
  strep, streptococcus, streptococcal, 溶連菌; pharyngitis, 咽頭炎; tonsillitis, 扁桃炎; otitis, 中耳炎, 外耳炎
  hay fever, hayfever, rhinitis, 花粉症, 鼻炎; conjunctivitis, pink eye, 結膜炎
  glaucoma, 緑内障; cataract, 白内障; retinopathy, 網膜症; macular degeneration, 黄斑変性
  gastroenteritis, stomach bug, tummy bug, food poisoning, 胃腸炎, 食中毒; gastritis, 胃炎
  ibs, irritable bowel, 過敏性腸症候群; ibd, crohn, colitis, 大腸炎, クローン病; coeliac; diverticulitis, 憩室炎
  appendicitis, 虫垂炎, 盲腸; pancreatitis, 膵炎; gallstone, cholecystitis, cholelithiasis, 胆石, 胆嚢炎
  hepatitis, 肝炎; cirrhosis, 肝硬変; fatty liver, 脂肪肝; hernia, herniated, herniation, ヘルニア; haemorrhoid, piles, 痔; polyp, ポリープ, 鼻茸
  uti, urinary tract infection, urine infection, urinary infection, water infection, bladder infection, cystitis, 膀胱炎, 尿路感染
  pyelonephritis, kidney infection, 腎盂腎炎; stone, calculus, calculi, nephrolithiasis, 結石, 石; hydronephrosis, 水腎症
  kidney disease, ckd, renal failure, kidney failure, renal insufficiency, 腎不全, 腎臓病; bph, prostatic hyperplasia, enlarged prostate, 前立腺肥大
  sti, std, sexually transmitted, chlamydia, gonorrhoea, 性感染症; hiv; herpes, ヘルペス; shingles, zoster, 帯状疱疹; lyme; sepsis, 敗血症
  cancer, carcinoma, malignancy, malignant, tumour, neoplasm, 癌, がん, ガン, 腫瘍; leukaemia, 白血病; lymphoma, リンパ腫; melanoma
  anaemia, anaemic, 貧血; dehydration, dehydrated, 脱水
  arthritis, osteoarthritis, oa, arthritic, 関節炎, 関節症; rheumatoid, リウマチ; osteoporosis, osteopenia, 骨粗鬆症, 骨粗しょう症
  sprain, strain, 捻挫, 肉離れ, ねんざ; tendinitis, tendonitis, tendinopathy, 腱鞘炎, tendinosis, tenosynovitis, 腱炎; bursitis; sciatica, radiculopathy, 坐骨神経痛; lupus; fibromyalgia
  migraine, 片頭痛, 偏頭痛; epilepsy, epileptic, てんかん; dementia, alzheimer, 認知症, 認知機能低下, 認知機能障害; parkinson, パーキンソン病
  multiple sclerosis; neuropathy, 神経障害, 神経の障害, ニューロパチー; meningitis, 髄膜炎; concussion, 脳震盪; labyrinthitis
  depression, depressed, depressive, low mood, うつ, 鬱, 抑うつ, 気分が落ち込, 気分が沈, 落ち込, 憂うつ; anxiety, anxious, 不安; bipolar, 双極性障害; schizophrenia, psychosis, 統合失調症; adhd; ptsd
  eczema, dermatitis, アトピー, 皮膚炎; psoriasis, 乾癬; acne, にきび, ニキビ; cellulitis, 蜂窩織炎; abscess, 膿瘍; tinea, ringworm, 白癬, 水虫
  endometriosis, 子宮内膜症; fibroid, 筋腫; pcos; menopause, menopausal, 更年期, 閉経; miscarriage, 流産; cyst, 嚢胞
  chickenpox, chicken pox, varicella, 水痘, 水ぼうそう, 水疱瘡, みずぼうそう; mumps, おたふく, ムンプス, 流行性耳下腺炎; measles, 麻疹, はしか; rubella, 風疹
  helicobacter, h pylori, ピロリ; impetigo, とびひ, 膿痂疹; wart, 疣贅, いぼ, イボ; stye, 麦粒腫, ものもらい; varicose, 静脈瘤
  adhesive capsulitis, frozen shoulder, 肩関節周囲炎, 五十肩, 四十肩; epicondylitis, tennis elbow, 上顆炎, テニス肘; ileus, 腸閉塞, イレウス`
