import fc from 'fast-check';
import { getFormatter } from '@/domain/core/formatter';
import { createDistanceCodec, createWeightCodec } from './unitCodecs';

test.each([
  ['en', '65,5'],
  ['en', '65.5'],
  ['es', '65,5'],
  ['es', '65.5'],
])('in %s, "%s" is 65.5 kg', (locale, text) => {
  expect(createWeightCodec('metric', getFormatter(locale)).parse(text)).toBe(65.5);
});

test.each([
  ['weight', createWeightCodec],
  ['distance', createDistanceCodec],
])('an imperial %s reads back as it was typed', (_, createCodec) => {
  const codec = createCodec('imperial', getFormatter('en'));

  fc.assert(
    fc.property(fc.nat(200_000), (hundredths) => {
      const text = String(hundredths / 100);
      expect(codec.format(codec.parse(text))).toBe(text);
    }),
    { seed: 1 }
  );
});
