import { findPriceLabels } from './findPriceLabels';

test.each([
  ['two items share labels', ['S L', 'S L'], 'S L'],
  ['a label fits between two others', ['S L', 'M L'], 'S M L'],
  ['half of the items have labels', ['S L', 'S L', '', ''], 'S L'],
  ['under half of the items have labels', ['S L', 'S L', '', '', ''], ''],
  ['only one item has labels', ['S L'], ''],
  ['there are four labels', ['S L', 'Cup Bowl'], ''],
  ['the items repeat a label', ['S S', 'S S'], ''],
])('price labels when %s', (_case, itemLabels, expectedLabels) => {
  const splitLabels = labels => labels.split(' ').filter(Boolean);
  const items = itemLabels.map(labels => ({
    sizes: splitLabels(labels).map(label => ({ label, priceText: '£1' })),
  }));

  expect(findPriceLabels(items)).toEqual(splitLabels(expectedLabels));
});
