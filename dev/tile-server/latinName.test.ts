import {formatLatinName} from './latinName';

test.each([
  ['проспект Республики', 'Respubliki Ave'],
  ['проспект Кабанбай Батыра', 'Kabanbay Batyr Ave'],
  ['улица Жумабека Ташенова', 'Tashenov St'],
  ['Московская улица', 'Moskovskaya St'],
  ['пр-т. Мангилик Ел.', 'Mangilik El Ave'],
  ['мост "Тулпар"', 'Tulpar Bridge'],
  ['Қараөткел', 'Karaotkel'],
  ['BI village', 'BI village'],
])('formats "%s" as "%s"', (name, expected) => {
  expect(formatLatinName(name)).toBe(expected);
});
