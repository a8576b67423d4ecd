// Model-written. `lexicon.ts` describes the format.

/** Words that decide the scope and polarity of the clinical terms near them. */
export const CUES = {
  sentenceEnd: `. , ! , 。, okay, ok, alright, all right`,
  denial: `no, nil, none, nope, nah, deny, denies, denied, without, w/o, negative for, neg for, free of, neither, nothing, absence of, non, nad, いいえ, いえ, いや`,
  verbNegation: `never; not, cannot, dont, doesnt, didnt, havent, hasnt, isnt, wasnt, arent, cant, wont, unable`,
  // The first concept denies that something exists; the second negates a verb.
  trailingNegation: `
    negative, neg, absent, ruled out, not indicated, not needed, not required, not present, not seen, 不要, 未接種, 未施行, 未使用, 未受診, いりません, 認めない, 認めません, なし, 無し, ありません, ございません, 認めず, みられず, 見られず, 陰性, 否定
    ない, 無い, なく, 無く, なかっ, ません, せず, 大丈夫, ていない, ていなく, ていなかっ, ていません, 気になりません, 気にならない, 感じません, 感じない, てない, てません, てはいない, てはいません, てもいません, ておらず, ておりません, 飲みません, 飲まない, 飲んでいません, 飲んでいない, 使っていません, 使っていない`,
  affirmation: `has, have, had, having, report, endorse, admit, complain, positive for, some, got, there is, there are, there was, does have`,
  trailingAffirmation: `positive, あり, 有り, ある, あっ, ます, ました, です, でした, て, 陽性, 認める, 認め, 治らない, 治りません, 止まらない, 止まりません, 取れない, 取れません, 下がらない, 下がりません, おさまらない, おさまりません, ならない, なりません, ひかない, ひきません, 治らなく, 止まらなく, 止まらず, 取れなく, 下がらなく`,
  circumstance: `with, when, while, during, after`,
  yes: `yes, yeah, yep, yup, yea, uh huh, a little, a bit, sometimes, definitely, absolutely, はい, ええ, うん, そうです, 少し`,
  contrast: `but, however, although, though, except, apart from, other than, besides, aside from, just, only, because, cause, so, which, whereas, still, due to, since, けど, けれど, でも, ので, のみ, だけ`,
  hypothesis: `if, unless, in case, whether, should, might, may, could, would, possible, possibly, potential, risk, watch for, watch out, look out, monitor for, prevent, avoid, refrain, rule out, r/o, exclude, check for, test for, screen for, look for, evaluate for, assess for, make sure, ensure, warn, side effect, s/e, can cause, concern for, concerned about, worried about, not sure, not know, not think, unsure, unclear, unlikely, consider, as needed for, prn for, safety net, red flag, until, goal, target, aim, もし, 目標`,
  trailingHypothesis: `たら, れば, けば, めば, なら, 場合, とき, 時, 際, ようなら, かも, かもしれない, かもしれません, 可能性, 疑い, 予防, 注意, 心配, わからない, わかりません, 分かりません`,
  questionStart: `do you, did you, have you, are you, were you, had you, is there, are there, was there, has there, have there, does it, did it, is it, was it, has it, does that, is that, is this, are they, do they, have they, you ever, does this, does he, does she, has he, has she, is he, is she, did he, did she, does your, is your, has your, does the, is the pain, does anyone, has anyone, how about, what about, can you`,
  openQuestionStart: `how, what, where, whereabouts, why, when did, when do, when was, tell me`,
  questionEnd: `? , ますか, ですか, ましたか, でしたか, ませんか, ありませんか, ていませんか, でしょうか, どうでしょう, いかがでしょう`,
  indefinite: `any, anything, anyone, anybody`,
  definite: `the, this, that, these, those, other`,
  possessive: `your, my, his, her, their`,
  firstPerson: `i, we, 私, 僕`,
  participant: `you, me, patient, pt, myself, yourself, 自分, 本人, ご本人`,
  thirdPerson: `he, she, they`,
  conjunction: `and, or, nor, & , ・, や`,
  slash: `/`,
  prescribing: `start, prescribe, prescription, give, increase, decrease, reduce, raise, lower to, continue, add, switch, change to, initiate, refill, renew, recommend, put you on, want you to, would like, would recommend, order, 出します, 出して, 出しておき, 処方, 追加, 開始, 始め, 増やし, 増量, 減らし, 減量, 継続, 続け, ください, ましょう`,
  stopping: `stop, discontinue, hold, come off, came off, used to, no longer, instead of, was on, were on, quit, 中止, やめ, 止め, 休薬, 避け, 回避`,
  history: `history of, hx of, h/o, before, ever, past, previous, previously, prior, 以前, 過去, 今まで, これまで`,
  pastTime: `ago, last, earlier, at home, usually, normally, 前回, 先週, 先月, 去年, 昨年, 自宅, 家で, 家庭, 健診, 普段`,
  relative: `
    mother, mum, mom, mummy, 母, 母親, お母さん, お母様
    father, dad, daddy, 父, 父親, お父さん, お父様
    parent, 両親; sibling, 兄弟, 姉妹
    brother, 兄, 弟; sister, 姉, 妹
    grandmother, grandma, gran, granny, nan, 祖母, おばあちゃん
    grandfather, grandpa, grandad, granddad, 祖父, おじいちゃん
    grandparent; aunt, auntie, 叔母, 伯母; uncle, 叔父, 伯父; cousin, いとこ
    wife, 妻, 家内, 奥さん, 奥様; husband, 夫, 主人, 旦那
    partner, boyfriend, girlfriend, spouse
    child, children, kid, son, daughter, baby, 子供, 子ども, 息子, 娘, お子さん, うちの子
    family, fh, fhx, fmh, fmhx, familial, maternal, paternal, 家族, 家族歴, 家系`,
  side: `left, lt, 左; right, rt, r, 右; both, bilateral, bilaterally, 両, 両側, 両方, 左右`,
}

/** Function words, and chart wording that nobody says aloud. They never count as content. */
export const STOP_WORDS = `
  a, an, of, to, in, on, at, by, for, from, as, is, are, was, were, be, been, being, am, do, does, did, done, doing, will, can, shall, must
  it, its, him, them, our, us, who, whom, such, then, than, there, here, into, onto, over, under, out, up, down, off, about
  around, through, again, also, too, very, really, quite, pretty, much, many, more, most, less, all, each, every, per
  another, otherwise, else, same, own, even, now, yet, already, like, kind, sort, bit, little, lot, thing, something, everything
  um, uh, er, erm, ah, oh, mm hmm, hmm, mhm, well, right now, right away, that right, hello, hi, thank, please, sorry
  go, going, gone, went, gon, na, gonna, wan, wanna, get, getting, come, came, make, made, let, know, think, thought, mean, say, said, see, seen
  saw, look, seem, want, need, try, tried, take, taking, taken, took, use, using, used, utilize, feel, felt, notice, note, noted, noting, state
  experience, appreciate, hear, heard, show, reveal, demonstrate, describe, mention, indicate, develop, suffer, present, find, found, keep
  today, currently, current, recent, recently, approximately, approx, mainly, mostly, generally, general, overall, further, additional
  additionally, regarding, regard, associated, related, including, include, significant, obvious, evidence, sign, symptom, sx, issue, problem
  what we call, what is called, i mean, i guess, by mouth, orally, surgical history, history, hx, pmh, pmhx, dh, dhx, sh, shx, hpc, hpi, pc, ros, se, ice, imp, impression, dx, ddx, diagnosis, rx, tx, mx, management, plan
  assessment, subjective, objective, medical, social, exam, examination, o/e, c/o, s/p, status, post, result, finding, level
  advise, advice, discuss, explain, encourage, counsel, educate, instruct, provide, perform, obtain, undergo, underwent, agree, understand
  male, female, man, woman, gentleman, lady, mr, mrs, ms, miss, dr, old, aged, pleasant, complaint, evaluation, evaluate, treatment, treat
  likely, probable, probably, consistent, suggestive, acute, chronic, mild, mildly, moderate, slight, slightly, regimen, dose, dosage, total, max, maximum, single, initial, usual, titrate, taper, within, limit, etc, eg, ie
  的, 性, 症, 中, 部, 感, 上, 様, 等, 他, 後, 前, 間, 方, 出, 見, 特, 何, 今, 本日, 今日, 現在, 所見, 症状, 状態, 軽度, 急性, 慢性, 程度, 説明, 指導, 方針, 予定, 施行, 自覚, 出現, 訴え, 明らか, 経過
  認, 伴, 思, 言, 気, 診, 受, 行, 希望, 必要, 相談, 可, 頃, 約, 以上, 以下, 以内, 本, 型, 十分な, 不十分, 十分に
  一度も, 全然, 全く, 別に, 最近, 両方とも, 記載, 合併, 聴取, 著明, 随伴, 処置, 評価, 検討, 依頼, 適宜, 使用, 実施, 目的`
