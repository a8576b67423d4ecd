// Model-written. `lexicon.ts` describes the format. A drug's generic and brand
// names are synonyms, so a note may use either.

export const DRUGS = `
  paracetamol, acetaminophen, tylenol, panadol, calpol, apap, アセトアミノフェン, カロナール, アンヒバ, コカール, アセリオ
  ibuprofen, advil, motrin, nurofen, brufen, イブプロフェン, ブルフェン
  naproxen, aleve, naprosyn, ナプロキセン, ナイキサン, anaprox; loxoprofen, ロキソプロフェン, ロキソニン
  diclofenac, voltaren, voltarol, ジクロフェナク, ボルタレン; celecoxib, celebrex, セレコキシブ, セレコックス
  meloxicam, mobic, メロキシカム; ketorolac, toradol; indomethacin, indocin, インドメタシン; ketoprofen, ケトプロフェン, モーラス; mefenamic acid
  aspirin, asa, アスピリン, バイアスピリン, バファリン; excedrin
  codeine, コデイン; co codamol, cocodamol; dihydrocodeine; tramadol, ultram, トラマドール, トラマール, トラムセット
  morphine, oramorph, モルヒネ; oxycodone, oxycontin, percocet, オキシコドン, roxicodone; hydrocodone, vicodin, norco; hydromorphone, dilaudid
  fentanyl, フェンタニル; buprenorphine, suboxone; methadone; naloxone, narcan
  gabapentin, neurontin, ガバペンチン; pregabalin, lyrica, プレガバリン, リリカ; mirogabalin, ミロガバリン, タリージェ
  cyclobenzaprine, flexeril; methocarbamol, robaxin; baclofen; tizanidine, チザニジン; eperisone, エペリゾン, ミオナール
  lidocaine, lignocaine, xylocaine, リドカイン, キシロカイン, lidoderm; bupivacaine, marcaine; hyaluronic acid, hyaluronate, ヒアルロン酸, ヒアレイン, アルツ
  sumatriptan, imitrex, imigran, スマトリプタン, イミグラン; rizatriptan, maxalt, リザトリプタン, マクサルト; zolmitriptan, zomig, ゾルミトリプタン, ゾーミッグ; lomerizine, ロメリジン, ミグシス
  penicillin, pen v, phenoxymethylpenicillin, ペニシリン, pcn; amoxicillin, amoxil, アモキシシリン, サワシリン, ワイドシリン, amoxycillin, パセトシン
  co amoxiclav, augmentin, amoxicillin clavulanate, オーグメンチン, クラバモックス; flucloxacillin, fluclox; ampicillin, アンピシリン
  cephalexin, cefalexin, keflex, セファレキシン, ケフレックス; ceftriaxone, rocephin, セフトリアキソン, ロセフィン; cefdinir, セフジニル, セフゾン
  cefcapene, セフカペン, フロモックス; cefditoren, セフジトレン, メイアクト; cefaclor, セファクロル, ケフラール; cephalosporin, セフェム
  azithromycin, zithromax, z pak, z pack, zpak, アジスロマイシン, ジスロマック; clarithromycin, biaxin, クラリスロマイシン, クラリス, クラリシッド
  erythromycin, エリスロマイシン; clindamycin, cleocin, クリンダマイシン, ダラシン; vancomycin, バンコマイシン
  doxycycline, doxy, ドキシサイクリン, ビブラマイシン; minocycline, ミノサイクリン, ミノマイシン
  ciprofloxacin, cipro, シプロフロキサシン; levofloxacin, levaquin, レボフロキサシン, クラビット
  nitrofurantoin, macrobid, macrodantin; trimethoprim, bactrim, septra, co trimoxazole, sulfamethoxazole, バクタ; sulfa, sulpha, sulfonamide, サルファ
  metronidazole, flagyl, メトロニダゾール, フラジール; fosfomycin, ホスホマイシン, ホスミシン; mupirocin, bactroban; fusidic acid, fucidin; chloramphenicol
  aciclovir, acyclovir, zovirax, アシクロビル, ゾビラックス; valaciclovir, valacyclovir, valtrex, バラシクロビル, バルトレックス
  oseltamivir, tamiflu, オセルタミビル, タミフル; baloxavir, xofluza, バロキサビル, ゾフルーザ; laninamivir, ラニナミビル, イナビル; paxlovid, パキロビッド
  fluconazole, diflucan, フルコナゾール; clotrimazole, canesten; terbinafine, lamisil, テルビナフィン, ラミシール; nystatin
  lisinopril, zestril, prinivil, リシノプリル; ramipril, altace; enalapril, エナラプリル, レニベース; perindopril
  losartan, cozaar, ロサルタン, ニューロタン; valsartan, diovan, バルサルタン, ディオバン; candesartan, カンデサルタン, ブロプレス
  telmisartan, micardis, テルミサルタン, ミカルディス; olmesartan, benicar, オルメサルタン, オルメテック; azilsartan, アジルサルタン, アジルバ; entresto, sacubitril, エンレスト
  amlodipine, norvasc, アムロジピン, ノルバスク, アムロジン; nifedipine, adalat, procardia, ニフェジピン, アダラート; diltiazem, cardizem, ジルチアゼム, ヘルベッサー; verapamil, ベラパミル, ワソラン
  metoprolol, toprol, lopressor, メトプロロール; bisoprolol, ビソプロロール, メインテート; atenolol, tenormin, アテノロール
  carvedilol, coreg, カルベジロール, アーチスト; propranolol, inderal, プロプラノロール, インデラル
  furosemide, frusemide, lasix, フロセミド, ラシックス; bumetanide, bumex; torsemide, torasemide; azosemide, アゾセミド, ダイアート
  hydrochlorothiazide, hctz, ヒドロクロロチアジド; chlorthalidone; indapamide, インダパミド; bendroflumethiazide; trichlormethiazide, トリクロルメチアジド, フルイトラン
  spironolactone, aldactone, スピロノラクトン, アルダクトン; hydralazine; clonidine; doxazosin, cardura, ドキサゾシン
  nitroglycerin, nitro, gtn, glyceryl trinitrate, ニトログリセリン, ニトロ, nitrostat, ニトロペン, ミオコール; isosorbide, imdur; digoxin, ジゴキシン; amiodarone, アミオダロン
  atorvastatin, lipitor, アトルバスタチン, リピトール; rosuvastatin, crestor, ロスバスタチン, クレストール; simvastatin, zocor, シンバスタチン
  pravastatin, pravachol, プラバスタチン, メバロチン; pitavastatin, ピタバスタチン, リバロ; ezetimibe, zetia, エゼチミブ, ゼチーア; fenofibrate, フェノフィブラート
  warfarin, coumadin, ワルファリン, ワーファリン; apixaban, eliquis, アピキサバン, エリキュース; rivaroxaban, xarelto, リバーロキサバン, イグザレルト
  edoxaban, エドキサバン, リクシアナ; dabigatran, pradaxa, ダビガトラン, プラザキサ; heparin, ヘパリン; enoxaparin, lovenox, clexane
  clopidogrel, plavix, クロピドグレル, プラビックス; ticagrelor, brilinta; prasugrel, effient, プラスグレル, エフィエント; tranexamic acid, トラネキサム酸, トランサミン
  metformin, glucophage, メトホルミン, メトグルコ; glipizide, glucotrol; gliclazide, グリクラジド; glimepiride, amaryl, グリメピリド, アマリール; glyburide, glibenclamide
  sitagliptin, januvia, シタグリプチン, ジャヌビア, グラクティブ; linagliptin, tradjenta, リナグリプチン, トラゼンタ; pioglitazone, actos, ピオグリタゾン
  empagliflozin, jardiance, エンパグリフロジン, ジャディアンス; dapagliflozin, farxiga, forxiga, ダパグリフロジン, フォシーガ
  semaglutide, ozempic, wegovy, rybelsus, セマグルチド, オゼンピック, リベルサス; dulaglutide, trulicity, トルリシティ; liraglutide, victoza; tirzepatide, mounjaro, マンジャロ
  insulin, lantus, glargine, humalog, lispro, novolog, novorapid, levemir, tresiba, インスリン, ランタス, basaglar, humulin, トレシーバ, ノボラピッド, ヒューマログ, グラルギン
  levothyroxine, thyroxine, synthroid, levoxyl, レボチロキシン, チラーヂン; methimazole, thiamazole, チアマゾール, メルカゾール; carbimazole
  prednisone, prednisolone, pred, プレドニゾロン, プレドニン; methylprednisolone, medrol, メドロール; dexamethasone, decadron, デキサメタゾン, デカドロン
  hydrocortisone, ヒドロコルチゾン, ロコイド; betamethasone, betnovate, celestone, ベタメタゾン, リンデロン, アンテベート; clobetasol, dermovate, デルモベート; clobetasone, eumovate; triamcinolone, kenalog, ケナコルト
  salbutamol, albuterol, ventolin, proair, proventil, サルブタモール, サルタノール; procaterol, メプチン, プロカテロール; tulobuterol, ツロブテロール, ホクナリン
  beclometasone, beclomethasone, clenil, qvar, beconase; budesonide, pulmicort, ブデソニド, パルミコート; fluticasone, flonase, flovent, flixotide, フルチカゾン, アラミスト
  mometasone, nasonex, モメタゾン, ナゾネックス; symbicort, シムビコート; advair, seretide, アドエア; breo, relvar, レルベア; fostair
  tiotropium, spiriva, チオトロピウム, スピリーバ, スピオルト; ipratropium, atrovent; montelukast, singulair, モンテルカスト, シングレア, キプレス; pranlukast, プランルカスト, オノン
  cetirizine, zyrtec, セチリジン, ジルテック; levocetirizine, xyzal, レボセチリジン, ザイザル; loratadine, claritin, clarityn, ロラタジン, クラリチン
  fexofenadine, allegra, telfast, フェキソフェナジン, アレグラ; olopatadine, オロパタジン, アレロック; bilastine, ビラスチン, ビラノア; epinastine, エピナスチン, アレジオン
  chlorphenamine, chlorpheniramine, piriton, ポララミン; diphenhydramine, benadryl, レスタミン, ジフェンヒドラミン; hydroxyzine, atarax, アタラックス; promethazine, phenergan
  adrenaline, epinephrine, epipen, アドレナリン, エピペン; pseudoephedrine, sudafed; guaifenesin, mucinex, robitussin; benzonatate, tessalon
  dextromethorphan, デキストロメトルファン, メジコン; carbocisteine, カルボシステイン, ムコダイン; ambroxol, アンブロキソール, ムコソルバン; tipepidine, アスベリン, チペピジン
  omeprazole, prilosec, losec, オメプラゾール, オメプラール; lansoprazole, prevacid, ランソプラゾール, タケプロン; esomeprazole, nexium, エソメプラゾール, ネキシウム
  pantoprazole, protonix; rabeprazole, ラベプラゾール, パリエット; vonoprazan, ボノプラザン, タケキャブ; famotidine, pepcid, ファモチジン, ガスター; ranitidine, zantac
  rebamipide, レバミピド, ムコスタ; sucralfate, carafate; gaviscon; tums; mosapride, モサプリド, ガスモチン
  ondansetron, zofran, オンダンセトロン; metoclopramide, reglan, メトクロプラミド, プリンペラン; domperidone, ドンペリドン, ナウゼリン
  prochlorperazine, stemetil, compazine, buccastem; cyclizine; meclizine, antivert; betahistine, ベタヒスチン, メリスロン
  loperamide, imodium, ロペラミド, ロペミン; dioralyte; hyoscine, buscopan, ブスコパン; mebeverine, colofac; dicyclomine, bentyl; mesalazine, mesalamine, メサラジン, ペンタサ
  senna, senokot, センノシド, プルゼニド, センナ, アローゼン; lactulose; macrogol, polyethylene glycol, miralax, movicol, laxido, モビコール; docusate, colace; bisacodyl, dulcolax
  magnesium oxide, 酸化マグネシウム, マグミット, マグラックス, カマグ; psyllium, metamucil, fybogel; ビオフェルミン; ミヤbm; 葛根湯; 麻黄湯; 五苓散; 芍薬甘草湯; 大建中湯; 抑肝散
  sertraline, zoloft, セルトラリン, ジェイゾロフト; fluoxetine, prozac; citalopram, celexa; escitalopram, lexapro, エスシタロプラム, レクサプロ; paroxetine, paxil, パロキセチン, パキシル
  venlafaxine, effexor, イフェクサー; duloxetine, cymbalta, デュロキセチン, サインバルタ; mirtazapine, remeron, ミルタザピン, リフレックス; bupropion, wellbutrin; trazodone, トラゾドン
  amitriptyline, elavil, アミトリプチリン, トリプタノール; nortriptyline; buspirone, buspar; lithium, リチウム
  diazepam, valium, ジアゼパム, セルシン; lorazepam, ativan, ロラゼパム, ワイパックス; alprazolam, xanax, アルプラゾラム, ソラナックス; clonazepam, klonopin, クロナゼパム, リボトリール; etizolam, エチゾラム, デパス
  zolpidem, ambien, ゾルピデム, マイスリー; zopiclone, eszopiclone, lunesta, ルネスタ, エスゾピクロン, ゾピクロン, アモバン; lemborexant, レンボレキサント, デエビゴ; suvorexant, ベルソムラ, スボレキサント; melatonin
  quetiapine, seroquel, クエチアピン; olanzapine, zyprexa, オランザピン; risperidone, risperdal, リスペリドン; aripiprazole, abilify, アリピプラゾール, エビリファイ; haloperidol
  methylphenidate, ritalin, concerta, コンサータ; adderall; donepezil, aricept, ドネペジル, アリセプト; memantine, メマンチン, メマリー; levodopa, sinemet, レボドパ
  levetiracetam, keppra, レベチラセタム, イーケプラ; lamotrigine, lamictal, ラモトリギン, ラミクタール; valproate, depakote, epilim, バルプロ酸, デパケン; carbamazepine, tegretol, カルバマゼピン, テグレトール; topiramate, topamax; phenytoin, dilantin
  allopurinol, zyloprim, アロプリノール, ザイロリック; febuxostat, uloric, フェブキソスタット, フェブリク; colchicine, コルヒチン
  methotrexate, メトトレキサート, リウマトレックス; hydroxychloroquine, plaquenil; sulfasalazine; adalimumab, humira, ヒュミラ; tacrolimus, prograf, タクロリムス, プロトピック
  alendronate, alendronic acid, fosamax, アレンドロン酸, ボナロン, アレンドロネート, フォサマック; denosumab, prolia, プラリア, デノスマブ; eldecalcitol, エルデカルシトール, エディロール
  tamsulosin, flomax, タムスロシン, ハルナール; silodosin, シロドシン, ユリーフ; finasteride, proscar; oxybutynin, ditropan; solifenacin, vesicare, ベシケア, ソリフェナシン; mirabegron, ミラベグロン, ベタニス
  sildenafil, viagra; tadalafil, cialis, タダラフィル, ザルティア; testosterone; estradiol, oestrogen, エストラジオール, エストラーナ; progesterone; tamoxifen; microgynon; varenicline, chantix, champix
  ferrous sulfate, ferrous sulphate, ferrous fumarate, フェロミア, iron tablet, iron pill, iron supplement, 鉄剤, クエン酸第一鉄, フェロ・グラデュメット; folic acid, 葉酸; mecobalamin, メコバラミン, メチコバール; isotretinoin, accutane; tretinoin, retin a; benzoyl peroxide
  heparinoid, ヘパリン類似物質, ヒルドイド, ヘパリン類似; latanoprost, xalatan, ラタノプロスト, キサラタン; timolol, チモロール
  ramelteon, rozerem, ラメルテオン, ロゼレム; brotizolam, ブロチゾラム, レンドルミン; sulpiride, スルピリド, ドグマチール; vortioxetine, trintellix, トリンテリックス
  galantamine, ガランタミン, レミニール; rivastigmine, exelon, リバスチグミン, イクセロン; pramipexole, mirapex, プラミペキソール; ropinirole, requip
  amenamevir, アメナメビル, アメナリーフ; famciclovir, famvir, ファムシクロビル, ファムビル; zanamivir, relenza, ザナミビル, リレンザ; luliconazole, ルリコナゾール, ルリコン; ketoconazole, nizoral, ケトコナゾール, ニゾラール
  garenoxacin, ガレノキサシン, ジェニナック; tosufloxacin, トスフロキサシン, オゼックス; ofloxacin, オフロキサシン, タリビッド; gentamicin, ゲンタマイシン, ゲンタシン; cefuroxime, ceftin
  desloratadine, clarinex, デスロラタジン, デザレックス; rupatadine, ルパタジン, ルパフィン; bepotastine, ベポタスチン, タリオン; azelastine, astelin; trelegy, テリルジー; flutiform, フルティフォーム
  difluprednate, マイザー; fluorometholone, フルオロメトロン, フルメトロン; adapalene, differin, アダパレン, ディフェリン; diquafosol, ジクアホソル, ジクアス; petrolatum, vaseline, ワセリン, プロペト
  linaclotide, linzess, リナクロチド, リンゼス; lubiprostone, amitiza, ルビプロストン, アミティーザ; elobixibat, グーフィス; acotiamide, アコチアミド, アコファイド; ramosetron, ラモセトロン, イリボー; ursodiol, ウルソ
  vildagliptin, ビルダグリプチン, エクア; teneligliptin, テネリグリプチン, テネリア; canagliflozin, invokana, カナグリフロジン, カナグル; ipragliflozin, イプラグリフロジン, スーグラ; voglibose, ボグリボース, ベイスン
  irbesartan, avapro, イルベサルタン, アバプロ; benazepril, lotensin; cilnidipine, シルニジピン, アテレック; nebivolol, bystolic; eplerenone, inspra, エプレレノン, セララ; nicorandil, ニコランジル, シグマート; flecainide, フレカイニド
  cilostazol, シロスタゾール, プレタール; limaprost, リマプロスト, オパルモン; pemafibrate, ペマフィブラート, パルモディア; benzbromarone, ベンズブロマロン, ユリノーム; risedronate, actonel, リセドロン酸, アクトネル; alfacalcidol, アルファカルシドール, ワンアルファ
  vibegron, gemtesa, ビベグロン, ベオーバ; dutasteride, avodart, デュタステリド, アボルブ; naftopidil, ナフトピジル, フリバス; phenazopyridine, pyridium; dienogest, ジエノゲスト, ディナゲスト; difenidol, ジフェニドール, セファドール; アデホス
  rimegepant, nurtec; ubrogepant, ubrelvy; etanercept, enbrel; lisdexamfetamine, vyvanse; atomoxetine, strattera, アトモキセチン, ストラテラ; metaxalone, skelaxin; etodolac, lodine; phentermine
  六君子湯; 小青竜湯; 麦門冬湯; 補中益気湯; 加味逍遙散, 加味逍遥散; 当帰芍薬散; 桂枝茯苓丸; 半夏厚朴湯; 八味地黄丸; 猪苓湯`

/** International non-proprietary name stems, which identify drugs that `DRUGS` lacks. */
export const DRUG_SUFFIXES = `
  pril sartan olol dipine statin prazole tidine cillin mycin micin cycline floxacin conazole nidazole
  ovir avir ivir gliptin gliflozin glutide glitazone formin xaban gatran parin grel triptan setron
  azepam azolam oxetine alopram triptyline apine peridone profen fenac coxib oxicam caine codone
  asone olone isone onide terol tropium lukast tadine astine izine semide thiazide zosin dronate
  afil umab imab tinib fibrate
  プリル サルタン ロロール ジピン スタチン プラゾール チジン シリン マイシン サイクリン キサシン
  ナゾール ビル グリプチン フロジン グルチド キサバン トリプタン セトロン ゼパム ゾラム キセチン
  プロフェン フェナク コキシブ カイン タゾン ゾロン テロール ルカスト セミド チアジド マブ チニブ
  ペリドン リジン タジン スチン ゾシン ロシン システイン フィブラート キサート ホルミン`
