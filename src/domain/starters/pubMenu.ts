import type { MenuDraft } from '../createMenuDocument';

export const PUB_MENU: MenuDraft = {
  name: 'Pub',
  styleId: 'woodgrain',
  pages: [
    {
      title: 'On Tap',
      items: [
        {
          name: 'House bitter',
          description: 'Malty and mellow, 3.8%',
          sizes: [
            { label: 'Half', priceCents: 250 },
            { label: 'Pint', priceCents: 480 },
          ],
        },
        {
          name: 'Pale ale',
          description: 'Citrus and pine, 4.5%',
          sizes: [
            { label: 'Half', priceCents: 300 },
            { label: 'Pint', priceCents: 580 },
          ],
        },
        {
          name: 'Pilsner',
          description: 'Crisp and cold, 4.8%',
          sizes: [
            { label: 'Half', priceCents: 290 },
            { label: 'Pint', priceCents: 560 },
          ],
        },
        {
          name: 'Oatmeal stout',
          description: 'Coffee and cocoa, 4.6%',
          sizes: [
            { label: 'Half', priceCents: 310 },
            { label: 'Pint', priceCents: 600 },
          ],
        },
        {
          name: 'Dry cider',
          description: 'Pressed from local apples, 5%',
          sizes: [
            { label: 'Half', priceCents: 280 },
            { label: 'Pint', priceCents: 540 },
          ],
        },
        {
          name: 'Alcohol-free lager',
          description: 'All the flavour, 0.5%',
          sizes: [
            { label: 'Half', priceCents: 240 },
            { label: 'Pint', priceCents: 460 },
          ],
        },
      ],
    },
    {
      title: 'Pub Classics',
      items: [
        { name: 'Fish and chips', description: 'Beer batter, crushed peas, tartare', priceCents: 1650 },
        { name: 'Steak and ale pie', description: 'Buttery mash and gravy', priceCents: 1600 },
        { name: 'Sausages and mash', description: 'Slow-cooked onion gravy', priceCents: 1450 },
        { name: 'House burger', description: 'Cheddar, pickles and chips', priceCents: 1550 },
        {
          name: 'Mushroom pie',
          description: 'Thyme, leeks and roast carrots',
          priceCents: 1450,
          tags: ['vegan'],
        },
        {
          name: 'Ploughman’s',
          description: 'Cheddar, chutney, crusty bread',
          priceCents: 1250,
          tags: ['vegetarian'],
        },
      ],
    },
    {
      title: 'Bar Snacks',
      items: [
        { name: 'Scotch egg', description: 'Runny yolk, hot mustard', priceCents: 550 },
        { name: 'Hot wings', description: 'Blue cheese dip', priceCents: 750, tags: ['spicy'] },
        { name: 'Thick-cut chips', description: 'Sea salt and vinegar', priceCents: 450, tags: ['vegan'] },
        {
          name: 'Smoked almonds',
          description: 'Roasted with rosemary',
          priceCents: 380,
          tags: ['vegan', 'nuts'],
        },
      ],
    },
  ],
};
