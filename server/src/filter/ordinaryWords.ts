/**
 * Entries of the libraries' word lists that have an ordinary meaning, such as "negro" (black) and "concha"
 * (shell stitch) in Spanish, フック (hook) in Japanese or 妈妈的 (mother's) in Chinese. Model-labelled.
 */
export const ORDINARY_WORDS = new Set(
  [
    'abo, anal, boob, chink, cum, hooker, negro, prick, scat, sex, tit',

    'asesinato, asno, caca, chupada, chupetón, concha, drogas, heroína, infierno, maciza, maldito, martillo',
    'orina, pedo, pezón, pinche, pis, racista, sexo, tía buena, travesti, trio',

    '3p, sm, xx, いたずら, エスコート, おしっこ, おしり, オシリ, おもらし, お尻, カント, グロ, ゴックン, しばり',
    'スラット, スリット, セクシーな, ディック, なめ, ヌード, ハードコア, バック・スタイル, ファンタジー, フィスト',
    'ぶっかけ, フック, ベアバック, ぽっちゃり, ラティーナ, ラバー, ランジェリー, レズビアン, ローター, ロリータ',
    'スカートの中, 嫌い, 拷問, 殺人事件, 支配, 女の子, 女王様, 女子高生, 人種, 挿入, 脱衣, 二穴, 覗き, 縛り, 噴出',
    '毛深い, 誘惑, 裸, 両性, 両刀, 卍',

    '거유, 고자, 근친, 노모, 망가, 미친, 보지, 씹, 애자, 야사, 에로, 유모, 자위, 자지, 직촬, 하드코어, 호로, 후장',

    '13., 13点, 十三点, 九游, 乳, 奶, 他奶奶, 他奶奶的, 奶奶的熊, 他妈, 他娘, 你全家, 你妈, 你娘, 妈妈的, 妈比, 娘的',
    '刚度, 几八, 包皮, 卵, 后庭, 处女, 屁股, 干你, 干七八, 幹, 性, 成人, 月经, 机八, 日你, 日批, 激情, 爛, 祖宗, 私服',
    '笨蛋, 色情, 老二, 老味, 老母, 肥西, 贝肉, 逼, 野鸡, 靠北, 靠母, 靠爸, 靠背, 靠腰, 卖比, 鸡8, 鸡八, 鸡吧, 尻, 鳩, 撚, 柒',
  ].flatMap(words => words.split(', ')),
);

/** Craft terms and ordinary words that contain one of obscenity's patterns. */
export const ALLOWED_ENGLISH_PHRASES = [
  'assort',
  'cockpit',
  'cockscomb',
  'dickey',
  'dickie',
  'dicky',
  'faggot lace',
  'faggot stitch',
  'faggoting',
  'faggotting',
  'fagot',
  'pussy bow',
  'pussy cat',
  'pussy hat',
  'pussy willow',
  'pussycat',
  'pussyhat',
  'rapeseed',
  'retardan',
  'retardo',
  'shiitake',
  'shitzu',
  'van dyke',
  'vandyke',
];
