import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGES} from '@constants/languages';
import {isAbusive} from '../../server/src/filter/isAbusive';

it.each([
  'Fagoting and Van Dyke lace on a dickey, with tassels',
  'Pricked my finger on a blue tit amigurumi, a peacock and a cockerel',
  'Happy hooker: pussy willow cowl and a boob tube',
  'k2tog, ssk, psso, 455 sts, 5.5 mm, A55 dye lot, Scunthorpe',
  'Shetland shawl in cumin and grape, assorted scraps, a cocktail cosy',
  'Punto concha en negro para el cumpleaños de mi cuñada',
  'Un cono de algodón, sexta vuelta, análisis del cálculo y del círculo',
  'Chaqueta de punto bobo con canalé; tejí a analizar sin retardo',
  '女の子のスリット入りベスト。フックで留めます',
  'ななめ編みのグローブ、カントリー風、エッチング柄のオリジナル',
  '도안을 보지 않고 떴어요. 망가진 코를 고치고자 밤에 자지 않았어요',
  '给妈妈的成人款围巾，牛奶棉弹性好，奶奶的祖母方格靠背垫',
  '鸡心领背心，逼真的小鸡，给他妈妈的礼物，色彩和心情',
])('passes %j', text => {
  expect(isAbusive(text)).toBe(false);
});

it.each(LANGUAGES)("passes every string of the app's %s tables", language => {
  const directory = path.join(__dirname, '../../src/i18n/locales', language);
  const strings: string[] = [];
  for (const fileName of readdirSync(directory)) {
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'), (_key, value) => {
      if (typeof value === 'string') strings.push(value);
    });
  }
  expect(strings).not.toEqual([]);
  expect(strings.filter(isAbusive)).toEqual([]);
});

it.each([
  'fuck this scarf',
  'FUUUCK',
  'sh1t_knitter',
  'ｂｉｔｃｈ',
  'Eres GILIPOLLAS',
  'hijo_de_puta99',
  'このビッチが',
  'ﾋﾞｯﾁ',
  '이 병신아',
  '씨발',
  '你是傻逼吧',
  '真他妈的难看',
])('rejects %j', text => {
  expect(isAbusive(text)).toBe(true);
});
